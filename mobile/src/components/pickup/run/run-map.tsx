import type { Order, Point } from '@home-delivery/core';
import { MapView } from '@/components/map/map-view';
import { MAP_LETTERING } from '@/components/map/shared/lettering';
import { LocationDot, RoundPin } from '@/components/map/shared/pins';
import { Text } from '@/components/ui/text';
import { inkOn } from '@/theme/categories';

export function StopPin({ order, number }: { order: Order; number: number }) {
  const { category } = order.store;
  return (
    <RoundPin color={category}>
      <Text {...MAP_LETTERING} weight="bold" color={inkOn(category)} numeric>
        {String(number)}
      </Text>
    </RoundPin>
  );
}

export function RunMap({ from, orders }: { from: Point; orders: Order[] }) {
  const way = [from, ...orders.map(({ store }) => store)];
  const start = {
    id: 'start',
    lat: from.lat,
    lng: from.lng,
    label: 'Start',
    view: <LocationDot />,
  };
  const pins = orders.map((order, index) => ({
    id: order.id,
    lat: order.store.lat,
    lng: order.store.lng,
    label: `Stop ${index + 1}: ${order.store.name}`,
    view: <StopPin order={order} number={index + 1} />,
  }));

  return (
    <MapView
      still
      label="Map of your pickup run"
      className="h-[230px]"
      fit={way}
      markers={[start, ...pins]}
      lines={[{ id: 'way', points: way, color: 'ink' }]}
    />
  );
}
