import type { Device, LightState } from '@eavelight/api';
import { delay, throwIfAborted } from '@eavelight/mesh';

import { hasColor, hasTemperature } from '../../commands/stateMessages';
import type { Session } from '../requestFromDevice';

/** A light acknowledges a Set before its `delay` field has elapsed, and only then changes. */
export const SET_COMPLETION_MS = 100;
const COMMAND_PAUSE_MS = 5_000;

/**
 * Sends `state` for a Scene Store, without changing the displayed state. Returns the lights that may
 * have kept an old color behind a white `state`, which reading their temperature does not reveal.
 */
export async function showScene(
  { context, signal }: Session,
  devices: readonly Device[],
  state: LightState,
): Promise<Device[]> {
  throwIfAborted(signal);
  // A scene holds color and temperature but no mode, so a white one must not keep an old color.
  const needsDesaturation =
    state.mode === 'white' && devices.some((each) => hasColor(each) && hasTemperature(each));
  const saturatedLights = needsDesaturation
    ? await context.sendState(devices, { ...state, mode: 'color', r: 255, g: 255, b: 255 })
    : [];
  await context.sendState(devices, state);
  return saturatedLights;
}

/** Returns a predicate: whether the displayed state of any of `devices` has changed since this call. */
export function watchDisplayedStates(
  { context: { status } }: Session,
  devices: readonly Device[],
): () => boolean {
  const initialStates = devices.map(({ id }) => status.getDisplayedState(id));
  return () =>
    devices.some(({ id }, index) => status.getDisplayedState(id) !== initialStates[index]);
}

/** Shows the user's commands, and resolves once they pause. */
export async function yieldToCommands(session: Session, devices: readonly Device[]): Promise<void> {
  await session.context.restoreStates(devices);
  for (;;) {
    const hasStateChanged = watchDisplayedStates(session, devices);
    await delay(COMMAND_PAUSE_MS, session.signal);
    if (!hasStateChanged()) return;
  }
}
