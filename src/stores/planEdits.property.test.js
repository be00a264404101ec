import fc from 'fast-check';
import { is } from 'valibot';
import { createTestStores } from '../../test/createTestStores';
import {
  applyGeneratedEdit,
  planEditArbitrary,
} from '../../test/planEditArbitrary';
import { createTwoRoomPlan } from '../../test/planFixtures';
import { validatePolygon } from '../domain/geometry/validatePolygon';
import { listRoomDoorways } from '../domain/plan/doorGeometry';
import { computeRoomArea, getRoomOutline } from '../domain/plan/roomGeometry';
import { findWall, listWallSegments } from '../domain/plan/walls';
import { doorSchema, roomSchema } from '../storage/schemas/roomSchema';

const TOLERANCE_MM = 0.05;
const editsArbitrary = fc.array(planEditArbitrary, {
  maxLength: 40,
  size: 'max',
});

/** Asserts `isValid(plan, room)` for every room after every generated edit. */
function assertForEveryRoom(isValid) {
  const property = fc.property(editsArbitrary, edits => {
    let plan = createTwoRoomPlan();
    return edits.every(edit => {
      plan = applyGeneratedEdit(plan, edit).plan ?? plan;
      return plan.rooms.every(room => isValid(plan, room));
    });
  });
  fc.assert(property, { seed: 6, numRuns: 60 });
}

describe('after any sequence of edits', () => {
  test('every room is a simple polygon with floor', () => {
    assertForEveryRoom(
      (plan, room) =>
        validatePolygon(getRoomOutline(room)) === null &&
        computeRoomArea(plan, room) > 0,
    );
  });

  test('every room and door can be stored', () => {
    assertForEveryRoom(
      (plan, room) =>
        is(roomSchema, room) && plan.doors.every(door => is(doorSchema, door)),
    );
  });

  test('no wall is drawn further from its length than the closing gap', () => {
    assertForEveryRoom((_, room) =>
      listWallSegments(room).every(
        ({ wall, chordMm }) =>
          Math.abs(wall.lengthMm - chordMm) <=
          2 * room.closingGapMm + TOLERANCE_MM,
      ),
    );
  });

  test('every doorway lies within a straight wall, on both sides', () => {
    assertForEveryRoom((plan, room) =>
      listRoomDoorways(plan, room).every(
        ({ door, wall, offsetMm }) =>
          wall.arcRiseMm === 0 &&
          offsetMm > -TOLERANCE_MM &&
          offsetMm + door.widthMm <
            findWall(plan, wall.id).chordMm + TOLERANCE_MM,
      ),
    );
  });

  test('no door refers to a wall that is gone', () => {
    assertForEveryRoom(plan =>
      plan.doors
        .flatMap(door => [door.wallId, door.adjoiningWallId ?? door.wallId])
        .every(wallId => findWall(plan, wallId) !== null),
    );
  });

  test('undoing them all restores the plan exactly', async () => {
    const { projects, editor } = await createTestStores();
    const { id } = await projects.getState().createProject({ name: 'Home' });
    const getPlan = () => projects.getState().projectsById[id].plan;
    const property = fc.property(editsArbitrary, edits => {
      const expectedJson = JSON.stringify(getPlan());
      for (const edit of edits) {
        editor.getState().applyEdit(id, plan => applyGeneratedEdit(plan, edit));
      }
      edits.forEach(() => editor.getState().undo(id));
      return JSON.stringify(getPlan()) === expectedJson;
    });
    fc.assert(property, { seed: 6, numRuns: 30 });
  });
});
