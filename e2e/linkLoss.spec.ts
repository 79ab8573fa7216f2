import {
  banner,
  button,
  expectLatestSession,
  expectOwner,
  expectSticks,
  listenForAlarms,
  NEUTRAL,
  nextCommands,
  takeControl,
} from './cockpit/cockpit';
import { test } from './cockpit/fixtures';
import { expect } from './support';

const LOST = 'Link lost – drone holding';

/** Telemetry is back and the drone can be taken, but nobody has taken it. */
async function expectOnlyWatching(page, simulator) {
  await expect(button(page, 'Take control')).toBeEnabled({ timeout: 45_000 });
  await expect(page.getByTestId('pilot')).toHaveText('Pilot in command has control');
  await expect(page.getByTestId('stick-right')).toBeDisabled();
  await expectOwner(simulator, 'pic');
}

test('Acceptance 9: Link lost', async ({ live: page, operator, simulator, network }) => {
  const alarms = await listenForAlarms(page);
  await takeControl(page);
  await page.keyboard.down('ArrowDown');
  await expectSticks(simulator, { pitch: -1 });

  network.cut();
  await expect(banner(page, LOST)).toContainText('Not confirmed by the aircraft');
  await expect(page.getByTestId('stick-right')).toBeDisabled();
  await expect(banner(page, 'Offline')).toBeVisible();
  await expect(page.getByTestId('activity')).toHaveText(/^Reconnecting in \d+ s$/);
  expect(await alarms()).toEqual({ heard: 1, felt: 1 });
  await expectSticks(simulator, NEUTRAL);
  const lost = await expectLatestSession(operator, simulator, { state: 'lost' });
  const received = (await simulator.commands()).length;

  network.restore();
  await expectOnlyWatching(page, simulator);
  await expect(banner(page, LOST)).not.toContainText('Not confirmed');
  await expectLatestSession(operator, simulator, { id: lost.id });
  expect(await simulator.commands()).toHaveLength(received);

  await takeControl(page);
  await expect(banner(page, LOST)).toBeHidden();
  for (const command of await nextCommands(simulator, 3)) expect(command).toMatchObject(NEUTRAL);
});

test('nothing tried during a silent cut is obeyed after it', async ({
  live: page,
  operator,
  simulator,
  network,
}) => {
  await takeControl(page);
  await button(page, 'Land').click();
  await button(page, 'Confirm Land').focus();
  const { id } = await expectLatestSession(operator, simulator, { state: 'active' });

  network.blackHole();
  await page.keyboard.down('ArrowUp');
  await page.keyboard.press('Enter');
  await expect(banner(page, LOST)).toBeVisible();
  await expect(banner(page, 'Offline')).toBeVisible();
  await button(page, 'Take control').click({ force: true });
  await expectLatestSession(operator, simulator, { id, state: 'lost' });

  network.restore();
  await expectOnlyWatching(page, simulator);
  await expectLatestSession(operator, simulator, { id });
  const commands = (await simulator.commands()).filter(({ sessionId }) => sessionId === id);
  for (const command of commands) expect(command).toMatchObject({ kind: 'sticks', ...NEUTRAL });
});

test('an uplink that stalls turns red, then lost, and its backlog moves nothing', async ({
  live: page,
  simulator,
  network,
}) => {
  await takeControl(page);
  await page.keyboard.down('ArrowUp');
  await expectSticks(simulator, { pitch: 1 });
  // The red banner lasts a second, which a poll from outside could miss.
  const seen = await page.evaluateHandle(() => {
    const texts = new Set<string>();
    const look = () =>
      document.querySelectorAll('[role=alert]').forEach((alert) => texts.add(alert.textContent));
    new MutationObserver(look).observe(document.body, { childList: true, subtree: true });
    return texts;
  });

  network.stall('up');
  await expectSticks(simulator, NEUTRAL);
  await expect(banner(page, LOST)).toBeVisible();
  await expectOwner(simulator, 'pic');
  const banners = await seen.evaluate((texts) => [...texts].join());
  expect(banners).toMatch(new RegExp(`Link degraded.*${LOST}`));

  const flushedAtMs = Date.now();
  network.restore();
  await expectOnlyWatching(page, simulator);
  const late = (await simulator.commands()).filter(({ receivedAt }) => receivedAt >= flushedAtMs);
  expect(late.filter(({ applied }) => applied)).toEqual([]);
});

test('a wrong clock that jumps in flight changes nothing', async ({ live: page, simulator }) => {
  await page.addInitScript(() => {
    const TrueDate = Date;
    globalThis.clockErrorMs = 30_000;
    const now = () => TrueDate.now() + globalThis.clockErrorMs;
    globalThis.Date = new Proxy(TrueDate, {
      construct: (_, args) => (args.length > 0 ? new TrueDate(...args) : new TrueDate(now())),
      get: (_, key) => (key === 'now' ? now : TrueDate[key]),
    });
  });
  await page.reload();
  await takeControl(page);

  await page.evaluate(() => (globalThis.clockErrorMs = -30_000));
  await page.keyboard.down('KeyA');
  await expectSticks(simulator, { yaw: -1 });
  const commands = await nextCommands(simulator, 15);
  for (const { ts, receivedAt } of commands) {
    expect(Math.abs(receivedAt - Date.parse(ts))).toBeLessThan(2000);
  }
  await expect(page.getByTestId('reading-age')).toContainText('Live');

  await simulator.act('pause-telemetry');
  await expect(banner(page, LOST)).toBeVisible();
  await expect(page.getByTestId('reading-age')).toHaveText(/^Stale · [2-9]\.\d s$/);
});

test('after the service is killed, telemetry comes back and control does not', async ({
  live: page,
  stack,
  operator,
  simulator,
}) => {
  await takeControl(page);
  await page.keyboard.down('ArrowRight');
  await expectSticks(simulator, { roll: 1 });
  const { id } = await expectLatestSession(operator, simulator, { state: 'active' });

  await stack.service.kill();
  await expect(banner(page, LOST)).toBeVisible();
  await expectSticks(simulator, NEUTRAL);
  await expect(page.getByTestId('reading-age')).toContainText('Stale');

  await stack.service.start();
  await expectOnlyWatching(page, simulator);
  await expectLatestSession(operator, simulator, { id, state: 'lost' });
});
