import { chmod, mkdir, open, readdir, readFile, rm } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';

import writeFileAtomic from 'write-file-atomic';
import { z } from 'zod';

import { GatewayError } from '../logger';

const FORMAT_VERSION = 1;
const FILE_MODE = 0o600;
const DIRECTORY_MODE = 0o700;

export async function createPrivateDirectory(path: string): Promise<void> {
  await mkdir(path, { recursive: true });
  await chmod(path, DIRECTORY_MODE);
}

/** Resolves with null if the file does not exist. */
export async function readOptionalFile(path: string): Promise<string | null> {
  try {
    return await readFile(path, 'utf8');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  }
}

/** Resolves once the new content would survive a power cut. */
export async function replaceFile(path: string, text: string): Promise<void> {
  await writeFileAtomic(path, text, { mode: FILE_MODE });
  // A rename is durable only after its directory is flushed.
  const directory = await open(dirname(path));
  await directory.sync().finally(() => directory.close());
}

/** Resolves once `text` would survive a power cut. */
export async function appendToFile(path: string, text: string): Promise<void> {
  const file = await open(path, 'a', FILE_MODE);
  try {
    await file.appendFile(text);
    await file.datasync();
  } finally {
    await file.close();
  }
}

/** Removes the copies that a power cut during `replaceFile` leaves beside `path`. */
export async function removeTemporaryFiles(path: string): Promise<void> {
  for (const name of await readdir(dirname(path))) {
    if (name.startsWith(`${basename(path)}.`)) await rm(join(dirname(path), name));
  }
}

export function createDamageError(path: string, reason: string): GatewayError {
  return new GatewayError(`${path} is damaged (${reason}). Pair the gateway again.`);
}

/** The error never quotes `text`, which holds keys. The message of `JSON.parse` does. */
export function parseJson<Value>(text: string, schema: z.ZodType<Value>, path: string): Value {
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    const field = error instanceof z.ZodError && error.issues[0]?.path.join('.');
    throw createDamageError(path, `invalid ${field || 'JSON'}`);
  }
}

export function serializeVersioned(value: object): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...value });
}

export function parseVersioned<Value>(text: string, schema: z.ZodType<Value>, path: string): Value {
  const { formatVersion } = parseJson(text, z.object({ formatVersion: z.int() }), path);
  if (formatVersion !== FORMAT_VERSION) {
    throw new GatewayError(
      `${path} has formatVersion ${formatVersion}, but this release reads ${FORMAT_VERSION}. Update the gateway.`,
    );
  }
  return parseJson(text, schema, path);
}
