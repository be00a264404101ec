import { createTestStores } from '../../test/createTestStores';
import { createRectanglePoints } from '../../test/planFixtures';
import { createCarpetProject, starCut } from '../../test/rollPlanFixtures';
import { computeBounds } from '../domain/geometry/bounds';
import { mirrorRoom, moveRoom, rotateRoom } from '../domain/plan/roomEdits';
import { setFirstCut } from '../domain/rollPlan/firstCut';
import {
  setProductRollOptions,
  setRoomRollOptions,
} from '../domain/rollPlan/rollOptions';
import { moveSeam, swapFillSide } from '../domain/rollPlan/seamEdits';

const roomId = 'Lounge';

const setPile = pileAngleRad => plan =>
  setRoomRollOptions(plan, { roomId, changes: { pileAngleRad } });
const setMethod = planningMethod => plan =>
  setProductRollOptions(plan, {
    productId: 'carpet',
    changes: { planningMethod },
  });
const setSize = (widthMm, depthMm) => plan => {
  const [room] = plan.rooms;
  const vertices = createRectanglePoints(widthMm, depthMm);
  const walls = room.walls.map((wall, index) => ({
    ...wall,
    lengthMm: index % 2 === 0 ? widthMm : depthMm,
  }));
  return { plan: { ...plan, rooms: [{ ...room, vertices, walls }] } };
};

async function resolveRollPlan({ rollPlans }, projectId) {
  const { carpet } = await rollPlans.getState().resolveRollPlans(projectId);
  return carpet.rollPlan;
}

/** Returns the starred floor as `[minX, minY, maxX, maxY]`, or null. */
function getStarredBounds({ rooms: [layout] }) {
  const piece = layout.pieces.find(({ isFirstCut }) => isFirstCut);
  return piece
    ? Object.values(computeBounds(piece.outline)).map(
        valueMm => Math.round(valueMm) + 0,
      )
    : null;
}

/**
 * Opens a 6000 × 5000 mm room on a 4000 mm roll. Its star is a stored key with
 * no point, on the fill along the bottom wall.
 */
async function openRoom(rollOptions) {
  const stores = await createTestStores();
  const { plan, ...project } = createCarpetProject(
    { [roomId]: [6000, 5000] },
    { rollOptions: { maxCrossSeamCount: 0, ...rollOptions } },
  );
  const { id } = project;
  await stores.projects
    .getState()
    .addProjects([{ ...project, plan: starCut(plan, `${roomId}/1`) }]);
  const getRollPlan = () => resolveRollPlan(stores, id);
  await getRollPlan();
  return {
    id,
    stores,
    getRollPlan,
    applyEdit: edit => stores.editor.getState().applyEdit(id, edit),
    getStarredBounds: async () => getStarredBounds(await getRollPlan()),
  };
}

const BOTTOM_FILL = [0, 4000, 6000, 5000];
const BOTTOM_FULL_STRIP = [0, 1000, 6000, 5000];

test('a stored key without a point stars the strip of that rank', async () => {
  const room = await openRoom();
  expect(await room.getStarredBounds()).toEqual(BOTTOM_FILL);
});

describe.each(['standard', 'leastWaste'])('in %s, the star', planningMethod => {
  const rollOptions = { planningMethod, pileAngleRad: 0 };

  test('stays on its floor when the pile is reversed', async () => {
    const room = await openRoom(rollOptions);
    room.applyEdit(setPile(Math.PI));
    expect(await room.getStarredBounds()).toEqual(BOTTOM_FULL_STRIP);
  });

  test('stays on its floor when the pile makes a quarter turn', async () => {
    const room = await openRoom(rollOptions);
    room.applyEdit(setPile(Math.PI / 2));
    expect(await room.getStarredBounds()).toEqual([2000, 0, 6000, 5000]);
  });

  test('stays on its floor when the pile turns straight after a seam move', async () => {
    const room = await openRoom(rollOptions);
    const [layout] = (await room.getRollPlan()).rooms;
    room.applyEdit(plan => moveSeam(plan, { layout, offsetMm: 3000 }));
    room.applyEdit(setPile(Math.PI / 2));
    expect(await room.getStarredBounds()).toEqual([2000, 0, 6000, 5000]);
  });

  test('returns to its piece when the pile is turned back', async () => {
    const room = await openRoom(rollOptions);
    room.applyEdit(setPile(Math.PI));
    await room.getRollPlan();
    room.applyEdit(setPile(0));
    expect(await room.getStarredBounds()).toEqual(BOTTOM_FILL);
  });
});

