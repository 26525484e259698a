import { useQuery } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useEffectEvent } from 'react';
import { showToast } from '@/components/shell/toast';
import type { Outcome } from '@/lib/cart/model';
import { haptics } from '@/lib/haptics';
import { ignore } from '@/lib/ignore';
import { checkPayment, resumePayment } from '@/services/payment';
import { useCart, useCartFrozen } from '@/stores/cart';
import { SETBACKS } from './payment-setback';

const CHECK_EVERY_MS = 2000;

/** Follows an open payment to its end, on whichever screen the customer is, and says how it ended. */
export function PaymentWatcher() {
  const isOnCheckout = usePathname() === '/checkout';

  useQuery({
    queryKey: ['open-payment'],
    queryFn: () => checkPayment().then(() => null),
    enabled: useCartFrozen(),
    refetchInterval: CHECK_EVERY_MS,
    retry: false,
  });

  const announce = useEffectEvent((outcome: Outcome) => {
    if (outcome === 'placed') {
      haptics.success();
      showToast('Order placed', { icon: CircleCheck });
    } else if (!isOnCheckout) {
      showToast(`${SETBACKS[outcome]}. Your cart is kept.`);
    }
  });

  useEffect(() => {
    resumePayment().catch(ignore);
    return useCart.subscribe(({ outcome }, before) => {
      if (outcome && outcome !== before.outcome) announce(outcome);
    });
  }, []);

  return null;
}
