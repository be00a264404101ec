import {
  createPlan,
  createRectanglePlan,
  LEVEL_ID,
} from '../../../test/planFixtures';
import { convertToRadians } from '../geometry/vector';
import {
  closeOutline,
  findSpreadableGap,
  listOutlineClosings,
} from './closeOutline';
import { findOverlappingRoomIds } from './findOverlappingRoomIds';
import { listGuessedWallIds, needsMeasurementCheck } from './measurementStatus';
import {
  createOutlineDraft,
  doDraftWallsCross,
  setDraftWall,
  suggestNextAngle,
} from './outlineDraft';
import { computeGrossArea } from './roomGeometry';

const [RIGHT, DOWN, LEFT, UP] = [0, 90, 180, 270].map(convertToRadians);
const EMPTY_PLAN = createPlan([]);

function createDraft(walls, plan = EMPTY_PLAN) {
  return {
    ...createOutlineDraft(plan, LEVEL_ID),
    walls: walls.map(([lengthMm, angleRad]) => ({
      lengthMm,
      angleRad,
      source: 'typed',
    })),
  };
}

const closeWalls = walls =>
  closeOutline(EMPTY_PLAN, { draft: createDraft(walls) });
const GAPPED_WALLS = [
  [4000, RIGHT],
  [3000, DOWN],
  [3750, LEFT],
  [3000, UP],
];

test('two walls close as a rectangle or a triangle', () => {
  const closings = listOutlineClosings(
    createDraft([
      [4000, RIGHT],
      [3000, DOWN],
    ]),
  );
  expect(closings.map(closing => closing.addedLengthsMm)).toEqual([
    [4000, 3000],
    [5000],
  ]);
});

test('closing walls need no measuring', () => {
  const [room] = closeWalls([
    [4000, RIGHT],
    [3000, DOWN],
  ]).plan.rooms;
  expect(listGuessedWallIds(room)).toEqual([]);
});

test('a counterclockwise outline keeps each length on its wall', () => {
  const [room] = closeWalls([
    [3000, DOWN],
    [4000, RIGHT],
  ]).plan.rooms;
  expect(room.walls.map(({ lengthMm, source }) => [lengthMm, source])).toEqual([
    [4000, null],
    [3000, null],
    [4000, 'typed'],
    [3000, 'typed'],
  ]);
});

test('a gap under 2% closes and says by how much', () => {
  expect(closeWalls(GAPPED_WALLS).notice).toContain('250 mm');
});

test('a spread gap over 25 mm needs a check', () => {
  expect(needsMeasurementCheck(closeWalls(GAPPED_WALLS).plan.rooms[0])).toBe(
    true,
  );
});

test('a last wall that overshoots the first still closes', () => {
  const { plan } = closeWalls([
    [4000, RIGHT],
    [3000, DOWN],
    [3980, LEFT],
    [3030, UP],
  ]);
  expect(plan.rooms[0].walls).toHaveLength(4);
});

test('a gap of 2% is not spread', () => {
  const draft = createDraft([
    [4000, RIGHT],
    [3000, DOWN],
    [3700, LEFT],
    [3000, UP],
  ]);
  expect(findSpreadableGap(draft)).toBeNull();
});

test('a short missing wall is not mistaken for a gap', () => {
  const draft = createDraft([
    [2000, RIGHT],
    [3000, DOWN],
    [4000, LEFT],
    [2978, UP],
    [2000, RIGHT],
  ]);
  expect(findSpreadableGap(draft)).toBeNull();
});

test('a 24-wall hall closes', () => {
  const recess = [
    [1000, RIGHT],
    [300, UP],
    [1000, RIGHT],
    [300, DOWN],
  ];
  const recesses = Array.from({ length: 5 }, () => recess).flat();
  const { plan } = closeWalls([
    ...recesses,
    [1000, RIGHT],
    [1500, DOWN],
    [11000, LEFT],
    [1500, UP],
  ]);
  expect(computeGrossArea(plan.rooms[0])).toBe(11000 * 1500 + 5 * 300000);
});

test('an outline that runs left and up avoids the other rooms', () => {
  const existing = createRectanglePlan();
  const draft = createDraft(
    [
      [6000, LEFT],
      [6000, UP],
    ],
    existing,
  );
  expect(
    findOverlappingRoomIds(closeOutline(existing, { draft }).plan),
  ).toEqual([]);
});

test('a crossing is reported', () => {
  expect(
    doDraftWallsCross(
      createDraft([
        [4000, RIGHT],
        [3000, DOWN],
        [2000, LEFT],
        [5000, UP],
      ]),
    ),
  ).toBe(true);
});

test('a wall may not run back over the last', () => {
  const wall = { lengthMm: 900, angleRad: LEFT, source: 'typed' };
  expect(setDraftWall(createDraft([[4000, RIGHT]]), { wall }).errorCode).toBe(
    'wallDoublesBack',
  );
});

test('the next direction turns to the same side as the last', () => {
  expect(
    suggestNextAngle(
      createDraft([
        [3000, DOWN],
        [4000, RIGHT],
      ]),
    ),
  ).toBeCloseTo(UP);
});
