import type { CommandTarget, Device, LightState } from '@eavelight/api';
import type { ControlledKind } from '@eavelight/controller';
import { DEFAULT_LIGHT_STATE } from '@eavelight/core';

import { useNetworkControl } from './ControlProvider';
import type { GetDeviceState, TargetStatus } from './targetStatus';
import { useSnapshot } from './useSnapshot';

const getRecordedState: GetDeviceState = ({ state }) => state;

function useTargetStatus<Value>(
  select: (targetStatus: TargetStatus) => Value,
  initialValue: Value,
): Value {
  const targetStatus = useNetworkControl()?.targetStatus;
  return useSnapshot(targetStatus, () => (targetStatus ? select(targetStatus) : initialValue));
}

/** Includes a command that is still being sent. `deviceKind` limits it to the lights or the fans. */
export function useLightState(target: CommandTarget, deviceKind?: ControlledKind): LightState {
  return useTargetStatus((status) => status.getLightState(target, deviceKind), DEFAULT_LIGHT_STATE);
}

export function useHasMixedLights(target: CommandTarget): boolean {
  return useTargetStatus((status) => status.hasMixedLights(target), false);
}

export function useHasManualChange(target: CommandTarget): boolean {
  return useTargetStatus((status) => status.hasManualChange(target), false);
}

/** Counts offline and failed devices. */
export function useOfflineDeviceCount(target: CommandTarget): number {
  return useTargetStatus((status) => status.getOfflineDeviceCount(target), 0);
}

/** For lists and filters. The function's identity changes with the health of any device. */
export function useGetDeviceState(): GetDeviceState {
  return useTargetStatus((status) => status.getDeviceState, getRecordedState);
}

export function useDeviceHealth(device: Device): Pick<Device, 'state' | 'lastSeenAt'> {
  const status = useNetworkControl()?.controller.status;
  const health = useSnapshot(status, () => status?.getHealth(device.id));
  return {
    state: health?.state ?? device.state,
    lastSeenAt:
      health?.state === 'online' ? new Date(health.observedAt).toISOString() : device.lastSeenAt,
  };
}
