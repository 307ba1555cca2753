import { getTodaySunTimes, hasCoordinates, type NetworkLocation } from '@eavelight/core';
import { formatTime } from '@eavelight/core/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Card, Text, useCurrentTime } from '../../components';
import { hasTimezoneMismatch } from './locationForm';
import { SunsetIllustration } from './SunsetIllustration';

function SunTime({ label, time }: { label: string; time: string }): ReactElement {
  return (
    <View accessible className="flex-1 items-center">
      <Text variant="caption" weight="medium" color="muted">
        {label}
      </Text>
      <Text variant="heading">{time}</Text>
    </View>
  );
}

/** Today's sun times at `location`, by which the user checks it. */
export function SunTimesCard({ location }: { location: NetworkLocation }): ReactElement {
  const { t } = useTranslation('location');
  const now = useCurrentTime();
  const { sunrise, sunset } = getTodaySunTimes(location, now);
  return (
    <>
      <Card isPadded={false}>
        <SunsetIllustration />
        <View aria-live="polite" className="min-h-[60px] flex-row items-center px-3 py-2">
          {sunrise !== null && sunset !== null ? (
            <>
              <SunTime label={t('sunrise')} time={formatTime(sunrise, location.timezone)} />
              <SunTime label={t('sunset')} time={formatTime(sunset, location.timezone)} />
            </>
          ) : (
            <Text variant="secondary" color="muted" className="flex-1 text-center">
              {t(hasCoordinates(location) ? 'polarDay' : 'sunPlaceholder')}
            </Text>
          )}
        </View>
      </Card>
      {hasTimezoneMismatch(location, now) && <Banner message={t('timezoneMismatch')} />}
    </>
  );
}
