import { z } from 'zod';

const fieldErrorSchema = z.object({ pointer: z.string(), detail: z.string() });

/** RFC 9457 problem details. Some codes add members, such as `prices`, `problems` or `groupId`. */
export const problemSchema = z.looseObject({
  type: z.string(),
  title: z.string(),
  status: z.int(),
  code: z.string(),
  detail: z.string(),
  errors: z.array(fieldErrorSchema).optional(),
});
export type Problem = z.output<typeof problemSchema>;

/** The code of a 503 from a server that is past its capacity. */
export const OVERLOADED = 'overloaded';

/** The one error that a call to the API throws. `detail` is fit to show to a customer. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly problem: Problem,
    options?: ErrorOptions,
  ) {
    super(problem.detail, options);
  }

  get status() {
    return this.problem.status;
  }

  get code() {
    return this.problem.code;
  }

  /** No answer came from the API, so a write may or may not have happened. */
  get unreachable() {
    return this.code === 'unreachable';
  }
}

export const sessionEndedError = () =>
  new ApiError({
    type: 'about:blank',
    title: 'Unauthorized',
    status: 401,
    code: 'session_ended',
    detail: 'Sign in to continue.',
  });

export const unreachableError = (cause: unknown) =>
  new ApiError(
    {
      type: 'about:blank',
      title: 'Unreachable',
      status: 0,
      code: 'unreachable',
      detail: "We can't reach the server. Check your connection and try again.",
    },
    { cause },
  );
