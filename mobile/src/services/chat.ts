import { type ChatError, type ChatSend, type Message, readAllPages } from '@home-delivery/core';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { addUnsent, removeUnsent, useOutbox } from '@/stores/outbox';
import { api } from './api';
import { queryClient, SAVED_OFFLINE } from './query-client';
import { sendChat } from './socket';

export type UnsentMessage = ChatSend & { state: 'sending' | ChatError };

type Tries = Record<string, UnsentMessage['state']>;

/** How each unsent message's last try went. One from before a relaunch has no entry. */
const useTries = create<Tries>(() => ({}));
const stateOf = (clientId: string, tries: Tries) => tries[clientId] ?? 'unavailable';

const chatKey = (orderId: string) => ['chat', orderId];

/** A message can come by acknowledgement, by event and by fetch, in any order, and shows once. */
function withKnownMessages(orderId: string, arrived: Message[]) {
  const known = queryClient.getQueryData<Message[]>(chatKey(orderId)) ?? [];
  const byId = new Map([...known, ...arrived].map((message) => [message.id, message]));
  return [...byId.values()].sort((a, b) => Date.parse(a.sentAt) - Date.parse(b.sentAt));
}

const chatQuery = (id: string) =>
  queryOptions({
    queryKey: chatKey(id),
    async queryFn({ signal }) {
      const messages = await readAllPages((query) =>
        api.listMessages({ params: { id }, query }, { signal }),
      );
      return withKnownMessages(id, messages);
    },
    // The socket may have begun this thread with its latest message alone.
    refetchOnMount: 'always',
    ...SAVED_OFFLINE,
  });

export function receiveMessage(message: Message) {
  queryClient.setQueryData(chatKey(message.orderId), withKnownMessages(message.orderId, [message]));
  if (message.clientId) removeUnsent(message.clientId);
}

/** Safe to repeat: the server stores a `clientId` once. */
export async function trySending({ orderId, text, clientId }: ChatSend) {
  useTries.setState({ [clientId]: 'sending' });
  const answer = await sendChat({ orderId, text, clientId });
  if ('message' in answer) receiveMessage(answer.message);
  else useTries.setState({ [clientId]: answer.error });
}

export function sendMessage(orderId: string, text: string) {
  const message = { orderId, text, clientId: randomUUID() };
  addUnsent(message);
  void trySending(message);
}

/** Sends again whatever the server hasn't refused for good, one at a time to keep their order. */
export async function resendUnsent() {
  for (const message of useOutbox.getState().unsent) {
    const { clientId } = message;
    const state = stateOf(clientId, useTries.getState());
    const isStillWanted = useOutbox.getState().unsent.some((each) => each.clientId === clientId);
    if (isStillWanted && (state === 'unavailable' || state === 'too_fast'))
      await trySending(message);
  }
}

export function useUnsentMessages(orderId: string) {
  const tries = useTries();
  return useOutbox((outbox) => outbox.unsent)
    .filter((message) => message.orderId === orderId)
    .map((message): UnsentMessage => ({ ...message, state: stateOf(message.clientId, tries) }));
}

export function useChat(orderId: string) {
  const query = useQuery(chatQuery(orderId));
  const stored = new Set(query.data?.map((message) => message.clientId));
  const unsent = useUnsentMessages(orderId).filter(({ clientId }) => !stored.has(clientId));
  return { query, unsent };
}
