import { useMemo } from 'react';

import type { Observation } from '@/api/types';
import type { Coordinate } from '@/domain/geo';
import { getLayerValue, type ObservationLayer } from '@/domain/observations';
import { layOutStations } from '@/domain/stationLayout';
import { useFormatters } from '@/hooks/useFormatters';
import type { MapMarker } from '@/services/mapView';

import { StationMarker } from './StationMarker';
import { useStationText } from './useStationText';

interface StationMarkerOptions {
  layer: ObservationLayer;
  selectedStation: Observation | undefined;
  target: Coordinate;
  zoom: number;
  onSelect: (station: Observation) => void;
}

export function useStationMarkers(
  stations: Observation[],
  { layer, selectedStation, target, zoom, onSelect }: StationMarkerOptions,
): MapMarker[] {
  const { formatName } = useFormatters();
  const describeMeasurement = useStationText();
  const placedStations = useMemo(
    () =>
      selectedStation ? layOutStations(stations, { layer, selectedStation, target, zoom }) : [],
    [stations, layer, selectedStation, target, zoom],
  );

  return placedStations.map(({ station, isDot, anchor }) => {
    const { title, value, markerValue } = describeMeasurement(station, layer);
    return {
      id: station.stationId,
      coordinate: station,
      anchor,
      zIndex: 1,
      label: `${formatName(station)}, ${title}, ${value}`,
      onPress: () => onSelect(station),
      content: (
        <StationMarker
          layer={layer}
          value={getLayerValue(station, layer)}
          windFromDeg={station.windFromDeg}
          text={markerValue}
          isDot={isDot}
          isSelected={station === selectedStation}
        />
      ),
    };
  });
}
