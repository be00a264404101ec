const compareNewestFirst = (first, second) =>
  Number(first.updatedAt < second.updatedAt) -
  Number(first.updatedAt > second.updatedAt);

/**
 * Adds or replaces `changedSummaries` in `summaries`, which is sorted most
 * recently updated first and stays so. It runs on every edit, so it merges the
 * two lists instead of sorting all of them.
 */
export function mergeSummaries(summaries, changedSummaries) {
  const changedIds = new Set(changedSummaries.map(summary => summary.id));
  const pending = [...changedSummaries].sort(compareNewestFirst);
  const merged = [];
  let pendingIndex = 0;
  for (const summary of summaries) {
    while (pending[pendingIndex]?.updatedAt >= summary.updatedAt) {
      merged.push(pending[pendingIndex]);
      pendingIndex += 1;
    }
    if (!changedIds.has(summary.id)) {
      merged.push(summary);
    }
  }
  return merged.concat(pending.slice(pendingIndex));
}
