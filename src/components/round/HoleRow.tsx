import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WeatherIcon } from '@/components/artwork/WeatherIcon';
import { WindArrow } from '@/components/forecast/WindArrow';
import { AppText } from '@/components/ui/AppText';
import { type Coordinate, toDegrees } from '@/domain/geo';
import type { HoleWind } from '@/domain/holeWind';
import type { HoleForecast } from '@/domain/roundForecast';
import { isNightAt } from '@/domain/sun';
import { formatClockTime } from '@/domain/time';
import { useFormatters } from '@/hooks/useFormatters';
import { colors } from '@/theme';

export function HoleRow({
  hole,
  position,
}: {
  hole: HoleForecast;
  position: Coordinate;
}): ReactElement {
  const { t } = useTranslation();
  const { formatWindDirection, formatWindSpeed, formatWindSpeedWithUnit } = useFormatters();
  const { step, wind } = hole;
  const name = t('windMap.hole', { number: hole.number });
  const time = formatClockTime(hole.time);

  function describeDirection(): string {
    if (wind) return t(`windMap.directions.${wind.relativeDirection}`);
    if (step)
      return t('round.holes.windFrom', { direction: formatWindDirection(step.windFromDeg) });
    return t('round.holes.noForecast');
  }

  const direction = describeDirection();
  const weather = step
    ? [formatWindSpeedWithUnit(step.windMs), t(`weather.symbols.${step.symbol}`)]
    : [];

  return (
    <View
      accessible
      aria-label={[name, time, direction, ...weather].join(', ')}
      testID="hole-row"
      className="mx-3.5 min-h-12 flex-row flex-wrap content-center items-center gap-x-2 border-t border-divider py-1"
    >
      <AppText variant="label" weight="bold" className="min-w-12">
        {name}
      </AppText>
      <AppText variant="label" color={colors.muted} className="min-w-9">
        {time}
      </AppText>
      {step && (
        <WeatherIcon symbol={step.symbol} isNight={isNightAt(hole.time, position)} size={26} />
      )}
      <AppText variant="label" color={wind ? colors.foreground : colors.muted} className="grow">
        {direction}
      </AppText>
      {step && (
        <View className="ml-auto flex-row items-center gap-0.5">
          <WindArrow
            windMs={step.windMs}
            windFromDeg={wind ? getRelativeFromDeg(wind) : step.windFromDeg}
          />
          <AppText variant="label" weight="bold" className="min-w-7 text-right">
            {formatWindSpeed(step.windMs)}
          </AppText>
        </View>
      )}
    </View>
  );
}

/** Returns where the wind comes from with the green straight ahead, at 0°. */
function getRelativeFromDeg({ headwindMs, crosswindMs }: HoleWind): number {
  return toDegrees(Math.atan2(crosswindMs, headwindMs));
}
