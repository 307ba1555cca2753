import type { CommandTarget, Device, LightState, NetworkRecords } from '@eavelight/api';
import { getDeviceGroups, getGroupDevices, getTargetDevices } from '../records';

/** A larger target is not split, because that could take one command per light. */
const MAX_SPLIT_LIGHT_COUNT = 50;

type MembershipRecords = Pick<NetworkRecords, 'devices' | 'groups'>;

/** Returns whole groups where possible, and single devices otherwise. */
function convertDevicesToTargets(
  devices: readonly Device[],
  records: MembershipRecords,
): CommandTarget[] {
  const remainingDevices = new Set(devices);
  const targets: CommandTarget[] = [];
  for (const device of devices) {
    if (!remainingDevices.has(device)) continue;
    const group = getDeviceGroups(records, device.id).find(({ id }) =>
      getGroupDevices(records, id).every((member) => remainingDevices.has(member)),
    );
    targets.push(group ? { kind: 'group', id: group.id } : { kind: 'device', id: device.id });
    for (const member of group ? getGroupDevices(records, group.id) : [device]) {
      remainingDevices.delete(member);
    }
  }
  return targets;
}

export function getTargetLights(target: CommandTarget, records: MembershipRecords): Device[] {
  return getTargetDevices(records, target).filter(({ kind }) => kind !== 'fan');
}

function hasFan(target: CommandTarget, records: MembershipRecords): boolean {
  return getTargetDevices(records, target).some(({ kind }) => kind === 'fan');
}

export function selectFanTargets(
  target: CommandTarget,
  records: MembershipRecords,
): CommandTarget[] {
  const devices = getTargetDevices(records, target);
  const fans = devices.filter(({ kind }) => kind === 'fan');
  const isFanGroup = target.kind === 'group' && fans.length > 0 && fans.length === devices.length;
  return isFanGroup ? [target] : convertDevicesToTargets(fans, records);
}

export function selectLightTargets(
  target: CommandTarget,
  records: MembershipRecords,
): CommandTarget[] {
  const lights = getTargetLights(target, records);
  return hasFan(target, records) && lights.length <= MAX_SPLIT_LIGHT_COUNT
    ? convertDevicesToTargets(lights, records)
    : [target];
}

/** Splits the lit lights of `target` by brightness, so that dimming never brightens one of them. */
export function splitByBrightness(
  target: CommandTarget,
  records: MembershipRecords,
  getState: (target: CommandTarget) => LightState,
): { target: CommandTarget; state: LightState }[] {
  const state = getState(target);
  const lights = getTargetLights(target, records);
  if (lights.length > MAX_SPLIT_LIGHT_COUNT) return [{ target, state }];
  const getLightState = ({ id }: Device): LightState => getState({ kind: 'device', id });
  const litLights = lights.filter((light) => getLightState(light).on);
  const levels = new Set(litLights.map((light) => getLightState(light).brightness));
  // `state.on` is also true when only a fan is on.
  const on = hasFan(target, records) ? litLights.length > 0 : state.on;
  if (levels.size <= 1) return [{ target, state: { ...state, on } }];
  return [...levels].flatMap((brightness) =>
    convertDevicesToTargets(
      litLights.filter((light) => getLightState(light).brightness === brightness),
      records,
    ).map((subtarget) => ({ target: subtarget, state: { ...state, brightness } })),
  );
}
