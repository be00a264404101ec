/** Returns `object` with each value replaced by `transform(value, key)`. */
export function mapValues(object, transform) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, transform(value, key)]),
  );
}
