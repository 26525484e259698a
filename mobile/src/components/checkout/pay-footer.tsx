import { HANDOVER, hasDelivery } from '@home-delivery/core';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import type { Checkout } from '@/hooks/use-checkout';
import { useFormat } from '@/hooks/use-format';
import type { Fix, Obstacle } from '@/lib/checkout/obstacles';
import { usePaymentProgress } from '@/services/payment';
import { clearSetbacks, EarlierCharge, PaymentSetbacks } from './payment-setback';

export function PayFooter({ checkout, onFix }: { checkout: Checkout; onFix: (fix: Fix) => void }) {
  const { groups, price, method, methods, earlierCharge } = checkout;
  const { money } = useFormat();
  const isSending = usePaymentProgress(({ doing }) => doing === 'sending');
  const obstacle = isSending ? null : checkout.obstacle;
  const later = hasDelivery(groups) ? ' on handover' : ' at the counter';
  const chooseMethod = methods.length > 1 ? () => onFix({ to: 'choose_method' }) : undefined;

  return (
    <>
      <PaymentSetbacks onChooseMethod={chooseMethod} />
      {earlierCharge ? (
        <EarlierCharge group={earlierCharge} />
      ) : (
        obstacle && <Reason {...obstacle} onFix={onFix} />
      )}
      <Button
        size="large"
        icon={Lock}
        label={`Pay ${money(price.totalMinor)}${method?.id === HANDOVER ? later : ''}`}
        busy={isSending}
        disabled={obstacle !== null}
        onPress={() => {
          clearSetbacks();
          void checkout.pay();
        }}
      />
    </>
  );
}

function Reason({ reason, fix, onFix }: Obstacle & { onFix: (fix: Fix) => void }) {
  useAnnouncement(reason);
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3">
      <Text
        variant="label"
        weight="medium"
        color={fix ? 'ink' : 'muted'}
        role="status"
        aria-live="polite"
        className={fix ? 'grow basis-[8rem]' : 'grow text-center'}
      >
        {reason}
      </Text>
      {fix && (
        <Button
          variant="wash"
          size="small"
          label={fix.label}
          tapId={reason}
          onPress={() => onFix(fix)}
        />
      )}
    </View>
  );
}
