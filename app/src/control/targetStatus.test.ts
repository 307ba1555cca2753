import { StatusStore } from '@eavelight/controller';
import { systemClock } from '@eavelight/core';
import { chunk } from 'es-toolkit';

import { buildDevice, buildGroup, buildRecords } from '../../../test/factories';
import { TargetStatus } from './targetStatus';

function createTargetStatus(lists) {
  const records = buildRecords(lists);
  const host = { getRecords: () => records, subscribe: () => () => undefined };
  const status = new StatusStore(systemClock);
  return { status, targetStatus: new TargetStatus(host, status) };
}

test('a merge of many entries notifies once, with its whole result', async () => {
  const devices = Array.from({ length: 100 }, () => buildDevice());
  const { status, targetStatus } = createTargetStatus({ devices });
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

test("a change in one group updates a large site's state without reading every device", () => {
  const devices = Array.from({ length: 1_000 }, () => buildDevice());
  const deviceIds = devices.map(({ id }) => id);
  const groups = chunk(deviceIds, 20).map((memberIds) => buildGroup({ deviceIds: memberIds }));
  const { status, targetStatus } = createTargetStatus({ devices, groups });
  status.applyChange(deviceIds, { on: false }, 'local');
  expect(targetStatus.getLightState({ kind: 'network' }).on).toBe(false);

  status.applyChange([deviceIds[510]], { on: true, brightness: 30 }, 'local');
  const readSpy = jest.spyOn(status, 'getDisplayedState');

  expect(targetStatus.getLightState({ kind: 'network' })).toMatchObject({
    on: true,
    brightness: 30,
  });
  expect(targetStatus.hasMixedLights({ kind: 'network' })).toBe(true);
  expect(readSpy.mock.calls.length).toBeLessThan(200);
});
