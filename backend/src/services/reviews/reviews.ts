import {
  isHandedOver,
  isReviewEditable,
  type PageQuery,
  type PublicReview,
  REVIEW_EDIT_DAYS,
  type ReviewInput,
} from '@home-delivery/core';
import { byCreation } from '../../lib/cursor';
import type { Transaction } from '../../lib/database/database';
import type { Dependencies } from '../../lib/dependencies';
import { conflict, notFound } from '../../lib/errors';
import { newId } from '../../lib/ids';
import { lockCustomer } from '../accounts/lock';
import { addToRating, type CatalogWriter } from '../catalog/changes';
import { appendEvents, type EventWriter } from '../events/append';
import { toReview } from '../orders/customer-view';
import { lockOrder } from '../orders/order-row';

type Writer = CatalogWriter & EventWriter;

async function lockReview(tx: Transaction, userId: string, orderId: string) {
  await lockCustomer(tx, userId);
  const order = await lockOrder(tx, { id: orderId, userId });
  if (!isHandedOver(order.status)) {
    throw conflict('not_reviewable', 'You can rate the store once you have your order.');
  }
  return { order, review: await tx.review.findUnique({ where: { orderId } }) };
}

export function addReview(writer: Writer, userId: string, orderId: string, input: ReviewInput) {
  return writer.db.write(async (tx) => {
    const { order, review } = await lockReview(tx, userId, orderId);
    if (review) throw conflict('already_reviewed', 'You have reviewed this order already.');
    const { storeId } = order;
    const added = await tx.review.create({
      data: { id: newId(), orderId, userId, storeId, createdAt: writer.clock(), ...input },
    });
    await addToRating(writer, tx, storeId, { stars: input.stars, count: 1 });
    await appendEvents(writer, tx, [order], { kind: 'change' });
    return toReview(added);
  });
}

export function updateReview(writer: Writer, userId: string, orderId: string, input: ReviewInput) {
  return writer.db.write(async (tx) => {
    const { order, review } = await lockReview(tx, userId, orderId);
    if (!review) throw notFound('review');
    if (review.removedAt) throw conflict('review_closed', 'This review has been removed.');
    if (!isReviewEditable(review, writer.clock())) {
      throw conflict('review_closed', `A review can be changed for ${REVIEW_EDIT_DAYS} days.`);
    }
    const changed = await tx.review.update({ where: { orderId }, data: input });
    await addToRating(writer, tx, order.storeId, { stars: input.stars - review.stars, count: 0 });
    await appendEvents(writer, tx, [order], { kind: 'change' });
    return toReview(changed);
  });
}

export async function listReviews(
  { db }: Dependencies,
  userId: string,
  storeId: string,
  query: PageQuery,
) {
  const paging = byCreation(query, 'desc');
  const [storeCount, rows] = await Promise.all([
    db.read.store.count({ where: { id: storeId } }),
    db.read.review.findMany({
      where: { storeId, removedAt: null, reports: { none: { userId } }, ...paging.where },
      include: { user: { select: { name: true } } },
      ...paging.window,
    }),
  ]);
  if (storeCount === 0) throw notFound('store');
  return paging.toPage(rows, ({ id, stars, text, createdAt, user }): PublicReview => ({
    id,
    stars,
    text,
    createdAt: createdAt.toISOString(),
    authorName: user?.name.match(/\S+/)?.[0] ?? null,
  }));
}
