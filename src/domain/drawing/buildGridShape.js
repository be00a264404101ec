import { planColors } from '../../constants/theme';
import { MM_PER_FOOT } from '../units/conversions';
import { buildSegmentsPath } from './pathData';
import { createShape } from './shapes';

export const GRID_SPACING_MM = { metric: 500, imperial: MM_PER_FOOT };

const MIN_SPACING_PX = 6;
const COARSENING_FACTOR = 2;

function listMultiples(step, min, max) {
  const firstIndex = Math.ceil(min / step);
  return Array.from(
    { length: Math.max(0, Math.floor(max / step) - firstIndex + 1) },
    (_, index) => (firstIndex + index) * step,
  );
}

/** Returns the grid over `bounds`, skipping lines that would be too dense. */
export function buildGridShape({ bounds, spacingMm, scale }) {
  const { minX, minY, maxX, maxY } = bounds;
  let stepMm = spacingMm;
  while (stepMm * scale < MIN_SPACING_PX) {
    stepMm *= COARSENING_FACTOR;
  }
  const path = buildSegmentsPath([
    ...listMultiples(stepMm, minX, maxX).map(x => ({
      start: { x, y: minY },
      end: { x, y: maxY },
    })),
    ...listMultiples(stepMm, minY, maxY).map(y => ({
      start: { x: minX, y },
      end: { x: maxX, y },
    })),
  ]);
  return createShape('grid', [path], {
    stroke: planColors.grid,
    strokeWidthPx: 0.75,
  });
}
