import { isPointOnSegment } from '../geometry/segment';
import { computeDistance } from '../geometry/vector';
import { getDoorGeometry, isOwnDoor, projectOntoWall } from './doorGeometry';
import { replaceRoom } from './finalizeEdit';
import { FIT_TOLERANCE_MM } from './validateRoom';
import { listWallSegments } from './walls';

function isSameLength(aMm, bMm) {
  return Math.abs(aMm - bMm) <= FIT_TOLERANCE_MM;
}

/** Returns the room as `{ vertex, wall }` nodes; a wall starts at its vertex. */
export function listRoomNodes(room) {
  return room.walls.map((wall, index) => ({
    vertex: room.vertices[index],
    wall,
  }));
}

/** Keeps a door where it is on the plan if a wall still passes through there. */
function relocateDoor(plan, door, room) {
  const { start, end } = getDoorGeometry(plan, door);
  const segment = listWallSegments(room).find(
    candidate =>
      isPointOnSegment(start, candidate.start, candidate.end) &&
      isPointOnSegment(end, candidate.start, candidate.end),
  );
  return segment
    ? {
        ...door,
        wallId: segment.wall.id,
        offsetMm: Math.max(0, projectOntoWall(start, segment)),
      }
    : door;
}

/**
 * Finalizes an edit that redraws `room` through `nodes`. An existing wall that
 * ends up at another length becomes unmeasured; a new or replaced wall record
 * keeps its `source`.
 */
export function reshapeRoom(plan, room, nodes, extras = {}) {
  const vertices = nodes.map(node => node.vertex);
  const previousChords = new Map(
    listWallSegments(room).map(({ wall, chordMm }) => [wall, chordMm]),
  );
  const chordsMm = vertices.map((vertex, index) =>
    computeDistance(vertex, vertices[(index + 1) % vertices.length]),
  );
  const walls = nodes.map(({ wall }, index) => {
    const lengthMm = chordsMm[index];
    if (!previousChords.has(wall)) {
      return wall.source === null ? { ...wall, lengthMm } : wall;
    }
    return isSameLength(previousChords.get(wall), lengthMm)
      ? wall
      : { ...wall, lengthMm, source: null };
  });
  const hasSpreadGap = walls.some(
    (wall, index) => !isSameLength(wall.lengthMm, chordsMm[index]),
  );
  const reshaped = {
    ...room,
    vertices,
    walls,
    closingGapMm: hasSpreadGap ? room.closingGapMm : 0,
  };
  const doors = plan.doors.map(door =>
    isOwnDoor(room, door) ? relocateDoor(plan, door, reshaped) : door,
  );
  return replaceRoom(plan, reshaped, { doors, ...extras });
}
