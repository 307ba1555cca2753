import { createDeviceDrafts } from './deviceDrafts';

function buildCandidate(uuid, overrides = {}) {
  return {
    uuid,
    name: 'Dimmer',
    rssi: -60,
    requiresSetupCode: false,
    hasRecord: false,
    ...overrides,
  };
}

test('a device that was reset keeps its name and takes no number', () => {
  const candidates = [
    buildCandidate('a', { name: 'Porch 1', hasRecord: true }),
    buildCandidate('b'),
  ];

  const drafts = createDeviceDrafts(candidates, {}, 'Porch', ['Porch 1']);

  expect(drafts.map(({ name }) => name)).toEqual(['Porch 1', 'Porch 2']);
});
