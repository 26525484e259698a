import { Redirect, router } from 'expo-router';
import { useEffect, useState } from 'react';

/**
 * Where the gateway's page returns to. The link proves nothing: Checkout asks the server. Android
 * hands it to an app that is still open on Checkout, where this page only needs to close.
 */
export default function PaymentDone() {
  const [isOnTop] = useState(() => router.canDismiss());
  useEffect(() => {
    if (isOnTop) router.back();
  }, [isOnTop]);
  return isOnTop ? null : <Redirect href="/checkout" />;
}
