import {
  allowsHandover,
  type CheckoutProblem,
  HANDOVER,
  hasDelivery,
  MAX_OPEN_HANDOVERS,
} from '@home-delivery/core';
import { useEffect } from 'react';
import { useFormat } from '@/hooks/use-format';
import { usePlace } from '@/hooks/use-place';
import type { Cart } from '@/lib/cart/model';
import { previewPrice, problemsOf } from '@/lib/cart/preview';
import { type Obstacle, obstacleOf } from '@/lib/checkout/obstacles';
import { draftOf, firstMethod } from '@/lib/checkout/request';
import { useMe } from '@/services/account';
import { errorMessage } from '@/services/api';
import { useFreshCart, usePaymentMethods, useQuote } from '@/services/checkout';
import { useConfig } from '@/services/config';
import { useOnline } from '@/services/connectivity';
import { RETURN_TO } from '@/services/gateway-page';
import { pay } from '@/services/payment';
import { useEarlierCharge } from '@/services/payment-outcomes';
import { editCart, useCart } from '@/stores/cart';
import { readTip } from './tip';

const OFFLINE: Obstacle = { reason: "You can pay once you're back online." };
const CHECKING: Obstacle = { reason: 'Checking prices and stock…' };
const UNREADABLE_TIP: Obstacle = {
  reason: 'The tip is not an amount.',
  remedy: { to: 'drop_tip', label: 'Remove tip' },
};

const EARLIER_CHARGE: Obstacle = { reason: 'Another payment is still being confirmed.' };
const NO_CARDS: Obstacle = {
  reason: 'Cards are unavailable just now.',
  remedy: { to: 'retry', label: 'Retry' },
};
const NO_METHOD: Obstacle = {
  reason: 'Choose how to pay for this order.',
  remedy: { to: 'choose_method', label: 'Choose' },
};
const TOO_MANY_UNPAID: Obstacle = {
  reason: `You already have ${MAX_OPEN_HANDOVERS} orders to pay on handover.`,
  remedy: { to: 'choose_method', label: 'Pay another way' },
};

const failure = (error: Error | null): Obstacle | null =>
  error && { reason: errorMessage(error), remedy: { to: 'retry', label: 'Retry' } };

/** The cart keeps the first method that is shown, so that only the customer ever changes it. */
function useMethod({ groups, paymentMethodId }: Cart) {
  const methods = usePaymentMethods();
  const { items = [], cardsUnavailable = false } = methods.data ?? {};
  const handoverAllowed = allowsHandover(useConfig().payOnHandover, groups);
  const offered = items.filter(({ id }) => id !== HANDOVER || handoverAllowed);
  const chosenId = paymentMethodId ?? firstMethod(offered, cardsUnavailable)?.id ?? null;
  useEffect(() => {
    if (chosenId)
      editCart((cart) => ({ ...cart, paymentMethodId: cart.paymentMethodId ?? chosenId }));
  }, [chosenId]);

  const method = offered.find(({ id }) => id === chosenId) ?? null;
  return { methods, method, cardsUnavailable, handoverAllowed };
}

export type Checkout = ReturnType<typeof useCheckout>;

/** What the cart would cost, what stands in the way of paying, and the way to pay it. */
export function useCheckout() {
  const cart = useCart();
  const { groups } = cart;
  const config = useConfig();
  const { money } = useFormat();
  const me = useMe();
  const { place, loading: placeIsLoading } = usePlace();
  const online = useOnline();
  const { methods, method, cardsUnavailable, handoverAllowed } = useMethod(cart);
  const earlier = useEarlierCharge();
  useFreshCart();

  const tip = readTip(cart.tip, config);
  const address = place?.address ?? null;
  const draft = draftOf(cart, { address, paymentMethodId: method?.id ?? HANDOVER, tip });
  const quote = useQuote(draft, me, address);

  // The preview answers a tap at once, and offline. The quote replaces it as soon as it can.
  const preview = previewPrice(groups, place, tip, config);
  const quoted = quote.isError ? undefined : quote.data;
  const isPriced = !quote.isPlaceholderData && (address !== null || !hasDelivery(groups));
  // The server's total counts sold-out lines, which nobody would pay for.
  const isWhole = !quoted?.problems.some(({ code }) => code === 'out_of_stock');
  const price = quoted && isPriced && isWhole ? quoted : preview;
  const problems: CheckoutProblem[] =
    quoted?.problems ?? groups.flatMap((group) => problemsOf(group, place));

  const facts = {
    groups,
    placeLabel: place?.label ?? 'you',
    hasBirthDate: me.dateOfBirth !== null,
    minimumAge: config.minimumAge,
    maxTip: money(preview.maxTipMinor),
  };
  const obstacles = [
    !online && OFFLINE,
    (methods.isPending || placeIsLoading) && CHECKING,
    !methods.data && failure(methods.error),
    !!earlier.data && EARLIER_CHARGE,
    !method && (cardsUnavailable ? NO_CARDS : NO_METHOD),
    ...problems.map((problem) =>
      problem.code === 'method_unavailable' && method?.id === HANDOVER
        ? TOO_MANY_UNPAID
        : obstacleOf(problem, facts),
    ),
    hasDelivery(groups) && tip === null && UNREADABLE_TIP,
    failure(quote.error),
    failure(earlier.error),
    (!quoted || !earlier.isFetchedAfterMount) && CHECKING,
  ];

  return {
    groups,
    price,
    problems,
    tipError: tip === null ? 'unreadable' : preview.tipTooHigh ? 'too_high' : null,
    maxTipMinor: preview.maxTipMinor,
    methods: methods.data?.items ?? [],
    cardsUnavailable,
    earlierCharge: earlier.data ?? null,
    handoverAllowed,
    method,
    obstacle: obstacles.find((obstacle) => !!obstacle) ?? null,
    pay: () =>
      pay({
        ...draft,
        expectedTotalMinor: price.totalMinor,
        returnTo: RETURN_TO,
        willAcknowledge: true,
      }),
  } as const;
}
