import { HANDOVER, type Order, refundTotal } from '@home-delivery/core';

/** Cancelled before any money changed hands. */
export const isUncharged = ({ status, paymentMethodId, totalMinor }: Order) =>
  status === 'cancelled' && (paymentMethodId === HANDOVER || totalMinor === 0);

/** What came off an order's total before it was paid for at handover. */
export const deductedMinor = ({ refunds }: Order) => refundTotal(refunds, ['deducted']);

/** What the order costs in the end: its total, less what came off or is coming back. */
export const netTotalMinor = (order: Order) =>
  isUncharged(order)
    ? 0
    : order.totalMinor - deductedMinor(order) - order.refundedMinor - order.refundOwedMinor;
