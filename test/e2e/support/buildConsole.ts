import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { ROOT_DIRECTORY } from '../../../dev/runner/childProcess';

/** Builds the console for the servers that this process starts. Returns a cleanup function. */
export async function buildConsole() {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'eavelight-console-'));
  await promisify(execFile)('npm', ['run', 'build', '--', '--outDir', outputDirectory], {
    cwd: join(ROOT_DIRECTORY, 'web'),
  });
  process.env.CONSOLE_DIRECTORY = outputDirectory;
  return () => rm(outputDirectory, { recursive: true });
}
