import { hkdfSync, type KeyObject } from 'node:crypto';
import { EncryptJWT, jwtDecrypt, SignJWT } from 'jose';
import { z } from 'zod';
import { codeFlow, idTokenCheck } from './oauth';
import type { SignInProvider } from './provider';

const ISSUER = 'https://appleid.apple.com';

const ENDPOINTS = {
  authorize: `${ISSUER}/auth/authorize`,
  token: `${ISSUER}/auth/token`,
  keys: `${ISSUER}/auth/keys`,
  revoke: `${ISSUER}/auth/revoke`,
};

interface AppleCredentials {
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

const userSchema = z.object({
  name: z.object({ firstName: z.string().default(''), lastName: z.string().default('') }),
});

/** Apple sends the name once, unsigned, beside the first code. Without it the customer types it. */
function nameIn(answer: URLSearchParams) {
  try {
    const { name } = userSchema.parse(JSON.parse(answer.get('user') ?? ''));
    return `${name.firstName} ${name.lastName}`;
  } catch {
    return '';
  }
}

export function apple(
  { clientId, teamId, keyId, privateKey }: AppleCredentials,
  endpoints = ENDPOINTS,
): SignInProvider {
  const flow = codeFlow(ISSUER, clientId, endpoints);
  const check = idTokenCheck(endpoints.keys, [ISSUER, 'https://account.apple.com'], clientId);

  const clientSecret = () =>
    new SignJWT({ iss: teamId, sub: clientId, aud: ISSUER })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(privateKey);

  // The refresh token is stored under a key that a copy of the database does not hold.
  const keyBytes = privateKey.export({ format: 'der', type: 'pkcs8' });
  const grantKey = new Uint8Array(hkdfSync('sha256', keyBytes, '', 'apple grant', 32));
  const seal = (token: string) =>
    new EncryptJWT({ token }).setProtectedHeader({ alg: 'dir', enc: 'A256GCM' }).encrypt(grantKey);

  return {
    authorizationUrl: (handshake) =>
      flow.authorizationUrl(handshake, {
        scope: 'openid name',
        response_mode: 'form_post',
        nonce: handshake.nonce,
      }),

    wasCancelled: (answer) => answer.get('error') === 'user_cancelled_authorize',

    async identify(handshake, answer) {
      const tokens = await flow.exchange(handshake, answer, await clientSecret());
      const { sub } = await check(tokens.id_token, handshake.nonce);
      const grant = tokens.refresh_token && (await seal(tokens.refresh_token));
      return { providerUserId: sub, name: nameIn(answer), grant };
    },

    async revoke({ grant }) {
      if (!grant) return;
      const { payload } = await jwtDecrypt<{ token: string }>(grant, grantKey);
      await flow.revoke(payload.token, await clientSecret());
    },
  };
}
