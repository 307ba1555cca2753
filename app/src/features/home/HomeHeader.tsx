import { formatInTimezone, getTodaySunTimes, hasCoordinates } from '@eavelight/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TitleHeader, useCurrentTime } from '../../components';
import { useNetwork } from '../../sync';
import { SyncIndicator } from '../networks/SyncIndicator';
import { VoiceButton } from '../voice/VoiceButton';

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 4 || hour >= 17) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function HomeHeader(): ReactElement {
  const { t } = useTranslation('home');
  const network = useNetwork();
  const now = useCurrentTime();
  const hour = Number(formatInTimezone(now, network.timezone, 'H'));
  const sunset = hasCoordinates(network) ? getTodaySunTimes(network, now).sunset : null;
  const subtitle =
    sunset === null
      ? undefined
      : t(sunset > now ? 'sunsetAhead' : 'sunsetPassed', {
          time: formatInTimezone(sunset, network.timezone, 'h:mm a'),
        });
  return (
    <TitleHeader title={t(`greetings.${getDayPeriod(hour)}`)} subtitle={subtitle}>
      <SyncIndicator />
      {network.deviceCount > 0 && <VoiceButton />}
    </TitleHeader>
  );
}
