import { join } from 'node:path';

import { type RunningProcess, startProcess } from '../../dev/runner/childProcess';
import { type MockBluez, startMockBluez } from './mockBluez';

let mock: MockBluez;
const daemons: RunningProcess[] = [];

beforeEach(async () => void (mock = await startMockBluez()));

afterEach(async () => {
  await Promise.all(daemons.splice(0).map(({ stop }) => stop()));
  await mock.close();
});

async function startDaemon() {
  const outputLines: string[] = [];
  const daemon = await startProcess({
    command: process.execPath,
    args: [
      'gateway/bin/eavelight-gateway.js',
      'run',
      `--state-directory=${join(mock.directory, 'state')}`,
    ],
    readyPattern: /Not paired/,
    onOutput: (line) => outputLines.push(line),
  });
  daemons.push(daemon);
  return { ...daemon, outputLines };
}

test('runs one daemon on a state directory at a time', async () => {
  const { stop, outputLines } = await startDaemon();

  await expect(startDaemon()).rejects.toThrow('Another gateway is already running');

  await stop();
  expect(outputLines).toEqual([]);
});

test('exits when bluetoothd does, so that systemd restarts it', async () => {
  const { exit, outputLines } = await startDaemon();

  mock.killBluetoothd();

  await exit;
  expect(outputLines).toEqual(['bluetoothd exited.']);
});

test('says that there is no adapter', async () => {
  await mock.root.methods.RemoveAdapter('hci0');

  await expect(startDaemon()).rejects.toThrow('No Bluetooth adapter is available');
});
