import fc from 'fast-check';
import { addTemplateRoom } from '../src/domain/plan/addRoom';
import * as cornerEdits from '../src/domain/plan/cornerEdits';
import * as cutoutEdits from '../src/domain/plan/cutoutEdits';
import { pushWallSection, splitWall } from '../src/domain/plan/divideWall';
import { moveDoor } from '../src/domain/plan/doorEdits';
import * as roomEdits from '../src/domain/plan/roomEdits';
import { setWallLength } from '../src/domain/plan/setWallLength';
import { moveWall, setWallCurve } from '../src/domain/plan/wallEdits';
import { addDoor } from './planFixtures';

const EDITS = {
  setWallLength,
  moveWall,
  splitWall,
  pushWallSection,
  moveDoor,
  setWallCurve,
  moveRoom: roomEdits.moveRoom,
  rotateRoom: roomEdits.rotateRoom,
  mirrorRoom: roomEdits.mirrorRoom,
  duplicateRoom: roomEdits.duplicateRoom,
  deleteRoom: roomEdits.deleteRoom,
  moveCorner: cornerEdits.moveCorner,
  deleteCorner: cornerEdits.deleteCorner,
  setCornerAngle: cornerEdits.setCornerAngle,
  setCornerDiagonal: cornerEdits.setCornerDiagonal,
  saveCutout: cutoutEdits.saveCutout,
  moveCutout: cutoutEdits.moveCutout,
  addTemplateRoom,
  addDoor: (plan, { wallId }) => addDoor(plan, wallId),
};

// Round values make walls touch and line up exactly, which is where edits fail.
const createLengthArbitrary = (min, max) =>
  fc.oneof(
    fc.integer({ min, max }),
    fc.integer({ min: min / 500, max: max / 500 }).map(count => count * 500),
  );

/** Generates the description of one edit, for `applyGeneratedEdit`. */
export const planEditArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(EDITS), 'setWallLength', 'addDoor'),
  roomIndex: fc.nat(20),
  itemIndex: fc.nat(50),
  lengthMm: createLengthArbitrary(0, 8000),
  offsetMm: createLengthArbitrary(0, 3000),
  widthMm: createLengthArbitrary(0, 2000),
  depthMm: createLengthArbitrary(-2000, 2000),
  offset: fc.record({
    x: createLengthArbitrary(-3000, 3000),
    y: createLengthArbitrary(-3000, 3000),
  }),
  angleRad: fc.integer({ min: 0, max: 72 }).map(step => (step * Math.PI) / 36),
  resolution: fc.constantFrom(null, 'matchOpposite', 'outOfSquare'),
  template: fc.constantFrom('rectangle', 'lShape'),
});

/** Applies a generated edit to parts of `plan`, and returns the edit's result. */
export function applyGeneratedEdit(plan, edit) {
  const levelId = plan.levels[0].id;
  if (plan.rooms.length === 0) {
    return addTemplateRoom(plan, { levelId, template: edit.template });
  }
  const pick = items => items[edit.itemIndex % items.length];
  const room = plan.rooms[edit.roomIndex % plan.rooms.length];
  const vertex = pick(room.vertices);
  return EDITS[edit.name](plan, {
    ...edit,
    levelId,
    roomId: room.id,
    wallId: pick(room.walls).id,
    vertexIndex: room.vertices.indexOf(vertex),
    doorId: pick(plan.doors)?.id,
    cutoutId: pick(room.cutouts)?.id,
    cutout: { ...cutoutEdits.createCutout(room), widthMm: edit.widthMm },
    point: { x: vertex.x + edit.offset.x, y: vertex.y + edit.offset.y },
    riseMm: edit.depthMm,
    diagonalMm: edit.lengthMm,
  });
}
