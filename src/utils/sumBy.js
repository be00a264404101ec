export function sumBy(items, getValue) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}
