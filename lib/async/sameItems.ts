/** Lets a caller keep the list that it has, so that nothing which depends on it is worked out again. */
export const sameItems = <Item>(
  a: readonly Item[],
  b: readonly Item[],
  same: (x: Item, y: Item) => boolean = Object.is,
) => a === b || (a.length === b.length && a.every((item, index) => same(item, b[index]!)));
