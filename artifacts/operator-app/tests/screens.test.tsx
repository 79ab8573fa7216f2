import { waitFor } from '@remote-drone/test-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { launch, launchSignedIn, tap, withBackend } from './support/app';
import { phone } from './support/phone';

const backend = withBackend();

const OFFLINE_BANNER = /^Offline – last synced \d\d:\d\d/;

async function connectDrone(user, name: string) {
  const controller = await backend.stack.connectController(user);
  const hello = { serial: name, name, make: 'Parrot', model: 'Anafi' } as const;
  await controller.emitWithAck('drone:hello', hello);
}

/** Leaves the app closed, with one drone saved. */
async function syncAndQuit() {
  const user = await backend.stack.signIn();
  await connectDrone(user, 'Quarry');
  await launchSignedIn(user);
  await screen.findByText('Quarry');
  await waitFor(() => phone.files.get('file:///cache/offline/sync-state.json')?.includes('drones'));
  screen.unmount();
}

test('Drones follows the service by itself, and can be searched and pulled', async () => {
  const user = await backend.stack.signIn();
  await launchSignedIn(user);
  await screen.findByText(/No drones yet/);

  await connectDrone(user, 'Quarry');
  await connectDrone(user, 'Roof');
  await screen.findByText('Roof');
  fireEvent.changeText(screen.getByLabelText('Search by name'), 'qua');
  expect(screen.getAllByTestId('drone-card')).toHaveLength(1);

  backend.network.cut();
  act(() => screen.getByTestId('drone-list').props.refreshControl.props.onRefresh());
  expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
  expect(screen.getByText('Quarry')).toBeOnTheScreen();
});

test('a relaunch with no network shows the saved list, and signs no one out', async () => {
  await syncAndQuit();

  backend.network.cut();
  launch();

  expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
  expect(screen.getByText('Quarry')).toBeOnTheScreen();
  await tap('Settings', 'tab');
  expect(await screen.findByRole('button', { name: /Request data deletion/ })).toBeDisabled();

  backend.network.restore();
  phone.reportNetworkChange();
  const deletion = { name: /Request data deletion/, disabled: false };
  expect(await screen.findByRole('button', deletion)).toBeOnTheScreen();
});

test('a damaged file is discarded, and the list returns with the network', async () => {
  await syncAndQuit();
  const dronesFile = [...phone.files.keys()].find((uri) => uri.includes('drones'))!;
  phone.files.set(dronesFile, phone.files.get(dronesFile)!.slice(0, 60));

  backend.network.cut();
  launch();
  await screen.findByText(/Connect to the network to load your drones/);
  await waitFor(() => !phone.files.has(dronesFile));

  backend.network.restore();
  expect(await screen.findByText('Quarry')).toBeOnTheScreen();
});

test('Settings shows the account, stores the units and sends a deletion request', async () => {
  const user = await backend.stack.signIn();
  await launchSignedIn(user, '/settings');
  expect(await screen.findByText(user.email)).toBeOnTheScreen();

  await tap(/Imperial/, 'radio');
  await waitFor(async () => (await user.api('/me')).body.units === 'imperial');
  await tap(/Request data deletion/);
  await tap('Send request');

  expect(await screen.findByText('Request sent')).toBeOnTheScreen();
  expect((await user.api('/me')).body.deletionRequestedAt).toEqual(expect.any(String));
});
