import { get } from 'node:http';
import { text } from 'node:stream/consumers';
import { describe, expect, it } from 'vitest';
import { sharedDemo, startTestDemo } from './support/demo';
import { answerGatewayPage } from './support/gateway';
import { newShopper } from './support/shopper';

const demo = sharedDemo({ manual: true });

const read = async (path) => (await fetch(demo.url() + path)).text();

/** `fetch` won't send a Host header of our choosing. */
const askAs = (host, path) =>
  new Promise((resolve, reject) => {
    get(demo.url() + path, { headers: { host } }, async (response) =>
      resolve({ status: response.statusCode, body: await text(response) }),
    ).on('error', reject);
  });

async function post(path, fields) {
  const token = /name="token" value="(.*?)"/.exec(await read('/demo/stores'))[1];
  const body = new URLSearchParams({ token, ...fields });
  return fetch(demo.url() + path, { method: 'POST', body });
}

describe('the demo', () => {
  it('says that it is one, and suggests a postal code that works', async () => {
    const api = await demo.signIn('visitor');
    const { notice, examplePostalCode: postalCode } = await api.getConfig();
    expect(notice.url).toBe('/demo');
    expect((await api.geocode({ query: { postalCode } })).items).toHaveLength(1);
  });

  it('refuses a gateway that could move real money', async () => {
    const env = { PAYMENT_GATEWAY_URL: 'https://pay.invalid', PAYMENT_GATEWAY_KEY: 'key' };
    await expect(startTestDemo({ env })).rejects.toThrow('must be a loopback address');
  });

  it("shows the gateway's page on its own port", async () => {
    const shopper = await newShopper(demo);
    const { group } = await shopper.order({}, 'test-confirm');
    expect(new URL(group.actionUrl).origin).toBe(demo.url());
    expect(await answerGatewayPage(group.actionUrl, 'confirm')).toContain(
      `${demo.url()}/payment/done`,
    );
    const { paymentState } = await shopper.api.getCheckout({ params: { id: group.id } });
    expect(paymentState).toBe('paid');
  });

  it('never takes an unknown Host header for its address', async () => {
    const query = `challenge=${'a'.repeat(43)}&state=s&redirectUri=http://other.invalid/auth/done`;
    const answer = await askAs('other.invalid', `/api/auth/google/start?${query}`);
    expect(answer).toMatchObject({ status: 400, body: expect.stringContaining(demo.url()) });
    expect(await askAs('other.invalid', '/demo')).toMatchObject({ status: 403 });
  });
});

describe('the pages at /demo', () => {
  it('take a delivery through every step', async () => {
    const order = await (await newShopper(demo)).order();
    for (const action of ['accept', 'prepare', 'pick-up', 'ride', 'deliver']) {
      expect((await post('/demo', { id: order.id, action })).status).toBe(200);
    }
    await order.becomes({ status: 'delivered' });
  });

  it('reject an order, which refunds it', async () => {
    const order = await (await newShopper(demo)).order();
    await post('/demo', { id: order.id, action: 'reject' });
    await order.becomes({ status: 'cancelled', refundedMinor: order.group.totalMinor });
  });

  it("show a customer's markup as text", async () => {
    await (await newShopper(demo, '<img src=x>')).order();
    const page = await read('/demo');
    expect(page).toContain('&#60;img src=x&#62;');
    expect(page).not.toContain('<img');
  });

  it("ignore a form that didn't come from them", async () => {
    const order = await (await newShopper(demo)).order();
    const response = await post('/demo', { id: order.id, action: 'reject', token: 'guess' });
    expect(response.status).toBe(403);
    expect((await order.now()).status).toBe('placed');
  });

  it.each([
    [{ action: 'save-product', productId: 'p', price: 'free' }, 400, 'Enter the price as a number'],
    [{ action: 'accept' }, 404, 'That order was not found.'],
    [{ action: 'dance' }, 400, 'role="alert"'],
  ])('explain what is wrong with %o', async (fields, status, message) => {
    const response = await post('/demo', { id: 'missing', ...fields });
    expect(response.status).toBe(status);
    expect(await response.text()).toContain(message);
  });
});
