import { errorText } from '@/i18n/errors';

import type { Schemas } from './types';

export type ErrorCode = Schemas['ErrorResponse']['code'] | 'timeout' | 'unreachable';

type ErrorBody = { code: ErrorCode; message: string; fields?: Record<string, string> };

/** A failed request. The message is always fit to show to the user. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  /** The HTTP status, or null when the API did not answer and the outcome is unknown. */
  readonly status: number | null;
  /** Validation messages by request field name. */
  readonly fields: Record<string, string>;

  constructor(body: ErrorBody, status: number | null) {
    super(body.message);
    this.name = 'ApiError';
    this.code = body.code;
    this.status = status;
    this.fields = body.fields ?? {};
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** A lost response or a failure inside the server can come after the request took effect. */
export function isOutcomeUnknown(error: Error): boolean {
  if (!(error instanceof ApiError)) return true;
  return error.status === null || ['internal_error', 'service_unavailable'].includes(error.code);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : errorText.unexpected;
}
