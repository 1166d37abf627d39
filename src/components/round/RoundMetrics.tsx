import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MetricGrid, MetricTile } from '@/components/forecast/MetricTile';
import { getStepTime } from '@/domain/forecastSteps';
import type { Coordinate } from '@/domain/geo';
import type { RoundForecast } from '@/domain/roundForecast';
import { getRoundEndTime, type RoundPlan } from '@/domain/roundPlan';
import { getSunTimes } from '@/domain/sun';
import { formatClockTime, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { formatPrecipitation } from '@/domain/units';
import { getWindBand } from '@/domain/wind';
import { useFormatters } from '@/hooks/useFormatters';
import { colors, windColors } from '@/theme';

interface RoundMetricsProps {
  plan: RoundPlan;
  round: RoundForecast;
  position: Coordinate;
}

function joinLines(...lines: (string | false)[]): string {
  return lines.filter(Boolean).join('\n');
}

export function RoundMetrics({
  plan,
  round: { period, earlierPrecipMm },
  position,
}: RoundMetricsProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'round.metrics' });
  const { formatTemperature, formatWindSpeed, formatWindSpeedWithUnit, windUnitLabel } =
    useFormatters();
  const { hours, windiestStep, maxGustMs, maxPrecipProb } = period;
  const hasFirstHour = getStepTime(hours[0]) <= plan.teeTime;

  const { sunset } = getSunTimes(plan.teeTime, position);
  const daylightMs = sunset - getRoundEndTime(plan);
  const hourCount = Math.floor(Math.abs(daylightMs) / HOUR_MS);
  const minutes = (Math.abs(daylightMs) % HOUR_MS) / MINUTE_MS;
  const duration =
    hourCount > 0 ? t('hoursAndMinutes', { hours: hourCount, minutes }) : t('minutes', { minutes });

  return (
    <MetricGrid>
      <MetricTile
        icon="thermometer"
        color={colors.temperature}
        label={t('temperature')}
        value={t('temperatureRange', {
          min: formatTemperature(period.minTempC),
          max: formatTemperature(period.maxTempC),
        })}
        note={joinLines(
          hasFirstHour &&
            t('temperatureAtStart', { temperature: formatTemperature(hours[0].tempC) }),
        )}
      />
      <MetricTile
        icon="weather-windy"
        color={windColors[getWindBand(windiestStep.windMs)]}
        label={t('wind')}
        value={formatWindSpeed(windiestStep.windMs)}
        unit={windUnitLabel}
        note={joinLines(
          t('windTime', {
            time: formatClockTime(Math.max(plan.teeTime, getStepTime(windiestStep))),
          }),
          maxGustMs !== null && t('gust', { speed: formatWindSpeedWithUnit(maxGustMs) }),
        )}
      />
      <MetricTile
        icon="water"
        color={colors.rain}
        label={t('rain')}
        value={formatPrecipitation(period.totalPrecipMm)}
        unit="mm"
        note={joinLines(
          maxPrecipProb !== null && t('probability', { probability: maxPrecipProb }),
          earlierPrecipMm !== null &&
            t('earlierRain', { amount: formatPrecipitation(earlierPrecipMm) }),
        )}
      />
      <MetricTile
        icon="weather-sunset-down"
        color={colors.warning}
        label={t('sunset')}
        value={formatClockTime(sunset)}
        note={t(daylightMs >= 0 ? 'beforeSunset' : 'afterSunset', { duration })}
      />
    </MetricGrid>
  );
}
