import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { OVERLOADED, type Problem } from '@home-delivery/core';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isOutage, isRowGone } from '../lib/database/error-codes';
import type { Dependencies } from '../lib/dependencies';
import { invalid, notFound, Refusal, unavailable } from '../lib/errors';
import { requireUser } from '../services/accounts/profile';
import type { Caller } from './caller';

const MAX_FIELD_ERRORS = 20;
/** Some messages quote what was sent. */
const MAX_DETAIL_LENGTH = 200;
const PROBLEM_TYPE = 'application/problem+json';

function toRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    const errors = error.validation.slice(0, MAX_FIELD_ERRORS).map((issue) => ({
      pointer: `#${issue.instancePath}`,
      detail: issue.message?.slice(0, MAX_DETAIL_LENGTH),
    }));
    const detail = errors.map(
      (each) => `${each.pointer.slice(2) || 'request'}: ${each.detail ?? ''}`,
    );
    return new Refusal(400, 'invalid', detail.join('; '), { errors });
  }
  if (error.statusCode === 413) return new Refusal(413, 'too_large', 'That is too large to send.');
  if (error.statusCode && error.statusCode < 500) {
    return invalid('', error.message.slice(0, MAX_DETAIL_LENGTH));
  }
  if (isOutage(error)) return unavailable();
  return new Refusal(500, 'internal', 'Something went wrong on our side. Try again.');
}

/** A write that lost a race to a deletion is a 404, unless it is the caller's account that went. */
export async function refuseLostRace({ db }: Dependencies, caller: Caller | null, error: unknown) {
  if (!isRowGone(error)) return;
  if (caller && 'userId' in caller) await requireUser(db.read, caller.userId);
  throw notFound('item');
}

function problemText({ status, code, message, members }: Refusal) {
  const title = STATUS_CODES[status] ?? 'Error';
  const problem: Problem = {
    type: 'about:blank',
    title,
    status,
    code,
    detail: message,
    ...members,
  };
  return JSON.stringify(problem);
}

/** The one error handler. It logs the detail of a fault, and keeps it from the client. */
export function answerWithProblem(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const refusal = toRefusal(error);
  const { status, code, members } = refusal;
  if (status >= 500 && code !== OVERLOADED) request.log.error({ err: error }, 'request failed');
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  if (members.retryAfterSeconds) reply.header('retry-after', members.retryAfterSeconds);
  // If we closed the connection now, a client that is still sending would miss this answer.
  if (status === 413) reply.removeHeader('connection');
  void reply
    .status(status)
    .type(PROBLEM_TYPE)
    .header('cache-control', 'no-store')
    .send(problemText(refusal));
}

const BROKEN_REQUESTS: Record<string, Refusal> = {
  ERR_HTTP_REQUEST_TIMEOUT: new Refusal(408, 'too_slow', 'That took too long to send. Try again.'),
  HPE_HEADER_OVERFLOW: invalid('', 'The address or a header is too long'),
};

/** For a request that never reached a route, because it was not HTTP or did not arrive in time. */
export function answerBrokenRequest({ code }: ConnectionError, socket: Socket) {
  const refusal = BROKEN_REQUESTS[code] ?? invalid('', 'That is not an HTTP request');
  const body = problemText(refusal);
  const head = [
    `HTTP/1.1 ${refusal.status} ${STATUS_CODES[refusal.status] ?? ''}`,
    `content-type: ${PROBLEM_TYPE}`,
    `content-length: ${Buffer.byteLength(body)}`,
    'connection: close',
  ];
  if (socket.writable) socket.write(`${head.join('\r\n')}\r\n\r\n${body}`);
  socket.destroy();
}
