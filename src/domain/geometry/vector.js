// Points and vectors are `{ x, y }` with x to the right and y down, so a
// positive angle turns clockwise on screen.

const TRIGONOMETRY_EPSILON = 1e-12;
const NEARLY_PARALLEL_SINE = 0.05;

export function addVectors(a, b) {
  return { x: a.x + b.x, y: a.y + b.y };
}

export function subtractVectors(a, b) {
  return { x: a.x - b.x, y: a.y - b.y };
}

export function scaleVector(vector, factor) {
  return { x: vector.x * factor, y: vector.y * factor };
}

/** Returns `point` moved by `distance` along the unit vector `direction`. */
export function offsetPoint(point, direction, distance) {
  return {
    x: point.x + direction.x * distance,
    y: point.y + direction.y * distance,
  };
}

export function computeDotProduct(a, b) {
  return a.x * b.x + a.y * b.y;
}

export function computeCrossProduct(a, b) {
  return a.x * b.y - a.y * b.x;
}

export function computeMagnitude(vector) {
  return Math.hypot(vector.x, vector.y);
}

export function computeDistance(a, b) {
  return Math.hypot(b.x - a.x, b.y - a.y);
}

export function computeMidpoint(a, b) {
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
}

/** Returns the unit vector from `start` to `end`, or +x if they coincide. */
export function computeDirection(start, end) {
  const distance = computeDistance(start, end);
  return distance === 0
    ? { x: 1, y: 0 }
    : { x: (end.x - start.x) / distance, y: (end.y - start.y) / distance };
}

/** Returns the normal that points out of a clockwise polygon's edge. */
export function computeOutwardNormal(direction) {
  // Subtracting from 0, unlike negating, never gives -0.
  return { x: direction.y, y: 0 - direction.x };
}

/** Returns a unit vector that is exact at multiples of a right angle. */
export function createUnitVector(angleRad) {
  const x = Math.cos(angleRad);
  const y = Math.sin(angleRad);
  return {
    x: Math.abs(x) < TRIGONOMETRY_EPSILON ? 0 : x,
    y: Math.abs(y) < TRIGONOMETRY_EPSILON ? 0 : y,
  };
}

export function rotateVector(vector, angleRad) {
  const { x: cosine, y: sine } = createUnitVector(angleRad);
  return {
    x: vector.x * cosine - vector.y * sine,
    y: vector.x * sine + vector.y * cosine,
  };
}

export function rotatePoint(point, pivot, angleRad) {
  return addVectors(
    pivot,
    rotateVector(subtractVectors(point, pivot), angleRad),
  );
}

/** Returns the signed angle from vector `a` to vector `b`, in (-π, π]. */
export function computeTurnAngle(a, b) {
  return Math.atan2(computeCrossProduct(a, b), computeDotProduct(a, b));
}

export function convertToRadians(angleDeg) {
  return (angleDeg * Math.PI) / 180;
}

export function convertToDegrees(angleRad) {
  return (angleRad * 180) / Math.PI;
}

/** Returns whether two unit vectors lie within about 3° of one line. */
export function areNearlyParallel(a, b) {
  return Math.abs(computeCrossProduct(a, b)) < NEARLY_PARALLEL_SINE;
}
