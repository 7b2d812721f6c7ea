/** Works a value out once per object, for as long as that object lives. */
export function rememberPer<Key extends object, Value>(workOut: (key: Key) => Value): (key: Key) => Value {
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
