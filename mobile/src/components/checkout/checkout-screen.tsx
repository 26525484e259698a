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

/** Takes Cart and Checkout off the stack, so that the phone's back key doesn't return to them. */
const goToOrders = () => router.dismissTo('/orders');

function ToOrders() {
  useFocusEffect(goToOrders);
  return null;
}
