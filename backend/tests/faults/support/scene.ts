import type { RouteName } from '@home-delivery/core';
import { newId } from '../../../src/lib/ids';
import { startSession } from '../../../src/services/accounts/sessions';
import { CENTRE, storeInput } from '../../support/catalog';
import {
  addressAt,
  addShop,
  addShopper,
  advance,
  AGENT,
  at,
  basket,
  blankImage,
  takeaway,
  uploadPhoto,
} from '../../support/orders';
import type { TestServer } from '../../support/server';

/** A request that succeeds for the right caller, and who that is. */
export interface Example {
  /** `owner` is the one customer whose things the request names. */
  for: 'anyone' | 'customers' | 'owner' | 'store' | 'delivery' | 'partners';
  params?: object;
  query?: object;
  headers?: object;
  body?: unknown;
}

/** In every private text of the scene's customer. */
export const SECRET = 'Quillfeather';

async function seed(server: TestServer) {
  const maya = await addShopper(server, { name: `Maya ${SECRET}` });
  const { api } = maya;
  const pharmacy = await addShop(server, { products: [{ prescriptionRequired: true }] });
  const [shop, closingDown] = [await addShop(server), await addShop(server)];
  const [photo, spare] = [await uploadPhoto(api), await uploadPhoto(api)];
  const address = await api.addAddress({ body: { ...addressAt(1), line: SECRET } });
  const lines = [{ ...basket(pharmacy).lines[0], prescriptionIds: [photo.id] }];
  const prescribed = basket(pharmacy, { lines, pickupAt: null });

  const order = await maya.order(prescribed, { addressId: address.id });
  const [pickup, collected] = [await maya.order(takeaway(shop)), await maya.order(takeaway(shop))];
  await advance(server, collected);
  const reviewed = await maya.order(takeaway(shop));
  await advance(server, reviewed);
  const publicReview = await api.addReview({ ...at(reviewed), body: { stars: 1 } });
  const short = await maya.order(basket(shop));
  const undelivered = await maya.order(basket(shop));
  await advance(server, short, 'accepted');
  await advance(server, undelivered, 'picked_up_by_agent');
  await api.announceArrival({ ...at(pickup), body: { state: 'here', note: SECRET } });
  await server.deliverySystem.sendAgentMessage({ ...at(order), body: { text: SECRET } });
  await api.recordSearch({ body: { query: SECRET } });
  const pending = await maya.pay([basket(shop)], { paymentMethodId: 'test-confirm' }, SECRET);
  await server.context.db.write((tx) => startSession(tx, maya.id, SECRET, new Date()));
  const device = (await api.listDevices()).items.find(({ current }) => !current);
  const picture = await blankImage(8, 8).png().toBuffer();
  const { imageUrl } = await server.storeSystem.putProductPhoto({
    ...at(pharmacy.products[0]),
    file: { bytes: picture, contentType: 'image/png' },
  });
  const productPhoto = { id: imageUrl.split('/').at(-1), bytes: picture };
  const things = { photo, spare, address, prescribed, order, pickup, collected, pending, device };
  return { maya, shop, short, undelivered, closingDown, productPhoto, publicReview, ...things };
}

