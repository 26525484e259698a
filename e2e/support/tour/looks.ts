import type { Page } from '@playwright/test';
import { expect } from '../fixtures';

/** Layouts that are measured, such as a map's, take a frame to learn their size and one to use it. */
const nextFrames = (page: Page) =>
  page.evaluate(async () => {
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
  });

export async function setTheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('html')).toHaveCSS('color-scheme', new RegExp(colorScheme));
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

/** Sets the browser's own font size, as a reader does in its settings. */
export async function scaleText(page: Page, scale: number) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
  await expect(page.locator('html')).toHaveCSS('font-size', `${16 * scale}px`);
  await nextFrames(page);
}

/** Words that a line's end cuts in two, apart from those too long for any phone's line. */
export const brokenWords = (page: Page) =>
  page.evaluate(() => {
    const broken: string[] = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    for (let text = texts.nextNode(); text; text = texts.nextNode()) {
      if (text.parentElement.closest('[aria-hidden=true], svg')) continue;
      for (const { 0: word, index } of text.textContent.matchAll(/\b\w{2,14}\b/g)) {
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        const lines = new Set([...range.getClientRects()].map(({ top }) => top));
        if (lines.size > 1) broken.push(word);
      }
    }
    return broken;
  });
