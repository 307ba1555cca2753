/** Returns a copy of `items` with the item at `sourceIndex` moved to `targetIndex`. */
export function moveItem<Item>(
  items: readonly Item[],
  sourceIndex: number,
  targetIndex: number,
): Item[] {
  const movedItems = [...items];
  movedItems.splice(targetIndex, 0, ...movedItems.splice(sourceIndex, 1));
  return movedItems;
}
