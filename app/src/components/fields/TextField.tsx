import { type ReactElement, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '../../theme';
import { Text } from '../Text';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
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
        aria-label={label}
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
        className="relative min-h-[50px] px-3 pb-1.5 pt-[22px] font-semibold text-[15px] text-foreground outline-none"
        {...inputProps}
      />
    </FieldFrame>
  );
}
