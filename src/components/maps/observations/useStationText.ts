import { useTranslation } from 'react-i18next';

import type { Observation } from '@/api/types';
import { isCalm } from '@/domain/holeWind';
import type { ObservationLayer } from '@/domain/observations';
import { formatPrecipitation, MISSING_VALUE } from '@/domain/units';
import { useFormatters } from '@/hooks/useFormatters';

interface MeasurementText {
  /** The layer's name or, for wind, also the direction: "Wind NW". */
  title: string;
  /** "5.2 m/s" */
  value: string;
  /** "5.2" */
  markerValue: string;
}

export function useStationText(): (
  station: Observation,
  layer: ObservationLayer,
) => MeasurementText {
  const { t } = useTranslation('translation', { keyPrefix: 'observations' });
  const { formatTemperature, formatWindDirection, formatWindSpeed, formatWindSpeedWithUnit } =
    useFormatters();

  function describeWind({ windMs, windFromDeg }: Observation): MeasurementText {
    const title = t('layers.wind');
    const markerValue = formatWindSpeed(windMs);
    if (windMs === null) return { title, value: MISSING_VALUE, markerValue };
    if (isCalm(windMs)) return { title, value: t('calm'), markerValue };
    return {
      title: windFromDeg === null ? title : `${title} ${formatWindDirection(windFromDeg)}`,
      value: formatWindSpeedWithUnit(windMs),
      markerValue,
    };
  }

  return (station, layer) => {
    if (layer === 'wind') return describeWind(station);
    const title = t(`layers.${layer}`);
    const { tempC, precipMm1h } = station;
    if (layer === 'temperature') {
      return { title, value: formatTemperature(tempC, 1), markerValue: formatTemperature(tempC) };
    }
    const amount = formatPrecipitation(precipMm1h);
    return { title, value: precipMm1h === null ? amount : `${amount} mm`, markerValue: amount };
  };
}
