import { Circle, Ellipse, G, Path } from 'react-native-svg';

import type { LandscapePalette } from './landscapePalette';

type Tree = readonly [x: number, baseY: number, height: number];

/** The left half of a three-tier conifer of height 1, from its tip to its base. */
const CONIFER_OUTLINE = [
  [0, 1],
  [0.16, 0.66],
  [0.09, 0.66],
  [0.24, 0.36],
  [0.15, 0.36],
  [0.32, 0.08],
  [0.03, 0.08],
  [0.03, 0],
  [0, 0],
] as const;

function createConiferHalvesPath(trees: readonly Tree[], side: -1 | 1): string {
  return trees
    .map(([x, baseY, height]) => {
      const points = CONIFER_OUTLINE.map(
        ([dx, dy]) => `${(x + side * dx * height).toFixed(1)} ${(baseY - dy * height).toFixed(1)}`,
      );
      return `M${points.join('L')}Z`;
    })
    .join('');
}

const NEAR_TREES: readonly Tree[] = [
  [-120, 296, 46],
  [-96, 292, 34],
  [10, 300, 58],
  [40, 296, 44],
  [64, 290, 30],
  [368, 276, 28],
  [386, 282, 42],
];
const NEAR_TREES_LEFT_PATH = createConiferHalvesPath(NEAR_TREES, -1);
const NEAR_TREES_RIGHT_PATH = createConiferHalvesPath(NEAR_TREES, 1);

const FOREST_CANOPY =
  'a7 7 0 0 1 11-4l4-9 4 8 4-11 5 12a8 8 0 0 1 13 1 6 6 0 0 1 9 2l4-9 4 9a7 7 0 0 1 10 1';
const FOREST_PATH = `M-146 262${FOREST_CANOPY.repeat(8)}V300H-146Z`;

const FAIRWAY_PATH =
  'M392 284C372 270 300 268 262 277 232 284 236 294 196 300 140 308 70 316 40 346 28 358 24 370 24 380H262C250 356 268 338 312 328 350 320 380 314 392 304Z';
const FAIRWAY_STRIPES_PATH =
  'M196 300C226 308 270 318 312 328 300 331 291 334 283 338 240 326 196 314 164 304.6ZM128 311C170 324 226 340 264 353 260 359 258 365 259 371 204 352 140 332 96 319ZM68 328C110 346 160 364 204 380H140C108 368 74 354 46 340.5Z';

interface LandscapeTerrainProps {
  palette: LandscapePalette;
  summitX: number;
}

export function LandscapeTerrain({ palette, summitX }: LandscapeTerrainProps) {
  return (
    <>
      <G transform={`translate(${summitX} 184)`}>
        <Path
          d="M-150 84C-84 68-42 36-13 2q2-2 5-1l7 1 8-2q4-1 6 2C42 36 84 68 150 84Z"
          fill={palette.mountain}
        />
        <Path
          d="M-150 84C-84 68-42 36-13 2q2-2 5-1l4 .6C-10 30-20 58-44 84Z"
          fill={palette.mountainShadow}
        />
        <Path
          d="M-34 24.5Q-23 14-13 2q2-2 5-1l7 1 8-2q4-1 6 2Q23 14 34 24.5L22 21l1 10-11-9-4 12-7-12-9 10-3-11-11 9 1-9Z"
          fill={palette.snowCap}
        />
        <Path
          d="M-34 24.5Q-23 14-13 2q2-2 5-1l4 .6L-9.5 26-11 21l-11 9 1-9Z"
          fill={palette.snowCapShadow}
        />
      </G>
      <Path
        d="M-140 236C-110 222-84 220-50 232S10 216 52 222 120 246 176 244 250 252 290 250 356 232 390 236V300H-140Z"
        fill={palette.ridge}
      />
      <Path d={FOREST_PATH} fill={palette.forest} />
      <Path d="M-140 276C-60 262 30 266 110 274S290 258 390 268V380H-140Z" fill={palette.rough} />
      <Path
        d="M84 288c14-7 62-9 98-6 22 2 18 8-4 10-20 2-28 7-56 7-26 0-50-5-38-11Z"
        fill={palette.pond}
      />
      <Path
        d="M112 288h30M150 286h14M124 293h14"
        stroke={palette.cloud}
        strokeOpacity={0.7}
        strokeLinecap="round"
      />
      <Path d={FAIRWAY_PATH} fill={palette.fairway} />
      <Path d={FAIRWAY_STRIPES_PATH} fill={palette.fairwayStripe} />
      <Path d="M272 286c6-9 52-12 82-8 26 4 28 14 4 19-32 7-94 3-86-11Z" fill={palette.green} />
      <Path d="M250 298c4-5 16-4 22-1s22 2 24 7-16 6-28 4-22-5-18-10Z" fill={palette.sand} />
      <Path
        d="M-140 304C-80 292 0 292 84 306 44 318 6 346 2 380H-140ZM390 322C330 332 284 348 288 380H390Z"
        fill={palette.foreground}
      />
      <Path d={NEAR_TREES_LEFT_PATH} fill={palette.tree} />
      <Path d={NEAR_TREES_RIGHT_PATH} fill={palette.treeHighlight} />
      <Ellipse cx={326} cy={288} rx={4.5} ry={1.6} fill={palette.tree} />
      <Circle cx={307} cy={290} r={1.8} fill="#FFFFFF" />
      <Path d="M326 288V244" stroke="#F8FAFC" strokeWidth={2} strokeLinecap="round" />
      <Path d="M327 244c9-2 15 6 27 6-8 6-17 5-27 11Z" fill="#F4474F" />
    </>
  );
}
