// A drawing is `{ shapes, labels }`, painted in that order.
//
// Shape: `{ key, path, fill?, stroke?, strokeWidthPx?, dashPx?, opacity? }`
// Label: `{ point, text, fontSize, fontWeight, color, angleRad?, badgeColor? }`
//
// `path` and `point` are in plan millimeters; widths and font sizes are in
// screen points, so they look the same at any zoom.

/** Joins the paths of one style into a single shape, to keep SVG nodes few. */
export function createShape(key, paths, style) {
  return { key, path: paths.join(''), ...style };
}

/** Combines partial drawings in painting order and drops empty shapes. */
export function mergeDrawings(drawings) {
  return {
    shapes: drawings
      .flatMap(({ shapes = [] }) => shapes)
      .filter(shape => shape.path !== ''),
    labels: drawings.flatMap(({ labels = [] }) => labels),
  };
}
