import { STATUS_CODES } from 'node:http';
import type { Problem } from '@home-delivery/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isMissingParent, isOutage } from '../lib/database/faults';
import { conflict, invalid, Refusal, unavailable } from '../lib/errors';

const MAX_FIELD_ERRORS = 20;

function toRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    const errors = error.validation.slice(0, MAX_FIELD_ERRORS).map((issue) => ({
      pointer: `#${issue.instancePath}`,
      detail: issue.message,
    }));
    const detail = errors.map(
      (each) => `${each.pointer.slice(2) || 'request'}: ${each.detail ?? ''}`,
    );
    return new Refusal(400, 'invalid', detail.join('; '), { errors });
  }
  if (error.statusCode === 413) return new Refusal(413, 'too_large', 'That is too large to send.');
  if (error.statusCode && error.statusCode < 500) return invalid('', error.message);
  if (isMissingParent(error))
    return conflict('gone', 'Something that this needs was just deleted.');
  if (isOutage(error)) return unavailable();
  return new Refusal(500, 'internal', 'Something went wrong on our side. Try again.');
}

/** The one error handler. It logs the detail of a fault, and keeps it from the client. */
export function answerWithProblem(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const { status, code, message, members } = toRefusal(error);
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  if (members.retryAfterSeconds) reply.header('retry-after', members.retryAfterSeconds);

  const title = STATUS_CODES[status] ?? 'Error';
  const problem: Problem = {
    type: 'about:blank',
    title,
    status,
    code,
    detail: message,
    ...members,
  };
  void reply.status(status).type('application/problem+json').send(JSON.stringify(problem));
}
