import { act, renderHook } from '@testing-library/react-native';

import { useSliderDrag } from './useSliderDrag';

jest.useFakeTimers();

test('the value prop follows a refused tap and then returns', () => {
  const { result } = renderHook(() => useSliderDrag(20, jest.fn()));
  act(() => {
    result.current.onSlidingStart();
    result.current.onValueChange(80);
    result.current.onSlidingComplete(80);
  });
  expect(result.current.value).toBe(80);
  act(() => jest.runAllTimers());
  expect(result.current.value).toBe(20);
});
