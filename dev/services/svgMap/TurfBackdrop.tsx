import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { listGridCells, type Projection } from './projection';

const GROUND_COLOR = '#1D3423';

/** `cellSize` is in points at a whole zoom level. */
const PATCH_LAYERS = [
  { color: '#27432A', opacity: 0.55, cellSize: 84 },
  { color: '#14281B', opacity: 0.5, cellSize: 46 },
  { color: '#2C4A2D', opacity: 0.35, cellSize: 38 },
  { color: '#112217', opacity: 0.35, cellSize: 26 },
];

/** Mottled turf that stands for the satellite image and moves with the map. */
export const TurfBackdrop = memo(function TurfBackdrop({ projection }: { projection: Projection }) {
  const scale = 2 ** (projection.zoom - Math.round(projection.zoom));
  return (
    <Svg width={projection.width} height={projection.height} style={StyleSheet.absoluteFill}>
      <Rect width={projection.width} height={projection.height} fill={GROUND_COLOR} />
      {PATCH_LAYERS.map(({ color, opacity, cellSize }) => (
        <Path
          key={color}
          d={createPatchPath(projection, cellSize * scale, cellSize)}
          fill={color}
          opacity={opacity}
        />
      ))}
    </Svg>
  );
});

function createPatchPath(projection: Projection, cellSize: number, seed: number): string {
  return listGridCells(projection, cellSize, cellSize)
    .map(({ column, row, x, y }) => {
      const radius = Math.round((0.12 + 0.36 * hashCell(column, row, seed)) * cellSize);
      const left = x + hashCell(column, row, seed + 1) * cellSize - radius;
      const top = y + hashCell(column, row, seed + 2) * cellSize;
      const arc = `a${radius} ${radius} 0 1 0`;
      return `M${left.toFixed(1)} ${top.toFixed(1)}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
    })
    .join('');
}

/** Returns a repeatable pseudo-random number in [0, 1). */
function hashCell(column: number, row: number, seed: number): number {
  return Math.abs(Math.sin(column * 12.9898 + row * 78.233 + seed * 37.719) * 43758.5453) % 1;
}
