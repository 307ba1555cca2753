import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Badge } from '../../components';

interface BlinkButtonProps {
  name: string;
  /** Resolves when the device has stopped blinking, or was not reached. */
  onBlink: () => Promise<void>;
}

/** In a recycled row, give it the device's ID as its `key`. */
export function BlinkButton({ name, onBlink }: BlinkButtonProps): ReactElement {
  const { t } = useTranslation('devices', { keyPrefix: 'blink' });
  const [isBlinking, setIsBlinking] = useState(false);

  function blinkDevice(): void {
    setIsBlinking(true);
    void onBlink().finally(() => setIsBlinking(false));
  }

  return (
    <Pressable
      role="button"
      aria-label={t('label', { name })}
      aria-busy={isBlinking}
      disabled={isBlinking}
      onPress={blinkDevice}
      className="min-h-11 justify-center active:opacity-60"
    >
      <Badge
        icon="flash"
        tone={isBlinking ? 'warning' : 'info'}
        label={t(isBlinking ? 'active' : 'action')}
      />
    </Pressable>
  );
}
