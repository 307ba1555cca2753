import type { Group } from '@eavelight/api';
import { useMemo } from 'react';
import { useController, useForm } from 'react-hook-form';

import { getGroupErrorMessage } from '../groups/useCreateGroup';
import {
  findChosenGroup,
  getGroupChoiceError,
  type GroupChoice,
  useAssignableGroups,
} from './groupChoice';
import type { GroupFieldProps } from './GroupField';

export interface GroupForm {
  fieldProps: GroupFieldProps;
  /** Undefined while the field names a new group. */
  existingGroup: Group | undefined;
  groupName: string;
  isSubmitting: boolean;
  /** Runs `onValid` if the field is valid, and shows its rejection as the field's error. */
  submitForm: (onValid: () => Promise<void>) => void;
}

/** The state of a `GroupField`. */
export function useGroupForm(initialChoice: GroupChoice): GroupForm {
  const groups = useAssignableGroups();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { choice: initialChoice },
  });
  const { field, fieldState } = useController({
    control,
    name: 'choice',
    rules: { validate: getGroupChoiceError },
  });
  const choice = field.value;
  const existingGroup = useMemo(() => findChosenGroup(groups, choice), [groups, choice]);

  function submitForm(onValid: () => Promise<void>): void {
    void handleSubmit(() =>
      onValid().catch((error: unknown) =>
        setError('choice', { message: getGroupErrorMessage(error) }),
      ),
    )();
  }

  return {
    fieldProps: {
      groups,
      name: choice.name,
      existingGroup,
      error: fieldState.error?.message,
      onChange: field.onChange,
    },
    existingGroup,
    groupName: existingGroup?.name ?? choice.name.trim(),
    isSubmitting: formState.isSubmitting,
    submitForm,
  };
}
