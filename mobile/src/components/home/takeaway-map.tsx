import { type Category, type ListedStore, type Point, pointOf } from '@home-delivery/core';
import { router } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { type CameraChange, type MapHandle, MapView } from '@/components/map/map-view';
import { LocationDot } from '@/components/map/shared/pins';
import { TravelModeChooser } from '@/components/pickup/travel-mode-chooser';
import { ModeSwitch } from '@/components/stores/mode-switch';
import { openStore } from '@/components/stores/open-store';
import { TakeawaySummary, TravelFact } from '@/components/stores/store-card';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { SurfaceContext } from '@/components/ui/surface';
import type { Place } from '@/hooks/use-place';
import { errorMessage } from '@/services/api';
import { itemsOf, useStoreListing } from '@/services/stores';
import { CategoryChips } from './category-chips';
import { OrderAheadChip } from './order-ahead-chip';
import { useStorePins } from './use-store-pins';
import { ALL_CATEGORIES, useUrlListing } from './use-url-listing';

const MOST_PINS = 1000;
const NEAREST_IN_VIEW = 12;
const UNDER_BUTTONS = 56;
const USUAL_CARD_HEIGHT = 184;
/** With less of the map uncovered than this, as under enlarged text, the page scrolls instead. */
const LEAST_CLEAR_MAP = 160;

/** The takeaway stores, nearest first, a page after another until the map has enough. */
function useTakeawayStores(place: Point, category: Category | undefined, withClosed: boolean) {
  const filters = { category, takeaway: true, openNow: withClosed ? undefined : true };
  const listing = useStoreListing(
    place,
    { filters, sort: 'distance' },
    { limit: 100, takingPickups: withClosed || undefined },
  );
  const stores = itemsOf(listing.data);
  const { hasNextPage, isFetching, isError, fetchNextPage } = listing;
  const wantsMore = hasNextPage && !isFetching && !isError && stores.length < MOST_PINS;
  useEffect(() => {
    if (wantsMore) void fetchNextPage();
  }, [wantsMore, stores.length, fetchNextPage]);
  return { listing, stores };
}

function ChosenStore({ store }: { store: ListedStore }) {
  return (
    <Card role="group" aria-label={store.name} padding="tight" className="gap-2">
      <TakeawaySummary store={store} />
      <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
        <TravelModeChooser />
        <TravelFact distanceKm={store.distanceKm} plain />
        <Button label="See menu" className="ml-auto" onPress={() => openStore(store)} />
      </View>
    </Card>
  );
}

export function TakeawayMap({ place }: { place: Place }) {
  const map = useRef<MapHandle>(null);
  const { category, setCategory, withClosed, closedParam } = useUrlListing();
  const [camera, setCamera] = useState<CameraChange>();
  const [chosenId, setChosenId] = useState<string>();
  const [underCard, setUnderCard] = useState(USUAL_CARD_HEIGHT);
  const { listing, stores } = useTakeawayStores(place, category, withClosed);
  const chosen = stores.find((store) => store.id === chosenId) ?? stores[0];
  const total = listing.data?.pages[0]?.total;
  const start = pointOf(place);
  const nearest = [start, ...stores.slice(0, NEAREST_IN_VIEW)];
  const showList = () =>
    router.navigate({
      pathname: '/',
      params: { category: category ?? ALL_CATEGORIES, ...closedParam },
    });

  const pins = useStorePins(stores, camera, {
    chosen,
    onChoose: (store) => setChosenId(store.id),
    onZoom: (point, zoom) => map.current?.moveTo(point, zoom),
  });

  return (
    <ScrollView contentContainerClassName="grow">
      <View className="gap-1 border-b border-outline bg-card px-5 pb-1.5 pt-3">
        <SurfaceContext value="card">
          <ModeSwitch onDelivery={showList} />
        </SurfaceContext>
        <CategoryChips value={category} onChange={setCategory}>
          <OrderAheadChip />
        </CategoryChips>
      </View>
      <MapView
        ref={map}
        label="Takeaway stores near you"
        className="flex-1"
        style={{ minHeight: UNDER_BUTTONS + LEAST_CLEAR_MAP + underCard }}
        fit={nearest}
        insets={{ top: UNDER_BUTTONS, bottom: underCard }}
        markers={[{ ...start, id: 'start', label: place.label, view: <LocationDot /> }, ...pins]}
        lines={chosen ? [{ id: 'way', points: [start, chosen], color: 'ink' }] : []}
        onCameraChange={setCamera}
      >
        <Button
          variant="outlined"
          size="small"
          icon={List}
          label={total ? `List of ${total}` : 'List'}
          className="absolute left-5 top-2"
          busy={listing.isPending}
          onPress={showList}
        />
        <IconButton
          variant="floating"
          color="info"
          icon={LocateFixed}
          label="Show the nearest stores"
          className="absolute right-4 top-2"
          onPress={() => map.current?.fit(nearest)}
        />
        <View
          className="absolute inset-x-5 bottom-0 pb-9"
          // It only grows, so that choosing another store does not move the map.
          onLayout={({ nativeEvent: { layout } }) =>
            setUnderCard((most) => Math.max(most, layout.height))
          }
        >
          {chosen && <ChosenStore store={chosen} />}
          {total === 0 && (
            <Notice
              title="Nothing is open for takeaway"
              message="Try another category, or stores that open later."
            />
          )}
          {listing.isError && !chosen && (
            <Notice
              tone="danger"
              title={errorMessage(listing.error)}
              action={
                <Button
                  variant="text"
                  size="small"
                  label="Retry"
                  onPress={() => void listing.refetch()}
                />
              }
            />
          )}
        </View>
      </MapView>
    </ScrollView>
  );
}
