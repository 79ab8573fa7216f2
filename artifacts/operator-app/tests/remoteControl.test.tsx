import {
  newPerson,
  waitFor,
  type Person,
  type Simulator,
  type User,
} from '@remote-drone/test-stack';
import { fireEvent, screen } from '@testing-library/react-native';
import { useAudioPlayer } from 'expo-audio';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo } from 'react-native';
import { launchSignedIn, tap, withBackend } from './support/app';
import { phone } from './support/phone';
import { thumb } from './support/thumbs';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const backend = withBackend();
let pilot: User;
let simulator: Simulator;
let person: Person;

beforeAll(async () => {
  pilot = await backend.stack.signIn({ name: 'Site Pilot' });
  simulator = await backend.stack.startSimulator(pilot);
  await simulator.hover();
});

async function takeControl() {
  await tap('Take control');
  await screen.findByText('You are flying');
}

async function launchInControl() {
  jest.clearAllMocks();
  await simulator.act('enable');
  person = newPerson({ organisation: pilot.organisation });
  await launchSignedIn(person);
  fireEvent.press(await screen.findByText(/^Simulator /));
  await takeControl();
}

async function aircraftHas(pushed: object) {
  const expected = Object.entries({ throttle: 0, yaw: 0, pitch: 0, roll: 0, ...pushed });
  await waitFor(
    async () => {
      const { sticks } = await simulator.state();
      return expected.every(([axis, value]) => Math.abs(sticks[axis] - value) < 0.01);
    },
    `sticks at ${JSON.stringify(pushed)}`,
  );
}

async function endedAs(endReason: string) {
  await waitFor(async () => {
    const { body } = await pilot.api(`/drones/${simulator.droneId}/control-sessions`);
    return body[0].endReason === endReason && (await simulator.state()).owner === 'pic';
  }, `a session that ended as ${endReason}`);
}

async function expectHoldThenRelease() {
  await endedAs('released');
  expect((await simulator.commands()).at(-1)).toMatchObject({ kind: 'hold', applied: true });
}

test('take control, fly with two thumbs, hold and release', async () => {
  await launchInControl();
  expect(useKeepAwake).toHaveBeenCalled();

  thumb.push('left', 0, 0.5);
  thumb.push('right', -0.5, 0);
  await aircraftHas({ throttle: 0.5, roll: -0.5 });
  expect(impactAsync).not.toHaveBeenCalledWith('rigid');
  thumb.move('right', -1.4, 0);
  await aircraftHas({ throttle: 0.5, roll: -1 });
  expect(impactAsync).toHaveBeenCalledWith('rigid');
  thumb.lift('right');
  await aircraftHas({ throttle: 0.5 });
  expect(screen.getByTestId('round-trip')).toHaveTextContent(/^\d+ ms$/);

  await thumb.tap('Hold');
  thumb.move('left', 0, 0.9);
  await aircraftHas({});

  await thumb.tap('Release control');
  await expectHoldThenRelease();
  await tap('Hand-overs');
  expect(await screen.findByText('Released')).toBeOnTheScreen();
});

test('Land waits for its confirmation, also from a screen reader', async () => {
  await launchInControl();
  await thumb.tap('Land');
  const confirm = await screen.findByRole('button', { name: 'Confirm Land' });
  expect((await simulator.state()).doing).not.toBe('land');

  fireEvent(confirm, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  expect(notificationAsync).toHaveBeenCalledWith('success');
  await waitFor(async () => (await simulator.state()).doing === 'land');
  await thumb.tap('Release control');
  await expectHoldThenRelease();
});

test('a reclaim disables the sticks, and is felt, heard and announced', async () => {
  await launchInControl();
  thumb.push('right', 0, 0.8);
  await aircraftHas({ pitch: 0.8 });

  await simulator.act('reclaim');
  const message = 'Control reclaimed by pilot in command';
  await screen.findByText(message);
  expect(screen.getByTestId('stick-right')).toBeDisabled();
  await endedAs('reclaimed');
  expect(notificationAsync).toHaveBeenCalledWith('error');
  expect(useAudioPlayer().play).toHaveBeenCalledTimes(1);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(message);
});

test('going inactive centres the sticks, and locking the phone hands the drone back', async () => {
  await launchInControl();
  thumb.push('left', 1, 0);
  await aircraftHas({ yaw: 1 });
  phone.setAppState('inactive');
  await aircraftHas({});
  phone.setAppState('active');

  thumb.lift('left');
  thumb.push('left', 1, 0);
  await aircraftHas({ yaw: 1 });
  await thumb.tap('Return Home');
  await screen.findByText('Return Home?');
  phone.keychainLocked = true;
  phone.setAppState('background');
  await expectHoldThenRelease();

  phone.keychainLocked = false;
  phone.setAppState('active');
  await takeControl();
  expect(screen.queryByText('Return Home?')).toBeNull();
  expect(phone.keychain.size).toBe(1);
  expect((await simulator.commands()).map(({ kind }) => kind)).not.toContain('rth');
  await thumb.tap('Release control');
  await expectHoldThenRelease();
});

test('a cut link is lost, and control does not come back with it', async () => {
  await launchInControl();
  backend.network.cut();
  await screen.findByText('Link lost – drone holding');
  await endedAs('linkLost');

  backend.network.restore();
  await screen.findByRole('button', { name: 'Take control', disabled: false });
  expect(screen.getByTestId('stick-left')).toBeDisabled();
  expect((await simulator.state()).owner).toBe('pic');
});

test('a refused refresh in flight sends hold and release before Sign-in', async () => {
  await backend.stack.service.restart({ ACCESS_TOKEN_TTL_S: '4' });
  await launchInControl();
  thumb.push('left', -1, 0);
  await aircraftHas({ yaw: -1 });

  await backend.stack.removePerson(person);
  await screen.findByRole('button', { name: 'Sign in' });
  await expectHoldThenRelease();
});
