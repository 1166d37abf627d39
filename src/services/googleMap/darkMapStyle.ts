import type { MapStyleElement } from 'react-native-maps';

import { colors } from '@/theme';

export const DARK_MAP_COLORS = { land: '#242A35', water: '#0D1520', road: '#39414F' } as const;

/** Low in contrast, so that rain and station values stand out. */
export const DARK_MAP_STYLE: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: DARK_MAP_COLORS.land }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { elementType: 'labels.text.fill', stylers: [{ color: colors.muted }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: DARK_MAP_COLORS.water }] },
  { featureType: 'poi', stylers: [{ visibility: 'off' }] },
  { featureType: 'transit', stylers: [{ visibility: 'off' }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: DARK_MAP_COLORS.road }] },
  { featureType: 'road', elementType: 'labels', stylers: [{ visibility: 'off' }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: DARK_MAP_COLORS.water }] },
];
