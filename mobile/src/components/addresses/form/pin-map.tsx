import type { GpsPosition, Point } from '@home-delivery/core';
import { type Ref, useState } from 'react';
import { View } from 'react-native';
import type { MapHandle } from '@/components/map/map-view';
import { Tag } from '@/components/ui/tag';
import { useFormat } from '@/hooks/use-format';
import { AREA_ZOOM, DOOR_ZOOM, DoorMap } from '../door-map';
import type { PinApi } from './use-pin';

const FEET_PER_METRE = 3.281;

function Accuracy({ position }: { position: GpsPosition }) {
  const format = useFormat();
  const { accuracyM } = position;
  const short =
    format.unit.label === 'mi'
      ? `${Math.ceil(accuracyM * FEET_PER_METRE)} ft`
      : `${Math.ceil(accuracyM)} m`;
  return (
    <Tag
      tone="info"
      label={`GPS ±${accuracyM < 300 ? short : format.distance(accuracyM / 1000)}`}
    />
  );
}

interface PinMapProps {
  pinning: PinApi;
  /** Where to open until there is a pin. */
  guess: Point | undefined;
  /** Chooses the pin's icon. */
  label: string;
  ref: Ref<MapHandle>;
}

const isSamePoint = (a?: Point | null, b?: Point | null) => a?.lat === b?.lat && a?.lng === b?.lng;

export function PinMap({ pinning, guess, label, ref }: PinMapProps) {
  const { pin, position, locating } = pinning;
  // A better guess may come late, and must not move the map once a pin is placed.
  const [start, setStart] = useState(pin ?? guess);
  if (!pin && !isSamePoint(guess, start)) setStart(guess);
  const [zoom] = useState(pin ? DOOR_ZOOM : AREA_ZOOM);

  return (
    <DoorMap
      ref={ref}
      label="The pin of this address"
      className="h-[236px]"
      center={start}
      zoom={zoom}
      own={position}
      addressLabel={label}
      isPlaced={pin !== null}
      locating={locating}
      onMove={pinning.moveByHand}
    >
      {position && pin?.source === 'gps' && (
        <View pointerEvents="none" className="absolute bottom-1/2 left-1/2 pl-9">
          <Accuracy position={position} />
        </View>
      )}
    </DoorMap>
  );
}
