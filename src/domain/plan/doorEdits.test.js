import {
  addDoor,
  createPlan,
  createRectanglePlan,
  createRectanglePoints,
  createTwoRoomPlan,
  getWallId,
} from '../../../test/planFixtures';
import { moveDoor } from './doorEdits';
import { moveRoom } from './roomEdits';
import { setWallCurve } from './wallEdits';

const addRightDoor = (plan, overrides) =>
  addDoor(plan, getWallId(plan, 1), overrides);
const moveSecondRoom = (plan, x) =>
  moveRoom(plan, { roomId: plan.rooms[1].id, offset: { x, y: 0 } });
const createPlanWithGap = gapMm =>
  createPlan([
    createRectanglePoints(4000, 3000),
    createRectanglePoints(4000, 3000, 4000 + gapMm),
  ]);

test('a door joins the room behind its wall', () => {
  const { plan } = addRightDoor(createTwoRoomPlan());
  expect(plan.doors[0].adjoiningWallId).toBe(getWallId(plan, 3, 1));
});

test('a new door is as deep as the wall between its rooms', () => {
  expect(addRightDoor(createPlanWithGap(240)).plan.doors[0].depthMm).toBe(240);
});

test("a door's depth follows the wall when a room moves", () => {
  const { plan } = moveSecondRoom(addRightDoor(createTwoRoomPlan()).plan, 200);
  expect(plan.doors[0].depthMm).toBe(300);
});

test('a typed depth stays when a room moves', () => {
  const withDoor = addRightDoor(createTwoRoomPlan(), { depthMm: 150 }).plan;
  expect(moveSecondRoom(withDoor, 200).plan.doors[0].depthMm).toBe(150);
});

test('a door parts from a room that moves away', () => {
  const { plan } = moveSecondRoom(addRightDoor(createTwoRoomPlan()).plan, 2000);
  expect(plan.doors[0].adjoiningWallId).toBeNull();
});

test('a door joins a room that moves up to it', () => {
  const { plan } = moveSecondRoom(
    addRightDoor(createPlanWithGap(2100)).plan,
    -2000,
  );
  expect(plan.doors[0].adjoiningWallId).toBe(getWallId(plan, 3, 1));
});

test('a door drawn in both rooms becomes one when they meet', () => {
  const withDoor = addRightDoor(createPlanWithGap(2100)).plan;
  const withBoth = addDoor(withDoor, getWallId(withDoor, 3, 1)).plan;
  expect(moveSecondRoom(withBoth, -2000).plan.doors).toEqual([
    expect.objectContaining({ adjoiningWallId: expect.any(String) }),
  ]);
});

test('a door may not overlap one from the other side', () => {
  const { plan } = addRightDoor(createTwoRoomPlan());
  expect(
    addDoor(plan, getWallId(plan, 3, 1), { offsetMm: 1000 }).errorCode,
  ).toBe('doorsOverlap');
});

test('a door may not pass the end of its wall', () => {
  expect(
    addRightDoor(createRectanglePlan(), { offsetMm: 2300 }).errorCode,
  ).toBe('offsetOutsideWall');
});

test('a dragged door stops at the end of its wall', () => {
  const { plan, doorId } = addRightDoor(createRectanglePlan());
  expect(
    moveDoor(plan, { doorId, offset: { x: 0, y: 9000 } }).plan.doors[0]
      .offsetMm,
  ).toBe(2200);
});

test.each([
  [1, 0],
  [3, 1],
])(
  'wall %d of room %d holds a door and cannot curve',
  (wallIndex, roomIndex) => {
    const { plan } = addRightDoor(createTwoRoomPlan());
    const wallId = getWallId(plan, wallIndex, roomIndex);
    expect(setWallCurve(plan, { wallId, riseMm: -300 }).errorCode).toBe(
      'doorOnCurve',
    );
  },
);
