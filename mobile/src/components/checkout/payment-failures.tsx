import type { CheckoutGroup } from '@home-delivery/core';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';
import { DismissButton } from '@/components/cart/notices';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useFormat } from '@/hooks/use-format';
import { isSuccess, type Outcome, outcomeWords } from '@/lib/checkout/outcome';
import { errorMessage } from '@/services/api';
import { markOutcomeShown, useCancelCharge, useOutcomes } from '@/services/payment-outcomes';
import { useCartFrozen } from '@/stores/cart';

const useFailures = create<{ shown: Outcome[] }>(() => ({ shown: [] }));

export const clearPaymentFailures = () => useFailures.setState({ shown: [] });

function show(outcome: Outcome) {
  useFailures.setState(({ shown }) => {
    const isOwn = outcome.isOwn || shown.some((other) => other.id === outcome.id && other.isOwn);
    return { shown: [...shown.filter(({ id }) => id !== outcome.id), { ...outcome, isOwn }] };
  });
  markOutcomeShown(outcome);
}

/** Shows the outcomes that placed no order, beside Pay, while Checkout is in front. */
export function PaymentFailures({ onChooseMethod }: { onChooseMethod?: () => void }) {
  const { money } = useFormat();
  const { shown } = useFailures();
  const next = useOutcomes(({ untold }) => untold.find((outcome) => !isSuccess(outcome)));
  const isInFront = usePathname() === '/checkout';
  const frozen = useCartFrozen();

  useEffect(() => {
    if (next && isInFront && !frozen) show(next);
  }, [next, isInFront, frozen]);
  useEffect(() => clearPaymentFailures, []);

  return shown.map((outcome) => (
    <Notice
      key={outcome.id}
      tone={outcome.ending === 'declined' ? 'danger' : 'warning'}
      {...outcomeWords(outcome, money(outcome.amountMinor))}
      action={
        <DismissButton
          onPress={() => useFailures.setState({ shown: shown.filter((one) => one !== outcome) })}
        />
      }
    >
      {outcome.ending === 'declined' && onChooseMethod && (
        <Button
          variant="outlined"
          size="small"
          label="Try another way to pay"
          onPress={onChooseMethod}
        />
      )}
    </Notice>
  ));
}

export function EarlierCharge({ group }: { group: CheckoutGroup }) {
  const { money } = useFormat();
  const { mutate, isPending, error } = useCancelCharge();
  const advice = `It is for ${money(group.totalMinor)}. Wait to hear how it ends, or cancel it to pay for this cart.`;
  return (
    <Notice
      tone="warning"
      title="Another payment of yours is still being confirmed"
      message={error ? errorMessage(error) : advice}
    >
      <Button
        variant="outlined"
        size="small"
        label="Cancel that payment"
        busy={isPending}
        onPress={() => mutate(group.id)}
      />
    </Notice>
  );
}
