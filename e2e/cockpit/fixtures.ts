import type { Page } from '@playwright/test';
import {
  authorize,
  newPerson,
  request,
  type Person,
  type Simulator,
  type User,
} from '@remote-drone/test-stack';
import { expect, test as base } from '../support';
import { openDrone } from './cockpit';
import { startScriptedDrone } from './scriptedDrone';

/** Gives the browser the cookie of a real sign-in, without the three page loads of the form. */
export async function openDroneAs(page: Page, person: Person, drone: { droneId: string }) {
  const origin = new URL((await page.request.get('/api/health')).url()).origin;
  const api = (path, options) => request(`${origin}/api${path}`, options);
  const form = await authorize(api, person, `${origin}/signed-in`);
  await expect(await page.request.post('/api/auth/token', { form, headers: { origin } })).toBeOK();
  await page.addInitScript(() => localStorage.setItem('remote-drone.sign-in', 'open'));
  await openDrone(page, drone);
}

/** A take-off lasts ten seconds, so these tests share one drone, and each leaves it in the air. */
export const test = base
  .extend<{ live: Page }, { site: { pilot: User; simulator: Simulator } }>({
    site: [
      async ({ stack }, use) => {
        const pilot = await stack.signIn({ name: 'Site Pilot' });
        const simulator = await stack.startSimulator(pilot);
        await simulator.hover();
        await use({ pilot, simulator });
      },
      { scope: 'worker', timeout: 90_000 },
    ],
    person: ({ site }, use) => use(newPerson({ organisation: site.pilot.organisation })),
    simulator: async ({ site: { simulator } }, use) => {
      for (const action of ['reclaim', 'allow', 'resume-telemetry', 'enable'] as const) {
        await simulator.act(action);
      }
      await simulator.act('battery', { pct: 100 });
      await use(simulator);
    },

    /** Drone Live for the hovering drone. */
    live: async ({ page, person, simulator }, use) => {
      await openDroneAs(page, person, simulator);
      await use(page);
    },
  })
  .extend({
    /** A drone that says what the test tells it to, open in the page. */
    scripted: async ({ stack, pilot, page, person }, use) => {
      const drone = await startScriptedDrone(stack, pilot);
      await openDroneAs(page, person, drone);
      await use(drone);
      drone.stop();
    },
  });
