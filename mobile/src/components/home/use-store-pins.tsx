import { type ListedStore, type Point, pointOf } from '@home-delivery/core';
import { useMemo } from 'react';
import { View } from 'react-native';
import Supercluster from 'supercluster';
import type { CameraChange, MapMarker } from '@/components/map/map-view';
import { MAP_LETTERING } from '@/components/map/shared/lettering';
import { DropPin, RoundPin } from '@/components/map/shared/pins';
import { CountBadge } from '@/components/ui/count-badge';
import { Icon } from '@/components/ui/icon';
import { Picture } from '@/components/ui/picture';
import { Text } from '@/components/ui/text';
import { CATEGORY_LOOKS, inkOn } from '@/theme/categories';

/** Far enough apart, in points, that each pin can be hit with a thumb. */
const CLUSTER_RADIUS = 48;
const DEEPEST_ZOOM = 17;

type Clusters = Supercluster<{ store: ListedStore }, object>;

/** Clusters exist only at whole zooms, so the radius makes up for the rest. */
function clusterStores(stores: ListedStore[], partZoom: number): Clusters {
  const radius = CLUSTER_RADIUS / 2 ** partZoom;
  const clusters: Clusters = new Supercluster({ radius, maxZoom: DEEPEST_ZOOM });
  return clusters.load(
    stores.map((store) => ({
      type: 'Feature',
      properties: { store },
      geometry: { type: 'Point', coordinates: [store.lng, store.lat] },
    })),
  );
}

interface Choosing {
  chosen: ListedStore | undefined;
  onChoose: (store: ListedStore) => void;
  onZoom: (point: Point, zoom: number) => void;
}

/** With `others`, it stands for its close neighbours too, and shows their number. */
function chosenPin(store: ListedStore, onPress: () => void, others = 0): MapMarker {
  const { id, name, category } = store;
  const label = `${name}, ${CATEGORY_LOOKS[category].label}`;
  const view = (
    <View>
      <DropPin color={category}>
        <Picture essential category={category} of={store} size={30} radius={15} />
      </DropPin>
      {others > 0 && (
        <View className="absolute right-0 top-0">
          <CountBadge inverse count={others + 1} />
        </View>
      )}
    </View>
  );
  const spoken = others > 0 ? `${label}, and ${others} more close by` : label;
  return { ...pointOf(store), id, label: spoken, onPress, anchor: 'bottom', view };
}

function storePin(store: ListedStore, { chosen, onChoose }: Choosing): MapMarker {
  const { id, name, category } = store;
  const onPress = () => onChoose(store);
  if (id === chosen?.id) return chosenPin(store, onPress);
  const { label, icon } = CATEGORY_LOOKS[category];
  const pin = { ...pointOf(store), id, label: `${name}, ${label}`, onPress };
  const glyph = <Icon icon={icon} size={15} color={inkOn(category)} />;
  return { ...pin, view: <RoundPin color={category}>{glyph}</RoundPin> };
}

function clusterPin(clusters: Clusters, id: number, count: number, at: Point, choosing: Choosing) {
  const stores = clusters.getLeaves(id, Infinity).map((leaf) => leaf.properties.store);
  const chosenAt = stores.findIndex((store) => store.id === choosing.chosen?.id);
  function open() {
    const apartAt = clusters.getClusterExpansionZoom(id);
    if (apartAt <= DEEPEST_ZOOM) {
      choosing.onZoom(at, apartAt + 1);
      return;
    }
    // Stores in one building never come apart, so each press steps to the next of them.
    const next = stores[(chosenAt + 1) % count];
    if (next) choosing.onChoose(next);
  }
  const chosen = stores[chosenAt];
  if (chosen) return chosenPin(chosen, open, count - 1);
  const view = (
    <RoundPin color="ink" size={count > 9 ? 40 : 34}>
      <Text {...MAP_LETTERING} weight="bold" color="card">
        {String(count)}
      </Text>
    </RoundPin>
  );
  return { ...at, id: `cluster-${id}`, label: `${count} stores`, onPress: open, view };
}

/** A pin for each store in view, or one with a count where several are too close together. */
export function useStorePins(
  stores: ListedStore[],
  camera: CameraChange | undefined,
  choosing: Choosing,
): MapMarker[] {
  const partZoom = (camera?.zoom ?? 0) % 1;
  const clusters = useMemo(() => clusterStores(stores, partZoom), [stores, partZoom]);
  if (!camera) return [];
  const zoom = Math.min(Math.floor(camera.zoom), DEEPEST_ZOOM);
  const pins = clusters.getClusters([...camera.bounds], zoom).map(({ geometry, properties }) => {
    if ('store' in properties) return storePin(properties.store, choosing);
    const [lng = 0, lat = 0] = geometry.coordinates;
    return clusterPin(
      clusters,
      properties.cluster_id,
      properties.point_count,
      { lat, lng },
      choosing,
    );
  });
  const isChosen = (pin: MapMarker) => Number(pin.id === choosing.chosen?.id);
  return pins.sort((a, b) => isChosen(a) - isChosen(b));
}
