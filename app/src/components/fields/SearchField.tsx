import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { useTheme } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../Icon';
import { MAX_BAR_FONT_SCALE, Text } from '../Text';
import { FieldFrame } from './FieldFrame';

/** A list with more items than this gets a search field. */
export const SEARCH_THRESHOLD = 8;

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (query: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame isFocused={isFocused}>
      <View className="flex-row items-center pl-3">
        <Icon name="search" size={18} color="muted" />
        <TextInput
          role="searchbox"
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.muted}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          value={value}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className="min-h-11 min-w-0 flex-1 px-2 font-medium text-[15px] text-foreground outline-none"
        />
        {value !== '' && (
          <IconButton
            icon="close-circle"
            color="muted"
            label={t('clearSearch')}
            onPress={() => onChangeText('')}
          />
        )}
      </View>
    </FieldFrame>
  );
}

export function NoMatches({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text color="muted" className="py-6 text-center">
      {t('noMatches', { query: query.trim() })}
    </Text>
  );
}
