import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';

import { GoogleMapView } from './GoogleMapView';

const mockCommands = {
  animateCamera: jest.fn(),
  setCamera: jest.fn(),
  getCamera: jest.fn(),
  redraw: jest.fn(),
};

// The library throws on import without its native module.
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  const createComponent = (testID) =>
    function MapComponent({ ref, ...props }) {
      useImperativeHandle(ref, () => mockCommands);
      return createElement('View', { ...props, testID });
    };
  return {
    __esModule: true,
    default: createComponent('map'),
    Marker: createComponent('marker'),
    Polyline: createComponent('polyline'),
    Circle: createComponent('circle'),
    UrlTile: createComponent('tiles'),
    PROVIDER_GOOGLE: 'google',
  };
});

const COURSE = { lat: 35.9, lon: 139.4 };
const COURSE_LAT_LNG = { latitude: 35.9, longitude: 139.4 };
const CAMERA = { center: COURSE, zoom: 15.5 };
const PADDING = { top: 50, right: 0, bottom: 180, left: 0 };

const itOnIos = Platform.OS === 'ios' ? it : it.skip;
const itOnAndroid = Platform.OS === 'android' ? it : it.skip;
const onCameraChange = jest.fn();
const getMap = () => screen.getByTestId('map');

function createMap(props = {}) {
  return (
    <GoogleMapView
      mapType="satellite"
      label="Map"
      camera={CAMERA}
      padding={PADDING}
      onCameraChange={onCameraChange}
      {...props}
    />
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  mockCommands.getCamera.mockResolvedValue({ center: { latitude: 36, longitude: 140 }, zoom: 17 });
});

describe('map', () => {
  it('shows the satellite image from Google', async () => {
    await render(createMap());

    expect(getMap().props).toMatchObject({
      provider: 'google',
      mapType: 'satellite',
      customMapStyle: undefined,
    });
  });

  it('gives the standard map a dark style', async () => {
    await render(createMap({ mapType: 'standard' }));

    expect(getMap().props.customMapStyle).toContainEqual({
      elementType: 'geometry',
      stylers: [{ color: '#242A35' }],
    });
  });

  it('locks north up, so that arrows point the same way as on the ground', async () => {
    await render(createMap());

    expect(getMap().props).toMatchObject({
      rotateEnabled: false,
      pitchEnabled: false,
      initialCamera: { heading: 0, pitch: 0 },
    });
  });

  it("keeps Google's logo clear of the panels", async () => {
    await render(createMap());

    expect(getMap().props).toMatchObject({
      mapPadding: PADDING,
      paddingAdjustmentBehavior: 'never',
    });
  });

  it('reports the coordinate of a press', async () => {
    const onPress = jest.fn();
    await render(createMap({ onPress }));

    await fireEvent.press(getMap(), { nativeEvent: { coordinate: COURSE_LAT_LNG } });

    expect(onPress).toHaveBeenCalledWith(COURSE);
  });
});

describe('camera', () => {
  it('moves to the latest camera once the map is ready', async () => {
    await render(createMap());
    await screen.rerender(createMap({ camera: { center: COURSE, zoom: 14 } }));

    await fireEvent(getMap(), 'mapReady');

    expect(mockCommands.animateCamera.mock.calls).toEqual([
      [{ center: COURSE_LAT_LNG, zoom: 14, heading: 0, pitch: 0 }, { duration: 250 }],
    ]);
  });

  it('moves without animation when the padding changes too', async () => {
    await render(createMap());
    await fireEvent(getMap(), 'mapReady');

    await screen.rerender(
      createMap({ camera: { center: COURSE, zoom: 14 }, padding: { ...PADDING, bottom: 240 } }),
    );

    expect(mockCommands.setCamera.mock.calls).toEqual([
      [{ center: COURSE_LAT_LNG, zoom: 14, heading: 0, pitch: 0 }],
    ]);
  });

  it('reports the camera after a gesture', async () => {
    await render(createMap());

    await fireEvent(getMap(), 'regionChangeComplete', {}, { isGesture: true });

    expect(onCameraChange).toHaveBeenCalledWith({ center: { lat: 36, lon: 140 }, zoom: 17 });
  });

  it('does not report its own moves', async () => {
    await render(createMap());

    await fireEvent(getMap(), 'regionChangeComplete', {}, { isGesture: false });

    expect(onCameraChange).not.toHaveBeenCalled();
  });

  it('does not move to a camera that it has just reported', async () => {
    await render(createMap());
    await fireEvent(getMap(), 'mapReady');
    await fireEvent(getMap(), 'regionChangeComplete', {}, { isGesture: true });
    mockCommands.animateCamera.mockClear();

    await screen.rerender(createMap({ camera: onCameraChange.mock.lastCall[0] }));

    expect(mockCommands.animateCamera).not.toHaveBeenCalled();
  });

  itOnIos('reports the move that centres a pressed marker on iOS', async () => {
    await render(createMap());

    await fireEvent(getMap(), 'markerPress');
    await fireEvent(getMap(), 'regionChangeComplete', {}, { isGesture: false });

    expect(onCameraChange).toHaveBeenCalledTimes(1);
  });
});

