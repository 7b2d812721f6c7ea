/** Works a value out once per object, for as long as that object lives. */
export function memoizeWeak<Key extends object, Value>(workOut: (key: Key) => Value): (key: Key) => Value {
  const known = new WeakMap<Key, Value>();
  return (key) => {
    let value = known.get(key);
    if (value === undefined) known.set(key, (value = workOut(key)));
    return value;
  };
}

/** Works a value out on first use. */
export function lazy<Value>(workOut: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= workOut());
}

/** Lets a caller keep the list that it has, so that nothing which depends on it is worked out again. */
export const sameItems = <Item>(
  a: readonly Item[],
  b: readonly Item[],
  same: (x: Item, y: Item) => boolean = Object.is,
) => a === b || (a.length === b.length && a.every((item, index) => same(item, b[index]!)));
