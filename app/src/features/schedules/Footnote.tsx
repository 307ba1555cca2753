import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName, Text } from '../../components';

/** A remark that needs no action, and so is quieter than a `Banner`. */
export function Footnote({ icon, message }: { icon: IconName; message: string }): ReactElement {
  return (
    <View className="flex-row gap-3">
      <View className="w-9 items-center">
        <Icon name={icon} size={18} color="muted" />
      </View>
      <Text variant="secondary" color="muted" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
