import { isMeshError } from '@eavelight/mesh';

import type { CommissioningFailure } from './types';

/** A failure that a second attempt cannot fix. */
export class CommissioningError extends Error {
  constructor(
    readonly failure: CommissioningFailure,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'CommissioningError';
  }
}

/** Returns null for an error that is worth another attempt. */
export function getPermanentFailure(error: unknown): CommissioningFailure | null {
  if (error instanceof CommissioningError) return error.failure;
  if (isMeshError(error, 'staticOobRequired')) return 'setupCodeRequired';
  if (isMeshError(error, 'confirmationFailed')) return 'wrongSetupCode';
  return isMeshError(error, 'unsupportedDevice') ? 'unsupported' : null;
}
