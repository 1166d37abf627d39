import { interpolate, smoothStep } from './interpolation';

/** Returns a repeatable pseudo-random number in [0, 1) for two integers. */
export function hashIntegers(first: number, second: number): number {
  let hash = Math.imul(first, 374761393) + Math.imul(second, 668265263);
  hash = Math.imul(hash ^ (hash >>> 13), 1274126177);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** Returns value noise in [0, 1) whose features are about 1 wide. */
export function getNoise(x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const xFraction = smoothStep(0, 1, x - column);
  return interpolate(
    interpolate(hashIntegers(column, row), hashIntegers(column + 1, row), xFraction),
    interpolate(hashIntegers(column, row + 1), hashIntegers(column + 1, row + 1), xFraction),
    smoothStep(0, 1, y - row),
  );
}

/** Returns three octaves of noise in [0, 1), each rotated so that the lattice does not show. */
export function getFractalNoise(x: number, y: number): number {
  return (
    0.56 * getNoise(0.8 * x + 0.6 * y, 0.8 * y - 0.6 * x) +
    0.3 * getNoise(2.2 * x - 0.9 * y, 2.2 * y + 0.9 * x) +
    0.14 * getNoise(5.9 * x + 1.3 * y, 5.9 * y - 1.3 * x)
  );
}
