import { useEffect, useMemo, useState } from 'react';

import type { Course } from '@/api/types';
import { createRoundSnapshot, listRoundChanges, type RoundChange } from '@/domain/roundChanges';
import type { RoundForecast } from '@/domain/roundForecast';
import { isSamePlan, type RoundPlan } from '@/domain/roundPlan';
import { createId } from '@/stores/createId';
import { recordRoundSnapshot, type SavedRound, saveRound, useRoundsStore } from '@/stores/rounds';

interface SavedRoundState {
  /** The stored round, whose plan may differ from the one on screen. */
  savedRound: SavedRound | undefined;
  isPlanSaved: boolean;
  /** What changed between the previous view and this one. */
  changes: RoundChange[];
  savePlan: () => void;
}

/** Links the plan on screen to a saved round, and records the forecast on screen as viewed. */
export function useSavedRound(
  course: Course,
  plan: RoundPlan,
  round: RoundForecast | null,
  openedRound: SavedRound | undefined,
): SavedRoundState {
  const [id] = useState(() => openedRound?.id ?? createId());
  const savedRound = useRoundsStore(({ rounds }) => rounds.find((other) => other.id === id));
  const isPlanSaved = savedRound !== undefined && isSamePlan(savedRound.plan, plan);
  const snapshot = useMemo(() => round && createRoundSnapshot(round), [round]);

  useEffect(() => {
    if (isPlanSaved && snapshot) recordRoundSnapshot(id, snapshot);
  }, [id, isPlanSaved, snapshot]);

  const previousSnapshot =
    openedRound && isSamePlan(openedRound.plan, plan) && openedRound.snapshot;
  return {
    savedRound,
    isPlanSaved,
    changes: previousSnapshot && snapshot ? listRoundChanges(previousSnapshot, snapshot) : [],
    savePlan: () => saveRound({ id, courseId: course.id, courseName: course.name, plan, snapshot }),
  };
}
