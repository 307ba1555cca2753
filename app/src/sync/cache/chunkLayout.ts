import type { RecordTable, TableName } from '@eavelight/api';
import { chunk as splitArray, partition } from 'es-toolkit';

import { MAX_VALUE_LENGTH } from '../storage/storedValue';
import { encodeChunk, type StoredRecord } from './chunkCodec';

const MAX_CHUNK_RECORD_COUNT = 250;

export interface ChunkEntry {
  key: string;
  recordIds: readonly string[];
}

interface EncodedChunk {
  text: string;
  recordIds: string[];
}

interface TableChange {
  tableName: TableName;
  chunks: readonly ChunkEntry[];
  previousTable: RecordTable<StoredRecord>;
  savedRecords: readonly StoredRecord[];
  deletedIds: readonly string[];
}

function encodeRecords(tableName: TableName, records: StoredRecord[]): EncodedChunk[] {
  const text = encodeChunk(tableName, records);
  if (text.length <= MAX_VALUE_LENGTH || records.length === 1) {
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
  savedRecords,
  deletedIds,
}: TableChange): {
  keptChunks: readonly ChunkEntry[];
  newChunks: EncodedChunk[];
} {
  const changes = new Map<string, StoredRecord | null>();
  for (const record of savedRecords) changes.set(record.id, record);
  for (const id of deletedIds) changes.set(id, null);
  const [storedIds, addedIds] = partition([...changes.keys()], (id) => id in previousTable);
  const hasAddedRecords = addedIds.some((id) => changes.get(id));
  const partialChunk = chunks.find(({ recordIds }) => recordIds.length < MAX_CHUNK_RECORD_COUNT);
  const [staleChunks, keptChunks] = partition(
    chunks,
    (chunk) =>
      (chunk === partialChunk && hasAddedRecords) ||
      (storedIds.length > 0 && chunk.recordIds.some((id) => changes.has(id))),
  );
  const recordIds = [...staleChunks.flatMap((chunk) => chunk.recordIds), ...addedIds];
  const records = recordIds.flatMap(
    (id) => (changes.has(id) ? changes.get(id) : previousTable[id]) ?? [],
  );
  const newChunks = splitArray(records, MAX_CHUNK_RECORD_COUNT).flatMap((chunkRecords) =>
    encodeRecords(tableName, chunkRecords),
  );
  return { keptChunks, newChunks };
}
