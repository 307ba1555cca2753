import { describeActivity, formatActivityDay, getActivityCategory } from './describeActivity';

const ENTRY = { id: '1', occurredAt: '2027-01-15T19:00:00Z', actorName: 'Pat' };

test.each([
  ['deviceRenamed', 'Porch', 1, 'Pat renamed a device to “Porch”'],
  ['deviceRenamed', null, 5000, 'Pat renamed 5,000 devices'],
  ['inviteCreated', 'installer', 1, 'Pat invited a new installer'],
  ['integrationCreated', 'ifttt', 1, 'Pat connected IFTTT'],
  ['groupDeleted', '<b>$t(save)</b>', 1, 'Pat deleted the group “<b>$t(save)</b>”'],
] as const)('%s of %j, %i times, reads "%s"', (action, subjectName, subjectCount, expectedText) => {
  expect(describeActivity({ ...ENTRY, action, subjectName, subjectCount })).toBe(expectedText);
});

test.each([
  ['sceneCreated', 'effects'],
  ['networkHandedOver', 'people'],
  ['photoChanged', 'network'],
] as const)('%s belongs to %s', (action, expectedCategory) => {
  expect(getActivityCategory(action)).toBe(expectedCategory);
});

test.each([
  ['2027-01-15T00:05', 'Today'],
  ['2027-01-14T23:55', 'Yesterday'],
  ['2027-01-02T12:00', 'Saturday, Jan 2'],
  ['2026-12-31T12:00', 'Dec 31, 2026'],
])('on January 15, the heading for %s is "%s"', (occurredAt, expectedText) => {
  expect(formatActivityDay(occurredAt, Date.parse('2027-01-15T12:00'))).toBe(expectedText);
});
