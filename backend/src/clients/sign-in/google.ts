import { sha256 } from '../../lib/ids';
import { codeFlow, idTokenCheck } from './oauth';
import type { SignInProvider } from './provider';

const ISSUER = 'https://accounts.google.com';

const ENDPOINTS = {
  authorize: 'https://accounts.google.com/o/oauth2/v2/auth',
  token: 'https://oauth2.googleapis.com/token',
  keys: 'https://www.googleapis.com/oauth2/v3/certs',
};

export function google(
  { clientId, secret }: { clientId: string; secret: string },
  endpoints = ENDPOINTS,
): SignInProvider {
  const flow = codeFlow(ISSUER, clientId, endpoints);
  const check = idTokenCheck(endpoints.keys, [ISSUER, 'accounts.google.com'], clientId);

  return {
    authorizationUrl: (handshake, loginHint) =>
      flow.authorizationUrl(handshake, {
        scope: 'openid profile',
        nonce: handshake.nonce,
        code_challenge: sha256(handshake.verifier),
        code_challenge_method: 'S256',
        // Any app can claim our scheme, so an earlier approval must not finish without a tap.
        prompt: 'select_account',
        ...(loginHint && { login_hint: loginHint }),
      }),

    wasCancelled: (answer) => answer.get('error') === 'access_denied',

    async identify(handshake, answer) {
      const tokens = await flow.exchange(handshake, answer, secret, { pkce: true });
      const { sub, name } = await check(tokens.id_token, handshake.nonce);
      return { providerUserId: sub, name };
    },
  };
}
