import type { Order } from '@home-delivery/core';
import type { Page } from '@playwright/test';

export const paramsOf = (order: Order) => ({ id: order.id });

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const heading = (page: Page, name: string | RegExp) =>
  page.getByRole('heading', { name, exact: true });
