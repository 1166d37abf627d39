import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RadarTab } from '@/components/maps/radar/RadarTab';
import { StackScreen } from '@/components/ui/StackScreen';
import { useTarget } from '@/hooks/useCatalogue';
import { useFormatters } from '@/hooks/useFormatters';
import type { RootScreenProps } from '@/navigators/routes';

import { NotFoundScreen } from './NotFoundScreen';

export function MunicipalityRadarScreen({
  route,
}: RootScreenProps<'MunicipalityRadar'>): ReactElement {
  const { t } = useTranslation();
  const { formatName } = useFormatters();
  const target = useTarget({ targetType: 'municipality', targetId: route.params.code });
  if (!target) return <NotFoundScreen />;
  return (
    <StackScreen title={t('radar.title')} subtitle={formatName(target)} footer="none">
      <RadarTab key={target.targetId} target={target} />
    </StackScreen>
  );
}
