/** Formats a count with its noun: "1 room", "3 rooms". */
export function formatCount(count, label, pluralLabel = `${label}s`) {
  return `${count} ${count === 1 ? label : pluralLabel}`;
}
