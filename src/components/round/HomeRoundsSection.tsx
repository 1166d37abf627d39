import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useNow } from '@/stores/clock';
import { selectUpcomingRounds, useRoundsStore } from '@/stores/rounds';
import { colors } from '@/theme';

import { SavedRoundCard } from './SavedRoundCard';

/** `footer` follows the rounds, and is omitted with them. */
export function HomeRoundsSection({ footer }: { footer?: ReactNode }): ReactElement | null {
  const { t } = useTranslation();
  const rounds = selectUpcomingRounds(
    useRoundsStore((state) => state.rounds),
    useNow(),
  );
  if (rounds.length === 0) return null;

  return (
    <View className="mb-4 gap-2">
      <AppText role="heading" variant="label" weight="bold" color={colors.muted}>
        {t('round.savedRounds')}
      </AppText>
      {rounds.map((round) => (
        <SavedRoundCard key={round.id} savedRound={round} />
      ))}
      {footer}
    </View>
  );
}
