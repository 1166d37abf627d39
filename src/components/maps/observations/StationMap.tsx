import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Observation } from '@/api/types';
import { getCircleBounds } from '@/domain/geo';
import {
  findDefaultStation,
  findNearestStation,
  getLayerValue,
  OBSERVATION_RADIUS_KM,
  type ObservationLayer,
} from '@/domain/observations';
import type { Target } from '@/domain/target';
import { useFormatters } from '@/hooks/useFormatters';
import { useMapViewport } from '@/hooks/useMapViewport';
import { applyOpacity, colors } from '@/theme';

import { JmaCredit } from '../JmaCredit';
import { MapFrame } from '../MapFrame';
import { MapNote } from '../MapNote';
import { createTargetMarker } from '../targetMarker';
import { LayerChips } from './LayerChips';
import { LayerLegend } from './LayerLegend';
import { ObservationTime } from './ObservationTime';
import { StationHeading } from './StationHeading';
import { StationPanelSkeleton } from './StationPanelSkeleton';
import { useStationMarkers } from './useStationMarkers';

interface StationMapProps {
  target: Target;
  /** Nearest first; empty while they load. */
  stations: Observation[];
  notice: ReactNode;
}

const RADIUS_CIRCLE = {
  id: 'radius',
  radiusM: OBSERVATION_RADIUS_KM * 1000,
  fillColor: applyOpacity(colors.accent, 0.05),
  strokeColor: applyOpacity(colors.accent, 0.6),
  strokeWidth: 1.5,
};

export function StationMap({ target, stations, notice }: StationMapProps): ReactElement {
  const { t } = useTranslation();
  const { formatName } = useFormatters();
  const viewport = useMapViewport(getCircleBounds(target, RADIUS_CIRCLE.radiusM));
  const circles = useMemo(() => [{ ...RADIUS_CIRCLE, center: target }], [target]);
  const [layer, setLayer] = useState<ObservationLayer>('wind');
  const [selectedId, setSelectedId] = useState<string>();

  const selectedStation =
    stations.find(({ stationId }) => stationId === selectedId) ?? findDefaultStation(stations);
  const layerStations = stations.filter((station) => getLayerValue(station, layer) !== null);

  function selectStation(station: Observation | undefined): void {
    if (!station) return;
    setSelectedId(station.stationId);
    viewport.revealCoordinate(station);
  }

  const stationMarkers = useStationMarkers(stations, {
    layer,
    selectedStation,
    target,
    zoom: viewport.camera.zoom,
    onSelect: selectStation,
  });

  return (
    <MapFrame
      viewport={viewport}
      mapType="standard"
      label={t('observations.mapLabel')}
      circles={circles}
      markers={[createTargetMarker(target, formatName(target)), ...stationMarkers]}
      // Markers are smaller than a thumb, so a tap anywhere selects the nearest station.
      onPress={(coordinate) => selectStation(findNearestStation(layerStations, coordinate))}
      header={
        <>
          <LayerLegend layer={layer} />
          {notice}
          {selectedStation && layerStations.length === 0 && (
            <MapNote text={t('observations.noLayerValues')} />
          )}
        </>
      }
    >
      {selectedStation ? (
        <>
          <StationHeading station={selectedStation} stations={stations} onSelect={selectStation} />
          <LayerChips station={selectedStation} layer={layer} onChange={setLayer} />
          <ObservationTime station={selectedStation} />
        </>
      ) : (
        <StationPanelSkeleton />
      )}
      <JmaCredit />
    </MapFrame>
  );
}
