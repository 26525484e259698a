import { z } from 'zod';
import { create } from 'zustand';
import { ignore } from '@/lib/ignore';
import { tokenStorage } from '@/lib/token-storage';
import { forgetPersisted, persistedStore } from './persisted';

/**
 * How a session ended.
 * - `left`: the customer signed out on this device.
 * - `deleted`: they deleted their account on it.
 * - `revoked`: it was signed out, or the account deleted, from elsewhere.
 * - `expired`: it merely ran out. Only then does anything stay for the customer's return.
 */
type Ending = 'left' | 'deleted' | 'revoked' | 'expired';

interface Session {
  token: string | null;
  lastEnding: Ending | null;
}

export const useSession = create<Session>(() => ({ token: null, lastEnding: null }));

export const useSignedIn = () => useSession((session) => session.token !== null);

/** Whose cart is on this device. */
const useOwner = persistedStore({
  name: 'owner',
  keptFor: 'customer',
  schema: z.object({ userId: z.string().nullable() }),
  initial: { userId: null },
});

/** Set from asking for the account's deletion until the server says that it still exists. */
export const useDeletion = persistedStore({
  name: 'deletion',
  keptFor: 'session',
  schema: z.object({ isAsked: z.boolean() }),
  initial: { isAsked: false },
});

const resets: (() => unknown)[] = [];

/** For what lives outside persisted stores, which empty themselves. Runs however a session ends. */
export function onSignOut(reset: () => unknown) {
  resets.push(reset);
}

function runResets() {
  for (const reset of resets) reset();
}

function forgetSavedSession() {
  forgetPersisted('session');
  forgetPersisted('cache');
}

/** Rejects if the token can't be read, which says nothing about whether there is one. */
export async function restoreSession() {
  // A browser that blocks site data has the token in memory only.
  const token = useSession.getState().token ?? (await tokenStorage.read());
  if (!token) forgetSavedSession();
  useSession.setState({ token, lastEnding: null });
}

export async function startSession(token: string) {
  // If the token can't be saved, the session still lasts until the app closes.
  await tokenStorage.write(token).catch(ignore);
  useSession.setState({ token, lastEnding: null });
}

export function endSession(ending: Ending) {
  useSession.setState({ token: null, lastEnding: ending });
  tokenStorage.clear().catch(ignore);
  runResets();
  forgetSavedSession();
  if (ending !== 'expired') forgetPersisted('customer');
}

/** For a 401. After a deletion whose reply was lost, it is how the app learns the outcome. */
export function endRefusedSession(code: string) {
  if (code === 'session_expired') endSession('expired');
  else endSession(useDeletion.getState().isAsked ? 'deleted' : 'revoked');
}

/** Called before any screen shows this customer, so that nobody sees another's cart. */
export function claimDeviceFor(userId: string) {
  const owner = useOwner.getState().userId;
  if (owner === userId) return;
  if (owner !== null) forgetPersisted('customer');
  useOwner.setState({ userId });
}

// The tab that ended a session has emptied the storage. This one still has it in memory.
tokenStorage.watch((token) => {
  const previous = useSession.getState().token;
  if (token === previous) return;
  useSession.setState({ token, lastEnding: token ? null : 'left' });
  if (previous) runResets();
  if (!token) forgetSavedSession();
});
