import { SCHEMAS_BY_TABLE, type TableName, type TableRecord } from '@eavelight/api';
import { mapValues } from 'es-toolkit';
import { z } from 'zod';

import { parseValue, serializeValue } from '../storage/storedValue';

export type StoredRecord = { id: string } & Record<string, unknown>;

/**
 * One field of all records in a chunk. Each distinct value is stored, validated and held in memory
 * once. `indexes` gives each record's value, and is omitted if all are equal or all differ.
 */
interface Column {
  values: unknown[];
  indexes?: number[];
}

interface Chunk {
  recordCount: number;
  columns: Record<string, Column>;
}

function getFieldSchemas(tableName: TableName): Record<string, z.ZodType> {
  return SCHEMAS_BY_TABLE[tableName].shape;
}

function hasValueForEachRecord({ values, indexes }: Column, recordCount: number): boolean {
  if (!indexes) return values.length === 1 || values.length === recordCount;
  return indexes.length === recordCount && indexes.every((index) => index in values);
}

function createChunkSchema(tableName: TableName): z.ZodType<Chunk> {
  const indexes = z.array(z.number()).optional();
  const columnSchemas = mapValues(getFieldSchemas(tableName), (fieldSchema) =>
    z.object({ values: z.array(fieldSchema), indexes }),
  );
  return z
    .object({ recordCount: z.int().positive(), columns: z.object(columnSchemas) })
    .refine(({ recordCount, columns }) =>
      Object.values(columns).every((column) => hasValueForEachRecord(column, recordCount)),
    );
}

const CHUNK_SCHEMAS = mapValues(SCHEMAS_BY_TABLE, (_, tableName) => createChunkSchema(tableName));

function encodeColumn(records: readonly StoredRecord[], field: string): Column {
  const values: unknown[] = [];
  const indexesByKey = new Map<unknown, number>();
  const indexes = records.map((record) => {
    const value = record[field];
    // No field mixes objects with strings, so an object's JSON cannot collide with another value.
    const key = value && typeof value === 'object' ? JSON.stringify(value) : value;
    const index = indexesByKey.get(key) ?? values.push(value) - 1;
    indexesByKey.set(key, index);
    return index;
  });
  return values.length === 1 || values.length === records.length ? { values } : { values, indexes };
}

export function encodeChunk(tableName: TableName, records: readonly StoredRecord[]): string {
  const columns = mapValues(getFieldSchemas(tableName), (_, field) => encodeColumn(records, field));
  return serializeValue({ recordCount: records.length, columns } satisfies Chunk);
}

/** Returns null if `text` is missing or corrupt. */
export function decodeChunk(
  tableName: TableName,
  text: string | null,
): TableRecord<TableName>[] | null {
  const chunk = parseValue(text, CHUNK_SCHEMAS[tableName]);
  if (!chunk) return null;
  const columns = Object.entries(chunk.columns);
  const firstRecord = Object.fromEntries(columns.map(([field, { values }]) => [field, values[0]]));
  const records = Array.from({ length: chunk.recordCount }, () => ({ ...firstRecord }));
  for (const [field, { values, indexes }] of columns) {
    if (values.length === 1) continue;
    records.forEach((record, index) => {
      record[field] = values[indexes?.[index] ?? index];
    });
  }
  return records as TableRecord<TableName>[];
}
