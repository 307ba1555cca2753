/** Caches `compute` by the identity of its argument, which must be immutable. */
export function memoizeByIdentity<Key extends object, Value>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined && !cache.has(key)) {
      value = compute(key);
      cache.set(key, value);
    }
    return value as Value;
  };
}

interface CacheNode<Value> {
  children?: WeakMap<object, CacheNode<Value>>;
  value?: Value;
}

/** `memoizeByIdentity` for several arguments. `compute` must not return null or undefined. */
export function memoizeByIdentities<Keys extends object[], Value>(
  compute: (...keys: Keys) => Value,
): (...keys: Keys) => Value {
  const root: CacheNode<Value> = {};
  return (...keys) => {
    let node = root;
    for (const key of keys) {
      node.children ??= new WeakMap();
      const child = node.children.get(key) ?? {};
      node.children.set(key, child);
      node = child;
    }
    return (node.value ??= compute(...keys));
  };
}

/**
 * Caches `compute` by its primitive argument. `compute` must not return undefined. The cache is
 * emptied when it would exceed `maxEntryCount`.
 */
export function memoizeByKey<Key extends string | number, Value>(
  compute: (key: Key) => Value,
  maxEntryCount = Infinity,
): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      value = compute(key);
      if (cache.size >= maxEntryCount) cache.clear();
      cache.set(key, value);
    }
    return value;
  };
}
