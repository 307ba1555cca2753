import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { retry } from 'es-toolkit';

import { ROOT_DIRECTORY } from '../../../dev/runner/childProcess';

const MAX_BUILD_RETRY_COUNT = 20;
const BUILD_RETRY_DELAY_MS = 3_000;

/** Builds the console for the servers that this process starts. Returns a cleanup function. */
export async function buildConsole() {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'eavelight-console-'));
  // Vite allows one build of a project at a time, so this waits for a concurrent test run's.
  await retry(
    () =>
      promisify(execFile)('npm', ['run', 'build', '--', '--outDir', outputDirectory], {
        cwd: join(ROOT_DIRECTORY, 'web'),
      }),
    {
      retries: MAX_BUILD_RETRY_COUNT,
      delay: BUILD_RETRY_DELAY_MS,
      shouldRetry: (error) => String(error).includes('another Vite build process'),
    },
  );
  process.env.CONSOLE_DIRECTORY = outputDirectory;
  return () => rm(outputDirectory, { recursive: true });
}
