import http, { type IncomingMessage, type RequestOptions } from 'node:http';
import https from 'node:https';
import { type PaymentMethod, paymentMethodSchema } from '@home-delivery/core';
import { z } from 'zod';
import type { Basics } from '../context';
import { SECOND } from '../lib/time';

/** Checkout may wait for both, and together they stay under the app's own 10 seconds. */
const METHODS_TIMEOUT_MS = 2 * SECOND;
export const GATEWAY_TIMEOUT_MS = 7 * SECOND;

const MAX_ANSWER_BYTES = 256 * 1024;

const methodsAnswer = z.object({ items: z.array(paymentMethodSchema) });
const chargeAnswer = z.discriminatedUnion('state', [
  z.object({ state: z.enum(['paid', 'failed']) }),
  z.object({
    state: z.literal('action_required'),
    url: z.url({ protocol: /^https?$/ }).regex(/^[!-~]{1,8000}$/),
  }),
]);
const voidAnswer = z.object({ state: z.literal('void') });
const refundAnswer = z.object({ state: z.literal('refunded') });

interface Charge {
  customer: string;
  methodId: string;
  amountMinor: number;
  currency: string;
  returnUrl: string;
}

/** With a limit, so that a gateway gone wrong can't fill the memory. */
async function readText(response: AsyncIterable<Buffer>) {
  const chunks: Buffer[] = [];
  let length = 0;
  for await (const chunk of response) {
    length += chunk.length;
    if (length > MAX_ANSWER_BYTES) throw new Error("The gateway's answer is too long");
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

/** On Node's own client, which takes a fraction of the processor time that `fetch` does. */
async function exchangeJson(url: URL, options: RequestOptions, body?: object): Promise<unknown> {
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    const request = (url.protocol === 'https:' ? https : http).request(url, options, resolve);
    request.on('error', reject).end(body && JSON.stringify(body));
  });
  const answer = await readText(response);
  const { statusCode = 0 } = response;
  if (statusCode >= 300) throw new Error(`The gateway answered ${statusCode}`);
  return JSON.parse(answer);
}

/**
 * The operator's payment gateway, or null without one. No call throws: null means that the outcome
 * is unknown. Every call is safe to repeat, so the cure for that is to ask again.
 */
export function createGateway({ settings, log }: Basics) {
  const base = settings.PAYMENT_GATEWAY_URL?.replace(/\/$/, '');
  if (!base) return null;
  const authorization = `Bearer ${settings.PAYMENT_GATEWAY_KEY ?? ''}`;

  async function ask<Answer>(
    method: string,
    path: string,
    answer: z.ZodType<Answer>,
    body?: object,
  ) {
    try {
      const options = {
        method,
        headers: { authorization, ...(body && { 'content-type': 'application/json' }) },
        signal: AbortSignal.timeout(method === 'GET' ? METHODS_TIMEOUT_MS : GATEWAY_TIMEOUT_MS),
      };
      return answer.parse(await exchangeJson(new URL(`${base}${path}`), options, body));
    } catch (err) {
      log.warn(
        { err, call: `${method} ${path.replace(/\?.*/, '')}` },
        'no answer from the gateway',
      );
      return null;
    }
  }

  return {
    methods: async (customer: string): Promise<PaymentMethod[] | null> =>
      (await ask('GET', `/methods?customer=${customer}`, methodsAnswer))?.items ?? null,
    charge: (ref: string, charge: Charge) => ask('PUT', `/charges/${ref}`, chargeAnswer, charge),
    void: (ref: string) => ask('DELETE', `/charges/${ref}`, voidAnswer),
    refund: (ref: string, refund: { chargeRef: string; amountMinor: number }) =>
      ask('PUT', `/refunds/${ref}`, refundAnswer, refund),
  };
}
export type Gateway = NonNullable<ReturnType<typeof createGateway>>;
