import type { RecordsDraft, SceneCreate, SceneUpdate } from '@eavelight/api';
import { getGroupScenes, LIMITS } from '@eavelight/core';
import { difference, intersection, range, union } from 'es-toolkit';

import { saveEffect } from './effectEdits';
import { updateSchedule } from './scheduleEdits';

/** Does nothing in a full group, where the server rejects the edit. */
export function createScene(
  draft: RecordsDraft,
  groupId: string,
  { effect, ...scene }: SceneCreate,
): void {
  const { groups, scenes } = draft.records;
  if (scene.id in scenes || !(groupId in groups)) return;
  const usedOrders = getGroupScenes(scenes, groupId).map(({ order }) => order);
  const [order] = difference(range(1, LIMITS.scenesPerGroup + 1), usedOrders);
  if (order === undefined) return;
  if (effect) saveEffect(draft, effect);
  draft.saveRecord('scenes', { ...scene, groupId, order });
}

export function updateScene(
  draft: RecordsDraft,
  sceneId: string,
  { effect, ...changes }: SceneUpdate,
): void {
  if (!(sceneId in draft.records.scenes)) return;
  if (effect) saveEffect(draft, effect);
  draft.updateRecord('scenes', sceneId, changes);
}

/** Scenes that `sceneIds` omits follow those that it lists. */
export function reorderScenes(draft: RecordsDraft, groupId: string, sceneIds: string[]): void {
  const currentIds = getGroupScenes(draft.records.scenes, groupId).map(({ id }) => id);
  union(intersection(sceneIds, currentIds), currentIds).forEach((id, index) =>
    draft.updateRecord('scenes', id, { order: index + 1 }),
  );
}

/** Schedules that recall the scene keep its state as their action. */
export function deleteScene(draft: RecordsDraft, sceneId: string): void {
  const scene = draft.records.scenes[sceneId];
  if (!scene) return;
  for (const { id, action } of Object.values(draft.records.schedules)) {
    if ('sceneId' in action && action.sceneId === sceneId) {
      updateSchedule(draft, id, { action: scene.state });
    }
  }
  draft.deleteRecord('scenes', sceneId);
}
