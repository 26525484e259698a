import type { Product, Store } from '@home-delivery/core';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Picture } from '@/components/ui/picture';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { AddToCart } from './add-to-cart';
import { openProduct } from './open-product';
import { ProductPrice } from './product-price';
import { AllergenTag } from './product-tags';

/** A product in a rail. Its children go under the name. */
export function ProductCard({
  product,
  store,
  children,
}: PropsWithChildren<{ product: Product; store: Store }>) {
  return (
    <Card padding="none" className="mb-1 min-w-[7.25rem] p-1.5 pb-1">
      <Pressable className="grow rounded-tile" onPress={() => openProduct(product, store)}>
        <Picture category={store.category} of={product} size={68} width="100%" />
        <View className="w-[6.5rem] grow items-start pl-1.5 pt-2">
          <Text variant="label" numberOfLines={2} className="max-w-full">
            {product.name}
          </Text>
          {children}
          <AllergenTag product={product} category={store.category} />
        </View>
      </Pressable>
      <View className="min-h-11 flex-row items-center justify-between gap-1.5 pl-1.5">
        <ProductPrice product={product} />
        <AddToCart product={product} store={store} compact again />
      </View>
    </Card>
  );
}
