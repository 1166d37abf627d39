import { fireEvent, render, screen } from '@testing-library/react-native';

import '@/locales/i18n';

import { SvgMapView } from './SvgMapView';

const TOKYO = { lat: 35.681, lon: 139.767 };

async function renderMap(props = {}) {
  await render(
    <SvgMapView
      mapType="standard"
      label="Map"
      camera={{ center: TOKYO, zoom: 10 }}
      padding={{ top: 0, right: 0, bottom: 200, left: 0 }}
      onCameraChange={jest.fn()}
      {...props}
    />,
  );
}

it("puts the camera's centre in the middle of the padded area", async () => {
  const onPress = jest.fn();
  await renderMap({ onPress });

  const nativeEvent = { locationX: 390 / 2, locationY: (844 - 200) / 2 };
  await fireEvent(screen.getByRole('img', { name: 'Map' }), 'responderRelease', { nativeEvent });

  expect(onPress).toHaveBeenCalledWith({
    lat: expect.closeTo(TOKYO.lat, 6),
    lon: expect.closeTo(TOKYO.lon, 6),
  });
});

it('draws the Web Mercator tiles of a layer', async () => {
  await renderMap({ tileLayers: [{ id: 'a', urlTemplate: '/{z}/{x}/{y}.png', isVisible: true }] });

  const uris = screen.getAllByTestId('map-tile').map(({ props }) => props.source.uri);

  expect(uris).toContain('/10/909/403.png');
});
