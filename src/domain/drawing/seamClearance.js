// Keeps seam lines out of a room's label: the label moves beside a seam where it
// fits, and otherwise the line is interrupted behind it.
import {
  computeBounds,
  createCenteredBounds,
  getBoundsCenter,
} from '../geometry/bounds';
import { offsetPoint, subtractVectors } from '../geometry/vector';
import { doBoundsContain } from './viewport';

const AXES = [
  { name: 'x', min: 'minX', max: 'maxX' },
  { name: 'y', min: 'minY', max: 'maxY' },
];

/** Returns the `[from, to]` ratios of the seam that lie within `bounds`, or null. */
function findCrossing({ start, end }, bounds) {
  let fromRatio = 0;
  let toRatio = 1;
  for (const { name, min, max } of AXES) {
    // A seam that is parallel to the edges gives infinite ratios, or NaN on an edge.
    const spanMm = end[name] - start[name];
    const minRatio = (bounds[min] - start[name]) / spanMm;
    const maxRatio = (bounds[max] - start[name]) / spanMm;
    fromRatio = Math.max(fromRatio, Math.min(minRatio, maxRatio));
    toRatio = Math.min(toRatio, Math.max(minRatio, maxRatio));
  }
  return fromRatio < toRatio ? [fromRatio, toRatio] : null;
}

/** Returns the parts of `area` on each side of `seam`, largest first. */
function listSides(area, { start, end }) {
  const seamBounds = computeBounds([start, end]);
  const computeArea = ({ minX, minY, maxX, maxY }) =>
    (maxX - minX) * (maxY - minY);
  return AXES.flatMap(({ min, max }) => [
    { ...area, [max]: seamBounds[min] },
    { ...area, [min]: seamBounds[max] },
  ]).sort((a, b) => computeArea(b) - computeArea(a));
}

/**
 * Returns the bounds within `area` to which a label can move to be clear of
 * `seams`, best first. Empty if no seam crosses the label's `bounds`.
 */
export function listClearBounds(bounds, seams, area) {
  const crossingSeam = seams.find(seam => findCrossing(seam, bounds));
  if (!crossingSeam) {
    return [];
  }
  const widthMm = bounds.maxX - bounds.minX;
  const heightMm = bounds.maxY - bounds.minY;
  return listSides(area, crossingSeam)
    .map(side => createCenteredBounds(getBoundsCenter(side), widthMm, heightMm))
    .filter(
      moved =>
        doBoundsContain(area, moved) &&
        !seams.some(seam => findCrossing(seam, moved)),
    );
}

/** Returns the parts of `seams` that lie outside `bounds`. */
export function interruptSeams(seams, bounds) {
  return seams.flatMap(seam => {
    const crossing = findCrossing(seam, bounds);
    if (!crossing) {
      return [seam];
    }
    const { start, end } = seam;
    const getPoint = ratio =>
      offsetPoint(start, subtractVectors(end, start), ratio);
    const [fromRatio, toRatio] = crossing;
    return [
      fromRatio > 0 && { start, end: getPoint(fromRatio) },
      toRatio < 1 && { start: getPoint(toRatio), end },
    ].filter(Boolean);
  });
}
