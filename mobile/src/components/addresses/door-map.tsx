import { distanceKm, type GpsPosition, type Point } from '@home-delivery/core';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ComponentProps, useRef } from 'react';
import { View } from 'react-native';
import { type CameraChange, MapView } from '@/components/map/map-view';
import { MAP_LETTERING } from '@/components/map/shared/lettering';
import { DropPin } from '@/components/map/shared/pins';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { iconOfLabel } from './labels';
import type { Locating } from './use-locate';

export const DOOR_ZOOM = 16;
export const AREA_ZOOM = 14.7;

/** Wide enough to show the accuracy circle. */
export const zoomFor = ({ accuracyM }: GpsPosition) =>
  Math.min(DOOR_ZOOM, DOOR_ZOOM - Math.log2(accuracyM / 60));

/** Less than this is a zoom, which moves the middle only by rounding. */
const LEAST_MOVE_KM = 0.0002;

interface DoorMapProps extends ComponentProps<typeof MapView> {
  /** Chooses the pin's icon. */
  addressLabel: string;
  isPlaced?: boolean;
  locating: Locating;
  /** The customer has moved the map, and it has come to rest. */
  onMove: (center: Point) => void;
}

/** The pin stays in the middle, and the map moves under it. */
export function DoorMap({
  addressLabel,
  isPlaced = true,
  locating,
  onMove,
  children,
  ...map
}: DoorMapProps) {
  const lastCenter = useRef<Point | null>(null);

  function noteRest({ center, byCustomer }: CameraChange) {
    const hasMoved = !lastCenter.current || distanceKm(lastCenter.current, center) > LEAST_MOVE_KM;
    lastCenter.current = center;
    if (byCustomer && hasMoved) onMove(center);
  }

  return (
    <MapView {...map} keepsCenter onCameraChange={noteRest}>
      <View pointerEvents="none" className="absolute inset-x-0 bottom-1/2 items-center">
        <DropPin color={isPlaced ? 'brand' : 'control'}>
          <Icon icon={iconOfLabel(addressLabel)} size={18} color="onBrand" />
        </DropPin>
      </View>
      <View pointerEvents="none" className="absolute inset-x-4 top-3 items-center">
        <View className="rounded-full bg-toast px-3 py-1">
          <Text {...MAP_LETTERING} color="white">
            Move the map to your door
          </Text>
        </View>
      </View>
      {children}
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
