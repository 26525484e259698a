import type { Order } from '@home-delivery/core';
import type { Page } from '@playwright/test';
import { TIME_ZONE } from './world';

const MINUTE = 60_000;

export const paramsOf = (order: Order) => ({ id: order.id });

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const heading = (page: Page, name: string | RegExp) =>
  page.getByRole('heading', { name, exact: true });

const clockIn = (minutes: number) =>
  new Date(Date.now() + minutes * MINUTE).toLocaleTimeString('en-GB', {
    timeZone: TIME_ZONE,
    timeStyle: 'short',
  });

/** Opening hours that begin and end so many minutes from now. */
export const hoursFromNow = (opens: number, closes: number) =>
  `${clockIn(opens)}-${clockIn(closes)}`;
