import { HANDOVER, hasDelivery, isDelivery, type PaymentMethod } from '@home-delivery/core';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Divided } from '@/components/ui/divider';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Radio } from '@/components/ui/toggles';
import type { CartGroup } from '@/lib/cart/model';
import type { OnRemedy } from '@/lib/checkout/obstacles';
import { recheckCart } from '@/services/checkout';
import { editCart } from '@/stores/cart';
import { ChoiceCard } from './choice-card';
import { clearPaymentFailures } from './payment-failures';
import type { Checkout } from './use-checkout';

function describe({ id, label }: PaymentMethod, groups: CartGroup[]) {
  if (id !== HANDOVER) return { icon: CreditCard, title: label, subtitle: 'Charged now' };
  const title = !hasDelivery(groups)
    ? 'Pay at the counter'
    : groups.every((group) => isDelivery(group.fulfilment))
      ? 'Pay the agent'
      : 'Pay on handover';
  return { icon: Banknote, title, subtitle: 'Nothing is charged now' };
}

const NO_METHOD = { icon: CreditCard, title: 'Payment method' };

export function MethodCard({ checkout, onRemedy }: { checkout: Checkout; onRemedy: OnRemedy }) {
  const { method, groups } = checkout;
  return (
    <ChoiceCard
      {...(method ? describe(method, groups) : NO_METHOD)}
      isChosen={method !== null}
      onPress={() => onRemedy({ to: 'choose_method' })}
    />
  );
}

interface MethodSheetProps {
  checkout: Checkout;
  visible: boolean;
  onClose: () => void;
}

export function MethodSheet({ checkout, visible, onClose }: MethodSheetProps) {
  const { methods, method, groups, handoverAllowed, cardsUnavailable } = checkout;

  function choose(paymentMethodId: string) {
    // How the last try ended says nothing about the next way to pay.
    clearPaymentFailures();
    editCart((cart) => ({ ...cart, paymentMethodId }));
    onClose();
  }

  return (
    <Sheet visible={visible} title="Payment method" onClose={onClose}>
      {cardsUnavailable && (
        <Notice
          tone="warning"
          title="Cards are unavailable just now"
          action={
            <Button variant="text" size="small" label="Retry" onPress={() => void recheckCart()} />
          }
        />
      )}
      {methods.length === 0 && <Text color="muted">No way to pay is available just now.</Text>}
      <View role="radiogroup" aria-label="Payment method">
        <Divided>
          {methods.map((offered) => (
            <Radio
              key={offered.id}
              {...describe(offered, groups)}
              {...(offered.id === HANDOVER &&
                !handoverAllowed && { disabled: true, subtitle: 'Only for takeaway orders' })}
              checked={offered.id === method?.id}
              onChange={() => choose(offered.id)}
            />
          ))}
        </Divided>
      </View>
    </Sheet>
  );
}
