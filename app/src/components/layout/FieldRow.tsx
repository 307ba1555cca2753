import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from './useIsLargeText';

/** Fields or buttons in columns of equal width. Large text stacks them. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View className={`gap-2.5 ${isLargeText ? 'flex-col' : 'flex-row'}`}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} className={isLargeText ? 'w-full' : 'flex-1'}>
            {child}
          </View>
        ))}
    </View>
  );
}
