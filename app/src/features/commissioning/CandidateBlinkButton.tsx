import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components';
import type { CommissioningActions } from '../../control';
import { BlinkButton } from '../devices/BlinkButton';

interface CandidateBlinkButtonProps {
  device: { uuid: string; name: string };
  onBlink: CommissioningActions['blink'];
}

/** Blinks an unprovisioned device, and says so if it does not answer. */
export function CandidateBlinkButton({
  device: { uuid, name },
  onBlink,
}: CandidateBlinkButtonProps): ReactElement {
  const { t } = useTranslation('commissioning');

  async function blinkDevice(): Promise<void> {
    const isReached = await onBlink(uuid);
    if (!isReached) showToast({ tone: 'danger', message: t('blinkFailed', { name }) });
  }

  return <BlinkButton key={uuid} name={name} onBlink={blinkDevice} />;
}
