import type { z } from 'zod';

export const API_PREFIX = '/api';

/** The two outside systems: the stores' and the agents'. */
export type Partner = 'store' | 'delivery';

/** Who may call a route. `partner` is either partner system. */
export type Access = 'anyone' | 'customer' | Partner | 'partner';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Relative to `/api`, with `:name` for each of `params`. */
  path: string;
  access: Access;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  headers?: z.ZodType;
  body?: z.ZodType;
  /** The body is raw bytes, not JSON. */
  upload?: true;
  /** The most bytes that the body may have, where that differs from the usual limit. */
  bodyLimit?: number;
  /** The reply is large and holds no secret, so it is compressed. */
  compressed?: true;
  /** The reply's lists have no limit, so it is written a piece at a time. */
  streamed?: true;
  /** A route without one answers 204. */
  reply?: z.ZodType | 'file' | 'redirect';
  /** The reply at an address never changes and is the same for everyone, so any cache may keep it. */
  immutable?: true;
}

export const route = <const R extends Route>(definition: R) => definition;

export type RequestPart = 'params' | 'query' | 'headers' | 'body';

/** A request as a handler gets it: checked, with defaults filled in. */
export type ParsedRequest<R extends Route> = {
  [Part in RequestPart & keyof R]: z.output<R[Part]>;
};

/** A request as a caller writes it. A part in which every field is optional can be left out. */
export type RouteInput<R extends Route> = {
  [Part in RequestPart & keyof R as object extends z.input<R[Part]> ? never : Part]: z.input<
    R[Part]
  >;
} & { [Part in RequestPart & keyof R]?: z.input<R[Part]> } & (R extends { upload: true }
    ? { file: FileBytes }
    : unknown);

export interface FileBytes {
  bytes: Uint8Array<ArrayBuffer>;
  contentType: string;
}

export type RouteReply<R extends Route> = R extends { reply: infer Reply }
  ? Reply extends z.ZodType
    ? z.output<Reply>
    : Reply extends 'file'
      ? FileBytes
      : { location: string }
  : // eslint-disable-next-line @typescript-eslint/no-invalid-void-type -- a handler with nothing to say
    void;
