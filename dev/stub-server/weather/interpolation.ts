export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function interpolate(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Rises smoothly from 0 at `start` to 1 at `end`. */
export function smoothStep(start: number, end: number, value: number): number {
  const fraction = clamp((value - start) / (end - start), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

/** Is 1 at `offset` 0 and falls smoothly to 0 at ±`halfWidth`. */
export function getBellWeight(offset: number, halfWidth: number): number {
  return 1 - smoothStep(0, halfWidth, Math.abs(offset));
}

export function roundTo(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  // Adding 0 turns a negative zero into zero.
  return Math.round(value * scale) / scale + 0;
}
