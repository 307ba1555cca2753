import type { Effect, EffectWrite } from '@eavelight/api';
import {
  findScenesUsingEffect,
  findSchedulesUsingEffect,
  getEffectDefinition,
  LIMITS,
} from '@eavelight/core';
import { getNameListValues } from '@eavelight/core/text';
import { useTranslation } from 'react-i18next';

import { confirmAction, showToast } from '../../components';
import { useNetworkSync, useRecords, useSyncEngine } from '../../sync';
import type { NamedEffect } from './unsavedEffects';

interface EffectEdits {
  /** The next version of `effectId`, or a new effect. At the limit it shows why and returns null. */
  createEffectWrite: (effect: NamedEffect, effectId?: string) => EffectWrite | null;
  /** Resolves with null if nothing was saved. */
  saveEffect: (effect: NamedEffect, effectId?: string) => Promise<EffectWrite | null>;
  /** Resolves with whether the user confirmed. */
  deleteEffect: (effect: Effect) => Promise<boolean>;
}

export function useEffectEdits(): EffectEdits {
  const { t } = useTranslation('effects');
  const engine = useSyncEngine();
  const networkSync = useNetworkSync();
  const records = useRecords(({ effects, scenes, schedules }) => ({ effects, scenes, schedules }));

  function createEffectWrite(effect: NamedEffect, effectId?: string): EffectWrite | null {
    // An effect that someone deleted during the edit is saved as a new one.
    const current = effectId === undefined ? undefined : records.effects[effectId];
    if (!current && Object.keys(records.effects).length >= LIMITS.effectCount) {
      showToast({ tone: 'danger', message: t('limitReached', { count: LIMITS.effectCount }) });
      return null;
    }
    return {
      ...getEffectDefinition(effect),
      id: current?.id ?? engine.createId(),
      name: effect.name.trim(),
      version: (current?.version ?? 0) + 1,
      updatedAt: new Date().toISOString(),
    };
  }

  async function confirmScheduleChange(effectId: string): Promise<boolean> {
    const schedules = findSchedulesUsingEffect(records, effectId);
    if (schedules.length === 0) return true;
    return confirmAction({
      title: t('editor.scheduledTitle'),
      message: t('editor.scheduledMessage', getNameListValues(schedules)),
      confirmLabel: t('editor.saveChanges'),
      isDestructive: false,
    });
  }

  async function saveEffect(
    namedEffect: NamedEffect,
    effectId?: string,
  ): Promise<EffectWrite | null> {
    const effect = createEffectWrite(namedEffect, effectId);
    if (!effect || !(await confirmScheduleChange(effect.id))) return null;
    await networkSync.submitEdit({ kind: 'saveEffect', effect });
    showToast({ message: t('saved', { name: effect.name }) });
    return effect;
  }

  async function deleteEffect({ id, name }: Effect): Promise<boolean> {
    const schedules = findSchedulesUsingEffect(records, id);
    const scenes = findScenesUsingEffect(records, id);
    const sentences = [
      t('deletion.message'),
      schedules.length > 0 && t('deletion.scheduleUsage', getNameListValues(schedules)),
      scenes.length > 0 && t('deletion.sceneUsage', getNameListValues(scenes)),
    ];
    const isConfirmed = await confirmAction({
      title: t('deletion.title', { name }),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('deletion.label'),
    });
    if (isConfirmed) await networkSync.submitEdit({ kind: 'deleteEffect', effectId: id });
    return isConfirmed;
  }

  return { createEffectWrite, saveEffect, deleteEffect };
}
