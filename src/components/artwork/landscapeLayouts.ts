export interface LandscapeLayout {
  viewBox: string;
  /** Which edges stay in view when the parent's proportions differ from the view box's. */
  preserveAspectRatio: string;
  /** The y coordinate at which the sky starts to brighten towards the horizon. */
  skyMiddleY: number;
  backgroundDimRatio: number;
  summitX: number;
  sun: { x: number; y: number; radius: number };
  clouds: readonly { x: number; y: number; scale: number }[];
  lightningX: number;
  /** Black overlay, from top to bottom. */
  scrim: {
    colors: readonly [string, string, ...string[]];
    locations: readonly [number, number, ...number[]];
  };
}

/** The scene's extent. The header shows its right part and the card its lower part. */
export const SCENE_BOUNDS = { x: -140, y: 0, width: 530, height: 380 } as const;

export const LANDSCAPE_LAYOUTS = {
  // Nothing bright lies above y = 140, where the screen's title and buttons are.
  header: {
    viewBox: '0 0 390 380',
    preserveAspectRatio: 'xMaxYMin slice',
    skyMiddleY: 130,
    backgroundDimRatio: 0,
    summitX: 292,
    sun: { x: 350, y: 176, radius: 21 },
    clouds: [
      { x: 196, y: 200, scale: 0.8 },
      { x: 324, y: 170, scale: 0.65 },
      { x: 62, y: 184, scale: 1.1 },
    ],
    lightningX: 352,
    scrim: {
      colors: ['#00000000', '#00000040', '#000000C0', '#000000'],
      locations: [0.76, 0.85, 0.93, 1],
    },
  },
  // The sun and the summit lie between the weather's name and the temperature; the flag below the temperature.
  card: {
    viewBox: '-140 128 530 240',
    preserveAspectRatio: 'xMaxYMin slice',
    skyMiddleY: 165,
    backgroundDimRatio: 0.56,
    summitX: 176,
    sun: { x: 236, y: 210, radius: 15 },
    clouds: [
      { x: 92, y: 206, scale: 0.7 },
      { x: 250, y: 231, scale: 0.6 },
    ],
    lightningX: 250,
    scrim: {
      colors: ['#0000001A', '#00000040', '#00000085', '#000000D9'],
      locations: [0, 0.36, 0.58, 0.79],
    },
  },
} as const satisfies Record<string, LandscapeLayout>;
