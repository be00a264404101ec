const MIN_PLANK_ASPECT_RATIO = 3;

/** Returns the size of a boxed product's tile or plank, longer side first. */
export function getUnitSize({ unitLenMm, unitWidMm }) {
  return {
    lengthMm: Math.max(unitLenMm, unitWidMm),
    widthMm: Math.min(unitLenMm, unitWidMm),
  };
}

export function hasPlankShape({ lengthMm, widthMm }) {
  return lengthMm / widthMm >= MIN_PLANK_ASPECT_RATIO;
}
