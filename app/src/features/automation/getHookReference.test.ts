import { getHookReference } from './getHookReference';

test.each([
  ['Roofline', 'Patio', 'Roofline'],
  ['Roofline', ' ROOFLINE', 'first-id'],
  ['Pat’s Porch', "pat's  porch", 'first-id'],
  ['{{Porch}}', 'Patio', 'first-id'],
])('%j beside %j is referenced as %j', (name, otherName, expectedReference) => {
  const record = { id: 'first-id', name };

  expect(getHookReference(record, [record, { id: 'second-id', name: otherName }])).toBe(
    expectedReference,
  );
});
