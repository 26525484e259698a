import type { Address } from '@home-delivery/core';
import Trash from 'lucide-react-native/icons/trash-2';
import { useEffect, useRef } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { type ScrollView, View } from 'react-native';
import type { MapHandle } from '@/components/map/map-view';
import { goBack } from '@/components/shell/go-back';
import { Page } from '@/components/shell/page';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { Notice } from '@/components/ui/notice';
import { SurfaceContext } from '@/components/ui/surface';
import { useUnsavedGuard } from '@/components/ui/use-unsaved-guard';
import { errorMessage } from '@/services/api';
import { useDeleteAddress, useReadOnlyReason } from '../use-address-actions';
import { AreaFields } from './area-fields';
import { LabelField } from './label-field';
import { LineField } from './line-field';
import { NearbyDoors } from './nearby-doors';
import { NotesField } from './notes-field';
import { PinMap } from './pin-map';
import { PinNotices } from './pin-notices';
import { RecipientFields } from './recipient-fields';
import { SaveQuestion } from './save-question';
import { useAddressForm } from './use-address-form';

interface AddressFormProps {
  title: string;
  existing?: Address;
  /** The customer's other addresses. */
  others: Address[];
  onSaved: (address: Address) => void;
}

export function AddressForm({ title, existing, others: listed, onSaved }: AddressFormProps) {
  const readOnlyReason = useReadOnlyReason();
  const { mutate: remove } = useDeleteAddress();
  const map = useRef<MapHandle>(null);
  const scroller = useRef<ScrollView>(null);
  const editor = useAddressForm({
    existing,
    others: listed,
    map,
    onSaved(address) {
      allowLeaving();
      onSaved(address);
    },
  });
  const { form, pinning, others, submit, busy, error } = editor;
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
      <SurfaceContext value="card">
        <View className="gap-2.5 bg-card px-5 py-3">
          <LineField editor={editor} />
        </View>
      </SurfaceContext>
      <PinMap ref={map} pinning={pinning} guess={editor.start} label={label} />
      <SurfaceContext value="card">
        <View className="grow gap-2.5 bg-card px-5 py-3">
          <NearbyDoors editor={editor} />
          <PinNotices pinning={pinning} isMissed={isPinMissed} />
          <FormField
            control={form.control}
            name="unit"
            label="Flat, floor or stair"
            placeholder="If there is one"
            autoComplete="address-line2"
            autoCorrect={false}
            onChangeText={() => pinning.noteTyped('unit')}
          />
          <AreaFields form={form} pinning={pinning} />
          <LabelField form={form} others={others} />
          <NotesField form={form} />
          <RecipientFields form={form} />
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
      <SaveQuestion editor={editor} />
      {discardSheet}
    </Page>
  );
}
