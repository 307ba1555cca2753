import { z } from 'zod';

/**
 * Every stored value carries this version. Cached records of another version are downloaded again.
 * Queued edits, keys and addresses exist nowhere else, so a new version must migrate them.
 */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), value: z.unknown() });

export function serializeValue(value: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, value });
}

/** Returns null if `text` is missing, damaged, of another version or not valid under `schema`. */
export function parseValue<Value>(text: string | null, schema: z.ZodType<Value>): Value | null {
  if (text === null) return null;
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
  } catch {
    return null;
  }
}
