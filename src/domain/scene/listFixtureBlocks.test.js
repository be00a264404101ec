import { LEVEL, createScenePlan } from '../../../test/createScenePlan';
import { createStairs } from '../stairs/createStairs';
import { listFixtureBlocks } from './listFixtureBlocks';

it('builds stairs up to the sum of their risers', () => {
  const stairs = [createStairs({ levelId: LEVEL.id, steps: 12, riserMm: 180 })];
  const blocks = listFixtureBlocks(createScenePlan([]), { rooms: [], stairs });
  expect(Math.max(...blocks.map(block => block.topMm))).toBe(2160);
});
