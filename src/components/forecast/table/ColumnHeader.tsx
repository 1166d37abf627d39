import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { colors } from '@/theme';

import { columnStyles } from './columns';

const COLUMNS = ['time', 'weather', 'temperature', 'precipitation', 'probability', 'wind'] as const;

/** Hidden from screen readers, as each row's label names its values. */
export function ColumnHeader({ height }: { height: number }): ReactElement {
  const { t } = useTranslation();
  const { windUnitLabel } = useFormatters();
  const isLargeText = useIsLargeText();
  return (
    <View aria-hidden className="bg-canvas" style={{ height }}>
      <View className="grow flex-row items-center rounded-t-panel border border-b-0 border-outline bg-panel px-3">
        {!isLargeText &&
          COLUMNS.map((column) => (
            <View key={column} style={columnStyles[column]}>
              <AppText variant="caption" color={colors.muted} allowFontScaling={false}>
                {t(`forecast.columns.${column}`, { unit: windUnitLabel })}
              </AppText>
            </View>
          ))}
      </View>
    </View>
  );
}
