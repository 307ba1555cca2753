import { ConfigModelSubscriptionDelete } from '@eavelight/mesh';

import { createTestNetwork } from '../../../../test/controller';

test('a slow phone does not record a subscription that another phone has deleted', async () => {
  const network = createTestNetwork({
    devices: { A: 'colorWhite' },
    groups: { Front: ['A'], Back: [] },
    zones: { House: ['Front', 'Back'] },
  });
  await network.connectController({ name: 'first' });
  await network.connectController({ name: 'second' });
  const updateGroup = (name, changes) =>
    network.backend.applyEdit({ kind: 'updateGroup', groupId: network.getGroup(name).id, changes });
  network.simulator.injectFault({
    step: { opcode: ConfigModelSubscriptionDelete.opcode },
    effect: 'dropResponse',
  });

  updateGroup('Front', { removeDeviceIds: [network.getDevice('A').id] });
  await jest.advanceTimersByTimeAsync(1_500);
  network.simulator.updateCentral('second', { isInRange: false });
  updateGroup('Back', { addDeviceIds: [network.getDevice('A').id] });
  await jest.advanceTimersByTimeAsync(30_000);

  expect(network.getNode('A').subscriptions).toContain(network.getGroup('House').meshGroupAddress);
});
