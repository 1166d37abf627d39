import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { WIND_BANDS } from '@/domain/wind';
import { useFormatters } from '@/hooks/useFormatters';
import { windColors } from '@/theme';

import { MapLegend } from './MapLegend';

/** The four wind colours, with their limits in the user's unit. */
export const WindLegend = memo(function WindLegend() {
  const { t } = useTranslation();
  const { formatWindSpeed, windUnitLabel } = useFormatters();
  const formatLimit = (windMs: number): number => Number(formatWindSpeed(windMs));

  function formatRange(minimumMs: number, maximumMs: number | undefined): string {
    if (maximumMs === undefined) return `${formatLimit(minimumMs)}+`;
    if (minimumMs === 0) return `<${formatLimit(maximumMs)}`;
    return `${formatLimit(minimumMs)}–${formatLimit(maximumMs)}`;
  }

  const items = WIND_BANDS.map(({ band, minimumMs }, index) => ({
    color: windColors[band],
    label: formatRange(minimumMs, WIND_BANDS[index + 1]?.minimumMs),
  }));
  return <MapLegend label={t('windMap.legend')} items={items} unit={windUnitLabel} />;
});
