import { router } from 'expo-router';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { Button } from '@/components/ui/button';
import { useFormat } from '@/hooks/use-format';
import { plural } from '@/lib/plural';
import { useFreshCart } from '@/services/checkout';
import { useCartSummary } from '@/stores/cart';
import { PageFooter } from '@/components/shell/page-footer';

/** It watches the cart by itself, so that adding a product doesn't render the page again. */
export function ViewCartFooter() {
  const format = useFormat();
  const { count, subtotalMinor } = useCartSummary();
  useFreshCart();
  return (
    <PageFooter>
      {count > 0 && (
        <Button
          size="large"
          icon={ShoppingBag}
          label={`View cart · ${plural(count, 'item')}`}
          amount={format.money(subtotalMinor)}
          onPress={() => router.push('/cart')}
        />
      )}
    </PageFooter>
  );
}
