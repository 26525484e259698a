import type { AddressCopy, Order, StoreCopy } from '@home-delivery/core';
import Bike from 'lucide-react-native/icons/bike';
import House from 'lucide-react-native/icons/house';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useRef } from 'react';
import { type MapHandle, type MapMarker, MapView } from '@/components/map/map-view';
import { DropPin, RoundPin } from '@/components/map/shared/pins';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { useOwnPosition } from '@/hooks/use-own-position';
import { CATEGORY_LOOKS, inkOn } from '@/theme/categories';

const storeMarker = ({ lat, lng, name, category }: StoreCopy): MapMarker => ({
  id: 'store',
  lat,
  lng,
  label: name,
  view: (
    <RoundPin color={category}>
      <Icon icon={CATEGORY_LOOKS[category].icon} size={16} color={inkOn(category)} />
    </RoundPin>
  ),
});

const destinationMarker = ({ lat, lng, label }: AddressCopy): MapMarker => ({
  id: 'destination',
  lat,
  lng,
  label: `Destination: ${label}`,
  anchor: 'bottom',
  view: (
    <DropPin color="ink">
      <Icon icon={House} color="card" />
    </DropPin>
  ),
});

const agentMarkers = ({ agentPosition, agentName }: Order): MapMarker[] =>
  agentPosition
    ? [
        {
          id: 'agent',
          lat: agentPosition.lat,
          lng: agentPosition.lng,
          label: agentName ? `Your agent, ${agentName}` : 'Your agent',
          glide: true,
          view: (
            <RoundPin color="brand" size={42}>
              <Icon icon={Bike} size={22} color="onBrand" />
            </RoundPin>
          ),
        },
      ]
    : [];

export function TrackingMap({ order, destination }: { order: Order; destination: AddressCopy }) {
  const map = useRef<MapHandle>(null);
  const own = useOwnPosition({ watch: true });
  const markers = [
    storeMarker(order.store),
    destinationMarker(destination),
    ...agentMarkers(order),
  ];
  const hasLeftStore = order.status === 'picked_up_by_agent';
  const wayStart = (hasLeftStore ? order.agentPosition : null) ?? order.store;

  return (
    <MapView
      ref={map}
      label="Map of your delivery"
      className="h-[340px] rounded-card border border-outline"
      fit={markers}
      markers={markers}
      lines={[{ id: 'way', points: [wayStart, destination], color: 'brand' }]}
      own={own}
    >
      <IconButton
        variant="floating"
        icon={LocateFixed}
        label="Show the whole way"
        className="absolute right-2 top-2"
        onPress={() => map.current?.fit(markers)}
      />
    </MapView>
  );
}
