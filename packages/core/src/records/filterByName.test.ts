import { filterByName } from './filterByName';

const GROUPS = [{ name: 'Café Patio' }, { name: 'Pat’s Porch' }, { name: 'Lot (B)' }];

test.each([
  ['  ', ['Café Patio', 'Pat’s Porch', 'Lot (B)']],
  ['patio  CAFE', ['Café Patio']],
  ["pat's", ['Pat’s Porch']],
  ['(b', ['Lot (B)']],
  ['garage', []],
])('the query "%s" matches %j', (query, expectedNames) => {
  expect(filterByName(GROUPS, query).map(({ name }) => name)).toEqual(expectedNames);
});

test('a full-width query matches', () => {
  expect(filterByName([{ name: 'Elm' }, { name: 'Oak' }], 'Ｅｌｍ')).toEqual([{ name: 'Elm' }]);
});
