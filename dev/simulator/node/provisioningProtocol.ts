import {
  AuthenticationMethod,
  bytesToHex,
  computeSharedSecret,
  decryptProvisioningData,
  equalBytes,
  generateKeyPair,
  hexToBytes,
  isUnicastAddress,
  OobTypeFlag,
  ProvisioningAlgorithm,
  type ProvisioningCapabilities,
  type ProvisioningData,
  ProvisioningFailureCode,
  type ProvisioningPdu,
  ProvisioningSecrets,
  type ProvisioningStart,
} from '@eavelight/mesh';

import { createNodeConfiguration, type NodeConfiguration } from './deviceState';
import type { SimulatedNode } from './simulatedNode';

/** Yields the response to each request, receives the next request, and returns the last response. */
export type ProvisioningProtocol = Generator<
  ProvisioningPdu | null,
  ProvisioningPdu,
  ProvisioningPdu
>;

export function createFailure(reason: keyof typeof ProvisioningFailureCode): ProvisioningPdu {
  return { type: 'failed', code: ProvisioningFailureCode[reason] };
}

function getCapabilities({ settings, elements }: SimulatedNode): ProvisioningCapabilities {
  const hasSetupCode = settings.setupCode !== null;
  // Only Mesh 1.1 can declare that OOB is required, and then it excludes the CMAC algorithm.
  const declaresOobRequired = hasSetupCode && settings.supportsHmac;
  return {
    elementCount: elements.length,
    algorithms:
      (declaresOobRequired ? 0 : 1 << ProvisioningAlgorithm.cmac) |
      (settings.supportsHmac ? 1 << ProvisioningAlgorithm.hmac : 0),
    publicKeyType: 0,
    oobType:
      (hasSetupCode ? OobTypeFlag.staticAvailable : 0) |
      (declaresOobRequired ? OobTypeFlag.oobRequired : 0),
    outputSize: 0,
    outputActions: 0,
    inputSize: 0,
    inputActions: 0,
  };
}

function isStartValid(start: ProvisioningStart, capabilities: ProvisioningCapabilities): boolean {
  const expectedMethod = capabilities.oobType
    ? AuthenticationMethod.static
    : AuthenticationMethod.none;
  return (
    (capabilities.algorithms & (1 << start.algorithm)) !== 0 &&
    start.publicKeyType === 0 &&
    start.authenticationMethod === expectedMethod
  );
}

function createConfiguration(data: ProvisioningData, deviceKey: Uint8Array): NodeConfiguration {
  const netKey = bytesToHex(data.netKey);
  return {
    ...createNodeConfiguration({ address: data.address, deviceKey: bytesToHex(deviceKey), netKey }),
    netKey: {
      index: data.netKeyIndex,
      current: netKey,
      updated: data.isKeyRefreshActive ? netKey : null,
    },
    keyRefreshPhase: data.isKeyRefreshActive ? 2 : 0,
    ivState: { ivIndex: data.ivIndex, isUpdateActive: data.isIvUpdateActive, changedAt: null },
  };
}

/** The device's side of provisioning, from the first PDU on a link. */
export function* runProvisioningProtocol(
  node: SimulatedNode,
  invite: ProvisioningPdu,
): ProvisioningProtocol {
  const { getBytes } = node.environment.random;
  const { setupCode } = node.settings;
  const capabilities = getCapabilities(node);
  if (invite.type !== 'invite') return createFailure('unexpectedPdu');
  node.setAttention(invite.attentionSeconds);

  const startPdu = yield { type: 'capabilities', capabilities };
  if (startPdu.type !== 'start') return createFailure('unexpectedPdu');
  if (!isStartValid(startPdu.start, capabilities)) return createFailure('invalidFormat');
  node.setAttention(0);

  const peerKey = yield null;
  if (peerKey.type !== 'publicKey') return createFailure('unexpectedPdu');
  const { privateKey, publicKey } = generateKeyPair(getBytes);
  const sharedSecret = computeSharedSecret(privateKey, peerKey.value);
  if (!sharedSecret) return createFailure('invalidFormat');
  const secrets = new ProvisioningSecrets({
    attentionSeconds: invite.attentionSeconds,
    capabilities,
    start: startPdu.start,
    provisionerPublicKey: peerKey.value,
    devicePublicKey: publicKey,
    sharedSecret,
    authValue: setupCode === null ? undefined : hexToBytes(setupCode),
  });

  const peerConfirmation = yield { type: 'publicKey', value: publicKey };
  if (peerConfirmation.type !== 'confirmation') return createFailure('unexpectedPdu');
  const random = getBytes(secrets.randomLength);

  const peerRandom = yield { type: 'confirmation', value: secrets.computeConfirmation(random) };
  if (peerRandom.type !== 'random') return createFailure('unexpectedPdu');
  if (!equalBytes(secrets.computeConfirmation(peerRandom.value), peerConfirmation.value)) {
    return createFailure('confirmationFailed');
  }

  const encryptedData = yield { type: 'random', value: random };
  if (encryptedData.type !== 'data') return createFailure('unexpectedPdu');
  const session = secrets.deriveSession(peerRandom.value, random);
  const data = decryptProvisioningData(encryptedData.value, session);
  if (!data) return createFailure('decryptionFailed');
  if (![data.address, data.address + capabilities.elementCount - 1].every(isUnicastAddress)) {
    return createFailure('cannotAssignAddresses');
  }
  node.completeProvisioning(createConfiguration(data, session.deviceKey));
  return { type: 'complete' };
}
