import type { Page } from '@playwright/test';
import type { Simulator, User } from '@remote-drone/test-stack';
import { expect, test as base, signIn } from '../support';

export const NEUTRAL = { throttle: 0, yaw: 0, pitch: 0, roll: 0 };

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
export const banner = (page: Page, text: string) =>
  page.getByRole('alert').filter({ hasText: text });

export async function takeControl(page: Page) {
  await button(page, 'Take control').click();
  await expect(page.getByTestId('pilot')).toHaveText('You are flying');
}

type Side = 'left' | 'right';

/** Real touches, several at once. A push is in stick travel: rightwards and upwards, −1 to 1. */
export async function thumbs(page: Page) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Emulation.setTouchEmulationEnabled', { enabled: true, maxTouchPoints: 3 });
  const down = new Map<Side, { id: number; x: number; y: number; travel: number }>();
  const send = (type, ...touchPoints) =>
    browser.send('Input.dispatchTouchEvent', { type, touchPoints });
  const centreOf = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 });

  return {
    async push(side: Side, right: number, up: number) {
      if (!down.has(side)) {
        const pad = await page.getByTestId(`stick-${side}`).boundingBox();
        const knob = await page.getByTestId(`knob-${side}`).boundingBox();
        const travel = (pad.width - knob.width) / 2;
        down.set(side, { id: side === 'left' ? 0 : 1, ...centreOf(pad), travel });
        await send('touchStart', down.get(side));
      }
      const { id, x, y, travel } = down.get(side);
      await send('touchMove', { id, x: x + right * travel, y: y - up * travel });
    },
    async lift(side: Side) {
      await send('touchEnd', down.get(side));
      down.delete(side);
    },
    async cancel() {
      await send('touchCancel');
      down.clear();
    },
    async tap(name: string) {
      const finger = { id: 2, ...centreOf(await button(page, name).boundingBox()) };
      await send('touchStart', finger);
      await send('touchEnd', finger);
    },
  };
}

/** Waits until the aircraft's sticks are these, and the others neutral. */
export async function expectSticks(simulator: Simulator, pushed: Partial<typeof NEUTRAL>) {
  const axes = Object.entries({ ...NEUTRAL, ...pushed });
  await expect
    .poll(async () => (await simulator.state()).sticks, { intervals: [50] })
    .toEqual(Object.fromEntries(axes.map(([axis, value]) => [axis, expect.closeTo(value, 1.3)])));
}

/** The next commands to reach the aircraft. */
export async function nextCommands(simulator: Simulator, count: number) {
  const before = (await simulator.commands()).length;
  await expect
    .poll(async () => (await simulator.commands()).length, { intervals: [100], timeout: 30_000 })
    .toBeGreaterThanOrEqual(before + count);
  return (await simulator.commands()).slice(before, before + count);
}

export async function expectOwner(simulator: Simulator, owner: 'pic' | 'remote') {
  await expect.poll(async () => (await simulator.state()).owner).toBe(owner);
}

async function recordOf(user: User, { droneId }: { droneId: string }) {
  return (await user.api(`/drones/${droneId}/control-sessions`)).body;
}

/** Waits until the drone's newest record has these fields, and gives it. */
export async function expectLatestSession(user: User, drone: { droneId: string }, fields: object) {
  const latest = async () => (await recordOf(user, drone))[0];
  await expect.poll(latest).toMatchObject(fields);
  return latest();
}

/** The hand-over record, newest first, as "state/endReason". */
export async function expectRecord({ operator, simulator }, ...endings: string[]) {
  await expect
    .poll(async () => {
      const record = await recordOf(operator, simulator);
      return record.map(({ state, endReason }) => `${state}/${endReason}`);
    })
    .toEqual(endings);
}

/** From now on, counts the loaded sounds that are played, and the alarm vibrations. */
export async function listenForAlarms(page: Page) {
  const alarms = await page.evaluateHandle(() => {
    const counts = { heard: 0, felt: 0 };
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      counts.heard += Number(this.duration > 0);
      return play.call(this);
    };
    navigator.vibrate = (pattern) => Boolean((counts.felt += Number(pattern.length > 3)));
    return counts;
  });
  return () => alarms.jsonValue();
}

export async function openDrone(page: Page, { droneId }: { droneId: string }) {
  await page.goto(`/drones/${droneId}`);
  // After a restart of the service, the drone may be in a long wait to reconnect.
  await expect(page.getByTestId('reading-age')).toContainText('Live', { timeout: 45_000 });
}

export const test = base.extend<{ live: Page }>({
  /** Drone Live for a hovering drone that is ready to be taken. */
  live: async ({ page, person, simulator }, use) => {
    await Promise.all([
      simulator.hover(),
      signIn(page, person).then(() => openDrone(page, simulator)),
    ]);
    await use(page);
  },
});
