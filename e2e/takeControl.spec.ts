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
  thumbs,
} from './cockpit/cockpit';
import { test } from './cockpit/fixtures';
import { expect, expectAccessible } from './support';

test('Acceptance 6: Take and use control', async ({ live: page, operator, simulator }) => {
  await takeControl(page);
  await expectLatestSession(operator, simulator, { state: 'active' });
  await expect(page.getByTestId('round-trip')).toHaveText(/^[1-9]\d* ms$/);

  const touch = await thumbs(page);
  await touch.push('right', 0, 0.8);
  await expectSticks(simulator, { pitch: 0.8 });
  await expect(page.getByTestId('activity')).toHaveText('Following your sticks');

  // Ten seconds of a thumb that does not move.
  const commands = await nextCommands(simulator, 100);
  expect(commands.map(({ seq }) => seq - commands[0].seq)).toEqual([...commands.keys()]);
  for (const { pitch } of commands) expect(pitch).toBeCloseTo(0.8, 1);
  const gaps = commands.slice(1).map((next, i) => next.receivedAt - commands[i].receivedAt);
  const medianGapMs = gaps.sort((a, b) => a - b)[gaps.length >> 1];
  expect(medianGapMs).toBeGreaterThan(75);
  expect(medianGapMs).toBeLessThan(135);

  await button(page, 'Release control').click();
  await expectOwner(simulator, 'pic');
  expect((await simulator.commands()).at(-1).kind).toBe('hold');
  await expectLatestSession(operator, simulator, { state: 'ended', endReason: 'released' });
  await expect(page.getByTestId('pilot')).toHaveText('Pilot in command has control');
  await expect(page.getByTestId('stick-right')).toBeHidden();
});

test('Acceptance 7: Denied', async ({ live: page, operator, simulator }) => {
  await simulator.act('deny');
  await button(page, 'Take control').click();

  await expect(page.getByText('Control denied', { exact: true })).toBeVisible();
  const { detail } = await expectLatestSession(operator, simulator, { state: 'denied' });
  await expect(banner(page, 'Control denied')).toContainText(detail);
  await expectOwner(simulator, 'pic');

  await button(page, 'Dismiss').click();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('Acceptance 8: Pilot reclaims', async ({ live: page, operator, simulator }) => {
  const alarms = await listenForAlarms(page);
  await takeControl(page);
  await page.keyboard.down('ArrowLeft');
  await expectSticks(simulator, { roll: -1 });
  const stick = page.getByTestId('stick-right');
  const places = () => Promise.all([stick.boundingBox(), page.getByTestId('map').boundingBox()]);
  const before = await places();

  // Timed in the page and from the aircraft's answer, so that a busy test runner does not count.
  const disabledAt = await stick.evaluateHandle((element) => ({
    ms: new Promise((resolve) =>
      new MutationObserver(() => resolve(Date.now())).observe(element, {
        attributeFilter: ['aria-disabled'],
      }),
    ),
  }));
  await simulator.act('reclaim');
  const reclaimedAtMs = Date.now();

  await expect(banner(page, 'Control reclaimed by pilot in command')).toBeVisible();
  expect((await disabledAt.evaluate(({ ms }) => ms)) - reclaimedAtMs).toBeLessThan(1000);
  await expect(stick).toBeDisabled();
  await expect(page.getByTestId('stick-left')).toBeDisabled();
  expect(await places()).toEqual(before);
  expect(await alarms()).toEqual({ heard: 1, felt: 1 });
  await expectSticks(simulator, NEUTRAL);
  await expectLatestSession(operator, simulator, { state: 'ended', endReason: 'reclaimed' });
  await expect(page.getByTestId('take-control-reason')).toContainText('enable remote operation');
  await expectAccessible(page);

  await button(page, 'Close controls').click();
  await expect(stick).toBeHidden();
});

test('a stick held through the request counts only once it is let go', async ({
  page,
  scripted,
}) => {
  const touch = await thumbs(page);
  await button(page, 'Take control').click();
  const grant = await scripted.request();
  await expect(page.getByTestId('activity')).toHaveText('Asking for control…');
  await touch.push('right', 0, -1);
  grant();
  await expect(page.getByTestId('pilot')).toHaveText('You are flying');
  await touch.push('right', 0, -0.9);

  await nextCommands(scripted, 5);
  for (const command of await scripted.commands()) expect(command).toMatchObject(NEUTRAL);

  await touch.lift('right');
  await touch.push('right', 0, -1.2);
  await scripted.socket.next('control:cmd', { pitch: -1 });
});

test('a grant after the time-out enables nothing', async ({ page, operator, scripted }) => {
  await button(page, 'Take control').click();
  const grant = await scripted.request();
  await page.keyboard.down('ArrowDown');
  await expect(banner(page, 'Request timed out')).toBeVisible();
  await scripted.socket.next('control:release');
  grant();

  await expectLatestSession(operator, scripted, { state: 'ended', endReason: 'timeout' });
  await expect(page.getByTestId('pilot')).toHaveText('Pilot in command has control');
  await expect(button(page, 'Take control')).toBeEnabled();
  expect(await scripted.commands()).toEqual([]);
});
