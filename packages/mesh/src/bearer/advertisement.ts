// Mesh Protocol 1.1, sections 7.1.2.2 (provisioning service) and 7.2.2.2 (proxy service).
import { concatBytes, encodeUint, readUint } from '../bytes';
import { AES_BLOCK_LENGTH, xorWithEncryptedBlock } from '../crypto/aes';
import type { NetworkKey } from '../crypto/keys';
import type { Advertisement } from './bleCentral';

const NETWORK_ID_TYPE = 0x00;
const NODE_IDENTITY_TYPE = 0x01;

export type MeshAdvertisement =
  | { type: 'unprovisioned'; deviceUuid: Uint8Array; oobInformation: number }
  | { type: 'networkId'; networkId: Uint8Array }
  | { type: 'nodeIdentity'; hash: Uint8Array; random: Uint8Array };

type ServiceAdvertisement = Pick<Advertisement, 'service' | 'serviceData'>;

/** Returns null for malformed service data and for the private identities of Mesh 1.1. */
export function parseAdvertisement({
  service,
  serviceData: data,
}: ServiceAdvertisement): MeshAdvertisement | null {
  if (service === 'provisioning') {
    if (data.length !== 18) return null;
    return {
      type: 'unprovisioned',
      deviceUuid: data.slice(0, 16),
      oobInformation: readUint(data, 16, 2),
    };
  }
  if (data[0] === NETWORK_ID_TYPE && data.length === 9)
    return { type: 'networkId', networkId: data.slice(1) };
  if (data[0] === NODE_IDENTITY_TYPE && data.length === 17) {
    return { type: 'nodeIdentity', hash: data.slice(1, 9), random: data.slice(9) };
  }
  return null;
}

export function encodeAdvertisement(advertisement: MeshAdvertisement): ServiceAdvertisement {
  switch (advertisement.type) {
    case 'unprovisioned': {
      const { deviceUuid, oobInformation } = advertisement;
      return {
        service: 'provisioning',
        serviceData: concatBytes(deviceUuid, encodeUint(oobInformation, 2)),
      };
    }
    case 'networkId':
      return {
        service: 'proxy',
        serviceData: concatBytes(Uint8Array.of(NETWORK_ID_TYPE), advertisement.networkId),
      };
    case 'nodeIdentity': {
      const { hash, random } = advertisement;
      return {
        service: 'proxy',
        serviceData: concatBytes(Uint8Array.of(NODE_IDENTITY_TYPE), hash, random),
      };
    }
  }
}

export function computeNodeIdentityHash(
  networkKey: NetworkKey,
  random: Uint8Array,
  address: number,
): Uint8Array {
  const block = concatBytes(new Uint8Array(6), random, encodeUint(address, 2));
  return xorWithEncryptedBlock(
    networkKey.identityKey,
    block,
    new Uint8Array(AES_BLOCK_LENGTH),
  ).slice(8);
}