describe('shapes', () => {
  it('draws a polyline above the tile layers', async () => {
    await render(
      createMap({ polylines: [{ id: 'a', coordinates: [COURSE], color: '#FFFFFF', width: 12 }] }),
    );

    expect(screen.getByTestId('polyline').props).toMatchObject({
      coordinates: [COURSE_LAT_LNG],
      strokeColor: '#FFFFFF',
      strokeWidth: 12,
      zIndex: 100,
    });
  });

  it("gives a circle's stroke in points on iOS and in pixels on Android", async () => {
    const circle = {
      id: 'a',
      center: COURSE,
      radiusM: 50_000,
      fillColor: '#00000000',
      strokeColor: '#FFFFFF',
      strokeWidth: 2,
    };

    await render(createMap({ circles: [circle] }));

    expect(screen.getByTestId('circle').props).toMatchObject({
      center: COURSE_LAT_LNG,
      radius: 50_000,
      strokeWidth: Platform.select({ ios: 2, android: 6 }),
    });
  });
});

describe('markers', () => {
  const createMarkerMap = (text, overrides = {}) =>
    createMap({
      markers: [{ id: 'a', coordinate: COURSE, content: <Text>{text}</Text>, ...overrides }],
    });

  async function countRedraws(nextMap) {
    await act(() => jest.runAllTimersAsync());
    mockCommands.redraw.mockClear();
    await screen.rerender(nextMap);
    await act(() => jest.runAllTimersAsync());
    return mockCommands.redraw.mock.calls.length;
  }

  it('centres a marker on its coordinate and does not track its view', async () => {
    await render(createMarkerMap('Head'));

    expect(screen.getByTestId('marker').props).toMatchObject({
      coordinate: COURSE_LAT_LNG,
      anchor: { x: 0.5, y: 0.5 },
      tracksViewChanges: false,
    });
  });

  it('wraps the content in a view that is not flattened', async () => {
    await render(createMarkerMap('Head'));

    expect(screen.getByText('Head').parent).toHaveProp('collapsable', false);
  });

  it('redraws a marker whose content has changed', async () => {
    await render(createMarkerMap('Head'));

    expect(await countRedraws(createMarkerMap('Tail'))).toBe(1);
  });

  it('does not redraw a marker whose content is the same', async () => {
    await render(createMarkerMap('Head'));

    expect(await countRedraws(createMarkerMap('Head'))).toBe(0);
  });

  it('reports a marker press and keeps it from the map', async () => {
    const onPress = jest.fn();
    await render(createMarkerMap('Head', { onPress }));

    await fireEvent.press(screen.getByTestId('marker'));

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.getByTestId('marker')).toHaveProp('stopPropagation', true);
  });
});

describe('tile layers', () => {
  const createTileMap = (visibleFrame, hiddenFrame) =>
    createMap({
      tileLayers: [
        { id: 'a', urlTemplate: `${visibleFrame}/{z}/{x}/{y}`, isVisible: true },
        { id: 'b', urlTemplate: `${hiddenFrame}/{z}/{x}/{y}`, isVisible: false },
      ],
    });
  const getLayers = () => screen.getAllByTestId('tiles');

  it('neither caches tiles on disk nor limits their zoom', async () => {
    await render(createTileMap('frame0', 'frame1'));

    expect(Object.keys(getLayers()[0].props).filter((name) => /cache|Z$/i.test(name))).toEqual([]);
  });

  itOnIos('mounts only the visible layer on iOS', async () => {
    await render(createTileMap('frame0', 'frame1'));

    expect(getLayers().map(({ props }) => props.urlTemplate)).toEqual(['frame0/{z}/{x}/{y}']);
  });

  itOnIos('mounts a new layer for a new template on iOS', async () => {
    await render(createTileMap('frame0', 'frame1'));
    const [firstLayer] = getLayers();

    await screen.rerender(createTileMap('frame1', 'frame2'));

    expect(firstLayer).not.toBeOnTheScreen();
    expect(getLayers()[0]).toHaveProp('urlTemplate', 'frame1/{z}/{x}/{y}');
  });

  itOnAndroid('preloads a hidden layer at opacity 0 on Android', async () => {
    await render(createTileMap('frame0', 'frame1'));

    expect(getLayers().map(({ props }) => props.opacity)).toEqual([1, 0]);
  });

  itOnAndroid('keeps a layer mounted for a new template on Android', async () => {
    await render(createTileMap('frame0', 'frame1'));
    const [firstLayer] = getLayers();

    await screen.rerender(createTileMap('frame1', 'frame2'));

    expect(firstLayer).toBeOnTheScreen();
    expect(firstLayer).toHaveProp('urlTemplate', 'frame1/{z}/{x}/{y}');
  });
});
