import type { DeviceConfiguration } from '@eavelight/api';
import { getPartialSubscriptionKey } from '@eavelight/core';
import {
  ConfigModelSubscriptionAdd,
  ConfigModelSubscriptionDelete,
  ConfigStatusCode,
  type ModelIdentifier,
} from '@eavelight/mesh';

import type { ConfigurationClient } from './configurationClient';
import type { SubscriptionStep } from './configurationPlan';
import { getComposition, getTableModels } from './deviceProfile';
import type { ConfigurationChange } from './step';
import { getSubscribedModels } from './subscriptionLists';
import { addAddress, deleteAddress, requestSubscriptionChange } from './subscriptionRequests';

/** Stops at the first of `models` that refuses, which leaves the light to unicast writes. */
async function changeOptionalSubscriptions(
  client: ConfigurationClient,
  messageType: typeof ConfigModelSubscriptionAdd,
  address: number,
  models: readonly ModelIdentifier[],
): Promise<void> {
  for (const model of models) {
    const { status } = await requestSubscriptionChange(client, messageType, address, model);
    if (status !== ConfigStatusCode.success) return;
  }
}

/** What holds if the step is interrupted: the address is neither subscribed nor absent. */
export function getPartialSubscriptionChange(
  address: number,
  { completedSteps, groupAddresses }: DeviceConfiguration,
): ConfigurationChange {
  const partialKey = getPartialSubscriptionKey(address);
  // Saving it again would start another pass, which may be interrupted in the same way.
  if (completedSteps.includes(partialKey)) return {};
  return {
    completedSteps: [...completedSteps, partialKey],
    groupAddresses: groupAddresses.filter((each) => each !== address),
  };
}

export async function executeSubscriptionStep(
  { kind, address }: SubscriptionStep,
  client: ConfigurationClient,
  configuration: DeviceConfiguration,
): Promise<ConfigurationChange> {
  const composition = getComposition(client.device);
  const models = composition ? getSubscribedModels(composition, configuration) : [];
  const tableModels = composition ? getTableModels(composition) : [];
  const partialKey = getPartialSubscriptionKey(address);
  const completedSteps = configuration.completedSteps.filter((key) => key !== partialKey);
  const otherAddresses = configuration.groupAddresses.filter((each) => each !== address);
  if (kind === 'unsubscribe') {
    await deleteAddress(client, address, models);
    await changeOptionalSubscriptions(client, ConfigModelSubscriptionDelete, address, tableModels);
    // The freed entry makes the rejected addresses worth another attempt.
    return { completedSteps, groupAddresses: otherAddresses, rejectedGroupAddresses: [] };
  }
  if (kind === 'subscribe' && (await addAddress(client, address, models))) {
    await changeOptionalSubscriptions(client, ConfigModelSubscriptionAdd, address, tableModels);
    return { completedSteps, groupAddresses: [...otherAddresses, address] };
  }
  return {
    completedSteps,
    rejectedGroupAddresses: [...configuration.rejectedGroupAddresses, address],
  };
}
