import { once } from 'node:events';
import { stat } from 'node:fs/promises';
import { createServer } from 'node:net';

import { openBluez } from '../bluez/openBluez';
import { runDaemon } from '../daemon';
import { consoleLogger as logger, describeError, GatewayError } from '../logger';
import { createPrivateDirectory } from '../state/privateFiles';
import { createLinuxClock } from '../time/linuxClock';

export interface RunCommandOptions {
  stateDirectory: string;
  realTimeClock: boolean;
  server?: string;
}

/**
 * Two daemons on one state would reuse sequence numbers. The lock is a name in Linux's abstract
 * socket namespace, which the kernel releases however the process ends.
 */
async function lockDirectory(path: string): Promise<void> {
  const { dev, ino } = await stat(path);
  const lock = createServer((socket) => socket.destroy()).unref();
  try {
    await once(lock.listen(`\0eavelight-gateway-${dev}-${ino}`), 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new GatewayError(`Another gateway is already running on ${path}.`);
  }
}

export async function executeRunCommand(
  { stateDirectory, realTimeClock, server: serverUrl }: RunCommandOptions,
  version: string,
): Promise<void> {
  if (process.platform !== 'linux') throw new GatewayError('The gateway needs Linux and BlueZ.');
  await createPrivateDirectory(stateDirectory);
  await lockDirectory(stateDirectory);
  const clock = await createLinuxClock({
    stateDirectory,
    hasRealTimeClock: realTimeClock,
    onError: (error) => logger.error(describeError(error)),
  });
  const { central, failure, close } = await openBluez();
  const logState = (state: string): void => logger.info(`The Bluetooth state is ${state}.`);
  logState(await central.getState());
  central.subscribeToState(logState);

  const shutdown = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM']) process.on(signalName, () => shutdown.abort());
  await Promise.race([
    runDaemon({ stateDirectory, central, clock, logger, version, serverUrl }, shutdown.signal),
    failure,
  ]);
  await close();
}
