import { equalBytes } from '../bytes';
import {
  type AccessKey,
  deriveApplicationKey,
  deriveNetworkKey,
  type NetworkKey,
} from '../crypto/keys';

export interface KeySet {
  netKey: Uint8Array;
  appKey: Uint8Array;
}

/** During Key Refresh, `receive` holds both generations. `transmit` is always received too. */
export interface MeshKeys {
  transmit: KeySet;
  receive: readonly KeySet[];
}

export interface DerivedKeySet {
  keySet: KeySet;
  networkKey: NetworkKey;
  applicationKey: AccessKey;
}

/** The derived form of one `MeshKeys` value. */
export class KeyStore {
  readonly networkKeys: readonly NetworkKey[];
  readonly applicationKeys: readonly AccessKey[];
  readonly receiveSets: readonly DerivedKeySet[];
  private readonly transmitSet: DerivedKeySet;

  constructor({ transmit, receive }: MeshKeys) {
    this.transmitSet = deriveKeySet(transmit);
    const otherSets = receive.filter((keySet) => !isSameKeySet(keySet, transmit));
    this.receiveSets = [this.transmitSet, ...otherSets.map(deriveKeySet)];
    this.networkKeys = this.receiveSets.map(({ networkKey }) => networkKey);
    this.applicationKeys = this.receiveSets.map(({ applicationKey }) => applicationKey);
  }

  /** Returns the derived form of `keySet`, or of the transmit keys if it is omitted. */
  resolveKeySet(keySet?: KeySet): DerivedKeySet {
    if (!keySet) return this.transmitSet;
    return (
      this.receiveSets.find((derived) => isSameKeySet(derived.keySet, keySet)) ??
      deriveKeySet(keySet)
    );
  }
}

function deriveKeySet(keySet: KeySet): DerivedKeySet {
  return {
    keySet,
    networkKey: deriveNetworkKey(keySet.netKey),
    applicationKey: deriveApplicationKey(keySet.appKey),
  };
}

function isSameKeySet(left: KeySet, right: KeySet): boolean {
  return equalBytes(left.netKey, right.netKey) && equalBytes(left.appKey, right.appKey);
}
