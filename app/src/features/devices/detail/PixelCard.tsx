import type { Device, DeviceUpdate } from '@eavelight/api';
import { LIMITS } from '@eavelight/core';
import { parsePixelCount } from '@eavelight/core/text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ListRow,
  runWithErrorToast,
  SectionCard,
  SwitchRow,
  TextPromptSheet,
} from '../../../components';
import { useNetworkSync, usePermission } from '../../../sync';

export function PixelCard({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation(['devices', 'common']);
  const networkSync = useNetworkSync();
  const canCommission = usePermission('commission');
  const [isEditing, setIsEditing] = useState(false);
  const countText = device.pixelCount?.toString();

  function updateDevice(changes: Omit<DeviceUpdate, 'id'>): void {
    runWithErrorToast(() =>
      networkSync.submitEdit({ kind: 'updateDevices', devices: [{ id: device.id, ...changes }] }),
    );
  }

  return (
    <SectionCard icon="ellipsis-horizontal" title={t('pixels.title')}>
      <ListRow
        title={t('pixels.count')}
        value={countText}
        onPress={canCommission ? () => setIsEditing(true) : undefined}
      />
      {canCommission && (
        <SwitchRow
          title={t('pixels.reverse')}
          subtitle={t('pixels.reverseDetail')}
          isChecked={device.isReversed}
          onChange={(isReversed) => updateDevice({ isReversed })}
        />
      )}
      {isEditing && (
        <TextPromptSheet
          title={t('pixels.title')}
          submitLabel={t('common:save')}
          initialText={countText}
          invalidMessage={t('pixels.invalidCount', { maximum: LIMITS.pixelCount })}
          fieldProps={{
            label: t('pixels.count'),
            hint: t('pixels.countHint'),
            inputMode: 'numeric',
            selectTextOnFocus: true,
          }}
          parseText={parsePixelCount}
          onSubmit={(pixelCount) => updateDevice({ pixelCount })}
          onHidden={() => setIsEditing(false)}
        />
      )}
    </SectionCard>
  );
}
