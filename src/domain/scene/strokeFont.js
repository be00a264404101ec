// The phone's GL context has no text or 2D canvas, so dimension labels use this
// stroke font of the characters in a formatted length. A glyph is an advance
// and polylines, in a box 10 units tall with y down.
import { convertToRadians } from '../geometry/vector';

const GLYPH_HEIGHT = 10;
const ARC_STEP_DEG = 30;

/** Angles run clockwise on screen from the +x axis. */
function listEllipsePoints(
  [centerX, centerY],
  [radiusX, radiusY],
  fromDeg,
  toDeg,
) {
  const stepCount = Math.ceil(Math.abs(toDeg - fromDeg) / ARC_STEP_DEG);
  return Array.from({ length: stepCount + 1 }, (_, step) => {
    const angleRad = convertToRadians(
      fromDeg + ((toDeg - fromDeg) * step) / stepCount,
    );
    return [
      centerX + radiusX * Math.cos(angleRad),
      centerY + radiusY * Math.sin(angleRad),
    ];
  });
}

const createGlyph = (width, ...polylines) => ({ width, polylines });
const createDigit = (...polylines) => createGlyph(6, ...polylines);
const SIX = createDigit(
  listEllipsePoints([3, 6.9], [3, 3.1], 0, 360),
  listEllipsePoints([4.6, 6.9], [4.6, 6.9], 180, 270),
);

const GLYPHS = {
  0: createDigit([
    ...listEllipsePoints([3, 3.4], [3, 3.4], 180, 360),
    ...listEllipsePoints([3, 6.6], [3, 3.4], 0, 180),
    [0, 3.4],
  ]),
  1: createGlyph(4, [
    [0, 1.8],
    [3, 0],
    [3, 10],
  ]),
  2: createDigit([
    ...listEllipsePoints([3, 2.8], [2.8, 2.8], 190, 400),
    [0.2, 10],
    [6, 10],
  ]),
  3: createDigit(
    listEllipsePoints([2.9, 2.4], [2.7, 2.4], 205, 450),
    listEllipsePoints([2.9, 7.4], [3, 2.6], 270, 520),
  ),
  4: createDigit([
    [4.6, 10],
    [4.6, 0],
    [0, 7.2],
    [6.2, 7.2],
  ]),
  5: createDigit([
    [5.5, 0],
    [1, 0],
    ...listEllipsePoints([2.9, 6.8], [3.1, 3.2], 225, 510),
  ]),
  6: SIX,
  7: createDigit([
    [0, 0],
    [6, 0],
    [2, 10],
  ]),
  8: createDigit(
    listEllipsePoints([3, 2.35], [2.6, 2.35], 0, 360),
    listEllipsePoints([3, 7.35], [3, 2.65], 0, 360),
  ),
  9: createDigit(
    ...SIX.polylines.map(points => points.map(([x, y]) => [6 - x, 10 - y])),
  ),
  m: createGlyph(
    8,
    [
      [0, 3],
      [0, 10],
    ],
    [...listEllipsePoints([2, 5.2], [2, 2.2], 180, 360), [4, 10]],
    [...listEllipsePoints([6, 5.2], [2, 2.2], 180, 360), [8, 10]],
  ),
  "'": createGlyph(0, [
    [0, 0],
    [0, 2.6],
  ]),
  '"': createGlyph(
    2.6,
    [
      [0, 0],
      [0, 2.6],
    ],
    [
      [2.6, 0],
      [2.6, 2.6],
    ],
  ),
  '/': createGlyph(3.5, [
    [3.5, 0],
    [0, 10],
  ]),
  ' ': createGlyph(1),
};
const LETTER_SPACING = 2.9;

/**
 * Returns `{ width, segments }` for `text` at `height`, with the origin at the
 * middle of its left edge. Each segment is `[startX, startY, endX, endY]`.
 */
export function layOutText(text, height) {
  const scale = height / GLYPH_HEIGHT;
  const segments = [];
  let left = 0;
  for (const character of text) {
    const { width, polylines } = GLYPHS[character];
    for (const polyline of polylines) {
      const points = polyline.map(([x, y]) => [
        (left + x) * scale,
        y * scale - height / 2,
      ]);
      points
        .slice(1)
        .forEach((end, index) => segments.push([...points[index], ...end]));
    }
    left += width + LETTER_SPACING;
  }
  return { width: (left - LETTER_SPACING) * scale, segments };
}
