import {
  type Address,
  type AddressInput,
  type AddressSuggestion,
  changesSince,
  DESTINATION_FIELDS,
  intendedAddress,
  isSameDestination,
  pinDoubt,
  type PinDoubt,
  type Point,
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
import { findSuggestions } from '@/services/places';
import { useMapStart } from './use-map-start';
import { usePin } from './use-pin';
import { addressFormSchema, type AddressValues, blankValues, textOf } from './values';

/** What holds up a save until the customer has answered. */
type Question =
  | { about: 'text'; suggestion: AddressSuggestion }
  | { about: 'pin'; input: AddressInput; doubt: PinDoubt };

interface Options {
  existing: Address | undefined;
  others: Address[];
  map: RefObject<MapHandle | null>;
  onSaved: (address: Address) => void;
}

export function useAddressForm({ existing, others, map, onSaved }: Options) {
  const { country, addressFormat } = useConfig();
  const form = useForm<AddressValues, unknown, AddressInput>({
    resolver: zodResolver(addressFormSchema(addressFormat, country)),
    defaultValues: existing ?? blankValues(others),
  });
  const pinning = usePin(form, map, existing);
  const start = useMapStart();
  const [question, setQuestion] = useState<Question | null>(null);

  const [id] = useState(() => existing?.id ?? newAddressId());
  const changesIn = useFormChanges<AddressInput>(existing, [...DESTINATION_FIELDS, 'pinSource']);
  const saving = useMutation({
    mutationFn: (input: AddressInput) =>
      existing ? changeAddress(id, changesIn(input)) : addAddress(id, input),
  });
  function save(input: AddressInput) {
    saving.mutate(input, {
      onSuccess(address) {
        haptics.success();
        onSaved(address);
      },
    });
  }

  /** Looks in a typed postal code, or else around where the customer seems to be. */
  function searchFor(line: string) {
    const postalCode = pinning.typed('postalCode');
    const near = pinning.pin?.placedAt ?? start;
    return {
      q: line.trim(),
      ...(postalCode ? { postalCode } : { lat: near?.lat, lng: near?.lng }),
    };
  }

  /** The imported address that the text means, unless the pin was placed from it already. */
  async function findIntended() {
    const pin = await pinning.settled();
    const text = textOf(form);
    const isLookedUp = pin?.source === 'door' || pin?.source === 'street';
    if (!text.line || (isLookedUp && !changesSince(pin, text, country).line)) return null;
    const found = await findSuggestions(searchFor(text.line)).catch(() => []);
    if (textOf(form).line !== text.line) return null;
    const typed = { ...text, postalCode: pinning.typed('postalCode'), city: pinning.typed('city') };
    const intended = intendedAddress(typed, found, pin, country);
    return intended && { ...intended, isPinTrusted: pin && !pinDoubt(pin, text, { country }) };
  }

  /** Brings the text and the pin together, then saves, or asks what only the customer can know. */
  async function check({ asTyped }: { asTyped: boolean }) {
    setQuestion(null);
    // A quick typist reaches Save before the code has placed the pin and named the city.
    await pinning.settled();
    await pinning.lookUp();
    const isAsSaved = existing && isSameDestination(form.getValues(), existing);
    const intended =
      asTyped || (isAsSaved && existing.pinSource !== 'postal_code') ? null : await findIntended();
    if (intended && !intended.isPinTrusted) {
      if (!intended.isCertain) {
        setQuestion({ about: 'text', suggestion: intended.suggestion });
        return;
      }
      pinning.choose(intended.suggestion);
    }

    // A chosen address may have brought another code.
    const placesOfCode = await pinning.lookUp();
    const pin = await pinning.settled();
    const isDoor = intended?.isCertain && intended.suggestion.precision === 'door';
    const known = isAsSaved ? {} : { placesOfCode, door: isDoor ? intended.suggestion : undefined };
    await form.handleSubmit((values) => {
      const input = { ...values, pinSource: pin?.source ?? null };
      const doubt = pin && pinDoubt(pin, input, { country, ...known });
      if (doubt) setQuestion({ about: 'pin', input, doubt });
      else save(input);
    })();
  }
  const checking = useMutation({ mutationFn: check });

  return {
    form,
    pinning,
    start,
    searchFor,
    findIntended,
    // The list holds a new address as soon as it is saved, even if the reply was lost.
    others: others.filter((address) => address.id !== id),
    submit: () => checking.mutate({ asTyped: false }),
    busy: checking.isPending || saving.isPending || saving.isSuccess,
    error: saving.error,
    question,
    dropQuestion: () => setQuestion(null),
    /** With null, the customer keeps their own text. */
    answerText: (suggestion: AddressSuggestion | null) => {
      if (suggestion) pinning.choose(suggestion);
      checking.mutate({ asTyped: true });
    },
    answerPin: (input: AddressInput, point: Point) => {
      setQuestion(null);
      pinning.confirm(point);
      save({ ...input, ...point, pinSource: 'hand' });
    },
  };
}
export type AddressEditor = ReturnType<typeof useAddressForm>;
