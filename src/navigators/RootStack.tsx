import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ArticleReaderScreen } from '@/screens/ArticleReaderScreen';
import { ComparisonScreen } from '@/screens/ComparisonScreen';
import { CourseDetailScreen } from '@/screens/CourseDetailScreen';
import { LicencesScreen } from '@/screens/LicencesScreen';
import { MunicipalityDetailScreen } from '@/screens/MunicipalityDetailScreen';
import { MunicipalityRadarScreen } from '@/screens/MunicipalityRadarScreen';
import { NotFoundScreen } from '@/screens/NotFoundScreen';
import { PrefectureScreen } from '@/screens/PrefectureScreen';
import { RegionScreen } from '@/screens/RegionScreen';
import { RoundForecastScreen } from '@/screens/RoundForecastScreen';

import { MainTabs } from './MainTabs';
import type { RootStackParams } from './routes';

const Stack = createNativeStackNavigator<RootStackParams>();

/** From iOS 26, a swipe anywhere goes back, and would take a drag on a slider or a map. */
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

export function RootStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="MainTabs" component={MainTabs} />
      <Stack.Screen name="CourseDetail" component={CourseDetailScreen} options={EDGE_SWIPE_ONLY} />
      <Stack.Screen name="MunicipalityDetail" component={MunicipalityDetailScreen} />
      <Stack.Screen
        name="MunicipalityRadar"
        component={MunicipalityRadarScreen}
        options={EDGE_SWIPE_ONLY}
      />
      <Stack.Screen name="RoundForecast" component={RoundForecastScreen} />
      <Stack.Screen name="Comparison" component={ComparisonScreen} />
      <Stack.Screen name="Region" component={RegionScreen} />
      <Stack.Screen name="Prefecture" component={PrefectureScreen} />
      <Stack.Screen name="ArticleReader" component={ArticleReaderScreen} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
      <Stack.Screen name="NotFound" component={NotFoundScreen} />
    </Stack.Navigator>
  );
}
