import {
  addDoor,
  createPlan,
  createPoints,
  createRectanglePlan,
  enterLengths,
  getWallId,
  L_SHAPE_POINTS,
  listDrawnLengths,
} from '../../../test/planFixtures';
import { formatArea } from '../units/formatArea';
import {
  getMeasuredShortfallMm,
  needsMeasurementCheck,
} from './measurementStatus';
import { acceptClosingGap } from './roomEdits';
import { computeRoomArea } from './roomGeometry';
import { setWallLength } from './setWallLength';

const setLength = (plan, wallIndex, lengthMm, options) =>
  setWallLength(plan, {
    wallId: getWallId(plan, wallIndex),
    lengthMm,
    ...options,
  });

describe('with unmeasured walls', () => {
  test('the opposite wall follows', () => {
    const { plan } = setLength(createRectanglePlan(), 0, 5100);
    expect(listDrawnLengths(plan)).toEqual([5100, 3000, 5100, 3000]);
  });

  test('the wall records its length and source', () => {
    const { plan } = setLength(createRectanglePlan(), 1, 3215, {
      source: 'meter',
    });
    expect(plan.rooms[0].walls[1]).toMatchObject({
      lengthMm: 3215,
      source: 'meter',
    });
  });

  test('the top left corner stays put', () => {
    const { plan } = setLength(createRectanglePlan(), 2, 6000);
    expect(plan.rooms[0].vertices[0]).toEqual({ x: 0, y: 0 });
  });

  test('12 ft by 10 ft shows exactly 120 ft²', () => {
    const { plan } = enterLengths(createRectanglePlan(), [3657.6, 3048]);
    expect(formatArea(computeRoomArea(plan, plan.rooms[0]), 'imperial')).toBe(
      '120.00 ft²',
    );
  });

  test('four lengths fix an L-shape', () => {
    const { plan } = enterLengths(
      createPlan([L_SHAPE_POINTS]),
      [1500, 900, 400, 7000],
    );
    expect(listDrawnLengths(plan)).toEqual([1500, 900, 400, 7000, 1100, 7900]);
  });

  test('a slanted wall is left alone when a parallel wall can absorb', () => {
    const chamfered = createPlan([
      createPoints([0, 0], [3000, 0], [3600, 800], [3600, 3000], [0, 3000]),
    ]);
    const { plan } = setLength(chamfered, 0, 4000);
    expect(listDrawnLengths(plan)).toEqual([4000, 1000, 2200, 4600, 3000]);
  });

  test('a sketch far from true scale does not fold over', () => {
    const uShape = createPlan([
      createPoints(
        [0, 0],
        [6000, 0],
        [6000, 6000],
        [4000, 6000],
        [4000, 1000],
        [2000, 1000],
        [2000, 6000],
        [0, 6000],
      ),
    ]);
    expect(listDrawnLengths(setLength(uShape, 1, 900).plan)[1]).toBe(900);
  });
});

