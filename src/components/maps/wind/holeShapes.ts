import type { CourseHole } from '@/domain/courseHoles';
import type { Coordinate } from '@/domain/geo';
import { getGreen, getTee, type HoleLine } from '@/domain/holeWind';
import { getMetersPerPoint } from '@/domain/mercator';
import type { MapCircle, MapPolyline } from '@/services/mapView';
import { applyOpacity, colors } from '@/theme';

export interface HoleShapes {
  polylines: MapPolyline[];
  circles: MapCircle[];
}

const FAIRWAY_COLOR = '#8FD36B';
const GREEN_COLOR = '#B5EB8F';
const FLAG_COLOR = '#EF4444';

/** The data has only a tee and a green, so the outline is a band of a typical fairway's width. */
const FAIRWAY_WIDTH_M = 52;
const MIN_BAND_WIDTH = 10;
const MAX_BAND_WIDTH = 96;

const Z_INDEX = { band: 0, green: 1, line: 2, endpoint: 3 };

/** Returns the outline, line, tee and green of each hole, and the shot line above them. */
export function createHoleShapes(
  holes: CourseHole[],
  selectedHole: CourseHole | undefined,
  shotLine: HoleLine | null,
  zoom: number,
): HoleShapes {
  const shapes = holes.map((hole) => createShapes(hole, hole === selectedHole, zoom));
  const polylines = shapes.flatMap((shape) => shape.polylines);
  if (shotLine) {
    const coordinates = [getTee(shotLine), getGreen(shotLine)];
    polylines.push(
      {
        id: 'shot-casing',
        coordinates,
        color: applyOpacity(colors.canvas, 0.5),
        width: 7,
        zIndex: Z_INDEX.endpoint + 1,
      },
      {
        id: 'shot-line',
        coordinates,
        color: colors.foreground,
        width: 3,
        zIndex: Z_INDEX.endpoint + 2,
      },
    );
  }
  return { polylines, circles: shapes.flatMap((shape) => shape.circles) };
}

function createShapes(hole: CourseHole, isSelected: boolean, zoom: number): HoleShapes {
  const [tee, green] = [getTee(hole), getGreen(hole)];
  const metersPerPoint = getMetersPerPoint(tee.lat, zoom);
  const bandWidth = Math.min(
    MAX_BAND_WIDTH,
    Math.max(MIN_BAND_WIDTH, FAIRWAY_WIDTH_M / metersPerPoint),
  );
  const dotRadius = Math.min(4, bandWidth / 5);

  function createDot(
    name: string,
    center: Coordinate,
    radius: number,
    fillColor: string,
  ): MapCircle {
    return {
      id: `${name}-${hole.number}`,
      center,
      radiusM: radius * metersPerPoint,
      fillColor,
      strokeColor: colors.foreground,
      strokeWidth: 0,
      zIndex: Z_INDEX.endpoint,
    };
  }

  return {
    polylines: [
      {
        id: `band-${hole.number}`,
        coordinates: [tee, green],
        color: applyOpacity(FAIRWAY_COLOR, isSelected ? 0.68 : 0.36),
        width: bandWidth,
        zIndex: Z_INDEX.band,
      },
      {
        id: `line-${hole.number}`,
        coordinates: [tee, green],
        color: applyOpacity(colors.foreground, isSelected ? 1 : 0.75),
        width: isSelected ? 2.5 : 1,
        zIndex: Z_INDEX.line,
      },
    ],
    circles: [
      {
        ...createDot('green', green, bandWidth * 0.42, applyOpacity(GREEN_COLOR, 0.45)),
        zIndex: Z_INDEX.green,
      },
      { ...createDot('flag', green, dotRadius, FLAG_COLOR), strokeWidth: 1 },
      createDot('tee', tee, dotRadius * 0.85, colors.foreground),
    ],
  };
}
