import { hasDelivery, isDelivery } from '@home-delivery/core';
import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { FarFromAddressNotice } from '@/components/addresses/far-from-address-notice';
import { GuessedPinCheck } from '@/components/addresses/guessed-pin-check';
import { PricesUpdatedNotice } from '@/components/cart/notices';
import { Page } from '@/components/shell/page';
import { usePlace } from '@/hooks/use-place';
import { linesOf } from '@/lib/cart/model';
import { BlockedLines } from './blocked-lines';
import { DeliveryCard } from './delivery-card';
import { FeeBreakdown } from './fee-breakdown';
import { PayFooter } from './pay-footer';
import { MethodCard } from './payment-method';
import { PickupCard } from './pickup-card';
import { RemedySheet, useRemedies } from './remedies';
import { RequirementsCard } from './requirements-card';
import { TipCard } from './tip-card';
import { useCheckout } from './use-checkout';

export function CheckoutForm() {
  const checkout = useCheckout();
  const { groups, problems } = checkout;
  const { onRemedy, sheet } = useRemedies();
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
      footer={<PayFooter checkout={checkout} onRemedy={onRemedy} />}
    >
      <PricesUpdatedNotice />
      <BlockedLines groups={groups} problems={problems} />
      {delivered && (
        <FarFromAddressNotice onChooseAnother={() => onRemedy({ to: 'choose_address' })} />
      )}
      {delivered && <DeliveryCard onRemedy={onRemedy} />}
      {groups
        .filter((group) => !isDelivery(group.fulfilment))
        .map((group) => (
          <PickupCard key={group.store.id} group={group} problems={problems} onRemedy={onRemedy} />
        ))}
      {delivered && <TipCard checkout={checkout} />}
      <RequirementsCard groups={groups} problems={problems} onRemedy={onRemedy} />
      <MethodCard checkout={checkout} onRemedy={onRemedy} />
      <FeeBreakdown groups={groups} price={checkout.price} />
      {delivered && address && !sheet.visible && <GuessedPinCheck address={address} />}
      <RemedySheet checkout={checkout} {...sheet} />
    </Page>
  );
}
