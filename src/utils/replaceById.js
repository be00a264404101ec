export function replaceById(items, replacement) {
  return items.map(item => (item.id === replacement.id ? replacement : item));
}

/** Replaces the item that has the id of `item`, or else appends `item`. */
export function upsertById(items, item) {
  return items.some(({ id }) => id === item.id)
    ? replaceById(items, item)
    : [...items, item];
}
