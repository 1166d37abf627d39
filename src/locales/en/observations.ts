import type { observations as ja } from '../ja/observations';

export const observations: typeof ja = {
  mapLabel: 'Map of nearby weather stations',
  layersLabel: 'Measurement on the map',
  layers: { wind: 'Wind', temperature: 'Temp', precipitation: 'Rain 1 h' },
  legends: { temperature: 'Temperature legend', precipitation: 'Hourly rain legend' },
  calm: 'Calm',
  stationPosition: '{{distanceKm}} km · elev. {{elevationM}} m',
  previousStation: 'Previous station',
  nextStation: 'Next station',
  observedAt: 'Observed {{time}}',
  stale: 'Over 2 h old',
  noLayerValues: 'No station here reports this',
  emptyTitle: 'No observations nearby',
  emptyMessage: 'No weather station within {{radiusKm}} km is reporting.',
  credit: 'Source: Japan Meteorological Agency (processed)',
};
