import { setTimeout as sleep } from 'node:timers/promises';
import { buildGateway, type GatewayOptions } from '../../stand-ins/gateway/gateway';

export const GATEWAY_FAULTS = ['slow', 'down', 'nonsense', 'drop-reply', 'late'] as const;
type GatewayFault = (typeof GATEWAY_FAULTS)[number];

/**
 * The stand-in gateway on a loopback port, with switches that make it misbehave:
 * - `slow` waits `delayMs` and then works;
 * - `down` drops the connection and does nothing;
 * - `nonsense` does the work, and answers 200 with something outside the contract;
 * - `drop-reply` does the work, and drops the connection;
 * - `late` drops the connection, and does the work at `deliverLateCalls()`.
 * `GET /methods` is spared unless `methodsToo`, so that a checkout gets as far as the charge.
 */
export async function startTestGateway(options?: GatewayOptions) {
  const { app, listen } = buildGateway(options);
  const calls: { method: string; url: string }[] = [];
  const lateCalls: (() => Promise<unknown>)[] = [];
  const faultOf = new WeakMap<object, GatewayFault>();
  let trouble: { fault: GatewayFault; times: number; delayMs: number; methodsToo: boolean } | null;

  app.addHook('preHandler', async (request, reply) => {
    const { method, url, headers, body } = request;
    if (url.startsWith('/demo') || headers['x-late']) return;
    calls.push({ method, url });
    if (!trouble?.times || (method === 'GET' && !trouble.methodsToo)) return;

    const { fault, delayMs } = trouble;
    trouble.times -= 1;
    faultOf.set(request, fault);
    if (fault === 'slow') await sleep(delayMs, undefined, { ref: false });
    if (fault === 'late') {
      const late = { authorization: headers.authorization, 'x-late': 'yes' };
      lateCalls.push(() =>
        app.inject({ method: method as 'PUT', url, headers: late, body: body as object }),
      );
    }
    if (fault === 'down' || fault === 'late') reply.hijack().raw.destroy();
  });
  app.addHook('onSend', async (request, reply, payload) => {
    if (faultOf.get(request) === 'drop-reply') reply.raw.destroy();
    return faultOf.get(request) === 'nonsense' ? '{"state":"perhaps"}' : payload;
  });

  return {
    ...(await listen()),
    /** Every call that the backend has made, in order. */
    calls,
    misbehave(fault: GatewayFault, { times = Infinity, delayMs = 300, methodsToo = false } = {}) {
      trouble = { fault, times, delayMs, methodsToo };
    },
    recover() {
      trouble = null;
    },
    async deliverLateCalls() {
      for (const call of lateCalls.splice(0)) await call();
    },
  };
}
export type TestGateway = Awaited<ReturnType<typeof startTestGateway>>;

/** Presses a button on the gateway's page, and returns where the customer is sent next. */
export async function answerGatewayPage(actionUrl: string, answer: 'confirm' | 'cancel') {
  const body = new URLSearchParams({ answer });
  const response = await fetch(actionUrl, { method: 'POST', body, redirect: 'manual' });
  return response.headers.get('location');
}
