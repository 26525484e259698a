import { startTestGateway } from '@home-delivery/demo/tests/support/gateway';
import { expect, onTestFinished, test } from 'vitest';
import { sha256 } from '../src/lib/ids';
import { answersOf, RELEASES, upgradeFrom } from './support/releases';

test.each(RELEASES)('a database of %s opens whole', async (release) => {
  const { calls } = answersOf(release);
  const server = await upgradeFrom(release);

  expect(calls.length).toBeGreaterThan(0);
  for (const { token, route, input, answer } of calls) {
    // The fixture's messages share a millisecond, and 1.0.0 left such ties to the database.
    if (route === 'exportMe') answer.messages.sort((a, b) => a.id.localeCompare(b.id));
    const reply = await server.apiWith(token)[route](input);
    expect(
      reply.bytes ? { base64: Buffer.from(reply.bytes).toString('base64') } : reply,
      route,
    ).toMatchObject(answer);
  }
});

test('a payment that 1.0.0 left pending places its lines, and its request can be sent again', async () => {
  const { time, calls } = answersOf('1.0.0');
  const { token, answer: me } = calls.find(({ route }) => route === 'exportMe');
  const gateway = await startTestGateway();
  onTestFinished(() => gateway.close());
  let lines, body;

  const server = await upgradeFrom('1.0.0', { settings: gateway.settings }, (file) => {
    const milk = file.prepare(`SELECT * FROM "Product" WHERE name = 'Whole milk'`).get();
    const { storeId } = milk;
    file
      .prepare(
        `INSERT INTO "Product" (id, storeId, name, section, priceMinor, position) VALUES ('rye', ?, 'Rye', 'Bread', 250, 999)`,
      )
      .run(storeId);
    const plain = { prescriptionRequired: false, ageRestricted: false };
    lines = [
      {
        productId: 'rye',
        name: 'Rågbröd "Äkta" \\ 🍞',
        qty: 2,
        priceMinor: 250,
        imageUrl: '/a.png',
        ...plain,
      },
      { productId: milk.id, name: milk.name, qty: 1, priceMinor: 1000, imageUrl: null, ...plain },
    ];
    const asked = lines.map(({ productId, qty, priceMinor }) => ({
      productId,
      qty,
      priceMinor,
      prescriptionIds: [],
    }));
    body = {
      paymentMethodId: 'test-ok',
      ageConfirmed: false,
      returnTo: 'web',
      stores: [{ storeId, fulfilment: 'takeaway', lines: asked }],
    };
    const draft = {
      ...{ storeId, subtotalMinor: 1500, deliveryFeeMinor: 0, tipMinor: 0, totalMinor: 1500 },
      ...{
        fulfilment: 'takeaway',
        pickupAt: null,
        prepMinutes: 15,
        addressId: null,
        address: null,
      },
      store: file.prepare('SELECT store FROM "Order" WHERE storeId = ?').pluck().get(storeId),
      lines: JSON.stringify(lines),
      photos: '[]',
    };
    const at = time.replace('Z', '+00:00');
    file
      .prepare(
        `INSERT INTO "CheckoutGroup" (id, userId, idempotencyKey, requestHash, paymentMethodId, paymentRef,
         paymentState, totalMinor, returnUrl, drafts, gatewayDueAt, createdAt)
       VALUES ('open', ?, 'key', ?, 'test-ok', 'charge-open', 'pending', 1500, 'http://localhost/', ?, ?, ?)`,
      )
      .run(me.orders[0].userId, sha256(JSON.stringify(body)), JSON.stringify([draft]), at, at);
  });
  await server.sweep();

  const group = await server
    .apiWith(token)
    .checkout({ headers: { 'idempotency-key': 'key' }, body });
  expect(group).toMatchObject({ id: 'open', paymentState: 'paid', orders: [{ note: '' }] });
  expect(group.orders[0].lines).toEqual(
    lines.map((line) => ({
      ...line,
      id: expect.any(String),
      ifMissing: 'refund',
      suppliedQty: line.qty,
      replacement: null,
      artworkUrl: null,
      taxRatePercent: null,
      choices: [],
      note: '',
    })),
  );
});

