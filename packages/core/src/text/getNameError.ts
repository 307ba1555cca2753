import { LIMITS } from '../records';
import { i18n } from './i18n';

/** Returns the message for an invalid record name, or undefined for a valid one. */
export function getNameError(name: string): string | undefined {
  const characterCount = [...name.trim()].length;
  if (characterCount === 0) return i18n.t('nameRequired');
  if (characterCount > LIMITS.nameLength)
    return i18n.t('nameTooLong', { maxLength: LIMITS.nameLength });
  return undefined;
}
