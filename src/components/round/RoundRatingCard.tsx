import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ForecastSet } from '@/api/types';
import { IssueTime } from '@/components/forecast/IssueTime';
import { AppText } from '@/components/ui/AppText';
import { Pill } from '@/components/ui/Pill';
import type { RoundChange } from '@/domain/roundChanges';
import type { RoundForecast } from '@/domain/roundForecast';
import type { RoundPlan } from '@/domain/roundPlan';
import { useRatingText } from '@/hooks/useRatingText';
import { useRoundText } from '@/hooks/useRoundText';
import { applyOpacity, colors, ratingColors } from '@/theme';

import { RatingGuideButton } from './RatingGuideButton';
import { RoundChanges } from './RoundChanges';

interface RoundRatingCardProps {
  forecast: ForecastSet;
  plan: RoundPlan;
  round: RoundForecast;
  changes: RoundChange[];
}

export function RoundRatingCard({
  forecast,
  plan,
  round,
  changes,
}: RoundRatingCardProps): ReactElement {
  const { t } = useTranslation();
  const { describeRain, describeWind, formatTimeRange } = useRoundText();
  const getRatingText = useRatingText();
  const color = ratingColors[round.rating.level];

  return (
    <View
      className="gap-2.5 rounded-panel border p-4"
      style={{ backgroundColor: applyOpacity(color, 0.08), borderColor: applyOpacity(color, 0.4) }}
    >
      <View className="flex-row items-start gap-2">
        <View className="flex-1 gap-1">
          <AppText role="heading" variant="headline">
            {t(`round.headlines.${round.rating.level}`)}
          </AppText>
          <View className="flex-row flex-wrap items-center gap-2">
            <Pill label={getRatingText(round.rating).reasons} color={color} />
            <AppText variant="label" color={colors.muted}>
              {formatTimeRange(plan)}
            </AppText>
          </View>
        </View>
        <RatingGuideButton />
      </View>
      <View>
        <AppText>{describeRain(round, plan)}</AppText>
        <AppText>{describeWind(round)}</AppText>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="caption" color={colors.muted} className="shrink">
          {t(`round.models.${forecast.model}`)}
        </AppText>
        <IssueTime forecast={forecast} />
      </View>
      {changes.length > 0 && <RoundChanges changes={changes} />}
    </View>
  );
}
