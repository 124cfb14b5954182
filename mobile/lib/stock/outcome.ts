import { ApiError } from '../api';

const TURNED_AWAY = ['too_many_requests', 'not_signed_in', 'not_approved'];

/**
 * The change itself was looked at and refused, so no attempt at it has been saved. A request that
 * was turned away at the door says nothing of an earlier attempt whose reply was lost.
 */
export function isFinalRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.refused && !TURNED_AWAY.includes(error.code);
}
