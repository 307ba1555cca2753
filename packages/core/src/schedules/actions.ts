import type {
  Effect,
  LightState,
  NetworkRecords,
  Scene,
  Schedule,
  ScheduleAction,
} from '@eavelight/api';

import { findEffect } from '../effects';
import { DEFAULT_LIGHT_STATE } from '../records';

export type ScheduleActionKind = 'scene' | 'effect' | 'color' | 'white' | 'off';

export interface ResolvedAction {
  actionKind: ScheduleActionKind;
  state: LightState;
  scene: Scene | null;
  /** Not null exactly when `state` is on and in effect mode. */
  effect: Effect | null;
}

type ActionRecords = Pick<NetworkRecords, 'scenes' | 'effects'>;

function resolveState(records: ActionRecords, state: LightState): ResolvedAction {
  if (!state.on) return { actionKind: 'off', state, scene: null, effect: null };
  const effect = state.mode === 'effect' ? findEffect(state.effectId, records.effects) : null;
  if (state.mode === 'effect' && !effect) {
    return resolveState(records, { ...state, mode: 'color', effectId: null });
  }
  return { actionKind: state.mode, state, scene: null, effect };
}

/** Always gives a usable state: a missing scene is white, and a missing effect the state's color. */
export function resolveAction(records: ActionRecords, action: ScheduleAction): ResolvedAction {
  if (!('sceneId' in action)) return resolveState(records, action);
  const scene = records.scenes[action.sceneId];
  if (!scene) return resolveState(records, { ...DEFAULT_LIGHT_STATE, on: true });
  return { ...resolveState(records, scene.state), actionKind: 'scene', scene };
}

/** Equal for actions that look the same, and null for off. */
export function getAppearanceKey({
  state,
  effect,
}: Pick<ResolvedAction, 'state' | 'effect'>): string | null {
  if (!state.on) return null;
  const levels = [state.mode, state.brightness, state.fanSpeed];
  if (effect) {
    const { pattern, speed, direction, onPixelCount, offPixelCount, colors } = effect;
    return [...levels, pattern, speed, direction, onPixelCount, offPixelCount, ...colors].join();
  }
  return [
    ...levels,
    ...(state.mode === 'white' ? [state.kelvin] : [state.r, state.g, state.b]),
  ].join();
}

/** Omits the deleted schedules that await removal from the lights. They count toward no limit. */
export function getRetainedSchedules({ schedules }: Pick<NetworkRecords, 'schedules'>): Schedule[] {
  return Object.values(schedules).filter(({ isRemovalPending }) => !isRemovalPending);
}

export function getSchedulesUsingScene(
  records: Pick<NetworkRecords, 'schedules'>,
  sceneId: string,
): Schedule[] {
  return getRetainedSchedules(records).filter(
    ({ action }) => 'sceneId' in action && action.sceneId === sceneId,
  );
}

/** Includes schedules that use the effect through a scene. */
export function getSchedulesUsingEffect(
  records: ActionRecords & Pick<NetworkRecords, 'schedules'>,
  effectId: string,
): Schedule[] {
  return getRetainedSchedules(records).filter(
    ({ action }) => resolveAction(records, action).effect?.id === effectId,
  );
}
