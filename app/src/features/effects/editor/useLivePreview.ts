import type { Command, EffectDefinition, EffectWrite } from '@eavelight/api';
import {
  createEffectChange,
  getEffectDefinition,
  getGroupTarget,
  PREVIEW_EFFECT_ID,
} from '@eavelight/core';
import { useEffect, useRef, useState } from 'react';

import { useLightCommands } from '../../../control';
import { attachUnsavedEffects } from '../unsavedEffects';

/** Each update sends the whole effect, so updates wait for a pause in editing. */
const PREVIEW_DEBOUNCE_MS = 350;

interface LivePreview {
  isEnabled: boolean;
  setIsEnabled: (isEnabled: boolean) => void;
  /** Replaces a running preview with the saved `effect`, which then stays on the lights. */
  commitPreview: (effect: EffectWrite) => void;
}

/** Plays `effect` on the real lights while enabled, and restores their state afterwards. */
export function useLivePreview(groupId: string | null, effect: EffectDefinition): LivePreview {
  const commands = useLightCommands();
  const [isEnabled, setIsEnabled] = useState(false);
  /** Null while the lights do not show the preview. */
  const restoreCommandsRef = useRef<Command[]>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    if (!isEnabled) return;
    timerRef.current = setTimeout(() => {
      const target = getGroupTarget(groupId);
      restoreCommandsRef.current ??= attachUnsavedEffects(commands.captureState(target));
      void commands.setState(target, createEffectChange(PREVIEW_EFFECT_ID, effect), {
        previewEffect: effect,
      });
    }, PREVIEW_DEBOUNCE_MS);
    return () => clearTimeout(timerRef.current);
  }, [commands, effect, groupId, isEnabled]);

  useEffect(() => {
    if (!isEnabled) return;
    return () => {
      if (restoreCommandsRef.current) void commands.sendCommands(restoreCommandsRef.current);
      restoreCommandsRef.current = null;
    };
  }, [commands, isEnabled]);

  function commitPreview(savedEffect: EffectWrite): void {
    if (!isEnabled) return;
    clearTimeout(timerRef.current);
    restoreCommandsRef.current = null;
    // A gateway may not have pulled the record yet, so the command carries the definition.
    void commands.setState(
      getGroupTarget(groupId),
      createEffectChange(savedEffect.id, savedEffect),
      {
        previewEffect: getEffectDefinition(savedEffect),
      },
    );
  }

  return { isEnabled, setIsEnabled, commitPreview };
}
