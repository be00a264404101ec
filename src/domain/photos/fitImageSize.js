/** Scales a size down, never up, so that its longer side is at most `maxSidePx`. */
export function fitImageSize({ widthPx, heightPx }, maxSidePx) {
  const scale = Math.min(1, maxSidePx / Math.max(widthPx, heightPx));
  return {
    widthPx: Math.max(1, Math.round(widthPx * scale)),
    heightPx: Math.max(1, Math.round(heightPx * scale)),
  };
}
