import { newPerson } from '@remote-drone/test-stack';
import { banner, button, expectLatestSession, takeControl } from './cockpit/cockpit';
import { openDroneAs, test } from './cockpit/fixtures';
import { expect, expectAccessible } from './support';

const reading = (page, id: string) => page.getByTestId(`reading-${id}`);
const FRESH = /^Live · [01]\.\d s$/;

test('Acceptance 3: Live telemetry', async ({ live: page, stack, site, simulator }) => {
  const offset = async () => {
    const drone = await page.getByTestId('drone-marker').boundingBox();
    const home = await page.getByTestId('home-marker').boundingBox();
    return { x: drone.x - home.x, y: drone.y - home.y };
  };
  const start = await offset();
  const distance = await reading(page, 'toHome').textContent();

  const colleague = await stack.connectOperator(site.pilot);
  colleague.emit('control:request', { droneId: simulator.droneId });
  const { sessionId } = await colleague.next('control:state', { state: 'active' });
  let seq = 0;
  const flying = setInterval(() => {
    const sticks = { kind: 'sticks', throttle: 0, yaw: 0, pitch: 0.6, roll: 0 } as const;
    colleague.emit('control:cmd', {
      sessionId,
      seq: ++seq,
      ts: new Date().toISOString(),
      ...sticks,
    });
  }, 100);

  try {
    await expect(page.getByTestId('pilot')).toHaveText('Site Pilot has control');
    await expect(reading(page, 'hSpeed')).toHaveText(/^[3-9]\.\d m\/s$/);
    await expect(reading(page, 'toHome')).not.toHaveText(distance);
    await expect
      .poll(async () => offset().then(({ x, y }) => Math.hypot(x - start.x, y - start.y)))
      .toBeGreaterThan(15);
    await expect(reading(page, 'age')).toHaveText(FRESH);
  } finally {
    clearInterval(flying);
    colleague.close();
  }
});

test('Acceptance 4: Stale telemetry', async ({ live: page, simulator }) => {
  const panel = page.getByTestId('drone-panel');
  await expect(panel).toHaveCSS('background-color', 'rgb(255, 255, 255)');
  await expect(button(page, 'Take control')).toBeEnabled();

  await simulator.act('pause-telemetry');
  await expect(reading(page, 'age')).toHaveText(/^Stale · [2-9]\.\d s$/);
  await expect(page.getByTestId('take-control-reason')).toHaveText('Telemetry is stale');
  await expect(reading(page, 'age')).toHaveText(/^Stale · [5-9]\.\d s$/);
  await expect(panel).toHaveCSS('background-color', 'rgb(228, 231, 235)');
  await expect(button(page, 'Take control')).toBeDisabled();
  await expectAccessible(page);

  await expect(page.getByTestId('pilot')).toHaveText('Drone offline');
  await simulator.act('resume-telemetry');
  await expect(reading(page, 'age')).toHaveText(FRESH);
  await expect(button(page, 'Take control')).toBeEnabled();
});

test('the panel shows every field, and what the aircraft does not know', async ({
  page,
  scripted,
}) => {
  await button(page, 'Show all telemetry').click();
  const expected = {
    altAgl: '30.0 m',
    altMsl: '78.0 m',
    hSpeed: '4.2 m/s',
    vSpeed: '-1.5 m/s',
    heading: '45°',
    battery: '80%',
    voltage: '16.4 V',
    gps: '17 · fix',
    signal: '93%',
    toHome: '111 m',
    mode: 'P-GPS',
    owner: 'PIC',
    position: '52.001000, 13.000000',
    home: '52.000000, 13.000000',
    flying: 'Yes',
  };
  for (const [id, text] of Object.entries(expected))
    await expect(reading(page, id)).toHaveText(text);
  await expect(page.getByText('height above the take-off point')).toBeVisible();
  await expect(page.getByTestId('video-toggle')).toBeHidden();
  await expectAccessible(page);

  scripted.report({ heading: -90 });
  await expect(reading(page, 'heading')).toHaveText('270°');
  scripted.report({ heading: 359.6 });
  await expect(reading(page, 'heading')).toHaveText('0°');

  scripted.report({ lat: 0, lon: 0, batteryPct: 0, batteryV: 0 });
  await expect(page.getByText('No GPS fix')).toBeVisible();
  for (const id of ['toHome', 'position', 'battery'])
    await expect(reading(page, id)).toHaveText('–');
  await expect(page.getByRole('alert')).toHaveCount(0);

  await page.goto('/drones/no-such-drone');
  await expect(page.getByText('Drone not found')).toBeVisible();
});

