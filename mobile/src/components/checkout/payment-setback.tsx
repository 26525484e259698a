import { Dismiss } from '@/components/cart/notices';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { linesOf, type Outcome } from '@/lib/cart/model';
import { errorMessage } from '@/services/api';
import { useCancelCharge } from '@/services/checkout';
import { forgetRefusal, usePaymentProgress } from '@/services/payment';
import { editCart, useCart } from '@/stores/cart';

export const SETBACKS: Record<Exclude<Outcome, 'placed'>, string> = {
  declined: "Your payment didn't go through",
  cancelled: 'Payment cancelled',
  never_arrived: 'Your payment never reached us',
};

const NO_HARM = 'Nothing was charged, and your cart is as you left it.';

/** Why the last tap on Pay placed no order. */
export function PaymentSetback({ onChooseMethod }: { onChooseMethod?: () => void }) {
  const outcome = useCart((cart) => cart.outcome);
  const refusal = usePaymentProgress((progress) => progress.refusal);
  const isRepriced = useCart((cart) => linesOf(cart).some((line) => line.wasMinor !== null));
  const dismiss = <Dismiss onPress={forgetRefusal} />;

  if (outcome && outcome !== 'placed') {
    return (
      <Notice
        tone={outcome === 'cancelled' ? 'warning' : 'danger'}
        title={SETBACKS[outcome]}
        message={NO_HARM}
        action={<Dismiss onPress={() => editCart((cart) => ({ ...cart, outcome: null }))} />}
      >
        {outcome === 'declined' && onChooseMethod && (
          <Button
            variant="outlined"
            size="small"
            label="Try another way to pay"
            onPress={onChooseMethod}
          />
        )}
      </Notice>
    );
  }
  if (!refusal) return null;

  const { groupId } = refusal.problem;
  if (typeof groupId === 'string') return <EarlierCharge groupId={groupId} />;
  if (refusal.code === 'prices_changed') {
    const title = isRepriced ? 'Check the new total, then pay again' : 'Prices updated';
    return <Notice tone="warning" title={title} message={NO_HARM} action={dismiss} />;
  }
  return <Notice tone="danger" title={refusal.message} message={NO_HARM} action={dismiss} />;
}

function EarlierCharge({ groupId }: { groupId: string }) {
  const { mutate, isPending, error } = useCancelCharge();
  return (
    <Notice
      tone="warning"
      title="Another payment of yours is still being confirmed"
      message={
        error ? errorMessage(error) : 'Wait for it to end, or cancel it to pay for this cart.'
      }
    >
      <Button
        variant="outlined"
        size="small"
        label="Cancel that payment"
        busy={isPending}
        onPress={() => mutate(groupId, { onSuccess: forgetRefusal })}
      />
    </Notice>
  );
}
