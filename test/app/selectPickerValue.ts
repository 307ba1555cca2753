import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { pressButton } from './interactions';

/** Selects `value` in a `PickerField`, which on iOS is inside a sheet. */
export async function selectPickerValue(label: string, value: string | number) {
  const isInSheet = Platform.OS === 'ios';
  if (isInSheet) await pressButton(new RegExp(`^${label}: `));
  const picker = await waitFor(() => {
    const match = screen
      .UNSAFE_getAllByType(Picker)
      .find(({ props }) => props.accessibilityLabel === label);
    if (!match) throw new Error(`No picker has the label "${label}".`);
    return match;
  });
  const items = picker.props.children as ReactElement<{ value: unknown }>[];
  fireEvent(
    picker,
    'valueChange',
    value,
    items.findIndex((item) => item.props.value === value),
  );
  if (isInSheet) await pressButton('Done');
}
