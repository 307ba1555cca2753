import { MeshError } from '../errors';
import {
  AuthenticationMethod,
  OobTypeFlag,
  ProvisioningAlgorithm,
  type ProvisioningCapabilities,
  type ProvisioningStart,
} from './provisioningPdu';

/** Selects the strongest algorithm and authentication method that both sides can use. */
export function selectProvisioningStart(
  capabilities: ProvisioningCapabilities,
  hasStaticOob: boolean,
): ProvisioningStart {
  return {
    algorithm: selectAlgorithm(capabilities),
    publicKeyType: 0,
    authenticationMethod: selectAuthenticationMethod(capabilities, hasStaticOob),
    authenticationAction: 0,
    authenticationSize: 0,
  };
}

function selectAlgorithm({ algorithms, oobType }: ProvisioningCapabilities): number {
  if (algorithms & (1 << ProvisioningAlgorithm.hmac)) return ProvisioningAlgorithm.hmac;
  // The CMAC confirmation discloses the AuthValue (CVE-2020-26559), so "OOB required" excludes it.
  if (algorithms & (1 << ProvisioningAlgorithm.cmac) && !(oobType & OobTypeFlag.oobRequired)) {
    return ProvisioningAlgorithm.cmac;
  }
  throw new MeshError(
    'unsupportedDevice',
    `No usable algorithm for algorithms ${algorithms} and oobType ${oobType}.`,
  );
}

function selectAuthenticationMethod(
  { oobType }: ProvisioningCapabilities,
  hasStaticOob: boolean,
): number {
  if (!hasStaticOob && !(oobType & OobTypeFlag.oobRequired)) return AuthenticationMethod.none;
  // Falling back to no authentication would let an impostor bypass a supplied static OOB value.
  if (!(oobType & OobTypeFlag.staticAvailable)) {
    throw new MeshError(
      'unsupportedDevice',
      `The device does not offer static OOB (oobType ${oobType}).`,
    );
  }
  if (!hasStaticOob) throw new MeshError('staticOobRequired', 'The device requires staticOob.');
  return AuthenticationMethod.static;
}
