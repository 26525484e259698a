import { hasTerm, phraseOf, type Product, type Store, termsOf } from '@home-delivery/core';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { Picture } from '@/components/ui/picture';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { AddToCart } from './add-to-cart';
import { ProductTags } from './product-tags';

interface ProductRowProps {
  product: Product;
  store: Store;
  /** Makes it the smaller row of a search result, with the words that were asked for in bold. */
  asked?: string;
}

function withMatchesInBold(name: string, asked: string) {
  const terms = termsOf(asked);
  const isAsked = (word: string) => terms.some((term) => hasTerm(phraseOf(word), term));
  return name.split(/(\s+)/).map((word, index) =>
    isAsked(word) ? (
      <Text key={index} weight="bold">
        {word}
      </Text>
    ) : (
      word
    ),
  );
}

export function ProductRow({ product, store, asked }: ProductRowProps) {
  const dense = asked !== undefined;
  const format = useFormat();
  const ink = product.inStock ? 'ink' : 'muted';
  const description = product.description ? (
    <Text variant="secondary" numberOfLines={dense ? 1 : 2} className={clsx(dense && 'flex-1')}>
      {product.description}
    </Text>
  ) : null;

  return (
    <View className={clsx('flex-row items-center gap-3', dense ? 'py-1' : 'py-3')}>
      <Picture category={store.category} imageUrl={product.imageUrl} size={dense ? 40 : 56} />
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-2">
        {/* Its width is in text units, so that with large text the button drops below it. */}
        <View className="max-w-full shrink grow basis-[6rem] gap-0.5">
          <Text variant={dense ? 'body' : 'item'} color={ink} numberOfLines={3}>
            {dense ? withMatchesInBold(product.name, asked) : product.name}
          </Text>
          {!dense && description}
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            <Text variant={dense ? 'label' : 'body'} weight="bold" color={ink} numeric>
              {format.money(product.priceMinor)}
            </Text>
            <ProductTags product={product} />
            {dense && description}
          </View>
        </View>
        <AddToCart product={product} store={store} />
      </View>
    </View>
  );
}
