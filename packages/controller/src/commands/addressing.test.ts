import { createEffectChange, findEffect } from '@eavelight/core';

import { createTestNetwork } from '../../../../test/controller';

const AURORA = createEffectChange('builtin-aurora', findEffect('builtin-aurora', {}));
const MIXED_GROUP = {
  devices: { Standard: 'colorWhite', Pixel: 'pixel' },
  groups: { Front: ['Standard', 'Pixel'] },
};

test('an effect for a standard light leaves the pixel light of its group off', async () => {
  const network = createTestNetwork(MIXED_GROUP);
  const phone = await network.connectController();

  await phone.setState({ kind: 'device', id: network.getDevice('Standard').id }, AURORA);

  expect(network.getOutput('Standard').isOn).toBe(true);
  expect(network.getOutput('Pixel').isOn).toBe(false);
});

test('an effect for a pixel light is not streamed to its group by another phone', async () => {
  const network = createTestNetwork(MIXED_GROUP);
  const phone = await network.connectController();
  await network.connectController({ name: 'observer' });

  await phone.setState({ kind: 'device', id: network.getDevice('Pixel').id }, AURORA);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(network.getOutput('Pixel').mode).toBe('effect');
  expect(network.getOutput('Standard').isOn).toBe(false);
});

test('a command does not reach a light that has left the group but still subscribes to it', async () => {
  const network = createTestNetwork(MIXED_GROUP);
  const member = await network.connectController({ hasDeviceKeys: false });
  const changes = { removeDeviceIds: [network.getDevice('Standard').id] };
  network.backend.applyEdit({
    kind: 'updateGroup',
    groupId: network.getGroup('Front').id,
    changes,
  });

  await member.setState('Front', { on: true });

  expect(network.getOutput('Pixel').isOn).toBe(true);
  expect(network.getOutput('Standard').isOn).toBe(false);
});
