/** About a frame. */
const SLICE_MS = 16;
const ITEMS_PER_CLOCK_READ = 64;

let sliceStart = 0;

/** Hands the thread back to the screen if this stretch of work has had its share. */
export async function yieldToUi(): Promise<void> {
  if (performance.now() - sliceStart < SLICE_MS) return;
  await new Promise((resolve) => setTimeout(resolve, 0));
  sliceStart = performance.now();
}

/** Visits a long list without freezing the screen. Items added on the way are visited too. */
export async function forEachSliced<Item>(items: readonly Item[], visit: (item: Item) => void): Promise<void> {
  for (let index = 0; index < items.length; index++) {
    if (index % ITEMS_PER_CLOCK_READ === 0 && performance.now() - sliceStart >= SLICE_MS) await yieldToUi();
    visit(items[index]!);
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

type Queue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in order. A task that fails does not stop the next. */
export function createQueue(): Queue {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}

/** For work that reads the latest state when it starts: calls made while it waits its turn share one run. */
export function coalesce(work: () => Promise<void>): () => Promise<void> {
  const inOrder = createQueue();
  let waiting: Promise<void> | undefined;
  return () =>
    (waiting ??= inOrder(() => {
      waiting = undefined;
      return work();
    }));
}

/** Waits for `work`, but gives up with `undefined` after `ms`. The work itself goes on. */
export function atMost<Result>(ms: number, work: Promise<Result>): Promise<Result | undefined> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(undefined), ms);
    work.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
