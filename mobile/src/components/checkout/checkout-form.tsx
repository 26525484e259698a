import { hasDelivery, isDelivery } from '@home-delivery/core';
import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { FarFromAddressNotice } from '@/components/addresses/far-from-address-notice';
import { PricesUpdatedNotice } from '@/components/cart/notices';
import { Page } from '@/components/shell/page';
import { useCheckout } from '@/hooks/use-checkout';
import { usePlace } from '@/hooks/use-place';
import { linesOf } from '@/lib/cart/model';
import { BlockedLines } from './blocked-lines';
import { DeliveryCard } from './delivery-card';
import { FeeBreakdown } from './fee-breakdown';
import { FixSheet, useFixes } from './fixes';
import { MethodCard } from './payment-method';
import { PayFooter } from './pay-footer';
import { PickupCard } from './pickup-card';
import { RequirementsCard } from './requirements-card';
import { TipCard } from './tip-card';

export function CheckoutForm() {
  const checkout = useCheckout();
  const { groups, problems } = checkout;
  const { onFix, sheet } = useFixes();
  const delivered = hasDelivery(groups);

  // A new price or address is announced at the top, and Pay is at the bottom.
  const page = useRef<ScrollView>(null);
  const isRepriced = linesOf(checkout).some((line) => line.wasMinor !== null);
  useEffect(() => {
    if (isRepriced) page.current?.scrollTo({ y: 0 });
  }, [isRepriced]);
  const address = usePlace().place?.address;
  useEffect(() => {
    page.current?.scrollTo({ y: 0 });
  }, [address]);

  return (
    <Page
      title="Checkout"
      back="/cart"
      offlineHint="Your cart is saved on this device."
      scrollRef={page}
      footer={<PayFooter checkout={checkout} onFix={onFix} />}
    >
      <PricesUpdatedNotice />
      <BlockedLines groups={groups} problems={problems} />
      {delivered && (
        <FarFromAddressNotice onChooseAnother={() => onFix({ to: 'choose_address' })} />
      )}
      {delivered && <DeliveryCard onFix={onFix} />}
      {groups
        .filter((group) => !isDelivery(group.fulfilment))
        .map((group) => (
          <PickupCard key={group.store.id} group={group} problems={problems} onFix={onFix} />
        ))}
      {delivered && <TipCard checkout={checkout} />}
      <RequirementsCard groups={groups} problems={problems} onFix={onFix} />
      <MethodCard checkout={checkout} onFix={onFix} />
      <FeeBreakdown groups={groups} price={checkout.price} />
      <FixSheet checkout={checkout} {...sheet} />
    </Page>
  );
}
