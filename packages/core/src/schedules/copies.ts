import type {
  EffectWrite,
  NetworkRecords,
  Schedule,
  ScheduleAction,
  ScheduleWrite,
} from '@eavelight/api';
import { difference, sortBy } from 'es-toolkit';

import { planEffectCopy } from '../effects';
import { hasCoordinates } from '../location';
import { LIMITS } from '../records';
import { getRetainedSchedules, resolveAction } from './actions';
import type { ShortcutOptions } from './builders';
import { usesSun } from './evaluator';
import { getEditableFields, getScheduleUpdate } from './form';

export interface ScheduleCopyPlan {
  /** To save before `schedules`, which name them. */
  effects: EffectWrite[];
  schedules: ScheduleWrite[];
  /** Why the destination cannot take the copies. */
  error: 'needsLocation' | 'scheduleLimit' | null;
}

function getCoveredGroupIds(destination: NetworkRecords, copy: ScheduleWrite): string[] {
  return Object.values(destination.schedules)
    .filter(({ name, isRemovalPending }) => name === copy.name && !isRemovalPending)
    .filter((other) =>
      Object.keys(getScheduleUpdate(other, copy)).every((field) => field === 'groupIds'),
    )
    .flatMap(({ groupIds }) => groupIds);
}

function getCopyError(
  destination: NetworkRecords,
  copies: readonly ScheduleWrite[],
): ScheduleCopyPlan['error'] {
  if (copies.some(usesSun) && !hasCoordinates(destination.network)) return 'needsLocation';
  const scheduleCount = getRetainedSchedules(destination).length + copies.length;
  return scheduleCount > LIMITS.scheduleCount ? 'scheduleLimit' : null;
}

/**
 * Copies `schedules` of `source` to `options.groupIds` of `destination`, in their order of creation
 * so that ties resolve as before. Groups that already have an identical schedule are skipped. In
 * another network, a scene becomes its light state.
 */
export function planScheduleCopies(
  source: NetworkRecords,
  schedules: readonly Schedule[],
  destination: NetworkRecords,
  options: ShortcutOptions,
): ScheduleCopyPlan {
  const effects: EffectWrite[] = [];

  function copyAction(action: ScheduleAction): ScheduleAction {
    if (source.network.id === destination.network.id) return action;
    const { state, effect } = resolveAction(source, action);
    if (!effect)
      return state.mode === 'effect' ? { ...state, mode: 'color', effectId: null } : state;
    const { effectId, newEffects } = planEffectCopy(
      effect,
      [...Object.values(destination.effects), ...effects],
      options,
    );
    effects.push(...newEffects);
    return { ...state, effectId };
  }

  const copies = sortBy(schedules, [({ createdAt }) => Date.parse(createdAt)]).flatMap(
    (schedule, index) => {
      const copy = {
        ...getEditableFields(schedule),
        id: options.createId(),
        createdAt: new Date(options.now + index).toISOString(),
        action: copyAction(schedule.action),
      };
      const groupIds = difference(options.groupIds, getCoveredGroupIds(destination, copy));
      return groupIds.length > 0 ? { ...copy, groupIds } : [];
    },
  );
  return { effects, schedules: copies, error: getCopyError(destination, copies) };
}
