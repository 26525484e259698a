import { router } from 'expo-router';
import { showToast } from '@/components/shell/toast';
import type { Cart } from '@/lib/cart/model';
import { editCart } from '@/stores/cart';

/** Changes the cart, or tells the customer why it can't be changed just now. */
export function editCartOrExplain(edit: (cart: Cart) => Cart) {
  const edited = editCart(edit);
  if (!edited) {
    showToast('Your cart is on hold until its payment is confirmed', {
      action: { label: 'View', onPress: () => router.navigate('/checkout') },
    });
  }
  return edited;
}
