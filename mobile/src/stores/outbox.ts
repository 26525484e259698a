import { type ChatSend, chatSendSchema, PROBLEM_KINDS } from '@home-delivery/core';
import { z } from 'zod';
import { persistedStore } from './persisted';

const ratingSchema = z.object({ stars: z.int(), text: z.string() });
const reviewDraftSchema = ratingSchema.extend({
  /** The saved review when this draft was begun, so that a later one isn't replaced unseen. */
  replaces: ratingSchema.nullable(),
});
type ReviewDraft = z.output<typeof reviewDraftSchema>;

const problemDraftSchema = z.object({
  kind: z.enum(PROBLEM_KINDS).nullable(),
  lineIds: z.array(z.string()),
  text: z.string(),
});
export type ProblemDraft = z.output<typeof problemDraftSchema>;

/** What the customer has written and the server hasn't confirmed. A relaunch loses none of it. */
export const useOutbox = persistedStore({
  name: 'outbox',
  keptFor: 'session',
  schema: z.object({
    unsent: z.array(chatSendSchema),
    drafts: z.record(z.string(), z.string()),
    reviews: z.record(z.string(), reviewDraftSchema),
    problems: z.record(z.string(), problemDraftSchema),
  }),
  initial: { unsent: [], drafts: {}, reviews: {}, problems: {} },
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

export const setReviewDraft = (orderId: string, draft: ReviewDraft | null) =>
  void useOutbox.setState(({ reviews: { [orderId]: _replaced, ...others } }) => ({
    reviews: draft ? { ...others, [orderId]: draft } : others,
  }));

export const setProblemDraft = (orderId: string, draft: ProblemDraft | null) =>
  void useOutbox.setState(({ problems: { [orderId]: _replaced, ...others } }) => ({
    problems: draft ? { ...others, [orderId]: draft } : others,
  }));
