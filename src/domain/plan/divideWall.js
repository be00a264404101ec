import { getCyclicItem } from '../geometry/polygon';
import {
  areNearlyParallel,
  computeDirection,
  computeDistance,
  computeDotProduct,
  offsetPoint,
} from '../geometry/vector';
import { createWall } from './createRoom';
import { doesSpanFitWall } from './linkDoors';
import { createRefusal } from './refusals';
import { listRoomNodes, reshapeRoom } from './reshapeRoom';
import { FIT_TOLERANCE_MM } from './validateRoom';
import { defineWallEdit } from './wallEdits';

function isRetraced(before, corner, after) {
  const incoming = computeDirection(before, corner);
  const outgoing = computeDirection(corner, after);
  return (
    areNearlyParallel(incoming, outgoing) &&
    computeDotProduct(incoming, outgoing) < 0
  );
}

/**
 * Shortens the wall before or after `segment` where the first or last of its
 * new `parts` would run back along that wall, and drops that part.
 */
function spliceParts({ room, index, start, end }, parts) {
  const nodes = listRoomNodes(room);
  const nextIndex = (index + 1) % nodes.length;
  const kept = [...parts];
  const lastVertex = kept[kept.length - 1].vertex;
  if (isRetraced(lastVertex, end, getCyclicItem(room.vertices, index + 2))) {
    nodes[nextIndex] = { ...nodes[nextIndex], vertex: kept.pop().vertex };
  }
  const previousVertex = getCyclicItem(room.vertices, index - 1);
  if (isRetraced(previousVertex, start, kept[1]?.vertex ?? end)) {
    kept.shift();
  }
  const [first, ...others] = kept;
  const wall = { ...first.wall, id: room.walls[index].id };
  nodes.splice(index, 1, { ...first, wall }, ...others);
  return nodes;
}

/**
 * Replaces a straight wall with the typed `path` and the rest of the wall after
 * it. The rest is as measured as the wall was, and the first part keeps the id.
 */
function divideWall(plan, segment, path) {
  const { room, wall, start, end, chordMm } = segment;
  if (wall.arcRiseMm !== 0) {
    return createRefusal('curvedWall');
  }
  const points = [start, ...path, end];
  const parts = points
    .slice(0, -1)
    .map((vertex, partIndex) => {
      const lengthMm = computeDistance(vertex, points[partIndex + 1]);
      const isRest = partIndex === path.length;
      return {
        vertex,
        lengthMm,
        wall: createWall({
          // The rest keeps any difference from the wall's entered length.
          lengthMm: isRest
            ? Math.max(lengthMm, lengthMm + wall.lengthMm - chordMm)
            : lengthMm,
          source: isRest ? wall.source : 'typed',
          wallStack: wall.wallStack,
        }),
      };
    })
    .filter(part => part.lengthMm > FIT_TOLERANCE_MM);
  return reshapeRoom(plan, room, spliceParts(segment, parts));
}

/** Adds a corner `offsetMm` from the wall's start. */
export const splitWall = defineWallEdit((plan, segment, { offsetMm }) => {
  if (!(offsetMm >= 1 && offsetMm <= segment.chordMm - 1)) {
    return createRefusal('offsetOutsideWall');
  }
  return divideWall(plan, segment, [
    offsetPoint(segment.start, segment.direction, offsetMm),
  ]);
});

/**
 * Pushes part of a wall out of the room by `depthMm`, or into it if that is
 * negative. A `frontWidthMm` below `widthMm` slants the sides, as in a bay.
 */
export const pushWallSection = defineWallEdit(
  (plan, segment, { offsetMm, widthMm, depthMm, frontWidthMm = widthMm }) => {
    const errorCode = [
      ![widthMm, frontWidthMm, Math.abs(depthMm)].every(mm => mm >= 1) &&
        'invalidLength',
      !doesSpanFitWall({ offsetMm, widthMm }, segment) && 'offsetOutsideWall',
      frontWidthMm > widthMm && 'bayTooNarrow',
    ].find(Boolean);
    if (errorCode) {
      return createRefusal(errorCode);
    }
    const getPoint = (alongMm, outwardMm) =>
      offsetPoint(
        offsetPoint(segment.start, segment.direction, offsetMm + alongMm),
        segment.outwardNormal,
        outwardMm,
      );
    const insetMm = (widthMm - frontWidthMm) / 2;
    return divideWall(plan, segment, [
      getPoint(0, 0),
      getPoint(insetMm, depthMm),
      getPoint(widthMm - insetMm, depthMm),
      getPoint(widthMm, 0),
    ]);
  },
);
