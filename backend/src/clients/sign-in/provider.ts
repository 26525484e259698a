import type { Provider } from '@home-delivery/core';

/** The secrets of one sign-in, which tie the provider's answer to our request. */
export interface Handshake {
  callbackUrl: string;
  state: string;
  nonce: string;
  verifier: string;
}

export interface Identity {
  providerUserId: string;
  name: string;
  /** What `revoke` will need, if anything. */
  grant?: string | undefined;
}

export interface SignInProvider {
  authorizationUrl(handshake: Handshake, loginHint: string | undefined): URL;
  wasCancelled(answer: URLSearchParams): boolean;
  /** Exchanges the callback's code and checks the result. Throws if anything is off. */
  identify(handshake: Handshake, answer: URLSearchParams): Promise<Identity>;
  /** Withdraws the customer's consent, when their account is deleted. */
  revoke?(identity: Omit<Identity, 'name'>): Promise<void>;
}

export type SignInProviders = Partial<Record<Provider, SignInProvider>>;
