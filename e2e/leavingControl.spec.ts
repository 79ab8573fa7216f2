import { chromium } from '@playwright/test';
import { chromiumOptions } from '@remote-drone/test-stack';
import {
  button,
  expectLatestSession,
  expectOwner,
  expectSticks,
  NEUTRAL,
  nextCommands,
  openDrone,
  takeControl,
} from './cockpit/cockpit';
import { openDroneAs, test } from './cockpit/fixtures';
import { expect } from './support';

async function startTurning(page, simulator) {
  await takeControl(page);
  await page.keyboard.up('KeyD');
  await page.keyboard.down('KeyD');
  await expectSticks(simulator, { yaw: 1 });
}

async function expectHandedBack(operator, simulator) {
  await expectOwner(simulator, 'pic');
  await expectLatestSession(operator, simulator, { state: 'ended', endReason: 'released' });
  expect((await simulator.commands()).at(-1)).toMatchObject({ kind: 'hold', applied: true });
}

function setVisibility(page, visibility: 'hidden' | 'visible') {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, visibility);
}

test('every way of leaving sends hold, then release', async ({
  live: page,
  operator,
  simulator,
}) => {
  await test.step('hiding the tab, with a confirmation open', async () => {
    await startTurning(page, simulator);
    await button(page, 'Land').click();
    await setVisibility(page, 'hidden');
    await expectHandedBack(operator, simulator);

    await setVisibility(page, 'visible');
    await takeControl(page);
    await expect(page.getByRole('dialog')).toBeHidden();
    await nextCommands(simulator, 2);
    expect((await simulator.commands()).map(({ kind }) => kind)).not.toContain('land');
    await button(page, 'Release control').click();
  });

  await test.step('another screen on top', async () => {
    await button(page, 'Hand-overs').click();
    await expect(page.getByRole('heading', { name: 'Hand-overs' })).toBeVisible();
    await page.goBack();
    await startTurning(page, simulator);
    await page.goForward();
    await expectHandedBack(operator, simulator);
    await page.goBack();
  });

  await test.step('going back', async () => {
    await startTurning(page, simulator);
    await button(page, 'Back').click();
    await expectHandedBack(operator, simulator);
  });

  await test.step('closing the tab', async () => {
    await openDrone(page, simulator);
    await startTurning(page, simulator);
    await page.close({ runBeforeUnload: true });
    await expectHandedBack(operator, simulator);
  });
});

test('a browser killed in flight leaves no aircraft moving and no record open', async ({
  network,
  person,
  operator,
  simulator,
}) => {
  const server = await chromium.launchServer({ ...chromiumOptions(), host: '127.0.0.1' });
  try {
    const browser = await chromium.connect(server.wsEndpoint());
    const page = await browser.newPage({ baseURL: network.url });
    await openDroneAs(page, person, simulator);
    await startTurning(page, simulator);
  } finally {
    await server.kill();
  }

  await expectSticks(simulator, NEUTRAL);
  await expectOwner(simulator, 'pic');
  await expectLatestSession(operator, simulator, { state: 'lost', endReason: 'linkLost' });
});

test('tokens renew in flight and through an outage; only a refusal ends control', async ({
  page,
  stack,
  site,
  person,
  simulator,
}) => {
  const refreshGives = (status: number) =>
    page.waitForResponse(
      (reply) => reply.url().endsWith('/auth/token') && reply.status() === status,
    );
  await stack.service.restart({ ACCESS_TOKEN_TTL_S: '4' });
  try {
    await openDroneAs(page, person, simulator);
    await startTurning(page, simulator);
    const { id } = await expectLatestSession(site.pilot, simulator, { state: 'active' });
    await refreshGives(200);

    const refused = refreshGives(503);
    await stack.identity.stop();
    await refused;
    // Long enough for the token to run out.
    await nextCommands(simulator, 30);
    const renewed = refreshGives(200);
    await stack.identity.start();
    await renewed;
    await expectLatestSession(site.pilot, simulator, { id, state: 'active' });

    await stack.removePerson(person);
    await expect(button(page, 'Sign in')).toBeVisible();
    await expectHandedBack(site.pilot, simulator);
    const commands = (await simulator.commands()).filter(({ sessionId }) => sessionId === id);
    expect(commands.map(({ seq }) => seq - 1)).toEqual([...commands.keys()]);
  } finally {
    await stack.service.restart();
  }
});
