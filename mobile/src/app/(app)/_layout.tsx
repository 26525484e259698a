import { Redirect } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useAccountSync } from '@/components/account/use-account-sync';
import { PaymentWatcher } from '@/components/checkout/payment-watcher';
import { OrderPushes } from '@/components/notifications/order-pushes';
import { OrderEvents } from '@/components/orders/order-events';
import { ProductSheet } from '@/components/products/product-sheet';
import { PageStack } from '@/components/session/page-stack';
import { useMe } from '@/services/account';
import { eraseRemovedPhotos } from '@/services/removed-photos';
import { openSocket } from '@/services/socket';
import { useSession } from '@/stores/session';

/** A page opened by a link has the tabs under it, for the back key. A browser has its history. */
export const unstable_settings = Platform.OS === 'web' ? {} : { anchor: '(tabs)' };

export default function SignedInLayout() {
  const { name, phone } = useMe();
  const token = useSession((session) => session.token);
  useEffect(() => (token ? openSocket(token) : undefined), [token]);
  useEffect(eraseRemovedPhotos, []);
  useAccountSync();

  if (!name || !phone) return <Redirect href="/profile/setup" />;
  return (
    // Here and not at the root, so that a browser shows Sign-in without this library.
    <GestureHandlerRootView style={{ flex: 1 }}>
      <PageStack />
      <ProductSheet />
      <OrderEvents />
      <OrderPushes />
      <PaymentWatcher />
    </GestureHandlerRootView>
  );
}
