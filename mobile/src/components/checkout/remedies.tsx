import { router } from 'expo-router';
import { useState } from 'react';
import { PlaceSheet } from '@/components/addresses/place-sheet';
import { PickupTimeSheet } from '@/components/cart/pickup-time-sheet';
import { removeFromCart } from '@/components/products/cart-actions';
import { openLine } from '@/components/products/open-product';
import { linesOf } from '@/lib/cart/model';
import { applyRemedy, type Remedy } from '@/lib/checkout/obstacles';
import { refetchAll } from '@/services/query-client';
import { editCart } from '@/stores/cart';
import { MethodSheet } from './payment-method';
import { PhotoSheet } from './photo-sheet';
import type { Checkout } from './use-checkout';

/** Checkout's cards and the button beside Pay's disabled reason all act through `onRemedy`. */
export function useRemedies() {
  // The remedy outlives `visible`, so that its sheet can slide away.
  const [opened, setOpened] = useState<{ remedy: Remedy | null; visible: boolean }>({
    remedy: null,
    visible: false,
  });

  function onRemedy(remedy: Remedy) {
    switch (remedy.to) {
      case 'edit_profile':
        router.navigate('/profile/details');
        break;
      case 'add_birth_date':
        router.navigate('/profile/details?for=age');
        break;
      case 'remove':
        removeFromCart(remedy.lineIds);
        break;
      case 'edit_line':
        openLine(remedy.line, remedy.store);
        break;
      case 'retry':
        refetchAll();
        break;
      case 'choose_address':
      case 'choose_method':
      case 'choose_time':
      case 'add_photo':
        setOpened({ remedy, visible: true });
        break;
      default:
        editCart((cart) => applyRemedy(cart, remedy));
    }
  }

  const onClose = () => setOpened(({ remedy }) => ({ remedy, visible: false }));
  return { onRemedy, sheet: { ...opened, onClose } };
}

type RemedySheetProps = ReturnType<typeof useRemedies>['sheet'] & { checkout: Checkout };

export function RemedySheet({ checkout, remedy, ...sheet }: RemedySheetProps) {
  switch (remedy?.to) {
    case 'choose_address':
      return <PlaceSheet savedOnly {...sheet} />;
    case 'choose_method':
      return <MethodSheet checkout={checkout} {...sheet} />;
    case 'choose_time': {
      const group = checkout.groups.find(({ store }) => store.id === remedy.storeId);
      return group && <PickupTimeSheet group={group} {...sheet} />;
    }
    case 'add_photo': {
      const line = linesOf(checkout).find(({ product }) => product.id === remedy.productId);
      return line && <PhotoSheet line={line} groups={checkout.groups} {...sheet} />;
    }
    default:
      return null;
  }
}
