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

/** Gives an object fields that are worked out when first read. They are its own, so a copy or its JSON has them. */
export function withLazyFields<Target extends object>(
  target: Target,
  fields: { [Name in keyof Target]?: () => Target[Name] },
): Target {
  for (const name in fields) Object.defineProperty(target, name, { enumerable: true, get: lazy(fields[name]!) });
  return target;
}

/** Lets a caller keep the list that it has, so that nothing which depends on it is worked out again. */
export const sameItems = <Item>(
  a: readonly Item[],
  b: readonly Item[],
  same: (x: Item, y: Item) => boolean = Object.is,
) => a === b || (a.length === b.length && a.every((item, index) => same(item, b[index]!)));

/** Works a value out from a list, and keeps it for as long as the lists that follow hold the same items. */
export function memoizeLatest<Item, Value>(workOut: (items: readonly Item[]) => Value) {
  let latest: { items: readonly Item[]; value: Value } | undefined;
  return (items: readonly Item[]): Value => {
    if (!latest || !sameItems(items, latest.items)) latest = { items, value: workOut(items) };
    return latest.value;
  };
}
