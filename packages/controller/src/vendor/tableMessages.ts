import {
  bytesField,
  defineMessage,
  enumField,
  type FieldValue,
  uint16,
  unsignedField,
} from '@eavelight/mesh';

import { uint32 } from './fieldCodec';
import { getPixelOpcode, MAX_VENDOR_PAYLOAD_LENGTH } from './vendorModel';

const MAX_TABLE_LENGTH = 0xffff;
/** Opcode, `tableId` and `chunkIndex`. */
const TABLE_CHUNK_HEADER_LENGTH = 6;
export const TABLE_CHUNK_LENGTH = MAX_VENDOR_PAYLOAD_LENGTH - TABLE_CHUNK_HEADER_LENGTH;
/** The `missingChunkIndex` of a table that has no open transfer. */
export const NO_OPEN_TRANSFER = 0xffff;

const tableId = enumField(8, ['layout', 'schedules']);
export type TableId = FieldValue<typeof tableId>;

const tableBegin = { tableId, length: unsignedField(16, 0, MAX_TABLE_LENGTH), checksum: uint32 };

export const TableGet = defineMessage(getPixelOpcode(0x10), { tableId });
export const TableBegin = defineMessage(getPixelOpcode(0x11), tableBegin);
export const TableBeginUnacknowledged = defineMessage(getPixelOpcode(0x12), tableBegin);
export const TableChunk = defineMessage(getPixelOpcode(0x13), {
  tableId,
  chunkIndex: uint16,
  data: bytesField(),
});
/** `checksum` is that of the committed table. */
export const TableStatus = defineMessage(getPixelOpcode(0x14), {
  tableId,
  checksum: uint32,
  missingChunkIndex: uint16,
});
