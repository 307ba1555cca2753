import { useIsFocused } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { buildEffect, buildLightState } from '../../../../test/factories';
import { ObservedScrollView } from '../layout/ObservedScrollView';
import { PixelColumns } from './PixelColumns';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

beforeAll(async () => {
  // Importing Reanimated queues its frame callback setup on real timers.
  await new Promise((resolve) => scheduleOnUI(resolve));
  jest.useFakeTimers();
});

/** The distinct colors that the first pixel of a red and blue chase shows within two seconds. */
function collectFirstPixelColors({
  isFocused = true,
  isMotionReduced = false,
  isAnimated = true,
  windowY = 100,
}) {
  jest.mocked(useIsFocused).mockReturnValue(isFocused);
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  render(
    <PixelColumns
      state={buildLightState({ mode: 'effect' })}
      effect={buildEffect()}
      isAnimated={isAnimated}
      pixelCount={4}
      unlitColor={{ r: 0, g: 0, b: 0 }}
    />,
    { wrapper: ObservedScrollView },
  );
  View.prototype.measureInWindow.mockImplementation((callback) => callback(0, windowY, 300, 30));
  fireEvent.scroll(screen.UNSAFE_getByType(ScrollView));
  const [, column] = screen.UNSAFE_getByType(PixelColumns).findAllByType('View');
  const colors = new Set();
  for (let frameIndex = 0; frameIndex < 20; frameIndex++) {
    act(() => jest.advanceTimersByTime(100));
    const style = column.props.jestAnimatedStyle
      ? getAnimatedStyle(column)
      : StyleSheet.flatten(column.props.style);
    colors.add(style.backgroundColor);
  }
  return [...colors];
}

test('a visible effect animates', () => {
  expect(collectFirstPixelColors({})).toEqual(expect.arrayContaining(['#ff0000', '#0000ff']));
});

test.each([
  { isFocused: false },
  { isMotionReduced: true },
  { isAnimated: false },
  { windowY: -31 },
  { windowY: 5_000 },
])('an effect keeps its first frame with %j', (conditions) => {
  expect(collectFirstPixelColors(conditions)).toEqual(['#ff0000']);
});
