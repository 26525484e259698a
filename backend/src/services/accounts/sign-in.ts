import {
  APP_SCHEME,
  cleanText,
  MAX_NAME_LENGTH,
  type ParsedRequest,
  type Provider,
  routes,
  type Routes,
  routeUrl,
  SIGN_IN_RETURN_PATH,
} from '@home-delivery/core';
import type { Identity } from '../../clients/sign-in/provider';
import type { Transaction } from '../../lib/database/database';
import { invalid, notFound, unauthorized } from '../../lib/errors';
import { newId, newSecret, sha256 } from '../../lib/ids';
import { later, MINUTE } from '../../lib/time';
import { lockCustomer } from './lock';
import { requireUser } from './profile';
import { type AccountContext, startSession } from './sessions';

const TIME_AT_PROVIDER = 15 * MINUTE;
const TIME_TO_REDEEM = MINUTE;
const FAILED = 'Sign-in failed, try again';

function providerNamed({ providers }: AccountContext, name: Provider) {
  const provider = providers[name];
  if (!provider) throw notFound('sign-in provider');
  return provider;
}

/** Step one: remembers the app's request, and returns the provider's page. */
export async function startSignIn(
  context: AccountContext,
  name: Provider,
  origin: string,
  request: ParsedRequest<Routes['startSignIn']>['query'],
) {
  const provider = providerNamed(context, name);
  const allowed = [`${APP_SCHEME}://${SIGN_IN_RETURN_PATH}`, `${origin}/${SIGN_IN_RETURN_PATH}`];
  if (!allowed.includes(request.redirectUri))
    throw invalid('redirectUri', `Use ${allowed.join(' or ')}`);

  const callbackUrl = routeUrl(origin, routes.receiveProviderRedirect, {
    params: { provider: name },
  });
  const state = newSecret();
  const kept = { callbackUrl, nonce: newSecret(), verifier: newSecret() };
  await context.db.write((tx) =>
    tx.signIn.create({
      data: {
        ...kept,
        secretHash: sha256(state),
        provider: name,
        redirectUri: request.redirectUri,
        appState: request.state,
        appChallenge: request.challenge,
        expiresAt: later(context.clock(), TIME_AT_PROVIDER),
      },
    }),
  );
  return provider.authorizationUrl({ ...kept, state }, request.loginHint).href;
}

/** Removes and returns the sign-in that a secret stands for, so that a secret works once. */
async function spend(context: AccountContext, provider: Provider, secret: string) {
  const where = { secretHash: sha256(secret), provider, expiresAt: { gt: context.clock() } };
  const signIn = await context.db.read.signIn.findFirst({ where });
  if (!signIn) return null;
  const { count } = await context.db.write((tx) => tx.signIn.deleteMany({ where }));
  return count === 1 ? signIn : null;
}

const storableName = (name: string) =>
  Array.from(cleanText(name.replace(/[\p{Cc}\p{Cs}]/gu, '')))
    .slice(0, MAX_NAME_LENGTH)
    .join('');

function saveUser(tx: Transaction, authProvider: Provider, identity: Identity, createdAt: Date) {
  const key = { authProvider, providerUserId: identity.providerUserId };
  const providerGrant = identity.grant;
  return tx.user.upsert({
    where: { authProvider_providerUserId: key },
    create: { ...key, id: newId(), name: storableName(identity.name), providerGrant, createdAt },
    update: { ...key, providerGrant },
  });
}

/** Step two: checks the provider's answer, and returns the app's link with a code or an error. */
export async function receiveProviderAnswer(
  context: AccountContext,
  name: Provider,
  answer: URLSearchParams,
) {
  const provider = providerNamed(context, name);
  const state = answer.get('state') ?? '';
  const signIn = await spend(context, name, state);
  // With no sign-in under way there is no app to return to but our own.
  if (!signIn || signIn.userId) return `/${SIGN_IN_RETURN_PATH}?error=failed`;

  const backToApp = (outcome: Record<string, string>) =>
    `${signIn.redirectUri}?${new URLSearchParams({ ...outcome, state: signIn.appState }).toString()}`;
  if (provider.wasCancelled(answer)) return backToApp({ error: 'cancelled' });

  const identity = await provider.identify({ ...signIn, state }, answer).catch((err: unknown) => {
    context.log.warn({ err, provider: name }, 'a sign-in failed');
  });
  if (!identity) return backToApp({ error: 'failed' });

  const code = newSecret();
  const now = context.clock();
  await context.db.write(async (tx) => {
    await tx.lock(`identity:${name}:${identity.providerUserId}`);
    const user = await saveUser(tx, name, identity, now);
    const expiresAt = later(now, TIME_TO_REDEEM);
    await tx.signIn.create({
      data: { ...signIn, secretHash: sha256(code), userId: user.id, expiresAt },
    });
  });
  return backToApp({ code });
}

/** Step three: gives a session to the app that holds the verifier of step one. */
export async function finishSignIn(
  context: AccountContext,
  name: Provider,
  { code, verifier, deviceName }: ParsedRequest<Routes['finishSignIn']>['body'],
) {
  const signIn = await spend(context, name, code);
  const userId = signIn?.userId;
  if (!userId || signIn.appChallenge !== sha256(verifier)) throw unauthorized(FAILED);

  return context.db.write(async (tx) => {
    await lockCustomer(tx, userId);
    await requireUser(tx, userId);
    const first = await tx.user.updateMany({
      where: { id: userId, hasSignedIn: false },
      data: { hasSignedIn: true },
    });
    const token = await startSession(tx, userId, deviceName || 'Unnamed device', context.clock());
    return { token, isNew: first.count === 1 };
  });
}
