import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ObservationLayer } from '@/domain/observations';
import { useFormatters } from '@/hooks/useFormatters';

import { MapLegend } from '../MapLegend';
import { WindLegend } from '../WindLegend';
import { DRY_COLOR, GAUGE_BANDS, TEMPERATURE_BANDS } from './layerColors';

const PRECIPITATION_ITEMS = [
  { color: DRY_COLOR, label: '0' },
  ...GAUGE_BANDS.map(({ minimumMm, color }) => ({
    color,
    label: minimumMm === 0 ? '<1' : String(minimumMm),
  })),
];

export function LayerLegend({ layer }: { layer: ObservationLayer }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'observations.legends' });
  const { formatTemperature } = useFormatters();

  if (layer === 'wind') return <WindLegend />;
  if (layer === 'precipitation') {
    return <MapLegend label={t(layer)} items={PRECIPITATION_ITEMS} unit="mm" />;
  }
  const items = TEMPERATURE_BANDS.map(({ minimumC, color }) => ({
    color,
    label: minimumC < 0 ? `<${formatTemperature(0)}` : `${formatTemperature(minimumC)}+`,
  }));
  return <MapLegend label={t(layer)} items={items} unit="" />;
}