test('a supervisor watches a hand-over, and finds it in the record', async ({
  live: page,
  person,
  simulator,
  openOtherBrowser,
}) => {
  const watcher = await openOtherBrowser();
  await openDroneAs(
    watcher,
    newPerson({ organisation: person.organisation, supervisor: true }),
    simulator,
  );
  await expect(watcher.getByText('Remote enabled')).toBeVisible();
  await expect(button(watcher, 'Take control')).toBeDisabled();
  await expect(watcher.getByTestId('take-control-reason')).toContainText('Supervisors can watch');

  await takeControl(page);
  await expect(watcher.getByTestId('pilot')).toHaveText(`${person.name} has control`);
  await simulator.act('reclaim');
  await expect(watcher.getByText('Reclaimed by PIC')).toBeVisible();
  await expect(watcher.getByTestId('pilot')).toHaveText('Pilot in command has control');

  await button(watcher, 'Hand-overs').click();
  await expect(async () => {
    await button(watcher, 'Refresh').click();
    await expect(watcher.getByTestId('hand-over').first()).toHaveText(
      new RegExp(`^${person.name}Reclaimed by PIC.* \\d\\d:\\d\\d:\\d\\d – .* · \\d+ s`),
      { timeout: 1000 },
    );
  }).toPass();
  await expectAccessible(watcher);

  await button(watcher, 'Back').click();
  await button(watcher, 'Flights').click();
  await expect(watcher).toHaveURL(`/flights?droneId=${simulator.droneId}`);
});

test('of two operators who ask at once, one flies and the other sees who', async ({
  live: page,
  person,
  operator,
  simulator,
  network,
  openOtherBrowser,
}) => {
  const rival = await openOtherBrowser();
  await openDroneAs(
    rival,
    newPerson({ name: 'Second Operator', organisation: person.organisation }),
    simulator,
  );

  await test.step('the later request is denied', async () => {
    await expect(button(rival, 'Take control')).toBeEnabled();
    await expect(button(page, 'Take control')).toBeEnabled();
    network.stall('up');
    for (const each of [page, rival]) await button(each, 'Take control').press('Enter');
    await expect
      .poll(async () => (await simulator.state()).owner, { intervals: [20] })
      .toBe('remote');
    network.restore();
    await expect(banner(page, 'Control denied')).toContainText('Second Operator has control');
    await expect(page.getByTestId('pilot')).toHaveText('Second Operator has control');
    await expect(rival.getByTestId('pilot')).toHaveText('You are flying');
    await button(rival, 'Release control').click();
  });

  await test.step('the holder is denied on a second device', async () => {
    await takeControl(page);
    await openDroneAs(rival, person, simulator);
    await expect(rival.getByTestId('pilot')).toHaveText('You have control elsewhere');
    await button(rival, 'Take control').click();
    await expect(banner(rival, 'Control denied')).toContainText('another device');
    await expect(page.getByTestId('pilot')).toHaveText('You are flying');
  });

  await test.step('after a reload, only a new tap gives control', async () => {
    await page.reload();
    await expect(page.getByTestId('pilot')).toHaveText('Pilot in command has control');
    await takeControl(page);
    await expectLatestSession(operator, simulator, { state: 'active' });
  });
});
