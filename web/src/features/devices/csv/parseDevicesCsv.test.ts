import { parseDevicesCsv } from './parseDevicesCsv';

const ROW = { deviceId: 'a1', name: 'Café, north', groups: 'Elm; Oak' };
const HEADER = 'Device ID,Name,Groups';
const LINE = 'a1,"Café, north",Elm; Oak';

test.each([
  ['a byte order mark and CRLF', `\uFEFF"Device ID",Name,Groups\r\n${LINE}\r\n`, 2],
  ['CR line ends', `${HEADER}\r${LINE}`, 2],
  ['semicolons', 'Device ID;Name;Groups\na1;Café, north;"Elm; Oak"', 2],
  ['a separator hint', 'sep=;\nDevice ID;Name;Groups\na1;Café, north;"Elm; Oak"', 3],
  ['tabs', 'Device ID\tName\tGroups\na1\tCafé, north\tElm; Oak', 2],
  ['other header case and spacing', ` DEVICE_ID ,device name,GROUP\n${LINE}`, 2],
  ['empty rows', `\n${HEADER}\n\n,,\n${LINE}\n , ,\n`, 5],
  ['a title above the header', `Lights; north; 2027\nName,Harbor\n\n${HEADER}\n${LINE}`, 5],
  ['other columns in another order', 'Notes,Groups,,Name,ID\nx,Elm; Oak,,"Café, north", a1 ,,', 2],
  ['a repeated header', `${HEADER}\n${LINE}\n${HEADER}`, 2],
])('a file with %s reads like a clean one', (_title, text, rowNumber) => {
  expect(parseDevicesCsv(text).rows).toEqual([{ ...ROW, rowNumber }]);
});

test('a missing column is undefined, and an unknown one is reported', () => {
  expect(parseDevicesCsv('Device ID,Name,Grups\na1,Gate,Elm')).toEqual({
    rows: [{ rowNumber: 2, deviceId: 'a1', name: 'Gate' }],
    ignoredHeaders: ['Grups'],
  });
});

test.each([
  ['a1,Gate,Elm Street, Block 1', 'more cells'],
  ['a1,Gate', 'fewer cells'],
])('the row %j has %s than the header', (line, expectedText) => {
  expect(parseDevicesCsv(`${HEADER}\n${line}`).rows[0].layoutError).toContain(expectedText);
});

test.each([
  ['', 'needs a header row'],
  ['Name,Groups\nGate,Elm', 'needs a header row'],
  ['Device ID,Type\na1,Fan', 'no “Name” or “Groups” column'],
  ['Device ID,Name,Name\na1,Gate,Door', 'more than one “Name” column'],
  [`${HEADER}\n`, 'no devices'],
  [`${HEADER}\n${LINE}\na2,"Gate,Elm\na3,Door,Oak`, 'Row 3 has a stray or unclosed'],
])('the file %j is rejected: %s', (text, expectedMessage) => {
  expect(() => parseDevicesCsv(text)).toThrow(expectedMessage);
});
