import type { CommandTarget, EffectWrite, Scene } from '@eavelight/api';
import {
  createEffectChange,
  findSchedulesUsingScene,
  formatHexColor,
  getEffectDefinition,
  PREVIEW_EFFECT_ID,
} from '@eavelight/core';
import { getNameListValues } from '@eavelight/core/text';
import { useTranslation } from 'react-i18next';

import { confirmAction, promptForName, showToast } from '../../components';
import { useControlPath, useLightCommands } from '../../control';
import { useNetworkSync, useRecords, useSyncEngine } from '../../sync';
import { useEffectEdits } from '../effects/useEffectEdits';
import type { SceneDraft } from './sceneDraft';

interface SceneEdits {
  /** Resolves with whether `draft` was saved. Asks first if a schedule uses `replacedScene`. */
  saveScene: (draft: SceneDraft, replacedScene?: Scene) => Promise<boolean>;
  /** Keeps the name of `scene`, and always asks first. */
  overwriteScene: (scene: Scene, draft: SceneDraft) => Promise<void>;
  renameScene: (scene: Scene) => Promise<void>;
  deleteScene: (scene: Scene) => Promise<void>;
}

export function useSceneEdits(): SceneEdits {
  const { t } = useTranslation('scenes');
  const engine = useSyncEngine();
  const networkSync = useNetworkSync();
  const commands = useLightCommands();
  const controlPath = useControlPath();
  const { createEffectWrite } = useEffectEdits();
  const records = useRecords(({ groups, scenes, schedules }) => ({ groups, scenes, schedules }));

  function confirmChange(
    change: 'replacement' | 'deletion',
    { id, name }: Scene,
  ): Promise<boolean> {
    const schedules = findSchedulesUsingScene(records, id);
    const usage = schedules.length > 0 ? t(`${change}.usage`, getNameListValues(schedules)) : '';
    return confirmAction({
      title: t(`${change}.title`, { name }),
      message: `${t(`${change}.message`)} ${usage}`.trim(),
      confirmLabel: t(`${change}.confirm`),
    });
  }

  /** Lights that preview `effect` switch to its record, which makes the new scene the active one. */
  function commitPreview(groupId: string, effect: EffectWrite): void {
    const target: CommandTarget = { kind: 'group', id: groupId };
    const state = commands.getState(target);
    const change = createEffectChange(effect.id, effect);
    const isPreviewed =
      state.on &&
      state.effectId === PREVIEW_EFFECT_ID &&
      formatHexColor(state) === formatHexColor(change);
    if (isPreviewed && controlPath !== 'none')
      void commands.setState(target, change, { previewEffect: getEffectDefinition(effect) });
  }

  async function submitScene(
    { groupId, name, state, unsavedEffect }: SceneDraft,
    replacedScene?: Scene,
  ): Promise<boolean> {
    const effect = unsavedEffect && createEffectWrite({ ...unsavedEffect, name });
    if (effect === null) return false;
    const fields = {
      name,
      builtIn: false,
      randomized: effect !== undefined,
      ...(effect
        ? { effect, state: { ...state, ...createEffectChange(effect.id, effect) } }
        : { state }),
    };
    await networkSync.submitEdit(
      replacedScene
        ? { kind: 'updateScene', sceneId: replacedScene.id, changes: fields }
        : { kind: 'createScene', groupId, scene: { ...fields, id: engine.createId() } },
    );
    if (effect) commitPreview(groupId, effect);
    showToast({ message: t('saved', { name, groupName: records.groups[groupId]?.name ?? '' }) });
    return true;
  }

  return {
    async saveScene(draft, replacedScene) {
      const isScheduled =
        replacedScene && findSchedulesUsingScene(records, replacedScene.id).length > 0;
      if (isScheduled && !(await confirmChange('replacement', replacedScene))) return false;
      return submitScene(draft, replacedScene);
    },
    async overwriteScene(scene, draft) {
      if (await confirmChange('replacement', scene))
        await submitScene({ ...draft, name: scene.name }, scene);
    },
    async renameScene(scene) {
      const name = await promptForName({
        title: t('renameTitle'),
        label: t('name'),
        initialName: scene.name,
      });
      if (name !== null)
        await networkSync.submitEdit({ kind: 'updateScene', sceneId: scene.id, changes: { name } });
    },
    async deleteScene(scene) {
      if (await confirmChange('deletion', scene))
        await networkSync.submitEdit({ kind: 'deleteScene', sceneId: scene.id });
    },
  };
}
