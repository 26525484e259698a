import { ApiError, createApi } from '@home-delivery/core';
import { serverOrigin } from '@/stores/server';
import { endRefusedSession, useSession } from '@/stores/session';
import { markOffline } from './connectivity';
import { withKnownValues } from './known-values';

const currentToken = () => useSession.getState().token;

export const api = createApi({
  origin: serverOrigin,
  token: currentToken,
  readJson: withKnownValues,
  onSettled(error, token) {
    if (error?.unreachable) markOffline();
    // A late refusal of an earlier token says nothing about this session.
    if (error?.status === 401 && token && token === currentToken()) endRefusedSession(error.code);
  },
});

/** A full address for one that the server gave, which may be relative to its root. */
export const serverUrl = (url: string) => (url.startsWith('/') ? serverOrigin() + url : url);

/** Words for the customer about anything that a call threw. */
export const errorMessage = (error: unknown) =>
  error instanceof ApiError ? error.message : 'Something went wrong. Try again.';

export const isMissing = (error: unknown) => error instanceof ApiError && error.status === 404;

/** For an id from a link, which may name nothing, or not be an id at all. */
export const isDeadLink = (error: unknown) =>
  error instanceof ApiError && [400, 404].includes(error.status);
