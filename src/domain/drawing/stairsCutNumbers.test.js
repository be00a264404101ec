import {
  createCarpet,
  createFlight,
  createJob,
} from '../../../test/estimateFixtures';
import { setFirstCut } from '../rollPlan/firstCut';
import { getRollPlans } from '../rollPlan/getRollPlans';
import { buildPlanDrawing } from './buildPlanDrawing';

// Four steps fit across the roll, so the 12 steps take 3 cuts.
const carpet = createCarpet();
const flight = createFlight(carpet);
const { plan } = createJob({ products: [carpet], stairs: [flight] });

function listTexts(drawnPlan) {
  return buildPlanDrawing(drawnPlan, {
    levelId: flight.levelId,
    scale: 0.06,
    units: 'metric',
    rollPlansByProductId: getRollPlans(drawnPlan),
  }).labels.map(label => label.text);
}

test('a flight shows the range of its cuts', () => {
  expect(listTexts(plan)).toContain('1–3');
});

test('a first cut of steps is starred on its flight', () => {
  const { cuts } = getRollPlans(plan)[carpet.id].rollPlan;

  const starred = setFirstCut(plan, {
    productId: carpet.id,
    cutId: cuts[1].id,
  });

  expect(listTexts(starred.plan)).toEqual(
    expect.arrayContaining(['★ 2', '1, 3']),
  );
});
