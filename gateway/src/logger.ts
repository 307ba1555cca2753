import { ApiError } from '@eavelight/api';

/** Takes only text, because the properties of an object may hold keys or the token. */
export interface Logger {
  info: (message: string) => void;
  error: (message: string) => void;
}

export const consoleLogger: Logger = console;

/** A failure whose message tells the operator what to do. */
export class GatewayError extends Error {
  override readonly name = 'GatewayError';
}

/** Omits the error's cause and properties. Only an unexpected error has its stack trace. */
export function describeError(error: unknown): string {
  if (error instanceof GatewayError) return error.message;
  if (error instanceof ApiError) return `${error.code}: ${error.message}`;
  return error instanceof Error ? (error.stack ?? error.message) : String(error);
}
