import { type ReactElement, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { TextInput, type TextInputProps, useWindowDimensions } from 'react-native';

import { useTheme } from '../../theme';
import { Text } from '../Text';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useAutoFocus } from './useAutoFocus';

/** The input extends under its label, so that a press anywhere in the frame focuses it. */
const LABEL_CLEARANCE = 22;

interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
}

export function TextField({
  ref,
  label,
  error,
  hint,
  className,
  style,
  autoFocus = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);
  const isFocusedOnMount = useAutoFocus(inputRef, autoFocus);
  const { fontScale } = useWindowDimensions();
  const fontClass = inputProps.value ? 'font-semibold' : 'font-medium';
  return (
    <FieldFrame error={error} hint={hint} isFocused={isFocused} className={className}>
      <Text
        aria-hidden
        variant="caption"
        weight="medium"
        color="muted"
        numberOfLines={1}
        className="absolute left-3 top-1.5"
      >
        {label}
      </Text>
      <TextInput
        ref={inputRef}
        aria-label={label}
        autoFocus={isFocusedOnMount}
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={2}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={`relative min-h-[50px] px-3 pb-1.5 text-[15px] text-foreground outline-none ${fontClass}`}
        style={[{ paddingTop: LABEL_CLEARANCE * Math.min(fontScale, 1.5) }, style]}
        {...inputProps}
      />
    </FieldFrame>
  );
}
