import type { Device } from '@eavelight/api';
import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionCard, Text } from '../../../components';

export function TechnicalCard({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation('devices', { keyPrefix: 'technical' });
  const rows = [
    ['firmware', device.firmware],
    ['address', `0x${device.meshAddress.toString(16).toUpperCase().padStart(4, '0')}`],
    ['elementCount', device.elementCount],
    ['replayListSize', device.replayListSize],
    ['createdAt', format(device.createdAt, 'PP')],
    ['uuid', device.uuid],
    ['id', device.id],
  ] as const;
  return (
    <SectionCard icon="hardware-chip" title={t('title')} isCollapsible isInitiallyCollapsed>
      {rows.map(([labelKey, value]) => (
        <View key={labelKey} className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="secondary" color="muted">
            {t(labelKey)}
          </Text>
          <Text selectable variant="secondary" className="max-w-full">
            {value || t('unknown')}
          </Text>
        </View>
      ))}
    </SectionCard>
  );
}
