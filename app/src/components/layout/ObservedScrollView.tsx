import { Emitter } from '@eavelight/mesh';
import {
  createContext,
  type ReactElement,
  type RefObject,
  useContext,
  useEffect,
  useState,
} from 'react';
import { Dimensions, ScrollView, type ScrollViewProps, type View } from 'react-native';

const SCROLL_EVENT_INTERVAL_MS = 100;

/** Emits when the content of the enclosing `ObservedScrollView` has moved. */
export const ScrollEventsContext = createContext<Emitter<void> | null>(null);

/** A scroll view whose descendants can call `useIsInViewport`. */
export function ObservedScrollView(props: ScrollViewProps): ReactElement {
  const [scrollEvents] = useState(() => new Emitter<void>());
  const emitScroll = (): void => scrollEvents.emit();
  return (
    <ScrollEventsContext value={scrollEvents}>
      <ScrollView
        {...props}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={emitScroll}
        onScrollEndDrag={emitScroll}
        onMomentumScrollEnd={emitScroll}
        onContentSizeChange={emitScroll}
      />
    </ScrollEventsContext>
  );
}

/** False while an `ObservedScrollView` has moved the view above or below the window. */
export function useIsInViewport(viewRef: RefObject<View | null>): boolean {
  const scrollEvents = useContext(ScrollEventsContext);
  const [isInViewport, setIsInViewport] = useState(true);
  useEffect(
    () =>
      scrollEvents?.subscribe(() =>
        viewRef.current?.measureInWindow((_x, y, _width, height) =>
          setIsInViewport(y + height >= 0 && y <= Dimensions.get('window').height),
        ),
      ),
    [scrollEvents, viewRef],
  );
  return isInViewport;
}
