import { type FoundProduct, hasTerm, phraseOf, type Store, termsOf } from '@home-delivery/core';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { Picture } from '@/components/ui/picture';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { AddToCart } from './add-to-cart';
import { openProduct } from './open-product';
import { ProductPrice } from './product-price';
import { ProductTags } from './product-tags';

interface ProductRowProps {
  product: FoundProduct;
  store: Store;
  /** Makes it the smaller row of a search result, with the words that were asked for in bold. */
  asked?: string;
  /** Called first, when the product is opened or added. */
  onChoose?: () => void;
}

const REASON_LABELS = {
  kind: 'Counts as',
  need: 'For',
  section: 'In',
  keyword: 'Listed as',
  description: 'Description mentions',
};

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

export function ProductRow({ product, store, asked, onChoose }: ProductRowProps) {
  const dense = asked !== undefined;
  const ink = product.inStock ? 'ink' : 'muted';
  const description = product.description ? (
    <Text
      variant="secondary"
      numberOfLines={dense ? 1 : 2}
      className={clsx(dense && 'min-w-[4rem] flex-1')}
    >
      {product.description}
    </Text>
  ) : null;
  const { reason } = product;

  function open() {
    onChoose?.();
    openProduct(product, store);
  }

  return (
    <View
      className={clsx(
        'flex-row flex-wrap items-center justify-end gap-x-2',
        dense ? 'py-1' : 'py-3',
      )}
    >
      {/* Its width is in text units, so that with large text the button drops below it. */}
      <Pressable
        className="min-h-11 max-w-full shrink grow basis-[9rem] flex-row items-center gap-3 rounded-tile"
        onPress={open}
      >
        <Picture category={store.category} of={product} size={dense ? 40 : 56} />
        <View className="flex-1 gap-0.5">
          <Text variant={dense ? 'body' : 'item'} color={ink} numberOfLines={3}>
            {dense ? withMatchesInBold(product.name, asked) : product.name}
          </Text>
          {reason && (
            <Text variant="secondary" numberOfLines={2}>
              {`${REASON_LABELS[reason.by]} `}
              <Text variant="secondary" weight="semibold" color={ink}>
                {reason.text}
              </Text>
            </Text>
          )}
          {!dense && description}
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            <ProductPrice product={product} variant={dense ? 'label' : 'body'} color={ink} />
            <ProductTags product={product} category={store.category} />
            {dense && !reason && description}
          </View>
        </View>
      </Pressable>
      <AddToCart product={product} store={store} onChoose={onChoose} />
    </View>
  );
}
