import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { RainOutlook } from '@/domain/rainOutlook';
import { formatClockTime } from '@/domain/time';
import { colors } from '@/theme';

import { MAX_PANEL_FONT_SCALE } from '../MapPanel';

/** Says when rain reaches the target; `outlook` is undefined while it loads. */
export function RainSentence({ outlook }: { outlook: RainOutlook | undefined }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'radar.outlook' });

  function formatSentence(): string {
    if (!outlook) return t('loading');
    if (outlook.kind === 'unknown') return t('unknown');
    const time = formatClockTime(outlook.time);
    if (outlook.kind !== 'pausing') return t(outlook.kind, { time });
    return t('pausing', { time, resumeTime: formatClockTime(outlook.resumeTime) });
  }

  return (
    <View
      accessible
      aria-live="polite"
      className="min-h-11 max-w-full flex-row items-center gap-2 self-start rounded-[22px] border border-outline bg-scrim py-1.5 pl-3 pr-4"
    >
      <Icon size={20} {...getIcon(outlook)} />
      <AppText
        variant="label"
        weight="bold"
        maxFontSizeMultiplier={MAX_PANEL_FONT_SCALE}
        className="shrink"
        style={{ fontSize: 14 }}
      >
        {formatSentence()}
      </AppText>
    </View>
  );
}

function getIcon(outlook: RainOutlook | undefined): { name: IconName; color: string } {
  switch (outlook?.kind) {
    case undefined:
      return { name: 'radar', color: colors.muted };
    case 'unknown':
    case 'dryThenUnknown':
      return { name: 'help-circle-outline', color: colors.warning };
    case 'dry':
      return { name: 'umbrella-closed-variant', color: colors.accent };
    default:
      return { name: 'weather-pouring', color: colors.rain };
  }
}
