import type { Store } from '@home-delivery/core';
import type { FlashListRef } from '@shopify/flash-list';
import { clsx } from 'clsx';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Search from 'lucide-react-native/icons/search';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FavouriteButton } from '@/components/products/favourite-button';
import { goBack } from '@/components/shell/go-back';
import { OfflineBanner } from '@/components/shell/offline-banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { QueryState } from '@/components/ui/query-state';
import { Text } from '@/components/ui/text';
import { useOnline } from '@/services/connectivity';
import { OrderedHere } from './ordered-here';
import { ProductList, type ProductListRow } from './product-list';
import { SectionChips } from './section-chips';
import { StoreHero } from './store-hero';
import { useSections } from './use-sections';

const BAR_HEIGHT = 56;
const CHIPS_HEIGHT = 48;
const BANNER_HEIGHT = 40;

/** The store's picture, card and products, with section chips that stick to the top bar. */
export function StoreProducts({ store, onSearch }: { store: Store; onSearch: () => void }) {
  const { top } = useSafeAreaInsets();
  const barBottom = top + (useOnline() ? 0 : BANNER_HEIGHT) + BAR_HEIGHT;
  const list = useRef<FlashListRef<ProductListRow>>(null);
  const heroHeight = useRef(Infinity);
  const [isPinned, setPinned] = useState(false);
  const { products, rows, sections, current, earlier, goTo, followScroll } = useSections(
    store.id,
    list,
    barBottom + CHIPS_HEIGHT,
  );
  const chips = <SectionChips sections={sections} current={current} onChoose={goTo} />;
  const buttons = isPinned ? 'quiet' : 'floating';

  return (
    <View role="main" className="flex-1">
      <View
        pointerEvents="box-none"
        className={clsx(
          'absolute inset-x-0 top-0 z-10',
          isPinned ? 'border-b border-outline bg-card' : 'bg-transparent',
        )}
        style={{ paddingTop: top }}
      >
        <OfflineBanner />
        <View
          pointerEvents="box-none"
          className="h-14 flex-row items-center justify-between gap-3 px-4"
        >
          <IconButton
            variant={buttons}
            icon={ChevronLeft}
            label="Back"
            tapId="back"
            onPress={() => goBack()}
          />
          {isPinned && (
            <Text variant="title" numberOfLines={1} aria-hidden className="flex-1">
              {store.name}
            </Text>
          )}
          <View className="flex-row">
            <FavouriteButton kind="store" of={store} variant={buttons} />
            <IconButton
              variant={buttons}
              icon={Search}
              label="Search this store"
              onPress={onSearch}
            />
          </View>
        </View>
        {isPinned && chips}
      </View>
      <ProductList
        ref={list}
        store={store}
        data={rows}
        paging={products}
        onScroll={({ nativeEvent }) => {
          setPinned(nativeEvent.contentOffset.y >= heroHeight.current - barBottom - 8);
          followScroll(nativeEvent);
        }}
        ListHeaderComponent={
          <View>
            <View onLayout={({ nativeEvent }) => (heroHeight.current = nativeEvent.layout.height)}>
              <StoreHero store={store} />
              <OrderedHere store={store} />
            </View>
            {sections.length > 1 && <View className="min-h-12">{!isPinned && chips}</View>}
            {earlier ? (
              <Button
                variant="text"
                size="small"
                icon={ArrowUp}
                label={`Earlier: ${earlier}`}
                onPress={() => goTo(earlier)}
              />
            ) : null}
          </View>
        }
        ListEmptyComponent={
          <View className="px-5 pt-2">
            <QueryState query={products}>
              {() => (
                <EmptyState
                  icon={PackageOpen}
                  title="Nothing on the shelves yet"
                  hint="This store hasn't listed its products."
                />
              )}
            </QueryState>
          </View>
        }
      />
    </View>
  );
}
