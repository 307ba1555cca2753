import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';

import { useTheme } from '../../theme';

/** Fades the cards that scroll under the `floating` controls of a `Screen`. */
export function BottomFade(): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[`${colors.background}00`, colors.background]}
      locations={[0, 0.7]}
      style={{
        position: 'absolute',
        top: -16,
        right: 0,
        bottom: 0,
        left: 0,
        pointerEvents: 'none',
      }}
    />
  );
}
