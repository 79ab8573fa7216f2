import Mapbox from '@rnmapbox/maps';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { LiveMap } from '@/components/map/LiveMap';
import { TrajectoryMap } from '@/components/map/TrajectoryMap';
import { coordinateOf, drawnLine, layOutMap } from './support/map';

let mockToken;
jest.mock('@/constants/config', () => ({
  get mapboxToken() {
    return mockToken;
  },
}));
jest.mock('@/context/AuthContext', () => ({ useAuth: () => ({ user: { units: 'imperial' } }) }));

beforeEach(() => {
  mockToken = 'pk.test';
});

function liveMapAt(second, readings = {}) {
  const ts = new Date(second * 1000).toISOString();
  const telemetry = { ts, lat: 46, lon: 7, heading: 0, homeLat: 46, homeLon: 7, ...readings };
  const insets = { top: 200, right: 0, bottom: 200, left: 0 };
  return <LiveMap telemetry={telemetry} stale={false} insets={insets} />;
}

const camera = () => screen.UNSAFE_getByType(Mapbox.Camera.type).props.defaultSettings;
const centredOn = (lon, lat) => [expect.closeTo(lon, 6), expect.closeTo(lat, 6)];

test('without a token the map says that it needs one, and Mapbox is not started', async () => {
  mockToken = null;
  render(liveMapAt(0));
  await layOutMap();
  expect(screen.getByText(/The map needs a Mapbox token/)).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(Mapbox.MapView)).toBeNull();
});

test('the drone is drawn at its heading, with home, trail, and attribution clear of the panel', async () => {
  render(liveMapAt(0));
  await layOutMap();
  screen.rerender(liveMapAt(1, { lat: 46.0001, heading: 359.6 }));

  expect(screen.getByLabelText('Drone, heading 0°')).toHaveStyle({
    transform: [{ rotate: '0deg' }],
  });
  screen.rerender(liveMapAt(1.1, { lat: 46.0002, heading: 270 }));
  expect(screen.getByTestId('drone-marker')).toHaveStyle({ transform: [{ rotate: '270deg' }] });
  expect(coordinateOf('drone')).toEqual([7, 46.0002]);
  expect(coordinateOf('home')).toEqual([7, 46]);
  expect(drawnLine()).toEqual([
    [7, 46],
    [7, 46.0001],
  ]);
  expect(screen.UNSAFE_getByType(Mapbox.MapView).props).toMatchObject({
    attributionPosition: { bottom: 208 },
    scaleBarUnits: 'imperial',
  });
});

test('the camera moves only when the drone strays, and not after the user has moved it', async () => {
  render(liveMapAt(0));
  await layOutMap();
  screen.rerender(liveMapAt(1, { lat: 46.0001 }));
  screen.rerender(liveMapAt(2, { lat: 500, lon: 500 }));
  expect(camera().centerCoordinate).toEqual(centredOn(7, 46));
  screen.rerender(liveMapAt(3, { lat: 46.001 }));
  expect(camera().centerCoordinate).toEqual(centredOn(7, 46.001));

  const pinch = { gestures: { isGestureActive: true }, properties: { zoom: 15 } };
  fireEvent(screen.UNSAFE_getByType(Mapbox.MapView), 'cameraChanged', pinch);
  screen.rerender(liveMapAt(4, { lat: 46.1 }));
  expect(camera().centerCoordinate).toEqual(centredOn(7, 46.001));

  fireEvent.press(screen.getByRole('button', { name: 'Recentre on the drone' }));
  expect(camera()).toMatchObject({ centerCoordinate: centredOn(7, 46.1), zoomLevel: 15 });
  expect(screen.queryByRole('button')).toBeNull();
});

test('a position that the map cannot centre on does not crash the screen', async () => {
  const telemetry = { ts: new Date().toISOString(), lat: -90, lon: 7, homeLat: null };
  render(<LiveMap telemetry={telemetry} stale={false} insets={{ bottom: 700 }} />);
  await layOutMap();
  expect(coordinateOf('drone')).toEqual([7, -90]);
});

test('a flight of one point is a marker with no line', async () => {
  const point = { lat: 46, lon: 7 };
  render(<TrajectoryMap path={[point]} current={point} />);
  await layOutMap();
  expect(coordinateOf('start')).toEqual([7, 46]);
  expect(drawnLine()).toBeUndefined();
});
