import { useTranslation } from 'react-i18next';

import { removeRound, type SavedRound, saveRound } from '@/stores/rounds';
import { showToast } from '@/stores/toast';

/** Returns a function that removes a saved round and offers Undo in a toast. */
export function useRemoveRound(): (round: SavedRound) => void {
  const { t } = useTranslation();
  return (round) => {
    removeRound(round.id);
    showToast({
      tone: 'info',
      message: t('round.removed'),
      action: { label: t('common.undo'), onPress: () => saveRound(round) },
    });
  };
}
