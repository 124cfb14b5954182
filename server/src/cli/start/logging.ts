import {
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
  LogController,
} from 'fastify';
import pg from 'pg';
import type { Settings } from '../../platform/settings';

/** Where other people's messages repeat their input: quotes, queries, e-mails, numbers, tokens. */
const MAY_BE_PERSONAL = /["'`][^]*["'`]|\?\S+|[^\s@]{1,64}@\S+|\+?\d{4,}|[\w-]{40,}/g;

const scrub = (message: string): string => message.replace(MAY_BE_PERSONAL, '…');

interface LoggedError {
  [field: string]: unknown;
  type: string;
  message: string;
  stack: string;
}

/** Lists what may be kept. A database error's message, detail and context all quote row values. */
function describeError(thrown: unknown): LoggedError {
  const error = thrown instanceof Error ? thrown : new Error(String(thrown));
  const { code, table, constraint, routine } = error as pg.DatabaseError;
  const frames = (error.stack ?? '').replace(error.message, '').match(/(?<=^ +)at .*/gm);
  return {
    type: error.constructor.name,
    message: error instanceof pg.DatabaseError ? 'The database refused' : scrub(error.message),
    code,
    table,
    constraint,
    routine,
    stack: frames?.join('\n') ?? '',
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

/** The route's pattern stands for the address, which may hold a search or a position. */
const describeRequest = (request: FastifyRequest): { method: string; route?: string } => ({
  method: request.method,
  route: request.routeOptions.url,
});

export function loggerOptions({
  logLevel,
}: Pick<Settings, 'logLevel'>): Exclude<FastifyServerOptions['logger'], boolean | undefined> {
  return {
    level: logLevel,
    formatters: { level: (level) => ({ level }) },
    timestamp: () => `,"time":"${new Date().toISOString()}"`,
    serializers: { err: describeError, req: describeRequest },
    hooks: {
      logMethod([first, second], log) {
        // Given no message, the logger would take the error's own.
        if (typeof first === 'string') log.call(this, scrub(first));
        else log.call(this, first, scrub(second ?? 'error'));
      },
    },
  };
}

/** One line for each request, in place of Fastify's two. */
export class RequestLog extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    if (request.log.level !== 'info') return;
    const outcome = { status: reply.statusCode, ms: Math.round(reply.elapsedTime) };
    const failure = error ? { err: error } : {};
    request.log.info({ ...describeRequest(request), ...outcome, ...failure }, 'request');
  }
}
