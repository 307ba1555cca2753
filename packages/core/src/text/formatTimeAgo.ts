import { differenceInMinutes, formatDistanceStrict } from 'date-fns';

import { i18n } from './i18n';

/** A `time` in the future, which comes from clock skew, counts as the present. */
export function formatTimeAgo(time: string, currentTime = Date.now()): string {
  if (differenceInMinutes(currentTime, time) < 1) return i18n.t('justNow');
  return formatDistanceStrict(time, currentTime, { addSuffix: true });
}
