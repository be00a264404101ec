import { clamp } from '../../utils/clamp';
import { sumBy } from '../../utils/sumBy';
import { computeArcLength } from '../geometry/arc';
import { listWallDoorways } from '../plan/doorGeometry';

/** Returns the height that a wall's bands add up to. */
export function computeStackHeight(wallStack) {
  return sumBy(wallStack, band => band.heightMm);
}

/**
 * Returns the wall's bands from the floor up with `bottomMm` and `topMm`. Both
 * stop at the ceiling, which can be lowered after the bands were set.
 */
function listPlacedBands({ room, wall }) {
  let topMm = 0;
  return wall.wallStack.map(band => {
    const bottomMm = topMm;
    topMm = Math.min(bottomMm + band.heightMm, room.wallHeightMm);
    return { ...band, bottomMm, topMm };
  });
}

/**
 * Returns a wall as seen from inside its room: `{ lengthMm, heightMm, openings,
 * bands }`. Each band has its `areaMm2`, less the openings. `segment` is an
 * entry of `listWallSegments`.
 */
export function getWallElevation(plan, segment) {
  const { room, wall, chordMm } = segment;
  // A spread closing gap can draw a wall shorter than it was measured.
  const lengthMm = computeArcLength(
    Math.max(chordMm, wall.lengthMm),
    wall.arcRiseMm,
  );
  const openings = listWallDoorways(plan, segment).map(
    ({ door, offsetMm }) => ({
      id: door.id,
      startMm: clamp(offsetMm, 0, lengthMm),
      endMm: clamp(offsetMm + door.widthMm, 0, lengthMm),
      heightMm: Math.min(door.heightMm, room.wallHeightMm),
    }),
  );
  const computeBandArea = ({ bottomMm, topMm }) =>
    openings.reduce(
      (areaMm2, { startMm, endMm, heightMm }) =>
        areaMm2 -
        (endMm - startMm) * (clamp(heightMm, bottomMm, topMm) - bottomMm),
      lengthMm * (topMm - bottomMm),
    );
  return {
    lengthMm,
    heightMm: room.wallHeightMm,
    openings,
    bands: listPlacedBands(segment).map(band => ({
      ...band,
      areaMm2: computeBandArea(band),
    })),
  };
}
