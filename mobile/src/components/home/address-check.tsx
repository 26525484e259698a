import { useState } from 'react';
import { FarFromAddressNotice } from '@/components/addresses/far-from-address-notice';
import { PlaceSheet } from '@/components/addresses/place-sheet';

/** Asks whether the chosen address is still the right one, with the way to another. */
export function AddressCheck() {
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      <FarFromAddressNotice onChooseAnother={() => setChoosing(true)} />
      <PlaceSheet visible={isChoosing} onClose={() => setChoosing(false)} />
    </>
  );
}
