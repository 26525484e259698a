import { HANDOVER, type Order, canMove } from '@home-delivery/core';
import { useState } from 'react';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useFormat } from '@/hooks/use-format';
import { haptics } from '@/lib/haptics';
import { netTotalMinor } from '@/lib/orders/amounts';
import { errorMessage } from '@/services/api';
import { useOnline } from '@/services/connectivity';
import { useActiveOrders, useCancelOrder } from '@/services/orders';

/** The sheet stays mounted without the button, to explain if the store accepts first. */
export function CancelOrder({ order }: { order: Order }) {
  const format = useFormat();
  const isOnline = useOnline();
  const [isAsking, setAsking] = useState(false);
  const cancel = useCancelOrder(order.id);
  const mayCancel = canMove(order, 'cancelled', 'customer');
  const offline = isOnline ? null : "You can cancel once you're back online.";
  const money =
    order.paymentMethodId === HANDOVER
      ? 'Nothing has been charged.'
      : `You get ${format.money(netTotalMinor(order))} back.`;

  const others = (useActiveOrders().data ?? []).filter(
    ({ id, groupId }) => groupId === order.groupId && id !== order.id,
  );

  function close() {
    setAsking(false);
    cancel.reset();
  }

  return (
    <>
      {mayCancel && (
        <Button
          variant="danger"
          label="Cancel"
          disabledReason={offline}
          onPress={() => setAsking(true)}
        />
      )}
      <ConfirmSheet
        danger
        visible={isAsking && order.status !== 'cancelled'}
        title="Cancel this order?"
        message={others.length > 0 ? `${money} Your other orders go ahead.` : money}
        confirmLabel="Cancel order"
        cancelLabel="Keep order"
        busy={cancel.isPending}
        error={mayCancel && cancel.error ? errorMessage(cancel.error) : null}
        disabledReason={mayCancel ? offline : `${order.store.name} has already accepted it.`}
        onConfirm={() => cancel.mutate(undefined, { onSuccess: () => haptics.warning() })}
        onClose={close}
      />
    </>
  );
}
