import { type LayoutValues, uint8, uint16, unsignedField } from './fields';
import { defineMessage } from './messageType';

export const SCHEDULER_ENTRY_COUNT = 16;

export const SchedulerAction = { turnOff: 0, turnOn: 1, recallScene: 2, none: 0xf } as const;

/** The value of each field that matches any time. */
export const SchedulerWildcard = {
  year: 0x64,
  day: 0,
  hour: 0x18,
  minute: 0x3c,
  second: 0x3c,
} as const;

const index = unsignedField(4);
const entryDetails = {
  /** The last two digits. */
  year: unsignedField(7, 0, SchedulerWildcard.year),
  /** A mask; bit 0 is January. */
  month: unsignedField(12),
  day: unsignedField(5),
  hour: unsignedField(5, 0, 0x19),
  minute: unsignedField(6),
  second: unsignedField(6),
  /** A mask; bit 0 is Monday. */
  dayOfWeek: unsignedField(7),
  action: unsignedField(4),
  transitionTime: uint8,
  sceneNumber: uint16,
};
const entry = { index, ...entryDetails };

export type SchedulerRegisterEntry = LayoutValues<typeof entry>;

export const SchedulerGet = defineMessage(0x8249);
/** Bit i of `schedules` is set if entry i is defined. */
export const SchedulerStatus = defineMessage(0x824a, { schedules: uint16 });

export const SchedulerActionGet = defineMessage(0x8248, {
  index: unsignedField(8, 0, SCHEDULER_ENTRY_COUNT - 1),
});
export const SchedulerActionSet = defineMessage(0x60, entry);
export const SchedulerActionSetUnacknowledged = defineMessage(0x61, entry);
/** Nodes built on the nRF Connect SDK send `index` alone for an undefined entry. */
export const SchedulerActionStatus = defineMessage(0x5f, { index }, entryDetails);
