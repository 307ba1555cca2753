// Mesh Protocol 1.1, section 5.4.1.
import { concatBytes, encodeUint, readUint } from '../bytes';

/** Values of `ProvisioningStart.algorithm`, and bit indexes in `ProvisioningCapabilities.algorithms`. */
export const ProvisioningAlgorithm = { cmac: 0, hmac: 1 } as const;
export const AuthenticationMethod = { none: 0, static: 1 } as const;
export const OobTypeFlag = { staticAvailable: 1, oobRequired: 2 } as const;
export const ProvisioningFailureCode = {
  invalidPdu: 1,
  invalidFormat: 2,
  unexpectedPdu: 3,
  confirmationFailed: 4,
  outOfResources: 5,
  decryptionFailed: 6,
  unexpectedError: 7,
  cannotAssignAddresses: 8,
  invalidData: 9,
} as const;

export interface ProvisioningCapabilities {
  elementCount: number;
  algorithms: number;
  publicKeyType: number;
  oobType: number;
  outputSize: number;
  outputActions: number;
  inputSize: number;
  inputActions: number;
}

export interface ProvisioningStart {
  algorithm: number;
  publicKeyType: number;
  authenticationMethod: number;
  authenticationAction: number;
  authenticationSize: number;
}

export type ProvisioningPdu =
  | { type: 'invite'; attentionSeconds: number }
  | { type: 'capabilities'; capabilities: ProvisioningCapabilities }
  | { type: 'start'; start: ProvisioningStart }
  | { type: 'publicKey' | 'confirmation' | 'random' | 'data'; value: Uint8Array }
  | { type: 'inputComplete' | 'complete' }
  | { type: 'failed'; code: number };

/** Indexed by the value of the Type field. */
const PDU_FORMATS: readonly { type: ProvisioningPdu['type']; parameterLengths: number[] }[] = [
  { type: 'invite', parameterLengths: [1] },
  { type: 'capabilities', parameterLengths: [11] },
  { type: 'start', parameterLengths: [5] },
  { type: 'publicKey', parameterLengths: [64] },
  { type: 'inputComplete', parameterLengths: [0] },
  { type: 'confirmation', parameterLengths: [16, 32] },
  { type: 'random', parameterLengths: [16, 32] },
  { type: 'data', parameterLengths: [33] },
  { type: 'complete', parameterLengths: [0] },
  { type: 'failed', parameterLengths: [1] },
];

export function encodeProvisioningPdu(pdu: ProvisioningPdu): Uint8Array {
  const typeValue = PDU_FORMATS.findIndex(({ type }) => type === pdu.type);
  return concatBytes(Uint8Array.of(typeValue), encodeProvisioningParameters(pdu));
}

export function encodeProvisioningParameters(pdu: ProvisioningPdu): Uint8Array {
  switch (pdu.type) {
    case 'invite':
      return Uint8Array.of(pdu.attentionSeconds);
    case 'capabilities':
      return encodeCapabilities(pdu.capabilities);
    case 'start':
      return encodeStart(pdu.start);
    case 'inputComplete':
    case 'complete':
      return new Uint8Array();
    case 'failed':
      return Uint8Array.of(pdu.code);
    default:
      return pdu.value;
  }
}

/** Returns null for an unknown type and for parameters of the wrong length. */
export function decodeProvisioningPdu(data: Uint8Array): ProvisioningPdu | null {
  const format = PDU_FORMATS[readUint(data, 0, 1)];
  const parameters = data.slice(1);
  if (!format?.parameterLengths.includes(parameters.length)) return null;
  const { type } = format;
  switch (type) {
    case 'invite':
      return { type, attentionSeconds: readUint(parameters, 0, 1) };
    case 'capabilities':
      return { type, capabilities: decodeCapabilities(parameters) };
    case 'start':
      return { type, start: decodeStart(parameters) };
    case 'inputComplete':
    case 'complete':
      return { type };
    case 'failed':
      return { type, code: readUint(parameters, 0, 1) };
    default:
      return { type, value: parameters };
  }
}

function encodeCapabilities(capabilities: ProvisioningCapabilities): Uint8Array {
  return Uint8Array.of(
    capabilities.elementCount,
    ...encodeUint(capabilities.algorithms, 2),
    capabilities.publicKeyType,
    capabilities.oobType,
    capabilities.outputSize,
    ...encodeUint(capabilities.outputActions, 2),
    capabilities.inputSize,
    ...encodeUint(capabilities.inputActions, 2),
  );
}

function decodeCapabilities(parameters: Uint8Array): ProvisioningCapabilities {
  return {
    elementCount: readUint(parameters, 0, 1),
    algorithms: readUint(parameters, 1, 2),
    publicKeyType: readUint(parameters, 3, 1),
    oobType: readUint(parameters, 4, 1),
    outputSize: readUint(parameters, 5, 1),
    outputActions: readUint(parameters, 6, 2),
    inputSize: readUint(parameters, 8, 1),
    inputActions: readUint(parameters, 9, 2),
  };
}

function encodeStart(start: ProvisioningStart): Uint8Array {
  return Uint8Array.of(
    start.algorithm,
    start.publicKeyType,
    start.authenticationMethod,
    start.authenticationAction,
    start.authenticationSize,
  );
}

function decodeStart(parameters: Uint8Array): ProvisioningStart {
  return {
    algorithm: readUint(parameters, 0, 1),
    publicKeyType: readUint(parameters, 1, 1),
    authenticationMethod: readUint(parameters, 2, 1),
    authenticationAction: readUint(parameters, 3, 1),
    authenticationSize: readUint(parameters, 4, 1),
  };
}
