import type { Effect, ErrorCode, ErrorResponse } from './generated/schema';

/** `unexpected_response` is a reply that did not come from the API, such as a proxy's error page. */
export type ApiErrorCode = ErrorCode | 'unreachable' | 'timeout' | 'unexpected_response';

interface ApiErrorDetails extends Partial<Pick<ErrorResponse, 'fields' | 'currentEffect'>> {
  status?: number;
}

/** A failed request. It holds no reference to the request, which may contain a token or keys. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** The HTTP status, or null when no response arrived. */
  readonly status: number | null;
  readonly fields: ErrorResponse['fields'];
  /** The record that won, when `code` is `effect_conflict`. */
  readonly currentEffect: Effect | null;

  constructor(code: ApiErrorCode, message: string, details: ApiErrorDetails = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = details.status ?? null;
    this.fields = details.fields ?? [];
    this.currentEffect = details.currentEffect ?? null;
  }

  /** Whether the same request may succeed later. */
  get isTransient(): boolean {
    if (this.status === null || this.code === 'unexpected_response') return true;
    return this.status === 429 || this.status >= 500;
  }

  /** Whether the server refused the request itself, rather than the caller's token. */
  get isRejection(): boolean {
    return !this.isTransient && this.code !== 'unauthenticated';
  }
}

export function isApiError(error: unknown, code: ApiErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
