import {
  createPlan,
  createPoints,
  createTwoRoomPlan,
  getWallId,
  LEVEL_ID,
} from '../../../test/planFixtures';
import { getLevelBounds } from '../drawing/levelBounds';
import { convertToPlanBounds, doBoundsContain } from '../drawing/viewport';
import { computeBounds } from '../geometry/bounds';
import { chooseViewport } from './chooseViewport';
import { resolveSelection } from './resolveSelection';

const SCREEN_BOUNDS = { minX: 0, minY: 0, maxX: 300, maxY: 200 };
const ZOOMED_IN = { x: 0, y: 0, scale: 0.2 };

function choose(plan, wallId, isUserPositioned) {
  const selection = resolveSelection(plan, wallId && { kind: 'wall', wallId });
  const viewport = chooseViewport(ZOOMED_IN, {
    selection,
    levelBounds: getLevelBounds(plan, LEVEL_ID),
    screenBounds: SCREEN_BOUNDS,
    isUserPositioned,
  });
  return { viewport, segment: selection?.segment };
}

test('with nothing selected the whole level fits the screen', () => {
  const { viewport } = choose(createTwoRoomPlan(), null, false);

  expect(viewport.scale).toBeCloseTo(300 / 8100);
});

test('a view that the user positioned stays while nothing is selected', () => {
  expect(choose(createTwoRoomPlan(), null, true).viewport).toBe(ZOOMED_IN);
});

test.each([true, false])(
  'a selected wall is brought into view (user positioned: %s)',
  isUserPositioned => {
    const plan = createTwoRoomPlan();

    const { viewport, segment } = choose(
      plan,
      getWallId(plan, 1, 1),
      isUserPositioned,
    );

    const toleranceBounds = { minX: -1, minY: -1, maxX: 301, maxY: 201 };
    expect(
      doBoundsContain(
        convertToPlanBounds(toleranceBounds, viewport),
        computeBounds([segment.start, segment.end]),
      ),
    ).toBe(true);
  },
);

test('a very short wall is magnified', () => {
  const plan = createPlan([
    createPoints(
      [0, 0],
      [4000, 0],
      [4000, 150],
      [8000, 150],
      [8000, 6000],
      [0, 6000],
    ),
  ]);

  const { viewport } = choose(plan, getWallId(plan, 1), false);

  expect(150 * viewport.scale).toBeGreaterThan(44);
});
