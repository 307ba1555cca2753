import { render, screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';

import { TextField } from './TextField';

jest.useFakeTimers();
afterEach(() => jest.clearAllMocks());

function renderFocusedField(platform: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  render(<TextField label="Name" autoFocus />);
  jest.runAllTimers();
}

test('on Android, autoFocus focuses the input after it has mounted', () => {
  renderFocusedField('android');
  expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', false);
  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});

test('on iOS, autoFocus is left to the native input', () => {
  renderFocusedField('ios');
  expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', true);
  expect(TextInput.prototype.focus).not.toHaveBeenCalled();
});
