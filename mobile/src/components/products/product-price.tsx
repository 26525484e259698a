import { Text, type TextProps } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { startingPrice } from '@/lib/cart/choosing';
import type { CartProduct } from '@/lib/cart/model';

export function ProductPrice({ product, ...look }: { product: CartProduct } & TextProps) {
  const { money } = useFormat();
  const least = startingPrice(product);
  return (
    <Text weight="bold" numeric {...look}>
      {least === null ? money(product.priceMinor) : `From ${money(least)}`}
    </Text>
  );
}
