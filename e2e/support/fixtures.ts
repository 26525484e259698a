import { fileURLToPath } from 'node:url';
import { test as base, expect, type Page } from '@playwright/test';
import { violationsOn } from './axe';
import { type DemoServer, type ServerOptions, startDemoServer } from './demo-server';
import { dateClicksApart } from './taps';
import { createWorld, type Customer, type World } from './world';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** The next page that loads is signed in. Only the next, so that a test can sign out and reload. */
export async function signIn(page: Page, { token }: { token: string }) {
  await page.addInitScript((token) => {
    if (!location.protocol.startsWith('http') || localStorage.getItem(`used:${token}`)) return;
    localStorage.setItem(`used:${token}`, 'yes');
    localStorage.setItem('session-token', token);
  }, token);
}

/** Waits until a reload would work with no network. Needs `serviceWorkers: 'allow'`. */
export async function waitForOfflineShell(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}

/** For a state that the tour in `accessibility.spec.ts` does not reach. */
export const expectAccessible = async (page: Page) => expect(await violationsOn(page)).toEqual([]);

interface TestFixtures {
  world: World;
  /** A new customer with a complete profile and no address, signed in on `page`. */
  customer: Customer;
  pageErrors: Error[];
  /** Leaves clicks their real times, for tests of double taps. */
  hurried: boolean;
}

interface WorkerFixtures {
  /** For another kind of server: `test.use({ serverOptions })` at the top of a file. */
  serverOptions: ServerOptions;
  server: DemoServer;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  serverOptions: [{}, { scope: 'worker', option: true }],
  server: [
    async ({ serverOptions }, use) => {
      const server = await startDemoServer(ROOT, serverOptions);
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  hurried: [false, { option: true }],
  async context({ context, hurried }, use) {
    if (!hurried) await context.addInitScript(dateClicksApart);
    await use(context);
  },
  baseURL: ({ server }, use) => use(server.origin),
  world: ({ server }, use) => use(createWorld(server)),
  async customer({ world, page }, use) {
    const customer = await world.customer();
    await signIn(page, customer);
    await use(customer);
  },
  pageErrors: [
    async ({ context }, use) => {
      const errors: Error[] = [];
      context.on('weberror', (failure) => errors.push(failure.error()));
      await use(errors);
      expect(errors, 'uncaught errors in the page').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
