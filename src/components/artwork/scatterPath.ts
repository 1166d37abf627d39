import { SCENE_BOUNDS } from './landscapeLayouts';

const GOLDEN_RATIO = 1.618034;
const MAX_JITTER = 14;

/**
 * Repeats the relative path `segment` `count` times across the scene, above `maxY`.
 * One path holds all of them, so that a shower costs one native node.
 */
export function createScatterPath(count: number, maxY: number, segment: string): string {
  return Array.from({ length: count }, (_, index) => {
    // The golden ratio spreads the points evenly; the jitter hides the lattice that it draws.
    const jitter = Math.sin(index * index) * MAX_JITTER;
    const x = SCENE_BOUNDS.x + ((index * GOLDEN_RATIO) % 1) * SCENE_BOUNDS.width + jitter;
    const y = (index / count) * maxY;
    return `M${x.toFixed(1)} ${y.toFixed(1)}${segment}`;
  }).join('');
}
