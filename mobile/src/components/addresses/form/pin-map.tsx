import { distanceKm, type GpsPosition, type Point } from '@home-delivery/core';
import { useQuery } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type Ref, useRef, useState } from 'react';
import { View } from 'react-native';
import { type CameraChange, type MapHandle, MapView } from '@/components/map/map-view';
import { MAP_LETTERING } from '@/components/map/shared/lettering';
import { DropPin } from '@/components/map/shared/pins';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useOwnPosition } from '@/hooks/use-own-position';
import { usePlace } from '@/hooks/use-place';
import { useConfig } from '@/services/config';
import { mapStartQuery, postalCodeQuery } from '@/services/places';
import { iconOfLabel } from '../labels';
import { AREA_ZOOM, DOOR_ZOOM, type PinApi } from './use-pin';

/** The best guess at where a new address is, to open the map there. */
function useMapStart(): Point | undefined {
  const { examplePostalCode } = useConfig();
  const { place } = usePlace();
  const own = useOwnPosition();
  const known = own ?? place;
  const example = useQuery({
    ...postalCodeQuery(examplePostalCode ?? ''),
    enabled: !known && examplePostalCode !== null,
  });
  const served = useQuery({ ...mapStartQuery, enabled: !known && examplePostalCode === null });
  return known ?? example.data?.[0] ?? served.data?.center ?? undefined;
}

/** Less than this is a zoom, which moves the middle only by rounding. */
const LEAST_MOVE_KM = 0.0002;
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
  /** Chooses the pin's icon. */
  label: string;
  ref: Ref<MapHandle>;
}

const isSamePoint = (a?: Point | null, b?: Point | null) => a?.lat === b?.lat && a?.lng === b?.lng;

/** The pin stays in the middle, and the map moves under it. */
export function PinMap({ pinning, label, ref }: PinMapProps) {
  const { pin, position, locating } = pinning;
  const guess = useMapStart();
  // A better guess may come late, and must not move the map once a pin is placed.
  const [start, setStart] = useState(pin ?? guess);
  if (!pin && !isSamePoint(guess, start)) setStart(guess);
  const [zoom] = useState(pin ? DOOR_ZOOM : AREA_ZOOM);
  const lastCenter = useRef<Point | null>(null);

  function noteRest({ center, byCustomer }: CameraChange) {
    const hasMoved = !lastCenter.current || distanceKm(lastCenter.current, center) > LEAST_MOVE_KM;
    lastCenter.current = center;
    if (byCustomer && hasMoved) pinning.moveByHand(center);
  }

  return (
    <MapView
      ref={ref}
      label="The pin of this address"
      className="h-[236px]"
      center={start}
      zoom={zoom}
      own={position}
      keepsCenter
      onCameraChange={noteRest}
    >
      <View pointerEvents="none" className="absolute inset-x-0 bottom-1/2 items-center">
        <DropPin color={pin ? 'brand' : 'control'}>
          <Icon icon={iconOfLabel(label)} size={18} color="onBrand" />
        </DropPin>
      </View>
      <View pointerEvents="none" className="absolute inset-x-4 top-3 items-center">
        <View className="rounded-full bg-toast px-3 py-1">
          <Text {...MAP_LETTERING} color="white">
            Move the map to your door
          </Text>
        </View>
      </View>
      {position && pin?.placedBy === 'gps' && (
        <View pointerEvents="none" className="absolute bottom-1/2 left-1/2 pl-9">
          <Accuracy position={position} />
        </View>
      )}
      <Button
        variant="outlined"
        size="small"
        icon={LocateFixed}
        label="Use my location"
        busy={locating.busy}
        className="absolute bottom-[18px] right-3"
        onPress={locating.start}
      />
    </MapView>
  );
}
