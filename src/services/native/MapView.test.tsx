import Mapbox from '@rnmapbox/maps';
import { act, render, screen } from '@testing-library/react-native';
import { flushPromises } from './__fixtures__/device';
import { createMapView } from './MapView';

jest.mock('@rnmapbox/maps', () => ({
  setAccessToken: jest.fn(async () => {}),
  setTelemetryEnabled: jest.fn(),
  StyleURL: { Dark: 'dark', Street: 'street' },
  MapView: 'Map',
  Camera: 'MapCamera',
  ShapeSource: 'ShapeSource',
  CircleLayer: 'CircleLayer',
}));

async function renderMap() {
  const MapView = createMapView('pk.example');
  render(<MapView lat={53.8} lng={-1.5} colorScheme="dark" />);
  await act(flushPromises);
}

beforeEach(() => jest.clearAllMocks());

it('touches nothing native until the token is set', async () => {
  Mapbox.setAccessToken.mockReturnValueOnce(new Promise(() => {}));

  await renderMap();

  expect(screen.root.children).toEqual([]);
  expect(Mapbox.setTelemetryEnabled).not.toHaveBeenCalled();
});

it('turns telemetry off', async () => {
  await renderMap();

  expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

it('centres on the premises, longitude first', async () => {
  await renderMap();

  expect(screen.root.findByType('MapCamera').props.centerCoordinate).toEqual([
    -1.5, 53.8,
  ]);
});
