import type { Page } from '@playwright/test';
import { newPerson, type Person, type Simulator, type User } from '@remote-drone/test-stack';
import { giveSignInCookie, test as base } from '../support';
import { openDrone } from './cockpit';
import { startScriptedDrone } from './scriptedDrone';

export async function openDroneAs(page: Page, person: Person, drone: { droneId: string }) {
  await giveSignInCookie(page, person);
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
