import { clamp } from 'es-toolkit';
import { type ReactElement, useRef, useState } from 'react';
import { Pressable, View } from 'react-native';

interface PressableRowsProps {
  label: string;
  rowHeight: number;
  /** Each needs a `key`. */
  children: ReactElement[];
  /** A screen reader or a keyboard gives the last touched row, at first row 0. */
  onPress: (rowIndex: number) => void;
}

/** Chart rows that are too low to be touch targets. They form one button that reports the row. */
export function PressableRows({
  label,
  rowHeight,
  children,
  onPress,
}: PressableRowsProps): ReactElement {
  const rowIndexRef = useRef(0);
  const [highlightedIndex, setHighlightedIndex] = useState<number | null>(null);
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPressIn={({ nativeEvent: { locationY = 0 } }) => {
        rowIndexRef.current = clamp(Math.floor(locationY / rowHeight), 0, children.length - 1);
        setHighlightedIndex(rowIndexRef.current);
      }}
      onPressOut={() => setHighlightedIndex(null)}
      onPress={() => onPress(rowIndexRef.current)}
    >
      {children.map((row, index) => (
        // Without pointer events on the rows, `locationY` is relative to the button.
        <View
          key={row.key}
          className={`justify-center ${index === highlightedIndex ? 'opacity-50' : 'opacity-100'}`}
          style={{ height: rowHeight, pointerEvents: 'none' }}
        >
          {row}
        </View>
      ))}
    </Pressable>
  );
}
