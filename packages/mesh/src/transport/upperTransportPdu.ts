// Mesh Protocol 1.1, section 3.6.2.
import { type CcmParameters, decryptCcm, encryptCcm } from '../crypto/aes';
import type { AccessKey } from '../crypto/keys';
import { createNonce, NonceType } from '../crypto/nonce';
import type { Sequence } from '../network/networkPdu';

export const SHORT_MIC_LENGTH = 4;
const LONG_MIC_LENGTH = 8;

/** For a segmented message, `seq` is that of the first segment's first transmission. */
export interface UpperTransportContext extends Sequence {
  src: number;
  dst: number;
  /** The SZMIC bit. */
  hasLongMic: boolean;
  /** Required if `dst` is a virtual address. */
  labelUuid?: Uint8Array;
}

export function encryptAccessPayload(
  payload: Uint8Array,
  key: AccessKey,
  context: UpperTransportContext,
): Uint8Array {
  return encryptCcm(payload, createCcmParameters(key, context));
}

export function decryptAccessPayload(
  upperPdu: Uint8Array,
  key: AccessKey,
  context: UpperTransportContext,
): Uint8Array | null {
  return decryptCcm(upperPdu, createCcmParameters(key, context));
}

function createCcmParameters(key: AccessKey, context: UpperTransportContext): CcmParameters {
  return {
    key: key.key,
    nonce: createNonce(NonceType[key.kind], context.hasLongMic ? 0x80 : 0, context.dst, context),
    micLength: context.hasLongMic ? LONG_MIC_LENGTH : SHORT_MIC_LENGTH,
    additionalData: context.labelUuid,
  };
}
