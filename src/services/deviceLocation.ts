import {
  Accuracy,
  getCurrentPositionAsync,
  type LocationObject,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { SECOND_MS } from '@/domain/time';

import type { LocationService } from './types';

const POSITION_TIMEOUT_MS = 5 * SECOND_MS;

/** Resolves to null after `POSITION_TIMEOUT_MS`; rejects when location services are off. */
function readLocation(): Promise<LocationObject | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    getCurrentPositionAsync({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const deviceLocation: LocationService = {
  async requestPosition() {
    try {
      const { granted } = await requestForegroundPermissionsAsync();
      const location = granted ? await readLocation() : null;
      return location && { lat: location.coords.latitude, lon: location.coords.longitude };
    } catch {
      // The map app finds the origin itself or asks for one.
      return null;
    }
  },
};
