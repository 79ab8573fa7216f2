import {
  button,
  expectSticks,
  NEUTRAL,
  nextCommands,
  takeControl,
  thumbs,
} from './cockpit/cockpit';
import { test } from './cockpit/fixtures';
import { expect } from './support';

const DIRECTIONS = [
  { side: 'left', push: [0, 1], key: 'KeyW', sticks: { throttle: 1 } },
  { side: 'left', push: [0, -1], key: 'KeyS', sticks: { throttle: -1 } },
  { side: 'left', push: [1, 0], key: 'KeyD', sticks: { yaw: 1 } },
  { side: 'left', push: [-1, 0], key: 'KeyA', sticks: { yaw: -1 } },
  { side: 'right', push: [0, 1], key: 'ArrowUp', sticks: { pitch: 1 } },
  { side: 'right', push: [0, -1], key: 'ArrowDown', sticks: { pitch: -1 } },
  { side: 'right', push: [1, 0], key: 'ArrowRight', sticks: { roll: 1 } },
  { side: 'right', push: [-1, 0], key: 'ArrowLeft', sticks: { roll: -1 } },
] as const;

async function expectNeutralBeat(simulator) {
  for (const command of await nextCommands(simulator, 3)) expect(command).toMatchObject(NEUTRAL);
}

test('each direction moves one axis, in the frame of the aircraft', async ({
  live: page,
  simulator,
}) => {
  await takeControl(page);
  const touch = await thumbs(page);
  const telemetry = async () => (await simulator.state()).telemetry;

  for (const { side, push, sticks } of DIRECTIONS) {
    await touch.push(side, push[0], push[1]);
    await expectSticks(simulator, sticks);
    await touch.lift(side);
  }

  const turnEast = async () => {
    const offDegrees = ((90 - (await telemetry()).heading + 540) % 360) - 180;
    await touch.push('left', offDegrees / 60, 0);
    return Math.abs(offDegrees);
  };
  await expect.poll(turnEast, { intervals: [50], timeout: 30_000 }).toBeLessThan(10);
  await touch.lift('left');

  for (const { key, sticks } of DIRECTIONS.filter(({ sticks }) => !('yaw' in sticks))) {
    await page.keyboard.down(key);
    await expectSticks(simulator, sticks);
    await page.keyboard.up(key);
  }

  await expect.poll(async () => (await telemetry()).hSpeed).toBeLessThan(0.3);
  const start = await telemetry();
  await page.keyboard.down('ArrowUp');
  await expect.poll(async () => (await telemetry()).lon - start.lon).toBeGreaterThan(0.00005);
  const end = await telemetry();
  expect(Math.abs(end.lat - start.lat)).toBeLessThan((end.lon - start.lon) / 2);
  await page.keyboard.up('ArrowUp');

  for (const { key, sticks } of DIRECTIONS.filter(({ sticks }) => 'yaw' in sticks)) {
    await page.keyboard.down(key);
    await expectSticks(simulator, sticks);
    await page.keyboard.up(key);
  }
});

test('thumbs: two at once, Hold with one down, and touches that never end', async ({
  live: page,
  simulator,
}) => {
  await takeControl(page);
  const touch = await thumbs(page);

  await test.step('both sticks go in one command', async () => {
    await touch.push('left', 0, 0.5);
    await touch.push('right', -0.5, 0);
    await expectSticks(simulator, { throttle: 0.5, roll: -0.5 });
    await touch.lift('right');
    await expectSticks(simulator, { throttle: 0.5 });
  });

  await test.step('after Hold, the thumb that is still down counts as neutral', async () => {
    await touch.tap('Hold');
    await expectSticks(simulator, NEUTRAL);
    await touch.push('left', 0, 0.7);
    await expectNeutralBeat(simulator);
    await touch.lift('left');
    await touch.push('left', 0, -0.3);
    await expectSticks(simulator, { throttle: -0.3 });
  });

  await test.step('a cancelled touch is neutral, and the next starts from centre', async () => {
    await touch.cancel();
    await expectSticks(simulator, NEUTRAL);
    await page.getByTestId('stick-right').hover({ position: { x: 30, y: 30 } });
    await page.mouse.down();
    await expectNeutralBeat(simulator);
    await page.mouse.up();
  });

  await test.step('a thumb that leaves the stick is still followed', async () => {
    await touch.push('right', 0, 3);
    await expectSticks(simulator, { pitch: 1 });
    await touch.push('right', 0, 0.8);
    await expectSticks(simulator, { pitch: 0.8 });
  });

  await test.step('a stick that vanishes as the phone turns is neutral', async () => {
    await page.setViewportSize({ width: 844, height: 390 });
    await expectSticks(simulator, NEUTRAL);
    await touch.cancel();
    await touch.push('right', 0.6, 0);
    await expectSticks(simulator, { roll: 0.6 });
  });

  await test.step('precision scales the sticks to 30%', async () => {
    await page.getByRole('switch', { name: 'Precision' }).click();
    await touch.push('right', -1, 0);
    await expectSticks(simulator, { roll: -0.3 });
  });
});

test('keys: lost focus, Space and shortcuts', async ({ live: page, simulator }) => {
  await page.setViewportSize({ width: 1440, height: 900 });
  await takeControl(page);
  await expect(page.getByTestId('key-legend')).toContainText('Climb, descend');
  const press = async () => {
    await page.keyboard.up('KeyD');
    await page.keyboard.down('KeyD');
    await expectSticks(simulator, { yaw: 1 });
  };

  await test.step('a key is neutral once the window loses focus, and as it repeats', async () => {
    await press();
    await page.evaluate(() => window.dispatchEvent(new Event('blur')));
    await expectSticks(simulator, NEUTRAL);
    await page.keyboard.down('KeyD');
    await expectNeutralBeat(simulator);
  });

  await test.step('Command lets go of every key', async () => {
    await press();
    await page.keyboard.press('Meta');
    await expectSticks(simulator, NEUTRAL);
  });

  await test.step('Space is Hold, and does not press the focused button', async () => {
    await press();
    await button(page, 'Release control').focus();
    await page.keyboard.press('Space');
    await expectSticks(simulator, NEUTRAL);
    await expectNeutralBeat(simulator);
    await expect(page.getByTestId('pilot')).toHaveText('You are flying');
  });

  await test.step('Enter presses it', async () => {
    await page.keyboard.press('Enter');
    await expect(page.getByTestId('pilot')).toHaveText('Pilot in command has control');
  });
});
