import type { Device, DeviceConfiguration, Network, NetworkRecords } from '@eavelight/api';
import {
  getDirectGroups,
  getExpectedGroupAddresses,
  getObsoleteGroupAddresses,
  hasCurrentKeys,
} from '@eavelight/core';
import { ModelId, type ModelIdentifier, NodeFeature } from '@eavelight/mesh';

import { getOldestRelayedGeneration } from '../link/keyGenerations';
import { getBoundModels, getComposition, hasPrimaryModel } from './deviceProfile';

export type SetupStep =
  | { kind: 'addAppKey' | 'setTtl' | 'enableRelay' | 'setOnPowerUp' }
  | { kind: 'bindModel'; model: ModelIdentifier };

export type KeyStep = { kind: 'distributeKeys' | 'useNewKeys' | 'revokeOldKeys' };

export interface SubscriptionStep {
  /** `rejectAddress` records, without a message, that a list is known to be full. */
  kind: 'subscribe' | 'unsubscribe' | 'rejectAddress';
  address: number;
}

export type ConfigurationStep =
  | { kind: 'readComposition' | 'findSubscriptionLists' | 'completeSetup' }
  | { kind: 'replaceKeys'; generation: number }
  | SetupStep
  | KeyStep
  | SubscriptionStep;

/** Starts the `completedSteps` entries that are dropped once a device is set up. */
export const SETUP_KEY_PREFIX = 'setup:';

export function getStepKey(step: ConfigurationStep): string {
  if ('address' in step) return `${step.kind}:${step.address}`;
  if ('model' in step) return `${step.kind}:${step.model.companyId ?? ''}:${step.model.modelId}`;
  return step.kind;
}

function getSetupSteps(device: Device, configuration: DeviceConfiguration): ConfigurationStep[] {
  if (configuration.isSetUp) return [];
  const steps: ConfigurationStep[] = [{ kind: 'addAppKey' }, { kind: 'setTtl' }];
  const composition = getComposition(device);
  if (composition) {
    if (composition.features & NodeFeature.relay) steps.push({ kind: 'enableRelay' });
    for (const model of getBoundModels(composition)) steps.push({ kind: 'bindModel', model });
    if (hasPrimaryModel(composition, { modelId: ModelId.genericPowerOnOffSetupServer })) {
      steps.push({ kind: 'setOnPowerUp' });
    }
    // A device that repeats its setup after `replaceKeys` has kept its subscriptions.
    if (configuration.groupAddresses.length === 0) steps.push({ kind: 'findSubscriptionLists' });
  }
  const isMissing = (step: ConfigurationStep): boolean =>
    !configuration.completedSteps.includes(SETUP_KEY_PREFIX + getStepKey(step));
  return [...steps.filter(isMissing), { kind: 'completeSetup' }];
}

function getKeySteps(network: Network, configuration: DeviceConfiguration): KeyStep[] {
  if (hasCurrentKeys(network, configuration)) return [];
  // A device that was skipped in phase 1 gets `replaceKeys` from phase 3 on.
  if (configuration.keyPhase === 0)
    return network.keyRefresh?.phase === 1 ? [{ kind: 'distributeKeys' }] : [];
  const isInPhase2 =
    configuration.keyGeneration === network.keyGeneration && network.keyRefresh?.phase === 2;
  return [{ kind: isInPhase2 ? 'useNewKeys' : 'revokeOldKeys' }];
}

function getSubscriptionSteps(
  records: NetworkRecords,
  configuration: DeviceConfiguration,
): SubscriptionStep[] {
  const { id, groupAddresses, rejectedGroupAddresses } = configuration;
  const expectedAddresses = getExpectedGroupAddresses(records, id);
  const obsoleteAddresses = getObsoleteGroupAddresses(configuration, expectedAddresses);

  // A zone or the all-lights address gives up its entry to a more important rejected address.
  const rejectedIndex = expectedAddresses.findIndex((each) =>
    rejectedGroupAddresses.includes(each),
  );
  if (rejectedIndex >= 0 && obsoleteAddresses.length === 0) {
    const groupCount = getDirectGroups(records, id).length;
    const evictableAddresses = expectedAddresses
      .slice(Math.max(groupCount, rejectedIndex))
      .filter((address) => groupAddresses.includes(address));
    obsoleteAddresses.push(...evictableAddresses.slice(-1));
  }

  const missingAddresses = expectedAddresses.filter(
    (address) => !groupAddresses.includes(address) && !rejectedGroupAddresses.includes(address),
  );
  return [
    ...obsoleteAddresses.map((address) => ({ kind: 'unsubscribe' as const, address })),
    ...missingAddresses.map((address) => ({
      kind: rejectedIndex >= 0 ? ('rejectAddress' as const) : ('subscribe' as const),
      address,
    })),
  ];
}

/** Compares the records with a device's acknowledged configuration and returns the missing steps. */
export function getConfigurationSteps(
  device: Device,
  configuration: DeviceConfiguration,
  records: NetworkRecords,
): ConfigurationStep[] {
  const generation = getOldestRelayedGeneration(records.network);
  if (configuration.keyGeneration < generation) return [{ kind: 'replaceKeys', generation }];
  const steps = [
    ...getSetupSteps(device, configuration),
    ...getKeySteps(records.network, configuration),
    ...getSubscriptionSteps(records, configuration),
  ];
  if (steps.length === 0 || getComposition(device)) return steps;
  return [{ kind: 'readComposition' }, ...steps];
}
