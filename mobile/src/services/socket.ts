import {
  type ChatAck,
  type ChatSend,
  type ClientEvents,
  REQUEST_TIMEOUT_MS,
  type ServerEvents,
} from '@home-delivery/core';
import { useEffect, useEffectEvent } from 'react';
import { io, type Socket } from 'socket.io-client';
import { create } from 'zustand';
import { ignore } from '@/lib/ignore';
import { serverOrigin } from '@/stores/server';
import { api } from './api';
import { checkServer, useConnectivity, useOnline } from './connectivity';
import { refetchAll } from './query-client';

const LONGEST_WAIT_MS = 30_000;

type AppSocket = Socket<ServerEvents, ClientEvents>;
type Listener = (event: string, payload: unknown) => void;

const listeners = new Set<Listener>();
export const useSocketLink = create<{ socket: AppSocket | null }>(() => ({ socket: null }));

/** Socket.IO reconnects by itself after a lost link, but not after the server turned it away. */
function comeBackAfterRefusals(socket: AppSocket) {
  let refusals = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  function onDown() {
    if (socket.active) return void checkServer();
    // If the token was the reason, this call ends the session.
    api.getMe().catch(ignore);
    clearTimeout(timer);
    timer = setTimeout(() => socket.connect(), Math.min(1000 * 2 ** refusals++, LONGEST_WAIT_MS));
  }
  socket.on('connect', () => (refusals = 0));
  socket.on('connect_error', onDown);
  socket.on('disconnect', (reason) => {
    if (reason !== 'io client disconnect') onDown();
  });
  return () => clearTimeout(timer);
}

/** Keeps this session's socket connected until the returned function is called. */
export function openSocket(token: string) {
  const socket: AppSocket = io(serverOrigin(), {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
  });
  socket.onAny((event: string, payload: unknown) => {
    for (const listener of listeners) listener(event, payload);
  });
  socket.on('connect', () => {
    useSocketLink.setState({ socket });
    // The server keeps nothing for an absent socket.
    refetchAll();
  });
  socket.on('disconnect', () => useSocketLink.setState({ socket: null }));
  const stopComingBack = comeBackAfterRefusals(socket);
  // A lost connection can go unnoticed for 45 s, and a new one shouldn't wait for the back-off.
  const stopFollowing = useConnectivity.subscribe(({ online }) => {
    if (online) socket.connect();
    else socket.disconnect();
  });
  return () => {
    stopFollowing();
    stopComingBack();
    socket.disconnect();
  };
}

export function useSocketConnected() {
  const online = useOnline();
  return useSocketLink((link) => link.socket !== null) && online;
}

/** Calls the newest `handler` for each such event, while the component is mounted. */
export function useSocketEvent<Event extends keyof ServerEvents>(
  event: Event,
  handler: (payload: Parameters<ServerEvents[Event]>[0]) => void,
) {
  const handle = useEffectEvent(handler);
  useEffect(() => {
    const listener: Listener = (name, payload) => {
      if (name === event) handle(payload as Parameters<ServerEvents[Event]>[0]);
    };
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, [event]);
}

/** Never rejects. After `unavailable` the message may have arrived, so repeat its `clientId`. */
export async function sendChat(message: ChatSend): Promise<ChatAck> {
  const answer = useSocketLink
    .getState()
    .socket?.timeout(REQUEST_TIMEOUT_MS)
    .emitWithAck('chat:send', message) as Promise<ChatAck> | undefined;
  return (await answer?.catch(ignore)) ?? { error: 'unavailable' };
}
