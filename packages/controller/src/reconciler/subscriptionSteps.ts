import type { DeviceConfiguration } from '@eavelight/api';
import {
  ConfigModelSubscriptionAdd,
  ConfigModelSubscriptionDelete,
  ConfigModelSubscriptionStatus,
  ConfigStatusCode,
  isSameModel,
  type ModelIdentifier,
} from '@eavelight/mesh';

import { assertSuccess, type ConfigurationClient } from './configurationClient';
import { getPartialSubscriptionKey, type SubscriptionStep } from './configurationPlan';
import { getComposition, getSubscribedModels } from './deviceProfile';
import type { ConfigurationChange } from './step';

function requestSubscriptionChange(
  client: ConfigurationClient,
  messageType: typeof ConfigModelSubscriptionAdd,
  address: number,
  model: ModelIdentifier,
): Promise<{ status: number }> {
  return client.request(
    messageType.encode({ elementAddress: client.device.meshAddress, address, model }),
    ConfigModelSubscriptionStatus,
    (response) => response.address === address && isSameModel(response.model, model),
  );
}

async function deleteAddress(
  client: ConfigurationClient,
  address: number,
  models: readonly ModelIdentifier[],
): Promise<void> {
  for (const model of models) {
    const response = await requestSubscriptionChange(
      client,
      ConfigModelSubscriptionDelete,
      address,
      model,
    );
    assertSuccess(response, 'Model Subscription Delete');
  }
}

/** Subscribes all of `models`, or none of them and returns false if a list is full. */
async function addAddress(
  client: ConfigurationClient,
  address: number,
  models: readonly ModelIdentifier[],
): Promise<boolean> {
  for (const [index, model] of models.entries()) {
    const response = await requestSubscriptionChange(
      client,
      ConfigModelSubscriptionAdd,
      address,
      model,
    );
    if (response.status === ConfigStatusCode.insufficientResources) {
      await deleteAddress(client, address, models.slice(0, index));
      return false;
    }
    assertSuccess(response, 'Model Subscription Add');
  }
  return true;
}

/** What holds if the step is interrupted: the address is neither subscribed nor absent. */
export function getPartialSubscriptionChange(
  { address }: SubscriptionStep,
  configuration: DeviceConfiguration,
): ConfigurationChange {
  return {
    completedSteps: [
      ...new Set([...configuration.completedSteps, getPartialSubscriptionKey(address)]),
    ],
    groupAddresses: configuration.groupAddresses.filter((each) => each !== address),
  };
}

export async function executeSubscriptionStep(
  { kind, address }: SubscriptionStep,
  client: ConfigurationClient,
  configuration: DeviceConfiguration,
): Promise<ConfigurationChange> {
  const composition = getComposition(client.device);
  const models = composition ? getSubscribedModels(composition) : [];
  const partialKey = getPartialSubscriptionKey(address);
  const completedSteps = configuration.completedSteps.filter((key) => key !== partialKey);
  const otherAddresses = configuration.groupAddresses.filter((each) => each !== address);
  if (kind === 'unsubscribe') {
    await deleteAddress(client, address, models);
    // The freed entry makes the rejected addresses worth another attempt.
    return { completedSteps, groupAddresses: otherAddresses, rejectedGroupAddresses: [] };
  }
  if (kind === 'subscribe' && (await addAddress(client, address, models))) {
    return { completedSteps, groupAddresses: [...otherAddresses, address] };
  }
  return {
    completedSteps,
    rejectedGroupAddresses: [...configuration.rejectedGroupAddresses, address],
  };
}
