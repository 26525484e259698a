import { apple } from '@home-delivery/backend/clients/sign-in/apple';
import { facebook } from '@home-delivery/backend/clients/sign-in/facebook';
import { google } from '@home-delivery/backend/clients/sign-in/google';
import { accountChooser, CHOOSER_PATH } from './stand-ins/sign-in/account-chooser';
import { Authority } from './stand-ins/sign-in/authority';
import { RETURNING_CUSTOMER } from './stand-ins/sign-in/people';
import { buildTokenService } from './stand-ins/sign-in/token-service';

export const isReturningCustomer = (providerUserId: string) =>
  providerUserId === RETURNING_CUSTOMER.id;

/** Starts the stand-in providers, and points the real provider code at them. */
export async function startStandInSignIn() {
  const authority = new Authority();
  const tokenService = buildTokenService(authority);
  const url = await tokenService.listen({ host: '127.0.0.1', port: 0 });
  const { registration } = authority;

  const endpointsOf = (provider: string) => ({
    authorize: `${CHOOSER_PATH}/${provider}`,
    token: `${url}/${provider}/token`,
    revoke: `${url}/${provider}/revoke`,
    graph: `${url}/${provider}`,
    keys: `${url}/keys`,
  });

  return {
    authority,
    providers: {
      google: google(registration, endpointsOf('google')),
      facebook: facebook(
        { ...registration, appId: registration.clientId },
        endpointsOf('facebook'),
      ),
      apple: apple(registration, endpointsOf('apple')),
    },
    /** Served by the demo itself, so that a phone needs only the one address. */
    pages: accountChooser(authority),
    close: () => tokenService.close(),
  };
}
