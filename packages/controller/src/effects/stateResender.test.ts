import { createEffectChange, findEffect } from '@eavelight/core';

import { buildRooflineLayout, createTestNetwork } from '../../../../test/controller';

const CANDY_CANE = createEffectChange('builtin-candy-cane', findEffect('builtin-candy-cane', {}));

test('a keyframe in flight does not undo the Off of another phone', async () => {
  const network = createTestNetwork(buildRooflineLayout(3));
  const streamingPhone = await network.connectController();
  const otherPhone = await network.connectController({ name: 'other' });

  for (let offsetMs = 0; offsetMs < 1_000; offsetMs += 50) {
    await streamingPhone.setState('Roofline', CANDY_CANE);
    await jest.advanceTimersByTimeAsync(offsetMs);
    await otherPhone.setState('Roofline', { on: false });
    await jest.advanceTimersByTimeAsync(2_000);

    expect(network.simulator.listDevices().map(({ output }) => output.isOn)).toEqual([
      false,
      false,
      false,
    ]);
  }
});
