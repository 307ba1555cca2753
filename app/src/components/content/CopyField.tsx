import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { IconButton } from '../controls/IconButton';
import { runWithErrorToast } from '../overlays/runWithErrorToast';
import { Text } from '../Text';
import { copyText } from './copyText';

const MONOSPACE_STYLE = { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) };

interface CopyFieldProps {
  label: string;
  value: string;
  copyLabel: string;
  onCopy?: () => void;
}

/** Read-only text that is meant to be pasted elsewhere. */
export function CopyField({ label, value, copyLabel, onCopy }: CopyFieldProps): ReactElement {
  return (
    <View className="flex-row items-center rounded-tile bg-inset pl-3">
      <View className="flex-1 gap-0.5 py-2">
        <Text variant="caption" weight="medium" color="muted">
          {label}
        </Text>
        <Text selectable variant="secondary" style={MONOSPACE_STYLE}>
          {value}
        </Text>
      </View>
      <IconButton
        icon="copy-outline"
        color="link"
        label={copyLabel}
        onPress={() => runWithErrorToast(() => copyText(value).then(onCopy))}
      />
    </View>
  );
}
