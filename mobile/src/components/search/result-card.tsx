import { isForPickup, type ListedStore, type ShoppingMode } from '@home-delivery/core';
import Clock from 'lucide-react-native/icons/clock';
import History from 'lucide-react-native/icons/history';
import { View } from 'react-native';
import { FavouriteButton } from '@/components/products/favourite-button';
import { ProductRow } from '@/components/products/product-row';
import { Fact } from '@/components/stores/fact';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Picture } from '@/components/ui/picture';
import { Pressable } from '@/components/ui/pressable';
import { Rating } from '@/components/ui/stars';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { joinFacts } from '@/lib/join-facts';
import { arrivalText, historyText, openingText, otherModeText } from '@/lib/store-texts';

interface ResultCardProps {
  store: ListedStore;
  mode: ShoppingMode;
  asked: string;
  onOpen: (store: ListedStore) => void;
  onChooseProduct: () => void;
}

export function ResultCard({ store, mode, asked, onOpen, onChooseProduct }: ResultCardProps) {
  const format = useFormat();
  const { history, matches } = store;
  const otherMode = otherModeText(store, mode);

  return (
    <Card role="group" aria-label={store.name} padding="tight" className="mb-3 gap-2">
      <View className="flex-row items-center">
        <Pressable
          className="flex-1 flex-row items-center gap-3 rounded-tile"
          onPress={() => onOpen(store)}
        >
          <Picture category={store.category} of={store} size={46} />
          <View className="flex-1 gap-0.5">
            <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
              <Text variant="row" numberOfLines={2} className="max-w-full">
                {store.name}
              </Text>
              {otherMode && <Tag tone="info" label={otherMode} />}
              {!store.isOpen && store.opensAt !== null && (
                <Tag tone="warning" icon={Clock} label={openingText(store, format)} />
              )}
            </View>
            <View className="flex-row flex-wrap items-center gap-x-2">
              <Rating average={store.ratingAvg} count={store.ratingCount} />
              <Text variant="secondary" className="max-w-full">
                {joinFacts(
                  format.distance(store.distanceKm),
                  arrivalText(store, isForPickup(store, mode), format),
                )}
              </Text>
            </View>
          </View>
        </Pressable>
        <FavouriteButton kind="store" of={store} variant="plain" className="-mr-2" />
      </View>
      {history && (
        <View className="rounded-[9px] bg-brand-wash px-2.5 py-1.5">
          <Fact
            icon={History}
            color="brandInk"
            text={historyText(history, store.timeZone, format)}
          />
        </View>
      )}
      {!history && matches.length > 0 && <Divider />}
      {matches.length > 0 && (
        <View>
          {matches.map((product) => (
            <ProductRow
              key={product.id}
              product={product}
              store={store}
              asked={asked}
              onChoose={onChooseProduct}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
