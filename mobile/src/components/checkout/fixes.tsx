import { router } from 'expo-router';
import { useState } from 'react';
import { PlaceSheet } from '@/components/addresses/place-sheet';
import { PickupTimeSheet } from '@/components/cart/pickup-time-sheet';
import { removeFromCart } from '@/components/cart/remove-from-cart';
import type { Checkout } from '@/hooks/use-checkout';
import { linesOf } from '@/lib/cart/model';
import { applyFix, type Fix } from '@/lib/checkout/obstacles';
import { catchUp } from '@/services/query-client';
import { editCart } from '@/stores/cart';
import { MethodSheet } from './payment-method';
import { PhotoSheet } from './photo-sheet';

/** Checkout's cards and the button beside Pay's disabled reason all act through `onFix`. */
export function useFixes() {
  // The fix outlives `visible`, so that its sheet can slide away.
  const [opened, setOpened] = useState<{ fix: Fix | null; visible: boolean }>({
    fix: null,
    visible: false,
  });

  function onFix(fix: Fix) {
    switch (fix.to) {
      case 'edit_profile':
        router.navigate('/profile/details');
        break;
      case 'add_birth_date':
        router.navigate('/profile/details?for=age');
        break;
      case 'remove':
        removeFromCart(fix.productIds);
        break;
      case 'retry':
        catchUp();
        break;
      case 'choose_address':
      case 'choose_method':
      case 'choose_time':
      case 'add_photo':
        setOpened({ fix, visible: true });
        break;
      default:
        editCart((cart) => applyFix(cart, fix));
    }
  }

  const onClose = () => setOpened(({ fix }) => ({ fix, visible: false }));
  return { onFix, sheet: { ...opened, onClose } };
}

type FixSheetProps = ReturnType<typeof useFixes>['sheet'] & { checkout: Checkout };

export function FixSheet({ checkout, fix, ...sheet }: FixSheetProps) {
  switch (fix?.to) {
    case 'choose_address':
      return <PlaceSheet savedOnly {...sheet} />;
    case 'choose_method':
      return <MethodSheet checkout={checkout} {...sheet} />;
    case 'choose_time': {
      const group = checkout.groups.find(({ store }) => store.id === fix.storeId);
      return group && <PickupTimeSheet group={group} {...sheet} />;
    }
    case 'add_photo': {
      const line = linesOf(checkout).find(({ product }) => product.id === fix.productId);
      return line && <PhotoSheet line={line} groups={checkout.groups} {...sheet} />;
    }
    default:
      return null;
  }
}
