import { computeDistanceToSegment } from './segment';
import {
  computeCrossProduct,
  computeDirection,
  computeDistance,
} from './vector';

const COINCIDENT_TOLERANCE_MM = 0.01;
const COLLINEAR_EPSILON = 1e-6;

/** Returns `items[index]`, wrapping around both ends. */
export function getCyclicItem(items, index) {
  return items[((index % items.length) + items.length) % items.length];
}

/** Returns the shoelace area, positive for clockwise on screen. */
export function computeSignedArea(vertices) {
  // Measuring from the first vertex keeps precision far from the origin.
  const [origin] = vertices;
  let doubledAreaMm2 = 0;
  for (let index = 2; index < vertices.length; index += 1) {
    const a = vertices[index - 1];
    const b = vertices[index];
    doubledAreaMm2 +=
      (a.x - origin.x) * (b.y - origin.y) - (b.x - origin.x) * (a.y - origin.y);
  }
  return doubledAreaMm2 / 2;
}

export function computePolygonArea(vertices) {
  return Math.abs(computeSignedArea(vertices));
}

export function isPointInPolygon(point, vertices) {
  let isInside = false;
  let start = vertices[vertices.length - 1];
  for (const end of vertices) {
    if (start.y > point.y !== end.y > point.y) {
      const crossingX =
        start.x + ((point.y - start.y) * (end.x - start.x)) / (end.y - start.y);
      if (point.x < crossingX) {
        isInside = !isInside;
      }
    }
    start = end;
  }
  return isInside;
}

export function computeDistanceToOutline(point, vertices) {
  let distanceMm = Infinity;
  let start = vertices[vertices.length - 1];
  for (const end of vertices) {
    distanceMm = Math.min(
      distanceMm,
      computeDistanceToSegment(point, start, end),
    );
    start = end;
  }
  return distanceMm;
}

/** Drops repeated vertices and those in line with both neighbors. */
export function removeRedundantVertices(vertices) {
  const distinct = vertices.filter(
    (vertex, index) =>
      computeDistance(vertex, getCyclicItem(vertices, index + 1)) >
      COINCIDENT_TOLERANCE_MM,
  );
  return distinct.filter((vertex, index) => {
    const sine = computeCrossProduct(
      computeDirection(getCyclicItem(distinct, index - 1), vertex),
      computeDirection(vertex, getCyclicItem(distinct, index + 1)),
    );
    return Math.abs(sine) > COLLINEAR_EPSILON;
  });
}
