import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { playSelectionHaptic } from '../haptics';
import { Text } from '../Text';

/** A larger label would break inside a word. */
const MAX_LABEL_SCALE = 1.4;

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; isDisabled?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-[11px] bg-inset">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={option.isDisabled}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            className={`min-h-11 flex-1 flex-row p-[3px] active:opacity-70 ${option.isDisabled ? 'opacity-30' : 'opacity-100'}`}
          >
            <View
              className={`flex-1 justify-center rounded-tile ${isSelected ? 'bg-primary' : 'bg-inset'}`}
            >
              <Text
                variant="secondary"
                weight="semibold"
                color={isSelected ? 'on-solid' : 'foreground'}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