/** A customer with one of everything, and an example of every route, in an order that works. */
export async function setScene(server: TestServer) {
  const scene = await seed(server);
  const { maya, shop, closingDown, photo, address, order, pickup, collected, pending } = scene;
  const provider = { params: { provider: 'google' } };
  const nearby = { for: 'customers', query: { ...CENTRE, q: 'milk' } } as const;
  const review = { for: 'owner', ...at(collected), body: { stars: 4, text: 'Good' } } as const;
  const cart = {
    addressId: maya.address.id,
    paymentMethodId: 'test-ok',
    tip: { percent: 5 },
    stores: [
      {
        ...scene.prescribed,
        note: 'One bag',
        lines: scene.prescribed.lines.map((line) => ({
          ...line,
          choices: [],
          note: 'Syrup',
          ifMissing: 'cancel',
        })),
      },
    ],
  };
  const product = {
    ...shop.products[0],
    options: [
      {
        id: 'size',
        name: 'Size',
        min: 0,
        max: 1,
        choices: [{ id: 'big', name: 'Big', priceMinor: 50, inStock: true }],
      },
    ],
    sku: '007',
    barcode: '0012345678905',
    taxRatePercent: 14,
    description: 'Fresh',
    imageUrl: '/milk.png',
    inStock: true,
  };
  const { storeId, ...item } = product;
  const signIn = {
    redirectUri: `${server.origin}/auth/done`,
    challenge: 'c'.repeat(43),
    state: 's',
  };

  const examples: Record<RouteName, Example> = {
    getHealth: { for: 'anyone' },
    getLiveness: { for: 'anyone' },
    getConfig: { for: 'anyone' },
    startSignIn: { for: 'anyone', ...provider, query: signIn },
    receiveProviderRedirect: { for: 'anyone', ...provider, query: { state: 's', code: 'c' } },
    receiveProviderForm: { for: 'anyone', ...provider, body: Buffer.from('state=s') },
    finishSignIn: { for: 'anyone', ...provider, body: { code: 'c', verifier: 'v' } },

    getMe: { for: 'customers' },
    updateMe: { for: 'owner', body: { defaultAddressId: maya.address.id } },
    exportMe: { for: 'customers' },
    listDevices: { for: 'customers' },
    signOutDevice: { for: 'owner', ...at(scene.device) },
    listAddresses: { for: 'customers' },
    addAddress: { for: 'customers', body: addressAt(2) },
    updateAddress: { for: 'owner', ...at(address), body: addressAt(2) },
    changeAddress: { for: 'owner', ...at(address), body: addressAt(2) },
    deleteAddress: { for: 'owner', ...at(address) },
    findAddresses: { for: 'customers', query: { q: '12 Main St', postalCode: '10001', ...CENTRE } },
    geocode: { for: 'customers', query: { postalCode: '10001', ...CENTRE } },
    getMap: { for: 'customers', query: { bbox: '-74,40,-73,41' } },
    getMapStart: { for: 'customers' },

    listStores: nearby,
    countStores: nearby,
    listSuggestions: { for: 'customers', query: { ...CENTRE, q: 'mi' } },
    getCoverage: { for: 'customers', query: CENTRE },
    listOrderAgain: { for: 'customers', query: CENTRE },
    listBuyAgain: { for: 'customers', query: CENTRE },
    planList: { for: 'customers', body: { ...CENTRE, wanted: ['milk'], mode: 'delivery' } },
    listRecentSearches: { for: 'customers' },
    recordSearch: { for: 'customers', body: { query: 'bread' } },
    forgetSearches: { for: 'customers' },
    addFavouriteStore: { for: 'customers', ...at(shop) },
    addFavouriteProduct: { for: 'customers', ...at(item) },
    getFavourites: { for: 'customers' },
    listFavouriteProducts: { for: 'customers', query: CENTRE },
    removeFavouriteStore: { for: 'customers', ...at(shop) },
    removeFavouriteProduct: { for: 'customers', ...at(item) },
    getStore: { for: 'customers', ...at(shop) },
    listProducts: { for: 'customers', ...at(shop) },
    getProductPhoto: { for: 'anyone', ...at(scene.productPhoto) },
    lookUpProducts: { for: 'customers', body: { ids: [item.id] } },
    listPickupSlots: { for: 'customers', ...at(shop) },

    listPaymentMethods: { for: 'customers' },
    uploadPrescription: { for: 'customers', body: await blankImage(8, 8).png().toBuffer() },
    getPrescription: { for: 'owner', ...at(photo) },
    deletePrescription: { for: 'owner', ...at(scene.spare) },
    listOpenCheckouts: { for: 'customers' },
    acknowledgeCheckout: { for: 'owner', ...at(pending), body: { reversal: null } },
    getCheckout: { for: 'owner', ...at(pending) },
    findCheckout: { for: 'owner', params: { key: SECRET } },
    withdrawCheckout: { for: 'customers', params: { key: 'unused' } },
    cancelCheckout: { for: 'owner', ...at(pending) },
    quoteCheckout: { for: 'owner', body: cart },
    checkout: { for: 'owner', headers: { 'idempotency-key': newId() }, body: cart },

    listOrders: { for: 'customers', query: { q: 'milk' } },
    getOrder: { for: 'owner', ...at(order) },
    listMessages: { for: 'owner', ...at(order) },
    announceArrival: { for: 'owner', ...at(pickup), body: { state: 'on_my_way' } },
    reportProblem: {
      for: 'owner',
      ...at(collected),
      body: { kind: 'damaged', lineIds: [collected.lines[0].id], text: 'Leaking' },
    },
    reportReview: { for: 'customers', ...at(scene.publicReview), body: { reason: 'Spam' } },
    addReview: review,
    updateReview: review,
    listReviews: { for: 'customers', ...at(shop) },
    listNotifications: { for: 'customers' },
    markNotificationsRead: { for: 'customers', body: { orderId: order.id } },

    listEvents: { for: 'partners' },
    listPartnerOrders: { for: 'partners' },
    getPartnerOrder: { for: 'partners', ...at(order) },
    reportStatus: { for: 'store', ...at(pickup), body: { status: 'accepted' } },
    reportShortages: {
      for: 'store',
      ...at(scene.short),
      body: { lines: [{ lineId: scene.short.lines[0].id, suppliedQty: 0 }] },
    },
    putRefund: {
      for: 'store',
      params: { id: collected.id, ref: 'r-1' },
      body: { amountMinor: 100, reason: 'Dented' },
    },
    reportFailedHandover: {
      for: 'delivery',
      ...at(scene.undelivered),
      body: { reason: 'Nobody in' },
    },
    getOrderPrescription: { for: 'store', params: { id: order.id, photoId: photo.id } },
    assignAgent: { for: 'delivery', ...at(order), body: AGENT },
    reportPosition: { for: 'delivery', ...at(order), body: CENTRE },
    listAgentMessages: { for: 'delivery', ...at(order) },
    sendAgentMessage: { for: 'delivery', ...at(order), body: { text: 'Hello' } },
    cancelOrder: { for: 'owner', ...at(order) },

    putProducts: { for: 'store', ...at({ id: storeId }), body: { items: [item] } },
    putStore: {
      for: 'store',
      ...at(shop),
      body: storeInput({ tags: ['dairy'], priorRating: { avg: 4, count: 9 } }),
    },
    putProductPhoto: { for: 'store', ...at(item), body: scene.productPhoto.bytes },
    deleteProduct: { for: 'store', ...at(closingDown.products[0]) },
    deleteStore: { for: 'store', ...at(closingDown) },
    deleteMe: { for: 'customers' },
    signOut: { for: 'customers' },
  };
  return { ...scene, examples };
}
