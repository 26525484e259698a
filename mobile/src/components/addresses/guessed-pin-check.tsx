import { type Address, intendedAddress, type Point } from '@home-delivery/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { changeAddress } from '@/services/addresses';
import { errorMessage } from '@/services/api';
import { useConfig } from '@/services/config';
import { useOnline } from '@/services/connectivity';
import { suggestionsQuery } from '@/services/places';
import { isFirstLoad } from '@/services/query-client';
import { usePlaceChoice } from '@/stores/place';
import { PinSheet } from './pin-sheet';

/** Asks, once, about a saved address whose pin is only the middle of its postal code. */
export function GuessedPinCheck({ address }: { address: Address }) {
  const isOnline = useOnline();
  const wasAsked = usePlaceChoice(({ askedPinIds }) => askedPinIds.includes(address.id));
  if (address.pinSource !== 'postal_code' || wasAsked || !isOnline) return null;
  return <Question key={address.id} address={address} />;
}

function Question({ address }: { address: Address }) {
  const { country } = useConfig();
  const { id, line, postalCode } = address;
  const suggestions = useQuery(suggestionsQuery({ q: line, postalCode }));
  const saving = useMutation({
    mutationFn: (pin: Point) => changeAddress(id, { ...pin, pinSource: 'hand' }),
  });
  if (isFirstLoad(suggestions)) return null;

  const intended = intendedAddress(address, suggestions.data ?? [], address, country);
  const { lat, lng } = intended?.suggestion ?? address;
  return (
    <PinSheet
      address={{ ...address, lat, lng }}
      doubt={{ reason: intended ? 'looked_up' : 'postal_code' }}
      busy={saving.isPending}
      error={saving.error && errorMessage(saving.error)}
      onConfirm={saving.mutate}
      onClose={() =>
        usePlaceChoice.setState(({ askedPinIds }) => ({ askedPinIds: [...askedPinIds, id] }))
      }
    />
  );
}
