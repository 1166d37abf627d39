import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import type { Region } from '@/domain/browse';
import { colors } from '@/theme';

import { AreaDotMap } from './AreaDotMap';

const MAP_GRID_SIZE = 24;
/** Leaves room for the map on a narrow phone. */
const MAX_LABEL_FONT_SCALE = 1.5;

export function RegionSummary({ region }: { region: Region }): ReactElement {
  const { t } = useTranslation();
  return (
    <Panel className="mb-1 min-h-48 flex-row gap-3 p-4">
      <View className="justify-center gap-3 pl-1">
        <LegendCount
          label={t('search.legend.courses')}
          count={region.courses.length}
          color={colors.accent}
        />
        <LegendCount
          label={t('search.legend.municipalities')}
          count={region.municipalities.length}
          color={colors.muted}
        />
      </View>
      <View className="flex-1">
        <View className="absolute inset-0">
          <AreaDotMap area={region} gridSize={MAP_GRID_SIZE} />
        </View>
      </View>
    </Panel>
  );
}

interface LegendCountProps {
  label: string;
  count: number;
  color: string;
}

function LegendCount({ label, count, color }: LegendCountProps): ReactElement {
  return (
    <View accessible>
      <View className="flex-row items-center gap-1.5">
        <View className="h-1.5 w-1.5 rounded-full" style={{ backgroundColor: color }} />
        <AppText
          variant="caption"
          color={colors.muted}
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        >
          {label}
        </AppText>
      </View>
      <AppText variant="title" weight="light">
        {count}
      </AppText>
    </View>
  );
}
