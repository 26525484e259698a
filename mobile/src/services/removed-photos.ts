import { ApiError, SECOND } from '@home-delivery/core';
import { type Cart, linesOf } from '@/lib/cart/model';
import { useCart } from '@/stores/cart';
import { api } from './api';

/** Long enough for the Undo of a removed line, which brings its photos back too. */
const ERASE_AFTER_MS = 10 * SECOND;

const photoIdsIn = (cart: Cart) => linesOf(cart).flatMap((line) => line.photoIds);

/**
 * Erases from the server each prescription photo that leaves the cart unpaid, until it is stopped.
 * One that this misses, say because the app closed, the server erases after a day.
 */
export function eraseRemovedPhotos() {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();

  function eraseSoon(id: string) {
    const erase = () =>
      api.deletePrescription({ params: { id } }).catch((error: unknown) => {
        if (error instanceof ApiError && error.unreachable && timers.has(id)) eraseSoon(id);
      });
    timers.set(
      id,
      setTimeout(() => void erase(), ERASE_AFTER_MS),
    );
  }

  function keep(id: string) {
    clearTimeout(timers.get(id));
    timers.delete(id);
  }

  const stopWatching = useCart.subscribe((cart, before) => {
    // Photos that leave with a payment now belong to its orders.
    if (!before.payment) new Set(photoIdsIn(before)).forEach(eraseSoon);
    photoIdsIn(cart).forEach(keep);
  });
  return () => {
    stopWatching();
    [...timers.keys()].forEach(keep);
  };
}
