import type { EffectDefinition } from '@eavelight/api';
import {
  MAX_HOLIDAY_RANGE_DAYS,
  MAX_PIXEL_RULE_COUNT,
  MAX_PRIORITY,
  MIN_PRIORITY,
  type MeshHsl,
} from '@eavelight/core';
import {
  booleanField,
  enumField,
  type Field,
  type FieldValue,
  int16,
  listField,
  signedField,
  structField,
  uint8,
  uint16,
  unsignedField,
} from '@eavelight/mesh';

import { effectDefinitionField } from './effectMessages';
import { decodeField, encodeField, uint32 } from './fieldCodec';

export const RULES_FORMAT_VERSION = 1;
export const MICRODEGREES_PER_DEGREE = 1_000_000;

export type RuleAction =
  | { kind: 'off' }
  | ({ kind: 'color' } & MeshHsl)
  | { kind: 'white'; lightness: number; kelvin: number }
  | { kind: 'effect'; brightness: number; layoutAddress: number; effect: EffectDefinition };

/** A one-byte item count, then the items. */
function countedListField<Item>(itemField: Field<Item>, maxItemCount = 0xff): Field<Item[]> {
  const countField = unsignedField(8, 0, maxItemCount);
  return {
    read(reader) {
      const itemCount = countField.read(reader);
      return itemCount === null ? null : listField(itemField, itemCount).read(reader);
    },
    write(writer, items, name) {
      countField.write(writer, items.length, `${name}.length`);
      listField(itemField).write(writer, items, name);
    },
  };
}

const actionKindField = enumField(8, ['off', 'color', 'white', 'effect']);
const actionParameterFields: Record<RuleAction['kind'], Field<object>> = {
  off: structField({}),
  color: structField({ lightness: uint16, hue: uint16, saturation: uint16 }),
  white: structField({ lightness: uint16, kelvin: uint16 }),
  effect: structField({
    brightness: unsignedField(8, 1, 100),
    layoutAddress: uint16,
    effect: effectDefinitionField,
  }),
};

const actionField: Field<RuleAction> = {
  read(reader) {
    const kind = actionKindField.read(reader);
    const parameters = kind && actionParameterFields[kind].read(reader);
    return parameters && ({ kind, ...parameters } as RuleAction);
  },
  write(writer, action, name) {
    actionKindField.write(writer, action.kind, name);
    actionParameterFields[action.kind].write(writer, action, name);
  },
};

/** Both are 0 when the rule has no such date. */
const monthDayField = structField({
  month: unsignedField(8, 0, 12),
  dayOfMonth: unsignedField(8, 0, 31),
});

const ruleField = structField({
  startKind: enumField(2, ['time', 'sunset', 'sunrise']),
  endKind: enumField(2, ['time', 'sunrise', 'none']),
  repeat: enumField(4, ['daily', 'seasonal', 'yearly', 'holiday']),
  priority: unsignedField(8, MIN_PRIORITY, MAX_PRIORITY),
  /** Orders rules by creation time; equal times have equal ranks. */
  creationRank: uint8,
  /** Minutes after midnight, or after the sun event. */
  startMinute: int16,
  endMinute: unsignedField(16, 0, 1439),
  weekdays: unsignedField(8, 0, 0x7f),
  dateFrom: monthDayField,
  dateTo: monthDayField,
  daysBefore: unsignedField(8, 0, MAX_HOLIDAY_RANGE_DAYS),
  daysAfter: unsignedField(8, 0, MAX_HOLIDAY_RANGE_DAYS),
  /** Days since 1970-01-01. */
  holidayDays: countedListField(uint16),
  action: actionField,
});

const rulesTableField = structField({
  formatVersion: unsignedField(8, RULES_FORMAT_VERSION, RULES_FORMAT_VERSION),
  hasCoordinates: booleanField(8),
  latitudeMicrodegrees: signedField(32),
  longitudeMicrodegrees: signedField(32),
  initialOffset: int16,
  offsetChanges: countedListField(structField({ unixMinute: uint32, offset: int16 })),
  rules: countedListField(ruleField, MAX_PIXEL_RULE_COUNT),
});

export type Rule = FieldValue<typeof ruleField>;

/** A pixel light's schedules. It is specified in docs/vendor-model-schedules.md. */
export type RulesTable = FieldValue<typeof rulesTableField>;

export function encodeRulesTable(table: RulesTable): Uint8Array {
  return encodeField(rulesTableField, table);
}

/** Returns null for an empty or malformed table, which runs nothing. */
export function decodeRulesTable(bytes: Uint8Array): RulesTable | null {
  return decodeField(rulesTableField, bytes);
}
