import fc from 'fast-check';
import { createPoints } from '../../../test/planFixtures';
import * as violations from '../../../test/rollPlanViolations';
import { rotateVector } from '../geometry/vector';
import { planRollCuts } from './planRollCuts';

const SEED = 5;

const arbitraryLength = (min, max) => fc.integer({ min, max });
const arbitraryAngle = arbitraryLength(0, 359).map(
  deg => (deg * Math.PI) / 180,
);
const arbitraryOption = value => fc.option(value, { freq: 2 });

// Columns of different heights on one base line give L, T, U and stepped rooms.
const arbitraryOutline = fc
  .array(
    fc.tuple(
      arbitraryLength(500, 3500),
      arbitraryLength(900, 9000),
      arbitraryLength(-20, 20),
    ),
    { minLength: 1, maxLength: 4 },
  )
  .map(columns => {
    const corners = [[0, 0]];
    let x = 0;
    for (const [widthMm, depthMm, skewMm] of columns) {
      corners.push([x, depthMm], [x + widthMm, depthMm + skewMm]);
      x += widthMm;
    }
    return createPoints(...corners, [x, 0]);
  });

const arbitraryRoom = fc.record({
  vertices: arbitraryOutline,
  pileAngleRad: arbitraryOption(arbitraryAngle),
  seamOffsetMm: arbitraryOption(arbitraryLength(-500, 6000)),
  hasExtraFill: fc.boolean(),
});

const arbitraryFlight = fc.record({
  id: fc.constant('flight'),
  kind: fc.constant('straight'),
  steps: arbitraryLength(1, 6),
  treadMm: arbitraryLength(200, 320),
  riserMm: fc.constant(180),
  nosingMm: fc.constant(25),
  widthMm: arbitraryLength(700, 4500),
});

const arbitraryInput = planningMethod =>
  fc
    .record({
      rooms: fc.array(arbitraryRoom, { minLength: 1, maxLength: 3 }),
      stairs: fc.array(arbitraryFlight, { maxLength: 1 }),
      product: fc.record({
        rollWidthMm: fc.constantFrom(2000, 3657.6, 4000, 5000),
        repeatMm: fc.constantFrom(null, 457.2, 640),
        repeatWidthMm: fc.constantFrom(null, 457.2, 900),
        patternMatch: fc.constantFrom('straight', 'halfDrop'),
      }),
      trimMm: fc.constantFrom(0, 75, 150),
      maxCrossSeamCount: arbitraryLength(0, 2),
      maxRollLengthMm: arbitraryOption(arbitraryLength(5000, 30000)),
      rotationRad: arbitraryAngle,
    })
    .map(({ rooms, rotationRad, ...input }) => ({
      ...input,
      planningMethod,
      rooms: rooms.map(({ vertices, seamOffsetMm, ...room }, index) => ({
        ...room,
        id: `room${index}`,
        vertices: vertices.map(vertex => rotateVector(vertex, rotationRad)),
        seam:
          seamOffsetMm === null
            ? null
            : {
                pileAngleRad: room.pileAngleRad ?? rotationRad,
                offsetMm: seamOffsetMm,
              },
      })),
    }));

describe.each([
  ['standard', 200],
  ['leastWaste', 40],
])('%s on random homes', (planningMethod, numRuns) => {
  let samples;

  beforeAll(() => {
    samples = fc
      .sample(arbitraryInput(planningMethod), { seed: SEED, numRuns })
      .map(input => ({ input, result: planRollCuts(input) }));
  });

  test.each([
    ['pieces cover every room', violations.listUncoveredPoints],
    ['pieces never overlap', violations.listOverlappingPieces],
    ['pieces stay within their cut', violations.listPiecesOutsideCuts],
    ['pieces include the trim', violations.listUntrimmedPieces],
    ['the pattern matches at every seam', violations.listPatternMismatches],
    ['rooms keep within the seam limits', violations.listUninstallableRooms],
  ])('%s', (_, listViolations) => {
    const failures = samples.filter(
      ({ input, result }) => listViolations(input, result).length > 0,
    );
    expect(failures.slice(0, 1)).toEqual([]);
  });

  test('the same input gives the same plan', () => {
    for (const { input, result } of samples.slice(0, 5)) {
      expect(planRollCuts(JSON.parse(JSON.stringify(input)))).toEqual(result);
    }
  });
});