describe('the star stays on its floor', () => {
  test('when Least waste chooses another pile direction', async () => {
    const room = await openRoom();
    room.applyEdit(setMethod('leastWaste'));
    expect(await room.getStarredBounds()).toEqual([2000, 0, 6000, 5000]);
  });

  test('after a restart', async () => {
    const { id, stores, applyEdit } = await openRoom();
    applyEdit(setPile(Math.PI));
    await stores.dispose();
    const restarted = await createTestStores({ services: stores.services });
    await restarted.projects.getState().loadProject(id);
    expect(getStarredBounds(await resolveRollPlan(restarted, id))).toEqual(
      BOTTOM_FULL_STRIP,
    );
  });

  test('when the room is moved', async () => {
    const room = await openRoom();
    const offset = { x: 0, y: 3000 };
    room.applyEdit(plan => moveRoom(plan, { roomId, offset }));
    expect(await room.getStarredBounds()).toEqual([0, 7000, 6000, 8000]);
  });

  test('when the room makes a half turn', async () => {
    const room = await openRoom();
    room.applyEdit(plan => rotateRoom(plan, { roomId, angleRad: Math.PI }));
    expect(await room.getStarredBounds()).toEqual([0, 0, 6000, 4000]);
  });

  test('when a room with a vertical seam is mirrored', async () => {
    const room = await openRoom({ pileAngleRad: Math.PI / 2 });
    room.applyEdit(plan => mirrorRoom(plan, { roomId }));
    expect(await room.getStarredBounds()).toEqual([2000, 0, 6000, 5000]);
  });
});

describe('when the room shrinks away from its point, the star', () => {
  test('stays on a fill that becomes narrower', async () => {
    const room = await openRoom();
    room.applyEdit(setSize(6000, 4200));
    expect(await room.getStarredBounds()).toEqual([0, 4000, 6000, 4200]);
  });

  test('is on no cut once the fill is gone', async () => {
    const room = await openRoom();
    room.applyEdit(setSize(6000, 3500));
    expect(await room.getStarredBounds()).toBeNull();
  });
});

describe('a star that has a point', () => {
  async function openAnchoredRoom() {
    const room = await openRoom();
    room.applyEdit(setPile(0));
    const [layout] = (await room.getRollPlan()).rooms;
    return { ...room, layout };
  }

  test('goes with the fill that the user swaps', async () => {
    const { layout, ...room } = await openAnchoredRoom();
    room.applyEdit(plan => swapFillSide(plan, { layout }));
    expect(await room.getStarredBounds()).toEqual([0, 0, 6000, 1000]);
  });

  test('stays on its side of a seam that is moved after a pile turn', async () => {
    const room = await openRoom();
    room.applyEdit(setPile(Math.PI));
    const [layout] = (await room.getRollPlan()).rooms;
    room.applyEdit(plan => moveSeam(plan, { layout, offsetMm: 1500 }));
    expect(await room.getStarredBounds()).toEqual([0, 3500, 6000, 5000]);
  });

  test('is replaced by a new star in the same room', async () => {
    const room = await openAnchoredRoom();
    room.applyEdit(plan =>
      setFirstCut(plan, { productId: 'carpet', cutId: `${roomId}/0` }),
    );
    expect(await room.getStarredBounds()).toEqual([0, 0, 6000, 4000]);
  });
});

test('an edit that changes nothing adds no undo step to a starred plan', async () => {
  const room = await openRoom();
  room.applyEdit(plan => ({ plan }));
  expect(room.stores.editor.getState().pastPlans).toEqual([]);
});
