/**
 * Narrows each list of `nameLists` to the names that `filters` holds. A list
 * with no such name stays whole. Throws if a filter is in no list.
 */
function applyFilters(filters, nameLists) {
  const knownFilters = nameLists.flat();
  const unknownFilter = filters.find(filter => !knownFilters.includes(filter));
  if (unknownFilter) {
    throw new Error(
      `Unknown argument "${unknownFilter}"; expected one of: ${knownFilters.join(', ')}.`,
    );
  }
  return nameLists.map(names => {
    const matches = names.filter(name => filters.includes(name));
    return matches.length > 0 ? matches : names;
  });
}

module.exports = { applyFilters };
