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
 * Caches `compute(record)` for the two latest records, such as a plan before and
 * after an edit. Suits large results keyed on data that the undo history retains.
 */
export function memoizeLatest(compute) {
  let latest = new WeakMap();
  let previous = new WeakMap();
  return record => {
    if (!latest.has(record)) {
      const result = previous.has(record)
        ? previous.get(record)
        : compute(record);
      previous = latest;
      latest = new WeakMap([[record, result]]);
    }
    return latest.get(record);
  };
}
