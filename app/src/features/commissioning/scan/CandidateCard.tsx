import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, Text, useIsLargeText } from '../../../components';
import type { CommissioningActions } from '../../../control';
import { CandidateBlinkButton } from '../CandidateBlinkButton';
import { SignalStrength } from './SignalStrength';
import type { Candidate } from './useCandidates';

interface CandidateCardProps {
  candidate: Candidate;
  isMultiple: boolean;
  /** The candidate's index in the selection, or -1. */
  selectionIndex: number;
  onPress: () => void;
  onBlink: CommissioningActions['blink'];
}

export function CandidateCard({
  candidate,
  isMultiple,
  selectionIndex,
  onPress,
  onBlink,
}: CandidateCardProps): ReactElement {
  const { t } = useTranslation('commissioning', { keyPrefix: 'scan' });
  const { name, rssi, hasRecord, requiresSetupCode } = candidate;
  const isLargeText = useIsLargeText();
  const layoutClass = isLargeText ? 'flex-col items-end' : 'flex-row items-center';
  const isSelected = selectionIndex >= 0;
  const selectionMark = isMultiple ? (
    <Text variant="secondary" weight="bold" color="on-solid">
      {selectionIndex + 1}
    </Text>
  ) : (
    <Icon name="checkmark" size={18} color="on-solid" />
  );
  return (
    <View
      className={`rounded-card border-2 bg-surface pr-3 ${layoutClass} ${isSelected ? 'border-accent' : 'border-outline'}`}
    >
      <Pressable
        role={isMultiple ? 'checkbox' : 'radio'}
        aria-checked={isSelected}
        onPress={onPress}
        className={`flex-row items-center gap-3 p-3 active:opacity-60 ${isLargeText ? 'w-full pb-0' : 'flex-1'}`}
      >
        <View
          className={`min-h-8 min-w-8 items-center justify-center rounded-full border-2 px-1 ${isSelected ? 'border-primary bg-primary' : 'border-muted'}`}
        >
          {isSelected && selectionMark}
        </View>
        <View className="flex-1 gap-0.5">
          <Text variant="subheading">{name}</Text>
          <SignalStrength rssi={rssi} />
          {(hasRecord || requiresSetupCode) && (
            <Text variant="secondary" color="link">
              {t(hasRecord ? 'wasReset' : 'needsCode')}
            </Text>
          )}
        </View>
      </Pressable>
      {rssi !== null && <CandidateBlinkButton device={candidate} onBlink={onBlink} />}
    </View>
  );
}
