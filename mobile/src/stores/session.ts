import { z } from 'zod';
import { create } from 'zustand';
import { ignore } from '@/lib/ignore';
import { tokenVault } from '@/lib/token-vault';
import { forgetPersisted, persistedStore } from './persisted';

/** `left`: the customer signed out. `expired`: the server no longer takes the token. */
type Ending = 'left' | 'expired';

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

const resets: (() => unknown)[] = [];

/** For what lives outside persisted stores, which empty themselves. Runs however a session ends. */
export function onSignOut(reset: () => unknown) {
  resets.push(reset);
}

function forgetSession() {
  for (const reset of resets) reset();
  forgetPersisted('session');
  forgetPersisted('cache');
}

export async function restoreSession() {
  const token = await tokenVault.read().catch(() => null);
  if (!token) forgetSession();
  useSession.setState({ token, lastEnding: null });
}

export async function startSession(token: string) {
  // If the vault refuses, the session still lasts until the app closes.
  await tokenVault.write(token).catch(ignore);
  useSession.setState({ token, lastEnding: null });
}

export function endSession(ending: Ending) {
  useSession.setState({ token: null, lastEnding: ending });
  tokenVault.clear().catch(ignore);
  forgetSession();
  if (ending === 'left') forgetPersisted('customer');
}

/** Called before any screen shows this customer, so that nobody meets another's cart. */
export function claimDeviceFor(userId: string) {
  const owner = useOwner.getState().userId;
  if (owner === userId) return;
  if (owner !== null) forgetPersisted('customer');
  useOwner.setState({ userId });
}

tokenVault.watch((token) => {
  useSession.setState({ token, lastEnding: token ? null : 'left' });
  if (!token) forgetSession();
});
