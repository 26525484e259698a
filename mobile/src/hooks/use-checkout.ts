import { allowsHandover, type CheckoutProblem, HANDOVER, hasDelivery } from '@home-delivery/core';
import { previewPrice, problemsOf } from '@/lib/cart/preview';
import { type Obstacle, obstacleOf } from '@/lib/checkout/obstacles';
import { draftOf, methodToUse } from '@/lib/checkout/request';
import { readTip } from '@/lib/checkout/tip';
import { errorMessage } from '@/services/api';
import { useFreshCart, usePaymentMethods, useQuote } from '@/services/checkout';
import { RETURN_TO } from '@/services/gateway-page';
import { pay } from '@/services/payment';
import { useCart } from '@/stores/cart';
import { useConfig } from './use-config';
import { useFormat } from './use-format';
import { useMe } from './use-me';
import { useOnline } from './use-online';
import { usePlace } from './use-place';

const OFFLINE: Obstacle = { reason: "You can pay once you're back online." };
const CHECKING: Obstacle = { reason: 'Checking prices and stock…' };
const UNREADABLE_TIP: Obstacle = {
  reason: 'The tip is not an amount.',
  fix: { to: 'drop_tip', label: 'Remove tip' },
};

const failure = (error: Error | null): Obstacle | null =>
  error && { reason: errorMessage(error), fix: { to: 'retry', label: 'Retry' } };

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
  const methods = usePaymentMethods();
  useFreshCart();

  const handoverAllowed = allowsHandover(config.payOnHandover, groups);
  const offered = methods.data?.filter(({ id }) => id !== HANDOVER || handoverAllowed) ?? [];
  const method = methodToUse(offered, cart.paymentMethodId);
  const tip = readTip(cart.tip, config.currencyDigits);
  const address = place?.address ?? null;
  const draft = draftOf(cart, { address, paymentMethodId: method?.id ?? HANDOVER, tip });
  const quote = useQuote(draft, me, address);

  // The preview answers a tap at once, and offline. The quote replaces it as soon as it can.
  const preview = previewPrice(groups, place, tip, config);
  const quoted = quote.isError ? undefined : quote.data;
  const isPriced = !quote.isPlaceholderData && (address !== null || !hasDelivery(groups));
  const price = quoted && isPriced ? quoted : preview;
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
    ...problems.map((problem) => obstacleOf(problem, facts)),
    hasDelivery(groups) && tip === null && UNREADABLE_TIP,
    failure(quote.error),
    !quoted && CHECKING,
  ];

  return {
    groups,
    price,
    problems,
    tipError: tip === null ? 'unreadable' : preview.tipTooHigh ? 'too_high' : null,
    maxTipMinor: preview.maxTipMinor,
    methods: methods.data ?? [],
    handoverAllowed,
    method,
    obstacle: obstacles.find((obstacle) => !!obstacle) ?? null,
    pay: () => pay({ ...draft, expectedTotalMinor: price.totalMinor, returnTo: RETURN_TO }),
  } as const;
}
