import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Course } from '@/api/types';
import { WeatherIcon } from '@/components/artwork/WeatherIcon';
import { ForecastStatusBar } from '@/components/forecast/ForecastStatusBar';
import { RatingPill } from '@/components/forecast/RatingPill';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { RoundButton } from '@/components/ui/RoundButton';
import { Skeleton } from '@/components/ui/Skeleton';
import { Touchable } from '@/components/ui/Touchable';
import { classifyDay } from '@/domain/calendar';
import { createRoundSnapshot, listRoundChanges } from '@/domain/roundChanges';
import type { RoundPlan } from '@/domain/roundPlan';
import { DAY_MS } from '@/domain/time';
import { useCourse } from '@/hooks/useCatalogue';
import { useFormatters } from '@/hooks/useFormatters';
import { useRemoveRound } from '@/hooks/useRemoveRound';
import { useRoundForecast } from '@/hooks/useRoundForecast';
import { useRoundText } from '@/hooks/useRoundText';
import { useNow } from '@/stores/clock';
import type { SavedRound } from '@/stores/rounds';
import { colors, dayColors } from '@/theme';

import { RoundChanges } from './RoundChanges';

export function SavedRoundCard({ savedRound }: { savedRound: SavedRound }): ReactElement {
  const course = useCourse(savedRound.courseId);
  return (
    <Panel>
      {course ? (
        <ListedRound savedRound={savedRound} course={course} />
      ) : (
        <UnlistedRound savedRound={savedRound} />
      )}
    </Panel>
  );
}

function ListedRound({
  savedRound,
  course,
}: {
  savedRound: SavedRound;
  course: Course;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatName } = useFormatters();
  const { describeFigures } = useRoundText();
  const { id, plan, snapshot } = savedRound;
  const { query, round } = useRoundForecast(course.id, plan);

  return (
    <>
      <Touchable
        className="gap-2.5 p-4"
        onPress={() => navigation.navigate('RoundForecast', { courseId: course.id, roundId: id })}
      >
        <View className="flex-row items-center gap-2">
          <RoundHeading plan={plan} courseName={formatName(course)} />
          {round && <WeatherIcon symbol={round.period.symbol} isNight={false} size={40} />}
          <Icon name="chevron-right" size={20} color={colors.muted} />
        </View>
        {round && (
          <View className="items-start gap-1.5">
            <RatingPill rating={round.rating} />
            <AppText variant="label">{describeFigures(round)}</AppText>
          </View>
        )}
        {round && snapshot && (
          <RoundChanges changes={listRoundChanges(snapshot, createRoundSnapshot(round))} />
        )}
        {!round && query.isPending && <Skeleton className="h-[52px] rounded-chip" />}
        {!round && !query.isPending && (
          <AppText variant="label" color={colors.muted}>
            {t('round.forecastUnavailable')}
          </AppText>
        )}
      </Touchable>
      <ForecastStatusBar query={query} className="mx-2 mb-2" />
    </>
  );
}

function UnlistedRound({ savedRound }: { savedRound: SavedRound }): ReactElement {
  const { t } = useTranslation();
  const removeRound = useRemoveRound();
  return (
    <View className="gap-2.5 p-4">
      <View className="flex-row items-center gap-2">
        <RoundHeading plan={savedRound.plan} courseName={savedRound.courseName} />
        <RoundButton
          icon="trash-can-outline"
          label={t('round.remove')}
          onPress={() => removeRound(savedRound)}
        />
      </View>
      <AppText variant="label" color={colors.muted}>
        {t('round.courseUnlisted')}
      </AppText>
    </View>
  );
}

function RoundHeading({ plan, courseName }: { plan: RoundPlan; courseName: string }): ReactElement {
  const { formatRelativeDate } = useFormatters();
  const { formatTimeRange } = useRoundText();
  const today = useNow(DAY_MS);
  return (
    <View className="flex-1">
      <View className="flex-row flex-wrap gap-x-2">
        <AppText variant="label" weight="bold" color={dayColors[classifyDay(plan.teeTime)]}>
          {formatRelativeDate(plan.teeTime, today)}
        </AppText>
        <AppText variant="label" color={colors.muted}>
          {formatTimeRange(plan)}
        </AppText>
      </View>
      <AppText weight="bold">{courseName}</AppText>
    </View>
  );
}
