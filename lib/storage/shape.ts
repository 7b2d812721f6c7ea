const kindOf = (value: unknown) => (value === null ? 'null' : Array.isArray(value) ? 'list' : typeof value);

export const isSameKind = (value: unknown, example: unknown) => kindOf(value) === kindOf(example);

/** Whether stored JSON has each of the example's fields, and of the same kind. */
export const isShapedLike = (value: unknown, example: unknown) =>
  isSameKind(value, example) &&
  Object.entries(example ?? {}).every(([name, field]) => isSameKind((value as Record<string, unknown>)[name], field));
