import { batchEdits, MAX_BATCH_CONFIGURATION_COUNT } from './batchEdits';

const buildSave = (...ids) => ({ kind: 'saveConfigurations', configurations: ids.map((id) => ({ id })) });

test('merges consecutive configuration edits and keeps the order', () => {
  const reset = { kind: 'confirmDeviceReset', deviceIds: ['d'] };

  expect(batchEdits([buildSave('a'), buildSave('b'), reset, buildSave('c')])).toEqual([
    buildSave('a', 'b'),
    reset,
    buildSave('c'),
  ]);
});

test('starts another batch at the limit', () => {
  const edits = Array.from({ length: MAX_BATCH_CONFIGURATION_COUNT + 1 }, (_, index) => buildSave(`${index}`));

  expect(batchEdits(edits)).toHaveLength(2);
});
