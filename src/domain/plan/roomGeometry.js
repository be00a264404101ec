import { memoizeByIdentity } from '../../utils/memoize';
import { sumBy } from '../../utils/sumBy';
import {
  computeArcArea,
  computeArcLength,
  listArcPoints,
  listEnclosingArcPoints,
} from '../geometry/arc';
import { computeBounds } from '../geometry/bounds';
import { findLabelPoint } from '../geometry/findLabelPoint';
import {
  computePolygonArea,
  removeRedundantVertices,
} from '../geometry/polygon';
import { offsetPoint } from '../geometry/vector';
import { computeCutoutArea, getCutoutOutline } from './cutoutGeometry';
import { listRoomDoors, listWallDoorways } from './doorGeometry';
import { findWall, listWallSegments } from './walls';

/** Returns the inside faces of the walls, with arcs flattened. */
export const getRoomOutline = memoizeByIdentity(room =>
  listWallSegments(room).flatMap(({ start, end, wall }) => [
    start,
    ...listArcPoints(start, end, wall.arcRiseMm),
  ]),
);

export const getRoomBounds = memoizeByIdentity(room =>
  computeBounds(getRoomOutline(room)),
);

export const getRoomLabelPoint = memoizeByIdentity(room =>
  findLabelPoint(getRoomOutline(room), room.cutouts.map(getCutoutOutline)),
);

/** Returns the exact area within the walls, before cut-outs and doorways. */
export const computeGrossArea = memoizeByIdentity(room =>
  listWallSegments(room).reduce(
    (areaMm2, { chordMm, wall }) =>
      areaMm2 + computeArcArea(chordMm, wall.arcRiseMm),
    computePolygonArea(room.vertices),
  ),
);

export function computeCutoutsArea(room) {
  return sumBy(room.cutouts, computeCutoutArea);
}

/** Returns the room's half of each of its doorways. */
export function computeDoorwaysArea(plan, room) {
  return sumBy(
    listRoomDoors(plan, room),
    door => (door.widthMm * door.depthMm) / 2,
  );
}

/** Returns the floor to cover: gross area, less cut-outs, plus doorways. */
export function computeRoomArea(plan, room) {
  return (
    computeGrossArea(room) -
    computeCutoutsArea(room) +
    computeDoorwaysArea(plan, room)
  );
}

export function sumRoomAreas(plan, rooms) {
  return sumBy(rooms, room => computeRoomArea(plan, room));
}

/** Returns the length of the walls along their arcs, including doorways. */
export const computeRoomPerimeter = memoizeByIdentity(room =>
  sumBy(listWallSegments(room), ({ chordMm, wall }) =>
    computeArcLength(chordMm, wall.arcRiseMm),
  ),
);

function listCutPoints(plan, segment) {
  const { start, end, wall, outwardNormal } = segment;
  const points = [start, ...listEnclosingArcPoints(start, end, wall.arcRiseMm)];
  for (const doorway of listWallDoorways(plan, segment)) {
    const halfDepthMm = doorway.door.depthMm / 2;
    points.push(
      doorway.start,
      offsetPoint(doorway.start, outwardNormal, halfDepthMm),
      offsetPoint(doorway.end, outwardNormal, halfDepthMm),
      doorway.end,
    );
  }
  return points;
}

const cutOutlineCache = new WeakMap();

/**
 * Returns the polygon that roll goods must cover: it contains every arc and
 * half of every doorway, and spans cut-outs. The array keeps its identity while
 * the room and its doorways are unchanged.
 */
export function getRoomCutOutline(plan, room) {
  const doors = listRoomDoors(plan, room);
  // A doorway's position depends on the door and on the room that owns it.
  const dependencies = doors.flatMap(door => [
    door,
    findWall(plan, door.wallId).start,
    findWall(plan, door.wallId).end,
  ]);
  const cached = cutOutlineCache.get(room);
  if (
    cached?.dependencies.length === dependencies.length &&
    cached.dependencies.every((item, index) => item === dependencies[index])
  ) {
    return cached.outline;
  }
  const points = listWallSegments(room).flatMap(segment =>
    listCutPoints(plan, segment),
  );
  const outline = doors.length > 0 ? removeRedundantVertices(points) : points;
  cutOutlineCache.set(room, { dependencies, outline });
  return outline;
}
