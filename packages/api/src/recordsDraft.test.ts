import {
  buildChangePage,
  buildConfiguration,
  buildDevice,
  buildGroup,
  buildNetwork,
  buildRecords,
} from '../../../test/factories';
import { applyChangePages, RecordsDraft } from './recordsDraft';

const [device, otherDevice] = [buildDevice(), buildDevice()];
const records = buildRecords({
  network: buildNetwork(),
  devices: [device, otherDevice],
  configurations: [buildConfiguration({ id: device.id })],
  groups: [buildGroup()],
});

test('what a page does not change keeps its identity', () => {
  const result = applyChangePages(records, [
    buildChangePage({ devices: [{ ...device, name: 'Gable' }] }),
  ]);

  expect([records, result].map(({ devices }) => devices[device.id].name)).toEqual([
    'Light',
    'Gable',
  ]);
  expect(result.devices[otherDevice.id]).toBe(otherDevice);
  expect(result.groups).toBe(records.groups);
  expect(result.network).toBe(records.network);
});

test("a device's tombstone also removes its configuration", () => {
  const result = applyChangePages(records, [
    buildChangePage({ tombstones: [{ kind: 'device', id: device.id }] }),
  ]);

  expect(Object.keys(result.devices)).toEqual([otherDevice.id]);
  expect(result.configurations).toEqual({});
});

test('a page that repeats a record keeps the identity of its table', () => {
  const result = applyChangePages(records, [buildChangePage({ devices: [{ ...device }] })]);

  expect(result.devices).toBe(records.devices);
});

test('consecutive pages share one copy of a table', () => {
  const draft = new RecordsDraft(records);
  draft.applyPage(buildChangePage({ devices: [buildDevice()] }));
  const { devices } = draft.records;

  draft.applyPage(buildChangePage({ devices: [buildDevice()] }));

  expect(draft.records.devices).toBe(devices);
});

test('a snapshot does not change with later pages', () => {
  const draft = new RecordsDraft(records);
  draft.applyPage(buildChangePage({ devices: [buildDevice()] }));
  const snapshot = draft.takeSnapshot();

  draft.applyPage(buildChangePage({ devices: [buildDevice()] }));

  expect(Object.keys(snapshot.devices)).toHaveLength(3);
});
