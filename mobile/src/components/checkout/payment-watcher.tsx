import { useQuery } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useEffectEvent } from 'react';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { isSuccess, moneyWords, type Outcome, outcomeWords } from '@/lib/checkout/outcome';
import { haptics } from '@/lib/haptics';
import { checkPayment } from '@/services/payment';
import { markOutcomeShown, useEarlierCharge, useOutcomes } from '@/services/payment-outcomes';
import { useCart, useCartFrozen } from '@/stores/cart';
import { showToast } from '@/stores/toasts';

const CHECK_EVERY_MS = 2000;

/** Android passes through the second on its way back from the gateway's page. */
const CHECKOUT_PATHS = ['/checkout', '/payment/done'];

/** Follows every payment to its end, on whichever screen the customer is, and says how it ended. */
export function PaymentWatcher() {
  useEarlierCharge();
  useQuery({
    queryKey: ['open-payment'],
    queryFn: () => checkPayment().then(() => null),
    enabled: useCartFrozen(),
    refetchInterval: CHECK_EVERY_MS,
    retry: false,
  });

  const { untold, told } = useOutcomes();
  const hasCart = useCart((cart) => cart.groups.length > 0);
  // Checkout shows the failures itself, beside Pay.
  const isOnCheckout = CHECKOUT_PATHS.includes(usePathname()) && hasCart;
  const next = untold.find((outcome) => isSuccess(outcome) || !isOnCheckout);
  if (!next) return null;

  const isExpected = isSuccess(next) ? next.isOwn : told.includes(next.id);
  return isExpected ? <OutcomeToast outcome={next} /> : <OutcomeSheet outcome={next} />;
}

/** For what the customer is waiting to hear: that their order is placed, or their money is back. */
function OutcomeToast({ outcome }: { outcome: Outcome }) {
  const { money } = useFormat();
  const tell = useEffectEvent((told: Outcome) => {
    haptics.success();
    const message = isSuccess(told) ? 'Order placed' : moneyWords(told, money(told.amountMinor));
    showToast(message, { icon: CircleCheck });
    markOutcomeShown(told);
  });
  useEffect(() => tell(outcome), [outcome]);
  return null;
}

/** Anything else stays in front, and so in the way of Pay, until it has been read. */
function OutcomeSheet({ outcome }: { outcome: Outcome }) {
  const { money } = useFormat();
  const { title, message } = outcomeWords(outcome, money(outcome.amountMinor));
  const close = () => markOutcomeShown(outcome);
  const next = isSuccess(outcome)
    ? ({ label: 'See your orders', path: '/orders' } as const)
    : outcome.isOwn && ({ label: 'Back to checkout', path: '/checkout' } as const);

  return (
    <Sheet visible title={title} onClose={close}>
      <Text color="muted">{message}</Text>
      {next && (
        <Button
          label={next.label}
          onPress={() => {
            close();
            router.navigate(next.path);
          }}
        />
      )}
      <Button variant={next ? 'quiet' : 'main'} label="OK" onPress={close} />
    </Sheet>
  );
}
