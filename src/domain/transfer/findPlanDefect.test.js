import fc from 'fast-check';
import { createSampleHome } from '../../../dev/samples/createSampleHome';
import {
  applyGeneratedEdit,
  planEditArbitrary,
} from '../../../test/planEditArbitrary';
import { createRectanglePlan, getWallId } from '../../../test/planFixtures';
import { pushWallSection } from '../plan/divideWall';
import { setWallCurve } from '../plan/wallEdits';
import { findPlanDefect } from './findPlanDefect';

const { plan: samplePlan } = createSampleHome();

test('every plan that the editor can produce is accepted', () => {
  fc.assert(
    fc.property(
      fc.array(planEditArbitrary, { maxLength: 20, size: 'max' }),
      edits => {
        const plan = edits.reduce(
          (current, edit) => applyGeneratedEdit(current, edit).plan ?? current,
          samplePlan,
        );
        return findPlanDefect(plan) === null;
      },
    ),
    { seed: 3, numRuns: 60 },
  );
});

test('a partition that reaches into a curved bay is accepted', () => {
  const rectangle = createRectanglePlan();
  const curved = setWallCurve(rectangle, {
    wallId: getWallId(rectangle, 0),
    riseMm: 1500,
  }).plan;
  const { plan } = pushWallSection(curved, {
    wallId: getWallId(curved, 2),
    offsetMm: 1900,
    widthMm: 200,
    depthMm: -3300,
  });
  expect(findPlanDefect(plan)).toBeNull();
});

const [room, ...otherRooms] = samplePlan.rooms;
const [first, second, ...otherVertices] = room.vertices;

test.each([
  [
    'a room on a missing level',
    'brokenReference',
    { levels: [{ id: 'other', name: 'Other' }] },
  ],
  [
    'a missing product',
    'brokenReference',
    { products: samplePlan.products.slice(1) },
  ],
  [
    'two walls with one id',
    'brokenReference',
    { rooms: [...samplePlan.rooms, room] },
  ],
  [
    'a product listed twice, which would be ordered twice',
    'brokenReference',
    { products: [...samplePlan.products, samplePlan.products[0]] },
  ],
  [
    'a doorway 9 km deep',
    'impossibleSize',
    { doors: [{ ...samplePlan.doors[0], depthMm: 9e6 }] },
  ],
  [
    'a roll 1 mm wide',
    'impossibleSize',
    { products: [{ ...samplePlan.products[0], rollWidthMm: 1 }] },
  ],
  [
    'a room with two corners swapped',
    'wallsCross',
    {
      rooms: [
        { ...room, vertices: [second, first, ...otherVertices] },
        ...otherRooms,
      ],
    },
  ],
])('%s is reported as %s', (_, expectedDefect, changes) => {
  expect(findPlanDefect({ ...samplePlan, ...changes })).toBe(expectedDefect);
});
