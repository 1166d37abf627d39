import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ForecastStep } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { LoadingRegion } from '@/components/ui/LoadingRegion';
import { Skeleton } from '@/components/ui/Skeleton';
import { getStepTime, groupSteps } from '@/domain/forecastSteps';
import { isCalm } from '@/domain/holeWind';
import { DAY_MS, formatClockTime, getDayOffset, HOUR_MS } from '@/domain/time';
import { getWindBand } from '@/domain/wind';
import { useFormatters } from '@/hooks/useFormatters';
import { colors, windColors } from '@/theme';

import { MAX_PANEL_FONT_SCALE } from '../MapPanel';
import { MapWindArrow } from '../MapWindArrow';
import { TimeSlider } from '../TimeSlider';
import type { TrackMark, TrackSegment } from '../TimeTrack';

interface WindTimelineProps {
  steps: ForecastStep[];
  step: ForecastStep;
  now: number;
  onTimeChange: (time: number) => void;
}

/** A day with fewer hours on the track has no room for its name. */
const MIN_LABELLED_HOUR_COUNT = 7;

/** The selected hour, its wind, and the slider through the forecast. */
export function WindTimeline({ steps, step, now, onTimeChange }: WindTimelineProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatWeekday, formatWindDirection, formatWindSpeed, windUnitLabel } =
    useFormatters();
  const times = useMemo(() => steps.map(getStepTime), [steps]);
  const segments = useMemo(() => createWindSegments(steps), [steps]);
  const marks = useMemo(
    () =>
      createDayMarks(steps, (day) =>
        getDayOffset(day, now) === 0 ? t('common.today') : formatWeekday(day),
      ),
    [steps, now, t, formatWeekday],
  );

  const time = getStepTime(step);
  const timeText = `${formatDate(time)} ${formatClockTime(time)}`;
  const direction = isCalm(step.windMs)
    ? t('windMap.directions.calm')
    : formatWindDirection(step.windFromDeg);
  const speed = formatWindSpeed(step.windMs);
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText variant="label" weight="bold" maxFontSizeMultiplier={MAX_PANEL_FONT_SCALE}>
          {timeText}
        </AppText>
        <View className="flex-row items-center gap-1">
          <MapWindArrow windMs={step.windMs} windFromDeg={step.windFromDeg} size={18} />
          <AppText variant="label" maxFontSizeMultiplier={MAX_PANEL_FONT_SCALE}>
            {direction}
          </AppText>
          <AppText weight="bold" maxFontSizeMultiplier={MAX_PANEL_FONT_SCALE}>
            {speed}
          </AppText>
          <AppText variant="label" maxFontSizeMultiplier={MAX_PANEL_FONT_SCALE}>
            {windUnitLabel}
          </AppText>
        </View>
      </View>
      <TimeSlider
        label={t('windMap.timeSlider')}
        valueText={`${timeText}, ${direction} ${speed} ${windUnitLabel}`}
        times={times}
        index={times.indexOf(time)}
        onChange={(index) => onTimeChange(times[index] ?? time)}
        segments={segments}
        marks={marks}
      />
    </>
  );
}

export function WindTimelineSkeleton(): ReactElement {
  return (
    <LoadingRegion className="h-[91px] gap-5 pt-1">
      <View className="flex-row justify-between">
        <Skeleton className="h-4 w-32 rounded-full" />
        <Skeleton className="h-4 w-24 rounded-full" />
      </View>
      <Skeleton className="h-1.5 rounded-full" />
    </LoadingRegion>
  );
}

/** Each colour is centred on its hour, so the thumb always rests on the colour of its step. */
function createWindSegments(steps: ForecastStep[]): TrackSegment[] {
  return steps
    .map((step) => ({
      startTime: getStepTime(step) - HOUR_MS / 2,
      color: windColors[getWindBand(step.windMs)],
    }))
    .filter(({ color }, index, segments) => color !== segments[index - 1]?.color);
}

/** Returns a tick at each midnight and a name under the middle of each day. */
function createDayMarks(
  steps: ForecastStep[],
  formatDay: (dayStart: number) => string,
): TrackMark[] {
  return [...groupSteps(steps, DAY_MS)].flatMap(([dayStart, daySteps], index) => {
    const marks: TrackMark[] =
      index > 0 ? [{ time: dayStart, hasTick: true, color: colors.panel }] : [];
    if (daySteps.length < MIN_LABELLED_HOUR_COUNT) return marks;
    const middleTime = getStepTime(daySteps[0]) + (daySteps.length * HOUR_MS) / 2;
    return [...marks, { time: middleTime, label: formatDay(dayStart) }];
  });
}
