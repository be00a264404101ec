export function splitIntoRows(items, columnCount) {
  return Array.from(
    { length: Math.ceil(items.length / columnCount) },
    (_, row) => items.slice(row * columnCount, (row + 1) * columnCount),
  );
}
