import type { CheckoutProblem } from '@home-delivery/core';
import { View } from 'react-native';
import { removeFromCart } from '@/components/products/cart-actions';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import type { CartGroup } from '@/lib/cart/model';
import { needsLaterTime } from '@/lib/checkout/obstacles';

interface BlockedLinesProps {
  groups: CartGroup[];
  problems: CheckoutProblem[];
}

/** The lines of closed stores, and those that are out of stock. */
export function BlockedLines({ groups, problems }: BlockedLinesProps) {
  const blocked = groups.flatMap(({ store, fulfilment, lines }) =>
    lines.flatMap(({ id, product }) => {
      const problem = problems.find(({ code, storeId, productId, choices }) =>
        code === 'store_closed'
          ? storeId === store.id && !needsLaterTime({ store, fulfilment })
          : code === 'out_of_stock' && productId === product.id && !choices,
      );
      const why = problem?.code === 'store_closed' ? 'Store closed' : 'Out of stock';
      return problem ? { id, name: product.name, why } : [];
    }),
  );

  if (blocked.length === 0) return null;
  const ids = blocked.map(({ id }) => id);
  return (
    <Notice tone="danger" title="These can't be ordered now">
      <View role="list" className="gap-1.5">
        {blocked.map(({ id, name, why }) => (
          <View
            key={id}
            role="listitem"
            className="flex-row flex-wrap items-center justify-between gap-x-3"
          >
            <Text className="shrink">{name}</Text>
            <Tag tone="danger" label={why} />
          </View>
        ))}
      </View>
      <Button
        variant="outlined"
        size="small"
        label="Remove from cart"
        onPress={() => removeFromCart(ids)}
      />
    </Notice>
  );
}
