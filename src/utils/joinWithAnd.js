/** Joins the non-empty `texts` as "a", "a and b" or "a, b and c". */
export function joinWithAnd(texts) {
  return texts.length === 1
    ? texts[0]
    : `${texts.slice(0, -1).join(', ')} and ${texts.at(-1)}`;
}
