import { useRef, useState } from 'react';

export type SliderChangeHandler = (value: number, isFinal: boolean) => void;

interface SliderDrag {
  displayedValue: number;
  sliderProps: {
    value: number;
    onSlidingStart: () => void;
    onValueChange: (value: number) => void;
    onSlidingComplete: (value: number) => void;
  };
}

/**
 * Ignores `value` during a drag, so that a late update cannot move the thumb. A change outside a
 * drag comes from a screen reader or a keyboard, and is final.
 */
export function useSliderDrag(value: number, onChange: SliderChangeHandler): SliderDrag {
  const isDraggingRef = useRef(false);
  const [drag, setDrag] = useState<{ startValue: number; currentValue: number } | null>(null);
  return {
    displayedValue: drag?.currentValue ?? value,
    sliderProps: {
      value: drag?.startValue ?? value,
      onSlidingStart: () => {
        isDraggingRef.current = true;
        setDrag({ startValue: value, currentValue: value });
      },
      onValueChange: (currentValue) => {
        if (isDraggingRef.current) {
          setDrag((previousDrag) => previousDrag && { ...previousDrag, currentValue });
          onChange(currentValue, false);
        } else if (currentValue !== value) {
          onChange(currentValue, true);
        }
      },
      onSlidingComplete: (finalValue) => {
        isDraggingRef.current = false;
        setDrag(null);
        onChange(finalValue, true);
      },
    },
  };
}
