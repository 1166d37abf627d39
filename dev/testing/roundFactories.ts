import type { RoundPlan } from '@/domain/roundPlan';

/** 18 holes, OUT then IN, with lunch, from 8:12 to 13:42 on Saturday 16 January 2027. */
export function createRoundPlan(overrides: Partial<RoundPlan> = {}): RoundPlan {
  return {
    teeTime: Date.parse('2027-01-16T08:12:00+09:00'),
    holeCount: 18,
    firstNine: { section: null, firstNumber: 1 },
    secondNine: { section: null, firstNumber: 10 },
    hasLunch: true,
    ...overrides,
  };
}
