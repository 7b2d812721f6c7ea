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
