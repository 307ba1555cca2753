import type { ErrorCode } from '@eavelight/api';

/** A command that was not carried out. A gateway passes `code` on in its acknowledgment. */
export class CommandError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'CommandError';
  }
}
