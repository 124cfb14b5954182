import type { ErrorCode, ErrorDetails } from '@marketplace/contract';
import type pg from 'pg';

/** A "no" whose message is fit to show a person. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

/** Also for what belongs to someone else, so that its existence stays private. */
export function notFound(what: string): Refusal {
  return new Refusal('not_found', `This ${what} was not found`);
}

export function invalidField(field: string, message: string): Refusal {
  return new Refusal('invalid', message, { fields: { [field]: message } });
}

export function violates(error: unknown, constraint: string): boolean {
  return error instanceof Error && (error as pg.DatabaseError).constraint === constraint;
}

export function sqlState(error: unknown): string | undefined {
  return error instanceof Error && 'severity' in error
    ? (error as pg.DatabaseError).code
    : undefined;
}
