import { createCarpetProject, starCut } from '../../../test/rollPlanFixtures';
import { mirrorRoom, rotateRoom } from '../plan/roomEdits';
import { getRollPlans } from './getRollPlans';
import { setRoomRollOptions } from './rollOptions';
import { moveSeam, swapFillSide } from './seamEdits';

const roomId = 'Lounge';
const getRollPlan = plan => getRollPlans(plan).carpet.rollPlan;
const getLayout = plan => getRollPlan(plan).rooms[0];
const createPlan = (widthMm, depthMm) =>
  createCarpetProject({ [roomId]: [widthMm, depthMm] }).plan;
const moveSeamTo = (plan, offsetMm) =>
  moveSeam(plan, { layout: getLayout(plan), offsetMm }).plan;
const rotate = plan => rotateRoom(plan, { roomId }).plan;
const mirror = plan => mirrorRoom(plan, { roomId }).plan;

describe('the star', () => {
  const getStarredBounds = plan =>
    getRollPlan(plan).cuts.find(cut => cut.isFirstCut).pieces[0].coveredBounds;

  test('stays on a fill that becomes the wider strip', () => {
    const plan = moveSeamTo(starCut(createPlan(6000, 5000), 'Lounge/1'), 2000);
    expect(getStarredBounds(plan)).toMatchObject({
      minAcrossMm: 2000,
      maxAcrossMm: 5000,
    });
  });

  test('stays on the first of three strips when that one narrows', () => {
    const plan = moveSeamTo(starCut(createPlan(12000, 9000), 'Lounge/0'), 3000);
    expect(getStarredBounds(plan)).toMatchObject({
      minAcrossMm: 0,
      maxAcrossMm: 3000,
    });
  });

  test('goes with the fill to the other side', () => {
    const starred = starCut(createPlan(6000, 5000), 'Lounge/1');
    const { plan } = swapFillSide(starred, { layout: getLayout(starred) });
    expect(getStarredBounds(plan)).toMatchObject({
      minAcrossMm: 0,
      maxAcrossMm: 1000,
    });
  });
});

describe('a seam 1500 mm from the top of a 6000 × 5000 mm room', () => {
  const plan = moveSeamTo(createPlan(6000, 5000), 1500);
  const getSeamStart = edited => getLayout(edited).seams[0].start;

  // The room's center is at (3000, 2500), and the seam 1000 mm above it.
  test('is right of the center after a quarter turn', () => {
    expect(getSeamStart(rotate(plan)).x).toBeCloseTo(4000);
  });

  test('is below the center after a half turn', () => {
    expect(getSeamStart(rotate(rotate(plan))).y).toBeCloseTo(3500);
  });

  test('stays in place in a mirrored room', () => {
    expect(getSeamStart(mirror(plan)).y).toBeCloseTo(1500);
  });

  test('is left of the center after a quarter turn and a mirror', () => {
    expect(getSeamStart(mirror(rotate(plan))).x).toBeCloseTo(2000);
  });
});

describe('a pile that was set to run right', () => {
  const { plan } = setRoomRollOptions(createPlan(3000, 3500), {
    roomId,
    changes: { pileAngleRad: 0 },
  });

  test('runs down after a quarter turn', () => {
    expect(getLayout(rotate(plan)).pileAngleRad).toBeCloseTo(Math.PI / 2);
  });

  test('runs left in a mirrored room', () => {
    expect(getLayout(mirror(plan)).pileAngleRad).toBeCloseTo(Math.PI);
  });
});
