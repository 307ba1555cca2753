import type {
  CommandTarget,
  Device,
  LightState,
  LightStateChange,
  NetworkRecords,
  SetStateCommand,
} from '@eavelight/api';
import {
  applyLightStateChange,
  DEFAULT_LIGHT_STATE,
  deriveGroupState,
  type DisplayedState,
  getChangedFields,
  getGroupDevices,
  getMemberGroups,
  getTargetDevices,
  getTargetKey,
  getUngroupedDevices,
  groupBy,
  memoizeByIdentities,
  memoizeByIdentity,
} from '@eavelight/core';

import { type ControlledKind, splitByKind } from './addressing';

export type GetDisplayedState = (deviceId: string) => DisplayedState | undefined;

/** `power` leaves each device's other fields as they are; `state` replaces them. */
export type StateOperation =
  | { kind: 'power'; devices: readonly Device[]; change: { on: boolean } }
  | { kind: 'state'; devices: readonly Device[]; change: LightState };

/** Resending differing states can take a message for each device. */
const MAX_RESENT_DEVICE_COUNT = 50;

const getStateKey = memoizeByIdentity((state: LightState) =>
  JSON.stringify(applyLightStateChange(state, {})),
);

export function partitionByState(
  devices: readonly Device[],
  getDisplayedState: GetDisplayedState,
): { state: LightState; devices: Device[] }[] {
  const partitions = groupBy(devices, ({ id }) =>
    getStateKey(getDisplayedState(id)?.state ?? DEFAULT_LIGHT_STATE),
  );
  return [...partitions.values()].map((members) => ({
    devices: members,
    state: deriveGroupState(members.slice(0, 1), getDisplayedState),
  }));
}

/** `partitionByState`, with all devices that are off in one partition. */
export function partitionByOutput(
  devices: readonly Device[],
  getDisplayedState: GetDisplayedState,
): ReturnType<typeof partitionByState> {
  return partitionByState(devices, (deviceId) => {
    const displayed = getDisplayedState(deviceId);
    return displayed?.state.on ? displayed : undefined;
  });
}

/** The parts of `target` with a state of their own, largest first so that subgroups prevail. */
export function getSubtargets(records: NetworkRecords, target: CommandTarget): CommandTarget[] {
  if (target.kind === 'device') return [target];
  const group = target.kind === 'group' ? records.groups[target.id] : undefined;
  const groups = group
    ? getMemberGroups(records, group)
    : Object.values(records.groups).filter(({ kind }) => kind === 'group');
  const getSize = ({ id }: { id: string }): number => getGroupDevices(records, id).length;
  const ungroupedDevices = target.kind === 'network' ? getUngroupedDevices(records) : [];
  return [
    ...groups
      .sort((first, second) => getSize(second) - getSize(first))
      .map(({ id }): CommandTarget => ({ kind: 'group', id })),
    ...ungroupedDevices.map(({ id }): CommandTarget => ({ kind: 'device', id })),
  ];
}

const getSubtargetDevicesCache = memoizeByIdentities(
  (_devices: NetworkRecords['devices'], _groups: NetworkRecords['groups']) =>
    new Map<string, (readonly Device[])[]>(),
);

function getSubtargetDevices(
  records: NetworkRecords,
  target: CommandTarget,
): (readonly Device[])[] {
  const cache = getSubtargetDevicesCache(records.devices, records.groups);
  const deviceLists =
    cache.get(getTargetKey(target)) ??
    getSubtargets(records, target).map((subtarget) => getTargetDevices(records, subtarget));
  cache.set(getTargetKey(target), deviceLists);
  return deviceLists;
}

/** Resends the displayed states, which can differ from the last output, as after a preview. */
function planPowerOn(
  devices: readonly Device[],
  getDisplayedState: GetDisplayedState,
): StateOperation[] {
  const partitionsByKind = Object.values(splitByKind(devices)).map((members) =>
    partitionByState(members, getDisplayedState),
  );
  const operations = partitionsByKind.flat().map((partition) => ({
    kind: 'state' as const,
    devices: partition.devices,
    change: { ...partition.state, on: true },
  }));
  const isUniform = partitionsByKind.every((partitions) => partitions.length <= 1);
  if (isUniform || devices.length <= MAX_RESENT_DEVICE_COUNT) return operations;
  // Generic OnOff restores each device's own last output, but does not restart an effect.
  return [
    { kind: 'power', devices, change: { on: true } },
    ...operations.filter(({ change }) => change.mode === 'effect'),
  ];
}

/** A single list keeps its identity, by which its addresses are cached. */
function uniteDevices([first = [], ...others]: (readonly Device[])[]): readonly Device[] {
  return others.length === 0 ? first : [...new Set(first.concat(...others))];
}

/** Applies `change` to the own state of each device list that is on, or of all if none is. */
function planDeviceLists(
  deviceLists: (readonly Device[])[],
  change: LightStateChange,
  getDisplayedState: GetDisplayedState,
): StateOperation[] {
  const units = deviceLists
    .filter((devices) => devices.length > 0)
    .map((devices) => ({ devices, state: deriveGroupState(devices, getDisplayedState) }));
  const changesAll = change.on === true || units.every(({ state }) => !state.on);
  const changedUnits = units
    .filter(({ state }) => changesAll || state.on)
    .map(({ devices, state }) => ({
      devices,
      state: applyLightStateChange(state, { ...change, on: true }),
    }));
  return [...groupBy(changedUnits, ({ state }) => getStateKey(state)).values()].flatMap(
    (equalUnits) =>
      equalUnits.slice(0, 1).map(({ state }) => ({
        kind: 'state' as const,
        devices: uniteDevices(equalUnits.map(({ devices }) => devices)),
        change: state,
      })),
  );
}

function getSettingFields(change: LightStateChange): (keyof LightState)[] {
  return getChangedFields(change).filter((field) => field !== 'on');
}

/** Power applies to all devices. A color leaves fans alone, and a fan speed leaves lights alone. */
export function getAffectedKinds(change: LightStateChange): ControlledKind[] {
  const fields = getSettingFields(change);
  if (change.on === false || fields.length === 0) return ['light', 'fan'];
  return [...new Set(fields.map((field) => (field === 'fanSpeed' ? 'fan' : 'light')))];
}

/** Decides which devices of the target get which state. */
export function planStateChange(
  records: NetworkRecords,
  { target, change }: Pick<SetStateCommand, 'target' | 'change'>,
  getDisplayedState: GetDisplayedState,
): StateOperation[] {
  const devices = getTargetDevices(records, target);
  if (devices.length === 0) return [];
  const fields = getSettingFields(change);
  if (change.on === false) return [{ kind: 'power', devices, change: { ...change, on: false } }];
  if (fields.length === 0) return change.on ? planPowerOn(devices, getDisplayedState) : [];

  const isLevelChange = fields.every((field) => field === 'brightness' || field === 'fanSpeed');
  const deviceLists = isLevelChange ? getSubtargetDevices(records, target) : [devices];
  return getAffectedKinds(change).flatMap((kind) =>
    planDeviceLists(
      deviceLists.map((list) => splitByKind(list)[kind]),
      change,
      getDisplayedState,
    ),
  );
}
