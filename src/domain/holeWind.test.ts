import * as fc from 'fast-check';

import { toRadians } from './geo';
import { classifyHoleWind } from './holeWind';

const PARAMETERS = { seed: 1, numRuns: 500 };

/** Returns a hole about 330 m long. */
function createHole(bearingDeg: number) {
  return {
    teeLat: 35,
    teeLon: 139,
    greenLat: 35 + 0.003 * Math.cos(toRadians(bearingDeg)),
    greenLon: 139 + (0.003 * Math.sin(toRadians(bearingDeg))) / Math.cos(toRadians(35)),
  };
}

it.each([
  { bearingDeg: 0, windFromDeg: 180, expected: 'tail' },
  { bearingDeg: 0, windFromDeg: 0, expected: 'head' },
  { bearingDeg: 0, windFromDeg: 360, expected: 'head' },
  { bearingDeg: 0, windFromDeg: 270, expected: 'crossFromLeft' },
  { bearingDeg: 0, windFromDeg: 90, expected: 'crossFromRight' },
  { bearingDeg: 0, windFromDeg: 225, expected: 'tail' },
  { bearingDeg: 0, windFromDeg: 226, expected: 'crossFromLeft' },
  { bearingDeg: 0, windFromDeg: 45, expected: 'head' },
  { bearingDeg: 0, windFromDeg: 46, expected: 'crossFromRight' },
  { bearingDeg: 180, windFromDeg: 225, expected: 'head' },
  { bearingDeg: 350, windFromDeg: 190, expected: 'tail' },
])(
  'labels wind from $windFromDeg° on a $bearingDeg° hole as $expected',
  ({ bearingDeg, windFromDeg, expected }) => {
    const wind = classifyHoleWind(createHole(bearingDeg), { windMs: 5, windFromDeg });

    expect(wind.relativeDirection).toBe(expected);
  },
);

it.each([
  { windMs: 0.29, expected: 'calm' },
  { windMs: 0.3, expected: 'head' },
])('labels $windMs m/s as $expected', ({ windMs, expected }) => {
  expect(classifyHoleWind(createHole(0), { windMs, windFromDeg: 0 }).relativeDirection).toBe(
    expected,
  );
});

it('gives a wind from behind and the left negative components', () => {
  const wind = classifyHoleWind(createHole(0), { windMs: 10, windFromDeg: 210 });

  expect(wind.headwindMs).toBeCloseTo(-8.66);
  expect(wind.crosswindMs).toBeCloseTo(-5);
});

describe('for any hole and wind', () => {
  const degrees = fc.integer({ min: 0, max: 359 });
  const holes = degrees.map(createHole);
  const winds = fc.record({
    windMs: fc.double({ min: 0.3, max: 40, noNaN: true }),
    windFromDeg: degrees,
  });

  it('the components add up to the wind speed', () => {
    const property = fc.property(holes, winds, (hole, wind) => {
      const { headwindMs, crosswindMs } = classifyHoleWind(hole, wind);

      expect(Math.hypot(headwindMs, crosswindMs)).toBeCloseTo(wind.windMs);
    });
    fc.assert(property, PARAMETERS);
  });

  it('the label names the largest component', () => {
    const property = fc.property(holes, winds, (hole, wind) => {
      const { relativeDirection, headwindMs, crosswindMs } = classifyHoleWind(hole, wind);
      const speeds = {
        head: headwindMs,
        tail: -headwindMs,
        crossFromRight: crosswindMs,
        crossFromLeft: -crosswindMs,
      };

      expect(speeds[relativeDirection]).toBeCloseTo(Math.max(...Object.values(speeds)));
    });
    fc.assert(property, PARAMETERS);
  });

  it('the opposite wind has the opposite label', () => {
    const opposites = {
      head: 'tail',
      tail: 'head',
      crossFromLeft: 'crossFromRight',
      crossFromRight: 'crossFromLeft',
    };
    const property = fc.property(holes, winds, (hole, wind) => {
      const oppositeWind = { ...wind, windFromDeg: (wind.windFromDeg + 180) % 360 };

      const expectedDirection = opposites[classifyHoleWind(hole, wind).relativeDirection];
      expect(classifyHoleWind(hole, oppositeWind).relativeDirection).toBe(expectedDirection);
    });
    fc.assert(property, PARAMETERS);
  });

  it('turning hole and wind together keeps the components', () => {
    const property = fc.property(degrees, winds, (turnDeg, wind) => {
      const turnedWind = { ...wind, windFromDeg: (wind.windFromDeg + turnDeg) % 360 };

      const turned = classifyHoleWind(createHole(turnDeg), turnedWind);

      const expected = classifyHoleWind(createHole(0), wind);
      expect(turned.headwindMs).toBeCloseTo(expected.headwindMs);
      expect(turned.crosswindMs).toBeCloseTo(expected.crosswindMs);
    });
    fc.assert(property, PARAMETERS);
  });
});
