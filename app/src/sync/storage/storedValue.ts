import { z } from 'zod';

/**
 * Every stored value carries this version. Cached records of another version are downloaded again.
 * Queued edits, keys and addresses exist nowhere else, so a new version must migrate them.
 */
const FORMAT_VERSION = 1;

/** Android cannot read a value above 2 MB, and a character takes up to 3 bytes. */
export const MAX_VALUE_LENGTH = 500_000;

const envelopeSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), value: z.unknown() });

export function serializeValue(value: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, value });
}

/** Returns null if `text` is missing, corrupt, of another version or not valid under `schema`. */
export function parseValue<Value>(text: string | null, schema: z.ZodType<Value>): Value | null {
  if (text === null) return null;
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
  } catch {
    return null;
  }
}

/** Consecutive batches whose JSON fits in `MAX_VALUE_LENGTH`. A longer item is a batch of its own. */
export function splitByStoredLength<Item>(items: readonly Item[]): [Item, ...Item[]][] {
  const batches: [Item, ...Item[]][] = [];
  let batchLength = Infinity;
  for (const item of items) {
    const itemLength = JSON.stringify(item).length;
    batchLength += itemLength;
    if (batchLength <= MAX_VALUE_LENGTH) {
      batches.at(-1)?.push(item);
    } else {
      batches.push([item]);
      batchLength = itemLength;
    }
  }
  return batches;
}
