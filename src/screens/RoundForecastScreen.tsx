import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { Course } from '@/api/types';
import { ForecastCredit } from '@/components/forecast/ForecastCredit';
import { ForecastFallback } from '@/components/forecast/ForecastFallback';
import { ForecastStatusBar } from '@/components/forecast/ForecastStatusBar';
import { HazardNotice } from '@/components/round/HazardNotices';
import { HoleList } from '@/components/round/HoleList';
import { PlanChips } from '@/components/round/plan/PlanChips';
import { RoundMetrics } from '@/components/round/RoundMetrics';
import { RoundRatingCard } from '@/components/round/RoundRatingCard';
import { RoundSkeleton } from '@/components/round/RoundSkeleton';
import { ShareRoundButton } from '@/components/round/ShareRoundButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { RoundButton } from '@/components/ui/RoundButton';
import { StackScreen } from '@/components/ui/StackScreen';
import { listHazards } from '@/domain/hazards';
import { listHoleForecasts } from '@/domain/roundForecast';
import { createDefaultPlan, getRoundEndTime, listNines } from '@/domain/roundPlan';
import { useCourse } from '@/hooks/useCatalogue';
import { useCourseHoles } from '@/hooks/useCourseHoles';
import { useFormatters } from '@/hooks/useFormatters';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useRemoveRound } from '@/hooks/useRemoveRound';
import { useRoundForecast } from '@/hooks/useRoundForecast';
import { useSavedRound } from '@/hooks/useSavedRound';
import type { RootScreenProps } from '@/navigators/routes';
import { useNow } from '@/stores/clock';
import { useRoundsStore } from '@/stores/rounds';
import { showToast } from '@/stores/toast';

import { NotFoundScreen } from './NotFoundScreen';

export function RoundForecastScreen({ route }: RootScreenProps<'RoundForecast'>): ReactElement {
  const { courseId, roundId, dayStart } = route.params;
  const course = useCourse(courseId);
  if (!course) return <NotFoundScreen />;
  return (
    <RoundPlanner
      key={`${courseId}/${roundId}/${dayStart}`}
      course={course}
      roundId={roundId}
      dayStart={dayStart}
    />
  );
}

interface RoundPlannerProps {
  course: Course;
  roundId?: string;
  dayStart?: number;
}

function RoundPlanner({ course, roundId, dayStart }: RoundPlannerProps): ReactElement {
  const { t } = useTranslation();
  const { formatName } = useFormatters();
  const now = useNow();
  const holes = useCourseHoles(course);
  const nines = listNines(holes);

  // Read once: viewing the round replaces its snapshot, and the changes compare with the old one.
  const [openedRound] = useState(() =>
    useRoundsStore.getState().rounds.find(({ id }) => id === roundId),
  );
  const [plan, setPlan] = useState(
    () => openedRound?.plan ?? createDefaultPlan(holes, now, dayStart),
  );
  const { query, round } = useRoundForecast(course.id, plan);
  const { savedRound, isPlanSaved, changes, savePlan } = useSavedRound(
    course,
    plan,
    round,
    openedRound,
  );
  const removeRound = useRemoveRound();
  const refreshControl = usePullToRefresh(query.refetch);

  const forecast = query.data;
  const endTime = getRoundEndTime(plan);
  const hasEnded = endTime <= now;
  const hazards = forecast ? listHazards(forecast, course, plan.teeTime, endTime) : [];

  const saveButton =
    savedRound && isPlanSaved ? (
      <RoundButton
        icon="trash-can-outline"
        label={t('round.remove')}
        onPress={() => removeRound(savedRound)}
      />
    ) : (
      <Button
        size="small"
        label={t(savedRound ? 'round.update' : 'round.save')}
        disabled={hasEnded}
        onPress={() => {
          savePlan();
          showToast({ tone: 'success', message: t('round.savedToast') });
        }}
      />
    );

  return (
    <StackScreen
      title={t('round.title')}
      subtitle={formatName(course)}
      actions={
        <>
          {forecast && round && (
            <ShareRoundButton
              course={course}
              plan={plan}
              forecast={forecast}
              round={round}
              hazards={hazards}
            />
          )}
          {saveButton}
        </>
      }
    >
      <ScrollView
        refreshControl={refreshControl}
        contentContainerClassName="gap-2.5 px-4 pb-2 pt-0.5"
      >
        <PlanChips plan={plan} nines={nines} onChange={(edits) => setPlan({ ...plan, ...edits })} />
        <ForecastStatusBar query={query} />
        {hasEnded && <Notice icon="clock-outline" message={t('round.plan.ended')} />}
        {!forecast && <ForecastFallback query={query} skeleton={<RoundSkeleton />} />}
        {forecast && !round && (
          <EmptyState
            icon="calendar-clock"
            title={t('round.unavailableTitle')}
            message={t('round.unavailableMessage')}
          />
        )}
        {forecast && round && (
          <>
            <RoundRatingCard forecast={forecast} plan={plan} round={round} changes={changes} />
            {!round.isComplete && <Notice tone="warning" message={t('round.incomplete')} />}
            {hazards.map((hazard) => (
              <HazardNotice key={hazard.kind} hazard={hazard} />
            ))}
            <RoundMetrics plan={plan} round={round} position={course} />
            <HoleList
              plan={plan}
              nines={nines}
              holes={listHoleForecasts(forecast, plan, holes)}
              position={course}
            />
            <ForecastCredit />
          </>
        )}
      </ScrollView>
    </StackScreen>
  );
}
