import {
  createPlan,
  createRectanglePlan,
  createRectanglePoints,
} from '../../../test/planFixtures';
import { buildThumbnail } from './buildThumbnail';

test('a square room fills the thumbnail', () => {
  const plan = createPlan([createRectanglePoints(3000, 3000, 70000, -500)]);

  expect(buildThumbnail(plan)).toEqual([
    { productType: 'none', path: 'M0 0L250 0L250 250L0 250Z' },
  ]);
});

test('an empty first level is skipped', () => {
  const plan = createRectanglePlan();
  const levels = [{ id: 'basement', name: 'Basement' }, ...plan.levels];

  expect(buildThumbnail({ ...plan, levels })).toEqual(buildThumbnail(plan));
});
