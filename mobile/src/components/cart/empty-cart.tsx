import { router } from 'expo-router';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { Page } from '@/components/shell/page';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useActiveOrders } from '@/services/orders';
import { useCart } from '@/stores/cart';

export function EmptyCart({ title }: { title: string }) {
  // A payment that is confirmed late empties the cart while it is on screen.
  const wasPlaced = useCart((cart) => cart.outcome === 'placed');
  const isOnItsWay = Boolean(useActiveOrders().data?.length) && wasPlaced;

  return (
    <Page title={title}>
      <EmptyState
        icon={ShoppingBag}
        title="Your cart is empty"
        hint={
          isOnItsWay
            ? 'Everything that was in it has been ordered.'
            : 'Add from as many stores as you like, and pay once.'
        }
        action={{ label: 'Browse stores', onPress: () => router.dismissTo('/') }}
      >
        {isOnItsWay && (
          <Button
            variant="text"
            label="See your orders"
            onPress={() => router.dismissTo('/orders')}
          />
        )}
      </EmptyState>
    </Page>
  );
}
