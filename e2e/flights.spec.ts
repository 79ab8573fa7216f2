import type { Page } from '@playwright/test';
import { connectScriptedDrone, waitForFlights } from '@remote-drone/test-stack';
import { expectCentredOn, linePixels } from './mapGeometry';
import { expect, expectAccessible, openSignedIn, test } from './support';

// Twelve hours ahead of UTC in May, so that a day here is not a day there.
test.use({ timezoneId: 'Pacific/Auckland', locale: 'en-GB' });

const START_MS = Date.parse('2026-05-04T10:00:00+12:00');
const HOUR_MS = 3_600_000;

/** North for 30 seconds and then east, climbing all the way. */
const dogleg = (second) => ({
  lat: 46.02 + Math.min(second, 30) / 1e4,
  lon: 7.75 + Math.max(second - 30, 0) / 1e4,
  altAgl: second * 1.5,
  hSpeed: second / 10,
  batteryPct: 100 - second,
});

function record(drone, startMs, seconds = 3, readingsAt = dogleg) {
  drone.fly(startMs, seconds, readingsAt);
  drone.land(startMs + seconds * 1000);
}

async function openFlights(page: Page, person) {
  await openSignedIn(page, person);
  await page.getByRole('tab', { name: 'Flights' }).click();
}

const figure = (page: Page, label) => page.getByTestId(`figure-${label}`).filter({ visible: true });

test('Acceptance 10: Flight replay', async ({ page, stack, person, pilot }) => {
  record(await connectScriptedDrone(stack, pilot), START_MS, 61);
  const [flight] = await waitForFlights(pilot, 1);
  const { body: points } = await pilot.api(`/flights/${flight.id}/points`);

  await openFlights(page, person);
  const card = page.getByTestId('flight');
  await expect(card).toContainText(/4 May 2026, 10:00.*Zermatt.*1 min 0 s.*90\.0 m.*565 m/);
  await expect(page.getByText('GeoNames')).toBeVisible();
  await expectAccessible(page);
  await card.click();

  const marker = page.getByTestId('drone-marker');
  const line = await linePixels(page);
  expect(line).toHaveLength(61);
  await expectCentredOn(page.getByTestId('start-marker'), line[0]);
  await expectCentredOn(page.getByTestId('end-marker'), line[60]);

  const scrubber = page.getByRole('slider');
  const track = await scrubber.boundingBox();
  await page.mouse.move(track.x + 8, track.y + track.height / 2);
  await page.mouse.down();
  for (const share of [0.25, 0.75, 1]) {
    await page.mouse.move(track.x + track.width * share, track.y + track.height / 2, { steps: 4 });
    const second = Number(await scrubber.inputValue());
    expect(Math.abs(second - 60 * share)).toBeLessThanOrEqual(2);

    const { altAgl, hSpeed, batteryPct, ts } = points[second];
    await expect(figure(page, 'Time')).toHaveText(`10:${ts.slice(14, 19)}`);
    await expect(figure(page, 'Altitude')).toHaveText(`${altAgl.toFixed(1)} m`);
    await expect(figure(page, 'Speed')).toHaveText(`${hSpeed.toFixed(1)} m/s`);
    await expect(figure(page, 'Battery')).toHaveText(`${batteryPct}%`);
    await expectCentredOn(marker, line[second]);
  }
  await page.mouse.up();

  await page.keyboard.press('ArrowLeft');
  await expect(scrubber).toHaveAttribute('aria-valuetext', '59 s, altitude 88.5 m');
  await page.getByRole('img', { name: 'Altitude profile' }).click();
  await expect(figure(page, 'Altitude')).toHaveText('45.0 m');
  await expectAccessible(page);
});

