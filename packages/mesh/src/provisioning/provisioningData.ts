// Mesh Protocol 1.1, section 5.4.2.5.
import { decodeNetworkFlags, encodeNetworkFlags, type SecureBeacon } from '../beacon/secureBeacon';
import { concatBytes, encodeUint, readUint } from '../bytes';
import { type CcmParameters, decryptCcm, encryptCcm } from '../crypto/aes';
import { assertKeyLength } from '../crypto/keys';
import type { ProvisioningSession } from './provisioningSecrets';

const PLAINTEXT_LENGTH = 25;

export interface ProvisioningData extends SecureBeacon {
  netKey: Uint8Array;
  netKeyIndex: number;
  /** The unicast address of the primary element. */
  address: number;
}

export function encryptProvisioningData(
  data: ProvisioningData,
  session: ProvisioningSession,
): Uint8Array {
  assertKeyLength(data.netKey);
  const plaintext = concatBytes(
    data.netKey,
    encodeUint(data.netKeyIndex, 2),
    encodeNetworkFlags(data),
    encodeUint(data.ivIndex, 4),
    encodeUint(data.address, 2),
  );
  return encryptCcm(plaintext, createCcmParameters(session));
}

export function decryptProvisioningData(
  value: Uint8Array,
  session: ProvisioningSession,
): ProvisioningData | null {
  const plaintext = decryptCcm(value, createCcmParameters(session));
  if (plaintext?.length !== PLAINTEXT_LENGTH) return null;
  return {
    netKey: plaintext.slice(0, 16),
    netKeyIndex: readUint(plaintext, 16, 2),
    ...decodeNetworkFlags(readUint(plaintext, 18, 1)),
    ivIndex: readUint(plaintext, 19, 4),
    address: readUint(plaintext, 23, 2),
  };
}

function createCcmParameters(session: ProvisioningSession): CcmParameters {
  return { key: session.sessionKey, nonce: session.sessionNonce, micLength: 8 };
}
