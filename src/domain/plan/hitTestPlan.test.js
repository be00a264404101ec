import {
  addDoor,
  createPlan,
  createRectanglePoints,
  createTwoRoomPlan,
  getWallId,
  LEVEL_ID,
} from '../../../test/planFixtures';
import { hitTestPlan } from './hitTestPlan';

const plan = createTwoRoomPlan();
const [firstRoom, secondRoom] = plan.rooms;
const hitAt = (x, y, { target = plan, ...options } = {}) =>
  hitTestPlan(target, {
    levelId: LEVEL_ID,
    point: { x, y },
    toleranceMm: 400,
    ...options,
  });

test('the floor selects its room', () => {
  expect(hitAt(2000, 1500)).toEqual({ kind: 'room', roomId: firstRoom.id });
});

test('a tap near a wall selects it', () => {
  expect(hitAt(2000, -300).wallId).toBe(getWallId(plan, 0));
});

test('empty space selects nothing', () => {
  expect(hitAt(2000, -500)).toBeNull();
});

test('another level is not hit', () => {
  expect(hitAt(2000, 1500, { levelId: 'upstairs' })).toBeNull();
});

test('a shared wall belongs to the selected room', () => {
  expect(hitAt(4010, 1500, { selectedRoomId: secondRoom.id }).wallId).toBe(
    getWallId(plan, 3, 1),
  );
});

test.each([
  [null, 'wall'],
  [firstRoom.id, 'corner'],
])('a corner is hit only in the selected room (%#)', (selectedRoomId, kind) => {
  expect(hitAt(-50, -50, { selectedRoomId }).kind).toBe(kind);
});

test('a door wins over its wall', () => {
  const { plan: target, doorId } = addDoor(plan, getWallId(plan, 0));
  expect(hitAt(2000, 100, { target })).toEqual({ kind: 'door', doorId });
});

test('a room smaller than the tolerance stays selectable', () => {
  const target = createPlan([createRectanglePoints(600, 600)]);
  expect(hitAt(300, 300, { target }).kind).toBe('room');
});
