import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CollapsingLayout } from '@/components/forecast/CollapsingLayout';
import { CurrentWeatherCard } from '@/components/forecast/CurrentWeatherCard';
import { ForecastStatusBar } from '@/components/forecast/ForecastStatusBar';
import { HeaderLandscape } from '@/components/forecast/HeaderLandscape';
import { ShortForecast } from '@/components/forecast/ShortForecast';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/StackScreen';
import { getOfficeHostCode } from '@/domain/remoteOffices';
import type { Target } from '@/domain/target';
import { useMunicipality, usePrefecture, useTarget } from '@/hooks/useCatalogue';
import { useCollapsingHeader } from '@/hooks/useCollapsingHeader';
import { isForecastUnavailable, useForecast } from '@/hooks/useForecast';
import { useFormatters } from '@/hooks/useFormatters';
import { useRecordView } from '@/hooks/useRecordView';
import type { RootScreenProps } from '@/navigators/routes';

import { NotFoundScreen } from './NotFoundScreen';

export function MunicipalityDetailScreen({
  route,
}: RootScreenProps<'MunicipalityDetail'>): ReactElement {
  const target = useTarget({ targetType: 'municipality', targetId: route.params.code });
  return target ? <MunicipalityDetail key={target.targetId} target={target} /> : <NotFoundScreen />;
}

function MunicipalityDetail({ target }: { target: Target }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatName } = useFormatters();
  const prefecture = usePrefecture(target.prefectureCode);
  const officeHost = useMunicipality(getOfficeHostCode(target.targetId));
  const query = useForecast(target, 'short');
  const header = useCollapsingHeader(isForecastUnavailable(query));
  useRecordView(target);

  const remoteOfficeNotice = officeHost && officeHost.code !== target.targetId && (
    <Notice
      message={t('forecast.remoteOffice', { city: formatName(officeHost) })}
      className="mb-2.5"
    />
  );

  return (
    <StackScreen
      title={formatName(target)}
      subtitle={prefecture && formatName(prefecture)}
      background={<HeaderLandscape forecast={query.data} target={target} header={header} />}
    >
      <CollapsingLayout
        header={header}
        hero={<CurrentWeatherCard query={query} target={target} />}
        toolbar={
          <>
            <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-4">
              <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.3}>
                {t('forecast.hourlyTitle')}
              </AppText>
              <Button
                variant="secondary"
                size="small"
                icon="radar"
                label={t('forecast.radarShortcut')}
                onPress={() => navigation.navigate('MunicipalityRadar', { code: target.targetId })}
              />
            </View>
            <ForecastStatusBar query={query} className="mx-4" />
          </>
        }
      >
        <ShortForecast
          query={query}
          target={target}
          header={header}
          initialStepHours={1}
          notices={remoteOfficeNotice}
        />
      </CollapsingLayout>
    </StackScreen>
  );
}
