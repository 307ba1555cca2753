import { BitReader, BitWriter } from './bitStream';
import { type FieldLayout, type LayoutValues, structField } from './fields';

/** The codec of one access message. */
export interface MessageType<Values> {
  /** The opcode's one to three bytes as a big-endian number. */
  readonly opcode: number;
  /** Returns the access payload, opcode included. Throws a RangeError for a prohibited value. */
  encode(values: Values): Uint8Array;
  /** Returns null for another opcode, a wrong length or a prohibited value. */
  decode(accessPayload: Uint8Array): Values | null;
}

export type MessageValues<Type> = Type extends MessageType<infer Values> ? Values : never;

type EmptyLayout = Record<never, never>;

/** Returns the opcode of an access payload, or null if it is truncated or reserved. */
export function readOpcode(accessPayload: Uint8Array): number | null {
  const firstByte = accessPayload[0];
  if (firstByte === undefined || firstByte === 0x7f) return null;
  const byteCount = Math.max(1, firstByte >> 6);
  if (accessPayload.length < byteCount) return null;
  let opcode = 0;
  for (let index = 0; index < byteCount; index++) {
    opcode = (opcode << 8) | (accessPayload[index] ?? 0);
  }
  return opcode;
}

/** Combines a 6-bit `code` with the little-endian `companyId`. */
export function getVendorOpcode(code: number, companyId: number): number {
  return ((0xc0 | code) << 16) | ((companyId & 0xff) << 8) | (companyId >> 8);
}

function getOpcodeBytes(opcode: number): number[] {
  if (opcode <= 0xff) return [opcode];
  return [...getOpcodeBytes(opcode >> 8), opcode & 0xff];
}

/** Declares a message. The fields of `optionalLayout` follow the others, all or none. */
export function defineMessage<
  Layout extends FieldLayout = EmptyLayout,
  OptionalLayout extends FieldLayout = EmptyLayout,
>(
  opcode: number,
  layout?: Layout,
  optionalLayout?: OptionalLayout,
): MessageType<LayoutValues<Layout> & Partial<LayoutValues<OptionalLayout>>> {
  const opcodeBytes = getOpcodeBytes(opcode);
  const optionalNames = Object.keys(optionalLayout ?? {});
  const requiredFields = structField<FieldLayout>(layout ?? {});
  const optionalFields = structField<FieldLayout>(optionalLayout ?? {});
  return {
    opcode,
    encode(values) {
      const writer = new BitWriter();
      for (const byte of opcodeBytes) writer.writeUnsigned(byte, 8);
      requiredFields.write(writer, values, 'values');
      if (optionalNames.some((name) => values[name] !== undefined)) {
        optionalFields.write(writer, values, 'values');
      }
      return writer.toBytes();
    },
    decode(accessPayload) {
      if (readOpcode(accessPayload) !== opcode) return null;
      const reader = new BitReader(accessPayload.subarray(opcodeBytes.length));
      const values = requiredFields.read(reader);
      const optionalValues = reader.remainingBitCount >= 8 ? optionalFields.read(reader) : {};
      if (values === null || optionalValues === null || reader.remainingBitCount >= 8) return null;
      return Object.assign(values, optionalValues) as LayoutValues<Layout> &
        Partial<LayoutValues<OptionalLayout>>;
    },
  };
}
