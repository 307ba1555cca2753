import type { ActivityAction, ActivityEntry } from '@eavelight/api';
import { differenceInCalendarDays, format, isSameYear } from 'date-fns';

import { i18n } from './i18n';

const CATEGORY_PATTERNS = {
  devices: /^device/,
  groups: /^group/,
  effects: /^(effect|scene)/,
  schedules: /^schedule/,
  people: /^(invite|member|role|networkHandedOver)/,
  connections: /^(gateway|integration)/,
} as const;

export type ActivityCategory = keyof typeof CATEGORY_PATTERNS | 'network';

export function getActivityCategory(action: ActivityAction): ActivityCategory {
  const categories = Object.keys(CATEGORY_PATTERNS) as (keyof typeof CATEGORY_PATTERNS)[];
  return categories.find((category) => CATEGORY_PATTERNS[category].test(action)) ?? 'network';
}

function describeSubject({ action, subjectName }: ActivityEntry): string {
  if (!action.startsWith('integration')) return subjectName ?? '';
  return i18n.t(`activity:integrations.${subjectName === 'ifttt' ? 'ifttt' : 'voice'}`);
}

/** The sentence without its actor, such as "renamed 200 devices". */
export function describeActivityAction(entry: ActivityEntry): string {
  return i18n.t(`activity:actions.${entry.action}`, {
    count: entry.subjectCount,
    subject: describeSubject(entry),
  });
}

/** Such as "Pat Rivera renamed 200 devices". */
export function describeActivity(entry: ActivityEntry): string {
  return i18n.t('activity:sentence', {
    actor: entry.actorName,
    action: describeActivityAction(entry),
  });
}

/** The heading for the entries of one day, in the reader's time zone. */
export function formatActivityDay(occurredAt: string, currentTime = Date.now()): string {
  const ageInDays = differenceInCalendarDays(currentTime, occurredAt);
  if (ageInDays === 0) return i18n.t('activity:today');
  if (ageInDays === 1) return i18n.t('activity:yesterday');
  return format(occurredAt, isSameYear(occurredAt, currentTime) ? 'EEEE, MMM d' : 'MMM d, yyyy');
}
