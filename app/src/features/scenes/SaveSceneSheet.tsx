import {
  findEffect,
  getGroupScenes,
  getLightStatePalette,
  MAX_SCENES_PER_GROUP,
} from '@eavelight/core';
import { getNameError } from '@eavelight/core/text';
import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  GradientSwatch,
  runWithErrorToast,
  Sheet,
  Text,
  TextField,
  TileGrid,
} from '../../components';
import { useRecords } from '../../sync';
import type { SceneDraft } from './sceneDraft';
import { SceneTile } from './SceneTile';
import { useSceneEdits } from './useSceneEdits';

interface SaveSceneSheetProps {
  /** The form's initial values. Change the component's key to show another draft. */
  draft: SceneDraft;
  /** True when the server has refused the scene, which can precede the fifth scene's download. */
  isLimitReported?: boolean;
  isOpen: boolean;
  onClose: () => void;
}

export function SaveSceneSheet({
  draft,
  isLimitReported = false,
  isOpen,
  onClose,
}: SaveSceneSheetProps): ReactElement {
  const { t } = useTranslation(['scenes', 'common']);
  const { saveScene } = useSceneEdits();
  const scenes = useRecords((records) => getGroupScenes(records.scenes, draft.groupId));
  const savedEffect = useRecords(({ effects }) => findEffect(draft.state.effectId, effects));
  const { control, handleSubmit, formState } = useForm({ defaultValues: { name: draft.name } });
  const [replacedSceneId, setReplacedSceneId] = useState<string>();

  // Saving the fifth scene must not show the prompt while the sheet closes.
  const [isFull, setIsFull] = useState(false);
  const isAtLimit = isLimitReported || scenes.length >= MAX_SCENES_PER_GROUP;
  if (isOpen && !formState.isSubmitting && isFull !== isAtLimit) setIsFull(isAtLimit);
  const replacedScene = isFull ? scenes.find(({ id }) => id === replacedSceneId) : undefined;
  const replaceLabel = replacedScene
    ? t('replace', { name: replacedScene.name })
    : t('chooseReplaced');

  async function submitScene({ name }: { name: string }): Promise<void> {
    if (await saveScene({ ...draft, name: name.trim() }, replacedScene)) onClose();
  }

  return (
    <Sheet
      title={t('saveAs')}
      isOpen={isOpen}
      onClose={onClose}
      closesOnBackdropPress={!formState.isDirty && !isLimitReported}
      footer={
        <>
          <Button
            label={isFull ? replaceLabel : t('save')}
            isDisabled={isFull && !replacedScene}
            isLoading={formState.isSubmitting}
            onPress={() => runWithErrorToast(handleSubmit(submitScene))}
          />
          {isFull && <Button variant="secondary" label={t('common:cancel')} onPress={onClose} />}
        </>
      }
    >
      <View className="flex-row items-start gap-3">
        <GradientSwatch
          size={54}
          colors={draft.unsavedEffect?.colors ?? getLightStatePalette(draft.state, savedEffect)}
        />
        <Controller
          control={control}
          name="name"
          rules={{ validate: getNameError }}
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label={t('name')}
              autoCapitalize="words"
              enterKeyHint="done"
              selectTextOnFocus
              value={field.value}
              error={fieldState.error?.message}
              onChangeText={field.onChange}
              className="flex-1"
            />
          )}
        />
      </View>
      {isFull && (
        <>
          <Text aria-live="polite">{t('limitPrompt')}</Text>
          <TileGrid columnCount={MAX_SCENES_PER_GROUP}>
            {scenes.map((scene) => (
              <SceneTile
                key={scene.id}
                scene={scene}
                isActive={scene === replacedScene}
                onPress={() => setReplacedSceneId(scene.id)}
              />
            ))}
          </TileGrid>
        </>
      )}
    </Sheet>
  );
}
