import type { Device, Group, NetworkRecords } from '@eavelight/api';
import { splitByKind, type StatusStore } from '@eavelight/controller';
import { getDeviceGroups, groupByMembership } from '@eavelight/core';
import { uniqBy } from 'es-toolkit';

/** A shorter list is quicker to read whole. */
const MIN_REDUCED_DEVICE_COUNT = 200;

/**
 * Reduces a large target to one device for each combination of groups, kind and displayed state.
 * After a change in one group, the state of the whole site then costs one step for each group.
 * An instance is valid for one pair of device and group tables.
 */
export class RepresentativeDevices {
  private byMembership = new WeakMap<readonly Group[], Device[]>();
  private byTarget = new WeakMap<readonly Device[], Device[]>();

  constructor(
    readonly tables: Pick<NetworkRecords, 'devices' | 'groups'>,
    private readonly status: StatusStore,
  ) {}

  /** `targetDevices` is a result of `getTargetDevices`. */
  reduceDevices(targetDevices: readonly Device[]): readonly Device[] {
    if (targetDevices.length < MIN_REDUCED_DEVICE_COUNT) return targetDevices;
    const devices =
      this.byTarget.get(targetDevices) ??
      [...groupByMembership(this.tables, targetDevices)].flatMap(([groups, members]) =>
        this.reduceMembers(groups, members),
      );
    this.byTarget.set(targetDevices, devices);
    return devices;
  }

  invalidateDevices(deviceIds: readonly string[]): void {
    this.byTarget = new WeakMap();
    if (deviceIds.length >= MIN_REDUCED_DEVICE_COUNT) this.byMembership = new WeakMap();
    else for (const id of deviceIds) this.byMembership.delete(getDeviceGroups(this.tables, id));
  }

  private reduceMembers(groups: readonly Group[], members: readonly Device[]): Device[] {
    const devices =
      this.byMembership.get(groups) ??
      Object.values(splitByKind(members)).flatMap((devicesOfKind) =>
        uniqBy(devicesOfKind, ({ id }) => this.status.getDisplayedState(id)),
      );
    this.byMembership.set(groups, devices);
    return devices;
  }
}
