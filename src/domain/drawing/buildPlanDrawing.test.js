import fc from 'fast-check';
import {
  addDoor,
  createPlan,
  createPoints,
  createRectanglePlan,
  createRectanglePoints,
  createTwoRoomPlan,
  enterLengths,
  getWallId,
  LEVEL_ID,
} from '../../../test/planFixtures';
import {
  computeBounds,
  doBoundsOverlap,
  listBoundsCorners,
} from '../geometry/bounds';
import { isPointInPolygon } from '../geometry/polygon';
import { createProduct } from '../products/createProduct';
import { assignProduct } from '../products/productEdits';
import { setFirstCut } from '../rollPlan/firstCut';
import { getRollPlans } from '../rollPlan/getRollPlans';
import { buildPlanDrawing, hasRollMarks } from './buildPlanDrawing';
import { getLabelBounds } from './labelLayout';
import { listWallCenterlines } from './wallCenterline';

const draw = (plan, options) =>
  buildPlanDrawing(plan, {
    levelId: LEVEL_ID,
    scale: 0.06,
    units: 'metric',
    ...options,
  });
const listTexts = drawing => drawing.labels.map(label => label.text);
const findShape = (drawing, key) =>
  drawing.shapes.find(shape => shape.key === key);

function createRoomGrid(sizesMm) {
  return createPlan(
    sizesMm.map(([widthMm, heightMm], index) =>
      createRectanglePoints(
        widthMm,
        heightMm,
        (index % 10) * 5100,
        Math.floor(index / 10) * 5100,
      ),
    ),
  );
}

function createCarpetedPlan(points = createRectanglePoints(6000, 5000)) {
  const bare = createPlan([points]);
  const { plan } = assignProduct(bare, {
    product: createProduct({ name: 'Loop', type: 'carpet', rollWidthMm: 4000 }),
    roomIds: [bare.rooms[0].id],
    stairsIds: [],
  });
  return plan;
}

function drawCarpet(options, plan = createCarpetedPlan()) {
  return draw(plan, { rollPlansByProductId: getRollPlans(plan), ...options });
}

describe('walls', () => {
  test("rooms a wall's thickness apart share one line", () => {
    const [left, right] = createTwoRoomPlan().rooms;

    expect(listWallCenterlines(left)[1].map(({ x }) => x)).toEqual([
      4050, 4050,
    ]);
    expect(listWallCenterlines(right)[3].map(({ x }) => x)).toEqual([
      4050, 4050,
    ]);
  });

  test('the wall weight is the same at any working zoom', () => {
    const [zoomedOut, zoomedIn] = [0.02, 0.3].map(scale =>
      findShape(draw(createRectanglePlan(), { scale }), 'walls'),
    );

    expect(zoomedIn.strokeWidthPx).toBe(zoomedOut.strokeWidthPx);
  });

  test('guessed walls are dashed', () => {
    expect(
      findShape(draw(createRectanglePlan()), 'guessed-walls'),
    ).toBeDefined();
  });

  test('walls that the measured ones fix are not dashed', () => {
    const { plan } = enterLengths(createRectanglePlan(), [4000, 3000]);

    expect(findShape(draw(plan), 'guessed-walls')).toBeUndefined();
  });

  test.each([
    ['door', true],
    ['opening', false],
  ])('the swing of a %s is drawn: %s', (kind, hasSwing) => {
    const bare = createRectanglePlan();
    const { plan } = addDoor(bare, getWallId(bare, 0), { kind });

    expect(findShape(draw(plan), 'door-swings') !== undefined).toBe(hasSwing);
  });
});

describe('labels', () => {
  test('a room shows its name and area', () => {
    expect(listTexts(draw(createRectanglePlan()))).toEqual(
      expect.arrayContaining(['Room 1', '12.00 m²']),
    );
  });

  test('a guessed length is marked as approximate', () => {
    expect(listTexts(draw(createRectanglePlan()))).toContain('~4000 mm');
  });

  test('a wall shows the entered length after a gap was spread', () => {
    const { plan } = enterLengths(createRectanglePlan(), [4000, 3000, 3950]);

    expect(listTexts(draw(plan))).toEqual(
      expect.arrayContaining(['4000 mm', '3950 mm']),
    );
  });

  test('the name of a narrow L-shaped room lies inside it', () => {
    const vertices = createPoints(
      [0, 0],
      [6000, 0],
      [6000, 1200],
      [1200, 1200],
      [1200, 6000],
      [0, 6000],
    );
    const name = draw(createPlan([vertices])).labels.find(
      label => label.text === 'Room 1',
    );

    const corners = listBoundsCorners(getLabelBounds(name, 0.06));
    expect(corners.every(point => isPointInPolygon(point, vertices))).toBe(
      true,
    );
  });

  test('an 80-character name is shortened to fit its room', () => {
    const plan = createRectanglePlan();
    const rooms = [{ ...plan.rooms[0], name: 'x'.repeat(80) }];

    expect(listTexts(draw({ ...plan, rooms }))[0]).toMatch(/^x+…$/);
  });

  test('overlapping rooms are flagged', () => {
    const plan = createPlan([
      createRectanglePoints(4000, 3000),
      createRectanglePoints(4000, 3000, 3000, 0),
    ]);

    expect(listTexts(draw(plan))).toContain('Overlaps');
  });

  const sideMm = fc.integer({ min: 400, max: 5000 });
  const drawings = fc
    .tuple(
      fc.array(fc.tuple(sideMm, sideMm), { minLength: 1, maxLength: 12 }),
      fc.double({ min: 0.005, max: 0.2, noNaN: true }),
    )
    .map(([sizesMm, scale]) => ({
      scale,
      labels: draw(createRoomGrid(sizesMm), { scale }).labels,
    }));

  test('no two labels overlap', () => {
    fc.assert(
      fc.property(drawings, ({ labels, scale }) => {
        const boundsList = labels.map(label => getLabelBounds(label, scale));
        return boundsList.every((bounds, index) =>
          boundsList
            .slice(index + 1)
            .every(other => !doBoundsOverlap(bounds, other)),
        );
      }),
      { seed: 1 },
    );
  });

  test('no label is upside down', () => {
    const plan = createPlan([
      createPoints(
        [0, 2000],
        [2500, 0],
        [5000, 2000],
        [4000, 5000],
        [1000, 5000],
      ),
    ]);

    const angles = draw(plan).labels.map(label => Math.abs(label.angleRad));
    expect(Math.max(...angles)).toBeLessThanOrEqual(Math.PI / 2);
  });
});

