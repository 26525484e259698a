import { useMutation } from '@tanstack/react-query';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { Page } from '@/components/shell/page';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { useFormat } from '@/hooks/use-format';
import { errorMessage } from '@/services/api';
import { useOnline } from '@/services/connectivity';
import { cancelPayment, continueAtGateway, usePaymentProgress } from '@/services/payment';
import { useCart } from '@/stores/cart';

/** Shown in place of Checkout while a payment's outcome is unknown. It offers no way to pay twice. */
export function OpenPayment() {
  const { money } = useFormat();
  const online = useOnline();
  const amount = money(useCart((cart) => cart.payment?.body.expectedTotalMinor ?? 0));
  const { actionUrl, doing } = usePaymentProgress();
  const cancel = useMutation({ mutationFn: cancelPayment });

  const footer = (
    <>
      {cancel.error && <Notice tone="danger" title={errorMessage(cancel.error)} />}
      {actionUrl !== null && (
        <Button
          size="large"
          label="Open the payment page"
          disabled={!online || doing !== null}
          onPress={() => void continueAtGateway()}
        />
      )}
      <Button
        variant="outlined"
        label="Cancel payment"
        busy={doing !== null}
        disabledReason={online ? null : "We'll find out as soon as you're back online."}
        onPress={() => cancel.mutate()}
      />
    </>
  );

  return (
    <Page title="Checkout" back="/cart" footer={footer}>
      {actionUrl === null ? (
        <EmptyState
          icon={Hourglass}
          tone="info"
          title="Your payment is being confirmed"
          hint={`There is no need to pay again. We keep checking on your ${amount}, and will tell you how it ends.`}
        />
      ) : (
        <EmptyState
          icon={CreditCard}
          title="Finish paying on the payment page"
          hint={`Nothing is ordered until you have approved ${amount} there.`}
        />
      )}
    </Page>
  );
}
