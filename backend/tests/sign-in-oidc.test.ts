import { OAuth2Server } from 'oauth2-mock-server';
import { afterAll, expect, test } from 'vitest';
import { google } from '../src/clients/sign-in/google';
import { serverForFile } from './support/server';
import { signInByHint } from './support/sign-in';

// Our own stand-in agrees with whatever we believe, so try someone else's server too.
const provider = new OAuth2Server();
await provider.issuer.keys.generate('RS256');
await provider.start(0, '127.0.0.1');
afterAll(() => provider.stop());

const url = `http://127.0.0.1:${provider.address().port}`;
provider.issuer.url = 'https://accounts.google.com';
const endpoints = { authorize: `${url}/authorize`, token: `${url}/token`, keys: `${url}/jwks` };
const server = serverForFile({
  providers: { google: google({ clientId: 'ours', secret: 'secret' }, endpoints) },
});

test('the code flow with PKCE and a nonce works against an independent OpenID server', async () => {
  const { token, isNew } = await signInByHint(server.origin, 'anyone');
  expect(isNew).toBe(true);
  expect((await server.apiWith(token).getMe()).authProvider).toBe('google');
});
