import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { useTheme } from '../../theme';
import { Button } from '../controls/Button';
import { Sheet } from '../overlays/Sheet';
import { ButtonField, FieldValue } from './ButtonField';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface PickerFieldProps<Value> extends FieldProps {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The system picker: a wheel in a sheet on iOS, and a dialog on Android. */
export function PickerField<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  ...frameProps
}: PickerFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? '';
  const items = options.map((option) => (
    <Picker.Item key={option.value} label={option.label} value={option.value} />
  ));
  const pickerProps = {
    accessibilityLabel: label,
    selectedValue: value,
    // The picker may report a numeric value as a string.
    onValueChange: (selectedValue: Value) => {
      const selectedOption = options.find(
        (option) => String(option.value) === String(selectedValue),
      );
      if (selectedOption) onChange(selectedOption.value);
    },
  };

  if (Platform.OS === 'ios') {
    const closeSheet = (): void => setIsSheetOpen(false);
    return (
      <>
        <ButtonField
          {...frameProps}
          label={label}
          value={selectedLabel}
          onPress={() => setIsSheetOpen(true)}
        />
        <Sheet
          title={label}
          isOpen={isSheetOpen}
          isDraggable={false}
          onClose={closeSheet}
          footer={<Button label={t('done')} onPress={closeSheet} />}
        >
          <Picker {...pickerProps} itemStyle={{ color: colors.foreground }}>
            {items}
          </Picker>
        </Sheet>
      </>
    );
  }

  return (
    <FieldFrame {...frameProps}>
      <View aria-hidden>
        <FieldValue label={label} value={selectedLabel} />
      </View>
      {/* The collapsed picker cannot be styled, so it is transparent and only receives the press. */}
      <Picker
        {...pickerProps}
        prompt={label}
        style={{ position: 'absolute', width: '100%', height: '100%', opacity: 0.01 }}
      >
        {items}
      </Picker>
    </FieldFrame>
  );
}
