import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIosAnnouncement } from '@/hooks/useIosAnnouncement';
import { AppText } from '@/components/ui/AppText';
import type { CourseHole } from '@/domain/courseHoles';
import { classifyHoleWind, type HoleLine, type Wind } from '@/domain/holeWind';
import { createShotLine, measureLine, type ShotPoints } from '@/domain/shotLine';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { colors } from '@/theme';

import { MAX_PANEL_FONT_SCALE } from '../MapPanel';
import { formatLineTitle, formatWindComponents } from './windText';

interface WindSummaryProps {
  selectedHole: CourseHole | undefined;
  /** Replaces `selectedHole` while a line is being drawn. */
  shotPoints: ShotPoints | undefined;
  wind: Wind | undefined;
  actions: ReactNode;
}

/** The panel's heading: the wind on the selected hole or the shot line, or what to do next. */
export function WindSummary({
  selectedHole,
  shotPoints,
  wind,
  actions,
}: WindSummaryProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const isLargeText = useIsLargeText();

  function describeLine(name: string, line: HoleLine): [string, string] {
    const holeWind = wind && classifyHoleWind(line, wind);
    return [
      formatLineTitle(name, holeWind, t),
      holeWind ? formatWindComponents(holeWind, formatters, t) : t('common.loading'),
    ];
  }

  function describeSubject(): [title: string, detail: string] {
    if (shotPoints) {
      const line = createShotLine(shotPoints);
      if (line) return describeLine(t('windMap.shot.yards', measureLine(line)), line);
      if (shotPoints.length === 0)
        return [t('windMap.shot.startTitle'), t('windMap.shot.startHint')];
      return [t('windMap.shot.endTitle'), t('windMap.shot.endHint')];
    }
    if (selectedHole)
      return describeLine(t('windMap.hole', { number: selectedHole.number }), selectedHole);
    return [t('windMap.layoutUnavailable'), t('windMap.layoutUnavailableHint')];
  }

  const [title, detail] = describeSubject();
  useIosAnnouncement(`${title}, ${detail}`);
  return (
    <View className={`min-h-11 gap-1.5 ${isLargeText ? '' : 'flex-row items-center'}`}>
      <View accessible aria-live="polite" className="shrink grow">
        <AppText
          role="heading"
          variant="heading"
          style={{ fontSize: 16 }}
          maxFontSizeMultiplier={MAX_PANEL_FONT_SCALE}
        >
          {title}
        </AppText>
        <AppText
          variant="caption"
          color={colors.muted}
          maxFontSizeMultiplier={MAX_PANEL_FONT_SCALE}
        >
          {detail}
        </AppText>
      </View>
      {actions}
    </View>
  );
}
