import { randomBytes, randomUUID } from 'node:crypto';

import type { Device, DeviceConfiguration } from '@eavelight/api';
import { getDeviceProfile } from '@eavelight/controller';
import { ALL_LIGHTS_ADDRESS } from '@eavelight/core';
import { bytesToHex, encodeCompositionData } from '@eavelight/mesh';

import { type DeviceSpec, getDeviceComposition } from '../simulator';

const DEFAULT_PIXEL_COUNT = 30;

export interface CommissionedDeviceOptions extends Omit<DeviceSpec, 'provisioned'> {
  id?: string;
  name: string;
  networkId: string;
  networkName?: string;
  address: number;
  keys: { netKey: string; appKey: string };
  /** The addresses of the device's groups and zones. */
  groupAddresses: readonly number[];
}

export interface CommissionedDevice {
  device: Device;
  configuration: DeviceConfiguration;
  deviceKey: string;
  /** For `addDevice` of the simulator, whose ID for it is `device.uuid`. */
  spec: DeviceSpec;
}

/** A device as commissioning leaves it. The reconciler still adds clock, layout and schedules. */
export function buildCommissionedDevice({
  id = randomUUID(),
  uuid = randomBytes(16).toString('hex'),
  networkId,
  networkName,
  address,
  keys: { netKey, appKey },
  groupAddresses,
  ...settings
}: CommissionedDeviceOptions): CommissionedDevice {
  const composition = getDeviceComposition(settings.type);
  const profile = getDeviceProfile(composition);
  const deviceKey = randomBytes(16).toString('hex');
  const subscriptions = [
    ...groupAddresses,
    ...(profile.kind === 'fan' ? [] : [ALL_LIGHTS_ADDRESS]),
  ];
  const pixelCount =
    settings.type === 'pixel' ? (settings.pixelCount ?? DEFAULT_PIXEL_COUNT) : null;
  const now = new Date().toISOString();
  return {
    deviceKey,
    device: {
      ...profile,
      id,
      networkId,
      uuid,
      name: settings.name,
      meshAddress: address,
      elementCount: composition.elements.length,
      compositionData: bytesToHex(encodeCompositionData(composition)),
      pixelCount,
      isReversed: false,
      state: 'online',
      lastSeenAt: now,
      isRemovalPending: false,
      createdAt: now,
    },
    configuration: {
      id,
      acknowledgedAt: now,
      controllerId: null,
      keyGeneration: 0,
      keyPhase: 0,
      completedSteps: [],
      isSetUp: true,
      groupAddresses: subscriptions,
      rejectedGroupAddresses: [],
      scheduleFingerprints: [],
      scheduleValidUntil: null,
      scheduleFailureCount: 0,
      scheduleTable: null,
    },
    spec: {
      ...settings,
      ...(pixelCount === null ? {} : { pixelCount }),
      uuid,
      provisioned: { address, deviceKey, netKey, appKey, subscriptions, networkName },
    },
  };
}
