import type { Store } from '@home-delivery/core';
import { Image } from 'expo-image';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isArtwork, Picture, pictureUrls } from '@/components/ui/picture';
import { serverUrl } from '@/services/api';
import { useProducts } from '@/services/stores';
import { StoreInfo } from './store-info';

const HEIGHT = 184;

/** Two of the store's products, tilted on either side of its artwork. */
function Wares({ store }: { store: Store }) {
  const products = useProducts(store.id, {}).data?.pages[0]?.items ?? [];
  const urls = products
    .flatMap((product) => pictureUrls(product).slice(0, 1))
    .filter((url) => isArtwork(url) && !pictureUrls(store).includes(url));

  return [...new Set(urls)].slice(0, 2).map((url, index) => {
    const side = index === 0 ? -1 : 1;
    const transform = [
      { translateX: side * 98 },
      { translateY: 22 },
      { rotate: `${side * 12}deg` },
    ];
    return (
      <Image
        key={url}
        accessibilityLabel=""
        source={{ uri: serverUrl(url) }}
        style={{ position: 'absolute', width: 56, height: 56, transform }}
      />
    );
  });
}

export function StoreHero({ store }: { store: Store }) {
  const { top } = useSafeAreaInsets();
  return (
    <View>
      <Picture
        category={store.category}
        of={store}
        size={HEIGHT + top}
        artSize={108}
        width="100%"
        radius={0}
      >
        <View className="absolute -bottom-12 h-52 w-52 rounded-full bg-card opacity-40" />
        <Wares store={store} />
      </Picture>
      <View className="-mt-7 px-5 pb-2">
        <StoreInfo store={store} />
      </View>
    </View>
  );
}
