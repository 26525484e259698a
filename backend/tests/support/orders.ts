import type { Api, ChatAck, CheckoutRequest, Order } from '@home-delivery/core';
import { startTestGateway, type TestGateway } from '@home-delivery/demo/tests/support/gateway';
import sharp from 'sharp';
import { io } from 'socket.io-client';
import { afterAll, afterEach, beforeAll, onTestFinished } from 'vitest';
import { newId } from '../../src/lib/ids';
import type { RawSettings } from '../../src/lib/settings';
import { addStore, kmNorth } from './catalog';
import { at } from './partners';
import { startTestServer, type TestServer } from './server';

export * from './partners';

/** One server and its gateway for a whole test file. Each test starts with both in good order. */
export function shopForFile(
  settings: RawSettings = {},
  parts: Parameters<typeof startTestServer>[0] = {},
) {
  const server = {} as TestServer;
  const gateway = {} as TestGateway;
  beforeAll(async () => {
    Object.assign(gateway, await startTestGateway());
    Object.assign(
      server,
      await startTestServer({ ...parts, settings: { ...gateway.settings, ...settings } }),
    );
  });
  afterEach(() => {
    gateway.recover();
    server.setTime();
  });
  afterAll(async () => {
    await server.stop();
    await gateway.close();
  });
  return { server, gateway };
}

type StoreWithProducts = Pick<Awaited<ReturnType<typeof addStore>>, 'id' | 'products'>;
type Basket = CheckoutRequest['stores'][number];

/** A store that sells milk at 1000, unless told otherwise. */
export const addShop = (server: TestServer, given: Parameters<typeof addStore>[1] = {}) =>
  addStore(server, { products: ['Whole milk'], ...given });

/** One of each of the store's products, by Standard delivery unless told otherwise. */
export const basket = (store: StoreWithProducts, given: Partial<Basket> = {}): Basket => ({
  storeId: store.id,
  fulfilment: 'standard',
  lines: store.products.map(({ id, priceMinor }) => ({ productId: id, qty: 1, priceMinor })),
  ...given,
});

export const takeaway = (store: StoreWithProducts, pickupAt?: string) =>
  basket(store, { fulfilment: 'takeaway', pickupAt });

export const addressAt = (km: number) => ({
  label: 'Home',
  line: '12 Linden Street',
  postalCode: '10001',
  city: 'New York',
  notes: 'Ring twice',
  ...kmNorth(km),
});

/** A customer with an address 1 km from the centre, who pays with the card that works. */
export async function addShopper(
  server: TestServer,
  profile?: Parameters<TestServer['customer']>[0],
) {
  const customer = await server.customer(profile);
  const { api } = customer;
  const address = await api.addAddress({ body: addressAt(1) });
  const bodyOf = (stores: Basket[], given?: Partial<CheckoutRequest>) => ({
    addressId: address.id,
    paymentMethodId: 'test-ok',
    stores,
    ...given,
  });
  const pay = (stores: Basket[], given?: Partial<CheckoutRequest>, key = newId()) =>
    api.checkout({ headers: { 'idempotency-key': key }, body: bodyOf(stores, given) });

  return {
    ...customer,
    address,
    pay,
    quote: (stores: Basket[], given?: Partial<CheckoutRequest>) =>
      api.quoteCheckout({ body: bodyOf(stores, given) }),
    /** Pays for one basket, and returns its order. */
    order: async (one: Basket, given?: Partial<CheckoutRequest>) =>
      (await pay([one], given)).orders[0] as Order,
    reread: (order: { id: string }) => api.getOrder(at(order)),
    rereadGroup: (group: { id: string }) => api.getCheckout(at(group)),
  };
}

/** A customer's socket for the length of a test. It rejects if the server refuses the token. */
export async function connectSocket({ origin }: { origin: string }, token: unknown) {
  const socket = io(origin, {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnection: false,
  });
  onTestFinished(() => void socket.close());
  const events: [string, unknown][] = [];
  socket.onAny((name, payload) => events.push([name, payload]));
  const closed = new Promise((resolve) => socket.on('disconnect', resolve));
  await new Promise<void>((resolve, reject) =>
    socket.on('connect', resolve).on('connect_error', reject),
  );

  return {
    socket,
    /** Resolves with the reason. */
    closed,
    heard: (name: string) => events.filter((event) => event[0] === name).map((event) => event[1]),
    say: (order: { id: string }, text: string, clientId = newId()): Promise<ChatAck> =>
      socket.emitWithAck('chat:send', { orderId: order.id, text, clientId }),
  };
}

/** How a call ended: `ok`, or its refusal's code. */
export const outcomeOf = (call: Promise<unknown>): Promise<string> =>
  call.then(
    () => 'ok',
    (error) => error.problem?.code ?? Promise.reject(error),
  );

/** The cursor after all that has happened so far. */
export async function endOfFeed(partner: Api, after?: string): Promise<string> {
  const { items, nextCursor } = await partner.listEvents({ query: { after, limit: 100 } });
  return items.length > 0 ? endOfFeed(partner, nextCursor) : nextCursor;
}

export const blankImage = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });

export async function uploadPhoto(api: Api, given?: Buffer) {
  const bytes = new Uint8Array(given ?? (await blankImage(8, 8).png().toBuffer()));
  return api.uploadPrescription({ file: { bytes, contentType: 'image/jpeg' } });
}
