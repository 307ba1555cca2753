import type { CommandTarget, NetworkRecords, SetStateCommand } from '@eavelight/api';
import { getTargetDevices } from '@eavelight/core';

import { type GetDisplayedState, getSubtargets, partitionByState } from './planStateChange';

/** The commands that return every device of `target` to its present state, for undo. */
export function getRestoreCommands(
  records: NetworkRecords,
  target: CommandTarget,
  getDisplayedState: GetDisplayedState,
): SetStateCommand[] {
  const getPartitions = (each: CommandTarget): ReturnType<typeof partitionByState> =>
    partitionByState(getTargetDevices(records, each), getDisplayedState).sort(
      (first, second) => second.devices.length - first.devices.length,
    );
  const subtargets = getPartitions(target).length > 1 ? getSubtargets(records, target) : [target];
  return subtargets.flatMap((subtarget) =>
    // The most common state goes to the whole subtarget, and the exceptions follow by device.
    getPartitions(subtarget).flatMap(({ state, devices }, index) =>
      (index === 0 ? [subtarget] : devices.map(({ id }) => ({ kind: 'device' as const, id }))).map(
        (each): SetStateCommand => ({
          kind: 'setState',
          target: each,
          change: state,
          isFinal: true,
        }),
      ),
    ),
  );
}
