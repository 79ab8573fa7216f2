import {
  banner,
  button,
  expectSticks,
  listenForAlarms,
  nextCommands,
  takeControl,
  thumbs,
} from './cockpit/cockpit';
import { test } from './cockpit/fixtures';
import { expect, expectAccessible } from './support';

async function takeScripted(page, scripted) {
  await Promise.all([takeControl(page), scripted.request().then((grant) => grant())]);
}

test('Return Home is confirmed in flight, outlasts a brushed stick and stops on Hold', async ({
  live: page,
  simulator,
}) => {
  const doing = () => expect.poll(async () => (await simulator.state()).doing);
  await takeControl(page);
  const touch = await thumbs(page);
  await touch.push('left', 0, 1);

  await touch.tap('Return Home');
  await expect(page.getByRole('dialog', { name: 'Return Home?' })).toBeVisible();
  await expectSticks(simulator, { throttle: 1 });
  for (const { kind } of await nextCommands(simulator, 10)) expect(kind).toBe('sticks');

  await touch.tap('Confirm Return Home');
  await doing().toBe('rth');
  await expect(page.getByTestId('activity')).toHaveText('Returning home');
  await touch.push('right', 0.1, 0);
  await nextCommands(simulator, 5);
  await doing().toBe('rth');

  await touch.tap('Hold');
  await doing().not.toBe('rth');
  await expect(page.getByTestId('activity')).toHaveText('Holding position');
});

test('the screen says what the aircraft cannot or does not do', async ({ page, scripted }) => {
  await takeScripted(page, scripted);
  const dialog = page.getByRole('dialog');

  await test.step('Return Home needs a home point, and warns close to it', async () => {
    scripted.report({ homeLat: null, homeLon: null });
    await expect(button(page, 'Return Home, No home point')).toBeDisabled();
    scripted.report({ homeLat: 52.0009, homeLon: 13 });
    await button(page, 'Return Home').click();
    await expect(dialog).toContainText('may land where it is');
    await page.keyboard.press('Escape');
    await expect(dialog).toBeHidden();
  });

  await test.step('Land shows once the aircraft reports it', async () => {
    await button(page, 'Land').click();
    await button(page, 'Confirm Land').click();
    await scripted.socket.next('control:cmd', { kind: 'land' });
    scripted.stuckDoing = 'land';
    await expect(page.getByTestId('activity')).toHaveText('Landing');
    expect((await scripted.commands()).map(({ kind }) => kind)).not.toContain('rth');
  });

  await test.step('a Hold that goes unheard is repeated', async () => {
    await button(page, 'Hold').click();
    await expect(page.getByTestId('activity')).toHaveText('Sending Hold…');
    for (let heard = 0; heard < 3; heard++)
      await scripted.socket.next('control:cmd', { kind: 'hold' });
    scripted.stuckDoing = 'hold';
    await expect(page.getByTestId('activity')).toHaveText('Holding position');
  });

  await test.step('commands that are not applied', async () => {
    scripted.applies = false;
    await expect(banner(page, 'Commands are not being applied')).toBeVisible();
    await button(page, 'Land').click();
    await button(page, 'Confirm Land').click();
    await expect(banner(page, 'Land was not applied')).toBeVisible();
    await expect(page.getByTestId('activity')).not.toHaveText('Landing');
  });

  await test.step('on the ground', async () => {
    scripted.report({ isFlying: false });
    await expect(page.getByTestId('activity')).toHaveText('The pilot must take off');
    await expect(banner(page, 'Commands are not being applied')).toBeHidden();
  });
});

test('battery warnings never move the controls, in a window of any size', async ({
  page,
  scripted,
}) => {
  const alarms = await listenForAlarms(page);
  await takeScripted(page, scripted);
  const controls = [
    page.getByTestId('stick-left'),
    page.getByTestId('stick-right'),
    ...['Hold', 'Return Home', 'Land', 'Release control'].map((name) => button(page, name)),
  ];
  const places = () => Promise.all(controls.map((control) => control.boundingBox()));

  scripted.report({ batteryPct: 19 });
  await expect(banner(page, 'Battery low')).toBeVisible();
  expect(await alarms()).toEqual({ heard: 0, felt: 0 });

  const sizes = [
    [320, 568],
    [844, 390],
    [1440, 900],
    [390, 844],
  ];
  for (const [width, height] of sizes) {
    await page.setViewportSize({ width, height });
    scripted.report({ batteryPct: 20 });
    await expect(banner(page, 'Battery')).toBeHidden();
    for (const control of controls) await expect(control).toBeInViewport({ ratio: 1 });
    const before = await places();

    scripted.report({ batteryPct: 9 });
    await expect(banner(page, 'Battery critical – Return Home now')).toBeVisible();
    expect(await places()).toEqual(before);
  }
  expect(await alarms()).toEqual({ heard: sizes.length, felt: sizes.length });

  await button(page, 'Land').click();
  await expectAccessible(page);
});
