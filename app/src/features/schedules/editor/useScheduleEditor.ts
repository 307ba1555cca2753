import type { Schedule, ScheduleWrite } from '@eavelight/api';
import {
  convertFormValuesToSchedule,
  createScheduleFormSchema,
  getScheduleUpdate,
  type ScheduleFormValues,
} from '@eavelight/core';
import {
  getInitialValues,
  removeDeletedReferences,
  suggestScheduleName,
} from '@eavelight/core/text';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components';
import { useSyncEngine } from '../../../sync';
import type { SchedulesParamList } from '../routes';
import { useScheduleContext } from '../useScheduleContext';
import { useScheduleEdits } from '../useScheduleEdits';

interface ScheduleEditor {
  form: UseFormReturn<ScheduleFormValues>;
  /** The form's current values, which may be invalid. */
  draft: ScheduleWrite;
  /** Undefined for a new schedule, and for one that was deleted while the form was open. */
  savedSchedule: Schedule | undefined;
  /** Resolves with whether the schedule was saved. */
  saveSchedule: (values: ScheduleFormValues) => Promise<boolean>;
}

export function useScheduleEditor(params: SchedulesParamList['ScheduleEditor']): ScheduleEditor {
  const { t } = useTranslation('schedules');
  const engine = useSyncEngine();
  const { records } = useScheduleContext();
  const { createSchedules, updateSchedule } = useScheduleEdits();
  const [initialValues] = useState(() => getInitialValues(records, params));
  const [newIdentity] = useState(() => ({
    id: engine.createId(),
    createdAt: new Date().toISOString(),
  }));
  const record = params.scheduleId ? records.schedules[params.scheduleId] : undefined;
  const savedSchedule = record?.isRemovalPending ? undefined : record;
  const identity = savedSchedule ?? newIdentity;

  function normalizeValues(values: ScheduleFormValues): ScheduleFormValues {
    const suggestedName = suggestScheduleName(
      records,
      convertFormValuesToSchedule(values, identity),
    );
    return {
      ...removeDeletedReferences(records, values),
      name: values.name.trim() || suggestedName,
    };
  }

  const validateValues = zodResolver(createScheduleFormSchema(records.network));
  const form = useForm<ScheduleFormValues>({
    defaultValues: initialValues,
    resolver: (values, context, options) =>
      validateValues(normalizeValues(values), context, options),
  });
  const currentValues = useWatch({
    control: form.control,
    compute: (values: ScheduleFormValues) => values,
  });
  const draft = useMemo(
    () => convertFormValuesToSchedule(currentValues, identity),
    [currentValues, identity],
  );

  async function saveSchedule(values: ScheduleFormValues): Promise<boolean> {
    const schedule = convertFormValuesToSchedule(values, identity);
    if (!savedSchedule) return createSchedules([schedule]);
    // Comparing with the initial values preserves what another phone has changed since.
    const initialSchedule = convertFormValuesToSchedule(initialValues, identity);
    await updateSchedule(schedule.id, getScheduleUpdate(initialSchedule, schedule));
    showToast({ message: t('saved', { count: 1 }) });
    return true;
  }

  return { form, draft, savedSchedule, saveSchedule };
}
