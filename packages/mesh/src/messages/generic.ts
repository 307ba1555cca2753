import { booleanField, int16, uint8, unsignedField } from './fields';
import { defineMessage } from './messageType';
import { transitionLayout } from './transitionTime';

const onOff = booleanField(8);
const onOffSet = { onOff, tid: uint8 };
export const GenericOnOffGet = defineMessage(0x8201);
export const GenericOnOffSet = defineMessage(0x8202, onOffSet, transitionLayout);
export const GenericOnOffSetUnacknowledged = defineMessage(0x8203, onOffSet, transitionLayout);
export const GenericOnOffStatus = defineMessage(
  0x8204,
  { presentOnOff: onOff },
  { targetOnOff: onOff, remainingTime: uint8 },
);

const levelSet = { level: int16, tid: uint8 };
export const GenericLevelGet = defineMessage(0x8205);
export const GenericLevelSet = defineMessage(0x8206, levelSet, transitionLayout);
export const GenericLevelSetUnacknowledged = defineMessage(0x8207, levelSet, transitionLayout);
export const GenericLevelStatus = defineMessage(
  0x8208,
  { presentLevel: int16 },
  { targetLevel: int16, remainingTime: uint8 },
);

export const OnPowerUp = { off: 0, default: 1, restore: 2 } as const;

const onPowerUp = { onPowerUp: unsignedField(8, 0, OnPowerUp.restore) };
export const GenericOnPowerUpGet = defineMessage(0x8211);
export const GenericOnPowerUpSet = defineMessage(0x8213, onPowerUp);
export const GenericOnPowerUpSetUnacknowledged = defineMessage(0x8214, onPowerUp);
export const GenericOnPowerUpStatus = defineMessage(0x8212, onPowerUp);
