import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Point } from '@home-delivery/core';
import type { BrowserContext, Locator, Page } from '@playwright/test';
import type { DemoServer } from './demo-server';
import { button } from './locators';

export const pinMap = (page: Page) => page.getByRole('group', { name: 'The pin of this address' });

export const pinQuestion = (page: Page) =>
  page.getByRole('dialog', { name: 'Is the pin on your door?' });

/** Saves an address whose pin is in doubt, and leaves the pin where it is. */
export async function saveWithPin(page: Page) {
  await button(page, 'Save address').click();
  await button(page, 'Save this pin').click();
}

export const suggestions = (page: Page) =>
  page.getByRole('group', { name: 'Suggested addresses' }).getByRole('button');

export async function standAt(context: BrowserContext, { lat, lng }: Point, accuracy = 12) {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: lat, longitude: lng, accuracy });
}

export async function middleOf(target: Locator) {
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export async function drag(page: Page, target: Locator, right: number, down = 0) {
  const { x, y } = await middleOf(target);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + right, y + down, { steps: 10 });
  await page.mouse.up();
}

/** Runs an operator's import of a file with this content. */
export async function importFile(server: DemoServer, kind: string, name: string, content: string) {
  const file = join(server.data, name);
  await writeFile(file, content);
  await server.cli('import', kind, file);
}
