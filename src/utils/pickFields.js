/** Returns a copy of `object` with only those of `fields` that it has. */
export function pickFields(object, fields) {
  return Object.fromEntries(
    Object.entries(object).filter(([field]) => fields.includes(field)),
  );
}
