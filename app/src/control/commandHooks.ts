import type {
  Command,
  CommandTarget,
  LightState,
  LightStateChange,
  SetStateCommand,
} from '@eavelight/api';
import { getRestoreCommands } from '@eavelight/controller';
import { DEFAULT_LIGHT_STATE } from '@eavelight/core';
import { useMemo } from 'react';

import type { UnsentCommand } from './commandRouter';
import { useNetworkControl } from './ControlProvider';
import type { NetworkControl } from './networkControl';
import { useSnapshot } from './useSnapshot';

export type SetStateOptions = Partial<Pick<SetStateCommand, 'isFinal' | 'previewEffect'>>;

/** The promises resolve with whether the commands were sent, and never reject. */
export interface LightCommands {
  /** During a drag, call it for every event with `isFinal` false, and then once with true. */
  setState: (
    target: CommandTarget,
    change: LightStateChange,
    options?: SetStateOptions,
  ) => Promise<boolean>;
  blink: (deviceId: string) => Promise<boolean>;
  resumeSchedule: (target: CommandTarget) => Promise<boolean>;
  sendCommands: (commands: readonly Command[]) => Promise<boolean>;
  getState: (target: CommandTarget) => LightState;
  /** The commands that restore the present state of `target`. */
  captureState: (target: CommandTarget) => Command[];
}

function createLightCommands(control: NetworkControl | null): LightCommands {
  const sendCommands: LightCommands['sendCommands'] = (commands) =>
    control?.router.sendCommands(commands) ?? Promise.resolve(false);
  return {
    sendCommands,
    setState: (target, change, { isFinal = true, previewEffect } = {}) =>
      sendCommands([{ kind: 'setState', target, change, isFinal, previewEffect }]),
    blink: (deviceId) => sendCommands([{ kind: 'blink', deviceId }]),
    resumeSchedule: (target) => sendCommands([{ kind: 'resumeSchedule', target }]),
    getState: (target) => control?.targetStatus.getLightState(target) ?? DEFAULT_LIGHT_STATE,
    captureState: (target) =>
      control
        ? getRestoreCommands(
            control.host.getRecords(),
            target,
            control.controller.status.getDisplayedState,
          )
        : [],
  };
}

export function useLightCommands(): LightCommands {
  const control = useNetworkControl();
  return useMemo(() => createLightCommands(control), [control]);
}

/** The user's last command that could not be sent. Only its `retry` sends it. */
export function useUnsentCommand(): UnsentCommand | null {
  const store = useNetworkControl()?.router.unsentCommand;
  return useSnapshot(store, () => store?.getState() ?? null);
}
