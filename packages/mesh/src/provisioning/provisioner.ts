// Mesh Protocol 1.1, section 5.4.2.
import { delay, throwIfAborted } from '../async/deferred';
import type { SecureBeacon } from '../beacon/secureBeacon';
import type { BleCentral } from '../bearer/bleCentral';
import type { BearerOptions } from '../bearer/gattBearer';
import { equalBytes } from '../bytes';
import { MeshError } from '../errors';
import { formatAddress, isUnicastAddress } from '../network/address';
import { computeSharedSecret, generateKeyPair, type GetRandomBytes } from './keyExchange';
import { selectProvisioningStart } from './negotiation';
import { encryptProvisioningData } from './provisioningData';
import { ProvisioningLink } from './provisioningLink';
import type { ProvisioningCapabilities } from './provisioningPdu';
import {
  ProvisioningSecrets,
  type ProvisioningSession,
  type ProvisioningTranscript,
} from './provisioningSecrets';

export interface ProvisionedNode {
  address: number;
  elementCount: number;
  deviceKey: Uint8Array;
}

export interface ProvisionOptions extends BearerOptions, SecureBeacon {
  netKey: Uint8Array;
  /** Defaults to 0, the primary subnet. */
  netKeyIndex?: number;
  getRandomBytes: GetRandomBytes;
  /** If supplied, the device must prove that it knows this value. */
  staticOob?: Uint8Array;
  attentionSeconds?: number;
  /** Returns the first of `elementCount` unused addresses. Called once the device is authenticated. */
  allocateAddress: (elementCount: number) => Promise<number>;
  /** Awaited before Provisioning Data is sent, after which the device may have joined. */
  persistDeviceKey: (node: ProvisionedNode) => Promise<void>;
}

export interface IdentifyOptions extends BearerOptions {
  attentionSeconds: number;
}

/** Connects to an unprovisioned device, adds it to the network and disconnects. */
export function provisionDevice(
  central: BleCentral,
  peripheralId: string,
  options: ProvisionOptions,
): Promise<ProvisionedNode> {
  const { attentionSeconds = 0, staticOob, getRandomBytes } = options;
  const link = new ProvisioningLink(options);
  return link.run(central, peripheralId, async () => {
    const capabilities = await inviteDevice(link, attentionSeconds);
    const start = selectProvisioningStart(capabilities, staticOob !== undefined);
    await link.send({ type: 'start', start });
    const keys = await exchangePublicKeys(link, getRandomBytes);
    const secrets = new ProvisioningSecrets({
      attentionSeconds,
      capabilities,
      start,
      ...keys,
      authValue: staticOob,
    });
    const session = await authenticateDevice(link, secrets, getRandomBytes);
    return distributeData(link, session, capabilities.elementCount, options);
  });
}

/**
 * Makes an unprovisioned device attract attention. The link stays open for `attentionSeconds`,
 * because closing it stops the attention timer.
 */
export function identifyDevice(
  central: BleCentral,
  peripheralId: string,
  options: IdentifyOptions,
): Promise<ProvisioningCapabilities> {
  const link = new ProvisioningLink(options);
  return link.run(central, peripheralId, async () => {
    const capabilities = await inviteDevice(link, options.attentionSeconds);
    await delay(options.attentionSeconds * 1000, options.signal);
    return capabilities;
  });
}

async function inviteDevice(
  link: ProvisioningLink,
  attentionSeconds: number,
): Promise<ProvisioningCapabilities> {
  const { capabilities } = await link.request({ type: 'invite', attentionSeconds }, 'capabilities');
  if (capabilities.elementCount === 0) {
    throw new MeshError('protocolViolation', 'elementCount must be at least 1; received 0.');
  }
  return capabilities;
}

async function exchangePublicKeys(
  link: ProvisioningLink,
  getRandomBytes: GetRandomBytes,
): Promise<
  Pick<ProvisioningTranscript, 'provisionerPublicKey' | 'devicePublicKey' | 'sharedSecret'>
> {
  const { privateKey, publicKey } = generateKeyPair(getRandomBytes);
  const devicePublicKey = await exchangeValues(link, 'publicKey', publicKey);
  const sharedSecret = computeSharedSecret(privateKey, devicePublicKey);
  if (!sharedSecret)
    throw new MeshError('protocolViolation', "The device's public key is not a P-256 point.");
  return { provisionerPublicKey: publicKey, devicePublicKey, sharedSecret };
}

async function authenticateDevice(
  link: ProvisioningLink,
  secrets: ProvisioningSecrets,
  getRandomBytes: GetRandomBytes,
): Promise<ProvisioningSession> {
  const random = getRandomBytes(secrets.randomLength);
  const confirmation = secrets.computeConfirmation(random);
  const deviceConfirmation = await exchangeValues(link, 'confirmation', confirmation);
  const deviceRandom = await exchangeValues(link, 'random', random);
  if (!equalBytes(deviceConfirmation, secrets.computeConfirmation(deviceRandom))) {
    throw new MeshError(
      'confirmationFailed',
      "The device's confirmation does not match its random value.",
    );
  }
  return secrets.deriveSession(random, deviceRandom);
}

/** Sends `value` and returns the device's counterpart, which must not be a copy (CVE-2020-26560). */
async function exchangeValues(
  link: ProvisioningLink,
  type: 'publicKey' | 'confirmation' | 'random',
  value: Uint8Array,
): Promise<Uint8Array> {
  const { value: deviceValue } = await link.request({ type, value }, type);
  if (deviceValue.length !== value.length) {
    throw new MeshError(
      'protocolViolation',
      `${type} must have ${value.length} bytes; received ${deviceValue.length}.`,
    );
  }
  if (equalBytes(deviceValue, value)) {
    throw new MeshError('protocolViolation', `The device reflected the provisioner's ${type}.`);
  }
  return deviceValue;
}

async function distributeData(
  link: ProvisioningLink,
  session: ProvisioningSession,
  elementCount: number,
  options: ProvisionOptions,
): Promise<ProvisionedNode> {
  const address = await options.allocateAddress(elementCount);
  if (!isUnicastAddress(address) || !isUnicastAddress(address + elementCount - 1)) {
    throw new RangeError(
      `${elementCount} elements from address ${formatAddress(address)} exceed the unicast range.`,
    );
  }
  const value = encryptProvisioningData(
    { ...options, netKeyIndex: options.netKeyIndex ?? 0, address },
    session,
  );
  const node = { address, elementCount, deviceKey: session.deviceKey };
  throwIfAborted(options.signal);
  await options.persistDeviceKey(node);
  await link.request({ type: 'data', value }, 'complete');
  return node;
}
