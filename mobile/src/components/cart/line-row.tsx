import { clsx } from 'clsx';
import Trash from 'lucide-react-native/icons/trash-2';
import { memo } from 'react';
import { View } from 'react-native';
import { removeFromCart } from '@/components/products/cart-actions';
import { LineStepper } from '@/components/products/line-stepper';
import { openLine } from '@/components/products/open-product';
import { ProductTags } from '@/components/products/product-tags';
import { IconButton } from '@/components/ui/icon-button';
import { Picture } from '@/components/ui/picture';
import { Pressable } from '@/components/ui/pressable';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { wishesText } from '@/lib/cart/choosing';
import { type CartLine, type CartStore, choicesProblemOf } from '@/lib/cart/model';

const PROBLEMS = { out_of_stock: 'A choice is sold out', invalid_choices: 'Choose options' };

interface LineRowProps {
  line: CartLine;
  store: CartStore;
}

/** Memoised, so that a tap on one stepper renders one row. */
export const LineRow = memo(function LineRow({ line, store }: LineRowProps) {
  const { product, qty, priceMinor } = line;
  const { money } = useFormat();
  const wishes = wishesText(line);
  const problem = product.inStock ? choicesProblemOf(line) : null;
  const detail = qty > 1 ? `${money(priceMinor)} each` : wishes ? null : product.description;

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3 py-1.5">
      <Pressable
        className={clsx(
          'min-h-11 max-w-full grow flex-row items-center gap-3 rounded-tile',
          wishes ? 'basis-[11rem]' : 'basis-[8.5rem]',
        )}
        onPress={() => openLine(line, store)}
      >
        <Picture category={store.category} of={product} size={40} />
        <View className="flex-1">
          <Text weight="medium" color={product.inStock ? 'ink' : 'muted'}>
            {product.name}
          </Text>
          {wishes ? <Text variant="secondary">{wishes}</Text> : null}
          <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
            {product.inStock ? (
              <Text variant="secondary" numberOfLines={2} className="shrink">
                <Text color="ink" weight="bold" numeric>
                  {money(qty * priceMinor)}
                </Text>
                {detail ? ` · ${detail}` : ''}
              </Text>
            ) : (
              <Tag tone="danger" label="Out of stock" />
            )}
            {problem && <Tag tone="warning" label={PROBLEMS[problem]} />}
            <ProductTags product={product} />
          </View>
        </View>
      </Pressable>
      {product.inStock ? (
        <LineStepper line={line} />
      ) : (
        <IconButton
          icon={Trash}
          label={`Remove ${product.name}`}
          onPress={() => removeFromCart([line.id])}
        />
      )}
    </View>
  );
});
