import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import type { Course, ForecastSet } from '@/api/types';
import { RoundButton } from '@/components/ui/RoundButton';
import type { Hazard } from '@/domain/hazards';
import type { RoundForecast } from '@/domain/roundForecast';
import type { RoundPlan } from '@/domain/roundPlan';
import { formatClockTime, formatMonthDay } from '@/domain/time';
import { useFormatters } from '@/hooks/useFormatters';
import { useRatingText } from '@/hooks/useRatingText';
import { useRoundText } from '@/hooks/useRoundText';
import { showToast } from '@/stores/toast';

interface ShareRoundButtonProps {
  course: Course;
  plan: RoundPlan;
  forecast: ForecastSet;
  round: RoundForecast;
  hazards: Hazard[];
}

export function ShareRoundButton({
  course,
  plan,
  forecast,
  round,
  hazards,
}: ShareRoundButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatName } = useFormatters();
  const { describeFigures, describeHazard, describeRain, describeWind, formatTimeRange } =
    useRoundText();
  const getRatingText = useRatingText();

  function createMessage(): string {
    const fetchedTime = Date.parse(forecast.fetchedAt);
    const retrieval = t('forecast.fetchedAt', {
      time: `${formatMonthDay(fetchedTime)} ${formatClockTime(fetchedTime)}`,
    });
    return [
      formatName(course),
      `${formatDate(plan.teeTime)} ${formatTimeRange(plan)}`,
      getRatingText(round.rating).summary,
      describeRain(round, plan),
      describeWind(round),
      describeFigures(round),
      ...hazards.map(describeHazard),
      ...(round.isComplete ? [] : [t('round.incomplete')]),
      '',
      [t('common.appName'), t(`round.models.${forecast.model}`), retrieval].join(
        t('common.separator'),
      ),
      t('weather.credit'),
    ].join('\n');
  }

  function shareRound(): void {
    Share.share({ message: createMessage() }).catch(() =>
      showToast({ tone: 'error', message: t('round.shareFailed') }),
    );
  }

  return <RoundButton icon="share-variant-outline" label={t('round.share')} onPress={shareRound} />;
}
