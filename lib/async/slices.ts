/** About a frame. */
const SLICE_MS = 16;
const ITEMS_PER_CLOCK_READ = 64;

let sliceStart = 0;

/** Hands the thread back to the screen if this stretch of work has had its share. */
export async function breathe(): Promise<void> {
  if (performance.now() - sliceStart < SLICE_MS) return;
  await new Promise((resolve) => setTimeout(resolve, 0));
  sliceStart = performance.now();
}

/** Visits a long list without freezing the screen. */
export async function forEachSliced<Item>(items: readonly Item[], visit: (item: Item) => void): Promise<void> {
  for (let start = 0; start < items.length; start += ITEMS_PER_CLOCK_READ) {
    if (performance.now() - sliceStart >= SLICE_MS) await breathe();
    const end = Math.min(items.length, start + ITEMS_PER_CLOCK_READ);
    for (let index = start; index < end; index++) visit(items[index]!);
  }
}

export async function mapSliced<Item, Result>(
  items: readonly Item[],
  convert: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  await forEachSliced(items, (item) => results.push(convert(item)));
  return results;
}
