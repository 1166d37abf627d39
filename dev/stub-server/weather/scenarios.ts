export const SCENARIO_NAMES = ['seasonal', 'summer', 'winter', 'storm'] as const;

export type ScenarioName = (typeof SCENARIO_NAMES)[number];

/** The weather of one day at noon. The model blends neighbouring days. */
export interface DayPattern {
  /** From 0 (clear) to 1 (overcast). */
  cloudCover: number;
  windMs: number;
  windFromDeg: number;
  tempAnomalyC: number;
  steadyRainMmH: number;
  /** Strength of the afternoon thunderstorms, from 0 to 1. */
  convection: number;
}

export interface Scenario {
  /** Replaces the calendar's season when set. */
  dayOfYear?: number;
  tempOffsetC: number;
  /** Peak intensity of the rain bands that cross the radar's time span. */
  bandRainMmH: number;
  /** Starts today and repeats. */
  days: DayPattern[];
}

const CLEAR: DayPattern = {
  cloudCover: 0.04,
  windMs: 2,
  windFromDeg: 340,
  tempAnomalyC: 2.5,
  steadyRainMmH: 0,
  convection: 0,
};
const FAIR = { ...CLEAR, cloudCover: 0.36, windMs: 3.6, windFromDeg: 310, tempAnomalyC: 1.5 };
const OVERCAST = { ...CLEAR, cloudCover: 0.88, windMs: 2.6, windFromDeg: 70, tempAnomalyC: 0 };
const DRIZZLE = { ...OVERCAST, cloudCover: 1, tempAnomalyC: 1, steadyRainMmH: 0.5 };
const FRONT = { ...DRIZZLE, windMs: 5, windFromDeg: 190, tempAnomalyC: 3, steadyRainMmH: 3.2 };
const WINDY = { ...CLEAR, cloudCover: 0.16, windMs: 7.6, windFromDeg: 315, tempAnomalyC: -1.5 };
const HOT = { ...CLEAR, cloudCover: 0.14, windMs: 2.4, windFromDeg: 160, tempAnomalyC: 3.5 };
const THUNDERY = { ...HOT, cloudCover: 0.26, tempAnomalyC: 3, convection: 1 };
const FROSTY = { ...CLEAR, windMs: 1.4, tempAnomalyC: -1 };
const SNOWY = { ...DRIZZLE, windFromDeg: 20, tempAnomalyC: -5, steadyRainMmH: 1.4 };
const STORMY = { ...FRONT, windMs: 12.5, windFromDeg: 150, steadyRainMmH: 13, convection: 1 };
const GALE = { ...STORMY, windMs: 10.5, windFromDeg: 215, steadyRainMmH: 6, convection: 0.7 };

// prettier-ignore
export const SCENARIOS: Record<ScenarioName, Scenario> = {
  seasonal: {
    tempOffsetC: 0,
    bandRainMmH: 8,
    days: [FAIR, CLEAR, FRONT, WINDY, CLEAR, FAIR, CLEAR, OVERCAST, DRIZZLE, FAIR, WINDY, CLEAR, FAIR, FRONT, CLEAR],
  },
  summer: {
    dayOfYear: 215,
    tempOffsetC: 0.5,
    bandRainMmH: 9,
    days: [THUNDERY, THUNDERY, HOT, HOT, FAIR, OVERCAST, FRONT, FAIR, HOT, THUNDERY, HOT],
  },
  winter: {
    dayOfYear: 25,
    tempOffsetC: -2,
    bandRainMmH: 2.5,
    days: [FROSTY, FROSTY, SNOWY, WINDY, FROSTY, FAIR, OVERCAST, SNOWY, WINDY, FROSTY, CLEAR],
  },
  storm: {
    tempOffsetC: 3,
    bandRainMmH: 22,
    days: [STORMY, GALE, WINDY, FAIR, CLEAR, OVERCAST, FRONT, WINDY, CLEAR, FAIR, DRIZZLE],
  },
};
