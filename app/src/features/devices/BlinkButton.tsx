import { BLINK_SECONDS } from '@eavelight/controller';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Badge } from '../../components';

interface BlinkButtonProps {
  name: string;
  /** Resolves with false if the device was not reached. */
  onBlink: () => Promise<boolean>;
}

/** In a recycled row, give it the device's ID as its `key`. */
export function BlinkButton({ name, onBlink }: BlinkButtonProps): ReactElement {
  const { t } = useTranslation('devices', { keyPrefix: 'blink' });
  const [pressCount, setPressCount] = useState(0);
  const isBlinking = pressCount > 0;

  useEffect(() => {
    if (pressCount === 0) return undefined;
    const timer = setTimeout(() => setPressCount(0), BLINK_SECONDS * 1000);
    return () => clearTimeout(timer);
  }, [pressCount]);

  async function blinkDevice(): Promise<void> {
    setPressCount(pressCount + 1);
    if (!(await onBlink())) setPressCount(0);
  }

  return (
    <Pressable
      role="button"
      aria-label={t('label', { name })}
      onPress={() => void blinkDevice()}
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
