import type { Page } from '@playwright/test';
import { expect, test as base } from '../fixtures';
import { button } from '../locators';
import { createWorld, type World } from '../world';
import { stageTown, type Town } from './town';

/** What a visitor does at each stop: check it, or take its picture. */
type Look = (stop: string) => Promise<void>;

/** `stop` waits for a text that only the loaded screen has, and then lets the visitor look. */
export type Walk = (tour: ReturnType<typeof guide> & { world: World; town: Town }) => Promise<void>;

export function guide(page: Page, look: Look) {
  const dialog = page.getByRole('dialog');
  const skeletons = page.getByRole('progressbar', { name: 'Loading' });

  async function stop(name: string, landmark: string | RegExp) {
    await expect(page.getByText(landmark).filter({ visible: true }).first()).toBeVisible();
    await expect(skeletons).toHaveCount(0);
    await base.step(name, () => look(name));
  }

  /** For a screen that is kept from loading. */
  async function stopAtSkeleton(name: string) {
    await expect(skeletons.first()).toBeVisible();
    await base.step(name, () => look(name));
  }

  async function visit(url: string, name: string, landmark: string | RegExp) {
    await page.goto(url);
    await stop(name, landmark);
  }

  async function sheet(opener: string | RegExp, name: string, landmark: string | RegExp) {
    await button(page, opener).first().click();
    await expect(dialog.getByText(landmark).first()).toBeVisible();
    await stop(name, landmark);
    await page.keyboard.press('Escape');
    await expect(dialog).toHaveCount(0);
  }

  return { page, stop, stopAtSkeleton, visit, sheet };
}

/** A server with the demo town, where orders stay in the state that they are put in. */
export const test = base.extend<object, { town: Town }>({
  serverOptions: [{ flags: ['--manual'] }, { scope: 'worker', option: true }],
  town: [
    async ({ server }, use) => use(await stageTown(createWorld(server))),
    { scope: 'worker', timeout: 120_000 },
  ],
});
