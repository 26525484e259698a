import { router, useFocusEffect } from 'expo-router';
import { EmptyCart } from '@/components/cart/empty-cart';
import { usePaymentProgress } from '@/services/payment';
import { useCart, useCartFrozen } from '@/stores/cart';
import { CheckoutForm } from './checkout-form';
import { OpenPayment } from './open-payment';

export function CheckoutScreen() {
  const isEmpty = useCart((cart) => cart.groups.length === 0);
  const wasPlaced = useCart((cart) => cart.outcome === 'placed');
  const frozen = useCartFrozen();
  const isSending = usePaymentProgress(({ doing }) => doing === 'sending');

  if (frozen && !isSending) return <OpenPayment />;
  if (!isEmpty) return <CheckoutForm />;
  return wasPlaced ? <ToOrders /> : <EmptyCart title="Checkout" />;
}

/**
 * Takes Cart and Checkout off the stack, so that Back leads to the tab where the shopping began.
 * Orders opens once they are gone: in one step, a browser would drop that tab from its history.
 */
function goToOrders() {
  if (!router.canDismiss()) {
    router.replace('/orders');
    return undefined;
  }
  router.dismissAll();
  return () => void setTimeout(() => router.navigate('/orders'));
}

function ToOrders() {
  useFocusEffect(goToOrders);
  return null;
}
