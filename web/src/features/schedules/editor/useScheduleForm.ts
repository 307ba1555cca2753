import type { ScheduleWrite } from '@eavelight/api';
import {
  convertFormValuesToSchedule,
  createScheduleFormSchema,
  getScheduleUpdate,
  type ScheduleFormValues,
} from '@eavelight/core';
import {
  getInitialValues,
  i18n,
  removeDeletedReferences,
  type ScheduleEditorParams,
  suggestScheduleName,
  translateFormError,
} from '@eavelight/core/text';
import type { UseMutationResult } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';

import { showToast } from '../../../components';
import { api, createId, useNetworkMutation, useRecords } from '../../../data';

export interface ScheduleFieldsProps {
  values: ScheduleFormValues;
  /** Empty until the first attempt to save. */
  errors: Partial<Record<keyof ScheduleFormValues, string>>;
  onChange: (changes: Partial<ScheduleFormValues>) => void;
}

interface ScheduleForm {
  fieldsProps: ScheduleFieldsProps;
  /** Null while a field is invalid. */
  draft: ScheduleWrite | null;
  action: ScheduleWrite['action'];
  suggestedName: string;
  isDirty: boolean;
  mutation: UseMutationResult<void, Error, ScheduleWrite>;
  submit: () => void;
}

export function useScheduleForm(params: ScheduleEditorParams, onSaved: () => void): ScheduleForm {
  const records = useRecords();
  const [initialValues] = useState(() => getInitialValues(records, params));
  const [newIdentity] = useState(() => ({ id: createId(), createdAt: new Date().toISOString() }));
  const record = records.schedules[params.scheduleId ?? ''];
  // A schedule that was deleted while the form was open is saved as a new one.
  const savedSchedule = record?.isRemovalPending ? undefined : record;
  const identity = savedSchedule ?? newIdentity;
  const [enteredValues, setEnteredValues] = useState(initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const values = removeDeletedReferences(records, enteredValues);
  const schedule = convertFormValuesToSchedule(values, identity);
  const suggestedName = suggestScheduleName(records, schedule);
  const name = schedule.name || suggestedName;
  const issues =
    createScheduleFormSchema(records.network).safeParse({ ...values, name }).error?.issues ?? [];
  const errors = Object.fromEntries(
    issues.map(({ path, message }) => [String(path[0]), translateFormError(message)]),
  );
  const draft = issues.length === 0 ? { ...schedule, name } : null;

  const mutation = useNetworkMutation(
    (networkId, edited: ScheduleWrite) =>
      savedSchedule
        ? api.updateSchedule(
            networkId,
            edited.id,
            getScheduleUpdate(convertFormValuesToSchedule(initialValues, identity), edited),
          )
        : api.saveSchedules(networkId, { schedules: [edited] }),
    () => {
      showToast(i18n.t('schedules:saved', { count: 1 }));
      onSaved();
    },
  );

  return {
    fieldsProps: {
      values,
      errors: isSubmitted ? errors : {},
      onChange: (changes) => setEnteredValues((current) => ({ ...current, ...changes })),
    },
    draft,
    action: schedule.action,
    suggestedName,
    isDirty: !isEqual(enteredValues, initialValues),
    mutation,
    submit: () => {
      setIsSubmitted(true);
      if (draft) mutation.mutate(draft);
    },
  };
}
