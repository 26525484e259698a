import type { Dependencies } from '../../lib/dependencies';
import { notFound } from '../../lib/errors';
import { lockCustomer } from '../accounts/lock';
import { requireUser } from '../accounts/profile';
import { addToRating, type CatalogWriter } from '../catalog/changes';
import { appendEvents, type EventWriter } from '../events/append';
import { lockOrder, storeOf } from '../orders/order-row';

const MOST_LISTED = 200;

/** Hides the review from this customer, and puts it before the operator. */
export function reportReview(
  { db, clock }: Dependencies,
  userId: string,
  reviewId: string,
  reason: string,
) {
  return db.write(async (tx) => {
    await lockCustomer(tx, userId);
    await requireUser(tx, userId);
    if ((await tx.review.count({ where: { id: reviewId } })) === 0) throw notFound('review');
    await tx.reviewReport.upsert({
      where: { reviewId_userId: { reviewId, userId } },
      create: { reviewId, userId, reason, createdAt: clock() },
      update: { reason },
    });
  });
}

/** Reviews that were reported and are still shown, the most recently reported first. */
export async function listReportedReviews({ db }: Dependencies) {
  const latest = await db.read.reviewReport.groupBy({
    by: ['reviewId'],
    where: { review: { removedAt: null } },
    orderBy: { _max: { createdAt: 'desc' } },
    take: MOST_LISTED,
  });
  const ids = latest.map(({ reviewId }) => reviewId);
  const reviews = await db.read.review.findMany({
    where: { id: { in: ids } },
    include: { order: { select: { store: true } }, reports: { orderBy: { createdAt: 'asc' } } },
  });
  return reviews
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
    .map(({ id, stars, text, order, reports }) => ({
      id,
      stars,
      text,
      storeName: storeOf(order).name,
      reasons: reports.map(({ reason }) => reason),
    }));
}

/** Takes a review off its store's page and out of its rating. A repeat changes nothing. */
export function removeReview(writer: CatalogWriter & EventWriter, id: string) {
  return writer.db.write(async (tx) => {
    const found = await tx.review.findUnique({ where: { id } });
    if (!found) throw notFound('review');
    // The author edits under the order's lock, so the stars are read again once it is held.
    const order = await lockOrder(tx, { id: found.orderId });
    const [review] = await tx.review.updateManyAndReturn({
      where: { id, removedAt: null },
      data: { removedAt: writer.clock() },
    });
    if (!review) return;
    await addToRating(writer, tx, review.storeId, { stars: -review.stars, count: -1 });
    await appendEvents(writer, tx, [order], { kind: 'change' });
  });
}
