import type { Page } from '@playwright/test';
import { expect } from '../fixtures';

/** Layouts that are measured, such as a map's, take a frame to learn their size and one to use it. */
const nextFrames = (page: Page) =>
  page.evaluate(async () => {
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
  });

export async function setTheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
}

export async function resize(page: Page, width: number, height: number) {
  await page.setViewportSize({ width, height });
  await nextFrames(page);
}

/** Texts and controls that cross a side of the window. Rails and maps are meant to. */
export const sidewaysOverflow = (page: Page) =>
  page.evaluate(() => {
    const pans = (element: Element | null): boolean =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' ||
        element.matches('[data-testid=map]') ||
        pans(element.parentElement));

    return [...document.querySelectorAll('[dir=auto], [tabindex="0"], input, textarea')]
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect();
        const crosses = width > 1 && (left < -1 || right > innerWidth + 1);
        return crosses && !element.closest('[aria-hidden=true]') && !pans(element);
      })
      .map((element) => element.ariaLabel ?? element.textContent);
  });
