import { MINUTE } from '@home-delivery/core';
import type { Page } from '@playwright/test';

const INSTANT = /\d{4}-\d\d-\d\dT[\d:.]+Z/g;

/** Has every time in the page's lists of orders lie this many minutes earlier. */
export function backdateOrders(page: Page, minutes: number) {
  const earlier = (at: string) => new Date(Date.parse(at) - minutes * MINUTE).toISOString();
  return page.route('**/api/orders?*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.text()).replace(INSTANT, earlier) });
  });
}
