import type { ListedStore, Point, Product } from '@home-delivery/core';
import { router } from 'expo-router';
import { View } from 'react-native';
import { AddToCart } from '@/components/products/add-to-cart';
import { openProduct } from '@/components/products/open-product';
import { useCaveat } from '@/components/search/use-caveat';
import { openStore } from '@/components/stores/open-store';
import { Picture } from '@/components/ui/picture';
import { Rail } from '@/components/ui/rail';
import { SectionHeader } from '@/components/ui/section-header';
import { useFormat } from '@/hooks/use-format';
import { joinFacts } from '@/lib/join-facts';
import { kindText } from '@/lib/store-texts';
import { useFavouriteProducts, useFavourites } from '@/services/favourites';
import { itemsOf, useStoreListing } from '@/services/stores';
import { RailCard } from './rail-card';

/** Nothing but the ids is fetched for a customer who has no favourites. */
export function useFavouritesAt(place: Point) {
  const ids = useFavourites();
  const { storeIds = [], productIds = [] } = ids.data ?? {};
  const [hasStores, hasProducts] = [storeIds.length > 0, productIds.length > 0];
  const stores = useStoreListing(
    hasStores ? place : null,
    { filters: { favourite: true } },
    { saved: true },
  );
  const products = useFavouriteProducts(hasProducts ? place : null);
  return {
    stores: itemsOf(stores.data).filter(({ id }) => storeIds.includes(id)),
    products: products.data?.items.filter(({ product }) => productIds.includes(product.id)) ?? [],
    isLoading: [ids, stores, products].some((query) => query.isLoading && !query.isFetched),
  };
}

function FavouriteStore({ store }: { store: ListedStore }) {
  return (
    <RailCard
      picture={<Picture category={store.category} of={store} size={42} />}
      title={store.name}
      subtitle={useCaveat(store) ?? kindText(store)}
      onPress={() => openStore(store)}
    />
  );
}

function FavouriteProduct({ product, store }: { product: Product; store: ListedStore }) {
  const { money } = useFormat();
  return (
    <RailCard
      picture={<Picture category={store.category} of={product} size={42} />}
      title={product.name}
      subtitle={joinFacts(money(product.priceMinor), useCaveat(store) ?? store.name)}
      onPress={() => openProduct(product, store)}
    >
      <AddToCart product={product} store={store} compact />
    </RailCard>
  );
}

export function FavouritesRail({ stores, products }: ReturnType<typeof useFavouritesAt>) {
  if (stores.length + products.length === 0) return null;

  const seeAll = {
    label: 'See all',
    spokenLabel: 'See all favourite stores',
    onPress: () => router.navigate('/search?favourite=true'),
  };
  return (
    <View role="group" aria-label="Favourites" className="-my-2">
      <SectionHeader title="Favourites" action={stores.length > 0 ? seeAll : undefined} />
      <Rail>
        {stores.map((store) => (
          <FavouriteStore key={store.id} store={store} />
        ))}
        {products.map(({ product, store }) => (
          <FavouriteProduct key={product.id} product={product} store={store} />
        ))}
      </Rail>
    </View>
  );
}
