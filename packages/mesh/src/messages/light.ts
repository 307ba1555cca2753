import { int16, uint8, uint16, unsignedField } from './fields';
import { defineMessage } from './messageType';
import { transitionLayout } from './transitionTime';

const rangeStatus = { status: uint8, rangeMin: uint16, rangeMax: uint16 };

const lightnessSet = { lightness: uint16, tid: uint8 };
export const LightLightnessGet = defineMessage(0x824b);
export const LightLightnessSet = defineMessage(0x824c, lightnessSet, transitionLayout);
export const LightLightnessSetUnacknowledged = defineMessage(
  0x824d,
  lightnessSet,
  transitionLayout,
);
export const LightLightnessStatus = defineMessage(
  0x824e,
  { presentLightness: uint16 },
  { targetLightness: uint16, remainingTime: uint8 },
);
export const LightLightnessRangeGet = defineMessage(0x8257);
export const LightLightnessRangeStatus = defineMessage(0x8258, rangeStatus);

/** `temperature` is in kelvin. */
const temperatureSet = { temperature: unsignedField(16, 800, 20_000), deltaUv: int16, tid: uint8 };
const ctlSet = { lightness: uint16, ...temperatureSet };
export const LightCtlGet = defineMessage(0x825d);
export const LightCtlSet = defineMessage(0x825e, ctlSet, transitionLayout);
export const LightCtlSetUnacknowledged = defineMessage(0x825f, ctlSet, transitionLayout);
export const LightCtlStatus = defineMessage(
  0x8260,
  { presentLightness: uint16, presentTemperature: uint16 },
  { targetLightness: uint16, targetTemperature: uint16, remainingTime: uint8 },
);

export const LightCtlTemperatureGet = defineMessage(0x8261);
export const LightCtlTemperatureSet = defineMessage(0x8264, temperatureSet, transitionLayout);
export const LightCtlTemperatureSetUnacknowledged = defineMessage(
  0x8265,
  temperatureSet,
  transitionLayout,
);
export const LightCtlTemperatureStatus = defineMessage(
  0x8266,
  { presentTemperature: uint16, presentDeltaUv: int16 },
  { targetTemperature: uint16, targetDeltaUv: int16, remainingTime: uint8 },
);
export const LightCtlTemperatureRangeGet = defineMessage(0x8262);
export const LightCtlTemperatureRangeStatus = defineMessage(0x8263, rangeStatus);

const hsl = { lightness: uint16, hue: uint16, saturation: uint16 };
const hslSet = { ...hsl, tid: uint8 };
export const LightHslGet = defineMessage(0x826d);
export const LightHslSet = defineMessage(0x8276, hslSet, transitionLayout);
export const LightHslSetUnacknowledged = defineMessage(0x8277, hslSet, transitionLayout);
export const LightHslStatus = defineMessage(0x8278, hsl, { remainingTime: uint8 });
