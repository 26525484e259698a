import { type Arrival, MAX_ARRIVAL_NOTE_LENGTH, orderRoutes } from '@home-delivery/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { errorMessage } from '@/services/api';
import { useOnline } from '@/services/connectivity';
import { useAnnounceArrival } from '@/services/orders';

interface ArrivalNoteSheetProps {
  orderId: string;
  arrival: Arrival;
  visible: boolean;
  onClose: () => void;
}

export function ArrivalNoteSheet({ orderId, arrival, visible, onClose }: ArrivalNoteSheetProps) {
  const isOnline = useOnline();
  const announce = useAnnounceArrival(orderId);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(orderRoutes.announceArrival.body),
    values: arrival,
    resetOptions: { keepDirtyValues: true },
  });
  const send = handleSubmit((noted) => announce.mutate(noted, { onSuccess: onClose }));

  return (
    <Sheet
      visible={visible}
      title="Note for the store"
      onClose={onClose}
      footer={
        <Button
          label="Send note"
          busy={announce.isPending}
          disabledReason={isOnline ? null : "You can send this once you're back online."}
          onPress={() => void send()}
        />
      }
    >
      <FormField
        control={control}
        name="note"
        label="Where to find you"
        placeholder="Parking spot 4, blue car"
        counter={MAX_ARRIVAL_NOTE_LENGTH}
        returnKeyType="send"
        onSubmitEditing={() => void send()}
      />
      {announce.error && <Notice tone="danger" title={errorMessage(announce.error)} />}
    </Sheet>
  );
}
