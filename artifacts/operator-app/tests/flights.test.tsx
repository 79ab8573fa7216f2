import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { connectScriptedDrone, waitForFlights } from '@remote-drone/test-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { launch, launchSignedIn, tap, withBackend } from './support/app';
import { coordinateOf, drawnLine, layOutMap } from './support/map';

jest.mock('@/constants/config', () => ({
  ...jest.requireActual('@/constants/config'),
  mapboxToken: 'pk.test',
}));

const backend = withBackend();
const noonOn = (day) => new Date(2026, 4, day, 12);

let user;

beforeAll(async () => {
  user = await backend.stack.signIn();
  const rover = await connectScriptedDrone(backend.stack, user, 'Rover');
  const indoor = await connectScriptedDrone(backend.stack, user, 'Indoor');
  indoor.fly(+noonOn(3), 5, () => ({ lat: 0, lon: 0 }));
  indoor.land(+noonOn(3) + 5000);
  for (const day of [4, 5]) {
    rover.fly(+noonOn(day), 11, (second) => ({ lat: 46.02 + second / 1e4, altAgl: second * day }));
    rover.land(+noonOn(day) + 11_000);
  }
  await waitForFlights(user, 3);
});

const expectFlights = (count) =>
  waitFor(() => expect(screen.queryAllByTestId('flight').length).toBe(count));

async function openFlight(index) {
  await tap('Flights', 'tab');
  fireEvent.press((await screen.findAllByTestId('flight'))[index]);
}

async function pickDay(field, date) {
  await tap(new RegExp(`^${field}:`));
  if (Platform.OS === 'android') {
    act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
  } else {
    fireEvent(screen.getByTestId('calendar'), 'valueChange', {}, date);
    await tap('Done');
  }
}

test('flights filter by drone and by days from the platform’s picker', async () => {
  await launchSignedIn(user);
  await tap('Flights', 'tab');
  await expectFlights(3);

  await tap('Drone: All drones');
  await tap('Rover', 'radio');
  await expectFlights(2);
  await pickDay('From', new Date(2026, 4, 5, 18));
  await expectFlights(1);
  expect(screen.getByTestId('flight')).toHaveTextContent(/Zermatt · Rover.*10 s.*50\.0 m.*111 m/);
  await pickDay('To', noonOn(4));
  expect(await screen.findByText('No recorded flights.')).toBeOnTheScreen();

  await tap('Clear filters');
  await expectFlights(3);
});

test('a flight replays on Mapbox, with its telemetry off, and again offline', async () => {
  await launchSignedIn(user);
  await openFlight(0);
  await layOutMap();
  expect(NativeModules.RNMBXModule.setAccessToken).toHaveBeenCalledWith('pk.test');
  expect(NativeModules.RNMBXModule.setTelemetryEnabled).toHaveBeenCalledWith(false);

  const line = drawnLine();
  expect(line).toHaveLength(11);
  expect(['start', 'drone', 'end'].map(coordinateOf)).toEqual([line[0], line[0], line[10]]);
  fireEvent(screen.getByLabelText('Time in the flight'), 'valueChange', 7);
  expect(coordinateOf('drone')).toEqual(line[7]);
  expect(screen.getByTestId('figure-Altitude')).toHaveTextContent('35.0 m');

  screen.unmount();
  backend.network.cut();
  launch();
  await openFlight(0);
  await layOutMap();
  expect(drawnLine()).toEqual(line);
  expect(await screen.findByText(/Offline – last synced/)).toBeOnTheScreen();
});

test('a flight without points says so', async () => {
  await launchSignedIn(user);
  await openFlight(2);
  expect(await screen.findByText('Trajectory unavailable')).toBeOnTheScreen();
});
