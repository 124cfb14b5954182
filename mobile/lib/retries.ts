import { limits } from '@marketplace/contract/limits';

import { ApiError } from './api';

const KEY_LIFE_MS = limits.retryKeyDays * 24 * 60 * 60 * 1000;
const TURNED_AWAY = ['too_many_requests', 'not_signed_in', 'not_approved'];

/**
 * The change itself was looked at and refused, so no attempt at it has been saved. A request that
 * was turned away at the door says nothing of an earlier attempt whose reply was lost.
 */
export function isFinalRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.refused && !TURNED_AWAY.includes(error.code);
}

/** The server has forgotten a retry key this old, and would take a repeat for a new change. */
export function keyHasLapsed(firstSentAt: number): boolean {
  return Date.now() - firstSentAt >= KEY_LIFE_MS;
}
