import type { ErrorCode, ErrorResponse } from '@eavelight/api';

const CONFLICT_STATUS = 409;
const STATUS_BY_CODE: Partial<Record<ErrorCode, number>> = {
  invalid_code: 400,
  unauthenticated: 401,
  not_allowed: 403,
  not_found: 404,
  invite_unknown: 404,
  record_deleted: 410,
  cursor_expired: 410,
  invite_expired: 410,
  invite_used: 410,
  payload_too_large: 413,
  invalid_request: 422,
  invalid_photo: 422,
  phrase_not_understood: 422,
  unknown_name: 422,
  ambiguous_name: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
};

export class RouteError extends Error {
  readonly status: number;
  readonly body: ErrorResponse;

  constructor(code: ErrorCode, details: Partial<ErrorResponse> = {}) {
    super(`The request failed with ${code}.`);
    this.status = STATUS_BY_CODE[code] ?? CONFLICT_STATUS;
    this.body = { code, message: this.message, fields: [], currentEffect: null, ...details };
  }
}

export function createFieldError(field: string, message: string): RouteError {
  const fields = [{ field, message }];
  return new RouteError('invalid_request', { message: `${field}: ${message}`, fields });
}
