import { MINUTE, type StatusReport } from '@home-delivery/core';
import { z } from 'zod';
import type { CounterParts } from './parts';

export const DELAY_MINUTES = 15;

const number = (error: string) =>
  z
    .string(error)
    .regex(/^\d{1,9}(\.\d{1,4})?$/, error)
    .transform(Number);

const count = number('Enter how many as a number.');

/** Every form on the pages, by what it does. `id` is an order's, or else a store's. */
export const formSchema = z.intersection(
  z.object({ id: z.string().min(1) }),
  z.discriminatedUnion('action', [
    z.object({ action: z.enum(['accept', 'prepare', 'set-out', 'reject', 'delay']) }),
    z.object({ action: z.enum(['pick-up', 'ride', 'deliver', 'close', 'reopen']) }),
    z.object({ action: z.literal('hand-over'), code: z.string() }),
    z.object({ action: z.literal('say'), text: z.string() }),
    z.object({
      action: z.literal('revise'),
      status: z.enum(['accepted', 'preparing']),
      minutes: number('Enter the minutes as a number.'),
    }),
    z.object({
      action: z.literal('short'),
      lineId: z.string(),
      supplied: count,
      replacementId: z.string().optional(),
      replacementQty: count.default(1),
    }),
    z.object({
      action: z.literal('refund'),
      ref: z.string(),
      amount: number('Enter the amount as a number, such as 4.50.'),
      reason: z.string(),
    }),
    z.object({ action: z.enum(['not-delivered', 'not-collected']), reason: z.string() }),
    z.object({
      action: z.literal('save-product'),
      productId: z.string(),
      price: number('Enter the price as a number, such as 4.50.'),
      inStock: z.string().optional(),
    }),
  ]),
);
type Form = z.output<typeof formSchema>;
export type Action = Form['action'];

export const CONFIRMATIONS: Record<Action, string> = {
  accept: 'The order was accepted.',
  reject: 'The order was rejected.',
  prepare: 'The order is being prepared.',
  'set-out': 'The order is ready for pickup.',
  revise: 'The customer has the new ready time. It is never before a booked slot.',
  delay: 'The customer was told of the delay.',
  'hand-over': 'The code is right. The order was collected.',
  'pick-up': 'The agent has the order.',
  ride: 'The agent is halfway there.',
  deliver: 'The order was delivered.',
  say: 'The message was sent.',
  short: 'The customer was told of the shortage.',
  refund: 'The refund was recorded.',
  'not-delivered': 'The order was closed as not delivered.',
  'not-collected': 'The order was closed as not collected.',
  close: 'The store is closed.',
  reopen: 'The store keeps its usual hours again.',
  'save-product': 'The product was saved.',
};

/** Does what a form asks, with the partner API's own calls. */
export async function perform(
  { storeApi, deliveryApi, agent, currency }: CounterParts,
  form: Form,
) {
  const params = { id: form.id };
  const report = (body: StatusReport) => storeApi.reportStatus({ params, body });
  const toMinor = (amount: number) => Math.round(amount * 10 ** currency.currencyDigits);
  const delivery = () => deliveryApi.getPartnerOrder({ params });

  switch (form.action) {
    case 'accept':
      return report({ status: 'accepted' });
    case 'reject':
      return report({ status: 'cancelled', reason: "We're too busy to take this order." });
    case 'prepare':
      return report({ status: 'preparing' });
    case 'set-out':
      return report({ status: 'ready' });
    case 'revise':
      return report({ status: form.status, readyInMinutes: form.minutes });
    case 'delay': {
      const { status, readyAt } = await storeApi.getPartnerOrder({ params });
      const minutesLeft = Math.max(0, (Date.parse(readyAt ?? '') - Date.now()) / MINUTE);
      return report({
        status: status === 'accepted' ? status : 'preparing',
        readyInMinutes: Math.round(minutesLeft) + DELAY_MINUTES,
      });
    }
    case 'hand-over':
      return report({ status: 'collected', pickupCode: form.code });
    case 'pick-up':
      return agent.pickUp(await delivery());
    case 'ride':
      return agent.reportPosition(await delivery(), 0.5);
    case 'deliver':
      return agent.deliver(await delivery());
    case 'say':
      return agent.say(await delivery(), form.text);
    case 'short': {
      const { lineId, supplied, replacementId: productId, replacementQty: qty } = form;
      const line = {
        lineId,
        suppliedQty: supplied,
        replacement: productId ? { productId, qty } : null,
      };
      return storeApi.reportShortages({ params, body: { lines: [line] } });
    }
    case 'refund':
      return storeApi.putRefund({
        params: { ...params, ref: form.ref },
        body: { amountMinor: toMinor(form.amount), reason: form.reason },
      });
    case 'not-delivered':
      return deliveryApi.reportFailedHandover({ params, body: { reason: form.reason } });
    case 'not-collected':
      return storeApi.reportFailedHandover({ params, body: { reason: form.reason } });
    case 'close':
    case 'reopen':
      return storeApi.putStore({ params, body: { paused: form.action === 'close' } });
    case 'save-product': {
      const priceMinor = toMinor(form.price);
      const item = { id: form.productId, priceMinor, inStock: form.inStock !== undefined };
      return storeApi.putProducts({ params, body: { items: [item] } });
    }
  }
}
