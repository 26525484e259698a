import { existsSync, readFileSync } from 'node:fs';
import { exchange } from '@home-delivery/backend/tests/faults/support/operations';
import { showFigures, sized, timed, times } from '@home-delivery/backend/tests/faults/support/run';
import { CENTRE, storeInput } from '@home-delivery/backend/tests/support/catalog';
import { postgresUrl } from '@home-delivery/backend/tests/support/databases';
import {
  addressAt,
  at,
  blankImage,
  connectSocket,
} from '@home-delivery/backend/tests/support/orders';
import { addCustomer, STORE_KEY } from '@home-delivery/backend/tests/support/server';
import { expect, test } from 'vitest';
import { newDeployment } from './support/deployment';

const MEGABYTE = 1024 * 1024;
const HEAP_MEGABYTES = 256;

const line = (given = {}, id = 'p') => ({ productId: id, qty: 1, priceMinor: 100, ...given });
const basket = (lines = [line()], storeId = 's') => ({ storeId, fulfilment: 'takeaway', lines });
const cart = (stores, given = {}) => ({ paymentMethodId: 'test-ok', stores, ...given });
const repeated = (count, item) => Array(count).fill(item);

const ofCart = (body, expected) => ['POST /checkout/quote', body, expected];

/** Requests that are past a limit, each with its status or the field that its 400 must name. */
const tooMuch = async () => ({
  'a large body': ['PUT /me', { name: 'a'.repeat(2 * MEGABYTE) }, 413],
  'a large catalogue call': ['PUT /partner/stores/s/products', Buffer.alloc(17 * MEGABYTE), 413],
  'a large photo': ['POST /prescriptions', Buffer.alloc(10 * MEGABYTE + 1), 413],
  'a photo of 64 megapixels': [
    'POST /prescriptions',
    await blankImage(8000, 8000).png({ palette: false }).toBuffer(),
    413,
  ],
  'deep nesting': ['PUT /me', Buffer.from(`{"name":${'['.repeat(4e5)}${']'.repeat(4e5)}}`), 'name'],
  'a long name': ['PUT /me', { name: 'a'.repeat(101) }, 'name'],
  'a long note': ['POST /addresses', { ...addressAt(1), notes: 'a'.repeat(201) }, 'notes'],
  'a long review': ['POST /orders/o/review', { stars: 5, text: 'a'.repeat(501) }, 'text'],
  'a long id': [`GET /orders/${'a'.repeat(500)}`, undefined, 'id'],
  'a long page': ['GET /orders?limit=101', undefined, 'limit'],
  'a long list': [
    'POST /search/list',
    { ...CENTRE, mode: 'delivery', wanted: repeated(31, 'milk') },
    'wanted',
  ],
  '21 stores': ofCart(cart(repeated(21, basket())), 'stores'),
  '101 lines': ofCart(cart([basket(repeated(101, line()))]), 'stores/0/lines'),
  '21 of one product': ofCart(cart([basket([line({ qty: 21 })])]), 'stores/0/lines/0/qty'),
  'a huge price': ofCart(
    cart([basket([line({ priceMinor: 1e8 + 1 })])]),
    'stores/0/lines/0/priceMinor',
  ),
  'a huge total': ofCart(
    cart([basket(times(2, (id) => line({ qty: 20, priceMinor: 1e8 }, `x${id}`)))]),
    'stores',
  ),
  'a megabyte of empty stores': ofCart(cart(repeated(340_000, {})), 'stores'),
  'millions of products': ['PUT /partner/stores/s/products', { items: repeated(7e6, 0) }, 'items'],
});

function peakMegabytes(pid: number) {
  const file = `/proc/${pid}/status`;
  return existsSync(file)
    ? Math.round(/VmHWM:\s*(\d+)/.exec(readFileSync(file, 'utf8'))[1] / 1024)
    : null;
}

// No limit depends on the database.
test.skipIf(postgresUrl)(
  `past each limit comes a clear refusal, within a heap of ${HEAP_MEGABYTES} MB`,
  async () => {
    const deployment = await newDeployment();
    const server = await deployment.start({
      NODE_OPTIONS: `--max-old-space-size=${HEAP_MEGABYTES}`,
    });
    const { token } = await addCustomer(await deployment.connect());
    await server.storeSystem.putStore({ ...at({ id: 's' }), body: storeInput() });

    async function send(call: string, body: unknown) {
      const [method, path] = call.split(' ');
      const authorization = `Bearer ${path.startsWith('/partner') ? STORE_KEY : token}`;
      const options = {
        method,
        path: `/api${path}`,
        headers: { authorization, 'content-type': 'application/json' },
      };
      const { status, problem } = await exchange(
        server.origin,
        options,
        Buffer.isBuffer(body) ? body : JSON.stringify(body),
      );
      return status === 400 ? problem.errors[0].pointer.slice(2) : status;
    }

    let slowestMs = 0;
    for (const [name, [call, body, expected]] of Object.entries(await tooMuch())) {
      const { result, ms } = await timed(() => send(call, body));
      expect(result, name).toBe(expected);
      slowestMs = Math.max(slowestMs, ms);
    }

    // Each is as large as is allowed, and they all come at once.
    const photo = await blankImage(4000, 3000).jpeg().toBuffer();
    const heavy = Buffer.concat([photo], 10 * MEGABYTE);
    const uploads = await Promise.all(
      times(sized(8, 60), () => send('POST /prescriptions', heavy)),
    );
    expect(new Set(uploads)).toEqual(new Set([200]));

    const phone = await connectSocket(server, token);
    expect(await phone.say({ id: 'o' }, 'a'.repeat(501))).toEqual({ error: 'invalid' });
    phone.socket.emit('chat:send', 'a'.repeat(MEGABYTE));
    expect(await phone.closed).toMatch(/^transport/);

    expect(await server.apiWith().getHealth()).toEqual({ status: 'ok' });
    showFigures({ slowestMs, peakMegabytes: peakMegabytes(server.pid) });
  },
);

test('the largest cart that is allowed can be paid for', async () => {
  const deployment = await newDeployment();
  const server = await deployment.start({ NODE_OPTIONS: `--max-old-space-size=${HEAP_MEGABYTES}` });
  const api = server.apiWith((await addCustomer(await deployment.connect())).token);
  const stores = times(20, (store) =>
    basket(
      times(100, (id) => line({ qty: 20 }, `p${store}-${id}`)),
      `s${store}`,
    ),
  );
  for (const { storeId: id, lines } of stores) {
    const items = lines.map(({ productId, priceMinor }) => ({
      id: productId,
      name: 'Milk',
      section: 'Dairy',
      priceMinor,
      currency: 'USD',
    }));
    await server.storeSystem.putStore({ ...at({ id }), body: storeInput() });
    await server.storeSystem.putProducts({ ...at({ id }), body: { items } });
  }

  const group = await api.checkout({ headers: { 'idempotency-key': 'k' }, body: cart(stores) });
  expect(group).toMatchObject({ paymentState: 'paid', totalMinor: 20 * 100 * 20 * 100 });
});
