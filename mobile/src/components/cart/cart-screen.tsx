import { hasDelivery, sum } from '@home-delivery/core';
import { router } from 'expo-router';
import { FlatList, View } from 'react-native';
import { removeGroups } from '@/components/products/cart-actions';
import { Page } from '@/components/shell/page';
import { PAGE_PADDING } from '@/components/shell/page-body';
import { Button } from '@/components/ui/button';
import { FadeUp } from '@/components/ui/fade-up';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { usePlace } from '@/hooks/use-place';
import { previewPrice } from '@/lib/cart/preview';
import { plural } from '@/lib/plural';
import { useFreshCart } from '@/services/checkout';
import { useConfig } from '@/services/config';
import { useCart, useCartFrozen, useCartSummary } from '@/stores/cart';
import { EmptyCart } from './empty-cart';
import { GroupCard } from './group-card';
import { IfMissingRow } from './if-missing-row';
import { LeftOutNotice, OnHoldNotice, PricesUpdatedNotice } from './notices';
import { type CardSlice, slicesOf } from './slices';

const renderSlice = ({ item }: { item: CardSlice }) => (
  <FadeUp index={item.groupIndex}>
    <GroupCard slice={item} />
  </FadeUp>
);

export function CartScreen() {
  const groups = useCart((cart) => cart.groups);
  const { count } = useCartSummary();
  useFreshCart();

  if (groups.length === 0) return <EmptyCart title="Cart" />;
  return (
    <Page
      title="Cart"
      offlineHint="Your cart is saved on this device."
      accessory={
        <Text variant="label" weight="regular" color="muted" className="text-right">
          {`${plural(count, 'item')} · ${plural(groups.length, 'store')}`}
        </Text>
      }
      footer={<CartFooter />}
      scroll={false}
    >
      {/* Not recycled, so that the keyboard and a screen reader meet the lines in order. */}
      <FlatList
        data={slicesOf(groups)}
        renderItem={renderSlice}
        initialNumToRender={3}
        maxToRenderPerBatch={1}
        windowSize={5}
        contentContainerStyle={PAGE_PADDING}
        ListHeaderComponent={Notices}
        ListFooterComponent={WholeCartRows}
      />
    </Page>
  );
}

function Notices() {
  return (
    <>
      <OnHoldNotice className="mb-3" />
      <LeftOutNotice className="mb-3" />
      <PricesUpdatedNotice className="mb-3" />
    </>
  );
}

function WholeCartRows() {
  const empty = () => removeGroups(useCart.getState().groups, 'Cart emptied');
  return (
    <>
      <IfMissingRow />
      <Button
        variant="dangerText"
        size="small"
        label="Empty cart"
        className="self-center"
        onPress={empty}
      />
    </>
  );
}

function CartFooter() {
  const groups = useCart((cart) => cart.groups);
  const frozen = useCartFrozen();
  const { money } = useFormat();
  const { place } = usePlace();
  const { orders, totalMinor } = previewPrice(groups, place, null, useConfig());
  const items = `Items ${money(sum(orders.map((order) => order.subtotalMinor)))}`;
  const fees = money(sum(orders.map((order) => order.deliveryFeeMinor)));
  const [costs, note] = hasDelivery(groups)
    ? [`${items} + delivery ${place ? fees : `from ${fees}`}`, 'Tip at checkout']
    : [items, 'No fees'];
  const toCheckout = () => router.navigate('/checkout');

  if (frozen) return <Button size="large" label="See the payment" onPress={toCheckout} />;
  return (
    <>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="secondary" numeric className="shrink">
          {costs}
        </Text>
        <Text variant="secondary">{note}</Text>
      </View>
      <Button size="large" label="Checkout" amount={money(totalMinor)} onPress={toCheckout} />
    </>
  );
}
