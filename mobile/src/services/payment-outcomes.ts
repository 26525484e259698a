/**
 * Every payment's outcome waits here until a screen has shown it, and is then acknowledged. The
 * server lists it until then, so it is shown even after a sign-out or on another device.
 */
import type { CheckoutGroup } from '@home-delivery/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { z } from 'zod';
import { type Outcome, outcomeOf, outcomeSchema } from '@/lib/checkout/outcome';
import { ignore } from '@/lib/ignore';
import { useCart, useCartFrozen } from '@/stores/cart';
import { persistedStore } from '@/stores/persisted';
import { api } from './api';
import { queryClient } from './query-client';

const OPEN_KEY = ['open-checkouts'];
const FOLLOW_EVERY_MS = 3000;
const MAX_TOLD = 40;

export const useOutcomes = persistedStore({
  name: 'payment-outcomes',
  keptFor: 'customer',
  // `told` keeps an outcome from being shown twice when its acknowledgement is lost.
  schema: z.object({ untold: z.array(outcomeSchema), told: z.array(z.string()) }),
  initial: { untold: [], told: [] },
});

/** A failed payment can have two messages: that it failed, and that its money is back. */
const stageOf = ({ id, reversal }: Outcome) => (reversal === 'done' ? `${id}:reversed` : id);

function acknowledge({ id, ending, reversal }: Outcome) {
  if (ending === 'refused') return;
  api.acknowledgeCheckout({ params: { id }, body: { reversal } }).catch(ignore);
}

export function queueOutcome(outcome: Outcome) {
  const { untold, told } = useOutcomes.getState();
  if (told.includes(stageOf(outcome))) acknowledge(outcome);
  else if (!untold.some((waiting) => stageOf(waiting) === stageOf(outcome))) {
    useOutcomes.setState({ untold: [...untold.filter(({ id }) => id !== outcome.id), outcome] });
  }
}

export function markOutcomeShown(outcome: Outcome) {
  useOutcomes.setState(({ untold, told }) => ({
    untold: untold.filter((waiting) => stageOf(waiting) !== stageOf(outcome)),
    told: [...new Set([...told, outcome.id, stageOf(outcome)])].slice(-MAX_TOLD),
  }));
  acknowledge(outcome);
}

function queueOutcomeOf(group: CheckoutGroup) {
  const outcome = outcomeOf(group, false);
  if (outcome) queueOutcome(outcome);
}

/** Follows the payments that this device's cart does not. Its data is the one still unresolved. */
export function useEarlierCharge() {
  const frozen = useCartFrozen();
  return useQuery({
    queryKey: OPEN_KEY,
    async queryFn({ signal }) {
      const { items } = await api.listOpenCheckouts({}, { signal });
      // A payment that was begun here meanwhile would be mistaken for an earlier one.
      if (useCart.getState().payment) return [];
      for (const group of items) if (group.untold) queueOutcomeOf(group);
      return items;
    },
    select: (groups) => groups.find((group) => outcomeOf(group, false) === null) ?? null,
    enabled: !frozen,
    staleTime: 0,
    refetchInterval: ({ state }) => (state.data?.length ? FOLLOW_EVERY_MS : false),
  });
}

/** Gives up on an unresolved charge that was begun elsewhere, which blocks any new one. */
export const useCancelCharge = () =>
  useMutation({
    mutationFn: (id: string) => api.cancelCheckout({ params: { id } }),
    onSuccess: queueOutcomeOf,
    onSettled: () => queryClient.invalidateQueries({ queryKey: OPEN_KEY }),
  });
