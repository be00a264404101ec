// Lounge: 5000 × 3500 mm, with a doorway 800 × 100 mm and a 600 mm square cut-out.
//   Net area 17.5 + 0.04 − 0.36 = 17.18 m². Cut 5000 + 50 + 75 = 5125 mm.
// Bay: 4000 × 3000 mm, with a 500 mm rise on a long wall (radius 4250 mm).
//   Net area 12 + 1.3499 = 13.35 m². Cut 4000 + 75 = 4075 mm.
// Material 9.2 m × 4 m × $20 = $736.00, labor 30.53 m² × $5 = $152.65,
// and 10% tax of $88.87, which make $977.52.
import { screen } from '@testing-library/react-native';
import EstimateSummaryCard from '../../src/components/EstimateSummaryCard';
import { createCutout, saveCutout } from '../../src/domain/plan/cutoutEdits';
import { setWallCurve } from '../../src/domain/plan/wallEdits';
import { buildReportHtml } from '../../src/domain/report/buildReportHtml';
import { getRollPlans } from '../../src/domain/rollPlan/getRollPlans';
import { createDefaultSettings } from '../../src/domain/settings/createDefaultSettings';
import { addDoor, getWallId } from '../planFixtures';
import { renderComponent, renderScreen } from '../renderApp';
import { createCarpetProject } from '../rollPlanFixtures';

const ROLL_LENGTH = /9\.20\sm/;
const NET_AREA = /30\.53\sm²/;
const TOTAL = /977\.52/;
const CUT_SIZES = [/5125\s×\s3575\smm/, /4075\s×\s3575\smm/];

function createJob() {
  const pricing = {
    currency: 'USD',
    material: { amountMinor: 2000, unit: 'm2' },
    labor: { amountMinor: 500, unit: 'm2' },
    stepLaborMinor: null,
    underlayerMinor: null,
  };
  const job = createCarpetProject(
    { Lounge: [5000, 3500], Bay: [4000, 3000] },
    { pricing },
  );
  let { plan } = addDoor(job.plan, getWallId(job.plan, 3));
  ({ plan } = saveCutout(plan, {
    roomId: 'Lounge',
    cutout: createCutout(plan.rooms[0]),
  }));
  ({ plan } = setWallCurve(plan, {
    wallId: getWallId(plan, 0, 1),
    riseMm: 500,
  }));
  return { ...job, plan, pricing: { ...job.pricing, taxPct: 10 } };
}

const project = createJob();
const options = { params: { projectId: project.id }, projects: [project] };

const listMissingOnScreen = figures =>
  figures.filter(figure => screen.queryAllByText(figure).length === 0);

function buildHtml(kind) {
  return buildReportHtml({
    kind,
    project,
    rollPlansByProductId: getRollPlans(project.plan),
    settings: createDefaultSettings('en-GB'),
    now: new Date(0),
  });
}

test('the editor card has the roll length and total', async () => {
  await renderComponent(<EstimateSummaryCard project={project} />, options);
  expect(listMissingOnScreen([ROLL_LENGTH, TOTAL])).toEqual([]);
});

test('the Estimate has the roll length, net area and total', async () => {
  await renderScreen('estimate', options);
  expect(listMissingOnScreen([ROLL_LENGTH, NET_AREA, TOTAL])).toEqual([]);
});

test('the Cut sheet has the roll length and both cuts', async () => {
  await renderScreen('cutSheet', options);
  expect(listMissingOnScreen([ROLL_LENGTH, ...CUT_SIZES])).toEqual([]);
});

test.each([
  ['quote', [ROLL_LENGTH, NET_AREA, TOTAL]],
  ['installer', [ROLL_LENGTH, NET_AREA, ...CUT_SIZES]],
])('the %s report has the same figures', (kind, figures) => {
  const html = buildHtml(kind);
  expect(figures.filter(figure => !figure.test(html))).toEqual([]);
});
