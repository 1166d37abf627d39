import type { TFunction } from 'i18next';

import { MINUTE_MS } from '@/domain/time';

/** Formats a distance from the radar's "now" as "Now", "35 min ago" or "In 2 h 50 min". */
export function formatFrameOffset(offsetMs: number, t: TFunction): string {
  if (offsetMs === 0) return t('radar.now');
  const duration = formatDuration(Math.abs(offsetMs), t);
  return t(offsetMs < 0 ? 'radar.ago' : 'radar.ahead', { duration });
}

function formatDuration(durationMs: number, t: TFunction): string {
  const totalMinutes = Math.round(durationMs / MINUTE_MS);
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  if (hours === 0) return t('radar.minutes', { minutes });
  if (minutes === 0) return t('radar.hours', { hours });
  return t('radar.hoursAndMinutes', { hours, minutes });
}
