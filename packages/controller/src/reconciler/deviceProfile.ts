import type { Capability, Device, DeviceUpdate, ScheduleSupport } from '@eavelight/api';
import { memoizeByIdentity } from '@eavelight/core';
import {
  type CompositionData,
  decodeCompositionData,
  findElementIndex,
  hexToBytes,
  ModelId,
  type ModelIdentifier,
} from '@eavelight/mesh';

import { PIXEL_SERVER_MODEL } from '../vendor';

export type DeviceProfile = Required<
  Pick<DeviceUpdate, 'kind' | 'capabilities' | 'firmware' | 'replayListSize' | 'scheduleSupport'>
>;

const TIME_MODEL_IDS = [ModelId.timeServer, ModelId.timeSetupServer];
const SCHEDULER_MODEL_IDS = [
  ...TIME_MODEL_IDS,
  ModelId.sceneServer,
  ModelId.sceneSetupServer,
  ModelId.schedulerServer,
  ModelId.schedulerSetupServer,
];

/** Null until the Composition Data has been read. */
export const getComposition = memoizeByIdentity(({ compositionData }: Device) =>
  compositionData ? decodeCompositionData(hexToBytes(compositionData)) : null,
);

/** Messages go to a device's primary address, so only that element's models count. */
export function hasPrimaryModel(composition: CompositionData, model: ModelIdentifier): boolean {
  return findElementIndex(composition, model) === 0;
}

function selectSigModels(composition: CompositionData, modelIds: number[]): ModelIdentifier[] {
  return modelIds
    .map((modelId) => ({ modelId }))
    .filter((model) => hasPrimaryModel(composition, model));
}

function getCapabilities(composition: CompositionData): Capability[] {
  const hasServer = (modelId: number): boolean => hasPrimaryModel(composition, { modelId });
  const capabilities: Capability[] = [];
  if (hasServer(ModelId.lightHslServer)) capabilities.push('rgb');
  if (hasServer(ModelId.lightCtlServer)) capabilities.push('cct');
  if (hasServer(ModelId.lightLightnessServer)) capabilities.push('dim');
  const hasLevel = hasServer(ModelId.genericOnOffServer) && hasServer(ModelId.genericLevelServer);
  return capabilities.length === 0 && hasLevel ? ['speed'] : capabilities;
}

function getScheduleSupport(composition: CompositionData): ScheduleSupport {
  if (hasPrimaryModel(composition, PIXEL_SERVER_MODEL)) return 'rules';
  const models = selectSigModels(composition, SCHEDULER_MODEL_IDS);
  return models.length === SCHEDULER_MODEL_IDS.length ? 'scheduler' : 'none';
}

export function getDeviceProfile(composition: CompositionData): DeviceProfile {
  const capabilities = getCapabilities(composition);
  const lightKind = capabilities.length > 0 ? 'light' : 'other';
  return {
    kind: capabilities.includes('speed') ? 'fan' : lightKind,
    capabilities,
    firmware: `${composition.versionId >> 8}.${composition.versionId & 0xff}`,
    replayListSize: composition.crpl,
    scheduleSupport: getScheduleSupport(composition),
  };
}

/**
 * The SIG models that receive commands. Lightness is left out on color lights, where it would wash
 * out the color, and Level on all but fans, so each group message reaches only the devices it suits.
 */
export function getCommandModels(composition: CompositionData): ModelIdentifier[] {
  const capabilities = getCapabilities(composition);
  return selectSigModels(composition, [
    ModelId.genericOnOffServer,
    ModelId.lightHslServer,
    ModelId.lightCtlServer,
    ...(capabilities.includes('rgb') ? [] : [ModelId.lightLightnessServer]),
    ...(capabilities.includes('speed') ? [ModelId.genericLevelServer] : []),
  ]);
}

export function getVendorModels(composition: CompositionData): ModelIdentifier[] {
  return getScheduleSupport(composition) === 'rules' ? [PIXEL_SERVER_MODEL] : [];
}

export function getBoundModels(composition: CompositionData): ModelIdentifier[] {
  const scheduleSupport = getScheduleSupport(composition);
  const otherModels = selectSigModels(composition, [
    ModelId.healthServer,
    ModelId.genericPowerOnOffSetupServer,
    ...(scheduleSupport === 'scheduler' ? SCHEDULER_MODEL_IDS : []),
    ...(scheduleSupport === 'rules' ? TIME_MODEL_IDS : []),
  ]);
  return [...getCommandModels(composition), ...otherModels, ...getVendorModels(composition)];
}

/** The models that store a multicast schedule table. Entries are useless without their scenes. */
export function getTableModels(composition: CompositionData): ModelIdentifier[] {
  return getScheduleSupport(composition) === 'scheduler'
    ? [{ modelId: ModelId.sceneSetupServer }, { modelId: ModelId.schedulerSetupServer }]
    : [];
}
