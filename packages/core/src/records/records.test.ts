import {
  buildConfiguration,
  buildDevice,
  buildGroup,
  buildLightState,
  buildRecords,
} from '../../../../test/factories';
import { ALL_LIGHTS_ADDRESS, getDeviceSyncStatus } from './deviceSync';
import { applyLightStateChange, deriveGroupState, hasMixedStates } from './lightState';
import { createNumberedNames, sortByName } from './names';
import {
  getDeviceGroups,
  getGroupCapabilities,
  getGroupDevices,
  getGroupMemberships,
  getTargetDevices,
} from './targets';

const colorLight = buildDevice();
const whiteLight = buildDevice({ capabilities: ['cct', 'dim'] });
const fan = buildDevice({ kind: 'fan', capabilities: ['speed'] });
const porch = buildGroup({ deviceIds: [whiteLight.id], meshGroupAddress: 0xc002 });
const front = buildGroup({ deviceIds: [colorLight.id, whiteLight.id], meshGroupAddress: 0xc003 });
const zone = buildGroup({ kind: 'zone', groupIds: [porch.id, front.id], meshGroupAddress: 0xc001 });
const lists = {
  devices: [colorLight, whiteLight, buildDevice({ isRemovalPending: true })],
  groups: [zone, front, porch],
};
const records = buildRecords(lists);

describe('targets', () => {
  it("lists a zone's devices in order and once each", () => {
    expect(getGroupDevices(records, zone.id)).toEqual([whiteLight, colorLight]);
  });

  it('omits devices that are being removed', () => {
    expect(getTargetDevices(records, { kind: 'network' })).toEqual([colorLight, whiteLight]);
  });

  it("lists a device's groups before its zones", () => {
    expect(getDeviceGroups(records, whiteLight.id)).toEqual([porch, front, zone]);
  });

  it('lists a zone once for a device in two of its groups', () => {
    expect(getGroupMemberships(records, zone.id)).toEqual([
      [front, zone],
      [porch, front, zone],
    ]);
  });

  it("keeps the identity of a group's devices when another group changes", () => {
    const groups = { ...records.groups, [porch.id]: { ...porch, deviceIds: [] } };

    expect(getGroupDevices({ ...records, groups }, front.id)).toBe(
      getGroupDevices(records, front.id),
    );
  });

  it("updates a zone's devices when one of its groups changes", () => {
    const groups = { ...records.groups, [front.id]: { ...front, deviceIds: [] } };
    getGroupDevices(records, zone.id);

    expect(getGroupDevices({ ...records, groups }, zone.id)).toEqual([whiteLight]);
  });

  it('has a capability if any device has it', () => {
    expect(getGroupCapabilities([colorLight, whiteLight]).rgb).toBe(true);
    expect(getGroupCapabilities([whiteLight, fan]).rgb).toBe(false);
  });
});

describe('light state', () => {
  const deriveState = (devices, states) =>
    deriveGroupState(devices, (deviceId) => {
      const index = devices.findIndex(({ id }) => id === deviceId);
      return { state: buildLightState(states[index]), changedAt: index, isManual: true };
    });

  it('is clamped to its ranges', () => {
    expect(applyLightStateChange(buildLightState(), { kelvin: 900, brightness: 0 })).toMatchObject({
      kelvin: 1800,
      brightness: 1,
    });
  });

  it.each([
    [{ on: true }, { on: false }, true],
    [{ mode: 'white' }, { mode: 'color' }, true],
    [{ mode: 'white', kelvin: 2700 }, { mode: 'white', kelvin: 4000 }, true],
    [{ mode: 'color', r: 0 }, { mode: 'color', r: 9 }, true],
    [{ mode: 'effect', effectId: 'first' }, { mode: 'effect', effectId: 'second' }, true],
    [{ brightness: 10 }, { brightness: 90 }, false],
    [{ mode: 'white', r: 0 }, { mode: 'white', r: 9 }, false],
    [{ on: false, mode: 'white' }, { on: false, mode: 'color' }, false],
  ])('%j beside %j is mixed: %s', (first, second, expected) => {
    const getDisplayedState = (deviceId) => ({
      state: buildLightState({ on: true, ...(deviceId === colorLight.id ? first : second) }),
    });

    expect(hasMixedStates([colorLight, whiteLight], getDisplayedState)).toBe(expected);
  });

  it('of a group is that of the last changed light that is on', () => {
    expect(
      deriveState([colorLight, whiteLight], [{ brightness: 10 }, { brightness: 20 }]).brightness,
    ).toBe(20);
    expect(
      deriveState([colorLight, whiteLight], [{ brightness: 10 }, { on: false }]),
    ).toMatchObject({ on: true, brightness: 10 });
  });

  it('of a group takes only the speed from its fan', () => {
    expect(deriveState([colorLight, fan], [{ brightness: 10 }, { fanSpeed: 70 }])).toMatchObject({
      brightness: 10,
      fanSpeed: 70,
    });
  });
});

it.each([
  ['applied', [0xc003, 0xc001, ALL_LIGHTS_ADDRESS], []],
  ['applied', [0xc003, 0xc001], [ALL_LIGHTS_ADDRESS]],
  ['waiting', [0xc003, ALL_LIGHTS_ADDRESS], []],
  ['waiting', [0xc002, 0xc003, 0xc001, ALL_LIGHTS_ADDRESS], []],
  ['subscriptionListFull', [0xc003], [0xc001, ALL_LIGHTS_ADDRESS]],
])(
  'reports %s for subscriptions %j and rejections %j',
  (syncStatus, groupAddresses, rejectedGroupAddresses) => {
    const configurations = [
      buildConfiguration({ id: colorLight.id, groupAddresses, rejectedGroupAddresses }),
    ];
    expect(getDeviceSyncStatus(buildRecords({ ...lists, configurations }), colorLight.id)).toBe(
      syncStatus,
    );
  },
);

describe('names', () => {
  it('sort by numeric value, ignoring case and accents', () => {
    const items = ['light 10', 'Fence', 'Light 2', 'Étage'].map((name) => ({ name }));
    expect(sortByName(items).map(({ name }) => name)).toEqual([
      'Étage',
      'Fence',
      'Light 2',
      'light 10',
    ]);
  });

  it('are numbered after the highest existing number', () => {
    expect(
      createNumberedNames(' Roofline ', 2, ['roofline 3', 'Roofline East', 'Porch 9']),
    ).toEqual(['Roofline 4', 'Roofline 5']);
  });

  it('stay within the length limit when numbered', () => {
    expect(createNumberedNames('x'.repeat(80), 1, [])[0].length).toBeLessThanOrEqual(80);
  });
});
