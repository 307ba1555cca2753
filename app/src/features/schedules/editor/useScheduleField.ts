import type { ScheduleFormValues } from '@eavelight/core';
import { translateFormError } from '@eavelight/core/text';
import { type FieldPathValue, useController } from 'react-hook-form';

interface ScheduleField<Value> {
  value: Value;
  error: string | undefined;
  onChange: (value: Value) => void;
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
