import { isHolidayAt } from 'japanese-holidays';

import { getJapanClock } from './time';

/** `holiday` covers Sundays and public holidays, which Japanese calendars print in red. */
type DayKind = 'weekday' | 'saturday' | 'holiday';

const SUNDAY = 0;
const SATURDAY = 6;

export function classifyDay(time: number): DayKind {
  const weekday = getJapanClock(time).day();
  if (weekday === SUNDAY || isHolidayAt(new Date(time))) return 'holiday';
  return weekday === SATURDAY ? 'saturday' : 'weekday';
}
