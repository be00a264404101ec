import { createRoom } from '../src/domain/plan/createRoom';
import { createDoor, saveDoor } from '../src/domain/plan/doorEdits';
import { setWallLength } from '../src/domain/plan/setWallLength';
import { listWallSegments } from '../src/domain/plan/walls';
import { createEmptyPlan } from '../src/domain/project/createProject';

export const LEVEL_ID = 'ground';

export function createPoints(...pairs) {
  return pairs.map(([x, y]) => ({ x, y }));
}

export function createRectanglePoints(widthMm, heightMm, x = 0, y = 0) {
  return createPoints(
    [x, y],
    [x + widthMm, y],
    [x + widthMm, y + heightMm],
    [x, y + heightMm],
  );
}

export const L_SHAPE_POINTS = createPoints(
  [0, 0],
  [5000, 0],
  [5000, 2000],
  [3000, 2000],
  [3000, 4000],
  [0, 4000],
);

/** Returns a plan with one room for each outline. */
export function createPlan(outlines, { source = null } = {}) {
  return {
    ...createEmptyPlan(),
    levels: [{ id: LEVEL_ID, name: 'Ground floor' }],
    rooms: outlines.map((vertices, index) =>
      createRoom({
        name: `Room ${index + 1}`,
        levelId: LEVEL_ID,
        vertices,
        source,
      }),
    ),
  };
}

/** Returns a plan with one 4000 × 3000 mm room. */
export function createRectanglePlan(options) {
  return createPlan([createRectanglePoints(4000, 3000)], options);
}

/** Returns two 4000 × 3000 mm rooms with a 100 mm wall between them. */
export function createTwoRoomPlan() {
  return createPlan([
    createRectanglePoints(4000, 3000),
    createRectanglePoints(4000, 3000, 4100, 0),
  ]);
}

export function getWallId(plan, wallIndex, roomIndex = 0) {
  return plan.rooms[roomIndex].walls[wallIndex].id;
}

/** Returns the drawn lengths of the first room's walls, to the millimeter. */
export function listDrawnLengths(plan) {
  return listWallSegments(plan.rooms[0]).map(({ chordMm }) =>
    Math.round(chordMm),
  );
}

/** Types `lengthsMm` into the first room's walls in order. */
export function enterLengths(plan, lengthsMm) {
  return lengthsMm.reduce(
    (result, lengthMm, index) =>
      setWallLength(result.plan, { wallId: getWallId(plan, index), lengthMm }),
    { plan },
  );
}

/** Adds a standard door, changed by `overrides`, and returns the result. */
export function addDoor(plan, wallId, overrides = {}) {
  const door = { ...createDoor(plan, { wallId }), ...overrides };
  return saveDoor(plan, { door });
}

/** Returns the two-room plan with a door 500 mm along the shared wall. */
export function createDoorPlan() {
  const plan = createTwoRoomPlan();
  return addDoor(plan, getWallId(plan, 1), { offsetMm: 500 }).plan;
}
