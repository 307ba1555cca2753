import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ButtonField, Card } from '../../../components';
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
  const { t } = useTranslation('commissioning', { keyPrefix: 'setupCode' });
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <ButtonField
          className="flex-1"
          icon="pencil"
          label={draft.candidate.name}
          value={draft.name}
          onPress={onRename}
        />
        <CandidateBlinkButton device={draft} onBlink={onBlink} />
      </View>
      {draft.candidate.requiresSetupCode && (
        <ButtonField
          icon="key"
          label={t('label')}
          value={draft.setupCode ?? t('missing')}
          onPress={onEnterCode}
        />
      )}
    </Card>
  );
}
