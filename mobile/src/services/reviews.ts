import type { Order, ReviewInput } from '@home-delivery/core';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { setReviewDraft, useOutbox } from '@/stores/outbox';
import { api } from './api';
import { refreshOrders, rememberOrders } from './orders';
import { refetchAll, PAGED, SAVED_OFFLINE } from './query-client';

export const useStoreReviews = (id: string) =>
  useInfiniteQuery({
    queryKey: ['reviews', id],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.listReviews({ params: { id }, query: { cursor: cursor || undefined } }, { signal }),
    ...PAGED,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    ...SAVED_OFFLINE,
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
