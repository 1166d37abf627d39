import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Japan has no daylight saving time. */
export const JAPAN_UTC_OFFSET_MS = 9 * HOUR_MS;

/**
 * Returns a value whose fields (hour, date, weekday) read as a clock in Japan does at `time`.
 * It is in UTC mode because dayjs's `utcOffset` follows the device's daylight saving changes.
 */
export function getJapanClock(time: number): Dayjs {
  return dayjs.utc(time + JAPAN_UTC_OFFSET_MS);
}

/** Rounds `time` down to a multiple of `intervalMs`, counted from midnight in Japan. */
export function floorJapanTime(time: number, intervalMs: number): number {
  return time - ((time + JAPAN_UTC_OFFSET_MS) % intervalMs);
}

export function getDayStart(time: number): number {
  return floorJapanTime(time, DAY_MS);
}

/** Returns the number of calendar days in Japan from `now` to `time`: 0 today, 1 tomorrow. */
export function getDayOffset(time: number, now: number): number {
  return (getDayStart(time) - getDayStart(now)) / DAY_MS;
}

export function formatJapanIsoTime(time: number): string {
  return `${new Date(time + JAPAN_UTC_OFFSET_MS).toISOString().slice(0, 19)}+09:00`;
}

/** Formats `time` as "8:05". */
export function formatClockTime(time: number): string {
  return getJapanClock(time).format('H:mm');
}

/** Formats `time` as "1/15". */
export function formatMonthDay(time: number): string {
  return getJapanClock(time).format('M/D');
}

/** Formats `time` as "21:00", or as "1/15 21:00" when it is not on the day of `now`. */
export function formatTimestamp(time: number, now: number): string {
  const clockTime = formatClockTime(time);
  return getDayOffset(time, now) === 0 ? clockTime : `${formatMonthDay(time)} ${clockTime}`;
}
