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
      artworkUrl: null,
      choices: [],
      note: '',
    })),
  );
});
