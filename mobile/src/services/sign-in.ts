import { type Provider, providerSchema, routes, routeUrl } from '@home-delivery/core';
import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { getRandomBytes } from 'expo-crypto';
import { z } from 'zod';
import { create } from 'zustand';
import { authBrowser } from '@/lib/auth-browser';
import { persistedStore } from '@/stores/persisted';
import { serverOrigin } from '@/stores/server';
import { startSession } from '@/stores/session';
import { api } from './api';

/** Saved, because Android may kill the app while the browser is in front of it. */
const useAttempt = persistedStore({
  name: 'sign-in',
  keptFor: 'device',
  schema: z.object({
    attempt: z
      .object({ provider: providerSchema, verifier: z.string(), state: z.string() })
      .nullable(),
  }),
  initial: { attempt: null },
});

export const useSignInProgress = create<{ busyWith: Provider | null; failed: boolean }>(() => ({
  busyWith: null,
  failed: false,
}));

const settle = (failed: boolean) => useSignInProgress.setState({ busyWith: null, failed });

const secret = () => bytesToHex(getRandomBytes(32));

// The browser's own SHA-256 is asynchronous and needs https. A popup must open straight after its
// tap, also in a demo on the local network.
const challengeFor = (verifier: string) =>
  btoa(String.fromCharCode(...sha256(verifier)))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');

/** Takes the answer that the browser came back with. On Android it arrives twice, and counts once. */
export async function finishSignIn({ code, state, error }: Partial<Record<string, string>>) {
  const { attempt } = useAttempt.getState();
  if (!attempt) return;
  const isOurs = state === attempt.state;
  if (isOurs) useAttempt.setState({ attempt: null });
  if (!isOurs || !code) {
    settle(!isOurs || error !== 'cancelled');
    return;
  }

  const { provider, verifier } = attempt;
  useSignInProgress.setState({ busyWith: provider, failed: false });
  try {
    const body = { code, verifier, deviceName: authBrowser.deviceName().slice(0, 80) };
    const { token } = await api.finishSignIn({ params: { provider }, body });
    await startSession(token);
    settle(false);
  } catch {
    settle(true);
  }
}

export async function signInWith(provider: Provider) {
  const attempt = { provider, verifier: secret(), state: secret() };
  useAttempt.setState({ attempt });
  useSignInProgress.setState({ busyWith: provider, failed: false });
  const query = {
    redirectUri: authBrowser.returnUrl(),
    challenge: challengeFor(attempt.verifier),
    state: attempt.state,
  };
  try {
    const start = routeUrl(serverOrigin(), routes.startSignIn, { params: { provider }, query });
    const link = await authBrowser.open(start);
    if (link) await finishSignIn(Object.fromEntries(new URL(link).searchParams));
    // Android can report a dismissal after a good sign-in, so the attempt stays open for its link.
    else if (useAttempt.getState().attempt) settle(false);
  } catch {
    settle(true);
  }
}
