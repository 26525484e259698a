import { APP_SCHEME, PROVIDERS } from '@home-delivery/core';
import { startStandInSignIn } from '@home-delivery/demo/sign-in';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';
import { refusalOf, serverForFile } from './support/server';
import { beginSignIn, deliver, redeem, signInByHint, signInThroughPage } from './support/sign-in';

const standIn = await startStandInSignIn();
const server = serverForFile({ providers: standIn.providers, plugin: standIn.pages });
afterAll(() => standIn.close());
afterEach(() => {
  standIn.authority.claimOverrides = {};
  server.setTime();
});

async function outcomeOf(provider, label, change = (_fields) => {}) {
  const answer = await (await beginSignIn(server.origin, provider)).choose(label);
  change(answer.fields);
  return Object.fromEntries((await deliver(answer)).searchParams);
}

describe.each(PROVIDERS)('%s', (provider) => {
  test('a first sign-in makes an account with the name, and the next finds it', async () => {
    const first = await signInThroughPage(server.origin, provider, 'Returning customer');
    const second = await signInThroughPage(server.origin, provider, 'Returning customer');
    expect([first.isNew, second.isNew]).toEqual([true, false]);

    const me = await server.apiWith(second.token).getMe();
    expect(me).toMatchObject({ authProvider: provider, name: 'Maya Lindqvist', phone: '' });
    expect(await server.apiWith(first.token).getMe()).toEqual(me);
  });

  test('cancelling and failing are told apart', async () => {
    expect(await outcomeOf(provider, 'Cancel')).toEqual({ error: 'cancelled', state: 'app-state' });
    expect(await outcomeOf(provider, 'Fail')).toEqual({ error: 'failed', state: 'app-state' });
  });

  test("neither the provider's answer nor its code works twice", async () => {
    const answer = await (await beginSignIn(server.origin, provider)).choose('New customer');
    expect((await deliver(answer)).searchParams.has('code')).toBe(true);
    expect((await deliver(answer)).searchParams.get('error')).toBe('failed');

    const replayed = await outcomeOf(provider, 'New customer', (fields) =>
      fields.set('code', answer.fields.get('code')),
    );
    expect(replayed.error).toBe('failed');
  });

  test('an answer with a state that we never sent is refused', async () => {
    const outcome = await outcomeOf(provider, 'New customer', (fields) =>
      fields.set('state', 'made-up'),
    );
    expect(outcome).toEqual({ error: 'failed' });
  });
});

describe.each(['google', 'apple'])("%s's ID token", (provider) => {
  test.each([
    ['for another app', { aud: 'another-app' }],
    ['from another issuer', { iss: 'https://accounts.example' }],
    ['that has expired', { exp: 1_000_000 }],
    ['from another sign-in', { nonce: 'another' }],
  ])('%s is refused', async (_, claims) => {
    standIn.authority.claimOverrides = claims;
    expect((await outcomeOf(provider, 'New customer')).error).toBe('failed');
  });

  test('is accepted straight after the keys rotate', async () => {
    await signInThroughPage(server.origin, provider);
    standIn.authority.rotateKeys();
    expect((await signInThroughPage(server.origin, provider)).isNew).toBe(true);
  });
});

test("Google's issuer may come without its scheme, and a name in any script is kept", async () => {
  standIn.authority.claimOverrides = { iss: 'accounts.google.com', name: '山田 花子\0' };
  const { token } = await signInThroughPage(server.origin, 'google');
  expect((await server.apiWith(token).getMe()).name).toBe('山田 花子');
});

test('Apple is asked for a form post, with %20 between scopes and no PKCE', async () => {
  const { page } = await beginSignIn(server.origin, 'apple');
  expect(page.search).toContain('scope=openid%20name&response_mode=form_post');
  expect(page.searchParams.has('code_challenge')).toBe(false);
});

test.each(['apple', 'facebook'])("deleting an account revokes %s's grant", async (provider) => {
  const { token } = await signInThroughPage(server.origin, provider, 'Returning customer');
  expect(standIn.authority.approvals).toContain(`${provider}:returning`);
  const stored = JSON.stringify(await server.context.db.read.user.findMany());
  for (const refreshToken of standIn.authority.refreshTokens.keys())
    expect(stored).not.toContain(refreshToken);

  await server.apiWith(token).deleteMe();
  expect(standIn.authority.approvals).not.toContain(`${provider}:returning`);
  const again = await signInThroughPage(server.origin, provider, 'Returning customer');
  expect(again.isNew).toBe(true);
  expect((await server.apiWith(again.token).getMe()).name).toBe('Maya Lindqvist');
});

test.each(['apple', 'facebook'])(
  'a revocation that %s missed is tried again, unless the person has come back',
  async (provider) => {
    const signIn = () => signInThroughPage(server.origin, provider, 'Returning customer');
    async function deleteWhileDown({ token }: { token: string }) {
      vi.spyOn(standIn.providers[provider], 'revoke').mockRejectedValueOnce(new Error('down'));
      await server.apiWith(token).deleteMe();
    }
    async function isApprovedLater() {
      server.passMinutes(2);
      await server.sweep();
      server.setTime();
      return standIn.authority.approvals.has(`${provider}:returning`);
    }

    await deleteWhileDown(await signIn());
    const again = await signIn();
    expect(await isApprovedLater()).toBe(true);
    await deleteWhileDown(again);
    expect(await isApprovedLater()).toBe(false);
  },
);

test('the same hint is the same person', async () => {
  expect((await signInByHint(server.origin, 'kim')).isNew).toBe(true);
  expect((await signInByHint(server.origin, 'kim')).isNew).toBe(false);
  expect((await signInByHint(server.origin, 'lee')).isNew).toBe(true);
});

test("only the app's own links are returned to", async () => {
  const statusFor = async (redirectUri) =>
    (await beginSignIn(server.origin, 'google', { redirectUri })).response.status;
  expect(await statusFor(`${APP_SCHEME}://auth/done`)).toBe(302);
  expect(await statusFor('https://elsewhere.example/auth/done')).toBe(400);
  expect(await statusFor(`${server.origin}/auth/done/../../x`)).toBe(400);
});

describe("the app's code", () => {
  async function codeInHand() {
    const { choose, verifier } = await beginSignIn(server.origin, 'google');
    const link = await deliver(await choose('New customer'));
    return (provider = 'google', given = verifier) => redeem(server.origin, provider, link, given);
  }

  test('works once', async () => {
    const use = await codeInHand();
    const outcomes = await Promise.allSettled([use(), use(), use()]);
    expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  test('needs its verifier and its provider', async () => {
    expect(await refusalOf((await codeInHand())('google', 'x'.repeat(43)))).toMatchObject({
      status: 401,
      detail: 'Sign-in failed, try again',
    });
    expect((await refusalOf((await codeInHand())('apple'))).status).toBe(401);
  });

  test('lapses after a minute', async () => {
    const use = await codeInHand();
    server.passMinutes(1.01);
    expect((await refusalOf(use())).status).toBe(401);
  });
});
