import { randomUUID } from 'node:crypto';

import { buildDevice, buildGroup, buildRecords } from '../../../../../test/factories';
import { buildBulkEdit } from '../deviceChanges';
import { parseDevicesCsv } from './parseDevicesCsv';
import { planImport } from './planImport';

const RECORDS = buildRecords({
  devices: [
    buildDevice({ id: 'a', name: 'Gate' }),
    buildDevice({ id: 'b', name: 'Café' }),
    buildDevice({ id: 'c', name: 'Old', isRemovalPending: true }),
  ],
  groups: [
    buildGroup({ id: 'elm', name: 'Elm', deviceIds: ['a'] }),
    buildGroup({ id: 'oak', name: 'Oak Lane' }),
    buildGroup({ id: 'pier', name: 'Pier', deviceIds: ['b'] }),
    buildGroup({ id: 'dock', name: 'Pat’s Dock' }),
    buildGroup({ id: 'town', name: 'Town', kind: 'zone', groupIds: ['elm'] }),
  ],
});

function planLines(lines: string, header = 'Device ID,Name,Groups', records = RECORDS) {
  return planImport(records, parseDevicesCsv(`${header}\n${lines}`).rows, randomUUID);
}

function buildEdit(lines: string, header?: string) {
  return buildBulkEdit(RECORDS, planLines(lines, header).changes, randomUUID);
}

test('case in IDs and group names, spacing and decomposed accents are no change', () => {
  expect(planLines('A, Gate ,ELM;elm;\nb,Cafe\u0301,Pier')).toEqual({
    changes: [],
    errors: [],
    unchangedCount: 2,
  });
});

test('invisible characters in pasted cells are no change', () => {
  expect(planLines('a\u200b,Ga\u200bte\u0007,\u2060Elm').unchangedCount).toBe(1);
});

test('the Groups cell replaces the device’s groups', () => {
  expect(buildEdit('a,Gate,oak\u00a0 lane').devices).toEqual([
    { id: 'a', addGroupIds: ['oak'], removeGroupIds: ['elm'] },
  ]);
});

test('a straight apostrophe matches the typographic one in a group’s name', () => {
  expect(buildEdit("a,Gate,Pat's Dock")).toMatchObject({
    newGroups: [],
    devices: [{ addGroupIds: ['dock'] }],
  });
});

test('an empty Groups cell leaves every group', () => {
  expect(buildEdit('a,Gate,').devices).toEqual([
    { id: 'a', addGroupIds: [], removeGroupIds: ['elm'] },
  ]);
});

test('a file without a Groups column only renames', () => {
  expect(buildEdit('a,Door', 'Device ID,Name').devices).toEqual([{ id: 'a', name: 'Door' }]);
});

test('rows that name the same new group create it once, with the preloaded scenes', () => {
  const { newGroups, devices } = buildEdit('a,Gate,"Elm\nMarket"\nb,Café,MARKET');

  expect(newGroups).toMatchObject([{ name: 'Market', scenes: [{}, {}, {}] }]);
  expect(devices).toMatchObject(Array(2).fill({ addGroupIds: [newGroups[0].id] }));
});

test.each([
  [',Gate,Elm', 'device ID is missing'],
  ['constructor,Gate,Elm', 'No device in this network has the ID “constructor”'],
  ['b,Café,Pier', 'already in row 2'],
  ['a,,Elm', 'Enter a name'],
  [`a,${'x'.repeat(81)},Elm`, '80 characters or fewer'],
  [`a,Gate,${'x'.repeat(81)}`, 'A group name isn’t valid'],
  ['a,Gate,Town', 'is a zone'],
  ['a,Gate,"Elm, Oak Lane"', 'Separate them with semicolons'],
  ['c,Old,Elm', 'is being removed'],
])('the row %j is an error: %s', (line, expectedText) => {
  expect(planLines(`b,Café,Pier\n${line}`).errors).toEqual([
    { rowNumber: 3, message: expect.stringContaining(expectedText) },
  ]);
});

test('the row that passes the group limit is an error', () => {
  const records = buildRecords({
    devices: Object.values(RECORDS.devices),
    groups: Array.from({ length: 1_999 }, (_, index) => buildGroup({ name: `Block ${index}` })),
  });

  expect(planLines('a,Last\nb,Extra', 'Device ID,Groups', records).errors).toEqual([
    { rowNumber: 3, message: expect.stringContaining('up to 2,000 groups') },
  ]);
});
