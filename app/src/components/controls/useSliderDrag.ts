import { useRef, useState } from 'react';

export type SliderChangeHandler = (value: number, isFinal: boolean) => void;

interface SliderDragProps {
  value: number;
  onSlidingStart: () => void;
  onValueChange: (value: number) => void;
  onSlidingComplete: (value: number) => void;
}

/**
 * Returns slider props that ignore `value` during a drag, so that a late update cannot move the
 * thumb. A change outside a drag comes from a screen reader or a keyboard, and is final.
 */
export function useSliderDrag(value: number, onChange: SliderChangeHandler): SliderDragProps {
  const isDraggingRef = useRef(false);
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  return {
    value: draggedValue ?? value,
    onSlidingStart: () => {
      isDraggingRef.current = true;
      setDraggedValue(value);
    },
    onValueChange: (currentValue) => {
      if (isDraggingRef.current) {
        setDraggedValue(currentValue);
        onChange(currentValue, false);
      } else if (currentValue !== value) {
        onChange(currentValue, true);
      }
    },
    onSlidingComplete: (finalValue) => {
      isDraggingRef.current = false;
      setDraggedValue(null);
      onChange(finalValue, true);
    },
  };
}
