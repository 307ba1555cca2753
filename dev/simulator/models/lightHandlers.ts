import {
  LightCtlGet,
  LightCtlSet,
  LightCtlSetUnacknowledged,
  LightCtlStatus,
  LightCtlTemperatureGet,
  LightCtlTemperatureRangeGet,
  LightCtlTemperatureRangeStatus,
  LightCtlTemperatureSet,
  LightCtlTemperatureSetUnacknowledged,
  LightCtlTemperatureStatus,
  LightHslGet,
  LightHslSet,
  LightHslSetUnacknowledged,
  LightHslStatus,
  LightLightnessGet,
  LightLightnessRangeGet,
  LightLightnessRangeStatus,
  LightLightnessSet,
  LightLightnessSetUnacknowledged,
  LightLightnessStatus,
  ModelId,
} from '@eavelight/mesh';

import { applyLightSet, getTransitionFields } from './lightSets';
import {
  defineHandler,
  defineSetHandlers,
  type MessageHandler,
  type ModelRequest,
} from './messageHandler';

function getLightnessStatus({ node: { light } }: ModelRequest): Uint8Array {
  return LightLightnessStatus.encode({
    presentLightness: light.present.lightness,
    ...getTransitionFields(light, { targetLightness: light.target.lightness }),
  });
}

function getCtlStatus({ node: { light } }: ModelRequest): Uint8Array {
  const { present, target } = light;
  return LightCtlStatus.encode({
    presentLightness: present.lightness,
    presentTemperature: present.kelvin,
    ...getTransitionFields(light, {
      targetLightness: target.lightness,
      targetTemperature: target.kelvin,
    }),
  });
}

function getTemperatureStatus({ node: { light } }: ModelRequest): Uint8Array {
  return LightCtlTemperatureStatus.encode({
    presentTemperature: light.present.kelvin,
    presentDeltaUv: 0,
    ...getTransitionFields(light, { targetTemperature: light.target.kelvin, targetDeltaUv: 0 }),
  });
}

function getHslStatus({ node: { light } }: ModelRequest): Uint8Array {
  return LightHslStatus.encode({ ...light.present, ...getTransitionFields(light, {}) });
}

export const lightHandlers: MessageHandler[] = [
  defineHandler(ModelId.lightLightnessServer, LightLightnessGet, getLightnessStatus),
  defineHandler(ModelId.lightLightnessServer, LightLightnessRangeGet, () =>
    LightLightnessRangeStatus.encode({ status: 0, rangeMin: 1, rangeMax: 0xffff }),
  ),
  ...defineSetHandlers(
    ModelId.lightLightnessServer,
    [LightLightnessSet, LightLightnessSetUnacknowledged],
    (request, values) =>
      applyLightSet(request, values, 'lightness', { lightness: values.lightness }),
    getLightnessStatus,
  ),

  defineHandler(ModelId.lightCtlServer, LightCtlGet, getCtlStatus),
  defineHandler(ModelId.lightCtlServer, LightCtlTemperatureRangeGet, ({ node }) => {
    const [rangeMin, rangeMax] = node.settings.temperatureRange;
    return LightCtlTemperatureRangeStatus.encode({ status: 0, rangeMin, rangeMax });
  }),
  ...defineSetHandlers(
    ModelId.lightCtlServer,
    [LightCtlSet, LightCtlSetUnacknowledged],
    (request, values) => {
      const { lightness, temperature } = values;
      applyLightSet(request, values, 'white', { lightness, kelvin: temperature });
    },
    getCtlStatus,
  ),

  defineHandler(ModelId.lightCtlTemperatureServer, LightCtlTemperatureGet, getTemperatureStatus),
  ...defineSetHandlers(
    ModelId.lightCtlTemperatureServer,
    [LightCtlTemperatureSet, LightCtlTemperatureSetUnacknowledged],
    (request, values) => applyLightSet(request, values, 'white', { kelvin: values.temperature }),
    getTemperatureStatus,
  ),

  defineHandler(ModelId.lightHslServer, LightHslGet, getHslStatus),
  ...defineSetHandlers(
    ModelId.lightHslServer,
    [LightHslSet, LightHslSetUnacknowledged],
    (request, values) => {
      const { lightness, hue, saturation } = values;
      applyLightSet(request, values, 'color', { lightness, hue, saturation });
    },
    getHslStatus,
  ),
];
