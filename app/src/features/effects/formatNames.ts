import { LIMITS } from '@eavelight/core';

import { i18n } from '../../i18n';

const MAX_LISTED_NAME_COUNT = 3;

/** Such as "“Evenings”, “Christmas”, “Easter” and 2 more". */
export function formatNameList(records: readonly { name: string }[]): string {
  const names = records
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map(({ name }) => `“${name}”`)
    .join(', ');
  const count = records.length - MAX_LISTED_NAME_COUNT;
  return count > 0 ? i18n.t('effects:moreNames', { names, count }) : names;
}

/** Shortens `name` where the suffix would exceed the name limit. */
export function formatCopyName(name: string): string {
  const maxLength = LIMITS.nameLength - i18n.t('effects:copyName', { name: '' }).length;
  return i18n.t('effects:copyName', { name: [...name].slice(0, maxLength).join('') });
}