describe('with a gap under 2% of the perimeter', () => {
  const enterGappedLengths = () =>
    enterLengths(createRectanglePlan(), [4000, 3000, 3750, 3000]);

  test('the room stays square', () => {
    // Crandall: the top loses 250 × 4000 / 7750 = 129 mm.
    expect(listDrawnLengths(enterGappedLengths().plan)).toEqual([
      3871, 3000, 3871, 3000,
    ]);
  });

  test('every wall keeps its entered length', () => {
    const [room] = enterGappedLengths().plan.rooms;
    expect(room.walls.map(wall => wall.lengthMm)).toEqual([
      4000, 3000, 3750, 3000,
    ]);
  });

  test('a notice gives the gap', () => {
    expect(enterGappedLengths().notice).toContain('250 mm');
  });

  test('the shortfall is the largest shortening', () => {
    const [room] = enterGappedLengths().plan.rooms;
    expect(getMeasuredShortfallMm(room)).toBeCloseTo(129.03, 2);
  });

  test.each([
    [3975, false],
    [3974, true],
  ])('a far wall of %d mm needs a check: %s', (lengthMm, expected) => {
    const { plan } = enterLengths(createRectanglePlan(), [
      4000,
      3000,
      lengthMm,
    ]);
    expect(needsMeasurementCheck(plan.rooms[0])).toBe(expected);
  });

  test('remeasuring clears the check', () => {
    const { plan } = setLength(enterGappedLengths().plan, 2, 4000);
    expect(needsMeasurementCheck(plan.rooms[0])).toBe(false);
  });

  test('accepting the gap clears the check', () => {
    const gapped = enterGappedLengths().plan;
    const { plan } = acceptClosingGap(gapped, { roomId: gapped.rooms[0].id });
    expect(needsMeasurementCheck(plan.rooms[0])).toBe(false);
  });

  test('a different gap needs a new check', () => {
    const gapped = enterGappedLengths().plan;
    const accepted = acceptClosingGap(gapped, { roomId: gapped.rooms[0].id });
    const { plan } = setLength(accepted.plan, 2, 3900);
    expect(needsMeasurementCheck(plan.rooms[0])).toBe(true);
  });
});

describe('when measurements disagree', () => {
  const measured = createRectanglePlan({ source: 'typed' });

  test('the caller gets the choice, default first', () => {
    expect(setLength(measured, 0, 5000).disagreement).toMatchObject({
      gapMm: 1000,
      resolutions: ['matchOpposite', 'outOfSquare'],
    });
  });

  test('matching changes the opposite wall', () => {
    const { plan } = setLength(measured, 0, 5000, {
      resolution: 'matchOpposite',
    });
    expect(listDrawnLengths(plan)).toEqual([5000, 3000, 5000, 3000]);
  });

  test('a matched wall no longer counts as measured', () => {
    const { plan } = setLength(measured, 0, 5000, {
      resolution: 'matchOpposite',
    });
    expect(plan.rooms[0].walls[2].source).toBeNull();
  });

  test('out of square keeps every length', () => {
    const { plan } = setLength(measured, 0, 5000, {
      resolution: 'outOfSquare',
    });
    expect(listDrawnLengths(plan)).toEqual([5000, 3000, 4000, 3000]);
  });

  test('out of square leans both side walls alike', () => {
    const { plan } = setLength(measured, 0, 5000, {
      resolution: 'outOfSquare',
    });
    const trapezoidMm2 = 4500 * Math.sqrt(3000 ** 2 - 500 ** 2);
    expect(computeRoomArea(plan, plan.rooms[0])).toBeCloseTo(trapezoidMm2, 0);
  });

  test('a triangle can only be out of square', () => {
    const triangle = createPlan([createPoints([0, 0], [4000, 0], [0, 3000])], {
      source: 'typed',
    });
    expect(setLength(triangle, 1, 6000).disagreement.resolutions).toEqual([
      'outOfSquare',
    ]);
  });

  test('lengths that form no triangle are refused', () => {
    const triangle = createPlan([createPoints([0, 0], [4000, 0], [0, 3000])], {
      source: 'typed',
    });
    expect(setLength(triangle, 1, 7500).errorCode).toBe('lengthsCannotClose');
  });
});

test.each([
  [0, 'invalidLength'],
  [NaN, 'invalidLength'],
  [100001, 'wallTooLong'],
])('a length of %d mm is refused as %s', (lengthMm, errorCode) => {
  expect(setLength(createRectanglePlan(), 0, lengthMm).errorCode).toBe(
    errorCode,
  );
});

test('a length that leaves a door off its wall is refused', () => {
  const empty = createRectanglePlan();
  const { plan } = addDoor(empty, getWallId(empty, 0), { offsetMm: 3000 });
  expect(setLength(plan, 0, 3500).errorCode).toBe('doorOutsideWall');
});
