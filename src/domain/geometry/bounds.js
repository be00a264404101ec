/** Returns `{ minX, minY, maxX, maxY }` of a non-empty list of points. */
export function computeBounds(points) {
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (const { x, y } of points) {
    minX = Math.min(minX, x);
    minY = Math.min(minY, y);
    maxX = Math.max(maxX, x);
    maxY = Math.max(maxY, y);
  }
  return { minX, minY, maxX, maxY };
}

export function getBoundsCenter({ minX, minY, maxX, maxY }) {
  return { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
}

/** Returns whether two bounds come closer than `marginMm` on both axes. */
export function doBoundsOverlap(a, b, marginMm = 0) {
  return (
    a.minX < b.maxX + marginMm &&
    b.minX < a.maxX + marginMm &&
    a.minY < b.maxY + marginMm &&
    b.minY < a.maxY + marginMm
  );
}

export function listBoundsCorners({ minX, minY, maxX, maxY }) {
  return [
    { x: minX, y: minY },
    { x: maxX, y: minY },
    { x: maxX, y: maxY },
    { x: minX, y: maxY },
  ];
}

export function getLongerSideMm({ minX, minY, maxX, maxY }) {
  return Math.max(maxX - minX, maxY - minY);
}

/** Returns the bounds of the given size around `center`. */
export function createCenteredBounds({ x, y }, widthMm, heightMm) {
  return {
    minX: x - widthMm / 2,
    minY: y - heightMm / 2,
    maxX: x + widthMm / 2,
    maxY: y + heightMm / 2,
  };
}
