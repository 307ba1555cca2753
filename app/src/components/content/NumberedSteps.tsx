import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../Text';

export function NumberedSteps({ steps }: { steps: readonly string[] }): ReactElement {
  return (
    <View className="gap-3">
      {steps.map((step, index) => (
        <View key={step} accessible className="flex-row items-start gap-3">
          <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-link-fill">
            <Text variant="caption" weight="bold" color="link">
              {index + 1}
            </Text>
          </View>
          <Text className="flex-1 pt-px">{step}</Text>
        </View>
      ))}
    </View>
  );
}
