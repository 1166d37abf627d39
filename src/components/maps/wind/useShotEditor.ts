import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Course } from '@/api/types';
import type { CourseHole, HoleKey } from '@/domain/courseHoles';
import type { Coordinate } from '@/domain/geo';
import { getGreen, getTee, type HoleLine } from '@/domain/holeWind';
import {
  addShotPoint,
  findShotLineError,
  MAX_SHOT_LENGTH_M,
  MIN_SHOT_LENGTH_M,
  type ShotPoints,
} from '@/domain/shotLine';
import { removeSavedHole, saveHole } from '@/stores/savedHoles';
import { showToast } from '@/stores/toast';

interface ShotDraft {
  points: ShotPoints;
  /** The saved hole that the line started from. */
  editedHole?: CourseHole;
}

export interface ShotEditor {
  /** Null while no line is being drawn. */
  draft: ShotDraft | null;
  clearPoints: () => void;
  addPoint: (coordinate: Coordinate) => void;
  editHole: (hole: CourseHole) => void;
  saveLine: (line: HoleLine, key: HoleKey) => void;
  removeHole: (hole: CourseHole) => void;
  close: () => void;
}

/** `clearPoints` and `addPoint` start a draft when there is none. */
export function useShotEditor(course: Course): ShotEditor {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<ShotDraft | null>(null);

  function closeWithUndo(message: string, undo: () => void): void {
    setDraft(null);
    showToast({ tone: 'success', message, action: { label: t('common.undo'), onPress: undo } });
  }

  function addPoint(coordinate: Coordinate): void {
    const points = addShotPoint(draft?.points ?? [], coordinate);
    const error = findShotLineError(points, course);
    if (!error) return setDraft({ ...draft, points });
    const limits = { minMeters: MIN_SHOT_LENGTH_M, maxMeters: MAX_SHOT_LENGTH_M };
    showToast({ tone: 'info', message: t(`windMap.shot.errors.${error}`, limits) });
  }

  return {
    draft,
    addPoint,
    clearPoints: () => setDraft({ ...draft, points: [] }),
    editHole: (hole) => {
      setDraft({ points: [getTee(hole), getGreen(hole)], editedHole: hole });
      showToast({ tone: 'info', message: t('windMap.savedHole.editHint') });
    },
    saveLine: (line, key) => {
      const undo = saveHole({ ...line, ...key, courseId: course.id }, draft?.editedHole);
      closeWithUndo(t('windMap.savedHole.saved', { number: key.number }), undo);
    },
    removeHole: (hole) => {
      const undo = removeSavedHole(course.id, hole);
      closeWithUndo(t('windMap.savedHole.removed', { number: hole.number }), undo);
    },
    close: () => setDraft(null),
  };
}
