import { test as base, expect, type Page } from '@playwright/test';
import {
  newPerson,
  startStack,
  type FaultProxy,
  type Person,
  type Simulator,
  type Stack,
  type StackOptions,
  type User,
} from '@remote-drone/test-stack';

interface TestFixtures {
  /** An operator in an organisation that no other test uses. */
  person: Person;
  /** The same person, signed in over HTTP, for calls to the service. */
  operator: User;
  /** The pilot in command, in the same organisation. */
  pilot: User;
  /** The pilot's drone: connected, on the ground, remote operation off. */
  simulator: Simulator;
  /** What lies between the browser and the service. The simulator does not use it. */
  network: FaultProxy;
  /** Opens a page in another browser profile, which reaches the service directly. */
  openOtherBrowser: () => Promise<Page>;
}

interface WorkerFixtures {
  /** For `test.use`. A file that sets it gets a stack of its own. */
  stackOptions: StackOptions;
  stack: Stack;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  stackOptions: [{}, { scope: 'worker', option: true }],
  stack: [
    async ({ stackOptions }, use) => {
      const stack = await startStack(stackOptions);
      await use(stack);
      await stack.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  person: ({}, use) => use(newPerson()),
  operator: async ({ stack, person }, use) => use(await stack.signIn(person)),
  pilot: async ({ stack, person: { organisation } }, use) =>
    use(await stack.signIn({ name: 'Site Pilot', organisation })),

  simulator: async ({ stack, pilot }, use) => {
    const simulator = await stack.startSimulator(pilot);
    await use(simulator);
    await simulator.dispose();
  },

  network: async ({ stack }, use, testInfo) => {
    // An earlier test may have left either one down.
    for (const program of [stack.identity, stack.service]) {
      if (!program.running) await program.start();
    }
    const logStart = stack.service.output.length;
    const proxy = await stack.startProxy();
    await use(proxy);
    await proxy.close();
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('service log', { body: stack.service.output.slice(logStart) });
    }
  },
  baseURL: ({ network }, use) => use(network.url),

  page: async ({ page }, use) => {
    const uncaught: Error[] = [];
    page.on('pageerror', (error) => uncaught.push(error));
    await use(page);
    expect(uncaught, 'uncaught errors in the page').toEqual([]);
  },

  openOtherBrowser: async ({ browser, stack }, use) => {
    const pages: Page[] = [];
    await use(async () => {
      const context = await browser.newContext({ baseURL: stack.url });
      const page = await context.newPage();
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
  },
});
