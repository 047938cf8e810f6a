/**
 * Calls `compute` once per distinct key. A transcript repeats few dates, hours and labels many times, mostly in a row,
 * and comparing a key with the previous one is cheaper than hashing it.
 */
export function memoize<Value extends NonNullable<unknown> | null>(
  compute: (key: string) => Value,
): (key: string) => Value {
  const cache = new Map<string, Value>();
  let previousKey: string | undefined;
  let previousValue: Value;
  return (key) => {
    if (key === previousKey) return previousValue;
    let value = cache.get(key);
    if (value === undefined) {
      value = compute(key);
      cache.set(key, value);
    }
    previousKey = key;
    previousValue = value;
    return value;
  };
}
