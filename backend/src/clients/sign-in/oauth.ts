import { createRemoteJWKSet, jwtVerify } from 'jose';
import * as oauth from 'oauth4webapi';
import { z } from 'zod';
import { isLoopback } from '../../lib/settings';
import type { Handshake } from './provider';

export const PROVIDER_TIMEOUT_MS = 8000;

interface Endpoints {
  /** A path is on the server that the customer is signing in to. */
  authorize: string;
  token: string;
}

const tokensSchema = z.object({
  access_token: z.string(),
  id_token: z.string().optional(),
  refresh_token: z.string().optional(),
});

/** The steps of the authorization code flow that the three providers share. */
export function codeFlow(
  issuer: string,
  clientId: string,
  endpoints: Endpoints & { revoke?: string },
) {
  const server = { issuer, token_endpoint: endpoints.token, revocation_endpoint: endpoints.revoke };
  const client = { client_id: clientId };
  const options = {
    signal: () => AbortSignal.timeout(PROVIDER_TIMEOUT_MS),
    // eslint-disable-next-line @typescript-eslint/no-deprecated -- deprecated only as a warning
    [oauth.allowInsecureRequests]: isLoopback(endpoints.token),
  };

  return {
    authorizationUrl({ callbackUrl, state }: Handshake, extra: Record<string, string>) {
      const url = new URL(endpoints.authorize, callbackUrl);
      const query = {
        client_id: clientId,
        redirect_uri: callbackUrl,
        response_type: 'code',
        state,
      };
      // With "+" between scopes, Safari's own Apple sheet drops the name.
      url.search = new URLSearchParams({ ...query, ...extra }).toString().replaceAll('+', '%20');
      return url;
    },

    async exchange(
      handshake: Handshake,
      answer: URLSearchParams,
      secret: string,
      { pkce = false } = {},
    ) {
      const response = await oauth.authorizationCodeGrantRequest(
        server,
        client,
        oauth.ClientSecretPost(secret),
        oauth.validateAuthResponse(server, client, answer, handshake.state),
        handshake.callbackUrl,
        // eslint-disable-next-line @typescript-eslint/no-deprecated -- for providers without PKCE
        pkce ? handshake.verifier : oauth.nopkce,
        options,
      );
      if (!response.ok) throw new Error(`${issuer} refused the code with ${response.status}`);
      return tokensSchema.parse(await response.json());
    },

    async revoke(refreshToken: string, secret: string) {
      const auth = oauth.ClientSecretPost(secret);
      const additionalParameters = { token_type_hint: 'refresh_token' };
      await oauth.processRevocationResponse(
        await oauth.revocationRequest(server, client, auth, refreshToken, {
          ...options,
          additionalParameters,
        }),
      );
    },
  };
}

const claimsSchema = z.object({
  sub: z.string().min(1),
  nonce: z.string(),
  name: z.string().default(''),
});

/** Returns the check of an ID token's signature, issuer, audience, expiry and nonce. */
export function idTokenCheck(keysUrl: string, issuers: string[], clientId: string) {
  // Tokens come straight from the provider, so an unknown key means that its keys have rotated.
  const keys = createRemoteJWKSet(new URL(keysUrl), { cooldownDuration: 0 });

  return async (idToken: string | undefined, nonce: string) => {
    const { payload } = await jwtVerify(idToken ?? '', keys, {
      issuer: issuers,
      audience: clientId,
      algorithms: ['RS256'],
      requiredClaims: ['exp'],
      clockTolerance: '30 seconds',
    });
    const claims = claimsSchema.parse(payload);
    if (claims.nonce !== nonce) throw new Error('The ID token is for another sign-in');
    return claims;
  };
}
