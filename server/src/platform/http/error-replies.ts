import { type ErrorReply, errorStatus } from '@marketplace/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseDown } from '../database';
import { notFound, Refusal, sqlState } from '../errors';

const RAISED_BY_A_TRIGGER = 'P0001';
const MAX_FIELD_MESSAGES = 50;

function invalidInput({ validation = [], validationContext }: FastifyError): Refusal {
  if (validationContext === 'params') return notFound('record');
  const fields: Record<string, string> = {};
  for (const { instancePath, message } of validation.slice(0, MAX_FIELD_MESSAGES)) {
    fields[instancePath.slice(1).replaceAll('/', '.') || 'body'] ??= message ?? 'Not valid';
  }
  const [field, message] = Object.entries(fields)[0] ?? [];
  return new Refusal('invalid', `${message} (${field})`, { fields });
}

function asRefusal(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error.validation) return invalidInput(error);
  if (error.statusCode === 413) return new Refusal('too_large', 'This is too large to accept');
  if (error.statusCode && error.statusCode < 500) return new Refusal('invalid', error.message);
  if (sqlState(error) === RAISED_BY_A_TRIGGER) return new Refusal('conflict', error.message);
  return undefined;
}

export function replyWithError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  let refusal = asRefusal(error);
  if (!refusal) {
    request.log.error({ err: error }, 'request failed');
    refusal = isDatabaseDown(error)
      ? new Refusal('service_down', 'The marketplace is briefly unavailable. Try again')
      : new Refusal('internal', 'Something went wrong on our side. Try again');
  }
  const { code, message, details } = refusal;
  if (details.retryAfter !== undefined) reply.header('retry-after', details.retryAfter);
  reply
    .status(errorStatus[code])
    .type('application/json; charset=utf-8')
    .send({ code, message, ...details } satisfies ErrorReply);
}
