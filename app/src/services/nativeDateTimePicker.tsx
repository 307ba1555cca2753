import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DateTimePicker, DateTimePickerProps } from './platformServices';

// The library's component reopens the dialog, discarding the selection, whenever a callback prop
// changes identity. The imperative API opens it once.
function AndroidDialog({ mode, value, onChange, onClose }: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      onDismiss: onClose,
      onValueChange: (_event, selectedValue) => {
        onChange(selectedValue);
        onClose();
      },
    });
  });
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosPicker(props: DateTimePickerProps): ReactElement {
  return (
    <NativePicker
      accessibilityLabel={props.accessibilityLabel}
      display={props.mode === 'time' ? 'spinner' : 'inline'}
      mode={props.mode}
      onValueChange={(_event, selectedValue) => props.onChange(selectedValue)}
      style={{ alignSelf: 'center' }}
      themeVariant={props.colorScheme}
      value={props.value}
    />
  );
}

export const nativeDateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Component: AndroidDialog }
    : { presentation: 'inline', Component: IosPicker };
