import { useTranslation } from 'react-i18next';

import type { Hazard } from '@/domain/hazards';
import { RATING_THRESHOLDS } from '@/domain/rating';
import type { RoundChange } from '@/domain/roundChanges';
import type { RoundForecast } from '@/domain/roundForecast';
import { getRoundEndTime, type RoundPlan } from '@/domain/roundPlan';
import { formatClockTime } from '@/domain/time';
import { formatPrecipitation } from '@/domain/units';

import { useFormatters } from './useFormatters';

interface RoundText {
  /** "8:12 – 13:42" */
  formatTimeRange: (plan: RoundPlan) => string;
  describeRain: (round: RoundForecast, plan: RoundPlan) => string;
  describeWind: (round: RoundForecast) => string;
  /** The temperature range, the strongest wind and the rain, on one line. */
  describeFigures: (round: RoundForecast) => string;
  describeHazard: (hazard: Hazard) => string;
  /** "雨 0 → 6 mm" */
  describeChange: (change: RoundChange) => string;
}

export function useRoundText(): RoundText {
  const { t } = useTranslation();
  const { formatTemperature, formatWindDirection, formatWindSpeed, formatWindSpeedWithUnit } =
    useFormatters();

  function describeRain(
    { precipitationStartTime, period }: RoundForecast,
    plan: RoundPlan,
  ): string {
    if (precipitationStartTime !== null) {
      const kind = period.hours.some((hour) => hour.symbol === 'snow') ? 'snow' : 'rain';
      const start = precipitationStartTime === plan.teeTime ? 'fromStart' : 'later';
      return t(`round.sentences.${kind}.${start}`, {
        time: formatClockTime(precipitationStartTime),
      });
    }
    const probability = period.maxPrecipProb ?? 0;
    return probability >= RATING_THRESHOLDS.good.precipProb
      ? t('round.sentences.rainChance', { probability })
      : t('round.sentences.noRain');
  }

  function describeHazard(hazard: Hazard): string {
    switch (hazard.kind) {
      case 'heat':
        // Rounding up could print the number of the next band.
        return t(`round.hazards.heat.${hazard.band}`, { wbgt: Math.floor(hazard.wbgtC) });
      case 'frost':
        return t('round.hazards.frost', { temperature: formatTemperature(hazard.tempC) });
      default:
        return t(`round.hazards.${hazard.kind}`, { time: formatClockTime(hazard.time) });
    }
  }

  function formatChangeValues({
    field,
    from,
    to,
  }: RoundChange): Record<'from' | 'to', string | number> {
    switch (field) {
      case 'level':
        return { from: t(`weather.ratingLevels.${from}`), to: t(`weather.ratingLevels.${to}`) };
      case 'precipMm':
        return { from, to };
      case 'windMs':
        return { from: formatWindSpeed(from), to: formatWindSpeedWithUnit(to) };
      case 'maxTempC':
        return { from: formatTemperature(from), to: formatTemperature(to) };
    }
  }

  return {
    formatTimeRange: (plan) =>
      `${formatClockTime(plan.teeTime)} – ${formatClockTime(getRoundEndTime(plan))}`,
    describeRain,
    describeWind: ({ windTrend, period: { windiestStep } }) =>
      t(`round.sentences.wind.${windTrend}`, {
        direction: formatWindDirection(windiestStep.windFromDeg),
        speed: formatWindSpeedWithUnit(windiestStep.windMs),
      }),
    describeFigures: ({ period }) =>
      t('round.figures', {
        min: formatTemperature(period.minTempC),
        max: formatTemperature(period.maxTempC),
        wind: formatWindSpeedWithUnit(period.windiestStep.windMs),
        rain: formatPrecipitation(period.totalPrecipMm),
      }),
    describeHazard,
    describeChange: (change) => t(`round.changes.${change.field}`, formatChangeValues(change)),
  };
}
