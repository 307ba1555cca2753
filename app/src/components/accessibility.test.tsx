import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import '../i18n';
import { ColorWheel } from './color/ColorWheel';
import { KelvinSlider } from './color/KelvinSlider';
import { SliderRow } from './controls/SliderRow';
import { TextField } from './fields/TextField';

const onChange = jest.fn();

function performAction(actionName: string) {
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });
}

afterEach(() => jest.clearAllMocks());

test.each([
  { value: 50, actionName: 'increment', expectedValue: 55 },
  { value: 50, actionName: 'decrement', expectedValue: 45 },
  { value: 3, actionName: 'decrement', expectedValue: 1 },
])('$actionName moves a slider from $value to $expectedValue', (testCase) => {
  render(<SliderRow icon="sunny" label="Brightness" value={testCase.value} onChange={onChange} />);
  performAction(testCase.actionName);
  expect(onChange.mock.calls).toEqual([[testCase.expectedValue, true]]);
});

test('the white slider reports its value in kelvins', () => {
  render(<KelvinSlider kelvin={2700} onChange={onChange} />);
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '2700K' });
});

test('increment turns the color wheel from red toward orange', () => {
  render(<ColorWheel color={{ r: 255, g: 0, b: 0 }} onChange={onChange} />);
  performAction('increment');
  expect(onChange.mock.calls).toEqual([[{ r: 255, g: 64, b: 0 }, true]]);
});

test('a field announces its error', () => {
  render(<TextField label="Name" />);
  screen.rerender(<TextField label="Name" error="Enter a name." />);
  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ['Enter a name.'],
  ]);
});
