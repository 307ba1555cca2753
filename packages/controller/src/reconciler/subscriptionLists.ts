// The specification gives the models of a light one subscription list, but not all firmware does.
import type { DeviceConfiguration, NetworkRecords } from '@eavelight/api';
import { ALL_LIGHTS_ADDRESS } from '@eavelight/core';
import type { CompositionData, ModelIdentifier } from '@eavelight/mesh';

import type { ConfigurationClient } from './configurationClient';
import { getCommandModels, getComposition, getVendorModels } from './deviceProfile';
import { addAddress, deleteAddress, readAddresses } from './subscriptionRequests';

/** Starts the `completedSteps` entries for the models that do not share an earlier model's list. */
const LIST_KEY_PREFIX = 'separateList:';

function getListKey({ modelId }: ModelIdentifier): string {
  return `${LIST_KEY_PREFIX}${modelId}`;
}

export function getListKeys({ completedSteps }: DeviceConfiguration): string[] {
  return completedSteps.filter((key) => key.startsWith(LIST_KEY_PREFIX));
}

/** One model for each subscription list. */
export function getSubscribedModels(
  composition: CompositionData,
  { completedSteps }: DeviceConfiguration,
): ModelIdentifier[] {
  const sigModels = getCommandModels(composition).filter(
    (model, index) => index === 0 || completedSteps.includes(getListKey(model)),
  );
  return [...sigModels, ...getVendorModels(composition)];
}

/** Adds an address to every model, then finds those that keep it when earlier models delete it. */
async function findSeparateModels(client: ConfigurationClient): Promise<ModelIdentifier[]> {
  const composition = getComposition(client.device);
  const models = composition ? getCommandModels(composition) : [];
  // Subscribing every model is slower, but correct on any firmware.
  if (!(await addAddress(client, ALL_LIGHTS_ADDRESS, models))) return models.slice(1);
  await deleteAddress(client, ALL_LIGHTS_ADDRESS, models.slice(0, 1));
  const separateModels: ModelIdentifier[] = [];
  for (const model of models.slice(1)) {
    if (!(await readAddresses(client, model)).includes(ALL_LIGHTS_ADDRESS)) continue;
    separateModels.push(model);
    await deleteAddress(client, ALL_LIGHTS_ADDRESS, [model]);
  }
  return separateModels;
}

/**
 * Returns the `completedSteps` entries that `getSubscribedModels` needs. Only a product's first
 * device is probed, which must have no subscriptions yet.
 */
export async function findSubscriptionLists(
  client: ConfigurationClient,
  { configurations, devices }: NetworkRecords,
): Promise<string[]> {
  const sameProduct = Object.values(configurations).find(
    ({ id, isSetUp }) => isSetUp && devices[id]?.compositionData === client.device.compositionData,
  );
  return sameProduct
    ? getListKeys(sameProduct)
    : (await findSeparateModels(client)).map(getListKey);
}
