import type { Order, PickupState } from '@home-delivery/core';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import IdCard from 'lucide-react-native/icons/id-card';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { CallButton } from '@/components/ui/call-button';
import { Notice } from '@/components/ui/notice';
import {
  askForExactAlarms,
  stopAskingForExactAlarms,
  useShouldAskForExactAlarms,
} from '@/services/push/exact-alarms';
import { needsId } from '../pickups';

/** What the customer has to know before setting off. */
export function PassWarnings({ order, state }: { order: Order; state: PickupState }) {
  const { name, phone } = order.store;
  return (
    <>
      {order.storeUnavailable && (
        <Notice
          tone="warning"
          title={`${name} has closed unexpectedly`}
          message="Your order still stands. Ask the store when you can collect it."
        >
          {phone ? <CallButton phone={phone} variant="outlined" label="Call the store" /> : null}
        </Notice>
      )}
      {state.closedOnArrival && (
        <Notice
          tone="warning"
          title="The store would be closed when you get there"
          message="Take a quicker way, or ask the store to keep your order."
        />
      )}
      {needsId(order) && (
        <Notice
          tone="age"
          icon={IdCard}
          title="Bring your ID"
          message="The store checks it, so this pass can't be shared."
        />
      )}
    </>
  );
}

export function ExactAlarmsNotice() {
  if (!useShouldAskForExactAlarms()) return null;
  return (
    <Notice
      icon={AlarmClock}
      title="Get “Time to leave” on time"
      message="Android may hold it back for an hour, unless you allow alarms and reminders."
    >
      <View className="flex-row flex-wrap gap-x-2">
        <Button
          variant="outlined"
          size="small"
          label="Allow"
          onPress={() => void askForExactAlarms()}
        />
        <Button variant="text" size="small" label="No thanks" onPress={stopAskingForExactAlarms} />
      </View>
    </Notice>
  );
}
