import { createTestStores } from '../../test/createTestStores';
import { createRectanglePoints } from '../../test/planFixtures';
import { createCarpetProject } from '../../test/rollPlanFixtures';
import { rotateRoom } from '../domain/plan/roomEdits';
import {
  FIRST_CUT_CLEARED_NOTICE,
  setFirstCut,
} from '../domain/rollPlan/firstCut';
import { setRoomRollOptions } from '../domain/rollPlan/rollOptions';

const roomId = 'Lounge';

const setSeam = seam => plan =>
  setRoomRollOptions(plan, { roomId, changes: { seam } });
const resetSeam = setSeam(null);
const setDepth = depthMm => plan => {
  const [room] = plan.rooms;
  const vertices = createRectanglePoints(10000, depthMm);
  const walls = room.walls.map((wall, index) =>
    index % 2 === 1 ? { ...wall, lengthMm: depthMm } : wall,
  );
  return { plan: { ...plan, rooms: [{ ...room, vertices, walls }] } };
};

/** Opens a 10000 × 5000 mm room on a 4000 mm roll, with a moved seam and a star. */
async function openRoom({
  seamAngleRad = 0,
  offsetMm,
  stripIndex,
  planningMethod = 'standard',
}) {
  const { editor, projects, rollPlans } = await createTestStores();
  const project = createCarpetProject(
    { [roomId]: [10000, 5000] },
    { rollOptions: { planningMethod, maxCrossSeamCount: 0 } },
  );
  projects.getState().addProjects([project]);
  const applyEdit = edit => editor.getState().applyEdit(project.id, edit);
  applyEdit(setSeam({ pileAngleRad: seamAngleRad, offsetMm }));
  applyEdit(plan =>
    setFirstCut(plan, {
      productId: 'carpet',
      cutId: `${roomId}/${stripIndex}`,
    }),
  );

  /** Resolves to the starred strip's edges across the room, or to null. */
  async function getStarredSpanMm() {
    const { carpet } = await rollPlans.getState().resolveRollPlans(project.id);
    const cut = carpet.rollPlan.cuts.find(({ isFirstCut }) => isFirstCut);
    const bounds = cut?.pieces[0].coveredBounds;
    return cut
      ? [bounds.minAcrossMm, bounds.maxAcrossMm].map(Math.round)
      : null;
  }
  const undo = () => editor.getState().undo(project.id);
  return { applyEdit, getStarredSpanMm, undo };
}

describe.each(['standard', 'leastWaste'])(
  'after a wall edit in %s, the star',
  planningMethod => {
    test.each([
      ['a strip that becomes the narrower one', 0, [0, 2600]],
      ['a strip that becomes the wider one', 1, [2600, 5600]],
    ])('stays on %s', async (_, stripIndex, expectedSpanMm) => {
      const room = await openRoom({
        offsetMm: 2600,
        stripIndex,
        planningMethod,
      });
      room.applyEdit(setDepth(5600));
      expect(await room.getStarredSpanMm()).toEqual(expectedSpanMm);
    });
  },
);

describe('after a wall edit that leaves one strip', () => {
  test('the star stays on the remaining strip', async () => {
    const room = await openRoom({ offsetMm: 2000, stripIndex: 1 });
    room.applyEdit(setDepth(3500));
    expect(await room.getStarredSpanMm()).toEqual([0, 3500]);
  });

  test('the star of the removed strip clears with a notice', async () => {
    const room = await openRoom({ offsetMm: 2000, stripIndex: 0 });
    expect(room.applyEdit(setDepth(3500))).toMatchObject({
      plan: { firstCutKey: null },
      notice: FIRST_CUT_CLEARED_NOTICE,
    });
  });
});

describe('after a seam reset', () => {
  test('the star stays on its side of the seam', async () => {
    const room = await openRoom({ offsetMm: 2000, stripIndex: 0 });
    room.applyEdit(resetSeam);
    expect(await room.getStarredSpanMm()).toEqual([4000, 5000]);
  });

  test('the star goes with a fill that only changes sides', async () => {
    const room = await openRoom({ offsetMm: 1000, stripIndex: 1 });
    room.applyEdit(resetSeam);
    expect(await room.getStarredSpanMm()).toEqual([4000, 5000]);
  });

  test('one undo restores the seam and the star', async () => {
    const room = await openRoom({ offsetMm: 2000, stripIndex: 0 });
    room.applyEdit(resetSeam);
    room.undo();
    expect(await room.getStarredSpanMm()).toEqual([2000, 5000]);
  });

  test('a Least waste star stays on its floor', async () => {
    const room = await openRoom({
      offsetMm: 2000,
      stripIndex: 0,
      planningMethod: 'leastWaste',
    });
    room.applyEdit(resetSeam);
    // Least waste turns the pile. The span is along -x, and the star's x is 5000.
    expect(await room.getStarredSpanMm()).toEqual([-6000, -2000]);
  });

  test('a Least waste star that has no point yet clears with a notice', async () => {
    const room = await openRoom({
      seamAngleRad: Math.PI,
      offsetMm: 2000,
      stripIndex: 0,
      planningMethod: 'leastWaste',
    });
    expect(room.applyEdit(resetSeam)).toMatchObject({
      plan: { firstCutKey: null },
      notice: FIRST_CUT_CLEARED_NOTICE,
    });
  });
});

test('the star stays on its strip when the room is rotated', async () => {
  const room = await openRoom({ offsetMm: 2000, stripIndex: 1 });
  room.applyEdit(plan => rotateRoom(plan, { roomId }));
  const [minMm, maxMm] = await room.getStarredSpanMm();
  expect(maxMm - minMm).toBe(2000);
});
