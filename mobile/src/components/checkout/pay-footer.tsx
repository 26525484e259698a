import { HANDOVER, hasDelivery } from '@home-delivery/core';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useFormat } from '@/hooks/use-format';
import type { Obstacle, OnRemedy } from '@/lib/checkout/obstacles';
import { usePaymentProgress } from '@/services/payment';
import { clearPaymentFailures, EarlierCharge, PaymentFailures } from './payment-failures';
import type { Checkout } from './use-checkout';

export function PayFooter({ checkout, onRemedy }: { checkout: Checkout; onRemedy: OnRemedy }) {
  const { groups, price, method, methods, earlierCharge } = checkout;
  const { money } = useFormat();
  const isSending = usePaymentProgress(({ doing }) => doing === 'sending');
  const obstacle = isSending ? null : checkout.obstacle;
  const later = hasDelivery(groups) ? ' on handover' : ' at the counter';
  const chooseMethod = methods.length > 1 ? () => onRemedy({ to: 'choose_method' }) : undefined;

  return (
    <>
      <PaymentFailures onChooseMethod={chooseMethod} />
      {earlierCharge ? (
        <EarlierCharge group={earlierCharge} />
      ) : (
        obstacle && <Reason {...obstacle} onRemedy={onRemedy} />
      )}
      <Button
        size="large"
        icon={Lock}
        label={`Pay ${money(price.totalMinor)}${method?.id === HANDOVER ? later : ''}`}
        busy={isSending}
        disabled={obstacle !== null}
        onPress={() => {
          clearPaymentFailures();
          void checkout.pay();
        }}
      />
    </>
  );
}

function Reason({ reason, remedy, onRemedy }: Obstacle & { onRemedy: OnRemedy }) {
  useAnnouncement(reason);
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3">
      <Text
        variant="label"
        weight="medium"
        color={remedy ? 'ink' : 'muted'}
        role="status"
        aria-live="polite"
        className={remedy ? 'grow basis-[8rem]' : 'grow text-center'}
      >
        {reason}
      </Text>
      {remedy && (
        <Button
          variant="wash"
          size="small"
          label={remedy.label}
          tapId={reason}
          onPress={() => onRemedy(remedy)}
        />
      )}
    </View>
  );
}
