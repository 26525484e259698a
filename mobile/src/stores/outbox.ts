import { type ChatSend, chatSendSchema } from '@home-delivery/core';
import { z } from 'zod';
import { persistedStore } from './persisted';

/** What the customer has written and the server hasn't confirmed. A relaunch loses none of it. */
export const useOutbox = persistedStore({
  name: 'outbox',
  keptFor: 'session',
  schema: z.object({ unsent: z.array(chatSendSchema), drafts: z.record(z.string(), z.string()) }),
  initial: { unsent: [], drafts: {} },
});

export const addUnsent = (message: ChatSend) =>
  void useOutbox.setState(({ unsent }) => ({ unsent: [...unsent, message] }));

export const removeUnsent = (clientId: string) =>
  void useOutbox.setState(({ unsent }) => ({
    unsent: unsent.filter((message) => message.clientId !== clientId),
  }));

export const setDraft = (orderId: string, text: string) =>
  void useOutbox.setState(({ drafts: { [orderId]: _replaced, ...others } }) => ({
    drafts: text ? { ...others, [orderId]: text } : others,
  }));
