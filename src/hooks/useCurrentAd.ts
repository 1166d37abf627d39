import { useQuery } from '@tanstack/react-query';

import { type Ad, ADS_REQUEST } from '@/api/ads';
import { createCachedQuery } from '@/api/cachedQuery';
import { MINUTE_MS } from '@/domain/time';
import { useServices } from '@/services/ServicesContext';
import { useNow } from '@/stores/clock';

const ADS_MAX_AGE_MS = 30 * MINUTE_MS;
const ROTATION_INTERVAL_MS = 2 * MINUTE_MS;

/** Rotates the running ads by the clock, which shares the slot evenly without any tracking. */
export function useCurrentAd(): Ad | undefined {
  const { api } = useServices();
  const { data: ads = [] } = useQuery(createCachedQuery(api, ADS_REQUEST, ADS_MAX_AGE_MS));
  const now = useNow(ROTATION_INTERVAL_MS);

  // A stored list can outlive an ad's date range.
  const runningAds = ads.filter((ad) => Date.parse(ad.endsAt) >= now);
  return runningAds[Math.floor(now / ROTATION_INTERVAL_MS) % runningAds.length];
}
