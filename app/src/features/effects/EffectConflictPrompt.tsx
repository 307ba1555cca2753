import { formatCopyName } from '@eavelight/core/text';
import { type ReactElement, useTransition } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  GradientSwatch,
  ListRow,
  runWithErrorToast,
  Sheet,
  showToast,
  Text,
} from '../../components';
import { getErrorMessage } from '../../i18n';
import { useRecords, useSyncEngine } from '../../sync';
import type { NamedEffect } from './unsavedEffects';
import { useEffectEdits } from './useEffectEdits';
import { useNoticePrompt } from './useNoticePrompt';

function VersionRow({ title, effect }: { title: string; effect: NamedEffect }): ReactElement {
  const { t } = useTranslation('effects');
  const detail = t('randomize.detail', {
    pattern: t(`patterns.${effect.pattern}`),
    speed: effect.speed,
  });
  return (
    <ListRow
      title={title}
      subtitle={`${effect.name} · ${detail}`}
      leading={<GradientSwatch colors={effect.colors} size={44} />}
    />
  );
}

/** Tells the person whose edit of an effect lost, and offers to keep it as a copy. */
export function EffectConflictPrompt(): ReactElement | null {
  const { t } = useTranslation('effects');
  const engine = useSyncEngine();
  const { saveEffect } = useEffectEdits();
  const effects = useRecords((records) => records.effects);
  const { notice, isOpen, postponeNotice } = useNoticePrompt('effect_conflict');
  const [isSaving, startSaving] = useTransition();
  if (notice?.edit.kind !== 'saveEffect') return null;
  const rejectedEffect = notice.edit.effect;
  const currentEffect = effects[rejectedEffect.id];
  const dismissNotice = (): Promise<void> => engine.dismissNotice(notice.id);

  async function saveCopy(): Promise<void> {
    try {
      if (await saveEffect({ ...rejectedEffect, name: formatCopyName(rejectedEffect.name) }))
        await dismissNotice();
    } catch (error) {
      showToast({ tone: 'danger', message: getErrorMessage(error) });
    }
  }

  return (
    <Sheet
      title={t('conflict.title', { name: rejectedEffect.name })}
      isOpen={isOpen}
      onClose={postponeNotice}
      footer={
        <>
          <Button
            label={t('conflict.keepCopy')}
            isLoading={isSaving}
            onPress={() => startSaving(saveCopy)}
          />
          <Button
            variant="secondary"
            label={t('conflict.discard')}
            onPress={() => runWithErrorToast(dismissNotice)}
          />
        </>
      }
    >
      <Text>{t('conflict.message')}</Text>
      {currentEffect && <VersionRow title={t('conflict.theirs')} effect={currentEffect} />}
      <VersionRow title={t('conflict.yours')} effect={rejectedEffect} />
    </Sheet>
  );
}
