import { uniq } from 'es-toolkit';

import type { Night } from '../../schedules';
import { i18n } from '../i18n';
import { formatDay } from './formatDates';

/** Such as "Sunday, October 31: Halloween". */
export function describeNight({ day, segments }: Night): string {
  const t = i18n.getFixedT(null, 'schedules', 'calendar');
  const names = uniq(segments.map(({ schedule }) => schedule.name)).join(', ');
  return t('dayLabel', { date: formatDay(day, 'EEEE, MMMM d'), names: names || t('nothing') });
}
