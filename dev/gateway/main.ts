import '@eavelight/core/polyfills';

import { basename } from 'node:path';
import { parseArgs } from 'node:util';

import { startSimulatedGateway } from './simulatedGateway';

// Runs one gateway for each state directory, named after that directory.
const { values, positionals: stateDirectories } = parseArgs({
  allowPositionals: true,
  options: {
    'server-url': { type: 'string' },
    'simulator-url': { type: 'string', default: 'http://127.0.0.1:5080' },
  },
});

const gateways = stateDirectories.map((stateDirectory) => {
  const name = basename(stateDirectory);
  const logMessage = (message: string): void => console.log(`${name}: ${message}`);
  return startSimulatedGateway({
    serverUrl: values['server-url'],
    simulatorUrl: values['simulator-url'],
    name,
    stateDirectory,
    logger: { info: logMessage, error: logMessage },
  });
});

for (const signalName of ['SIGINT', 'SIGTERM']) {
  process.on(signalName, () => {
    void Promise.allSettled(gateways.map(({ stop }) => stop())).then(() => process.exit());
  });
}
console.log('Gateways started');
