import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ForecastStep } from '@/api/types';
import type { CourseHole } from '@/domain/courseHoles';
import { getStepTime } from '@/domain/forecastSteps';
import type { Coordinate } from '@/domain/geo';
import type { ShotPoints } from '@/domain/shotLine';
import type { MapViewport } from '@/hooks/useMapViewport';
import type { MapMarker } from '@/services/mapView';

import { MapFrame } from '../MapFrame';
import type { HoleShapes } from './holeShapes';
import {
  createCourseMarker,
  createHoleMarkers,
  createShotMarkers,
  type PlacedHole,
} from './windMarkers';
import { WindSummary } from './WindSummary';
import { WindTimeline, WindTimelineSkeleton } from './WindTimeline';

interface WindForecastMapProps {
  /** Empty while the forecast loads. */
  steps: ForecastStep[];
  now: number;
  courseCenter: Coordinate;
  viewport: MapViewport;
  shapes: HoleShapes;
  placedHoles: PlacedHole[];
  selectedHole: CourseHole | undefined;
  shotPoints: ShotPoints | undefined;
  header: ReactNode;
  controls: ReactNode;
  actions: ReactNode;
  credit: ReactNode;
  onPress: (coordinate: Coordinate) => void;
}

/** Owns the selected time, so that sliding renders only the parts that show the wind. */
export function WindForecastMap({
  steps,
  now,
  courseCenter,
  shapes,
  placedHoles,
  selectedHole,
  shotPoints,
  actions,
  credit,
  ...frameProps
}: WindForecastMapProps): ReactElement {
  const { t } = useTranslation();
  const [selectedTime, setSelectedTime] = useState(0);
  const step = steps.find((candidate) => getStepTime(candidate) >= selectedTime) ?? steps.at(-1);

  function createMarkers(): MapMarker[] {
    // Hole markers would take the taps that set the line's points.
    if (shotPoints) return createShotMarkers(shotPoints, step, t);
    if (selectedHole)
      return placedHoles.flatMap((placedHole) => createHoleMarkers(placedHole, step, t));
    return step ? [createCourseMarker(courseCenter, step)] : [];
  }

  return (
    <MapFrame
      {...frameProps}
      {...shapes}
      mapType="satellite"
      label={t('windMap.mapLabel')}
      markers={createMarkers()}
    >
      <WindSummary
        selectedHole={selectedHole}
        shotPoints={shotPoints}
        wind={step}
        actions={actions}
      />
      <View className="my-2 h-px bg-outline" />
      {step ? (
        <WindTimeline steps={steps} step={step} now={now} onTimeChange={setSelectedTime} />
      ) : (
        <WindTimelineSkeleton />
      )}
      {credit}
    </MapFrame>
  );
}
