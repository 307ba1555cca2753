import {
  GenericLevelGet,
  GenericLevelSet,
  GenericLevelSetUnacknowledged,
  GenericLevelStatus,
  GenericOnOffGet,
  GenericOnOffSet,
  GenericOnOffSetUnacknowledged,
  GenericOnOffStatus,
  GenericOnPowerUpGet,
  GenericOnPowerUpSet,
  GenericOnPowerUpSetUnacknowledged,
  GenericOnPowerUpStatus,
  ModelId,
} from '@eavelight/mesh';

import { applyLightSet, getTransitionFields } from './lightSets';
import {
  defineHandler,
  defineSetHandlers,
  type MessageHandler,
  type ModelRequest,
} from './messageHandler';

const LEVEL_OFFSET = 0x8000;
const FULL_RANGE = [0, 0xffff] as const;

const LEVEL_BINDINGS = [
  { modelId: ModelId.lightCtlTemperatureServer, stateName: 'kelvin', kind: 'white' },
  { modelId: ModelId.lightHslHueServer, stateName: 'hue', kind: 'color' },
  { modelId: ModelId.lightHslSaturationServer, stateName: 'saturation', kind: 'color' },
] as const;

/** Generic Level controls a different state on each element. */
function getLevelBinding({ node, elementIndex }: ModelRequest) {
  const { stateName, kind } =
    LEVEL_BINDINGS.find(({ modelId }) =>
      node.elements[elementIndex]?.sigModels.includes(modelId),
    ) ?? ({ stateName: 'lightness', kind: 'lightness' } as const);
  const [min, max] = stateName === 'kelvin' ? node.settings.temperatureRange : FULL_RANGE;
  return { stateName, kind, min, unitsPerLevel: Math.max(1, max - min) / 0xffff };
}

function getOnOffStatus({ node: { light } }: ModelRequest): Uint8Array {
  return GenericOnOffStatus.encode({
    presentOnOff: light.present.lightness > 0 || light.target.lightness > 0,
    ...getTransitionFields(light, { targetOnOff: light.target.lightness > 0 }),
  });
}

function getLevelStatus(request: ModelRequest): Uint8Array {
  const { light } = request.node;
  const { stateName, min, unitsPerLevel } = getLevelBinding(request);
  const convertToLevel = (value: number): number =>
    Math.round((value - min) / unitsPerLevel) - LEVEL_OFFSET;
  return GenericLevelStatus.encode({
    presentLevel: convertToLevel(light.present[stateName]),
    ...getTransitionFields(light, { targetLevel: convertToLevel(light.target[stateName]) }),
  });
}

function getOnPowerUpStatus({ node }: ModelRequest): Uint8Array {
  return GenericOnPowerUpStatus.encode({ onPowerUp: node.state.onPowerUp });
}

export const genericHandlers: MessageHandler[] = [
  defineHandler(ModelId.genericOnOffServer, GenericOnOffGet, getOnOffStatus),
  ...defineSetHandlers(
    ModelId.genericOnOffServer,
    [GenericOnOffSet, GenericOnOffSetUnacknowledged],
    (request, values) => {
      const lightness = values.onOff ? request.node.state.lastLightness : 0;
      applyLightSet(request, values, 'onOff', { lightness });
    },
    getOnOffStatus,
  ),

  defineHandler(ModelId.genericLevelServer, GenericLevelGet, getLevelStatus),
  ...defineSetHandlers(
    ModelId.genericLevelServer,
    [GenericLevelSet, GenericLevelSetUnacknowledged],
    (request, values) => {
      const { stateName, kind, min, unitsPerLevel } = getLevelBinding(request);
      const value = min + Math.round((values.level + LEVEL_OFFSET) * unitsPerLevel);
      applyLightSet(request, values, kind, { [stateName]: value });
    },
    getLevelStatus,
  ),

  defineHandler(ModelId.genericPowerOnOffServer, GenericOnPowerUpGet, getOnPowerUpStatus),
  ...defineSetHandlers(
    ModelId.genericPowerOnOffSetupServer,
    [GenericOnPowerUpSet, GenericOnPowerUpSetUnacknowledged],
    ({ node }, { onPowerUp }) => {
      node.state.onPowerUp = onPowerUp;
    },
    getOnPowerUpStatus,
  ),
];
