import type { Address } from '@home-delivery/core';
import Trash from 'lucide-react-native/icons/trash-2';
import { useEffect, useRef } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { type ScrollView, View } from 'react-native';
import type { MapHandle } from '@/components/map/map-view';
import { goBack } from '@/components/shell/go-back';
import { Page } from '@/components/shell/page';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { SurfaceContext } from '@/components/ui/surface';
import { useUnsavedGuard } from '@/components/ui/use-unsaved-guard';
import { useFormat } from '@/hooks/use-format';
import { errorMessage } from '@/services/api';
import { useDeleteAddress, useReadOnlyReason } from '../use-address-actions';
import { AreaFields } from './area-fields';
import { LabelField } from './label-field';
import { LineField } from './line-field';
import { NotesField } from './notes-field';
import { PinMap } from './pin-map';
import { PinNotices } from './pin-notices';
import { useAddressForm } from './use-address-form';

interface AddressFormProps {
  title: string;
  existing?: Address;
  /** The customer's other addresses. */
  others: Address[];
  onSaved: (address: Address) => void;
}

export function AddressForm({ title, existing, others: listed, onSaved }: AddressFormProps) {
  const format = useFormat();
  const readOnlyReason = useReadOnlyReason();
  const { mutate: remove } = useDeleteAddress();
  const map = useRef<MapHandle>(null);
  const scroller = useRef<ScrollView>(null);
  const { form, pinning, others, submit, busy, error, doubt, saveAnyway, dropDoubt } =
    useAddressForm({
      existing,
      others: listed,
      map,
      onSaved(address) {
        allowLeaving();
        onSaved(address);
      },
    });
  const { isDirty, errors, submitCount } = useFormState({ control: form.control });
  const { discardSheet, allowLeaving } = useUnsavedGuard(isDirty);
  const label = useWatch({ control: form.control, name: 'label' });

  // The pin is no field, so the form can't take the focus to it.
  const isPinMissed = Boolean(errors.lat);
  useEffect(() => {
    if (isPinMissed) scroller.current?.scrollTo({ y: 0 });
  }, [isPinMissed, submitCount]);

  return (
    <Page
      title={title}
      back="/addresses"
      padded={false}
      scrollRef={scroller}
      footer={
        <>
          {error && <Notice tone="danger" title={errorMessage(error)} />}
          <Button
            size="large"
            label="Save address"
            busy={busy}
            disabledReason={readOnlyReason}
            onPress={submit}
          />
        </>
      }
    >
      <PinMap ref={map} pinning={pinning} label={label} />
      <SurfaceContext value="card">
        <View className="grow gap-2.5 bg-card px-5 py-3">
          <PinNotices pinning={pinning} isMissed={isPinMissed} />
          <AreaFields form={form} pinning={pinning} />
          <LineField form={form} pin={pinning.pin} others={others} />
          <LabelField form={form} others={others} />
          <NotesField form={form} />
          {existing && (
            <Button
              variant="dangerText"
              icon={Trash}
              label="Delete address"
              disabled={readOnlyReason !== null}
              onPress={() => {
                allowLeaving();
                goBack('/addresses');
                remove(existing);
              }}
            />
          )}
        </View>
      </SurfaceContext>
      {doubt && (
        <ConfirmSheet
          visible
          title="Is the pin in the right place?"
          message={`It is ${format.distance(doubt.km)} from ${doubt.input.postalCode}, and the agent goes to the pin.`}
          confirmLabel="Save anyway"
          cancelLabel="Check the pin"
          onConfirm={saveAnyway}
          onClose={dropDoubt}
        />
      )}
      {discardSheet}
    </Page>
  );
}
