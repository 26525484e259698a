import { appendFileSync } from 'node:fs';
import { join } from 'node:path';
import { scratchFolder } from '@home-delivery/backend/tests/support/files';
import ky from 'ky';
import { describe, expect, it, onTestFinished } from 'vitest';
import { answerGatewayPage, startTestGateway } from './support/gateway';

const RETURN_URL = 'http://localhost/payment/done';

async function start(options = {}) {
  const gateway = await startTestGateway(options);
  onTestFinished(gateway.close);
  const headers = { authorization: `Bearer ${gateway.settings.PAYMENT_GATEWAY_KEY}` };
  const http = ky.create({ prefixUrl: gateway.url, headers, retry: 0 });
  const order = { customer: 'c1', amountMinor: 1250, currency: 'USD', returnUrl: RETURN_URL };
  return {
    ...gateway,
    charge: (ref, methodId = 'test-ok') =>
      http.put(`charges/${ref}`, { json: { ...order, methodId } }).json(),
    cancel: (ref) => http.delete(`charges/${ref}`).json(),
    refund: (ref, chargeRef, amountMinor) =>
      http.put(`refunds/${ref}`, { json: { chargeRef, amountMinor } }).json(),
  };
}

describe('the stand-in gateway', () => {
  it('takes money once, however often it is asked', async () => {
    const { charge, ledger } = await start();
    expect(await charge('a')).toEqual({ state: 'paid' });
    expect(await charge('a')).toEqual({ state: 'paid' });
    expect(await charge('b', 'test-declined')).toEqual({ state: 'failed' });
    expect(ledger.balanceMinor()).toBe(1250);
  });

  it('refuses a caller without its key', async () => {
    const { url } = await start();
    expect((await fetch(`${url}/methods`)).status).toBe(401);
  });

  it.each([
    ['confirm', 'paid'],
    ['cancel', 'failed'],
  ])('settles a charge when the customer presses %s on its page', async (answer, state) => {
    const { charge } = await start();
    const { url } = await charge('a', 'test-confirm');
    expect(await ky(url).text()).toContain('$12.50');
    expect(await answerGatewayPage(url, answer)).toBe(RETURN_URL);
    expect(await charge('a', 'test-confirm')).toEqual({ state });
  });

  it('never charges a voided reference, also when the charge comes late', async () => {
    const gateway = await start();
    gateway.misbehave('late', { times: 1 });
    await expect(gateway.charge('a')).rejects.toThrow();
    expect(await gateway.cancel('a')).toEqual({ state: 'void' });
    await gateway.deliverLateCalls();
    expect(gateway.ledger.charges()).toMatchObject([{ ref: 'a', state: 'void' }]);
    expect(await gateway.charge('a')).toEqual({ state: 'failed' });
  });

  it.each([
    ['down', 0],
    ['drop-reply', 1250],
  ])('gives no answer when set to %s', async (fault, takenMinor) => {
    const { misbehave, charge, ledger } = await start();
    misbehave(fault);
    await expect(charge('a')).rejects.toThrow();
    expect(ledger.balanceMinor()).toBe(takenMinor);
  });

  it('refunds after a crash, once, and never more than it took', async () => {
    const ledgerFile = join(scratchFolder(), 'ledger.jsonl');
    await (await start({ ledgerFile })).charge('a');
    appendFileSync(ledgerFile, '\n{"charge":{"re');

    const { refund, ledger } = await start({ ledgerFile });
    expect(await refund('r1', 'a', 1000)).toEqual({ state: 'refunded' });
    expect(await refund('r1', 'a', 1000)).toEqual({ state: 'refunded' });
    await expect(refund('r2', 'a', 251)).rejects.toThrow('422');
    expect(ledger.balanceMinor()).toBe(250);
  });
});
