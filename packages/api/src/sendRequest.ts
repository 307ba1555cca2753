import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { ApiError } from './apiError';
import type { ErrorResponse } from './generated/schema';

export const REQUEST_TIMEOUT_MS = 10_000;

export interface ApiClientOptions {
  baseUrl: string;
  /** Returns the session or gateway token for the next request. */
  getToken: () => string | null;
  /** Called after a 401 response, with the token that the server refused. */
  onUnauthenticated?: (token: string) => void;
  /** Aborts every request that has no signal of its own. */
  signal?: AbortSignal;
}

export interface RequestOptions {
  /** A repeated write with the same key changes nothing and returns the first response. */
  idempotencyKey?: string;
  /** In milliseconds. The default is `REQUEST_TIMEOUT_MS`. */
  timeout?: number;
  signal?: AbortSignal;
}

/** Omit `cursor` for the first page, and `limit` for the default page size. */
export interface PageQuery {
  cursor?: string | null;
  limit?: number;
}

type RequestConfig = RequestOptions &
  Pick<AxiosRequestConfig, 'data' | 'params' | 'responseType'> & { contentType?: string };

/** Resolves to the response body, or rejects with an `ApiError`. */
export type SendRequest = <Body = void>(
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  path: string,
  config?: RequestConfig,
) => Promise<Body>;

/** Template tag that escapes each interpolated value as one path segment. */
export function buildPath(literals: TemplateStringsArray, ...segments: string[]): string {
  return String.raw(literals, ...segments.map(encodeURIComponent));
}

function isErrorResponse(body: unknown): body is ErrorResponse {
  return typeof body === 'object' && body !== null && 'code' in body && 'fields' in body;
}

function createResponseError({ status, data }: AxiosResponse<unknown>): ApiError {
  if (isErrorResponse(data)) return new ApiError(data.code, data.message, { ...data, status });
  return new ApiError('unexpected_response', `Unexpected body with HTTP status ${status}.`, {
    status,
  });
}

/** A captive portal answers 200 with a web page, which must not count as an acknowledgment. */
function isSuccess({ status, data }: AxiosResponse<unknown>): boolean {
  return status === 204 || (status >= 200 && status < 300 && typeof data === 'object');
}

export function createRequestSender(options: ApiClientOptions): SendRequest {
  const http = axios.create({
    baseURL: options.baseUrl,
    signal: options.signal,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
  });

  return async <Body>(method: string, url: string, config: RequestConfig = {}) => {
    const { idempotencyKey, contentType, ...axiosConfig } = config;
    const token = options.getToken();
    const headers = {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
      ...(contentType && { 'Content-Type': contentType }),
    };
    const response = await http
      .request<Body>({ ...axiosConfig, method, url, headers })
      .catch((error: unknown) => {
        if (!axios.isAxiosError(error)) throw error;
        throw new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable', error.message);
      });
    if (isSuccess(response)) return (response.status === 204 ? undefined : response.data) as Body;

    const error = createResponseError(response);
    if (token && error.code === 'unauthenticated') options.onUnauthenticated?.(token);
    throw error;
  };
}
