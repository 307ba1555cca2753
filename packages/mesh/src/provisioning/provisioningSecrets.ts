// Mesh Protocol 1.1, sections 5.4.2.4 and 5.4.2.5.
import { concatBytes, utf8ToBytes } from '../bytes';
import { computeCmac, computeHmac, k1, k5, s1, s2 } from '../crypto/derivation';
import {
  encodeProvisioningParameters,
  ProvisioningAlgorithm,
  type ProvisioningCapabilities,
  type ProvisioningStart,
} from './provisioningPdu';

export interface ProvisioningTranscript {
  attentionSeconds: number;
  capabilities: ProvisioningCapabilities;
  start: ProvisioningStart;
  provisionerPublicKey: Uint8Array;
  devicePublicKey: Uint8Array;
  sharedSecret: Uint8Array;
  /** The static OOB value, which is truncated or zero-padded to the algorithm's length. */
  authValue?: Uint8Array;
}

export interface ProvisioningSession {
  sessionKey: Uint8Array;
  sessionNonce: Uint8Array;
  deviceKey: Uint8Array;
}

/** The values that the provisioner and the device both derive after exchanging public keys. */
export class ProvisioningSecrets {
  /** The length of a random value, a confirmation and the AuthValue. */
  readonly randomLength: number;
  private readonly isHmac: boolean;
  private readonly sharedSecret: Uint8Array;
  private readonly authValue: Uint8Array;
  private readonly confirmationSalt: Uint8Array;

  constructor(transcript: ProvisioningTranscript) {
    const { attentionSeconds, capabilities, start, authValue } = transcript;
    this.isHmac = start.algorithm === ProvisioningAlgorithm.hmac;
    this.randomLength = this.isHmac ? 32 : 16;
    this.sharedSecret = transcript.sharedSecret;
    this.authValue = new Uint8Array(this.randomLength);
    if (authValue) this.authValue.set(authValue.slice(0, this.randomLength));
    const confirmationInputs = concatBytes(
      encodeProvisioningParameters({ type: 'invite', attentionSeconds }),
      encodeProvisioningParameters({ type: 'capabilities', capabilities }),
      encodeProvisioningParameters({ type: 'start', start }),
      transcript.provisionerPublicKey,
      transcript.devicePublicKey,
    );
    this.confirmationSalt = this.isHmac ? s2(confirmationInputs) : s1(confirmationInputs);
  }

  computeConfirmation(random: Uint8Array): Uint8Array {
    const { sharedSecret, authValue, confirmationSalt } = this;
    if (this.isHmac) {
      const key = k5(
        concatBytes(sharedSecret, authValue),
        confirmationSalt,
        utf8ToBytes('prck256'),
      );
      return computeHmac(key, random);
    }
    const key = k1(sharedSecret, confirmationSalt, utf8ToBytes('prck'));
    return computeCmac(key, concatBytes(random, authValue));
  }

  deriveSession(provisionerRandom: Uint8Array, deviceRandom: Uint8Array): ProvisioningSession {
    const salt = s1(concatBytes(this.confirmationSalt, provisionerRandom, deviceRandom));
    return {
      sessionKey: k1(this.sharedSecret, salt, utf8ToBytes('prsk')),
      sessionNonce: k1(this.sharedSecret, salt, utf8ToBytes('prsn')).slice(3),
      deviceKey: k1(this.sharedSecret, salt, utf8ToBytes('prdk')),
    };
  }
}
