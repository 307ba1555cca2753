import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { type Advertisement, connectProxy, GenericOnOffSet, GenericOnOffStatus, hexToBytes, parseAdvertisement } from '@eavelight/mesh';

import { type SimulatorServer, startSimulatorServer } from '.';
import { createCommissionedSpec, createLocalNode, getNodeAddress } from '../../../test/simulator/connectedNodes';
import { connectToSimulator, createSimulatorControl, type SimulatorConnection, type SimulatorControl } from '../client';

let stateFile: string;
let server: SimulatorServer;
let control: SimulatorControl;
let connection: SimulatorConnection;

async function startServer() {
  server = await startSimulatorServer({ port: 0, latency: 'none', stateFile });
  control = createSimulatorControl(server.url);
  connection = connectToSimulator(server.url, 'phone');
}

async function stopServer() {
  connection.close();
  await server.close();
}

async function turnOnNewLight() {
  const deviceId = await control.addDevice(createCommissionedSpec({ type: 'pixel' }));
  const client = await connectProxy(connection.central, deviceId, createLocalNode());
  await client.request({
    dst: getNodeAddress(0),
    payload: GenericOnOffSet.encode({ onOff: true, tid: 1 }),
    matchResponse: ({ payload }) => GenericOnOffStatus.decode(payload),
  });
  return { deviceId, client };
}

beforeEach(async () => {
  stateFile = path.join(fs.mkdtempSync(path.join(os.tmpdir(), 'simulator-')), 'state.json');
  await startServer();
});

afterEach(async () => {
  await stopServer();
  fs.rmSync(path.dirname(stateFile), { recursive: true });
});

test('a remote central discovers a device that the control client added', async () => {
  const deviceId = await control.addDevice({ type: 'fan' });
  const advertisement = await new Promise<Advertisement>((resolve, reject) => connection.central.startScan(resolve, reject));
  expect(parseAdvertisement(advertisement)).toMatchObject({ deviceUuid: hexToBytes(deviceId) });
});

test('the state that a remote central set survives a restart', async () => {
  const { deviceId } = await turnOnNewLight();
  await stopServer();
  await startServer();
  expect(await control.getDevice(deviceId)).toMatchObject({ address: 2, output: { isOn: true } });
});

test('turning Bluetooth off disconnects the remote central', async () => {
  const { client } = await turnOnNewLight();
  const disconnection = new Promise((resolve) => client.subscribeToDisconnect(resolve));
  await control.updateCentral('phone', { bluetoothState: 'poweredOff' });
  expect(await disconnection).toMatchObject({ code: 'disconnected' });
  expect(await connection.central.getState()).toBe('poweredOff');
});

test('the remote clock follows the shared clock', async () => {
  const adjustment = new Promise<void>((resolve) =>
    connection.clock.subscribeToAdjustments(() => {
      if (connection.clock.getTime() > Date.parse('2090-01-01')) resolve();
    }),
  );
  await control.setTime(Date.parse('2090-06-01T12:00:00Z'));
  await adjustment;
  expect(new Date(connection.clock.getTime()).toISOString()).toMatch(/^2090-06-01/);
});

test('the change feed returns only the changed device, and everything after a removal', async () => {
  const [firstId, secondId] = await control.addDevices([{ type: 'dim' }, { type: 'dim' }]);
  const { revision } = await control.getDeviceChanges(null);
  await control.updateDevice(secondId, { isPowered: false });
  expect(await control.getDeviceChanges(revision)).toMatchObject({ isComplete: false, devices: [{ id: secondId }] });
  await control.removeDevice(secondId);
  expect(await control.getDeviceChanges(revision)).toMatchObject({ isComplete: true, devices: [{ id: firstId }] });
});

test('a batch with an invalid device names the field and adds nothing', async () => {
  await expect(control.addDevices([{ type: 'dim' }, { type: 'dim', uuid: 'abc' }])).rejects.toThrow('[1].uuid');
  expect(await control.listDevices()).toEqual([]);
});

test('a damaged state file is reported and left unchanged', async () => {
  const damagedFile = path.join(path.dirname(stateFile), 'damaged.json');
  fs.writeFileSync(damagedFile, '{"devices": [');
  await expect(startSimulatorServer({ port: 0, stateFile: damagedFile })).rejects.toThrow(damagedFile);
  expect(fs.readFileSync(damagedFile, 'utf8')).toBe('{"devices": [');
});
