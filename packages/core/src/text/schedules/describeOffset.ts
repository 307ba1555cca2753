import { minutesInHour } from 'date-fns/constants';
import { compact } from 'es-toolkit';

import { i18n } from '../i18n';

export type SunEvent = 'sunset' | 'sunrise';

export function describeOffset(sunEvent: SunEvent, offsetMin: number): string {
  const t = i18n.getFixedT(null, 'schedules', 'editor');
  if (offsetMin === 0) return t(`offsets.${sunEvent}.at`);
  const hourCount = Math.floor(Math.abs(offsetMin) / minutesInHour);
  const minuteCount = Math.abs(offsetMin) % minutesInHour;
  const duration = compact([
    hourCount > 0 && t('hourCount', { count: hourCount }),
    minuteCount > 0 && t('minuteCount', { count: minuteCount }),
  ]).join(' ');
  return t(`offsets.${sunEvent}.${offsetMin < 0 ? 'before' : 'after'}`, { duration });
}
