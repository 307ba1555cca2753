import { ModelId, type ModelIdentifier } from '@eavelight/mesh';

import type { DeviceSettings } from '../deviceSpec';

const VENDOR_FLAG = 1 << 16;

/** The model whose subscription list each model shares. Null means that it cannot subscribe. */
const LIST_OWNERS: Record<number, number | null> = {
  [ModelId.configurationServer]: null,
  [ModelId.healthServer]: ModelId.healthServer,
  [ModelId.timeServer]: ModelId.timeServer,
  [ModelId.timeSetupServer]: null,
  [ModelId.sceneServer]: ModelId.sceneServer,
  [ModelId.sceneSetupServer]: ModelId.sceneServer,
  [ModelId.schedulerServer]: ModelId.schedulerServer,
  [ModelId.schedulerSetupServer]: ModelId.schedulerServer,
};

/** Identifies a model within a node, whose vendor models all belong to one company. */
export function getModelKey(elementIndex: number, model: ModelIdentifier): number {
  return (elementIndex << 17) | (model.companyId === undefined ? 0 : VENDOR_FLAG) | model.modelId;
}

/** The generic and light models of an element extend one another, so they share one list. */
export function getSubscriptionListKey(
  elementIndex: number,
  model: ModelIdentifier,
  { hasSeparateSubscriptionLists }: DeviceSettings,
): number | null {
  if (model.companyId !== undefined) return getModelKey(elementIndex, model);
  const ownerId = LIST_OWNERS[model.modelId];
  if (ownerId === null) return null;
  const lightOwnerId = hasSeparateSubscriptionLists ? model.modelId : ModelId.genericOnOffServer;
  return getModelKey(elementIndex, { modelId: ownerId ?? lightOwnerId });
}

export const ON_OFF_LIST_KEY = getModelKey(0, { modelId: ModelId.genericOnOffServer });
