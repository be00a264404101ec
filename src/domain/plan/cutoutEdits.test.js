import {
  createPlan,
  createRectanglePlan,
  getWallId,
  L_SHAPE_POINTS,
} from '../../../test/planFixtures';
import { createCutout, positionCutout, saveCutout } from './cutoutEdits';
import { setWallLength } from './setWallLength';

/** Adds a 600 mm square at `position` in the first room. */
function addCutout(plan, position) {
  const [room] = plan.rooms;
  const cutout = positionCutout(room, createCutout(room), position);
  return saveCutout(plan, { roomId: room.id, cutout });
}

test('a cut-out may touch the walls', () => {
  const { plan } = addCutout(createRectanglePlan(), { leftMm: 0, topMm: 0 });
  expect(plan.rooms[0].cutouts[0].center).toEqual({ x: 300, y: 300 });
});

test('a cut-out may not reach into the notch of an L-shape', () => {
  expect(
    addCutout(createPlan([L_SHAPE_POINTS]), { leftMm: 2500, topMm: 1500 })
      .errorCode,
  ).toBe('cutoutOutsideRoom');
});

test('cut-outs may not overlap, which would deduct the floor twice', () => {
  const { plan } = addCutout(createRectanglePlan(), { leftMm: 0, topMm: 0 });
  expect(addCutout(plan, { leftMm: 500, topMm: 500 }).errorCode).toBe(
    'cutoutsOverlap',
  );
});

test('a wall length that leaves a cut-out outside is refused', () => {
  const { plan } = addCutout(createRectanglePlan(), { leftMm: 3000, topMm: 0 });
  expect(
    setWallLength(plan, { wallId: getWallId(plan, 0), lengthMm: 3200 })
      .errorCode,
  ).toBe('cutoutOutsideRoom');
});