test('a refund that 1.0.0 owed keeps its reference, and is paid once', async () => {
  const { time, calls } = answersOf('1.0.0');
  const { token } = calls.find(({ route }) => route === 'exportMe');
  const gateway = await startTestGateway();
  onTestFinished(() => gateway.close());
  let order;

  const server = await upgradeFrom('1.0.0', { settings: gateway.settings }, (file) => {
    order = file
      .prepare(
        `SELECT o.id, o.totalMinor, paymentRef FROM "Order" o JOIN "CheckoutGroup" g ON g.id = groupId
         WHERE refundedMinor > 0`,
      )
      .get();
    file
      .prepare('UPDATE "Order" SET refundedMinor = 0, refundDueAt = ? WHERE id = ?')
      .run(time.replace('Z', '+00:00'), order.id);
  });
  // The old server had sent it, and stopped before it heard the answer.
  const { id, totalMinor: amountMinor, paymentRef: chargeRef } = order;
  const charge = { amountMinor: 2 * amountMinor, methodId: 'test-ok', customer: 'c' };
  await server.context.gateway.charge(chargeRef, {
    ...charge,
    currency: 'USD',
    returnUrl: server.origin,
  });
  gateway.ledger.refund({ ref: `refund-${id}`, chargeRef, amountMinor });
  const reread = () => server.apiWith(token).getOrder({ params: { id } });
  expect(await reread()).toMatchObject({ refundedMinor: 0, refundOwedMinor: amountMinor });

  await server.sweep();
  expect(gateway.ledger.refunds()).toEqual([{ ref: `refund-${id}`, chargeRef, amountMinor }]);
  expect(await reread()).toMatchObject({
    refunds: [{ amountMinor, state: 'refunded' }],
    refundedMinor: amountMinor,
  });
});

test('a void that 1.0.0 owed is sent, and the customer is told when the money is back', async () => {
  const { time, calls } = answersOf('1.0.0');
  const { token, answer: me } = calls.find(({ route }) => route === 'exportMe');
  const customer = me.orders[0].userId;
  const gateway = await startTestGateway();
  onTestFinished(() => gateway.close());

  const server = await upgradeFrom('1.0.0', { settings: gateway.settings }, (file) => {
    const at = time.replace('Z', '+00:00');
    const addFailed = file.prepare(
      `INSERT INTO "CheckoutGroup" (id, userId, paymentMethodId, paymentRef, paymentState,
         totalMinor, returnUrl, gatewayDueAt, createdAt)
       VALUES (@id, @customer, 'test-ok', 'charge-' || @id, 'failed', 1500, '', @voidDueAt, @at)`,
    );
    addFailed.run({ id: 'given-up', customer, voidDueAt: at, at });
    addFailed.run({ id: 'declined', customer, voidDueAt: null, at });
  });
  // The gateway took the money after the old server had given up on it.
  const charge = { customer, methodId: 'test-ok', amountMinor: 1500, currency: 'USD' };
  gateway.ledger.charge('charge-given-up', { ...charge, returnUrl: server.origin });
  const open = async () => (await server.apiWith(token).listOpenCheckouts()).items;
  expect(await open()).toMatchObject([{ id: 'given-up', reversal: 'pending', untold: false }]);
  expect(gateway.ledger.balanceMinor()).toBe(1500);

  await server.sweep();
  expect(gateway.calls).toEqual([{ method: 'DELETE', url: expect.stringContaining('given-up') }]);
  expect(gateway.ledger.balanceMinor()).toBe(0);
  expect(await open()).toMatchObject([{ id: 'given-up', reversal: 'done', untold: true }]);
});
