import { defaultRangeExtractor, useVirtualizer, type Virtualizer } from '@tanstack/react-virtual';
import { clamp, union } from 'es-toolkit';
import { type KeyboardEvent, type RefObject, useState } from 'react';
import { flushSync } from 'react-dom';

export const HEADER_HEIGHT = 40;

const ROW_OFFSETS: Partial<Record<string, number>> = {
  ArrowUp: -1,
  ArrowDown: 1,
  PageUp: -10,
  PageDown: 10,
  Home: -Infinity,
  End: Infinity,
};

interface VirtualRows {
  virtualizer: Virtualizer<HTMLDivElement, Element>;
  /** The one row whose checkbox is in the tab order. It stays mounted when scrolled out of view. */
  activeIndex: number;
  setActiveIndex: (index: number) => void;
  moveFocus: (event: KeyboardEvent) => void;
}

export function useVirtualRows(
  scrollRef: RefObject<HTMLDivElement | null>,
  rowCount: number,
  rowHeight: number,
): VirtualRows {
  const [requestedIndex, setActiveIndex] = useState(0);
  const activeIndex = Math.min(requestedIndex, rowCount - 1);
  // eslint-disable-next-line react-hooks/incompatible-library -- React Compiler is not used
  const virtualizer = useVirtualizer({
    count: rowCount,
    overscan: 6,
    scrollMargin: HEADER_HEIGHT,
    scrollPaddingStart: HEADER_HEIGHT,
    estimateSize: () => rowHeight,
    getScrollElement: () => scrollRef.current,
    rangeExtractor: (range) =>
      union(defaultRangeExtractor(range), [activeIndex]).sort((first, second) => first - second),
  });

  function moveFocus(event: KeyboardEvent): void {
    const offset = ROW_OFFSETS[event.key];
    if (offset === undefined) return;
    event.preventDefault();
    const index = clamp(activeIndex + offset, 0, rowCount - 1);
    flushSync(() => setActiveIndex(index));
    virtualizer.scrollToIndex(index);
    scrollRef.current
      ?.querySelector<HTMLElement>(`[data-index="${index}"] input`)
      ?.focus({ preventScroll: true });
  }

  return { virtualizer, activeIndex, setActiveIndex, moveFocus };
}
