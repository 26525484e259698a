import type { Order, ReviewInput } from '@home-delivery/core';
import { infiniteQueryOptions, useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { setReviewDraft, useOutbox } from '@/stores/outbox';
import { api } from './api';
import { refreshOrders, rememberOrders } from './orders';
import { PAGED, queryClient, refetchAll, SAVED_OFFLINE } from './query-client';

const reviewsQuery = (id: string) =>
  infiniteQueryOptions({
    queryKey: ['reviews', id],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.listReviews({ params: { id }, query: { cursor: cursor || undefined } }, { signal }),
    ...PAGED,
    ...SAVED_OFFLINE,
  });

export const useStoreReviews = (id: string) =>
  useInfiniteQuery({
    ...reviewsQuery(id),
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });

export const useReportReview = (storeId: string) =>
  useMutation({
    mutationFn: ({ id, reason }: { id: string; reason: string }) =>
      api.reportReview({ params: { id }, body: { reason } }),
    async onSuccess(_, { id }) {
      const { queryKey } = reviewsQuery(storeId);
      // An answer that is under way may still have the review.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(
        queryKey,
        (reviews) =>
          reviews && {
            ...reviews,
            pages: reviews.pages.map((page) => ({
              ...page,
              items: page.items.filter((review) => review.id !== id),
            })),
          },
      );
    },
  });

export const isSameReview = (one: ReviewInput | null, other: ReviewInput | null) =>
  one?.stars === other?.stars && one?.text.trim() === other?.text.trim();

/** A lost reply leaves a draft that the server has after all. */
export const useHasUnsentReview = ({ id, review }: Order) =>
  useOutbox(({ reviews: { [id]: draft } }) => draft !== undefined && !isSameReview(draft, review));

export const useSaveReview = (order: Order) =>
  useMutation({
    mutationFn: (body: ReviewInput) =>
      (order.review ? api.updateReview : api.addReview)({ params: { id: order.id }, body }),
    onSuccess(review) {
      setReviewDraft(order.id, null);
      rememberOrders([{ ...order, review }]);
      // The store's rating is in every list that shows it, and in the history filters.
      refetchAll();
    },
    onError: () => void refreshOrders(),
  });
