import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { classifyDay } from '@/domain/calendar';
import { getSunTimes } from '@/domain/sun';
import type { Target } from '@/domain/target';
import { DAY_MS, formatClockTime } from '@/domain/time';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/stores/clock';
import { colors, dayColors } from '@/theme';

const SUN_EVENTS = [
  { event: 'sunrise', icon: 'weather-sunset-up' },
  { event: 'sunset', icon: 'weather-sunset-down' },
] as const;

/** On narrower screens, icons replace the words for sunrise and sunset. */
const MIN_WIDTH_FOR_WORDS = 375;

export function DayRow({ time, target }: { time: number; target: Target }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const date = formatRelativeDate(time, useNow(DAY_MS));
  const sunTimes = getSunTimes(time, target);
  const describeEvent = (event: keyof typeof sunTimes): string =>
    `${t(`forecast.${event}`)} ${formatClockTime(sunTimes[event])}`;
  const showsWords = width / fontScale >= MIN_WIDTH_FOR_WORDS;

  return (
    <View
      accessible
      role="heading"
      aria-label={[date, describeEvent('sunrise'), describeEvent('sunset')].join(', ')}
      className="grow flex-row flex-wrap content-center items-center justify-between bg-raised px-3"
    >
      <AppText
        variant="label"
        weight="bold"
        color={dayColors[classifyDay(time)]}
        maxFontSizeMultiplier={1.7}
      >
        {date}
      </AppText>
      <View className="flex-row gap-2.5">
        {SUN_EVENTS.map(({ event, icon }) => (
          <View key={event} className="flex-row items-center gap-1">
            {!showsWords && <Icon name={icon} size={14} color={colors.muted} />}
            <AppText variant="caption" color={colors.muted}>
              {showsWords ? describeEvent(event) : formatClockTime(sunTimes[event])}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}
