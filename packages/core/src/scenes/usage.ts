import type { NetworkRecords, Scene, Schedule } from '@eavelight/api';

type UsageRecords = Pick<NetworkRecords, 'scenes' | 'schedules'>;

export function findSchedulesUsingScene({ schedules }: UsageRecords, sceneId: string): Schedule[] {
  return Object.values(schedules).filter(
    ({ action, isRemovalPending }) =>
      !isRemovalPending && 'sceneId' in action && action.sceneId === sceneId,
  );
}

/** Includes the schedules that play the effect through a scene. */
export function findSchedulesUsingEffect(
  { scenes, schedules }: UsageRecords,
  effectId: string,
): Schedule[] {
  return Object.values(schedules).filter(({ action, isRemovalPending }) => {
    const state = 'sceneId' in action ? scenes[action.sceneId]?.state : action;
    return !isRemovalPending && state?.effectId === effectId;
  });
}

export function findScenesUsingEffect({ scenes }: UsageRecords, effectId: string): Scene[] {
  return Object.values(scenes).filter(({ state }) => state.effectId === effectId);
}
