import { MAX_ROOM_COUNT, MAX_WALL_COUNT } from '../../constants/limits';
import { replaceById } from '../../utils/replaceById';
import { sumBy } from '../../utils/sumBy';
import { computeSpanOverlap, doesSpanFitWall, linkDoors } from './linkDoors';
import { createRefusal } from './refusals';
import { FIT_TOLERANCE_MM, validateRoom } from './validateRoom';
import { findWall } from './walls';

function listMissingItems(items, others) {
  if (items === others) {
    return [];
  }
  const otherSet = new Set(others);
  return items.filter(item => !otherSet.has(item));
}

function validateLimits({ rooms }) {
  if (rooms.length > MAX_ROOM_COUNT) {
    return 'tooManyRooms';
  }
  const wallCount = sumBy(rooms, room => room.walls.length);
  return wallCount > MAX_WALL_COUNT ? 'tooManyWalls' : null;
}

function validateDoor(plan, door) {
  const segment = findWall(plan, door.wallId);
  if (!segment || !doesSpanFitWall(door, segment)) {
    return 'doorOutsideWall';
  }
  if (segment.wall.arcRiseMm !== 0) {
    return 'doorOnCurve';
  }
  if (door.heightMm > segment.room.wallHeightMm + FIT_TOLERANCE_MM) {
    return 'doorTooHigh';
  }
  const overlapsAnother = plan.doors.some(
    other =>
      other !== door &&
      other.wallId === door.wallId &&
      computeSpanOverlap(other, door) > FIT_TOLERANCE_MM,
  );
  return overlapsAnother ? 'doorsOverlap' : null;
}

/**
 * The last step of every room and door edit. Validates what differs between
 * the plans and relinks nearby doors, then returns `{ plan, ...extras }` or a
 * refusal.
 */
export function finalizeEdit(previousPlan, plan, extras = {}) {
  const changedRooms = listMissingItems(plan.rooms, previousPlan.rooms);
  const changedDoors = listMissingItems(plan.doors, previousPlan.doors);
  const doorsToValidate = plan.doors.filter(door => {
    const segment = findWall(plan, door.wallId);
    return (
      !segment ||
      changedRooms.includes(segment.room) ||
      changedDoors.includes(door)
    );
  });
  const errorCode = [
    validateLimits(plan),
    ...changedRooms.map(validateRoom),
    ...doorsToValidate.map(door => validateDoor(plan, door)),
  ].find(Boolean);
  if (errorCode) {
    return createRefusal(errorCode);
  }
  const doors = linkDoors(previousPlan, plan, [
    ...changedRooms,
    ...listMissingItems(previousPlan.rooms, plan.rooms),
    ...[...changedDoors, ...listMissingItems(previousPlan.doors, plan.doors)]
      .map(door => findWall(plan, door.wallId)?.room)
      .filter(Boolean),
  ]);
  const mergeNotice =
    doors.length < plan.doors.length
      ? { notice: 'The door drawn in both rooms is now one door' }
      : {};
  return { plan: { ...plan, doors }, ...mergeNotice, ...extras };
}

/** Finalizes an edit that replaces one room and, optionally, the doors. */
export function replaceRoom(
  plan,
  room,
  { doors = plan.doors, ...extras } = {},
) {
  const rooms = replaceById(plan.rooms, room);
  return finalizeEdit(plan, { ...plan, rooms, doors }, extras);
}
