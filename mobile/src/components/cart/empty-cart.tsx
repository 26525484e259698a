import { router } from 'expo-router';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { Page } from '@/components/shell/page';
import { EmptyState } from '@/components/ui/empty-state';

export function EmptyCart({ title }: { title: string }) {
  return (
    <Page title={title}>
      <EmptyState
        icon={ShoppingBag}
        title="Your cart is empty"
        hint="Add from as many stores as you like, and pay once."
        action={{ label: 'Browse stores', onPress: () => router.dismissTo('/') }}
      />
    </Page>
  );
}
