import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, Rect, Text } from 'react-native-svg';

import type { Municipality } from '@/api/types';
import type { Coordinate } from '@/domain/geo';
import { containsPoint, type Point } from '@/domain/mercator';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useFormatters } from '@/hooks/useFormatters';
import { DARK_MAP_COLORS } from '@/services/googleMap/darkMapStyle';

import { createLandPath, createLandSites } from './landPath';
import { type Projection, toViewPoint } from './projection';

const NAME_COLOR = '#7C8594';
const MIN_NAME_SPACING = 110;

/** Stands for the road map: land wherever the catalogue has entries, and a few city names. */
export const LandBackdrop = memo(function LandBackdrop({ projection }: { projection: Projection }) {
  const { courses, municipalities } = useCatalogue();
  const { formatName } = useFormatters();
  const sites = useMemo(
    () =>
      createLandSites([
        ...municipalities.map(getOffice),
        ...courses.map(({ lat, lon }) => ({ lat, lon })),
      ]),
    [courses, municipalities],
  );
  return (
    <Svg
      aria-hidden
      width={projection.width}
      height={projection.height}
      style={StyleSheet.absoluteFill}
    >
      <Rect width={projection.width} height={projection.height} fill={DARK_MAP_COLORS.water} />
      <Path d={createLandPath(sites, projection)} fill={DARK_MAP_COLORS.land} />
      {selectCities(municipalities, projection).map(({ city, x, y }) => (
        <Text
          key={city.code}
          x={x}
          y={y}
          fill={NAME_COLOR}
          fontFamily="sans-serif"
          fontSize={11}
          textAnchor="middle"
        >
          {formatName(city).replace(/ City$/, '')}
        </Text>
      ))}
    </Svg>
  );
});

function getOffice({ officeLat, officeLon }: Municipality): Coordinate {
  return { lat: officeLat, lon: officeLon };
}

/** A prefecture's larger cities have its lower codes, so they are tried first. */
function selectCities(
  municipalities: Municipality[],
  projection: Projection,
): (Point & { city: Municipality })[] {
  const view = { ...projection, x: 0, y: 0 };
  const candidates = municipalities
    .filter(({ name }) => name.endsWith('市'))
    .map((city) => ({ city, ...toViewPoint(getOffice(city), projection) }))
    .filter((candidate) => containsPoint(view, candidate))
    .sort((first, second) => Number(first.city.code.slice(2)) - Number(second.city.code.slice(2)));

  const selected: typeof candidates = [];
  for (const candidate of candidates) {
    const isClear = selected.every(
      ({ x, y }) => Math.hypot(x - candidate.x, y - candidate.y) >= MIN_NAME_SPACING,
    );
    if (isClear) selected.push(candidate);
  }
  return selected;
}
