import {
  ConfigModelSubscriptionAdd,
  ConfigModelSubscriptionDelete,
  ConfigModelSubscriptionStatus,
  ConfigSigModelSubscriptionGet,
  ConfigSigModelSubscriptionList,
  ConfigStatusCode,
  isSameModel,
  type ModelIdentifier,
} from '@eavelight/mesh';

import { assertSuccess, type ConfigurationClient } from './configurationClient';

export function requestSubscriptionChange(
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

export async function deleteAddress(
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
export async function addAddress(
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

export async function readAddresses(
  client: ConfigurationClient,
  model: ModelIdentifier,
): Promise<number[]> {
  const response = await client.request(
    ConfigSigModelSubscriptionGet.encode({ elementAddress: client.device.meshAddress, model }),
    ConfigSigModelSubscriptionList,
    (list) => isSameModel(list.model, model),
  );
  assertSuccess(response, 'SIG Model Subscription Get');
  return response.addresses;
}
