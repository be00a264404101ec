import { validatePolygon } from '../geometry/validatePolygon';
import { scaleVector } from '../geometry/vector';
import { MM_PER_FOOT } from '../units/conversions';
import { createRoom, DEFAULT_WALL_HEIGHT_MM } from './createRoom';
import { finalizeEdit } from './finalizeEdit';
import { doRoomsOverlap } from './findOverlappingRoomIds';
import { moveToFreePosition } from './placeRoom';
import { createRefusal } from './refusals';
import { markSketchedAngle } from './sketchedAngles';

const TEMPLATE_STEP_MM = { metric: 1000, imperial: 3 * MM_PER_FOOT };
const TEMPLATES = {
  rectangle: [
    { x: 0, y: 0 },
    { x: 4, y: 0 },
    { x: 4, y: 3 },
    { x: 0, y: 3 },
  ],
  lShape: [
    { x: 0, y: 0 },
    { x: 5, y: 0 },
    { x: 5, y: 2 },
    { x: 3, y: 2 },
    { x: 3, y: 4 },
    { x: 0, y: 4 },
  ],
};

/** Returns "`stem` N" for the first N from `firstNumber` that no room has. */
export function createRoomName(plan, stem, firstNumber) {
  const names = new Set(plan.rooms.map(room => room.name));
  let number = firstNumber;
  while (names.has(`${stem} ${number}`)) {
    number += 1;
  }
  return `${stem} ${number}`;
}

/** Creates a room with the next name and its level's latest wall height. */
export function createNextRoom(
  plan,
  { levelId, units = 'metric', ...outline },
) {
  const previous = plan.rooms.filter(room => room.levelId === levelId).pop();
  return createRoom({
    name: createRoomName(plan, 'Room', plan.rooms.length + 1),
    levelId,
    wallHeightMm: previous?.wallHeightMm ?? DEFAULT_WALL_HEIGHT_MM[units],
    ...outline,
  });
}

/**
 * Adds `room`, moved aside if it would overlap another. The result has the
 * `roomId` and the first `wallId`.
 */
export function addRoom(plan, room, { doors = [], ...extras } = {}) {
  if (!plan.levels.some(level => level.id === room.levelId)) {
    return createRefusal('notFound');
  }
  const isOverlapping = plan.rooms.some(other => doRoomsOverlap(room, other));
  const placed = isOverlapping ? moveToFreePosition(plan, room) : room;
  return finalizeEdit(
    plan,
    {
      ...plan,
      rooms: [...plan.rooms, placed],
      doors: [...plan.doors, ...doors],
    },
    {
      roomId: room.id,
      wallId: room.walls[0].id,
      ...(isOverlapping && {
        notice: 'Moved the new room aside, so that it overlaps no other',
      }),
      ...extras,
    },
  );
}

/** Adds an unmeasured room; `template` is 'rectangle' or 'lShape'. */
export function addTemplateRoom(plan, { levelId, template, units = 'metric' }) {
  const vertices = TEMPLATES[template].map(vertex =>
    scaleVector(vertex, TEMPLATE_STEP_MM[units]),
  );
  const room = createNextRoom(plan, { levelId, units, vertices });
  return addRoom(plan, moveToFreePosition(plan, room));
}

/** Adds an unmeasured room from tapped corners of either winding. */
export function addPolygonRoom(plan, { levelId, vertices, units }) {
  const errorCode = validatePolygon(vertices);
  return errorCode
    ? createRefusal(errorCode)
    : addRoom(
        plan,
        markSketchedAngle(createNextRoom(plan, { levelId, units, vertices })),
      );
}
