import { createCarpetProject } from '../../../test/rollPlanFixtures';
import { buildRollDrawing } from './buildRollDrawing';
import { getRollPlans } from './getRollPlans';

const SIZES = { Lounge: [5000, 3500], Study: [4000, 3000] };

function drawRoll(planFields, productFields) {
  const plan = {
    ...createCarpetProject(SIZES, productFields).plan,
    ...planFields,
  };
  const { rollPlan } = getRollPlans(plan).carpet;
  return buildRollDrawing(rollPlan, { plan, units: 'metric', scale: 0.04 });
}

const listTexts = ({ drawing }) => drawing.labels.map(label => label.text);

test('the drawing is as long as the cuts at its scale', () => {
  expect(drawRoll().width).toBeCloseTo((5075 + 4075) * 0.04);
});

test('the starred cut starts the roll and has a star', () => {
  const texts = listTexts(drawRoll({ firstCutKey: 'carpet/Study/0' }));
  expect(texts.slice(0, 2)).toEqual(['2 ★', 'Study']);
});

test('a lone patterned piece shows the length to cut', () => {
  expect(listTexts(drawRoll({}, { repeatMm: 500 }))).toContain(
    '5500 × 3575 mm',
  );
});

test('a pattern line lies between each two repeats', () => {
  const { shapes } = drawRoll({}, { repeatMm: 2000 }).drawing;
  expect(shapes.find(shape => shape.key === 'pattern-1').path).toBe(
    'M2000 0L2000 4000M4000 0L4000 4000',
  );
});
