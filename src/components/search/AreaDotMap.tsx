import { type ReactElement, useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { AreaContents } from '@/domain/browse';
import { createDotMap, type GridCell } from '@/domain/dotMap';
import { colors } from '@/theme';

/** In cells. */
const DOT_DIAMETER = 0.72;

interface AreaDotMapProps {
  area: AreaContents;
  /** The number of dots along the longer side. */
  gridSize: number;
}

// One path of short round-capped lines is much cheaper than a view for each dot.
function formatDotPath(cells: GridCell[]): string {
  return cells.map(({ column, row }) => `M${column + 0.5} ${row + 0.5}h.01`).join('');
}

/** Fills its parent with the shape of `area`, drawn in dots that light up where courses are. */
export function AreaDotMap({ area, gridSize }: AreaDotMapProps): ReactElement {
  const { columnCount, rowCount, courseCells, otherCells } = useMemo(
    () => createDotMap(area, gridSize),
    [area, gridSize],
  );
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${columnCount} ${rowCount}`}>
      <Path
        d={formatDotPath(otherCells)}
        stroke={colors.muted}
        strokeOpacity={0.4}
        strokeWidth={DOT_DIAMETER}
        strokeLinecap="round"
      />
      <Path
        d={formatDotPath(courseCells)}
        stroke={colors.accent}
        strokeWidth={DOT_DIAMETER}
        strokeLinecap="round"
      />
    </Svg>
  );
}
