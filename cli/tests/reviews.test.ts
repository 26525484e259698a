import { scratchFolder } from '@home-delivery/backend/tests/support/files';
import {
  addShop,
  addShopper,
  advance,
  at,
  shopForFile,
  takeaway,
} from '@home-delivery/backend/tests/support/orders';
import { expect, test } from 'vitest';
import { PRODUCTION, runCommand } from './support/command';

const { server } = shopForFile();

test('the operator reads a reported review and removes it, and a running server corrects the rating', async () => {
  const cwd = scratchFolder();
  const run = (...args) =>
    runCommand(['reviews', ...args, '--data', server.place.dataDir], { cwd, env: PRODUCTION });
  const [store, rex] = [await addShop(server), await addShopper(server)];
  const order = await rex.order(takeaway(store));
  await advance(server, order);
  const review = await rex.api.addReview({ ...at(order), body: { stars: 1, text: 'Buy\npills' } });
  const { api } = await server.customer();
  await api.reportReview({ ...at(review), body: { reason: 'Spam' } });

  expect((await run('reported')).stdout).toBe(
    `${review.id}  ${store.name}, 1 of 5 stars\n  "Buy\\npills"\n  Reported: "Spam"\n`,
  );
  expect(await run('remove', 'nothing')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('That review was not found'),
  });
  expect((await run('remove', review.id)).code).toBe(0);

  await expect.poll(() => api.getStore(at(store))).toMatchObject({ ratingAvg: 0, ratingCount: 0 });
  expect((await run('reported')).stdout).toBe('No review has been reported.\n');
});
