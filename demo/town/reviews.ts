import type { Transaction } from '@home-delivery/backend/lib/database/database';
import { DAY, later } from '@home-delivery/backend/lib/time';
import { type Category, HANDOVER } from '@home-delivery/core';
import { between, nth, randomFor } from './random';
import { type StockedStore, TOWN_ID_PREFIX } from './stores';

const NEIGHBOURS = 'Priya Jonas Amara Luis Hana Theo Farah Owen Ines Kofi Yuki Nora'.split(' ');

const PRAISE: Record<Category, string[]> = {
  food: [
    'Arrived hot and well packed. The {item} is the thing to get.',
    'Generous portions, and ready exactly when they said.',
    "We order from here most weeks, and it's never let us down.",
    'Came for the {item}, and will be back for the rest of the menu.',
  ],
  grocery: [
    'Everything was fresh, and nothing was swapped.',
    'Careful packing: not one thing bruised.',
    'Quicker than going myself, and the dates were all good.',
    'Had the whole list ready at the counter in ten minutes.',
  ],
  medicine: [
    'Quick and discreet, just when I needed it.',
    'The pharmacist rang to check a dose. Very thorough.',
    'A lifesaver with a sick child at home.',
    'In and out in a minute with the pickup code.',
  ],
  alcohol: [
    'Arrived cold, and in time for the guests.',
    'A small range, but well chosen.',
    'Fair prices, and every bottle wrapped.',
    'Friendly staff. Have your ID ready.',
  ],
};
const MIXED = ['Good, though it took a little longer than promised.', 'Fine, if a bit pricey.'];
const POOR = ['One item was missing from the bag.', 'A long wait, and nobody told me why.'];

function reviewsOf({ store, products }: StockedStore, now: Date) {
  const { id: storeId, name, category, priorRating } = store;
  if (!priorRating) return [];
  const first = between(0, 99, name);
  return products.slice(0, between(3, 4, name, 'reviews')).map((product, index) => {
    const stars = Math.min(5, Math.floor(priorRating.avg + 1.4 * randomFor(name, index) - 0.2));
    const texts = stars > 3 ? PRAISE[category] : stars === 3 ? MIXED : POOR;
    return {
      id: `${storeId}.review-${index}`,
      userId: neighbourId(nth(NEIGHBOURS, first + 5 * index)),
      storeId,
      stars,
      text: nth(texts, first + index).replace('{item}', product.name.toLowerCase()),
      createdAt: later(now, -(1 + 12 * (index + randomFor(name, index, 'day'))) * DAY),
      store,
      product,
    };
  });
}
type Written = ReturnType<typeof reviewsOf>[number];

const neighbourId = (name: string) => `${TOWN_ID_PREFIX}${name.toLowerCase()}`;

function groupOf({ id, userId, product, createdAt }: Written) {
  const paid = { paymentMethodId: HANDOVER, paymentRef: id, paymentState: 'paid' } as const;
  return { id, userId, ...paid, totalMinor: product.priceMinor, returnUrl: '', createdAt };
}

function lineOf({ id, store, product }: Written) {
  const { id: productId, name, priceMinor, imageUrl, prescriptionRequired } = product;
  const rules = { prescriptionRequired, ageRestricted: store.category === 'alcohol' };
  return { id, orderId: id, position: 1, productId, name, qty: 1, priceMinor, imageUrl, ...rules };
}

function orderOf({ id, userId, storeId, store, product: { priceMinor }, createdAt }: Written) {
  return {
    id,
    userId,
    storeId,
    groupId: id,
    groupSize: 1,
    groupTotalMinor: priceMinor,
    paymentMethodId: HANDOVER,
    fulfilment: 'takeaway',
    status: 'collected',
    store: JSON.stringify({ ...store, timeZone: 'UTC' }),
    photos: '[]',
    subtotalMinor: priceMinor,
    deliveryFeeMinor: 0,
    tipMinor: 0,
    totalMinor: priceMinor,
    createdAt,
    readyAt: createdAt,
    closedAt: createdAt,
  } as const;
}

/**
 * Gives each rated store a few reviews, which its prior rating counts already. A review needs a
 * finished order, and taking two hundred through checkout would keep the customer waiting for
 * seconds, so these rows are written as they would have ended up.
 */
export async function writeReviews(tx: Transaction, stores: StockedStore[], now: Date) {
  for (const name of NEIGHBOURS) {
    const id = neighbourId(name);
    const create = {
      id,
      name,
      authProvider: 'google',
      providerUserId: id,
      createdAt: now,
    } as const;
    await tx.user.upsert({ where: { id }, create, update: {} });
  }
  const reviews = stores.flatMap((store) => reviewsOf(store, now));
  await tx.checkoutGroup.createMany({ data: reviews.map(groupOf) });
  await tx.order.createMany({ data: reviews.map(orderOf) });
  await tx.orderLine.createMany({ data: reviews.map(lineOf) });
  await tx.review.createMany({
    data: reviews.map(({ store, product, ...review }) => ({ ...review, orderId: review.id })),
  });
}
