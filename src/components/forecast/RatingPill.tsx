import type { ReactElement } from 'react';

import { Pill } from '@/components/ui/Pill';
import type { Rating } from '@/domain/rating';
import { useRatingText } from '@/hooks/useRatingText';
import { ratingColors } from '@/theme';

export function RatingPill({ rating }: { rating: Rating }): ReactElement {
  const getRatingText = useRatingText();
  return <Pill label={getRatingText(rating).summary} color={ratingColors[rating.level]} />;
}
