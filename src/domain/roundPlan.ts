import { type HoleKey, listSections } from './courseHoles';
import { DAY_MS, getDayStart, HOUR_MS, MINUTE_MS } from './time';

/** Nine consecutive holes of a section, from hole 1 (OUT), 10 (IN) or 19. */
export interface Nine {
  section: string | null;
  firstNumber: number;
}

export interface RoundPlan {
  teeTime: number;
  holeCount: 9 | 18;
  firstNine: Nine;
  /** Like `hasLunch`, it applies only to 18 holes. */
  secondNine: Nine;
  hasLunch: boolean;
}

export interface ScheduledHole extends HoleKey {
  time: number;
}

export const HOLES_PER_NINE = 9;

const HOLE_DURATION_MS = 15 * MINUTE_MS;
const LUNCH_DURATION_MS = 60 * MINUTE_MS;
const DEFAULT_TEE_HOUR = 8;

const OUT: Nine = { section: null, firstNumber: 1 };
const IN: Nine = { section: null, firstNumber: 10 };
const NINE_NAMES: Record<number, string> = { 1: 'OUT', 10: 'IN' };

export function isSameNine(first: Nine, second: Nine): boolean {
  return first.section === second.section && first.firstNumber === second.firstNumber;
}

/** Returns the nines that can be played. An unknown or partly known course has OUT and IN. */
export function listNines(holes: HoleKey[]): [Nine, Nine, ...Nine[]] {
  const nines = listSections(holes).flatMap((section) => {
    const numbers = holes.filter((hole) => hole.section === section).map((hole) => hole.number);
    const nineCount = Math.ceil(Math.max(...numbers) / HOLES_PER_NINE);
    return Array.from({ length: nineCount }, (_, index) => ({
      section,
      firstNumber: index * HOLES_PER_NINE + 1,
    }));
  });
  const [first = OUT, second = { ...IN, section: first.section }, ...others] = nines;
  return [first, second, ...others];
}

/** Returns the nine that usually follows: the next of its section, or else of the club. */
export function findFollowingNine(nines: Nine[], nine: Nine): Nine {
  const sectionNines = nines.filter(({ section }) => section === nine.section);
  const candidates = sectionNines.length > 1 ? sectionNines : nines;
  const index = candidates.findIndex((candidate) => isSameNine(candidate, nine));
  return candidates[(index + 1) % candidates.length] ?? nine;
}

/** Returns 18 holes with lunch from 8:00 on the day of `dayTime`, by default the next 8:00. */
export function createDefaultPlan(holes: HoleKey[], now: number, dayTime?: number): RoundPlan {
  const getTeeTime = (time: number): number => getDayStart(time) + DEFAULT_TEE_HOUR * HOUR_MS;
  const nextTeeTime = getTeeTime(getTeeTime(now) > now ? now : now + DAY_MS);
  const nines = listNines(holes);
  return {
    teeTime: dayTime === undefined ? nextTeeTime : getTeeTime(dayTime),
    holeCount: 18,
    firstNine: nines[0],
    secondNine: findFollowingNine(nines, nines[0]),
    hasLunch: true,
  };
}

export function isSamePlan(first: RoundPlan, second: RoundPlan): boolean {
  return (
    first.teeTime === second.teeTime &&
    first.holeCount === second.holeCount &&
    first.hasLunch === second.hasLunch &&
    isSameNine(first.firstNine, second.firstNine) &&
    isSameNine(first.secondNine, second.secondNine)
  );
}

export function getRoundEndTime(plan: RoundPlan): number {
  return getHoleTime(plan, plan.holeCount - 1) + HOLE_DURATION_MS;
}

/** Returns the holes in playing order, each with the time at which it starts. */
export function scheduleHoles(plan: RoundPlan): ScheduledHole[] {
  return Array.from({ length: plan.holeCount }, (_, index) => {
    const { section, firstNumber } = index < HOLES_PER_NINE ? plan.firstNine : plan.secondNine;
    return {
      section,
      number: firstNumber + (index % HOLES_PER_NINE),
      time: getHoleTime(plan, index),
    };
  });
}

function getHoleTime({ teeTime, hasLunch }: RoundPlan, index: number): number {
  const lunchMs = hasLunch && index >= HOLES_PER_NINE ? LUNCH_DURATION_MS : 0;
  return teeTime + index * HOLE_DURATION_MS + lunchMs;
}

/** Names a nine as a scorecard does: "OUT", "East IN", "19–27", or "West" for a nine-hole section. */
export function formatNine(
  { section, firstNumber }: Nine,
  nines: Nine[],
  formatSection: (section: string) => string,
): string {
  const isWholeSection = nines.filter((nine) => nine.section === section).length === 1;
  if (section !== null && isWholeSection) return formatSection(section);
  const part = NINE_NAMES[firstNumber] ?? `${firstNumber}–${firstNumber + HOLES_PER_NINE - 1}`;
  return section === null ? part : `${formatSection(section)} ${part}`;
}
