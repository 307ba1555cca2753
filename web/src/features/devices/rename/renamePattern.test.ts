import { applyRenameRule, type RenameRule, validateRenameRule } from './renamePattern';

const RULE: RenameRule = {
  mode: 'pattern',
  pattern: '',
  firstNumber: '1',
  searchText: '',
  replacement: '',
};
const VALUES = { name: 'Lamp (old) 7', groupName: 'Elm Street', index: 4 };

test.each([
  ['Post {n}', '1', 'Post 5'],
  ['Post {nnn}', '0', 'Post 004'],
  ['{nn}', ' 1,000 ', '1004'],
  ['{group} – {name}', '1', 'Elm Street – Lamp (old) 7'],
  ['  { Group }   {N} ', '１', 'Elm Street 5'],
])('the pattern %j from %j gives %j', (pattern, firstNumber, expectedName) => {
  const rule = { ...RULE, pattern, firstNumber };

  expect(validateRenameRule(rule)).toEqual({});
  expect(applyRenameRule(rule, VALUES)).toBe(expectedName);
});

test('a placeholder inside a name stays text', () => {
  expect(
    applyRenameRule({ ...RULE, pattern: '{name} {n}' }, { ...VALUES, name: '{group} $&' }),
  ).toBe('{group} $& 5');
});

test.each([
  ['lamp', 'Post', 'Post (old) 7'],
  ['(old)', '', 'Lamp 7'],
  ['lamp\u00a0 (old)', 'Post', 'Post 7'],
  ['.', 'x', 'Lamp (old) 7'],
  ['7', '$&$1', 'Lamp (old) $&$1'],
  ['', 'x', 'Lamp (old) 7'],
])('replacing %j with %j gives %j', (searchText, replacement, expectedName) => {
  expect(applyRenameRule({ ...RULE, mode: 'replace', searchText, replacement }, VALUES)).toBe(
    expectedName,
  );
});

test('a straight apostrophe finds a typographic one', () => {
  const rule: RenameRule = { ...RULE, mode: 'replace', searchText: "Pat's", replacement: 'Old' };

  expect(applyRenameRule(rule, { ...VALUES, name: 'Pat’s Dock' })).toBe('Old Dock');
});

test.each(['{number}', '{n'])('the unknown placeholder %s is named', (placeholder) => {
  expect(validateRenameRule({ ...RULE, pattern: `Post ${placeholder}` }).pattern).toContain(
    `${placeholder} isn’t`,
  );
});

test.each(['', '-1', '1.5', '1,5', 'ten'])('the first number %j is rejected', (firstNumber) => {
  expect(validateRenameRule({ ...RULE, firstNumber })).toEqual({
    firstNumber: 'Enter a whole number.',
  });
});
