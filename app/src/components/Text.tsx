import { createContext, type ReactElement, useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANTS = {
  display: { sizeClass: 'text-display', weight: 'bold', maxScale: 1.2 },
  title: { sizeClass: 'text-title', weight: 'bold', maxScale: 1.2 },
  heading: { sizeClass: 'text-heading', weight: 'semibold', maxScale: 1.85 },
  subheading: { sizeClass: 'text-subheading', weight: 'semibold', maxScale: 2 },
  body: { sizeClass: 'text-body', weight: 'medium', maxScale: 2 },
  secondary: { sizeClass: 'text-secondary', weight: 'medium', maxScale: 2 },
  caption: { sizeClass: 'text-caption', weight: 'semibold', maxScale: 1.5 },
} as const;

/** Bars do not scroll, so their text grows less and leaves room for the content. */
export const MAX_BAR_FONT_SCALE = 1.35;

/** Limits how far the system's text size enlarges the descendants' text. */
export const MaxFontScaleContext = createContext(Infinity);

const WEIGHT_CLASSES = { medium: 'font-medium', semibold: 'font-semibold', bold: 'font-bold' };

const COLOR_CLASSES = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  link: 'text-link',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  'on-solid': 'text-on-solid',
};

export type TextColor = keyof typeof COLOR_CLASSES;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: TextColor;
  weight?: keyof typeof WEIGHT_CLASSES;
}

export function Text({
  variant = 'body',
  color = 'foreground',
  weight = VARIANTS[variant].weight,
  className = '',
  'aria-live': liveRegion,
  ...textProps
}: TextProps): ReactElement {
  const { sizeClass, maxScale } = VARIANTS[variant];
  const inheritedMaxScale = useContext(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(maxScale, inheritedMaxScale)}
      // Unlike View, the native Text does not translate `aria-live`.
      accessibilityLiveRegion={liveRegion === 'off' ? 'none' : liveRegion}
      className={`${sizeClass} ${WEIGHT_CLASSES[weight]} ${COLOR_CLASSES[color]} ${className}`}
      {...textProps}
    />
  );
}
