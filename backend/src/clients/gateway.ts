import { type PaymentMethod, paymentMethodSchema } from '@home-delivery/core';
import ky from 'ky';
import { z } from 'zod';
import type { Dependencies } from '../lib/dependencies';
import { SECOND } from '../lib/time';

/** Checkout may wait for both, and together they stay under the app's own 10 seconds. */
const METHODS_TIMEOUT_MS = 2 * SECOND;
export const GATEWAY_TIMEOUT_MS = 7 * SECOND;

const MAX_ANSWER_LENGTH = 256 * 1024;

const methodsAnswer = z.object({ items: z.array(paymentMethodSchema) });
const chargeAnswer = z.discriminatedUnion('state', [
  z.object({ state: z.enum(['paid', 'processing']) }),
  z.object({
    state: z.literal('failed'),
    reason: z.enum(['declined', 'cancelled']).optional().catch(undefined),
  }),
  z.object({
    state: z.literal('action_required'),
    url: z.url({ protocol: /^https?$/ }).regex(/^[!-~]{1,8000}$/),
  }),
]);
const voidAnswer = z.object({ state: z.literal('void') });
const refundAnswer = z.object({ state: z.enum(['refunded', 'processing', 'failed']) });

interface Charge {
  customer: string;
  methodId: string;
  amountMinor: number;
  currency: string;
  returnUrl: string;
}

/** With a limit, so that a gateway gone wrong can't fill the memory. */
async function readText({ body }: Response, signal: AbortSignal) {
  let text = '';
  for await (const part of body?.pipeThrough(new TextDecoderStream(), { signal }) ?? []) {
    text += part;
    if (text.length > MAX_ANSWER_LENGTH) throw new Error("The gateway's answer is too long");
  }
  return text;
}

type Read<Answer> = (response: Response, text: string) => Answer;

function assertOk({ ok, status }: Response) {
  if (!ok) throw new Error(`The gateway answered ${status}`);
}

const json =
  <Answer>(schema: z.ZodType<Answer>): Read<Answer> =>
  (response, text) => {
    assertOk(response);
    return schema.parse(JSON.parse(text));
  };

const deletion: Read<true> = (response) => {
  if (response.status !== 404) assertOk(response);
  return true;
};

/**
 * The operator's payment gateway, or null without one. No call throws: null means that the outcome
 * is unknown. Every call is safe to repeat, so the caller asks again.
 */
export function createGateway({ settings, log }: Dependencies) {
  if (!settings.PAYMENT_GATEWAY_URL) return null;
  const http = ky.create({
    prefixUrl: settings.PAYMENT_GATEWAY_URL,
    headers: { authorization: `Bearer ${settings.PAYMENT_GATEWAY_KEY ?? ''}` },
    redirect: 'error',
    retry: 0,
    // ky's own time limit ends with the headers, and its errors would put the request in the log.
    timeout: false,
    throwHttpErrors: false,
  });

  async function ask<Answer>(
    method: string,
    path: string,
    read: Read<Answer>,
    body?: object,
    withinMs = Infinity,
  ) {
    const limitMs = method === 'GET' ? METHODS_TIMEOUT_MS : GATEWAY_TIMEOUT_MS;
    const signal = AbortSignal.timeout(Math.floor(Math.min(limitMs, withinMs)));
    try {
      const response = await http(path, { method, json: body, signal });
      return read(response, await readText(response, signal));
    } catch (err) {
      const call = `${method} /${path.replace(/\?.*|(?<=^customers)\/.*/, '')}`;
      log.warn({ err, call }, 'no answer from the gateway');
      return null;
    }
  }

  return {
    methods: async (customer: string): Promise<PaymentMethod[] | null> =>
      (await ask('GET', `methods?customer=${customer}`, json(methodsAnswer)))?.items ?? null,
    charge: (ref: string, charge: Charge, withinMs?: number) =>
      ask('PUT', `charges/${ref}`, json(chargeAnswer), charge, withinMs),
    void: (ref: string) => ask('DELETE', `charges/${ref}`, json(voidAnswer)),
    refund: (ref: string, refund: { chargeRef: string; amountMinor: number }) =>
      ask('PUT', `refunds/${ref}`, json(refundAnswer), refund),
    /** True once the gateway holds nothing of this customer's, such as saved cards. */
    deleteCustomer: (customer: string) => ask('DELETE', `customers/${customer}`, deletion),
  };
}
export type Gateway = NonNullable<ReturnType<typeof createGateway>>;
