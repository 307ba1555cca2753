import { type CommissioningRequest, parseSetupCode } from '@eavelight/controller';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, TextPromptSheet } from '../../components';
import type { CommissioningActions } from '../../control';
import { CandidateBlinkButton } from './CandidateBlinkButton';

interface SetupCodeSheetProps {
  device: Pick<CommissioningRequest, 'uuid' | 'name' | 'setupCode'>;
  onBlink: CommissioningActions['blink'];
  onSubmit: (setupCode: string) => void;
  onHidden: () => void;
}

export function SetupCodeSheet({
  device,
  onBlink,
  ...handlers
}: SetupCodeSheetProps): ReactElement {
  const { t } = useTranslation('commissioning', { keyPrefix: 'setupCode' });
  return (
    <TextPromptSheet
      {...handlers}
      title={t('title')}
      submitLabel={t('submit')}
      initialText={device.setupCode}
      invalidMessage={t('invalid')}
      fieldProps={{
        label: t('label'),
        hint: t('hint'),
        autoCapitalize: 'characters',
        autoComplete: 'off',
        autoCorrect: false,
      }}
      parseText={(text) => (parseSetupCode(text) ? text.trim() : null)}
    >
      <ListRow
        icon="bulb"
        title={device.name}
        trailing={<CandidateBlinkButton device={device} onBlink={onBlink} />}
      />
    </TextPromptSheet>
  );
}
