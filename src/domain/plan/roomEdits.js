import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../constants/limits';
import { createId } from '../../utils/createId';
import { getBoundsCenter } from '../geometry/bounds';
import { rotatePoint } from '../geometry/vector';
import { transformRoomRollOptions } from '../rollPlan/rollOptions';
import { addRoom, createRoomName } from './addRoom';
import { createWall, reverseOutline } from './createRoom';
import { isOwnDoor, listRoomDoorways } from './doorGeometry';
import { finalizeEdit, replaceRoom } from './finalizeEdit';
import { doRoomsOverlap } from './findOverlappingRoomIds';
import { moveToFreePosition, transformRoom, translateRoom } from './placeRoom';
import { createRefusal, validateName } from './refusals';
import { getRoomBounds } from './roomGeometry';
import { findRoom, findWall } from './walls';

// Leaves space for a space and a number of up to three digits.
const MAX_NAME_STEM_LENGTH = MAX_NAME_LENGTH - 4;
const OPPOSITE_HINGE = { start: 'end', end: 'start' };
const OPPOSITE_SWING = { in: 'out', out: 'in' };

/** Wraps `edit(plan, room, args)` as a plan edit that takes `args.roomId`. */
export function defineRoomEdit(edit) {
  return (plan, args) => {
    const room = findRoom(plan, args.roomId);
    return room ? edit(plan, room, args) : createRefusal('notFound');
  };
}

function orientRoom(room, transformPoint, transformAngle) {
  return {
    ...transformRoom(room, transformPoint, transformAngle),
    layout: room.layout && {
      ...room.layout,
      angleRad: transformAngle(room.layout.angleRad),
    },
  };
}

export const moveRoom = defineRoomEdit((plan, room, { offset }) =>
  replaceRoom(plan, translateRoom(room, offset)),
);

/** Turns the room clockwise about its center. */
export const rotateRoom = defineRoomEdit(
  (plan, room, { angleRad = Math.PI / 2 }) => {
    const center = getBoundsCenter(getRoomBounds(room));
    const rotated = orientRoom(
      room,
      point => rotatePoint(point, center, angleRad),
      previousRad => (previousRad + angleRad) % Math.PI,
    );
    const rollOptions = transformRoomRollOptions(
      room,
      previousRad => (previousRad + angleRad) % (2 * Math.PI),
    );
    return replaceRoom(plan, { ...rotated, rollOptions });
  },
);

/** Flips the room left to right. */
export const mirrorRoom = defineRoomEdit((plan, room) => {
  const center = getBoundsCenter(getRoomBounds(room));
  const mirrored = orientRoom(
    room,
    ({ x, y }) => ({ x: 2 * center.x - x, y }),
    angleRad => (Math.PI - angleRad) % Math.PI,
  );
  const doors = plan.doors.map(door => {
    if (!isOwnDoor(room, door)) {
      return door;
    }
    const { chordMm } = findWall(plan, door.wallId);
    return {
      ...door,
      offsetMm: Math.max(0, chordMm - door.offsetMm - door.widthMm),
      hinge: OPPOSITE_HINGE[door.hinge],
    };
  });
  // A seam is measured from the left of its direction, which a mirror swaps.
  const rollOptions = transformRoomRollOptions(
    room,
    angleRad => Math.PI - angleRad,
    angleRad => -angleRad,
  );
  return replaceRoom(
    plan,
    { ...mirrored, ...reverseOutline(mirrored), rollOptions },
    { doors },
  );
});

/** Returns the room's doorways as doors of its own, each joined to nothing. */
function claimDoorways(plan, room) {
  return listRoomDoorways(plan, room).map(({ door, wall, offsetMm }) =>
    door.wallId === wall.id
      ? { ...door, adjoiningWallId: null }
      : {
          ...door,
          wallId: wall.id,
          adjoiningWallId: null,
          offsetMm: Math.max(0, offsetMm),
          heightMm: Math.min(door.heightMm, room.wallHeightMm),
          hinge: OPPOSITE_HINGE[door.hinge],
          swing: OPPOSITE_SWING[door.swing],
        },
  );
}

export const duplicateRoom = defineRoomEdit((plan, room) => {
  const walls = room.walls.map(wall => ({
    ...createWall(wall),
    arcRiseMm: wall.arcRiseMm,
  }));
  const stem = room.name.replace(/ \d+$/, '').slice(0, MAX_NAME_STEM_LENGTH);
  const copy = {
    ...room,
    id: createId(),
    name: createRoomName(plan, stem, 2),
    walls,
    cutouts: room.cutouts.map(cutout => ({ ...cutout, id: createId() })),
  };
  const doors = claimDoorways(plan, room).map(door => ({
    ...door,
    id: createId(),
    wallId: walls[findWall(plan, door.wallId).index].id,
  }));
  return addRoom(plan, moveToFreePosition(plan, copy), { doors });
});

/** Deletes the room. A door that it shared stays with the other room. */
export const deleteRoom = defineRoomEdit((plan, room) => {
  const doors = plan.doors.flatMap(door => {
    if (!isOwnDoor(room, door)) {
      return [door];
    }
    const neighbor = findWall(plan, door.adjoiningWallId)?.room;
    return neighbor
      ? claimDoorways(plan, neighbor).filter(({ id }) => id === door.id)
      : [];
  });
  const rooms = plan.rooms.filter(other => other !== room);
  return finalizeEdit(plan, { ...plan, rooms, doors });
});

export const acceptClosingGap = defineRoomEdit((plan, room) =>
  replaceRoom(plan, { ...room, isGapAccepted: true }),
);

/** Changes any of `name`, `note`, `wallHeightMm` and `levelId`. */
export const updateRoomDetails = defineRoomEdit((plan, room, changes) => {
  const { name, note, wallHeightMm, levelId } = { ...room, ...changes };
  const errorCode = [
    validateName(name),
    note?.length > MAX_NOTE_LENGTH && 'noteTooLong',
    !(wallHeightMm > 0) && 'invalidLength',
    !plan.levels.some(level => level.id === levelId) && 'notFound',
  ].find(Boolean);
  if (errorCode) {
    return createRefusal(errorCode);
  }
  const updated = {
    ...room,
    name: name.trim(),
    note: note?.trim() || null,
    wallHeightMm,
    levelId,
  };
  const landsOnAnotherRoom =
    levelId !== room.levelId &&
    plan.rooms.some(other => doRoomsOverlap(updated, other));
  return replaceRoom(
    plan,
    landsOnAnotherRoom ? moveToFreePosition(plan, updated) : updated,
  );
});
