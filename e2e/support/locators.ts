import type { Page } from '@playwright/test';

// A text must be the whole name. A pattern may match a part of it.
export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const heading = (page: Page, name: string | RegExp) =>
  page.getByRole('heading', { name, exact: true });

export const field = (page: Page, name: string) => page.getByRole('textbox', { name });

/** Text on the page in front. The pages under it stay in the document, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });
