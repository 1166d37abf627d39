import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapViewport } from '@/hooks/useMapViewport';
import type { MapViewProps } from '@/services/mapView';
import { useServices } from '@/services/ServicesContext';

import { MapButton } from './MapButton';
import { MapPanel } from './MapPanel';

const EDGE_GAP = 10;
/** Room for one button, so that the header keeps its width when the reset button appears. */
const CONTROLS_MIN_WIDTH = 44 + EDGE_GAP;

interface MapFrameProps extends Omit<MapViewProps, 'camera' | 'padding' | 'onCameraChange'> {
  viewport: MapViewport;
  /** At the top left: a legend, notices. */
  header?: ReactNode;
  /** A column at the top right: MapButtons. */
  controls?: ReactNode;
  /** The content of the bottom panel. */
  children: ReactNode;
}

/** A full-bleed map under a header, controls and a panel, which it measures for `viewport`. */
export function MapFrame({
  viewport,
  header,
  controls,
  children,
  ...mapProps
}: MapFrameProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const insets = useSafeAreaInsets();
  const { camera, padding, isFitted, fitToBounds, setCamera, updateMetrics } = viewport;
  return (
    <View
      className="flex-1 overflow-hidden bg-canvas"
      onLayout={({ nativeEvent: { layout } }) =>
        updateMetrics({ width: layout.width, height: layout.height })
      }
    >
      <MapView {...mapProps} camera={camera} padding={padding} onCameraChange={setCamera} />
      <View pointerEvents="box-none" className="flex-row items-start gap-1.5 pl-2.5">
        <View
          pointerEvents="box-none"
          className="flex-1 gap-1.5 pt-2.5"
          onLayout={({ nativeEvent }) => updateMetrics({ headerHeight: nativeEvent.layout.height })}
        >
          {header}
        </View>
        <View
          pointerEvents="box-none"
          className="items-end gap-2 pr-2.5 pt-2.5"
          style={{ minWidth: CONTROLS_MIN_WIDTH }}
          onLayout={({ nativeEvent: { layout } }) =>
            updateMetrics({ controlsWidth: layout.width, controlsHeight: layout.height })
          }
        >
          {controls}
          {!isFitted && (
            <MapButton
              icon="fit-to-screen-outline"
              label={t('windMap.resetView')}
              onPress={fitToBounds}
            />
          )}
        </View>
      </View>
      <View
        pointerEvents="box-none"
        className="absolute inset-x-0 bottom-0 max-h-[60%] px-2.5"
        style={{ paddingBottom: Math.max(insets.bottom, EDGE_GAP) }}
        onLayout={({ nativeEvent }) => updateMetrics({ panelHeight: nativeEvent.layout.height })}
      >
        <MapPanel>{children}</MapPanel>
      </View>
    </View>
  );
}
