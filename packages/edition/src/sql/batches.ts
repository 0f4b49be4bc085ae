/** Cuts `items` into runs that each end with the item that brings their size up to `limit`. */
export function inBatches<Item extends { size: number }>(
  items: readonly Item[],
  limit: number,
): Item[][] {
  const batches: Item[][] = [];
  let room = 0;
  for (const item of items) {
    if (room <= 0) {
      batches.push([]);
      room = limit;
    }
    batches.at(-1)?.push(item);
    room -= item.size;
  }
  return batches;
}
