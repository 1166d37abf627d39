import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RadarFrame } from '@/api/types';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { getCircleBounds } from '@/domain/geo';
import { getLatestObservedTime, isRadarOutdated } from '@/domain/radarFrames';
import { listRainPeriods, summarizeRain } from '@/domain/rainOutlook';
import type { Target } from '@/domain/target';
import { formatTimestamp } from '@/domain/time';
import { useFormatters } from '@/hooks/useFormatters';
import { useMapViewport } from '@/hooks/useMapViewport';
import { useIntensitySeries } from '@/hooks/useRadar';
import { useNow } from '@/stores/clock';

import { JmaCredit } from '../JmaCredit';
import { MapButton } from '../MapButton';
import { createTargetMarker } from '../targetMarker';
import { IntensityBars } from './IntensityBars';
import { RadarPlayer } from './RadarPlayer';
import { RainScale } from './RainScale';
import { RainSentence } from './RainSentence';

const VIEW_RADIUS_M = 55_000;

interface RadarMapProps {
  target: Target;
  /** Empty while the list loads. */
  frames: RadarFrame[];
}

export function RadarMap({ target, frames }: RadarMapProps): ReactElement {
  const { t } = useTranslation();
  const { formatName } = useFormatters();
  const now = useNow();
  const viewport = useMapViewport(getCircleBounds(target, VIEW_RADIUS_M));
  const [showsLightning, setShowsLightning] = useState(false);
  const { data: series = [], error, isLoading, refetch } = useIntensitySeries(target);

  const isOutdated = isRadarOutdated(frames, now);
  const periods = isRadarOutdated(series, now) ? [] : listRainPeriods(series);

  function renderHeader(): ReactElement {
    if (isOutdated) {
      const time = formatTimestamp(getLatestObservedTime(frames), now);
      return (
        <Notice tone="warning" icon="clock-alert-outline" message={t('radar.outdated', { time })} />
      );
    }
    return (
      <>
        <RainSentence outlook={isLoading ? undefined : summarizeRain(periods)} />
        {error && periods.length === 0 && <ErrorNotice error={error} onRetry={refetch} />}
      </>
    );
  }

  return (
    <RadarPlayer
      frames={frames}
      isOutdated={isOutdated}
      position={target}
      showsLightning={showsLightning}
      viewport={viewport}
      markers={[createTargetMarker(target, formatName(target))]}
      header={renderHeader()}
      controls={
        <MapButton
          icon="lightning-bolt"
          label={t(showsLightning ? 'radar.lightning.hide' : 'radar.lightning.show')}
          isActive={showsLightning}
          onPress={() => setShowsLightning(!showsLightning)}
        />
      }
      bars={<IntensityBars periods={periods} frames={frames} />}
      legend={<RainScale />}
      credit={<JmaCredit />}
    />
  );
}
