import { fileURLToPath } from 'node:url';
import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { type DemoServer, type ServerOptions, startDemoServer } from './demo-server';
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

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Pins overlap where stores do. WCAG 2.5.8 excepts them: the place is essential, and a list exists. */
const isCrowdedPin = (rule: string, html: string) =>
  rule === 'target-size' && html.includes('data-testid="pin"');

/** What axe finds against WCAG 2.2 AA, or against these of its rules alone. */
export async function violationsOn(page: Page, rules?: string[]) {
  // With no frames to merge, axe needn't open a second page for each run.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await (rules ? axe.withRules(rules) : axe.withTags(WCAG_22_AA)).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes
      .filter((node) => !isCrowdedPin(id, node.html))
      .map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 300)}`),
  );
}

/** For a state that the tour in `accessibility.spec.ts` does not reach. */
export const expectAccessible = async (page: Page) => expect(await violationsOn(page)).toEqual([]);

interface TestFixtures {
  world: World;
  /** A new customer with a complete profile and no address, signed in on `page`. */
  customer: Customer;
  pageErrors: Error[];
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
