import { describeLastSeen, parsePixelCount } from './deviceText';

test.each([
  [' 150 ', 150],
  ['1,000', 1000],
  ['１２', 12],
  ['0', null],
  ['1001', null],
  ['1.5', null],
  ['1,5', null],
  ['1e2', null],
  ['', null],
])('parsePixelCount(%j) is %s', (text, expectedCount) => {
  expect(parsePixelCount(text)).toBe(expectedCount);
});

test.each([
  [null, 'Not seen yet'],
  ['2027-01-15T11:59:30Z', 'Last seen just now'],
  ['2027-01-15T12:05:00Z', 'Last seen just now'],
  ['2027-01-15T09:00:00Z', 'Last seen 3 hours ago'],
])('at noon, lastSeenAt %s reads "%s"', (lastSeenAt, expectedText) => {
  expect(describeLastSeen(lastSeenAt, Date.parse('2027-01-15T12:00:00Z'))).toBe(expectedText);
});
