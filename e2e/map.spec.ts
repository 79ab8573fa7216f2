import type { Page } from '@playwright/test';
import { connectScriptedDrone } from '@remote-drone/test-stack';
import { centreOf, expectCentredOn, linePixels } from './mapGeometry';
import { expect, expectAccessible, openSignedIn, test as base } from './support';

/** A drone that repeats its readings ten times a second. `report` changes them. */
const test = base.extend({
  drone: async ({ stack, pilot }, use) => {
    const drone = await connectScriptedDrone(stack, pilot);
    const readings = {};
    const beat = setInterval(() => drone.send(readings), 100);
    await use({ id: drone.id, report: (changes) => Object.assign(readings, changes) });
    clearInterval(beat);
  },
});

async function watch(page: Page, person) {
  await openSignedIn(page, person);
  await page.getByText('Survey One').click();
  return page.getByTestId('drone-marker');
}

const gridOf = (page: Page) => page.getByTestId('map-grid').getAttribute('d');

test('the drone turns the short way across north and south', async ({ page, person, drone }) => {
  const marker = await watch(page, person);
  const drawnDegrees = () =>
    marker.evaluate((element) => {
      const { a, b } = new DOMMatrix(getComputedStyle(element).transform);
      return (Math.round((Math.atan2(b, a) * 180) / Math.PI) + 360) % 360;
    });

  for (const [heading, shown] of [
    [359, 359],
    [1, 1],
    [179, 179],
    [-179, 181],
    [-90, 270],
    [359.6, 0],
  ]) {
    drone.report({ heading });
    await expect(marker).toHaveAccessibleName(`Drone, heading ${shown}°`);
    // Read at once: an icon that was swinging round would not be there yet.
    expect(await drawnDegrees()).toBe(shown);
    await expect(page.getByTestId('reading-heading')).toContainText(new RegExp(`(^|\\D)${shown}°`));
  }
});

test('without a fix the map neither jumps nor draws', async ({ page, person, drone }) => {
  drone.report({ lat: 0, lon: 0 });
  const marker = await watch(page, person);
  await expect(page.getByText('No GPS fix').first()).toBeVisible();
  await expect(marker).toHaveCount(0);

  drone.report({ lat: 46.02, lon: 7.75 });
  await expectCentredOn(page.getByTestId('home-marker'), await centreOf(marker));
  drone.report({ lat: 500, lon: 500 });
  await expect(marker).toHaveAccessibleName(/last known position/);
  await expect(page.getByText('No GPS fix').first()).toBeVisible();
  await expect(marker).toBeInViewport();
  await expectCentredOn(page.getByTestId('home-marker'), await centreOf(marker));

  drone.report({ lat: 46.0201, lon: 7.75 });
  await expect.poll(() => linePixels(page)).toHaveLength(2);
  const [from, to] = await linePixels(page);
  expect(from.y - to.y).toBeCloseTo(26.8, 0);
});

test('the map follows over the antimeridian, lets go when dragged, and recentres', async ({
  page,
  person,
  drone,
}) => {
  drone.report({ lat: -16.8, lon: 179.9995, homeLat: -16.8, homeLon: 179.9995 });
  const marker = await watch(page, person);
  await expect(marker).toHaveAccessibleName('Drone, heading 0°');
  await expect(page.getByRole('region', { name: 'Map' })).toBeVisible();
  const middle = await centreOf(marker);
  const firstGrid = await gridOf(page);

  drone.report({ lon: -179.9995 });
  await expectCentredOn(page.getByTestId('home-marker'), { x: middle.x - 186.4, y: middle.y });
  await expectCentredOn(marker, middle);
  expect(await gridOf(page)).not.toBe(firstGrid);
  await expect.poll(() => linePixels(page)).toHaveLength(2);
  await expectCentredOn(marker, (await linePixels(page))[1]);

  await page.mouse.move(middle.x, middle.y);
  await page.mouse.down();
  await page.mouse.move(middle.x + 60, middle.y + 40, { steps: 4 });
  await expectCentredOn(marker, { x: middle.x + 60, y: middle.y + 40 });
  await page.mouse.up();
  drone.report({ lon: -179.99 });
  await expect(marker).not.toBeInViewport();
  await expectAccessible(page);

  const recentre = page.getByRole('button', { name: 'Recentre on the drone' });
  await recentre.click();
  await expectCentredOn(marker, middle);
  await page.mouse.click(middle.x, middle.y);
  for (const key of ['ArrowUp', 'ArrowLeft', 'Space']) await page.keyboard.press(key);
  await expect(recentre).toBeHidden();

  await page.mouse.wheel(0, 50);
  await expect(recentre).toBeVisible();
});

test('a browser without WebGL still shows the drone and flies it', async ({
  page,
  person,
  simulator,
}) => {
  await page.addInitScript(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function (kind, ...rest) {
      return kind.includes('webgl') ? null : getContext.call(this, kind, ...rest);
    };
  });
  await Promise.all([openSignedIn(page, person), simulator.hover()]);
  await page.goto(`/drones/${simulator.droneId}`);
  await expect(page.getByText('Basic map: no pan or zoom')).toBeVisible();
  await expect(page.getByTestId('drone-marker')).toBeInViewport();

  await page.getByRole('button', { name: 'Take control' }).click();
  await expect(page.getByTestId('pilot')).toContainText('You are flying');
  await page.keyboard.down('ArrowUp');
  await expect.poll(async () => (await simulator.state()).sticks.pitch).toBeGreaterThan(0);
  await expect.poll(async () => (await linePixels(page)).length).toBeGreaterThan(1);
});
