import { i18n } from '@eavelight/core/text';
import { differenceInMinutes, formatDistanceStrict } from 'date-fns';

/** A `time` in the future, which comes from clock skew, counts as the present. */
export function formatTimeAgo(time: string, currentTime = Date.now()): string {
  if (differenceInMinutes(currentTime, time) < 1) return i18n.t('components:justNow');
  return formatDistanceStrict(time, currentTime, { addSuffix: true });
}
