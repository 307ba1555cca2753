export type MeshErrorCode =
  | 'aborted'
  | 'connectionFailed'
  | 'disconnected'
  | 'writeTimeout'
  | 'beaconTimeout'
  | 'responseTimeout'
  | 'transferTimeout'
  | 'transferRejected'
  | 'sequenceExhausted'
  | 'protocolViolation'
  | 'provisioningTimeout'
  | 'provisioningFailed'
  | 'staticOobRequired'
  | 'confirmationFailed'
  | 'unsupportedDevice';

/** A failure of the radio or of a peer. Invalid arguments throw `RangeError` instead. */
export class MeshError extends Error {
  override readonly name = 'MeshError';
  readonly code: MeshErrorCode;

  constructor(code: MeshErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

export function isMeshError(error: unknown, code?: MeshErrorCode): error is MeshError {
  return error instanceof MeshError && (code === undefined || error.code === code);
}
