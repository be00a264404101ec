const TOLERANCE = 1e-7;

/** `Math.ceil` that ignores floating-point error: 11.000000000000002 gives 11. */
export function ceilTolerant(value) {
  // Adding 0 converts the -0 of an input near zero to 0.
  return Math.ceil(value - TOLERANCE) + 0;
}
