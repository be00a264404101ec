const CHARACTER_WIDTH_PX = 6.6;
const CHIP_PADDING_PX = 22;
const OVERFLOW_CHIP_WIDTH_PX = 38;

/**
 * Estimates how many chips fit in one row beside a "+N" chip for the rest. The
 * first always shows, shortened if needed. An estimate spares each list row a
 * second render after measuring.
 */
export function countFittingTags(tags, { widthPx, fontScale }) {
  let usedWidthPx = 0;
  for (const [index, { label }] of tags.entries()) {
    usedWidthPx +=
      label.length * CHARACTER_WIDTH_PX * fontScale + CHIP_PADDING_PX;
    const reservedPx = index < tags.length - 1 ? OVERFLOW_CHIP_WIDTH_PX : 0;
    if (index > 0 && usedWidthPx + reservedPx > widthPx) {
      return index;
    }
  }
  return tags.length;
}
