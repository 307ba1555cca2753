import { uniq } from 'es-toolkit';

import { sortByName } from '../../records';
import type { NightSegment, SegmentExplanation } from '../../schedules';
import { getNameListValues } from '../formatNames';
import { i18n } from '../i18n';
import { formatTime } from './formatDates';

export function describeSegmentHours(
  { startsAt, endsAt, occurrence }: NightSegment,
  timezone: string,
): string {
  const start = formatTime(startsAt, timezone);
  return occurrence.isOpenEnded && endsAt === occurrence.endsAt
    ? i18n.t('schedules:calendar.from', { start })
    : i18n.t('schedules:calendar.range', { start, end: formatTime(endsAt, timezone) });
}

export function describeSegmentReasons({ isResumed, overrides }: SegmentExplanation): string {
  const t = i18n.getFixedT(null, 'schedules');
  const sentences: string[] = uniq(overrides.map(({ reason }) => reason)).map((reason) => {
    const schedules = overrides
      .filter((override) => override.reason === reason)
      .map(({ schedule }) => schedule);
    const { names } = getNameListValues(sortByName(schedules));
    return t('calendar.overrides', { names, reason: t(`reasons.${reason}`) });
  });
  if (isResumed) sentences.unshift(t('calendar.resumed'));
  return sentences.length > 0 ? sentences.join(' ') : t('calendar.onlySchedule');
}
