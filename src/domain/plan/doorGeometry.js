import { memoizeLatest } from '../../utils/memoize';
import {
  computeDotProduct,
  offsetPoint,
  scaleVector,
  subtractVectors,
} from '../geometry/vector';
import { findWall, listWallSegments } from './walls';

const indexDoorsByWallId = memoizeLatest(doors => {
  const doorsByWallId = new Map();
  for (const door of doors) {
    for (const wallId of [door.wallId, door.adjoiningWallId]) {
      if (wallId !== null) {
        doorsByWallId.set(wallId, [...(doorsByWallId.get(wallId) ?? []), door]);
      }
    }
  }
  return doorsByWallId;
});

export function findDoor(plan, doorId) {
  return plan.doors.find(door => door.id === doorId) ?? null;
}

/** Returns whether `door` is stored on a wall of `room`, not on the adjoining one. */
export function isOwnDoor(room, door) {
  return room.walls.some(wall => wall.id === door.wallId);
}

/** Returns how far along the wall `point` lies from the wall's start. */
export function projectOntoWall(point, { start, direction }) {
  return computeDotProduct(subtractVectors(point, start), direction);
}

/**
 * Returns the door on the plan. `start` and `end` are its jambs on the inside
 * face of its own wall, and `corners` the doorway through the wall. The leaf
 * turns about `hingePoint` from `latchPoint` (closed) to `openPoint`.
 */
export function getDoorGeometry(plan, door) {
  const segment = findWall(plan, door.wallId);
  const { room, direction, outwardNormal } = segment;
  const start = offsetPoint(segment.start, direction, door.offsetMm);
  const end = offsetPoint(start, direction, door.widthMm);
  const outerStart = offsetPoint(start, outwardNormal, door.depthMm);
  const outerEnd = offsetPoint(end, outwardNormal, door.depthMm);
  const isInward = door.swing === 'in';
  const jambs = isInward ? [start, end] : [outerStart, outerEnd];
  const [hingePoint, latchPoint] =
    door.hinge === 'start' ? jambs : jambs.reverse();
  const swingDirection = scaleVector(outwardNormal, isInward ? -1 : 1);
  return {
    room,
    adjoiningRoom: findWall(plan, door.adjoiningWallId)?.room ?? null,
    start,
    end,
    direction,
    outwardNormal,
    corners: [start, outerStart, outerEnd, end],
    hingePoint,
    latchPoint,
    openPoint: offsetPoint(hingePoint, swingDirection, door.widthMm),
  };
}

/**
 * Returns the doors through a wall from either side, in order along it, as
 * `{ door, wall, offsetMm, start, end }` on this wall's inside face.
 */
export function listWallDoorways(plan, segment) {
  const { wall, direction } = segment;
  const doors = indexDoorsByWallId(plan.doors).get(wall.id);
  if (!doors) {
    return [];
  }
  return doors
    .map(door => {
      // The adjoining wall runs the opposite way, so the door's end is first.
      const offsetMm =
        door.wallId === wall.id
          ? door.offsetMm
          : projectOntoWall(getDoorGeometry(plan, door).end, segment);
      const start = offsetPoint(segment.start, direction, offsetMm);
      const end = offsetPoint(start, direction, door.widthMm);
      return { door, wall, offsetMm, start, end };
    })
    .sort((a, b) => a.offsetMm - b.offsetMm);
}

export function listRoomDoorways(plan, room) {
  return listWallSegments(room).flatMap(segment =>
    listWallDoorways(plan, segment),
  );
}

/** Returns the doors through the room's walls from either side. */
export function listRoomDoors(plan, room) {
  const doorsByWallId = indexDoorsByWallId(plan.doors);
  return room.walls.flatMap(wall => doorsByWallId.get(wall.id) ?? []);
}
