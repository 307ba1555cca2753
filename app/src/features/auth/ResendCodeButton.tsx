import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, runWithErrorToast, showToast } from '../../components';
import { useSyncEngine } from '../../sync';

const RESEND_DELAY_SECONDS = 30;

export function ResendCodeButton({ email }: { email: string }): ReactElement {
  const { t } = useTranslation('auth');
  const engine = useSyncEngine();
  const [remainingSeconds, setRemainingSeconds] = useState(0);

  useEffect(() => {
    if (remainingSeconds === 0) return;
    const timer = setTimeout(() => setRemainingSeconds(remainingSeconds - 1), 1000);
    return () => clearTimeout(timer);
  }, [remainingSeconds]);

  async function resendCode(): Promise<void> {
    setRemainingSeconds(RESEND_DELAY_SECONDS);
    try {
      await engine.requestCode(email);
    } catch (error) {
      setRemainingSeconds(0);
      throw error;
    }
    showToast({ message: t('resent') });
  }

  return (
    <Button
      variant="link"
      label={remainingSeconds > 0 ? t('resendIn', { seconds: remainingSeconds }) : t('resend')}
      isDisabled={remainingSeconds > 0}
      onPress={() => runWithErrorToast(resendCode)}
    />
  );
}