describe('roll goods', () => {
  test('a room wider than the roll shows its seam and both cut numbers', () => {
    const drawing = drawCarpet();

    expect(findShape(drawing, 'seams')).toBeDefined();
    expect(listTexts(drawing)).toEqual(expect.arrayContaining(['1', '2']));
  });

  test('a room name is placed beside a seam near the center', () => {
    const plan = createCarpetedPlan(createRectanglePoints(7400, 12000));
    const [{ rollPlan }] = Object.values(getRollPlans(plan));
    const seamX = rollPlan.rooms[0].seams[0].start.x;

    const { labels } = drawCarpet({}, plan);

    const name = labels.find(label => label.text === 'Room 1');
    const { minX, maxX } = getLabelBounds(name, 0.06);
    expect(maxX < seamX || minX > seamX).toBe(true);
  });

  describe('a seam through the center of a room', () => {
    const listSeamSegments = drawing =>
      findShape(drawing, 'seams')
        .path.split('M')
        .slice(1)
        .map(segment => segment.split(/[ L]/).map(Number))
        .map(([x1, y1, x2, y2]) => createPoints([x1, y1], [x2, y2]));
    const drawRoom = ([widthMm, depthMm], scale) =>
      drawCarpet(
        { scale, areDimensionsVisible: false },
        createCarpetedPlan(createRectanglePoints(widthMm, depthMm)),
      );

    test.each([
      ['horizontal', [9000, 7800], 0.03],
      ['horizontal', [9000, 7800], 0.008],
      ['vertical', [7800, 9000], 0.03],
      ['vertical', [7800, 9000], 0.012],
    ])('stays out of its label: %s in %j at scale %d', (_, sizeMm, scale) => {
      const drawing = drawRoom(sizeMm, scale);
      const texts = drawing.labels.filter(label => !label.badgeColor);

      expect(listTexts(drawing)).toContain('Room 1');
      expect(
        texts.filter(label =>
          listSeamSegments(drawing).some(points =>
            doBoundsOverlap(
              computeBounds(points),
              getLabelBounds(label, scale),
            ),
          ),
        ),
      ).toEqual([]);
    });

    test('is drawn whole when the label fits beside it', () => {
      expect(listSeamSegments(drawRoom([9000, 7800], 0.03))).toHaveLength(1);
    });

    test('is drawn on both sides of a label that does not fit beside it', () => {
      expect(listSeamSegments(drawRoom([7800, 9000], 0.012))).toHaveLength(2);
    });
  });

  test('the first cut has a star', () => {
    const carpeted = createCarpetedPlan();
    const productId = carpeted.products[0].id;
    const { cuts } = getRollPlans(carpeted)[productId].rollPlan;
    const cutId = cuts.find(cut => cut.number === 2).id;

    const { plan } = setFirstCut(carpeted, { productId, cutId });

    expect(listTexts(drawCarpet({}, plan))).toContain('★ 2');
  });

  test('hiding seams keeps the pile arrow', () => {
    const drawing = drawCarpet({ areSeamsVisible: false });

    expect(findShape(drawing, 'seams')).toBeUndefined();
    expect(findShape(drawing, 'pile-arrows')).toBeDefined();
  });
});

describe('hasRollMarks', () => {
  test('is true at a scale that shows seams', () => {
    expect(hasRollMarks(createCarpetedPlan(), 0.06)).toBe(true);
  });

  test('is false at a scale where roll plans do not change the drawing', () => {
    const plan = createCarpetedPlan();
    const scale = 0.005;

    expect(hasRollMarks(plan, scale)).toBe(false);
    expect(drawCarpet({ scale }, plan)).toEqual(draw(plan, { scale }));
  });
});

describe('large plans', () => {
  test('150 rooms take no more shapes than one', () => {
    const countShapes = roomCount =>
      draw(createRoomGrid(Array(roomCount).fill([4000, 3000]))).shapes.length;

    expect(countShapes(150)).toBe(countShapes(1));
  });

  test('rooms outside the visible bounds are left out', () => {
    const drawing = draw(createRoomGrid(Array(10).fill([4000, 3000])), {
      visibleBounds: { minX: 0, minY: 0, maxX: 3000, maxY: 3000 },
    });

    expect(listTexts(drawing).filter(text => text.startsWith('Room'))).toEqual([
      'Room 1',
    ]);
  });

  test('rooms of another level are left out', () => {
    expect(draw(createRectanglePlan(), { levelId: 'upstairs' })).toEqual({
      shapes: [],
      labels: [],
    });
  });
});
