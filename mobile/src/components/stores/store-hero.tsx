import type { Store } from '@home-delivery/core';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Picture } from '@/components/ui/picture';
import { StoreInfo } from './store-info';

const HEIGHT = 184;

export function StoreHero({ store }: { store: Store }) {
  const { top } = useSafeAreaInsets();
  return (
    <View>
      <Picture
        category={store.category}
        imageUrl={store.imageUrl}
        size={HEIGHT + top}
        artSize={112}
        width="100%"
        radius={0}
      />
      <View className="-mt-7 px-5 pb-2">
        <StoreInfo store={store} />
      </View>
    </View>
  );
}
