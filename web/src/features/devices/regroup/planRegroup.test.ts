import { buildDevice, buildGroup, buildRecords } from '../../../../../test/factories';
import { getGroupOptions, planRegroup } from './planRegroup';

const DEVICE = buildDevice();
const ELM = buildGroup({ name: 'Elm', deviceIds: [DEVICE.id] });
const OAK = buildGroup({ name: 'Oak' });
const RECORDS = buildRecords({ devices: [DEVICE], groups: [ELM, OAK] });

test.each([
  ['move', OAK, { addedGroups: [OAK], removedGroups: [ELM] }],
  ['add', OAK, { addedGroups: [OAK], removedGroups: [] }],
  ['remove', ELM, { addedGroups: [], removedGroups: [ELM] }],
] as const)('the mode %j changes the memberships', (mode, group, expectedChange) => {
  expect(planRegroup(RECORDS, [DEVICE], mode, [group])).toMatchObject([expectedChange]);
});

test('a device that is being removed joins no group', () => {
  expect(planRegroup(RECORDS, [buildDevice({ isRemovalPending: true })], 'add', [OAK])).toEqual([]);
});

test('a saved group replaces a new group of the same name and keeps its option ID', () => {
  const newGroups = [{ id: 'new', name: 'OAK' }];
  const [newOption] = getGroupOptions({}, newGroups);

  expect(getGroupOptions({ [OAK.id]: OAK }, newGroups)).toMatchObject([
    { id: newOption.id, group: OAK },
  ]);
});
