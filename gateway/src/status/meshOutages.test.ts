import { Scanner } from '@eavelight/controller';

import { createTestNetwork } from '../../../test/controller';
import { MESH_OUTAGE_DELAY_MS, reportMeshOutages } from './meshOutages';

async function startGateway() {
  const network = createTestNetwork({ devices: { A: 'rgb' } });
  const { simulator } = network;
  const { id, uuid } = network.getDevice('A');
  const { controller, host } = await network.connectController({ kind: 'gateway' });
  reportMeshOutages(controller, host, new Scanner(simulator.createCentral('gateway')));
  await jest.advanceTimersByTimeAsync(5_000);
  return {
    simulator,
    setPower: (isPowered) => simulator.updateDevice(uuid, { isPowered }),
    async getHealthAfter(durationMs) {
      await jest.advanceTimersByTimeAsync(durationMs);
      return controller.status.getHealth(id)?.state;
    },
  };
}

test('marks the devices offline during a long outage of every proxy', async () => {
  const { setPower, getHealthAfter } = await startGateway();

  setPower(false);
  expect(await getHealthAfter(MESH_OUTAGE_DELAY_MS / 2)).toBe('online');
  expect(await getHealthAfter(MESH_OUTAGE_DELAY_MS)).toBe('offline');

  setPower(true);
  expect(await getHealthAfter(60_000)).toBe('online');
});

test('does not mark the devices offline when its own radio is off', async () => {
  const { simulator, getHealthAfter } = await startGateway();

  simulator.updateCentral('gateway', { bluetoothState: 'poweredOff' });

  expect(await getHealthAfter(2 * MESH_OUTAGE_DELAY_MS)).toBe('online');
});
