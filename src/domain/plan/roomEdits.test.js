import {
  addDoor,
  createDoorPlan,
  createPlan,
  createPoints,
  createRectanglePlan,
  createRectanglePoints,
  createTwoRoomPlan,
  getWallId,
  L_SHAPE_POINTS,
  LEVEL_ID,
} from '../../../test/planFixtures';
import { addPolygonRoom, addTemplateRoom } from './addRoom';
import { getDoorGeometry } from './doorGeometry';
import { findOverlappingRoomIds } from './findOverlappingRoomIds';
import { addLevel, deleteLevel } from './levelEdits';
import {
  deleteRoom,
  duplicateRoom,
  mirrorRoom,
  moveRoom,
  rotateRoom,
  updateRoomDetails,
} from './roomEdits';
import { getRoomBounds } from './roomGeometry';

const editFirstRoom = (edit, plan, args) =>
  edit(plan, { roomId: plan.rooms[0].id, ...args });
const addRectangle = plan =>
  addTemplateRoom(plan, { levelId: LEVEL_ID, template: 'rectangle' });

describe('adding a room', () => {
  test('templates never land on another room', () => {
    let plan = createPlan([L_SHAPE_POINTS]);
    for (let count = 0; count < 12; count += 1) {
      plan = addRectangle(plan).plan;
    }
    expect(findOverlappingRoomIds(plan)).toEqual([]);
  });

  test('a polygon drawn over another room is moved aside', () => {
    const { plan } = addPolygonRoom(createRectanglePlan(), {
      levelId: LEVEL_ID,
      vertices: L_SHAPE_POINTS,
    });
    expect(findOverlappingRoomIds(plan)).toEqual([]);
  });

  test('a crossing polygon is refused', () => {
    const vertices = createPoints([0, 0], [900, 900], [900, 0], [0, 900]);
    expect(
      addPolygonRoom(createPlan([]), { levelId: LEVEL_ID, vertices }).message,
    ).toBe('Walls cross');
  });

  test('the 201st room is refused with the limit', () => {
    const outlines = Array.from({ length: 200 }, (_, index) =>
      createRectanglePoints(900, 900, index * 1000),
    );
    expect(addRectangle(createPlan(outlines)).message).toContain('200 rooms');
  });
});

describe('overlaps', () => {
  test('both rooms are flagged', () => {
    const { plan } = editFirstRoom(moveRoom, createTwoRoomPlan(), {
      offset: { x: 600, y: 0 },
    });
    expect(findOverlappingRoomIds(plan)).toEqual(
      plan.rooms.map(room => room.id),
    );
  });

  test('a room in the notch of an L-shape is not flagged', () => {
    const plan = createPlan([
      L_SHAPE_POINTS,
      createRectanglePoints(2000, 2000, 3000, 2000),
    ]);
    expect(findOverlappingRoomIds(plan)).toEqual([]);
  });
});

test('a quarter turn keeps coordinates exact', () => {
  const { plan } = editFirstRoom(rotateRoom, createRectanglePlan());
  expect(getRoomBounds(plan.rooms[0])).toEqual({
    minX: 500,
    minY: -500,
    maxX: 3500,
    maxY: 3500,
  });
});

test('mirroring moves the hinge of a door to the mirrored position', () => {
  const empty = createRectanglePlan();
  const withDoor = addDoor(empty, getWallId(empty, 0), { offsetMm: 500 }).plan;
  const { plan } = editFirstRoom(mirrorRoom, withDoor);
  expect(getDoorGeometry(plan, plan.doors[0]).hingePoint).toEqual({
    x: 3500,
    y: 0,
  });
});

test('a duplicate shares no wall id with its original', () => {
  const { plan } = editFirstRoom(duplicateRoom, createRectanglePlan());
  const wallIds = plan.rooms.flatMap(room => room.walls.map(wall => wall.id));
  expect(new Set(wallIds).size).toBe(8);
});

test('a shared door stays in position when its own room is deleted', () => {
  const before = createDoorPlan();
  const { plan } = editFirstRoom(deleteRoom, before);
  expect(getDoorGeometry(plan, plan.doors[0]).openPoint).toEqual(
    getDoorGeometry(before, before.doors[0]).openPoint,
  );
});

describe('room details', () => {
  test.each([
    [{ name: '  ' }, 'blankName'],
    [{ name: 'x'.repeat(81) }, 'nameTooLong'],
    [{ wallHeightMm: 1900 }, 'doorTooHigh'],
  ])('%j is refused as %s', (changes, errorCode) => {
    expect(
      editFirstRoom(updateRoomDetails, createDoorPlan(), changes).errorCode,
    ).toBe(errorCode);
  });

  test('a move to another level parts its doors from their neighbors', () => {
    const { plan: withLevel, levelId } = addLevel(createDoorPlan(), {
      name: 'Upstairs',
    });
    const { plan } = editFirstRoom(updateRoomDetails, withLevel, { levelId });
    expect(plan.doors[0].adjoiningWallId).toBeNull();
  });
});

describe('levels', () => {
  test('names are unique in any case', () => {
    expect(addLevel(createPlan([]), { name: 'ground FLOOR' }).errorCode).toBe(
      'duplicateLevelName',
    );
  });

  test('the last level stays', () => {
    expect(deleteLevel(createPlan([]), { levelId: LEVEL_ID }).errorCode).toBe(
      'lastLevel',
    );
  });

  test('deleting a level deletes its rooms and doors', () => {
    const withLevel = addLevel(createDoorPlan(), { name: 'Upstairs' }).plan;
    expect(deleteLevel(withLevel, { levelId: LEVEL_ID }).plan).toMatchObject({
      rooms: [],
      doors: [],
    });
  });
});
