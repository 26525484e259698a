import { REQUEST_TIMEOUT_MS, routes, routeUrl } from '@home-delivery/core';
import NetInfo from '@react-native-community/netinfo';
import ky from 'ky';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { setClockBy } from '@/lib/clock';
import { serverOrigin } from '@/stores/server';

const RECHECK_MS = 2000;

/** Online means that our server answers. A network without it is of no use to the app. */
export const useConnectivity = create(() => ({ online: true }));

export const isOnline = () => useConnectivity.getState().online;

/** False with no network, and also when the server can't be reached. */
export const useOnline = () => useConnectivity((connectivity) => connectivity.online);

export function markOffline() {
  if (isOnline()) useConnectivity.setState({ online: false });
}

let newestCheck = 0;

/** Asks the server whether it is there, and what time it is. */
export async function checkServer() {
  if (!serverOrigin()) return;
  const check = ++newestCheck;
  const askedAt = Date.now();
  const reply = await ky(routeUrl(serverOrigin(), routes.getLiveness), {
    timeout: REQUEST_TIMEOUT_MS,
    retry: 0,
  }).catch(() => null);
  // A captive portal answers anything with a page of its own.
  const online = reply?.headers.get('content-type')?.includes('json') ?? false;
  // A delayed answer, say in a suspended app, carries an old time.
  if (reply && online && Date.now() - askedAt < REQUEST_TIMEOUT_MS)
    setClockBy(reply.headers.get('date'));
  if (check === newestCheck && online !== isOnline()) useConnectivity.setState({ online });
}

function recheckWhileOffline() {
  let checking = false;
  const timer = setInterval(() => {
    if (checking || isOnline() || AppState.currentState === 'background') return;
    checking = true;
    void checkServer().finally(() => (checking = false));
  }, RECHECK_MS);
  return () => clearInterval(timer);
}

export function watchConnectivity() {
  // NetInfo only says when the network changes. Its own probe would call a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false, useNativeReachability: false });
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) markOffline();
    void checkServer();
  });
  // iOS misses changes while the app is in the background.
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') void checkServer();
  });
  const stopRechecking = recheckWhileOffline();
  return () => {
    stopNetwork();
    foreground.remove();
    stopRechecking();
  };
}
