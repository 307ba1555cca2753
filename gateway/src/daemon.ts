import { adoptPairing, waitForPairing } from './pairing';
import { type GatewayOptions, Session } from './session';
import { createPrivateDirectory } from './state/privateFiles';
import { StateStore } from './state/stateStore';

/** Runs one pairing until it is revoked or replaced, or until `signal` aborts. */
async function runSession(
  store: StateStore,
  options: GatewayOptions,
  signal: AbortSignal,
): Promise<void> {
  if (signal.aborted) return;
  const session = new Session(store, options);
  signal.addEventListener('abort', session.stop);
  waitForPairing(options.stateDirectory, session.signal).then(session.stop, session.reportError);
  try {
    await session.run();
  } finally {
    signal.removeEventListener('abort', session.stop);
    await store.close();
  }
  if (!session.isRevoked) return;
  await store.removeFiles();
  options.logger.info('The gateway was unpaired. Its token, keys and records are deleted.');
}

/** Serves the paired network, or waits to be paired, until `signal` aborts. */
export async function runDaemon(options: GatewayOptions, signal: AbortSignal): Promise<void> {
  const { stateDirectory, logger } = options;
  await createPrivateDirectory(stateDirectory);
  while (!signal.aborted) {
    const store = (await adoptPairing(stateDirectory)) ?? (await StateStore.load(stateDirectory));
    if (store) {
      logger.info(`Serving network ${store.state.pairing.networkId}.`);
      await runSession(store, options, signal);
    } else {
      logger.info('Not paired. Waiting for "eavelight-gateway pair".');
      await waitForPairing(stateDirectory, signal);
    }
  }
}
