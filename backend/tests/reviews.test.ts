import { expect, test } from 'vitest';
import { listReportedReviews, removeReview } from '../src/services/reviews/reports';
import {
  addShop,
  addShopper,
  advance,
  at,
  basket,
  outcomeOf,
  shopForFile,
  takeaway,
} from './support/orders';

const { server } = shopForFile();

async function setUp(given = {}) {
  const [store, maya] = [await addShop(server, given), await addShopper(server)];
  const order = await maya.order(takeaway(store));
  await advance(server, order);
  const rating = async () => {
    const { ratingAvg, ratingCount } = await maya.api.getStore(at(store));
    return [ratingAvg, ratingCount];
  };
  return { store, maya, order, rating };
}

test('an order can be reviewed once, even by two requests at once', async () => {
  const { maya, order, rating } = await setUp({ priorRating: { avg: 5, count: 3 } });

  const tries = [1, 2].map(() =>
    outcomeOf(maya.api.addReview({ ...at(order), body: { stars: 4 } })),
  );

  expect((await Promise.all(tries)).toSorted()).toEqual(['already_reviewed', 'ok']);
  expect(await rating()).toEqual([4.75, 4]);
  expect((await maya.reread(order)).review).toMatchObject({ stars: 4, text: '' });
});

test('a delivery can be reviewed when it is delivered, not when the agent picks it up', async () => {
  const { store, maya } = await setUp();
  const order = await maya.order(basket(store));
  const review = () => outcomeOf(maya.api.addReview({ ...at(order), body: { stars: 5 } }));

  await advance(server, order, 'picked_up_by_agent');
  expect(await review()).toBe('not_reviewable');
  await advance(server, order);
  expect(await review()).toBe('ok');
});

test('a review can be changed for 7 days, and the rating follows it', async () => {
  const { maya, order, rating } = await setUp();
  const change = (stars) => outcomeOf(maya.api.updateReview({ ...at(order), body: { stars } }));
  expect(await change(3)).toBe('not_found');
  server.setTime(new Date());
  await maya.api.addReview({ ...at(order), body: { stars: 2 } });

  server.passMinutes(7 * 24 * 60);
  expect(await change(5)).toBe('ok');
  server.passMinutes(1);
  expect(await change(1)).toBe('review_closed');
  expect(await rating()).toEqual([5, 1]);
});

test('other customers see a first name at most', async () => {
  const { store, maya, order } = await setUp();
  const { id, createdAt } = await maya.api.addReview({
    ...at(order),
    body: { stars: 4, text: '<b>Good</b>' },
  });
  const { api } = await server.customer();

  expect((await api.listReviews(at(store))).items).toEqual([
    { id, createdAt, stars: 4, text: '<b>Good</b>', authorName: 'Maya' },
  ]);
  expect(await outcomeOf(api.listReviews(at({ id: 'nowhere' })))).toBe('not_found');
});

test('a reported review is hidden from its reporter alone, until the operator removes it', async () => {
  const { store, maya, order, rating } = await setUp({ priorRating: { avg: 5, count: 3 } });
  const review = await maya.api.addReview({ ...at(order), body: { stars: 1, text: 'Buy pills' } });
  const [reporter, other] = [await server.customer(), await server.customer()];
  const seenBy = async ({ api }) => (await api.listReviews(at(store))).items.length;
  const report = (target) =>
    outcomeOf(reporter.api.reportReview({ ...at(target), body: { reason: 'Spam' } }));

  expect(await Promise.all([report(review), report(review)])).toEqual(['ok', 'ok']);
  expect(await report({ id: 'nothing' })).toBe('not_found');
  expect([await seenBy(reporter), await seenBy(other)]).toEqual([0, 1]);
  expect(await listReportedReviews(server.context)).toMatchObject([
    { id: review.id, text: 'Buy pills', reasons: ['Spam'] },
  ]);
  expect(await rating()).toEqual([4, 4]);

  await Promise.all([1, 2].map(() => removeReview(server.context, review.id)));

  expect(await rating()).toEqual([5, 3]);
  expect(await seenBy(other)).toBe(0);
  expect(await listReportedReviews(server.context)).toEqual([]);
  expect((await maya.reread(order)).review).toMatchObject({ removed: true });
  const again = { ...at(order), body: { stars: 1 } };
  expect(await outcomeOf(maya.api.updateReview(again))).toBe('review_closed');
  expect(await outcomeOf(maya.api.addReview(again))).toBe('already_reviewed');
});
