import dayjs from 'dayjs';
import { z } from 'zod';
import { idParams, instant, pageOf, pageQuery, requiredText, text } from './fields';
import { route } from './route';

export const MAX_REVIEW_LENGTH = 500;
export const REVIEW_EDIT_DAYS = 7;

/** Counted in hours, so that a clock change doesn't move the end. */
export const isReviewEditable = (review: { createdAt: Date | string }, now: Date | number) =>
  dayjs(now).diff(review.createdAt, 'hour', true) <= REVIEW_EDIT_DAYS * 24;

export const reviewInputSchema = z.object({
  stars: z.int().min(1, 'Choose 1 to 5 stars').max(5, 'Choose 1 to 5 stars'),
  text: text(MAX_REVIEW_LENGTH).default(''),
});
export type ReviewInput = z.output<typeof reviewInputSchema>;

const shared = { id: z.string(), stars: z.int(), text: z.string(), createdAt: instant };

export const reviewSchema = z.object({
  ...shared,
  userId: z.string(),
  storeId: z.string(),
  orderId: z.string(),
  /** The operator took it down. Only its author still sees it, and can't change it. */
  removed: z.boolean().default(false),
});
export type Review = z.output<typeof reviewSchema>;

/** A review as other customers see it: with a first name at most. */
export const publicReviewSchema = z.object({ ...shared, authorName: z.string().nullable() });
export type PublicReview = z.output<typeof publicReviewSchema>;

const reviewOfOrder = {
  path: '/orders/:id/review',
  access: 'customer',
  params: idParams,
  body: reviewInputSchema,
  reply: reviewSchema,
} as const;

export const reviewRoutes = {
  addReview: route({
    ...reviewOfOrder,
    method: 'POST',
    summary: 'Review a delivered or collected order, once',
  }),
  updateReview: route({
    ...reviewOfOrder,
    method: 'PUT',
    summary: `Change a review within ${REVIEW_EDIT_DAYS} days`,
  }),
  listReviews: route({
    method: 'GET',
    path: '/stores/:id/reviews',
    access: 'customer',
    summary: "A store's reviews, newest first, without those that this customer has reported",
    params: idParams,
    query: pageQuery,
    reply: pageOf(publicReviewSchema),
  }),
  reportReview: route({
    method: 'POST',
    path: '/reviews/:id/report',
    access: 'customer',
    summary: 'Hide a review from this customer, and put it before the operator',
    params: idParams,
    body: z.object({ reason: requiredText(MAX_REVIEW_LENGTH) }),
  }),
};
