import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

/** The content of every file in a gateway's state directory. */
export async function readStateText({ stateDirectory }: { stateDirectory: string }) {
  const fileNames = await readdir(stateDirectory);
  const texts = fileNames.map((fileName) => readFile(join(stateDirectory, fileName), 'utf8'));
  return (await Promise.all(texts)).join('\n');
}
