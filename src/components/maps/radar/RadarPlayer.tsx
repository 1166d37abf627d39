import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorKind } from '@/api/ApiError';
import type { RadarFrame } from '@/api/types';
import type { Coordinate } from '@/domain/geo';
import { getLatestObservedTime } from '@/domain/radarFrames';
import type { MapViewport } from '@/hooks/useMapViewport';
import type { MapMarker } from '@/services/mapView';

import { MapFrame } from '../MapFrame';
import { LightningLegend } from './LightningLegend';
import { PlaybackControls } from './PlaybackControls';
import { RadarPanelSkeleton } from './RadarPanelSkeleton';
import { RadarScrubber } from './RadarScrubber';
import { RadarUnavailable } from './RadarUnavailable';
import { RainSentence } from './RainSentence';
import { createTileLayers } from './tileLayers';
import { useRadarPlayback } from './useRadarPlayback';

interface RadarPlayerProps {
  /** Empty while the list loads. */
  frames: RadarFrame[];
  isOutdated: boolean;
  position: Coordinate;
  showsLightning: boolean;
  viewport: MapViewport;
  markers: MapMarker[];
  header: ReactNode;
  controls: ReactNode;
  bars: ReactNode;
  legend: ReactNode;
  credit: ReactNode;
}

/** Owns the playback state. What does not depend on it arrives as elements and is not re-rendered. */
export function RadarPlayer({
  frames,
  isOutdated,
  position,
  showsLightning,
  header,
  bars,
  legend,
  credit,
  ...frameProps
}: RadarPlayerProps): ReactElement {
  const { t } = useTranslation();
  const playback = useRadarPlayback(frames, position, showsLightning);
  const { shownFrame, selectedFrame, lightningStatus, error } = playback;

  if (error) {
    const isRateLimited = getErrorKind(error) === 'rateLimited';
    return (
      <RadarUnavailable error={isRateLimited ? error : undefined} onRetry={playback.retryFrames} />
    );
  }

  const [firstFrame] = frames;
  const timelineProps = { playback, latestTime: getLatestObservedTime(frames), isOutdated };
  return (
    <MapFrame
      {...frameProps}
      mapType="standard"
      label={t('radar.mapLabel')}
      header={shownFrame ? header : <RainSentence outlook={undefined} />}
      tileLayers={firstFrame && createTileLayers(playback, firstFrame)}
    >
      {shownFrame && selectedFrame ? (
        <>
          <PlaybackControls {...timelineProps} frame={shownFrame} />
          {bars}
          <RadarScrubber {...timelineProps} frames={frames} frame={selectedFrame} />
        </>
      ) : (
        <RadarPanelSkeleton />
      )}
      {legend}
      {lightningStatus !== 'off' && <LightningLegend status={lightningStatus} />}
      {credit}
    </MapFrame>
  );
}
