import {
  CATEGORIES,
  type Category,
  type ListedStore,
  type Point,
  type ShoppingMode,
} from '@home-delivery/core';
import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import StoreIcon from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { View } from 'react-native';
import { FarFromAddressNotice } from '@/components/addresses/far-from-address-notice';
import { PlaceSheet } from '@/components/addresses/place-sheet';
import { ActiveOrderHero } from '@/components/orders/active-order-hero';
import { TravelModeChooser } from '@/components/pickup/travel-mode-chooser';
import { OperatorNotice } from '@/components/shell/operator-notice';
import { PAGE_PADDING } from '@/components/shell/page-body';
import { ModeSwitch } from '@/components/stores/mode-switch';
import { StoreCard } from '@/components/stores/store-card';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { FadeUp } from '@/components/ui/fade-up';
import { PagedList } from '@/components/ui/paged-list';
import { QueryState } from '@/components/ui/query-state';
import { SectionHeader } from '@/components/ui/section-header';
import { SkeletonCards } from '@/components/ui/skeleton';
import { canOrderAhead } from '@/lib/store-texts';
import { useConfig } from '@/services/config';
import { useActiveOrders } from '@/services/orders';
import { isFirstLoad } from '@/services/query-client';
import { useOrderAgain } from '@/services/search';
import { itemsOf, useNearbyStores, useStoreListing } from '@/services/stores';
import { useShoppingMode } from '@/stores/shopping-mode';
import { CATEGORY_LOOKS } from '@/theme/categories';
import { CategoryTabs } from './category-tabs';
import { FavouritesRail, useFavouritesAt } from './favourites-rail';
import { Greeting } from './greeting';
import { OrderAgainRail } from './order-again-rail';
import { OrderAheadChip } from './order-ahead-chip';
import { useAfterPaint } from './use-after-paint';
import { useUrlListing } from './use-url-listing';

const offers = (store: ListedStore, mode: ShoppingMode) =>
  store.isOpen && (mode === 'takeaway' ? store.offersTakeaway : store.delivers);

/** The sample of nearby stores is shown while a category loads for the first time. */
function useOpenStores(
  place: Point,
  mode: ShoppingMode,
  { category, withClosed }: { category: Category | undefined; withClosed: boolean },
  nearby: ListedStore[],
) {
  const way = mode === 'takeaway' ? { takeaway: true } : { delivers: true };
  const takingPickups = (mode === 'takeaway' && withClosed) || undefined;
  const listing = useStoreListing(
    place,
    { filters: { category, openNow: takingPickups ? undefined : true, ...way } },
    { saved: true, takingPickups },
  );
  const sample = nearby.filter((store) => store.category === category && offers(store, mode));
  // An answer worked out offline has every closed store.
  const found = itemsOf(listing.data).filter((store) => store.isOpen || canOrderAhead(store));
  return { listing, stores: listing.isPending ? sample : found };
}

/** Home as a list: the open stores of one category that deliver here, or that offer takeaway. */
export function StoreFeed({ place }: { place: Point }) {
  const [mode] = useShoppingMode();
  const { notice } = useConfig();
  const isPickup = mode === 'takeaway';
  const nearby = itemsOf(useNearbyStores(place).data);

  // Until a tab is chosen, open on one that has something: at 2 a.m. that may be Medicine.
  const {
    category: chosen,
    setCategory,
    isAll,
    withClosed,
    setWithClosed,
    closedParam,
  } = useUrlListing();
  const hasStores = (kind: Category) =>
    nearby.some((store) => store.category === kind && offers(store, mode));
  const category = isAll && isPickup ? undefined : (chosen ?? CATEGORIES.find(hasStores) ?? 'food');
  const label = category ? CATEGORY_LOOKS[category].label : 'Everything';

  // The switch and the tabs answer at once, and the cards follow in a render of their own.
  const shownMode = useAfterPaint(mode);
  const shown = { category: useAfterPaint(category), withClosed };
  const { listing, stores } = useOpenStores(place, shownMode, shown, nearby);
  const seeAll = () => router.navigate({ pathname: '/search', params: { category } });
  const showMap = () =>
    router.navigate({ pathname: '/map', params: { category: chosen, ...closedParam } });

  // Orders and favourites lie above the stores, and would push them down by coming later.
  const favourites = useFavouritesAt(place);
  const isSettling =
    [useActiveOrders(), useOrderAgain(place)].some(isFirstLoad) || favourites.isLoading;

  const aboveStores = (
    <>
      <ActiveOrderHero />
      <OrderAgainRail place={place} />
      <FavouritesRail {...favourites} />
      {isPickup ? (
        <View className="pb-2">
          <SectionHeader title={`${label} to pick up`} />
          <View className="flex-row flex-wrap items-center gap-x-2">
            <View className="grow items-start">
              <OrderAheadChip />
            </View>
            <TravelModeChooser />
            <Button variant="wash" size="small" icon={MapIcon} label="Map" onPress={showMap} />
          </View>
        </View>
      ) : (
        <SectionHeader
          title={`${label} near you`}
          action={{ label: 'See all', spokenLabel: `See all in ${label}`, onPress: seeAll }}
        />
      )}
    </>
  );

  const header = (
    <FadeUp>
      <View className="gap-3">
        <Greeting />
        <OperatorNotice notice={notice} />
        <AddressCheck />
        <ModeSwitch />
        <CategoryTabs value={category} onChange={setCategory} />
        {!isSettling && aboveStores}
      </View>
    </FadeUp>
  );

  const nothingOpen = (
    <EmptyState
      icon={StoreIcon}
      title={isPickup ? 'Nothing is open for takeaway' : 'Nothing open delivers here'}
      hint="Try another category, or see when these stores open."
      action={{
        variant: 'outlined',
        ...(isPickup && !withClosed
          ? { label: 'Order for later', onPress: () => setWithClosed(true) }
          : { label: 'Include closed stores', onPress: seeAll }),
      }}
    />
  );

  return (
    <PagedList
      paging={listing}
      data={isSettling ? [] : stores}
      keyExtractor={(store) => store.id}
      renderItem={({ item }) => <StoreCard store={item} mode={shownMode} />}
      contentContainerStyle={PAGE_PADDING}
      ListHeaderComponent={header}
      ListEmptyComponent={
        isSettling ? (
          <View className="pt-3">
            <SkeletonCards />
          </View>
        ) : (
          <QueryState query={listing}>{() => nothingOpen}</QueryState>
        )
      }
    />
  );
}

/** Asks whether the chosen address is still the right one, with the way to another. */
function AddressCheck() {
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      <FarFromAddressNotice onChooseAnother={() => setChoosing(true)} />
      <PlaceSheet visible={isChoosing} onClose={() => setChoosing(false)} />
    </>
  );
}
