import {
  createSampleDoor,
  listRectangleCorners,
} from '../../../dev/samples/planParts';
import {
  createScenePlan,
  createSceneRoom,
} from '../../../test/createScenePlan';
import { isPointInPolygon } from '../geometry/polygon';
import { getStandingWallMask } from './cutaway';
import { listWallSolids } from './listWallSolids';

const ROOM = createSceneRoom(listRectangleCorners(0, 0, 4000, 3000));
const createNeighbor = (gapMm, fields) =>
  createSceneRoom(listRectangleCorners(4000 + gapMm, 0, 7000, 3000), fields);

function isSolidAt(plan, [x, y, heightMm], standingWallMask) {
  const contains = ({ outline, holes }) =>
    isPointInPolygon({ x, y }, outline) &&
    !holes.some(hole => isPointInPolygon({ x, y }, hole));
  return listWallSolids(plan, plan.rooms, standingWallMask).some(
    solid =>
      heightMm < solid.heightMm &&
      (solid.piers.some(contains) ||
        solid.lintels.some(
          ({ region, bottomMm }) => heightMm > bottomMm && contains(region),
        )),
  );
}

it('puts walls around a room and none inside it', () => {
  const plan = createScenePlan([ROOM]);
  expect(
    [
      [-70, 1500, 1000],
      [70, 1500, 1000],
    ].map(point => isSolidAt(plan, point)),
  ).toEqual([true, false]);
});

it.each([0, 100, 250])(
  'builds one wall in a gap of %i mm between rooms',
  gapMm => {
    expect(
      isSolidAt(createScenePlan([ROOM, createNeighbor(gapMm)]), [
        4000 + gapMm / 2,
        1500,
        1000,
      ]),
    ).toBe(true);
  },
);

it('keeps a wall out of the neighboring room', () => {
  expect(
    isSolidAt(createScenePlan([ROOM, createNeighbor(0)]), [4050, 1500, 1000]),
  ).toBe(false);
});

it('gives each room its own wall height', () => {
  const plan = createScenePlan([
    ROOM,
    createNeighbor(100, { wallHeightMm: 3000 }),
  ]);
  expect(
    [
      [-70, 1500, 2700],
      [7070, 1500, 2700],
    ].map(point => isSolidAt(plan, point)),
  ).toEqual([false, true]);
});

describe('a door', () => {
  const door = createSampleDoor({
    wallId: ROOM.walls[0].id,
    offsetMm: 1000,
    heightMm: 2000,
    depthMm: 100,
  });
  const plan = createScenePlan([ROOM], { doors: [door] });

  it('goes through the whole wall', () => {
    expect([4, -70, -135].some(y => isSolidAt(plan, [1400, y, 1000]))).toBe(
      false,
    );
  });

  it('keeps the wall above it', () => {
    expect(isSolidAt(plan, [1400, -70, 2200])).toBe(true);
  });
});

it('lowers only the walls between the camera and a single room', () => {
  const plan = createScenePlan([ROOM]);
  const mask = getStandingWallMask(ROOM, { x: 2000, y: 10000 });
  const points = [
    [2000, -70, 1000],
    [2000, 3070, 1000],
    [2000, 3070, 100],
  ];
  expect(points.map(point => isSolidAt(plan, point, mask))).toEqual([
    true,
    false,
    true,
  ]);
});
