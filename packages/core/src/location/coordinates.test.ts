import { parseCoordinate, parseCoordinateFields, parseCoordinates } from './coordinates';

const DENVER = { latitude: 39.74, longitude: -104.99 };

test.each([
  '39.74, -104.99',
  '39.74,-104.99',
  '39.74 -104.99',
  '  39.74\t−104.99\n',
  '39,74; -104,99',
  '39,74 -104,99',
  '39,74, -104,99',
  '39,74,-104,99',
  '(39.74, -104.99)',
  '39.74° N, 104.99° W',
  '39.74N 104.99W',
  'N 39.74 W 104.99',
  '104.99 W, 39.74 N',
  '39.74 north, 104.99 West.',
  `39°44'24"N 104°59'24"W`,
  '39°44′24″N 104°59′24″W',
  '39º44.4’N 104º59.4’W',
  'Lat: 39.74 Long: -104.99',
  'lng=-104.99, lat=39.74',
  'geo:39.74,-104.99',
  '３９．７４，－１０４．９９',
])('parses the pair %j', (text) => {
  expect(parseCoordinates(text)).toEqual({ value: DENVER, error: null });
});

test.each([
  ['', 'required'],
  ['39,74', 'required'],
  ['104.99 W', 'required'],
  ['39,74,104', 'ambiguous'],
  ['-104.99, 39.74', 'outOfRange'],
  ['39.74 N, 104.99 S', 'wrongAxis'],
  ['Denver', 'notANumber'],
  ['1 2 3', 'notANumber'],
  ['1, '.repeat(100), 'notANumber'],
])('rejects the pair %j as %s', (text, error) => {
  expect(parseCoordinates(text)).toEqual({ value: null, error });
});

test.each([
  ['90.1', 'outOfRange'],
  [`39°61'`, 'outOfRange'],
  ['39 E', 'wrongAxis'],
  ['-39 N', 'conflictingSign'],
  ['1e1', 'notANumber'],
  [' ', 'required'],
])('rejects the latitude %j as %s', (text, error) => {
  expect(parseCoordinate(text, 'latitude').error).toBe(error);
});

test.each([
  ['39,74', '104.99 W'],
  ['+39.74', '-104.99 W'],
  ['39.74,', '-104,99'],
  ['39.74, -104.99', ''],
  ['12', '39.74, -104.99'],
])('parses the fields %j and %j', (latitudeText, longitudeText) => {
  expect(parseCoordinateFields(latitudeText, longitudeText)).toEqual({
    value: DENVER,
    errors: { latitude: null, longitude: null },
  });
});

test('reports each field’s own error', () => {
  expect(parseCoordinateFields('139', '')).toEqual({
    value: null,
    errors: { latitude: 'outOfRange', longitude: 'required' },
  });
});