test('flights filter by drone and by whole local days, and page', async ({
  page,
  stack,
  person,
  pilot,
}) => {
  const busy = await connectScriptedDrone(stack, pilot, 'Busy');
  const nightly = await connectScriptedDrone(stack, pilot, 'Nightly');
  for (let hour = 60; hour > 0; hour--) record(busy, START_MS - (24 + hour) * HOUR_MS);
  for (const time of ['03T23:59:30', '04T00:00:00', '04T23:59:30', '05T00:00:00']) {
    record(nightly, Date.parse(`2026-05-${time}+12:00`));
  }
  await waitForFlights(pilot, 64);

  await openSignedIn(page, person);
  await page.getByText('Nightly').click();
  await page.getByRole('button', { name: 'Flights' }).click();
  const cards = page.getByTestId('flight');
  await expect(page.getByLabel('Drone', { exact: true })).toHaveValue(nightly.id);
  await expect(cards).toHaveCount(4);
  await page.getByLabel('From').fill('2026-05-04');
  await page.getByLabel('To', { exact: true }).fill('2026-05-04');
  await expect(cards).toHaveText([/^4 May 2026, 23:59/, /^4 May 2026, 00:00/]);

  await page.getByLabel('From').fill('2026-05-09');
  await expect(page.getByText('The To date is before the From date.')).toBeVisible();
  await expect(page.getByText('No recorded flights.')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Clear filters' }).click();
  await expect(page.getByLabel('From')).toHaveValue('');
  await expect(async () => {
    await page.getByTestId('flights').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(cards.last()).toContainText('30 Apr 2026, 22:00', { timeout: 200 });
  }).toPass();
});

test('one point is a marker with no line, and none is no trajectory', async ({
  page,
  stack,
  person,
  pilot,
}) => {
  const drone = await connectScriptedDrone(stack, pilot);
  record(drone, START_MS, 5, () => ({ lat: 0, lon: 0 }));
  record(drone, START_MS + HOUR_MS, 5, (second) => (second === 2 ? {} : { lat: 500, lon: 500 }));
  await waitForFlights(pilot, 2);

  await openFlights(page, person);
  await page.getByTestId('flight').first().click();
  await expect(page.getByTestId('start-marker')).toBeInViewport();
  await expect(figure(page, 'Altitude')).toHaveText('20.0 m');
  await expect(figure(page, 'Distance')).toHaveText('0 m');
  await expect(page.getByTestId('map-line')).toHaveCount(0);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByTestId('flight').last().click();
  await expect(page.getByText('Trajectory unavailable')).toBeVisible();
  await expectAccessible(page);
});

test('the list and an opened flight are there offline, in the chosen units', async ({
  page,
  stack,
  person,
  pilot,
  operator,
  network,
}) => {
  record(await connectScriptedDrone(stack, pilot, 'Opened'), START_MS, 61);
  record(await connectScriptedDrone(stack, pilot, 'Unopened'), START_MS - HOUR_MS);
  await operator.api('/me', { method: 'PATCH', json: { units: 'imperial' } });
  await waitForFlights(pilot, 2);

  await openFlights(page, person);
  await page.getByTestId('flight').first().click();
  await expect(figure(page, 'Max altitude')).toHaveText('295 ft');
  await expect(page.getByTestId('map-scale')).toHaveText(/ ft$/);
  await page.getByRole('button', { name: 'Back' }).click();
  const isSaved = async () => {
    const syncState = await (await caches.match('/offline/sync-state.json'))?.text();
    return Boolean(navigator.serviceWorker.controller && syncState?.includes('/points'));
  };
  await expect.poll(() => page.evaluate(isSaved)).toBe(true);

  network.cut();
  await page.reload();
  await expect(page.getByText(/Offline – last synced/)).toBeVisible();
  await expect(page.getByTestId('flight')).toHaveCount(2);
  await page.getByLabel('Drone', { exact: true }).selectOption('Opened');
  await expect(page.getByTestId('flight')).toHaveCount(1);
  await page.getByTestId('flight').click();
  expect(await linePixels(page)).toHaveLength(61);
});
