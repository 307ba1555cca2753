import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ButtonField, Card, Icon, Text, useIsLargeText } from '../../../components';
import type { CommissioningActions } from '../../../control';
import { CandidateBlinkButton } from '../CandidateBlinkButton';
import type { DeviceDraft } from './deviceDrafts';

interface DraftCardProps {
  draft: DeviceDraft;
  onRename: () => void;
  onEnterCode: () => void;
  onBlink: CommissioningActions['blink'];
}

export function DraftCard({ draft, onRename, onEnterCode, onBlink }: DraftCardProps): ReactElement {
  const { t } = useTranslation('commissioning');
  const { name, candidate, setupCode } = draft;
  const isLargeText = useIsLargeText();

  return (
    <Card>
      <View className={isLargeText ? 'items-end' : 'flex-row items-center gap-3'}>
        <Pressable
          role="button"
          aria-label={t('naming.rename', { name })}
          onPress={onRename}
          className={`min-h-11 flex-row items-center gap-2 rounded-tile bg-inset px-3 py-1.5 active:opacity-60 ${isLargeText ? 'w-full' : 'flex-1'}`}
        >
          <View className="flex-1 gap-0.5">
            <Text variant="caption" weight="medium" color="muted" numberOfLines={1}>
              {candidate.name}
            </Text>
            <Text weight="semibold">{name}</Text>
          </View>
          <Icon name="pencil" size={18} color="muted" />
        </Pressable>
        <CandidateBlinkButton device={draft} onBlink={onBlink} />
      </View>
      {candidate.requiresSetupCode && (
        <ButtonField
          icon="key"
          label={t('setupCode.label')}
          value={setupCode ?? t('setupCode.missing')}
          onPress={onEnterCode}
        />
      )}
    </Card>
  );
}
