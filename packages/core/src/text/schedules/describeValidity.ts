import { formatInTimezone } from '../../location';
import { i18n } from '../i18n';
import type { ScheduleContext } from './scheduleContext';

export function formatValidUntil(validUntil: number, timezone: string): string {
  return formatInTimezone(validUntil, timezone, 'MMM d, yyyy');
}

/** Says how long the lights are exact on their own, and what extends that. */
export function describeValidity(
  validUntil: number,
  { records, now, timezone }: ScheduleContext,
): string {
  const date = formatValidUntil(validUntil, timezone);
  if (validUntil <= now) return i18n.t('schedules:storage.expired', { date });
  return records.network.gatewayId === null
    ? i18n.t('schedules:storage.validUntil', { date })
    : i18n.t('schedules:storage.validUntilWithGateway', { date });
}
