/** Caches the result of `compute` for each key, for the lifetime of the returned function. */
export function memoize<Key, Value extends object>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new Map<Key, Value>()
  return key => {
    const cachedValue = cache.get(key)
    if (cachedValue) return cachedValue

    const value = compute(key)
    cache.set(key, value)
    return value
  }
}
