import { areaPaths, FillRule, intersect } from 'clipper2-ts';

// Clipper works in integers; this keeps a hundredth of a millimeter.
const UNITS_PER_MM = 100;

function convertToPath(vertices, origin) {
  return vertices.map(({ x, y }) => ({
    x: Math.round((x - origin.x) * UNITS_PER_MM),
    y: Math.round((y - origin.y) * UNITS_PER_MM),
  }));
}

/** Returns the area in mm² that two simple polygons share. */
export function computeOverlapArea(first, second) {
  const paths = intersect(
    [convertToPath(first, first[0])],
    [convertToPath(second, first[0])],
    FillRule.NonZero,
  );
  return Math.abs(areaPaths(paths)) / UNITS_PER_MM ** 2;
}
