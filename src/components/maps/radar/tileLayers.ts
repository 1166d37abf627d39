import type { RadarFrame } from '@/api/types';
import type { MapTileLayer } from '@/services/mapView';

import type { RadarPlayback } from './useRadarPlayback';

/**
 * Returns three slots. Two rain slots swap roles with each frame played: one is visible while the
 * other preloads the next frame. A slot with nothing to show stays mounted, hidden, on the
 * template of `idleFrame`.
 */
export function createTileLayers(
  { shownFrame, nextFrame, lightningStatus, advanceCount }: RadarPlayback,
  idleFrame: RadarFrame,
): MapTileLayer[] {
  const rainLayers = [0, 1].map((slotIndex) => {
    const isCurrentSlot = slotIndex === advanceCount % 2;
    const frame = isCurrentSlot ? shownFrame : nextFrame;
    return {
      id: `rain-${slotIndex}`,
      urlTemplate: (frame ?? idleFrame).tileUrlTemplate,
      isVisible: isCurrentSlot && frame !== undefined,
    };
  });
  const lightningTemplate = lightningStatus === 'loaded' && shownFrame?.lightningTileUrlTemplate;
  const lightningLayer = {
    id: 'lightning',
    urlTemplate: lightningTemplate || idleFrame.tileUrlTemplate,
    isVisible: Boolean(lightningTemplate),
  };
  return [...rainLayers, lightningLayer];
}
