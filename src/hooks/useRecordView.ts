import { useEffect } from 'react';

import type { Target } from '@/domain/target';
import { recordView } from '@/stores/history';

/** Writes a history entry when a screen opens `target`. */
export function useRecordView({ targetType, targetId, name }: Target): void {
  useEffect(() => recordView({ targetType, targetId, name }), [targetType, targetId, name]);
}
