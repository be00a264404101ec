/** Returns the first of the non-empty `items` with the greatest value. */
export function findMaxBy(items, getValue) {
  return items.reduce((best, item) =>
    getValue(item) > getValue(best) ? item : best,
  );
}
