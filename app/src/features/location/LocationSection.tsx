import { getTodaySunTimes, type OptionalCoordinates } from '@eavelight/core';
import { formatTime } from '@eavelight/core/text';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, SectionCard, Text, useCurrentTime } from '../../components';
import { i18n } from '../../i18n';
import { useNetwork, usePermission } from '../../sync';
import { formatTimezone } from './timezones';

function formatDegrees(degrees: number, direction: 'north' | 'south' | 'east' | 'west'): string {
  return i18n.t(`location:degrees.${direction}`, { degrees: Math.abs(degrees).toFixed(2) });
}

function formatCoordinates({ latitude, longitude }: OptionalCoordinates): string | null {
  if (latitude === null || longitude === null) return null;
  return [
    formatDegrees(latitude, latitude < 0 ? 'south' : 'north'),
    formatDegrees(longitude, longitude < 0 ? 'west' : 'east'),
  ].join(', ');
}

export function LocationSection(): ReactElement {
  const { t } = useTranslation('location');
  const navigation = useNavigation();
  const network = useNetwork();
  const canEdit = usePermission('commission');
  const { sunset } = getTodaySunTimes(network, useCurrentTime());
  const coordinates = formatCoordinates(network);
  const openEditor = canEdit ? () => navigation.navigate('Location') : undefined;
  return (
    <SectionCard icon="location" title={t('title')}>
      <ListRow
        icon="navigate"
        title={t('coordinates')}
        subtitle={coordinates ?? t('notSet')}
        onPress={openEditor}
      />
      <ListRow
        icon="globe"
        title={t('timezone')}
        subtitle={formatTimezone(network.timezone)}
        onPress={openEditor}
      />
      {coordinates !== null && (
        <ListRow
          icon="partly-sunny"
          title={t('sunset')}
          subtitle={sunset === null ? t('polarDay') : formatTime(sunset, network.timezone)}
        />
      )}
      {!canEdit && (
        <Text variant="secondary" color="muted">
          {t('readOnly')}
        </Text>
      )}
    </SectionCard>
  );
}
