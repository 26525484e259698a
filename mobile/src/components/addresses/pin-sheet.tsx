import { type AddressCopy, type PinDoubt, type Point, roundDegrees } from '@home-delivery/core';
import { useRef, useState } from 'react';
import type { MapHandle } from '@/components/map/map-view';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { streetAndUnit } from '@/lib/address-words';
import type { Format } from '@/lib/format';
import { AREA_ZOOM, DOOR_ZOOM, DoorMap, zoomFor } from './door-map';
import { LocateFailureNotice } from './locate-failure-notice';
import { useLocate } from './use-locate';

/** `looked_up`: the map opens where the text was found, in place of a code's middle. */
type Doubt = PinDoubt | { reason: 'looked_up' };

function explain(doubt: Doubt, { line, postalCode }: AddressCopy, format: Format) {
  switch (doubt.reason) {
    case 'postal_code':
      return `We only know the middle of ${postalCode}`;
    case 'looked_up':
      return `This was saved at the middle of ${postalCode}. Our map has it here`;
    case 'street':
      return "We know the street, but not this number's door";
    case 'rough_fix':
      return 'Your location is only approximate';
    case 'text_changed':
      return 'The address has changed since the pin was placed';
    case 'far_from_code':
      return `It is ${format.distance(doubt.km)} from ${postalCode}`;
    case 'far_from_door':
      return `It is ${format.distance(doubt.km)} from where our map has ${line}`;
  }
}

interface PinSheetProps {
  address: AddressCopy;
  doubt: Doubt;
  busy?: boolean;
  error?: string | null;
  onConfirm: (pin: Point) => void;
  onClose: () => void;
}

/** Asks about a doubtful pin. The customer can move it here, so one tap ends the question. */
export function PinSheet({ address, doubt, busy, error, onConfirm, onClose }: PinSheetProps) {
  const format = useFormat();
  const map = useRef<MapHandle>(null);
  const [pin, setPin] = useState<Point>(address);
  const locating = useLocate((found) => {
    setPin(found);
    map.current?.moveTo(found, zoomFor(found));
  });

  return (
    <Sheet
      visible
      title="Is the pin on your door?"
      onClose={onClose}
      footer={
        <>
          {error ? <Notice tone="danger" title={error} /> : null}
          <Button
            label="Save this pin"
            busy={busy}
            onPress={() => onConfirm({ lat: roundDegrees(pin.lat), lng: roundDegrees(pin.lng) })}
          />
        </>
      }
    >
      <Text variant="row">{`${streetAndUnit(address)}, ${address.city}`}</Text>
      <DoorMap
        ref={map}
        label="The pin to check"
        className="h-[236px] rounded-card"
        center={address}
        zoom={doubt.reason === 'postal_code' ? AREA_ZOOM : DOOR_ZOOM}
        addressLabel={address.label}
        locating={locating}
        onMove={(center) => {
          locating.cancel();
          setPin(center);
        }}
      />
      {locating.failure && <LocateFailureNotice failure={locating.failure} />}
      <Text color="muted">{`${explain(doubt, address, format)}, and the agent goes to the pin.`}</Text>
    </Sheet>
  );
}
