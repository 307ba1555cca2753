import {
  createEffectChange,
  createRandomEffect,
  getGroupTarget,
  PREVIEW_EFFECT_ID,
  suggestEffectName,
} from '@eavelight/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  FieldRow,
  LedRow,
  playSelectionHaptic,
  promptForName,
  runWithErrorToast,
  SectionCard,
} from '../../components';
import { useControlPath, useLightCommands } from '../../control';
import { useSaveSceneSheet } from '../scenes/useSaveSceneSheet';
import { EFFECT_PREVIEW_STATE, registerUnsavedEffect } from './unsavedEffects';
import { useEffectEdits } from './useEffectEdits';

interface RandomizeCardProps {
  groupId: string | null;
  isVisible: boolean;
}

export function RandomizeCard({ groupId, isVisible }: RandomizeCardProps): ReactElement {
  const { t } = useTranslation(['effects', 'common']);
  const commands = useLightCommands();
  const controlPath = useControlPath();
  const { saveEffect } = useEffectEdits();
  const { sheet, openSheet } = useSaveSceneSheet();
  const [effect, setEffect] = useState(() => createRandomEffect(null));
  const target = getGroupTarget(groupId);

  function generateNextEffect(): void {
    const previewEffect = createRandomEffect(effect);
    playSelectionHaptic();
    setEffect(previewEffect);
    if (controlPath === 'none') return;
    registerUnsavedEffect(previewEffect);
    void commands.setState(target, createEffectChange(PREVIEW_EFFECT_ID, previewEffect), {
      previewEffect,
    });
  }

  /** Scenes belong to a group, so for all lights the result is saved as an effect. */
  async function saveResult(): Promise<void> {
    const initialName = suggestEffectName(effect);
    if (groupId !== null) {
      openSheet({
        groupId,
        name: initialName,
        state: commands.getState(target),
        unsavedEffect: effect,
      });
      return;
    }
    const name = await promptForName({ title: t('randomize.saveTitle'), initialName });
    if (name !== null) await saveEffect({ ...effect, name });
  }

  return (
    <>
      <SectionCard
        icon="dice"
        title={t('randomize.title')}
        detail={t('randomize.detail', {
          pattern: t(`patterns.${effect.pattern}`),
          speed: effect.speed,
        })}
      >
        <View
          accessible
          role="img"
          aria-label={t('randomize.palette', { colors: effect.colors.join(', ') })}
        >
          <LedRow state={EFFECT_PREVIEW_STATE} effect={effect} isAnimated={isVisible} />
        </View>
        <FieldRow>
          <Button
            isCompact
            variant="secondary"
            icon="shuffle"
            label={t('randomize.action')}
            onPress={generateNextEffect}
          />
          <Button
            isCompact
            icon="bookmark"
            label={t('common:save')}
            onPress={() => runWithErrorToast(saveResult)}
          />
        </FieldRow>
      </SectionCard>
      {sheet}
    </>
  );
}
