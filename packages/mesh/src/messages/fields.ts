import type { BitReader, BitWriter } from './bitStream';

/** The wire format of one message parameter. */
export interface Field<Value> {
  /** Returns null for truncated input or a prohibited value. */
  read(reader: BitReader): Value | null;
  /** Throws a RangeError that names the parameter `name` if `value` cannot be represented. */
  write(writer: BitWriter, value: Value, name: string): void;
}

/** Named fields in wire order. */
export type FieldLayout = Record<string, Field<unknown>>;

export type FieldValue<F> = F extends Field<infer Value> ? Value : never;

export type LayoutValues<Layout> = { [Name in keyof Layout]: FieldValue<Layout[Name]> };

function assertInRange(name: string, value: number, min: number, max: number): void {
  if (!Number.isInteger(value) || value < min || value > max) {
    throw new RangeError(`${name} must be an integer from ${min} to ${max}; received ${value}`);
  }
}

export function unsignedField(bitCount: number, min = 0, max = 2 ** bitCount - 1): Field<number> {
  return {
    read(reader) {
      const value = reader.readUnsigned(bitCount);
      return value !== null && value >= min && value <= max ? value : null;
    },
    write(writer, value, name) {
      assertInRange(name, value, min, max);
      writer.writeUnsigned(value, bitCount);
    },
  };
}

/** A two's complement integer. */
export function signedField(bitCount: number): Field<number> {
  const modulus = 2 ** bitCount;
  return {
    read(reader) {
      const value = reader.readUnsigned(bitCount);
      return value !== null && value >= modulus / 2 ? value - modulus : value;
    },
    write(writer, value, name) {
      assertInRange(name, value, -modulus / 2, modulus / 2 - 1);
      writer.writeUnsigned((value + modulus) % modulus, bitCount);
    },
  };
}

export const uint8 = unsignedField(8);
export const uint16 = unsignedField(16);
export const int16 = signedField(16);

/** Presents the wire value of `field` as another type. */
export function mapField<WireValue, Value>(
  field: Field<WireValue>,
  fromWire: (wireValue: WireValue) => Value | null,
  toWire: (value: Value) => WireValue,
): Field<Value> {
  return {
    read(reader) {
      const wireValue = field.read(reader);
      return wireValue === null ? null : fromWire(wireValue);
    },
    write: (writer, value, name) => field.write(writer, toWire(value), name),
  };
}

export function booleanField(bitCount: number): Field<boolean> {
  return mapField(unsignedField(bitCount, 0, 1), (value) => value === 1, Number);
}

/** One of `values`, sent as its index. */
export function enumField<const Value>(bitCount: number, values: readonly Value[]): Field<Value> {
  return mapField<number, Value>(
    unsignedField(bitCount, 0, values.length - 1),
    (index) => values[index] ?? null,
    (value) => values.indexOf(value),
  );
}

/** `itemCount` items, or as many as the rest of the message holds. */
export function listField<Item>(itemField: Field<Item>, itemCount?: number): Field<Item[]> {
  return {
    read(reader) {
      const items: Item[] = [];
      while (itemCount === undefined ? reader.remainingBitCount >= 8 : items.length < itemCount) {
        const item = itemField.read(reader);
        if (item === null) return null;
        items.push(item);
      }
      return items;
    },
    write(writer, items, name) {
      if (itemCount !== undefined && items.length !== itemCount) {
        throw new RangeError(`${name} must have length ${itemCount}; received ${items.length}`);
      }
      for (const item of items) itemField.write(writer, item, name);
    },
  };
}

/** `byteCount` bytes, or the rest of the message. */
export function bytesField(byteCount?: number): Field<Uint8Array> {
  return mapField<number[], Uint8Array>(
    listField(uint8, byteCount),
    (values) => new Uint8Array(values),
    (bytes) => Array.from(bytes),
  );
}

export function structField<Layout extends FieldLayout>(
  layout: Layout,
): Field<LayoutValues<Layout>> {
  const entries = Object.entries(layout);
  return {
    read(reader) {
      const values: Record<string, unknown> = {};
      for (const [name, field] of entries) {
        values[name] = field.read(reader);
        if (values[name] === null) return null;
      }
      return values as LayoutValues<Layout>;
    },
    write(writer, values) {
      for (const [name, field] of entries) field.write(writer, values[name], name);
    },
  };
}
