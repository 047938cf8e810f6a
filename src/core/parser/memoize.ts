/** Calls `compute` once per distinct key. A transcript repeats few dates, times and labels many times. */
export function memoize<Value extends NonNullable<unknown> | null>(
  compute: (key: string) => Value,
): (key: string) => Value {
  const cache = new Map<string, Value>();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
}
