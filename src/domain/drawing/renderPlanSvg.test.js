import {
  createPlan,
  createRectanglePlan,
  LEVEL_ID,
} from '../../../test/planFixtures';
import { renderPlanSvg } from './renderPlanSvg';

const OPTIONS = { levelId: LEVEL_ID, width: 600, height: 400, units: 'metric' };

test('markup in a room name stays text', () => {
  const plan = createRectanglePlan();
  const rooms = [{ ...plan.rooms[0], name: '<b>A&B</b>' }];

  expect(renderPlanSvg({ ...plan, rooms }, OPTIONS)).toContain(
    '>&lt;b&gt;A&amp;B&lt;/b&gt;</text>',
  );
});

test('an empty level gives no picture', () => {
  expect(renderPlanSvg(createPlan([]), OPTIONS)).toBe('');
});
