import { itemCount, subtotalOf } from '@home-delivery/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import { getRandomBytes } from 'expo-crypto';
import { useShallow } from 'zustand/react/shallow';
import { type Cart, cartSchema, EMPTY_CART, linesOf, payableLines } from '@/lib/cart/model';
import { persistedStore } from './persisted';

export const useCart = persistedStore({
  name: 'cart',
  keptFor: 'customer',
  schema: cartSchema,
  initial: EMPTY_CART,
});

// Browsers hide randomUUID() from a plain-http page, such as a demo on the local network.
export const newPaymentKey = () => getRandomBytes(16).join('-');

/** The way to change the cart. It does nothing, and answers false, while a payment is under way. */
export function editCart(edit: (cart: Cart) => Cart) {
  const cart = useCart.getState();
  if (cart.payment) return false;
  // What is unchanged keeps its identity, so a refresh with no change renders and saves nothing.
  const edited = replaceEqualDeep(cart, edit(cart));
  if (edited !== cart)
    useCart.setState({ ...edited, paymentKey: cart.paymentKey ?? newPaymentKey() });
  return true;
}

export const useCartFrozen = () => useCart((cart) => cart.payment !== null);

export const useCartSummary = () =>
  useCart(
    useShallow((cart) => {
      const lines = linesOf(cart);
      return { count: itemCount(lines), subtotalMinor: subtotalOf(payableLines(lines)) };
    }),
  );
