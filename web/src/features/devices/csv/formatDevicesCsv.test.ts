import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import Papa from 'papaparse';

import { buildDevice, buildGroup, buildRecords } from '../../../../../test/factories';
import { normalizeName } from '../deviceChanges';
import { getNameKey } from '../groupNames';
import { buildDeviceRow } from '../list/deviceRows';
import { formatDevicesCsv } from './formatDevicesCsv';
import { parseDevicesCsv } from './parseDevicesCsv';
import { planImport } from './planImport';

const nameArbitrary = fc
  .string({ unit: fc.constantFrom(...`=+-@＝'",;|/. 01aAé🎄`), maxLength: 6 })
  .map(normalizeName)
  .filter(Boolean);
const groupNamesArbitrary = fc.uniqueArray(nameArbitrary, { maxLength: 3, selector: getNameKey });
const PROPERTY_OPTIONS = { seed: 1, numRuns: 2_000 };

function exportDevice(name: string, groupNames: string[] = []) {
  const device = buildDevice({ name });
  const records = buildRecords({
    devices: [device],
    groups: groupNames.map((groupName) => buildGroup({ name: groupName, deviceIds: [device.id] })),
  });
  return { records, csv: formatDevicesCsv(records, [buildDeviceRow(records, device, undefined)]) };
}

test('the file starts with a byte order mark and a header', () => {
  expect(exportDevice('Gate').csv).toMatch(/^\uFEFFDevice ID,Name,Groups,.*\r\n/);
});

test.each([
  ['=SUM(A1)', "'=SUM(A1)"],
  ["'=1", "''=1"],
  ['a;@b', "a;'@b"],
  ['007', "'007"],
  ['3-4', "'3-4"],
  ['12', '12'],
  ["'Tis 1-2", "'Tis 1-2"],
])('the name %j is written as %j', (name, expectedCell) => {
  expect(Papa.parse<string[]>(exportDevice(name).csv).data[1][1]).toBe(expectedCell);
});

test('no cell is a formula, whether the list separator is a comma or a semicolon', () => {
  fc.assert(
    fc.property(nameArbitrary, groupNamesArbitrary, (name, groupNames) => {
      const { csv } = exportDevice(name, groupNames);
      const cells = [
        ...Papa.parse<string[]>(csv, { delimiter: ',' }).data.flat(),
        ...csv.split(';'),
      ];

      expect(cells.filter((cell) => /^"*[=+\-@＝]/.test(cell))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('any export imports back unchanged', () => {
  fc.assert(
    fc.property(nameArbitrary, groupNamesArbitrary, (name, groupNames) => {
      const { records, csv } = exportDevice(name, groupNames);

      expect(planImport(records, parseDevicesCsv(csv).rows, randomUUID)).toEqual({
        changes: [],
        errors: [],
        unchangedCount: 1,
      });
    }),
    PROPERTY_OPTIONS,
  );
});
