import { StatusStore } from '@eavelight/controller';
import { systemClock } from '@eavelight/core';

import { buildDevice, buildRecords } from '../../../test/factories';
import { TargetStatus } from './targetStatus';

test('a merge of many entries notifies once, with its whole result', async () => {
  const devices = Array.from({ length: 100 }, () => buildDevice());
  const records = buildRecords({ devices });
  const status = new StatusStore(systemClock);
  const targetStatus = new TargetStatus(
    { getRecords: () => records, subscribe: () => () => undefined },
    status,
  );
  const offlineCounts: number[] = [];
  targetStatus.subscribe(() =>
    offlineCounts.push(targetStatus.getOfflineDeviceCount({ kind: 'network' })),
  );

  status.mergeStatus({
    lightStates: [],
    health: devices.map(({ id }, index) => ({
      deviceIds: [id],
      state: 'offline',
      observedAt: new Date(index).toISOString(),
    })),
  });
  await Promise.resolve();

  expect(offlineCounts).toEqual([100]);
});
