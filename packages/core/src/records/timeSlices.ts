/** Half a frame at 60 Hz. */
const SLICE_DURATION_MS = 8;

/**
 * Calls `visitItem` for `items` in order, and lets the thread handle input between time slices.
 * Resolves early if `signal` has aborted during a pause.
 */
export async function visitInTimeSlices<Item>(
  items: Iterable<Item>,
  visitItem: (item: Item) => void,
  signal?: AbortSignal,
): Promise<void> {
  let sliceEnd = performance.now() + SLICE_DURATION_MS;
  for (const item of items) {
    if (performance.now() >= sliceEnd) {
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      if (signal?.aborted) return;
      sliceEnd = performance.now() + SLICE_DURATION_MS;
    }
    visitItem(item);
  }
}
