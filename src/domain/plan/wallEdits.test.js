import {
  addDoor,
  createPlan,
  createRectanglePlan,
  getWallId,
  L_SHAPE_POINTS,
  listDrawnLengths,
} from '../../../test/planFixtures';
import { convertToRadians } from '../geometry/vector';
import {
  deleteCorner,
  moveCorner,
  setCornerAngle,
  setCornerDiagonal,
} from './cornerEdits';
import { pushWallSection, splitWall } from './divideWall';
import { getDoorGeometry } from './doorGeometry';
import { computeGrossArea } from './roomGeometry';
import { moveWall } from './wallEdits';
import { computeCornerAngle, listWallSegments } from './walls';

const measured = createRectanglePlan({ source: 'typed' });
const editTopWall = (edit, args, plan = measured) =>
  edit(plan, { wallId: getWallId(plan, 0), ...args });
const editCorner = (edit, args, plan = measured) =>
  edit(plan, { roomId: plan.rooms[0].id, vertexIndex: 1, ...args });
const listSources = plan => plan.rooms[0].walls.map(wall => wall.source);

describe('dragging', () => {
  test('a wall moves only across itself', () => {
    const { plan } = editTopWall(moveWall, { offset: { x: 700, y: -500 } });
    expect(listDrawnLengths(plan)).toEqual([4000, 3500, 4000, 3500]);
  });

  test('walls whose length changes become unmeasured', () => {
    const { plan } = editTopWall(moveWall, { offset: { x: 0, y: -500 } });
    expect(listSources(plan)).toEqual(['typed', null, 'typed', null]);
  });

  test('a wall may not pass the opposite wall', () => {
    expect(editTopWall(moveWall, { offset: { x: 0, y: 3500 } }).errorCode).toBe(
      'wallsCross',
    );
  });

  test('part of a split wall steps out', () => {
    const split = editTopWall(splitWall, { offsetMm: 1000 }).plan;
    const { plan } = editTopWall(
      moveWall,
      { offset: { x: 0, y: -500 } },
      split,
    );
    expect(listDrawnLengths(plan)).toEqual([1000, 500, 3000, 3000, 4000, 3500]);
  });

  test('a door on a neighboring wall stays in position', () => {
    const withDoor = addDoor(measured, getWallId(measured, 1), {
      offsetMm: 900,
    }).plan;
    const { plan } = editTopWall(
      moveWall,
      { offset: { x: 0, y: -500 } },
      withDoor,
    );
    expect(getDoorGeometry(plan, plan.doors[0]).start).toEqual({
      x: 4000,
      y: 900,
    });
  });

  test('a corner may not cross a wall', () => {
    expect(
      editCorner(moveCorner, { point: { x: -900, y: 1500 } }).errorCode,
    ).toBe('wallsCross');
  });
});

describe('splitting', () => {
  test('the first part keeps the id', () => {
    const { plan } = editTopWall(splitWall, { offsetMm: 1000 });
    expect(getWallId(plan, 0)).toBe(getWallId(measured, 0));
  });

  test('a door beyond the split moves to the second part', () => {
    const withDoor = addDoor(measured, getWallId(measured, 0), {
      offsetMm: 2500,
    }).plan;
    const { plan } = editTopWall(splitWall, { offsetMm: 1000 }, withDoor);
    expect(plan.doors[0]).toMatchObject({
      wallId: getWallId(plan, 1),
      offsetMm: 1500,
    });
  });

  test('a split through a door is refused', () => {
    const withDoor = addDoor(measured, getWallId(measured, 0)).plan;
    expect(editTopWall(splitWall, { offsetMm: 2000 }, withDoor).errorCode).toBe(
      'doorOutsideWall',
    );
  });

  test('deleting the new corner restores the measured wall', () => {
    const split = editTopWall(splitWall, { offsetMm: 1000 }).plan;
    expect(editCorner(deleteCorner, {}, split).plan.rooms).toEqual(
      measured.rooms,
    );
  });
});

describe('pushing a section', () => {
  test.each([
    ['an alcove', { offsetMm: 1000, widthMm: 1200, depthMm: 600 }, 720000],
    [
      'a chimney breast',
      { offsetMm: 1000, widthMm: 1200, depthMm: -400 },
      -480000,
    ],
    [
      'a bay',
      { offsetMm: 1000, widthMm: 2000, depthMm: 500, frontWidthMm: 1000 },
      750000,
    ],
  ])('%s changes the area', (_, section, expectedChangeMm2) => {
    const { plan } = editTopWall(pushWallSection, section);
    expect(computeGrossArea(plan.rooms[0])).toBe(12e6 + expectedChangeMm2);
  });

  test.each([
    [0, [1000, 400, 3000, 3000, 4000, 2600]],
    [3000, [3000, 400, 1000, 2600, 4000, 3000]],
  ])(
    'a breast in the corner at %d mm shortens the next wall',
    (offsetMm, expected) => {
      const { plan } = editTopWall(pushWallSection, {
        offsetMm,
        widthMm: 1000,
        depthMm: -400,
      });
      expect(listDrawnLengths(plan)).toEqual(expected);
    },
  );

  test('a breast deeper than the room is refused', () => {
    expect(
      editTopWall(pushWallSection, {
        offsetMm: 1000,
        widthMm: 1000,
        depthMm: -3200,
      }).errorCode,
    ).toBe('wallsCross');
  });
});

describe('corners', () => {
  test.each([['typed'], [null]])(
    'takes its angle when the walls are %s',
    source => {
      const angleRad = convertToRadians(100);
      const { plan } = editCorner(
        setCornerAngle,
        { angleRad },
        createRectanglePlan({ source }),
      );
      expect(
        computeCornerAngle(listWallSegments(plan.rooms[0])[1]),
      ).toBeCloseTo(angleRad, 8);
    },
  );

  test('a new angle keeps every measured length', () => {
    const { plan } = editCorner(setCornerAngle, {
      angleRad: convertToRadians(100),
    });
    expect(listDrawnLengths(plan)).toEqual([4000, 3000, 4000, 3000]);
  });

  test('a diagonal sets the distance between the neighboring corners', () => {
    const { plan } = editCorner(setCornerDiagonal, { diagonalMm: 5100 });
    const [first, , third] = plan.rooms[0].vertices;
    expect(Math.hypot(third.x - first.x, third.y - first.y)).toBeCloseTo(
      5100,
      4,
    );
  });

  test('a diagonal keeps a reflex corner reflex', () => {
    const { plan } = editCorner(
      setCornerDiagonal,
      { vertexIndex: 3, diagonalMm: 2900 },
      createPlan([L_SHAPE_POINTS]),
    );
    expect(
      computeCornerAngle(listWallSegments(plan.rooms[0])[3]),
    ).toBeGreaterThan(Math.PI);
  });

  test('a diagonal as long as both walls is refused', () => {
    expect(editCorner(setCornerDiagonal, { diagonalMm: 7000 }).errorCode).toBe(
      'invalidDiagonal',
    );
  });

  test('a triangle keeps its three corners', () => {
    const triangle = editCorner(deleteCorner).plan;
    expect(editCorner(deleteCorner, {}, triangle).errorCode).toBe(
      'tooFewVertices',
    );
  });
});
