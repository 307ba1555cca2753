import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { TEST_LOGINS } from '../seed/accounts';
import { GATEWAY_NAMES, getGatewayDirectory } from '../seed/sampleGateways';
import { seedSampleData } from '../seed/seedSampleData';
import { createSimulatorControl } from '../simulator/client';
import { startApiProcess } from './apiProcess';
import { ROOT_DIRECTORY, type RunningProcess, startProcess } from './childProcess';
import { checkPort, checkServerPackages } from './prerequisites';

const HOST = String(process.env.DEV_HOST || '127.0.0.1');
const PORTS = { api: 5050, simulator: 5080, console: 5070, app: 8081 };
const API_URL = `http://${HOST}:${PORTS.api}`;
const SIMULATOR_URL = `http://${HOST}:${PORTS.simulator}`;
const CONSOLE_URL = `http://${HOST}:${PORTS.console}/console/`;
const STATE_DIRECTORY = join(ROOT_DIRECTORY, 'dev', '.state');

function createLogger(serviceName: string): (line: string) => void {
  return (line) => {
    if (line.trim()) console.log(`[${serviceName}] ${line}`);
  };
}

function startSimulator(): Promise<RunningProcess> {
  return startProcess({
    command: process.execPath,
    args: [
      '--import=tsx',
      'dev/simulator/main.ts',
      `--port=${PORTS.simulator}`,
      `--api-url=${API_URL}`,
      `--state-file=${join(STATE_DIRECTORY, 'simulator.json')}`,
    ],
    readyPattern: /Simulator listening/,
    onOutput: createLogger('simulator'),
  });
}

function startGateways(): Promise<RunningProcess> {
  return startProcess({
    command: process.execPath,
    args: [
      '--import=tsx',
      'dev/gateway/main.ts',
      `--server-url=${API_URL}`,
      `--simulator-url=${SIMULATOR_URL}`,
      ...Object.values(GATEWAY_NAMES).map((name) => getGatewayDirectory(STATE_DIRECTORY, name)),
    ],
    readyPattern: /Gateways started/,
    onOutput: createLogger('gateway'),
  });
}

function startApp(): Promise<RunningProcess> {
  return startProcess({
    command: process.execPath,
    args: [
      require.resolve('expo/bin/cli'),
      'start',
      '--go',
      `--host=${process.env.DEV_HOST ? 'lan' : 'localhost'}`,
      `--port=${PORTS.app}`,
    ],
    directory: 'dev',
    environment: {
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_API_URL: API_URL,
      EXPO_PUBLIC_CONSOLE_URL: CONSOLE_URL,
      EXPO_PUBLIC_SIMULATOR_URL: SIMULATOR_URL,
    },
    readyPattern: /Logs for your project/,
    onOutput: createLogger('app'),
  });
}

function startConsole(): Promise<RunningProcess> {
  return startProcess({
    command: process.execPath,
    args: [
      join(require.resolve('vite/package.json'), '../bin/vite.js'),
      `--host=${HOST}`,
      `--port=${PORTS.console}`,
    ],
    directory: 'web',
    environment: { API_URL },
    readyPattern: /Local:|Network:/,
    onOutput: createLogger('console'),
  });
}

function printSummary(): void {
  const emails = Object.values(TEST_LOGINS).map(({ email }) => email);
  console.log(`
Eavelight is running. Press Ctrl+C to stop.

  App preview   http://${HOST}:${PORTS.app}
  Simulator     ${SIMULATOR_URL}
  Web console   ${CONSOLE_URL}
  API           ${API_URL}

  Test logins   ${emails.join(', ')}
                Sign-in codes appear on the simulator's page.
`);
}

async function main(): Promise<void> {
  // Exiting stops every process that startProcess started.
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit());
  checkServerPackages();
  for (const port of Object.values(PORTS)) await checkPort(HOST, port);
  await mkdir(STATE_DIRECTORY, { recursive: true });

  console.log('Starting Eavelight…');
  const services = await Promise.all([
    startApiProcess([`--port=${PORTS.api}`], createLogger('server')),
    startSimulator(),
    startApp(),
    startConsole(),
  ]);
  await seedSampleData(API_URL, createSimulatorControl(SIMULATOR_URL), STATE_DIRECTORY);
  services.push(await startGateways());
  printSummary();

  await Promise.race(services.map(({ exit }) => exit));
  throw new Error('A service exited. Its output is above.');
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
