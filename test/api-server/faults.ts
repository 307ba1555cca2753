import type { ErrorCode } from '@eavelight/api';
import type { Request, Response } from 'express';

import { RouteError } from './errors';

export interface ReceivedRequest {
  method: string;
  path: string;
  body: unknown;
  idempotencyKey: string | undefined;
}

/**
 * `dropRequest` closes the connection before the request is handled, and `dropResponse` after.
 * `duplicate` handles the request twice. An error code is sent without handling the request.
 */
export type Fault = 'dropRequest' | 'dropResponse' | 'duplicate' | 'captivePortal' | ErrorCode;

/** A pending promise delays the request. */
export type FaultInjector = (request: ReceivedRequest) => Fault | null | Promise<Fault | null>;

export interface Reply {
  status: number;
  /** JSON, or the bytes of a JPEG image. */
  body?: unknown;
}

export function describeRequest(request: Request): ReceivedRequest {
  const { method, path } = request;
  return { method, path, body: request.body, idempotencyKey: request.get('Idempotency-Key') };
}

function sendReply(response: Response, { status, body }: Reply): void {
  if (body === undefined) response.status(status).end();
  else if (Buffer.isBuffer(body)) response.status(status).type('jpeg').send(body);
  else response.status(status).json(body);
}

export async function respondWithFault(
  response: Response,
  fault: Fault | null,
  handleRequest: () => Reply | Promise<Reply>,
): Promise<void> {
  switch (fault) {
    case null:
      return sendReply(response, await handleRequest());
    case 'duplicate':
      await handleRequest();
      return sendReply(response, await handleRequest());
    case 'dropResponse':
      await handleRequest();
      return void response.destroy();
    case 'dropRequest':
      return void response.destroy();
    case 'captivePortal':
      return void response.type('html').send('<h1>Sign in to use this Wi-Fi</h1>');
    default:
      return sendReply(response, new RouteError(fault));
  }
}
