import { OVERLOADED } from '@home-delivery/core';

/** An intended error reply. `detail` is fit to show to a customer. */
export class Refusal extends Error {
  override name = 'Refusal';

  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    readonly members: Record<string, unknown> = {},
  ) {
    super(detail);
  }
}

type Members = Refusal['members'];

/** `field` is a path into the request, such as `phone` or `items/3/currency`. */
export const invalid = (field: string, detail: string) =>
  new Refusal(400, 'invalid', detail, { errors: [{ pointer: `#/${field}`, detail }] });

export const unauthorized = (detail = 'Sign in to continue.') =>
  new Refusal(401, 'unauthorized', detail);

export const forbidden = () => new Refusal(403, 'forbidden', "That is the other partner's job.");

/** Also for what belongs to someone else, so that an answer never shows what exists. */
export const notFound = (what: string) =>
  new Refusal(404, 'not_found', `That ${what} was not found.`);

export const conflict = (code: string, detail: string, members?: Members) =>
  new Refusal(409, code, detail, members);

export const unprocessable = (code: string, detail: string, members?: Members) =>
  new Refusal(422, code, detail, members);

export const unavailable = () =>
  new Refusal(503, 'unavailable', "We can't do that just now. Try again in a moment.", {
    retryAfterSeconds: 2,
  });

/** Unlike `unavailable`, it promises that nothing was done. */
export const overloaded = () =>
  new Refusal(503, OVERLOADED, "We're very busy just now. Try again in a moment.", {
    retryAfterSeconds: 2,
  });

/** A mistake in a command, a setting or a file. The command line prints it without a stack. */
export class OperatorError extends Error {
  override name = 'OperatorError';
}
