import { APP_SCHEME, type CheckoutBody, PAYMENT_RETURN_PATH } from '@home-delivery/core';
import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';

export const RETURN_TO: CheckoutBody['returnTo'] = 'app';

/** Opens the gateway's page in the system browser, and waits until the customer is back. */
export async function visitGatewayPage(url: string): Promise<'finished' | 'backed_out'> {
  const { type } = await openAuthSessionAsync(url, `${APP_SCHEME}://${PAYMENT_RETURN_PATH}`);
  const left = type === WebBrowserResultType.CANCEL || type === WebBrowserResultType.DISMISS;
  return left ? 'backed_out' : 'finished';
}

/** A phone app stays open behind the browser, so `visitGatewayPage` sees every way back. */
export const launchedByBackingOut = (): boolean => false;
