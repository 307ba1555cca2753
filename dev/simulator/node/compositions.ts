import {
  type CompositionData,
  type CompositionElement,
  ModelId,
  type ModelIdentifier,
  NodeFeature,
} from '@eavelight/mesh';

import { DEVICE_TYPES, type DeviceSettings, type DeviceType } from '../deviceSpec';
import { pixelModel } from '../pixel';

export const DEFAULT_REPLAY_LIST_SIZE = 32;
const TEST_COMPANY_ID = 0xffff;

const GENERIC_MODELS = [
  ModelId.configurationServer,
  ModelId.healthServer,
  ModelId.genericOnOffServer,
  ModelId.genericLevelServer,
  ModelId.genericDefaultTransitionTimeServer,
  ModelId.genericPowerOnOffServer,
  ModelId.genericPowerOnOffSetupServer,
];
const DIM_MODELS = [
  ...GENERIC_MODELS,
  ModelId.lightLightnessServer,
  ModelId.lightLightnessSetupServer,
];
const CTL_MODELS = [ModelId.lightCtlServer, ModelId.lightCtlSetupServer];
const HSL_MODELS = [ModelId.lightHslServer, ModelId.lightHslSetupServer];
const COLOR_WHITE_MODELS = [
  ...DIM_MODELS,
  ...CTL_MODELS,
  ...HSL_MODELS,
  ModelId.timeServer,
  ModelId.timeSetupServer,
];
const SCHEDULER_MODELS = [
  ModelId.sceneServer,
  ModelId.sceneSetupServer,
  ModelId.schedulerServer,
  ModelId.schedulerSetupServer,
];

function createElement(
  sigModels: number[],
  vendorModels: CompositionElement['vendorModels'] = [],
): CompositionElement {
  return { location: 0, sigModels, vendorModels };
}

const CTL_ELEMENT = createElement([ModelId.genericLevelServer, ModelId.lightCtlTemperatureServer]);
const HSL_ELEMENTS = [
  createElement([ModelId.genericLevelServer, ModelId.lightHslHueServer]),
  createElement([ModelId.genericLevelServer, ModelId.lightHslSaturationServer]),
];

export const ELEMENTS_BY_TYPE: Record<DeviceType, [CompositionElement, ...CompositionElement[]]> = {
  colorWhite: [
    createElement([...COLOR_WHITE_MODELS, ...SCHEDULER_MODELS]),
    CTL_ELEMENT,
    ...HSL_ELEMENTS,
  ],
  pixel: [createElement(COLOR_WHITE_MODELS, [pixelModel.model]), CTL_ELEMENT, ...HSL_ELEMENTS],
  rgb: [createElement([...DIM_MODELS, ...HSL_MODELS]), ...HSL_ELEMENTS],
  white: [createElement([...DIM_MODELS, ...CTL_MODELS]), CTL_ELEMENT],
  dim: [createElement(DIM_MODELS)],
  fan: [createElement(GENERIC_MODELS)],
};

export function getDeviceComposition(
  type: DeviceType,
  {
    replayListSize = DEFAULT_REPLAY_LIST_SIZE,
    hasSeparateSubscriptionLists,
  }: Partial<DeviceSettings> = {},
): CompositionData {
  return {
    companyId: TEST_COMPANY_ID,
    productId: DEVICE_TYPES.indexOf(type) + 1,
    versionId: hasSeparateSubscriptionLists ? 0x0009 : 0x0100,
    crpl: replayListSize,
    features: NodeFeature.relay | NodeFeature.proxy,
    elements: ELEMENTS_BY_TYPE[type],
  };
}

export function listPrimaryModels(type: DeviceType): ModelIdentifier[] {
  const [{ sigModels, vendorModels }] = ELEMENTS_BY_TYPE[type];
  return [...sigModels.map((modelId) => ({ modelId })), ...vendorModels];
}
