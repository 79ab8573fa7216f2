import type { Page } from '@playwright/test';
import { expect, expectAccessible, openSignedIn, test } from './support';

const OFFLINE_BANNER = /^Offline – last synced \d\d:\d\d/;

const cards = (page: Page) => page.getByTestId('drone-card');

async function waitUntilSaved(page: Page) {
  const saved = () =>
    page.evaluate(async () => {
      const syncState = await (await caches.match('/offline/sync-state.json'))?.text();
      return Boolean(navigator.serviceWorker.controller && syncState?.includes('/api/drones'));
    });
  await expect.poll(saved).toBe(true);
}

test('Acceptance 2: Drone appears', async ({ page, person, stack, pilot }) => {
  await openSignedIn(page, person);
  await expect(page.getByText('No drones yet.')).toBeVisible();

  const simulator = await stack.startSimulator(pilot, { serial: 'ROOF-1' });
  await simulator.act('enable');
  await page.getByRole('button', { name: 'Refresh' }).click();

  await expect(cards(page)).toContainText('Simulator ROOF-1');
  await expect(cards(page).getByText('Online', { exact: true })).toBeVisible();
  await expect(cards(page).getByText('Remote enabled')).toBeVisible();
  await expect(cards(page)).toContainText(/DJI · .+\d+%Last seen just now/);
  await expectAccessible(page);

  await simulator.dispose();
  await expect(cards(page).getByText('Offline', { exact: true })).toBeVisible();
});

test('search finds drones by name, and names stay text', async ({ page, person, stack, pilot }) => {
  for (const name of ['Roof <b>North</b>', 'Quarry']) {
    const controller = await stack.connectController(pilot);
    const serial = `SN-${name.length}`;
    await controller.emitWithAck('drone:hello', { serial, name, make: 'Parrot', model: 'Anafi' });
  }
  await openSignedIn(page, person);
  await expect(cards(page)).toHaveCount(2);

  await page.getByLabel('Search by name').fill('roof');
  await expect(cards(page)).toHaveText([/^Roof <b>North<\/b>/]);

  await page.getByLabel('Search by name').fill('harbour');
  await page.getByRole('button', { name: 'Show all drones' }).click();
  await expect(cards(page)).toHaveCount(2);
});

test('a failed refresh keeps the list and offers a retry', async ({ page, person, simulator }) => {
  await simulator.act('enable');
  await openSignedIn(page, person);
  await expect(cards(page)).toContainText('Remote enabled');

  await page.context().route('**/api/drones', (route) => route.fulfill({ status: 502 }));
  await page.getByRole('button', { name: 'Refresh' }).click();
  await expect(page.getByText(/^Could not refresh – last synced/)).toBeVisible();
  await expect(cards(page)).toHaveCount(1);

  // The list also refreshes by itself, which must not take the button away before the click.
  let allow;
  const allowed = new Promise((resolve) => (allow = resolve));
  await page.context().route('**/api/drones', (route) => allowed.then(() => route.continue()));
  await page.getByRole('button', { name: 'Retry' }).click();
  allow();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('Acceptance 11: Offline list', async ({ page, context, person, simulator, network }) => {
  await simulator.act('enable');
  await openSignedIn(page, person);
  await expect(cards(page)).toContainText('Remote enabled');
  await waitUntilSaved(page);

  network.cut();
  await context.setOffline(true);
  await page.reload();

  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await expect(cards(page)).toContainText('Was online');
  await expectAccessible(page);
  await cards(page).click();
  await expect(page.getByRole('button', { name: 'Take control' })).toBeDisabled();

  await page.getByRole('button', { name: 'Back' }).click();
  network.restore();
  await context.setOffline(false);
  await expect(cards(page)).toContainText('Remote enabled');
  await expect(page.getByText(OFFLINE_BANNER)).toBeHidden();
});

test('the offline copy holds no API answer, and is not served while online', async ({
  page,
  person,
}) => {
  await openSignedIn(page, person);
  await waitUntilSaved(page);
  const kept = await page.evaluate(async () => {
    const cache = await caches.open('website');
    const headers = { 'Content-Type': 'text/html' };
    await cache.put('/', new Response('An earlier release', { headers }));
    return (await cache.keys()).map(({ url }) => new URL(url).pathname);
  });

  await page.reload();

  await expect(page.getByText('No drones yet.')).toBeVisible();
  expect(kept.filter((path) => path.startsWith('/api'))).toEqual([]);
  expect(kept.filter((path) => path.endsWith('.js'))).not.toEqual([]);
});

test('data that breaks a screen gives a way back, not a blank page', async ({ page, person }) => {
  await openSignedIn(page, person);
  await page.context().route('**/api/drones', (route) => route.fulfill({ json: [{ id: '1' }] }));
  await page.reload();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await expectAccessible(page);

  await page.context().unrouteAll();
  await page.getByRole('button', { name: 'Restart the app' }).click();

  await expect(page.getByText('No drones yet.')).toBeVisible();
});
