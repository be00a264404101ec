import { memoizeByIdentity, memoizeLatest } from '../../utils/memoize';
import { listArcPoints } from '../geometry/arc';
import { getCyclicItem } from '../geometry/polygon';
import {
  computeDirection,
  computeDistance,
  computeOutwardNormal,
  computeTurnAngle,
} from '../geometry/vector';

/**
 * Returns one `{ room, wall, index, start, end, direction, outwardNormal,
 * chordMm }` for each wall. `chordMm` is the drawn length, which differs from
 * the entered `wall.lengthMm` after a closing gap was spread.
 */
export const listWallSegments = memoizeByIdentity(room =>
  room.walls.map((wall, index) => {
    const start = room.vertices[index];
    const end = getCyclicItem(room.vertices, index + 1);
    const direction = computeDirection(start, end);
    return {
      room,
      wall,
      index,
      start,
      end,
      direction,
      outwardNormal: computeOutwardNormal(direction),
      chordMm: computeDistance(start, end),
    };
  }),
);

const indexSegmentsByWallId = memoizeLatest(rooms => {
  const segmentsByWallId = new Map();
  for (const room of rooms) {
    for (const segment of listWallSegments(room)) {
      segmentsByWallId.set(segment.wall.id, segment);
    }
  }
  return segmentsByWallId;
});

/** Returns the wall's entry of `listWallSegments`, or null. */
export function findWall(plan, wallId) {
  return indexSegmentsByWallId(plan.rooms).get(wallId) ?? null;
}

export function findRoom(plan, roomId) {
  return plan.rooms.find(room => room.id === roomId) ?? null;
}

/** Returns the path of a wall from start to end, with its arc flattened. */
export function listWallPoints({ start, end, wall }) {
  return [start, ...listArcPoints(start, end, wall.arcRiseMm), end];
}

/** Returns the interior angle at the start of the wall, in (0, 2π). */
export function computeCornerAngle({ room, index, direction }) {
  const previous = getCyclicItem(listWallSegments(room), index - 1);
  return Math.PI - computeTurnAngle(previous.direction, direction);
}
