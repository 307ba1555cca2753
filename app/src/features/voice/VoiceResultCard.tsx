import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Icon, Text, useAnnouncement, useIsLargeText } from '../../components';
import { useControlPath } from '../../control';
import type { VoiceResult } from './useVoiceCommands';

const OUTCOME_ICONS = {
  sending: { name: 'ellipsis-horizontal-circle', color: 'muted' },
  sent: { name: 'checkmark-circle', color: 'success' },
  unchanged: { name: 'information-circle', color: 'muted' },
  unsent: { name: 'alert-circle', color: 'warning' },
  undone: { name: 'arrow-undo-circle', color: 'muted' },
  undoUnsent: { name: 'alert-circle', color: 'warning' },
  rejected: { name: 'help-circle', color: 'warning' },
} as const;

export function VoiceResultCard({
  result,
  onUndo,
}: {
  result: VoiceResult;
  onUndo: () => void;
}): ReactElement {
  const { t } = useTranslation('voice');
  const isLargeText = useIsLargeText();
  const hasPath = useControlPath() !== 'none';
  const outcome = result.isUnderstood ? result.outcome : 'rejected';
  const message = result.isUnderstood
    ? result.summary
    : t(`failures.${result.errorCode}`, { name: result.name ?? '' });
  const outcomeText =
    outcome === 'rejected'
      ? null
      : t(`outcomes.${outcome === 'unsent' && !hasPath ? 'noPath' : outcome}`);
  useAnnouncement(outcome === 'sending' ? null : [message, outcomeText].filter(Boolean).join('. '));
  return (
    <View
      className={`gap-2.5 rounded-card bg-inset p-3 ${isLargeText ? '' : 'flex-row items-center'}`}
    >
      {!isLargeText && <Icon {...OUTCOME_ICONS[outcome]} size={26} />}
      <View className={`gap-0.5 ${isLargeText ? '' : 'flex-1'}`}>
        <Text variant="secondary" color="muted" numberOfLines={2}>
          {t('quotedPhrase', { phrase: result.phrase })}
        </Text>
        <Text weight="semibold">{message}</Text>
        {outcomeText && (
          <Text variant="secondary" color="muted">
            {outcomeText}
          </Text>
        )}
      </View>
      {(outcome === 'sent' || outcome === 'undoUnsent') && (
        <Button isCompact variant="secondary" label={t('undo')} onPress={onUndo} />
      )}
    </View>
  );
}
