/** Returns the times from `firstTime` to `lastTime`, both included, `intervalMs` apart. */
export function listTimes(firstTime: number, lastTime: number, intervalMs: number): number[] {
  const length = Math.floor((lastTime - firstTime) / intervalMs) + 1;
  return Array.from({ length }, (_, index) => firstTime + index * intervalMs);
}
