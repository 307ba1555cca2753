import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

/** One scrolling line of chips. It extends over `inset` points of its parent's padding. */
export function ChipRow({ inset, children }: { inset: number; children: ReactNode }): ReactElement {
  return (
    <View style={{ marginHorizontal: -inset }}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: 8, paddingHorizontal: inset }}
      >
        {children}
      </ScrollView>
    </View>
  );
}
