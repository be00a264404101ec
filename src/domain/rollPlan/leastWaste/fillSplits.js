import { EPSILON_MM, MIN_CROSS_SEAMED_LENGTH_MM } from '../rollRules';
import { sliceStrip } from '../stripLayout';

const MIN_STEP_DEPTH_MM = 150;
const MAX_CANDIDATE_STEP_COUNT = 3;
const MIN_GAP_MM = 1;
const SPLIT_RATIOS = [
  [1 / 2],
  [1 / 3],
  [2 / 3],
  [1 / 3, 2 / 3],
  [1 / 4, 1 / 2],
  [1 / 2, 3 / 4],
];

/** Returns the positions along a strip at which its depth changes most. */
function listStepPositions({ edgePoints, minX, maxX }) {
  const steps = [];
  for (let index = 0; index < edgePoints.length; index += 2) {
    const start = edgePoints[index];
    const end = edgePoints[index + 1];
    const depthMm = Math.abs(end.y - start.y);
    const isInterior =
      Math.min(start.x, end.x) > minX + MIN_STEP_DEPTH_MM &&
      Math.max(start.x, end.x) < maxX - MIN_STEP_DEPTH_MM;
    if (depthMm >= MIN_STEP_DEPTH_MM && isInterior) {
      steps.push({ depthMm, start, end });
    }
  }
  const positionsMm = steps
    .sort((a, b) => b.depthMm - a.depthMm)
    .slice(0, MAX_CANDIDATE_STEP_COUNT)
    .flatMap(({ start, end }) =>
      Math.abs(start.x - end.x) < EPSILON_MM ? [start.x] : [start.x, end.x],
    );
  return positionsMm.sort((a, b) => a - b);
}

/** Returns the candidate splits, each a list of cross seam positions along the strip. */
function listSplitPositions(strip, targetLengthsMm, rules) {
  const { minX, maxX } = strip;
  const stepsMm = listStepPositions(strip);
  const splits = stepsMm.flatMap((stepMm, index) => [
    [stepMm],
    [(minX + stepMm) / 2, stepMm],
    [stepMm, (stepMm + maxX) / 2],
    ...stepsMm.slice(index + 1).map(laterMm => [stepMm, laterMm]),
  ]);
  if (strip.maxY - strip.minY > rules.rollWidthMm / 2) {
    return splits;
  }
  for (const ratios of SPLIT_RATIOS) {
    splits.push(ratios.map(ratio => minX + ratio * (maxX - minX)));
  }
  for (const targetMm of targetLengthsMm) {
    const coveredMm = targetMm - rules.trimMm;
    const firstMm = minX + coveredMm;
    splits.push(
      [firstMm],
      [firstMm, firstMm + coveredMm],
      [firstMm, (firstMm + maxX) / 2],
    );
  }
  return splits;
}

function isInstallable(parts, rules) {
  const isCrossSeamed = index =>
    parts[index].minX - parts[index - 1]?.maxX < MIN_GAP_MM ||
    parts[index + 1]?.minX - parts[index].maxX < MIN_GAP_MM;
  return parts.every((part, index) => {
    const widthMm = part.maxY - part.minY;
    const canBeCrossSeamed =
      widthMm <= rules.rollWidthMm / 2 &&
      part.maxX - part.minX >= MIN_CROSS_SEAMED_LENGTH_MM;
    return (
      widthMm >= rules.minFillWidthMm - EPSILON_MM &&
      (canBeCrossSeamed || !isCrossSeamed(index))
    );
  });
}

/**
 * Returns the installable ways to cover a first or last strip with several
 * pieces: split evenly, at the steps of its wall, or into `targetLengthsMm`.
 */
export function listFillSplits(strip, targetLengthsMm, rules) {
  const splits = [];
  for (const positionsMm of listSplitPositions(strip, targetLengthsMm, rules)) {
    const lastMm = positionsMm[positionsMm.length - 1];
    if (positionsMm.length > rules.maxCrossSeamCount || lastMm >= strip.maxX) {
      continue;
    }
    const parts = [...positionsMm, Infinity].map((endMm, index) =>
      sliceStrip(strip, positionsMm[index - 1] ?? -Infinity, endMm),
    );
    if (!parts.includes(null) && isInstallable(parts, rules)) {
      splits.push(parts);
    }
  }
  return splits;
}
