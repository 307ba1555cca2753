import { uint8 } from './fields';
import { defineMessage } from './messageType';

/** The remaining time of the attention timer, in seconds. */
const attention = { attention: uint8 };
export const HealthAttentionGet = defineMessage(0x8004);
export const HealthAttentionSet = defineMessage(0x8005, attention);
export const HealthAttentionSetUnacknowledged = defineMessage(0x8006, attention);
export const HealthAttentionStatus = defineMessage(0x8007, attention);
