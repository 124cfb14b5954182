import type { ErrorCode, ErrorDetails, ErrorReply } from '@marketplace/contract';

import { t } from '../text';

export type ApiErrorCode = ErrorCode | 'offline' | 'timed_out';

/** Every failed call throws this. Its message is fit to show. */
export class ApiError extends Error {
  /** A message for each bad field, by its dotted path. */
  readonly fields: Record<string, string>;

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
    this.name = 'ApiError';
    this.fields = details.fields ?? {};
  }

  /** The server said no, so nothing was done. After any other failure the outcome is unknown. */
  get refused(): boolean {
    return !['offline', 'timed_out', 'internal', 'service_down'].includes(this.code);
  }
}

export const offlineError = (): ApiError => new ApiError('offline', t('common.offline'));
export const timedOutError = (): ApiError => new ApiError('timed_out', t('network.timedOut'));

export function replyError(body: unknown): ApiError {
  const { code, message, ...details } = Object(body) as Partial<ErrorReply>;
  // A proxy in front of the server answers with pages of its own.
  if (!code || !message) return new ApiError('service_down', t('network.serverDown'));
  return new ApiError(code, message, details);
}

export function errorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : t('common.unexpected');
}
