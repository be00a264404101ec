import { MM_PER_INCH } from '../units/conversions';

// Both are drawn as one wall, so they must stay within a few millimeters.
export const DEFAULT_WALL_THICKNESS_MM = {
  metric: 100,
  imperial: 4 * MM_PER_INCH,
};

/** Returns the distance at which the rooms of `plan` are placed and snapped. */
export function getWallThickness(plan) {
  return plan.wallThicknessMm ?? DEFAULT_WALL_THICKNESS_MM.metric;
}
