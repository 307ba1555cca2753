import { useWindowDimensions } from 'react-native';

/** A 360 pt window falls below this at a font scale of 1.3. */
const MIN_SCALED_WIDTH = 280;

/** True when the system's text size leaves no room for two texts side by side. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
