import type { ScheduleFormValues } from '@eavelight/core';
import { translateFormError } from '@eavelight/core/text';
import { type ReactElement, useMemo } from 'react';
import { type FieldErrors, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  BarHeader,
  Button,
  runWithErrorToast,
  Screen,
  showToast,
  useDiscardGuard,
} from '../../../components';
import type { ScreenProps } from '../../../navigation/paramLists';
import { DraftNotices } from '../drafts/DraftNotices';
import { DraftSummary } from '../drafts/DraftSummary';
import { useDraftPreview } from '../drafts/useDraftPreview';
import { BasicsCard } from './BasicsCard';
import { PriorityCard } from './PriorityCard';
import { RepeatCard } from './RepeatCard';
import { TimeCard } from './TimeCard';
import { useScheduleEditor } from './useScheduleEditor';

/** The invalid field may have scrolled out of view. */
function showFirstError(errors: FieldErrors<ScheduleFormValues>): void {
  const message = Object.values(errors)[0]?.message;
  if (message) showToast({ tone: 'danger', message: translateFormError(message) });
}

export function ScheduleEditorScreen({
  route,
  navigation,
}: ScreenProps<'ScheduleEditor'>): ReactElement {
  const { t } = useTranslation('schedules');
  const { form, draft, savedSchedule, saveSchedule } = useScheduleEditor(route.params);
  const preview = useDraftPreview(useMemo(() => [draft], [draft]));
  const disableGuard = useDiscardGuard(form.formState.isDirty);
  const isEditing = route.params.scheduleId !== undefined;

  async function saveAndClose(values: ScheduleFormValues): Promise<void> {
    if (!(await saveSchedule(values))) return;
    disableGuard();
    navigation.goBack();
  }

  return (
    <Screen
      header={<BarHeader title={t(isEditing ? 'details.edit' : 'add.custom')} />}
      footer={
        <>
          <DraftSummary preview={preview} />
          <Button
            label={t('editor.save')}
            isLoading={form.formState.isSubmitting}
            onPress={() => runWithErrorToast(form.handleSubmit(saveAndClose, showFirstError))}
          />
        </>
      }
    >
      {isEditing && !savedSchedule && <Banner message={t('editor.deletedElsewhere')} />}
      <FormProvider {...form}>
        <BasicsCard draft={draft} />
        <TimeCard draft={draft} />
        <RepeatCard draft={draft} />
        <PriorityCard />
      </FormProvider>
      <DraftNotices notices={preview.notices} />
    </Screen>
  );
}
