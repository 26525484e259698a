import { ApiError, createApi, DAY } from '@home-delivery/core';
import { z } from 'zod';
import { now } from '@/lib/clock';
import { ignore } from '@/lib/ignore';
import { tokenStorage } from '@/lib/token-storage';
import { serverOrigin } from '@/stores/server';
import { endSession, useSession } from '@/stores/session';
import { useConnectivity } from './connectivity';

/** By then an unused session has run out by itself. */
const GIVE_UP_AFTER_MS = 90 * DAY;

const signOutSchema = z.object({ origin: z.string(), token: z.string(), at: z.number() });
type SignOut = z.output<typeof signOutSchema>;

async function readUnsent() {
  const json = await tokenStorage.readSignedOut();
  return z
    .array(signOutSchema)
    .catch([])
    .parse(JSON.parse(json ?? '[]'));
}

let lastChange: Promise<unknown> = Promise.resolve();

/** One change at a time, since each reads the list and writes it back. */
function changeUnsent(change: (unsent: SignOut[]) => SignOut[]) {
  lastChange = lastChange
    .then(async () => tokenStorage.writeSignedOut(JSON.stringify(change(await readUnsent()))))
    .catch(ignore);
  return lastChange;
}

/** A token goes only to the server that issued it, which may no longer be the chosen one. */
async function send({ origin, token, at }: SignOut) {
  const isOver = await createApi({ origin: () => origin, token: () => token })
    .signOut()
    .then(
      () => true,
      (error: unknown) => error instanceof ApiError && error.status === 401,
    );
  if (isOver || now() - at > GIVE_UP_AFTER_MS)
    await changeUnsent((unsent) => unsent.filter((other) => other.token !== token));
}

/** Works offline too: the device is cleared at once, and the server is told when it can be. */
export function signOut() {
  const { token } = useSession.getState();
  if (token) {
    const request = { origin: serverOrigin(), token, at: now() };
    void changeUnsent((unsent) => [...unsent, request]);
    void send(request);
  }
  endSession('left');
}

/** Sends the sign-outs that never arrived: now, and on each reconnection until it is stopped. */
export function finishSignOuts() {
  const sendUnsent = () =>
    void readUnsent().then((unsent) => Promise.all(unsent.map(send)), ignore);
  sendUnsent();
  return useConnectivity.subscribe(({ online }) => online && sendUnsent());
}
