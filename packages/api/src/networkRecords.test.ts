import {
  buildChangePage,
  buildConfiguration,
  buildDevice,
  buildGroup,
  buildNetwork,
  buildRecords,
} from '../../../test/factories';
import { applyChangePage } from './networkRecords';

const [device, otherDevice] = [buildDevice(), buildDevice()];
const records = buildRecords({
  network: buildNetwork(),
  devices: [device, otherDevice],
  configurations: [buildConfiguration({ id: device.id })],
  groups: [buildGroup()],
});

test('what a page does not change keeps its identity', () => {
  const result = applyChangePage(
    records,
    buildChangePage({ devices: [{ ...device, name: 'Gable' }] }),
  );

  expect([records, result].map(({ devices }) => devices[device.id].name)).toEqual([
    'Light',
    'Gable',
  ]);
  expect(result.devices[otherDevice.id]).toBe(otherDevice);
  expect(result.groups).toBe(records.groups);
  expect(result.network).toBe(records.network);
});

test("a device's tombstone also removes its configuration", () => {
  const result = applyChangePage(
    records,
    buildChangePage({ tombstones: [{ kind: 'device', id: device.id }] }),
  );

  expect(Object.keys(result.devices)).toEqual([otherDevice.id]);
  expect(result.configurations).toEqual({});
});
