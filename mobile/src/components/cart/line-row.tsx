import type { Category } from '@home-delivery/core';
import Trash from 'lucide-react-native/icons/trash-2';
import { memo } from 'react';
import { View } from 'react-native';
import { removeFromCart } from '@/components/products/cart-actions';
import { LineStepper } from '@/components/products/line-stepper';
import { ProductTags } from '@/components/products/product-tags';
import { IconButton } from '@/components/ui/icon-button';
import { Picture } from '@/components/ui/picture';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import type { CartLine } from '@/lib/cart/model';

interface LineRowProps {
  line: CartLine;
  category: Category;
}

/** Memoised, so that a tap on one stepper renders one row. */
export const LineRow = memo(function LineRow({ line, category }: LineRowProps) {
  const { product, qty } = line;
  const { money } = useFormat();
  const detail = qty > 1 ? `${money(product.priceMinor)} each` : product.description;

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3 py-1.5">
      <Picture category={category} imageUrl={product.imageUrl} size={40} />
      <View className="grow basis-[5.5rem]">
        <Text weight="medium" color={product.inStock ? 'ink' : 'muted'}>
          {product.name}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
          {product.inStock ? (
            <Text variant="secondary" numberOfLines={2} className="shrink">
              <Text color="ink" weight="bold" numeric>
                {money(qty * product.priceMinor)}
              </Text>
              {detail ? ` · ${detail}` : ''}
            </Text>
          ) : (
            <Tag tone="danger" label="Out of stock" />
          )}
          <ProductTags product={product} />
        </View>
      </View>
      {product.inStock ? (
        <LineStepper product={product} qty={qty} />
      ) : (
        <IconButton
          icon={Trash}
          label={`Remove ${product.name}`}
          onPress={() => removeFromCart([product.id])}
        />
      )}
    </View>
  );
});
