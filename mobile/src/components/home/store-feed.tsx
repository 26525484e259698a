import { CATEGORIES, type Category, type Point } from '@home-delivery/core';
import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import StoreIcon from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { View } from 'react-native';
import { OperatorNotice } from '@/components/account/operator-notice';
import { FarFromAddressNotice } from '@/components/addresses/far-from-address-notice';
import { ActiveOrderHero } from '@/components/orders/active-order-hero';
import { TravelModeChooser } from '@/components/pickup/travel-mode-chooser';
import { PAGE_PADDING } from '@/components/shell/page-body';
import { StoreCard } from '@/components/stores/store-card';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { FadeUp } from '@/components/ui/fade-up';
import { PagedList } from '@/components/ui/paged-list';
import { QueryState } from '@/components/ui/query-state';
import { SectionHeader } from '@/components/ui/section-header';
import { useConfig } from '@/hooks/use-config';
import { itemsOf, useNearbyStores, useStoreListing } from '@/services/stores';
import { useShoppingMode } from '@/stores/shopping-mode';
import { CATEGORY_LOOKS } from '@/theme/categories';
import { CategoryTabs } from './category-tabs';
import { Greeting } from './greeting';
import { ModeSwitch } from './mode-switch';
import { OrderAgainRail } from './order-again-rail';

/** Home as a list: the open stores of one category that deliver here, or that offer takeaway. */
export function StoreFeed({ place, onShowMap }: { place: Point; onShowMap: () => void }) {
  const [mode] = useShoppingMode();
  const { notice } = useConfig();
  const isPickup = mode === 'takeaway';
  const [chosen, setChosen] = useState<Category>();

  // Until a tab is chosen, open on one that has something: at 2 a.m. that may be Medicine.
  const open = itemsOf(useNearbyStores(place).data).filter(
    (store) => store.isOpen && (isPickup ? store.offersTakeaway : store.delivers),
  );
  const category =
    chosen ?? CATEGORIES.find((kind) => open.some((store) => store.category === kind)) ?? 'food';
  const { label } = CATEGORY_LOOKS[category];

  const filters = {
    category,
    openNow: true,
    ...(isPickup ? { takeaway: true } : { delivers: true }),
  };
  const listing = useStoreListing(place, { filters }, { saved: true });
  const seeAll = () => router.navigate(`/search?category=${category}`);

  const header = (
    <FadeUp>
      <View className="gap-3">
        <Greeting />
        <OperatorNotice notice={notice} />
        <FarFromAddressNotice />
        <ModeSwitch />
        <CategoryTabs value={category} onChange={setChosen} />
        <ActiveOrderHero />
        <OrderAgainRail place={place} />
        {isPickup ? (
          <View className="flex-row flex-wrap items-center gap-x-2 pb-2">
            <View className="max-w-full grow">
              <SectionHeader title={`${label} to pick up`} />
            </View>
            <TravelModeChooser />
            <Button variant="wash" size="small" icon={MapIcon} label="Map" onPress={onShowMap} />
          </View>
        ) : (
          <SectionHeader
            title={`${label} near you`}
            action={{ label: 'See all', spokenLabel: `See all in ${label}`, onPress: seeAll }}
          />
        )}
      </View>
    </FadeUp>
  );

  const nothingOpen = (
    <EmptyState
      icon={StoreIcon}
      title={isPickup ? 'Nothing is open for takeaway' : 'Nothing open delivers here'}
      hint="Try another category, or see when these stores open."
      action={{ label: 'Include closed stores', variant: 'outlined', onPress: seeAll }}
    />
  );

  return (
    <PagedList
      paging={listing}
      // The sample of nearby stores stands in while a tab loads for the first time.
      data={
        listing.isPending
          ? open.filter((store) => store.category === category)
          : itemsOf(listing.data)
      }
      keyExtractor={(store) => store.id}
      renderItem={({ item }) => <StoreCard store={item} mode={mode} />}
      contentContainerStyle={PAGE_PADDING}
      ListHeaderComponent={header}
      ListEmptyComponent={<QueryState query={listing}>{() => nothingOpen}</QueryState>}
    />
  );
}
