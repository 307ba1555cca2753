import { LIMITS } from '../records';
import { i18n } from './i18n';

const MAX_LISTED_NAME_COUNT = 3;

/** The values of a message about `records`. `names` reads like "“A”, “B”, “C” and 2 more". */
export function getNameListValues(records: readonly { name: string }[]): {
  count: number;
  names: string;
} {
  const names = records
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map(({ name }) => `“${name}”`)
    .join(', ');
  const omittedCount = records.length - MAX_LISTED_NAME_COUNT;
  return {
    count: records.length,
    names: omittedCount > 0 ? i18n.t('effects:moreNames', { names, count: omittedCount }) : names,
  };
}

/** Shortens `name` where the suffix would exceed the name limit. */
export function formatCopyName(name: string): string {
  const maxLength = LIMITS.nameLength - i18n.t('effects:copyName', { name: '' }).length;
  return i18n.t('effects:copyName', { name: [...name].slice(0, maxLength).join('') });
}

/** The first characters of the first two words of `name`, in upper case. */
export function getInitials(name: string): string {
  const words = name.match(/[\p{L}\p{N}]\S*/gu) ?? [];
  return words
    .slice(0, 2)
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}
