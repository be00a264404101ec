import { computeBounds, doBoundsOverlap } from '../geometry/bounds';
import {
  areNearlyParallel,
  computeDotProduct,
  subtractVectors,
} from '../geometry/vector';
import { findDoor, getDoorGeometry, projectOntoWall } from './doorGeometry';
import { getRoomBounds } from './roomGeometry';
import { FIT_TOLERANCE_MM } from './validateRoom';
import { listWallSegments } from './walls';
import { getWallThickness } from './wallThickness';

const MAX_WALL_THICKNESS_MM = 600;

/** Returns the length that two `{ offsetMm, widthMm }` spans share. */
export function computeSpanOverlap(a, b) {
  return (
    Math.min(a.offsetMm + a.widthMm, b.offsetMm + b.widthMm) -
    Math.max(a.offsetMm, b.offsetMm)
  );
}

export function doesSpanFitWall({ offsetMm, widthMm }, { chordMm }) {
  return (
    offsetMm >= -FIT_TOLERANCE_MM &&
    offsetMm + widthMm <= chordMm + FIT_TOLERANCE_MM
  );
}

function listNearbyRooms(plan, levelId, bounds) {
  return plan.rooms.filter(
    room =>
      room.levelId === levelId &&
      doBoundsOverlap(getRoomBounds(room), bounds, MAX_WALL_THICKNESS_MM),
  );
}

/**
 * Returns `{ segment, offsetMm, widthMm, thicknessMm }` for the nearest wall of
 * another room that backs onto the whole of the door, or null.
 */
function findFacingWall(plan, door) {
  const { room, start, end, direction, outwardNormal } = getDoorGeometry(
    plan,
    door,
  );
  const doorBounds = computeBounds([start, end]);
  const candidates = listNearbyRooms(plan, room.levelId, doorBounds)
    .filter(other => other !== room)
    .flatMap(listWallSegments)
    .filter(
      segment =>
        segment.wall.arcRiseMm === 0 &&
        areNearlyParallel(segment.direction, direction) &&
        computeDotProduct(segment.outwardNormal, outwardNormal) < 0,
    )
    .map(segment => ({
      segment,
      offsetMm: projectOntoWall(end, segment),
      widthMm: door.widthMm,
      thicknessMm: computeDotProduct(
        subtractVectors(end, segment.start),
        segment.outwardNormal,
      ),
    }))
    .filter(
      facing =>
        facing.thicknessMm > -FIT_TOLERANCE_MM &&
        facing.thicknessMm < MAX_WALL_THICKNESS_MM &&
        doesSpanFitWall(facing, facing.segment),
    );
  return candidates.sort((a, b) => a.thicknessMm - b.thicknessMm)[0] ?? null;
}

function getThickness(plan, facing) {
  return Math.max(0, facing?.thicknessMm ?? getWallThickness(plan));
}

/** Returns the thickness of the wall at `door`, as drawn or by default. */
export function measureWallThickness(plan, door) {
  return getThickness(plan, findFacingWall(plan, door));
}

/** A depth that matched its wall in `previousPlan` follows it; any other was typed. */
function resolveDepth(previousPlan, door, facing) {
  const matchesDepth = thicknessMm =>
    Math.abs(thicknessMm - door.depthMm) <= FIT_TOLERANCE_MM;
  const thicknessMm = getThickness(previousPlan, facing);
  if (matchesDepth(thicknessMm)) {
    return door.depthMm;
  }
  const previousDoor = findDoor(previousPlan, door.id);
  const followsWall =
    previousDoor?.depthMm === door.depthMm &&
    matchesDepth(measureWallThickness(previousPlan, previousDoor));
  return followsWall ? thicknessMm : door.depthMm;
}

/** Returns the doors of every room that is within a wall's thickness of `rooms`. */
function listNearbyDoors(plan, rooms) {
  const nearbyWallIds = new Set(
    [...new Set(rooms)]
      .flatMap(room => listNearbyRooms(plan, room.levelId, getRoomBounds(room)))
      .flatMap(room => room.walls.map(wall => wall.id)),
  );
  return plan.doors.filter(door => nearbyWallIds.has(door.wallId));
}

/** Returns whether the facing wall has its own, no narrower, door there. */
function isDuplicateDoor(doors, facing) {
  return doors.some(
    other =>
      other.wallId === facing.segment.wall.id &&
      other.widthMm >= facing.widthMm &&
      computeSpanOverlap(other, facing) > facing.widthMm / 2,
  );
}

function isFacingWallFree(doors, facing) {
  return !doors.some(
    other =>
      other.wallId === facing.segment.wall.id &&
      computeSpanOverlap(other, facing) > FIT_TOLERANCE_MM,
  );
}

/**
 * Returns the plan's doors with `adjoiningWallId` and `depthMm` updated around
 * `affectedRooms`. A door that was drawn in both of its rooms becomes one.
 */
export function linkDoors(previousPlan, plan, affectedRooms) {
  const facingByDoor = new Map(
    listNearbyDoors(plan, affectedRooms).map(door => [
      door,
      findFacingWall(plan, door),
    ]),
  );
  let doors = plan.doors;
  for (const [door, facing] of facingByDoor) {
    if (facing && isDuplicateDoor(doors, facing)) {
      doors = doors.filter(other => other !== door);
    }
  }
  const linked = doors.map(door => {
    if (!facingByDoor.has(door)) {
      return door;
    }
    const facing = facingByDoor.get(door);
    const adjoiningWallId =
      facing && isFacingWallFree(doors, facing) ? facing.segment.wall.id : null;
    const depthMm = resolveDepth(previousPlan, door, facing);
    return adjoiningWallId === door.adjoiningWallId && depthMm === door.depthMm
      ? door
      : { ...door, adjoiningWallId, depthMm };
  });
  const isUnchanged = plan.doors.every((door, index) => door === linked[index]);
  return isUnchanged ? plan.doors : linked;
}
