import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../Text';

/** Splits an 8-character code in half, as in "ABCD-2345". */
export function formatCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

/** An invite or pairing code, large enough to read out or to show to someone. */
export function CodeDisplay({ code, caption }: { code: string; caption: string }): ReactElement {
  return (
    <View className="items-center gap-1 rounded-card border-2 border-dashed border-accent bg-link-fill px-2 py-4">
      <Text
        selectable
        adjustsFontSizeToFit
        variant="display"
        numberOfLines={1}
        style={{ fontSize: 32, letterSpacing: 1 }}
      >
        {formatCode(code)}
      </Text>
      <Text variant="secondary" color="link" className="text-center">
        {caption}
      </Text>
    </View>
  );
}
