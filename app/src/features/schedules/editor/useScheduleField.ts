import { LIMITS, type ScheduleFormError, type ScheduleFormValues } from '@eavelight/core';
import { type FieldPathValue, useController } from 'react-hook-form';

import { i18n } from '../../../i18n';

interface ScheduleField<Value> {
  value: Value;
  error: string | undefined;
  onChange: (value: Value) => void;
}

/** `message` is a `ScheduleFormError`, which react-hook-form types as a string. */
export function translateFormError(message: string): string {
  return i18n.t(`schedules:errors.${message as ScheduleFormError}`, {
    maxLength: LIMITS.nameLength,
  });
}

/** One field of the enclosing schedule form, as props for a control. */
export function useScheduleField<Name extends keyof ScheduleFormValues>(
  name: Name,
): ScheduleField<FieldPathValue<ScheduleFormValues, Name>> {
  const { field, fieldState } = useController<ScheduleFormValues, Name>({ name });
  const message = fieldState.error?.message;
  return {
    value: field.value,
    error: message && translateFormError(message),
    onChange: field.onChange,
  };
}
