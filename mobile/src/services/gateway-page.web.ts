import type { CheckoutBody } from '@home-delivery/core';

export const RETURN_TO: CheckoutBody['returnTo'] = 'web';

/**
 * Leaves for the gateway's page in this tab. Its address is known only after a call to the server,
 * by when a browser would block a popup. The saved payment resumes when the app loads again.
 */
export function visitGatewayPage(url: string): Promise<void> {
  window.location.assign(url);
  return new Promise((resolve) => {
    // Fires only where the browser kept this page alive for its Back button.
    window.addEventListener('pageshow', () => resolve(), { once: true });
  });
}
