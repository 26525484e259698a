import type { PostalPlace } from '@home-delivery/core';
import { useMutation } from '@tanstack/react-query';
import Signpost from 'lucide-react-native/icons/signpost';
import { useState } from 'react';
import { Field } from '@/components/ui/field';
import { errorMessage } from '@/services/api';
import { findPostalCode } from '@/services/places';
import { chooseSpot, usePlaceChoice } from '@/stores/place';
import { PlaceRow } from './place-row';
import { PlaceChoices, usePostalCodeInput } from './postal-code-input';

function PostalCodeSearch({ onChosen }: { onChosen: () => void }) {
  const [code, setCode] = useState('');
  const {
    mutate,
    reset,
    data: places,
    error,
    isPending,
  } = useMutation({ mutationFn: findPostalCode });

  function choose({ lat, lng, postalCode, city }: PostalPlace) {
    chooseSpot({ source: 'postalCode', lat, lng, label: `Near ${postalCode}`, line: city });
    onChosen();
  }
  const input = usePostalCodeInput(() => {
    if (!code.trim()) return;
    mutate(code, { onSuccess: ([only, ...others]) => only && others.length === 0 && choose(only) });
  }, isPending);
  const miss = places?.length === 0 ? "We don't know that postal code. Try one nearby." : null;

  return (
    <>
      <Field
        {...input}
        autoFocus
        value={code}
        error={error ? errorMessage(error) : miss}
        onChangeText={(text) => {
          setCode(text);
          reset();
        }}
      />
      {places && places.length > 1 && <PlaceChoices places={places} onChoose={choose} />}
    </>
  );
}

export function PostalCodeRow({ onChosen }: { onChosen: () => void }) {
  const spot = usePlaceChoice((choice) => choice.spot);
  const [isTyping, setTyping] = useState(false);
  if (isTyping) return <PostalCodeSearch onChosen={onChosen} />;

  const isChosen = spot?.source === 'postalCode';
  return (
    <PlaceRow
      chosen={isChosen}
      icon={Signpost}
      title="Browse by postal code"
      subtitle={isChosen ? `${spot.label}, ${spot.line}` : 'Enough for a takeaway'}
      onPress={() => setTyping(true)}
    />
  );
}
