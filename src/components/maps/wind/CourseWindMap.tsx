import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Course, ForecastStep } from '@/api/types';
import {
  type CourseHole,
  findNearestHole,
  getLayoutBounds,
  isLayoutIncomplete,
} from '@/domain/courseHoles';
import type { Coordinate } from '@/domain/geo';
import { getMidpoint } from '@/domain/holeWind';
import { createShotLine } from '@/domain/shotLine';
import { useMapViewport } from '@/hooks/useMapViewport';

import { MapNote } from '../MapNote';
import { WindLegend } from '../WindLegend';
import { createHoleShapes } from './holeShapes';
import { HoleStepper } from './HoleStepper';
import { SaveHoleButton } from './SaveHoleButton';
import { SectionButton } from './SectionButton';
import { useHoleSelection } from './useHoleSelection';
import { usePlacedHoles } from './usePlacedHoles';
import { useShotEditor } from './useShotEditor';
import { WindForecastMap } from './WindForecastMap';
import { WindMapControls } from './WindMapControls';

interface CourseWindMapProps {
  course: Course;
  /** Empty while the forecast loads. */
  steps: ForecastStep[];
  now: number;
  /** Shown under the legend. */
  notice: ReactNode;
  credit: ReactNode;
}

/** Half of a 44-point touch target. */
const HOLE_PRESS_RADIUS = 22;

/** Below this, the section button lies over the map instead of making the header taller. */
const SHORT_SCREEN_HEIGHT = 700;

/** Holds what does not depend on the selected time: holes, selection, shot line and viewport. */
export function CourseWindMap({
  course,
  steps,
  now,
  notice,
  credit,
}: CourseWindMapProps): ReactElement {
  const { t } = useTranslation();
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const { sections, section, holes, selectedHole, selectHole } = useHoleSelection(course);
  const editor = useShotEditor(course);
  const { draft } = editor;
  const viewport = useMapViewport(getLayoutBounds(course, holes));
  const { zoom } = viewport.camera;
  const placedHoles = usePlacedHoles(holes, selectedHole, viewport, selectHole);

  const shotLine = draft && createShotLine(draft.points);
  const otherHoles = holes.filter(({ number }) => number !== draft?.editedHole?.number);
  const shapes = createHoleShapes(otherHoles, draft ? undefined : selectedHole, shotLine, zoom);

  function handleMapPress(coordinate: Coordinate): void {
    if (draft || holes.length === 0) return editor.addPoint(coordinate);
    const hole = findNearestHole(holes, coordinate, zoom, HOLE_PRESS_RADIUS);
    if (hole) selectHole(hole);
  }

  function revealHole(hole: CourseHole): void {
    selectHole(hole);
    viewport.revealCoordinate(getMidpoint(hole));
  }

  function showSection(newSection: string | null): void {
    editor.close();
    selectHole({ section: newSection, number: 1 });
    viewport.fitToBounds();
  }

  function renderActions(): ReactNode {
    if (shotLine) {
      const saveAsHole = (number: number): void => {
        editor.saveLine(shotLine, { section, number });
        selectHole({ section, number });
      };
      return (
        <SaveHoleButton
          holes={otherHoles}
          initialNumber={draft.editedHole?.number}
          onSave={saveAsHole}
        />
      );
    }
    if (draft || !selectedHole || holes.length < 2) return null;
    return <HoleStepper holes={holes} selectedHole={selectedHole} onSelect={revealHole} />;
  }

  const sectionButton = sections.length > 1 && (
    <SectionButton sections={sections} section={section} onChange={showSection} />
  );

  return (
    <WindForecastMap
      steps={steps}
      now={now}
      courseCenter={course}
      viewport={viewport}
      shapes={shapes}
      placedHoles={placedHoles}
      selectedHole={selectedHole}
      shotPoints={draft?.points}
      header={
        <>
          <View
            pointerEvents="box-none"
            className="flex-row flex-wrap items-center justify-between gap-1.5"
          >
            <View className="min-h-11 shrink justify-center">
              <WindLegend />
            </View>
            {!isShortScreen && sectionButton}
          </View>
          {notice}
          {holes.length > 0 && isLayoutIncomplete(holes) && (
            <MapNote text={t('windMap.layoutIncomplete')} />
          )}
        </>
      }
      controls={
        <WindMapControls selectedHole={selectedHole} editor={editor}>
          {isShortScreen && sectionButton}
        </WindMapControls>
      }
      actions={renderActions()}
      credit={credit}
      onPress={handleMapPress}
    />
  );
}
