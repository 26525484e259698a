import { MINUTE, type StatusReport } from '@home-delivery/core';
import { z } from 'zod';
import type { CounterParts } from './parts';

export const DELAY_MINUTES = 15;

const number = (error: string) =>
  z
    .string(error)
    .regex(/^\d{1,9}(\.\d{1,4})?$/, error)
    .transform(Number);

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
    case 'close':
    case 'reopen':
      return storeApi.putStore({ params, body: { paused: form.action === 'close' } });
    case 'save-product': {
      const priceMinor = Math.round(form.price * 10 ** currency.currencyDigits);
      const item = { id: form.productId, priceMinor, inStock: form.inStock !== undefined };
      return storeApi.putProducts({ params, body: { items: [item] } });
    }
  }
}
