/** Caches `compute(record)` for as long as the immutable `record` lives. */
export function memoizeByIdentity(compute) {
  const cache = new WeakMap();
  return record => {
    if (!cache.has(record)) {
      cache.set(record, compute(record));
    }
    return cache.get(record);
  };
}

/**
 * Caches `compute(record)` for the latest record only. Suits large results
 * keyed on data that the undo history retains.
 */
export function memoizeLatest(compute) {
  let cache = new WeakMap();
  return record => {
    if (!cache.has(record)) {
      cache = new WeakMap([[record, compute(record)]]);
    }
    return cache.get(record);
  };
}
