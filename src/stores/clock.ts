import { create } from 'zustand';

import { floorJapanTime, MINUTE_MS } from '@/domain/time';

// An HTTP cache can replay a Date header that is up to 30 minutes old, so only a larger
// difference shows that the device clock is wrong.
const CLOCK_TOLERANCE_MS = 45 * MINUTE_MS;

let clockOffsetMs = 0;

/** Returns the device time, corrected when the server has shown it to be wrong. */
export function getCurrentTime(): number {
  return Date.now() + clockOffsetMs;
}

function getCurrentMinute(): number {
  return floorJapanTime(getCurrentTime(), MINUTE_MS);
}

const useClockStore = create(() => ({ now: getCurrentMinute() }));

/** Returns the current time rounded down to `resolutionMs`, and renders again when that changes. */
export function useNow(resolutionMs: number = MINUTE_MS): number {
  return useClockStore(({ now }) => floorJapanTime(now, resolutionMs));
}

export function updateClock(): void {
  useClockStore.setState({ now: getCurrentMinute() });
}

/** Compares the device clock with `serverTime`; NaN is ignored. */
export function synchronizeClock(serverTime: number): void {
  if (Number.isNaN(serverTime)) return;
  const offsetMs = serverTime - Date.now();
  clockOffsetMs = Math.abs(offsetMs) > CLOCK_TOLERANCE_MS ? offsetMs : 0;
  updateClock();
}
