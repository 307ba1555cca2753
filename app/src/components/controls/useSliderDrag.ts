import { useEffect, useRef, useState } from 'react';

/**
 * The native thumb moves only when the `value` prop changes, and a tap's events can share one render.
 * Holding the released value this long lets the thumb return if the change is refused.
 */
const RELEASE_HOLD_MS = 100;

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
  const [drag, setDrag] = useState<{ value: number; isReleased: boolean } | null>(null);

  useEffect(() => {
    if (!drag?.isReleased) return undefined;
    const timer = setTimeout(() => setDrag(null), RELEASE_HOLD_MS);
    return () => clearTimeout(timer);
  }, [drag]);

  if (drag?.isReleased && drag.value === value) setDrag(null);

  return {
    value: drag?.value ?? value,
    onSlidingStart: () => {
      isDraggingRef.current = true;
      setDrag({ value, isReleased: false });
    },
    onValueChange: (currentValue) => {
      if (isDraggingRef.current) {
        setDrag({ value: currentValue, isReleased: false });
        onChange(currentValue, false);
      } else if (currentValue !== value) {
        onChange(currentValue, true);
      }
    },
    onSlidingComplete: (finalValue) => {
      isDraggingRef.current = false;
      setDrag({ value: finalValue, isReleased: true });
      onChange(finalValue, true);
    },
  };
}
