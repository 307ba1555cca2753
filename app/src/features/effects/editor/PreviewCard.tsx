import type { EffectDefinition } from '@eavelight/api';
import { getGroupCapabilities, getGroupTarget, getTargetDevices } from '@eavelight/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, House, SwitchRow } from '../../../components';
import { useControlPath } from '../../../control';
import { useRecords } from '../../../sync';
import { EFFECT_PREVIEW_STATE } from '../unsavedEffects';

interface PreviewCardProps {
  effect: EffectDefinition;
  groupId: string | null;
  isLive: boolean;
  onLiveChange: (isLive: boolean) => void;
}

export function PreviewCard({
  effect,
  groupId,
  isLive,
  onLiveChange,
}: PreviewCardProps): ReactElement {
  const { t } = useTranslation('effects');
  const isReachable = useControlPath() !== 'none';
  const name = useRecords(({ groups }) => (groupId === null ? undefined : groups[groupId]?.name));
  const hasColorLights = useRecords(
    (records) => getGroupCapabilities(getTargetDevices(records, getGroupTarget(groupId))).rgb,
  );
  return (
    <Card isPadded={false}>
      <House state={EFFECT_PREVIEW_STATE} effect={effect} />
      {hasColorLights && (
        <View className="px-3 py-1">
          <SwitchRow
            title={name === undefined ? t('editor.previewOnAll') : t('editor.preview', { name })}
            subtitle={isReachable ? undefined : t('editor.previewUnavailable')}
            isChecked={isLive}
            isDisabled={!isReachable && !isLive}
            onChange={onLiveChange}
          />
        </View>
      )}
    </Card>
  );
}
