import { useTranslation } from 'react-i18next';

import type { Rating } from '@/domain/rating';

interface RatingText {
  /** "不向き" */
  level: string;
  /** The most important reason: "強い雨" */
  mainReason: string;
  /** Up to two reasons: "強い雨と強風" */
  reasons: string;
  /** Both: "不向き・強い雨と強風" */
  summary: string;
}

export function useRatingText(): (rating: Rating) => RatingText {
  const { t } = useTranslation();
  return (rating) => {
    const [first = t('weather.ratingReasons.none'), second] = rating.reasons.map((reason) =>
      t(`weather.ratingReasons.${reason}`),
    );
    const level = t(`weather.ratingLevels.${rating.level}`);
    const reasons = second ? t('weather.twoReasons', { first, second }) : first;
    return { level, mainReason: first, reasons, summary: level + t('common.separator') + reasons };
  };
}
