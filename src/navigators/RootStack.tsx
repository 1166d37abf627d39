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

export function RootStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="MainTabs" component={MainTabs} />
      <Stack.Screen name="CourseDetail" component={CourseDetailScreen} />
      <Stack.Screen name="MunicipalityDetail" component={MunicipalityDetailScreen} />
      <Stack.Screen name="MunicipalityRadar" component={MunicipalityRadarScreen} />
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
