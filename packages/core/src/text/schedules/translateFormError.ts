import { LIMITS } from '../../records';
import type { ScheduleFormError } from '../../schedules';
import { i18n } from '../i18n';

/** `message` is a `ScheduleFormError`, which zod and react-hook-form type as a string. */
export function translateFormError(message: string): string {
  return i18n.t(`schedules:errors.${message as ScheduleFormError}`, {
    maxLength: LIMITS.nameLength,
  });
}
