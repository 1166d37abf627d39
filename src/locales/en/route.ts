import type { route as ja } from '../ja/route';

export const route: typeof ja = {
  label: 'Route',
  unknownEntrance: 'Entrance unknown: routing to the middle of the course',
  failed: 'Couldn’t open the map app.',
};
