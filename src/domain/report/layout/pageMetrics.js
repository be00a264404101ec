const PX_PER_PT = 96 / 72;
const PAPER_SIZES = {
  letter: { widthPt: 612, heightPt: 792 },
  a4: { widthPt: 595, heightPt: 842 },
};
const MARGIN_PX = 48;
const FOOTER_HEIGHT_PX = 16;
// A page box as tall as the paper can round up and emit a blank page.
const ROUNDING_ALLOWANCE_PX = 6;

/** Returns the paper in points, and the page box and its content in CSS pixels. */
export function getPageMetrics(paperSize) {
  const { widthPt, heightPt } = PAPER_SIZES[paperSize];
  const widthPx = Math.floor(widthPt * PX_PER_PT);
  const heightPx = Math.floor(heightPt * PX_PER_PT) - ROUNDING_ALLOWANCE_PX;
  return {
    widthPt,
    heightPt,
    widthPx,
    heightPx,
    marginPx: MARGIN_PX,
    contentWidthPx: widthPx - 2 * MARGIN_PX,
    contentHeightPx: heightPx - 2 * MARGIN_PX - FOOTER_HEIGHT_PX,
  };
}
