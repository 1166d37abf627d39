import * as v from 'valibot';

import { RATING_LEVELS } from '@/domain/rating';
import type { RoundSnapshot } from '@/domain/roundChanges';
import { getRoundEndTime } from '@/domain/roundPlan';
import { createPersistedStore } from '@/storage/createPersistedStore';
import { createListSchema } from '@/storage/storedJson';

import { getCurrentTime } from './clock';

const nineSchema = v.object({ section: v.nullable(v.string()), firstNumber: v.number() });

const snapshotSchema = v.object({
  level: v.picklist(RATING_LEVELS),
  precipMm: v.number(),
  windMs: v.number(),
  maxTempC: v.number(),
});

const savedRoundSchema = v.object({
  id: v.string(),
  courseId: v.string(),
  /** Shown when a catalogue update has removed the course. */
  courseName: v.string(),
  plan: v.object({
    teeTime: v.number(),
    holeCount: v.picklist([9, 18]),
    firstNine: nineSchema,
    secondNine: nineSchema,
    hasLunch: v.boolean(),
  }),
  /** Null until a forecast has been viewed. */
  snapshot: v.fallback(v.nullable(snapshotSchema), null),
});

export type SavedRound = v.InferOutput<typeof savedRoundSchema>;

/** `rounds` is ordered by tee time. */
export const useRoundsStore = createPersistedStore<{ rounds: SavedRound[] }>({
  name: 'rounds',
  version: 1,
  schema: v.object({ rounds: createListSchema(savedRoundSchema) }),
  initialState: { rounds: [] },
});

export function selectUpcomingRounds(rounds: SavedRound[], now: number): SavedRound[] {
  return rounds.filter(({ plan }) => getRoundEndTime(plan) > now);
}

/** Replaces the round with the same id, or with the same course and tee time, and drops past ones. */
export function saveRound(round: SavedRound): void {
  const isReplaced = ({ id, courseId, plan }: SavedRound): boolean =>
    id === round.id || (courseId === round.courseId && plan.teeTime === round.plan.teeTime);

  useRoundsStore.setState(({ rounds }) => {
    const others = selectUpcomingRounds(rounds, getCurrentTime()).filter(
      (other) => !isReplaced(other),
    );
    return {
      rounds: [...others, round].sort((first, second) => first.plan.teeTime - second.plan.teeTime),
    };
  });
}

export function removeRound(id: string): void {
  useRoundsStore.setState(({ rounds }) => ({ rounds: rounds.filter((round) => round.id !== id) }));
}

export function recordRoundSnapshot(id: string, snapshot: RoundSnapshot): void {
  useRoundsStore.setState(({ rounds }) => ({
    rounds: rounds.map((round) => (round.id === id ? { ...round, snapshot } : round)),
  }));
}
