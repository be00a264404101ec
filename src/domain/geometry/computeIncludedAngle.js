/** Returns the angle between sides a and b, or null if no triangle has these sides. */
export function computeIncludedAngle(aMm, bMm, oppositeMm) {
  const cosine = (aMm ** 2 + bMm ** 2 - oppositeMm ** 2) / (2 * aMm * bMm);
  return Math.abs(cosine) < 1 ? Math.acos(cosine) : null;
}
