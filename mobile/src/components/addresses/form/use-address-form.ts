import {
  type Address,
  type AddressInput,
  addressInputFor,
  DESTINATION_FIELDS,
  strayDistanceKm,
} from '@home-delivery/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { type RefObject, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { MapHandle } from '@/components/map/map-view';
import { useFormChanges } from '@/hooks/use-form-changes';
import { haptics } from '@/lib/haptics';
import { addAddress, changeAddress, newAddressId } from '@/services/addresses';
import { useConfig } from '@/services/config';
import { usePin } from './use-pin';
import { type AddressValues, blankValues } from './values';

interface Options {
  existing: Address | undefined;
  others: Address[];
  map: RefObject<MapHandle | null>;
  onSaved: (address: Address) => void;
}

export function useAddressForm({ existing, others, map, onSaved }: Options) {
  const form = useForm<AddressValues, unknown, AddressInput>({
    resolver: zodResolver(addressInputFor(useConfig().addressFormat)),
    defaultValues: existing ?? blankValues(others),
  });
  const pinning = usePin(form, map, existing);
  /** An address whose pin and postal code disagree, held until the customer confirms it. */
  const [doubt, setDoubt] = useState<{ input: AddressInput; km: number } | null>(null);

  const [id] = useState(() => existing?.id ?? newAddressId());
  const changesIn = useFormChanges<AddressInput>(existing, DESTINATION_FIELDS);
  const saving = useMutation({
    mutationFn: (input: AddressInput) =>
      existing ? changeAddress(id, changesIn(input)) : addAddress(id, input),
  });
  function save(input: AddressInput) {
    setDoubt(null);
    saving.mutate(input, {
      onSuccess(address) {
        haptics.success();
        onSaved(address);
      },
    });
  }

  const checking = useMutation({
    async mutationFn() {
      // A quick typist reaches Save before the code has placed the pin and named the city.
      const places = await pinning.lookUp();
      await form.handleSubmit((input) => {
        const isUnmoved = input.lat === existing?.lat && input.postalCode === existing.postalCode;
        const km = isUnmoved ? null : strayDistanceKm(input, places);
        if (km === null) save(input);
        else setDoubt({ input, km });
      })();
    },
  });

  return {
    form,
    pinning,
    // The list holds a new address as soon as it is saved, even if the reply was lost.
    others: others.filter((address) => address.id !== id),
    submit: () => checking.mutate(),
    busy: checking.isPending || saving.isPending || saving.isSuccess,
    error: saving.error,
    doubt,
    saveAnyway: () => doubt && save(doubt.input),
    dropDoubt: () => setDoubt(null),
  };
}
