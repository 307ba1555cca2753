import { randomBytes, randomUUID } from 'node:crypto';

import { createController, Scanner } from '@eavelight/controller';

import { MemoryBackend } from '../../controller';
import { createMemoryHost } from '../../controller/memoryHost';
import type { GatewaySite } from './gatewaySite';

/** A phone's controller, connected to the mesh, that sends nothing to the server. */
export async function connectOfflinePhone({ api, networkId, simulator, ...site }: GatewaySite) {
  const controllerId = randomUUID();
  const lease = await api.leaseController(networkId, controllerId, {
    ivIndex: 0,
    isRenewal: false,
  });
  const backend = new MemoryBackend(await site.getRecords(), await api.getKeys(networkId), 1);
  const installation = {
    controllerId,
    lease,
    sequenceState: null,
    hasDeviceKeys: false,
    isOnline: false,
  };
  const scanner = new Scanner(simulator.createCentral('Phone'));
  const controller = createController({
    kind: 'phone',
    controllerId,
    host: createMemoryHost(backend, installation),
    scanner,
    clock: simulator.clock,
    getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
    onError: console.error,
  });
  site.cleanups.push(() => controller.dispose().finally(() => scanner.dispose()));
  controller.start();
  await controller.waitForConnection({});
  return controller;
}
