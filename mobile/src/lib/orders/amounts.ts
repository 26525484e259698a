import { HANDOVER, type Order } from '@home-delivery/core';

/** Cancelled before any money changed hands. */
export const isUncharged = ({ status, paymentMethodId, totalMinor }: Order) =>
  status === 'cancelled' && (paymentMethodId === HANDOVER || totalMinor === 0);

/** What the order costs in the end: its total, less what has come back or is on its way back. */
export const netTotalMinor = (order: Order) =>
  isUncharged(order) ? 0 : order.totalMinor - order.refundedMinor - order.refundOwedMinor;
