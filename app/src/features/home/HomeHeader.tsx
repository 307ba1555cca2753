import { TZDate } from '@date-fns/tz';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TitleHeader, useCurrentTime } from '../../components';
import { useNetwork } from '../../sync';
import { SyncIndicator } from '../networks/SyncIndicator';

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 4 || hour >= 17) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function HomeHeader(): ReactElement {
  const { t } = useTranslation('home');
  const network = useNetwork();
  const now = new TZDate(useCurrentTime(), network.timezone);
  return (
    <TitleHeader title={t(`greetings.${getDayPeriod(now.getHours())}`)}>
      <SyncIndicator />
    </TitleHeader>
  );
}
