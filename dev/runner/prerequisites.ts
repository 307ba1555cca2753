import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { ROOT_DIRECTORY } from './childProcess';

/** Throws a one-line error if Poetry or the server's packages are missing. */
export function checkServerPackages(): void {
  const { error, status } = spawnSync(
    'poetry',
    ['-C', 'server', 'run', 'python', '-c', 'import aiosmtpd, apiflask'],
    { cwd: ROOT_DIRECTORY },
  );
  if (error)
    throw new Error('Poetry is not on PATH. Install Poetry 2, then run: poetry -C server install');
  if (status !== 0)
    throw new Error("The server's packages are missing. Run: poetry -C server install");
}

/** Throws a one-line error if a service cannot listen on `host` and `port`. */
export async function checkPort(host: string, port: number): Promise<void> {
  const server = createServer();
  try {
    await once(server.listen(port, host), 'listening');
  } catch (cause) {
    const reason =
      (cause as NodeJS.ErrnoException).code === 'EADDRINUSE'
        ? 'another program uses the port'
        : 'check DEV_HOST';
    throw new Error(`Cannot listen on ${host}:${port}: ${reason}.`, { cause });
  }
  await once(server.close(), 'close');
}
