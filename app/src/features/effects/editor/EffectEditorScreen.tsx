import type { Effect } from '@eavelight/api';
import { EFFECT_PATTERNS, findEffect, getEffectDefinition } from '@eavelight/core';
import { formatCopyName } from '@eavelight/core/text';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  BarHeader,
  Button,
  FieldRow,
  IconButton,
  LedRow,
  PickerField,
  runWithErrorToast,
  Screen,
  TextField,
  useDiscardGuard,
} from '../../../components';
import type { ScreenProps } from '../../../navigation/paramLists';
import { useRecords } from '../../../sync';
import { EFFECT_PREVIEW_STATE, type NamedEffect } from '../unsavedEffects';
import { useEffectEdits } from '../useEffectEdits';
import { ColorsCard } from './ColorsCard';
import { effectFormSchema, NEW_EFFECT_VALUES } from './effectForm';
import { MotionCard, SpacingCard } from './PatternCards';
import { PreviewCard } from './PreviewCard';
import { useLivePreview } from './useLivePreview';

function getInitialValues(source: Effect | null, isCopy: boolean): NamedEffect {
  if (!source) return NEW_EFFECT_VALUES;
  return {
    ...getEffectDefinition(source),
    name: isCopy ? formatCopyName(source.name) : source.name,
  };
}

export function EffectEditorScreen({
  route,
  navigation,
}: ScreenProps<'EffectEditor'>): ReactElement {
  const { groupId, effectId, sourceEffectId } = route.params;
  const { t } = useTranslation(['effects', 'common']);
  const { saveEffect, deleteEffect } = useEffectEdits();
  const source = useRecords(({ effects }) =>
    findEffect(effectId ?? sourceEffectId ?? null, effects),
  );
  const { control, handleSubmit, formState } = useForm<NamedEffect>({
    resolver: zodResolver(effectFormSchema),
    defaultValues: getInitialValues(source, effectId === undefined),
  });
  const effect = useWatch({ control, compute: getEffectDefinition });
  const livePreview = useLivePreview(groupId, effect);
  const disableGuard = useDiscardGuard(formState.isDirty);
  const ledRow = <LedRow state={EFFECT_PREVIEW_STATE} effect={effect} />;

  function closeEditor(): void {
    disableGuard();
    navigation.goBack();
  }

  async function submitEffect(values: NamedEffect): Promise<void> {
    const savedEffect = await saveEffect(values, effectId);
    if (!savedEffect) return;
    livePreview.commitPreview(savedEffect);
    closeEditor();
  }

  async function deleteAndClose(savedEffect: Effect): Promise<void> {
    if (await deleteEffect(savedEffect)) closeEditor();
  }

  return (
    <Screen
      header={
        <BarHeader title={t(effectId === undefined ? 'create' : 'editor.editTitle')}>
          {effectId !== undefined && source && (
            <IconButton
              icon="trash-outline"
              label={t('common:delete')}
              onPress={() => runWithErrorToast(() => deleteAndClose(source))}
            />
          )}
        </BarHeader>
      }
      footer={
        <>
          {/* The house has scrolled out of view when the lower sliders are in use. */}
          {ledRow}
          <Button
            label={t('editor.save')}
            isLoading={formState.isSubmitting}
            onPress={() => runWithErrorToast(handleSubmit(submitEffect))}
          />
        </>
      }
    >
      <PreviewCard
        effect={effect}
        groupId={groupId}
        isLive={livePreview.isEnabled}
        onLiveChange={livePreview.setIsEnabled}
      />
      <FieldRow>
        <Controller
          control={control}
          name="name"
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label={t('common:name')}
              placeholder={t('editor.namePlaceholder')}
              autoCapitalize="words"
              enterKeyHint="done"
              value={field.value}
              error={fieldState.error?.message}
              onChangeText={field.onChange}
              onBlur={field.onBlur}
            />
          )}
        />
        <Controller
          control={control}
          name="pattern"
          render={({ field }) => (
            <PickerField
              label={t('editor.pattern')}
              options={EFFECT_PATTERNS.map((value) => ({ value, label: t(`patterns.${value}`) }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </FieldRow>
      {effect.pattern === 'strobe' && <Banner message={t('editor.strobeWarning')} />}
      <Controller
        control={control}
        name="colors"
        render={({ field, fieldState }) => (
          <ColorsCard
            colors={field.value}
            error={fieldState.error?.message}
            preview={ledRow}
            onChange={field.onChange}
          />
        )}
      />
      <MotionCard control={control} />
      <SpacingCard control={control} />
    </Screen>
  );
}
