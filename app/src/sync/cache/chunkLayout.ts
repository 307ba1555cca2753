import type { RecordTable, TableName } from '@eavelight/api';
import { chunk as splitArray, partition } from 'es-toolkit';

import { encodeChunk, type StoredRecord } from './chunkCodec';

const MAX_CHUNK_RECORD_COUNT = 250;
/** Android cannot read a value above 2 MB, and a character takes up to 3 bytes. */
export const MAX_CHUNK_LENGTH = 500_000;

export interface ChunkEntry {
  key: string;
  recordIds: readonly string[];
}

export interface EncodedChunk {
  text: string;
  recordIds: string[];
}

interface TableChange {
  tableName: TableName;
  chunks: readonly ChunkEntry[];
  previousTable: RecordTable<StoredRecord>;
  /** The table after the change. */
  table: RecordTable<StoredRecord>;
  /** The IDs of the records that were added, changed or deleted. */
  changedIds: ReadonlySet<string>;
}

function encodeRecords(tableName: TableName, records: StoredRecord[]): EncodedChunk[] {
  const text = encodeChunk(tableName, records);
  if (text.length <= MAX_CHUNK_LENGTH || records.length === 1) {
    return [{ text, recordIds: records.map(({ id }) => id) }];
  }
  const halves = splitArray(records, Math.ceil(records.length / 2));
  return halves.flatMap((half) => encodeRecords(tableName, half));
}

/** Re-encodes only the chunks that hold a changed record, and one with room for new records. */
export function planChunkWrites({
  tableName,
  chunks,
  previousTable,
  table,
  changedIds,
}: TableChange): {
  keptChunks: readonly ChunkEntry[];
  newChunks: EncodedChunk[];
} {
  if (changedIds.size === 0) return { keptChunks: chunks, newChunks: [] };
  const [storedIds, addedIds] = partition([...changedIds], (id) => id in previousTable);
  const hasAddedRecords = addedIds.some((id) => id in table);
  const partialChunk = chunks.find(({ recordIds }) => recordIds.length < MAX_CHUNK_RECORD_COUNT);
  const [staleChunks, keptChunks] = partition(
    chunks,
    (chunk) =>
      (chunk === partialChunk && hasAddedRecords) ||
      (storedIds.length > 0 && chunk.recordIds.some((id) => changedIds.has(id))),
  );
  const recordIds = [...staleChunks.flatMap((chunk) => chunk.recordIds), ...addedIds];
  const records = recordIds.flatMap((id) => table[id] ?? []);
  const newChunks = splitArray(records, MAX_CHUNK_RECORD_COUNT).flatMap((chunkRecords) =>
    encodeRecords(tableName, chunkRecords),
  );
  return { keptChunks, newChunks };
}
