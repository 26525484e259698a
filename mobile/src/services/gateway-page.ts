import { APP_SCHEME, type CheckoutBody, PAYMENT_RETURN_PATH } from '@home-delivery/core';
import { openAuthSessionAsync } from 'expo-web-browser';

export const RETURN_TO: CheckoutBody['returnTo'] = 'app';

/** Opens the gateway's page in the system browser, and waits until the customer is back. */
export async function visitGatewayPage(url: string): Promise<void> {
  await openAuthSessionAsync(url, `${APP_SCHEME}://${PAYMENT_RETURN_PATH}`);
}
