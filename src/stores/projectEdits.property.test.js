import fc from 'fast-check';
import { createSampleHome } from '../../dev/samples/createSampleHome';
import { createTestStores } from '../../test/createTestStores';
import {
  applyGeneratedProjectEdit,
  projectEditArbitrary,
} from '../../test/projectEditArbitrary';
import { computeEstimate } from '../domain/estimate/computeEstimate';
import { summarizeProject } from '../domain/project/summarizeProject';
import { buildReportHtml } from '../domain/report/buildReportHtml';
import { getRollPlans } from '../domain/rollPlan/getRollPlans';
import { createDefaultSettings } from '../domain/settings/createDefaultSettings';
import { findPlanDefect } from '../domain/transfer/findPlanDefect';

const RUN_OPTIONS = { seed: 12, numRuns: 20 };
const editsArbitrary = fc.array(projectEditArbitrary, {
  minLength: 10,
  maxLength: 25,
});

const cloneAsJson = value => JSON.parse(JSON.stringify(value));
const estimateProject = project =>
  computeEstimate(project, getRollPlans(project.plan));
const applyEdits = edits =>
  edits.reduce(applyGeneratedProjectEdit, createSampleHome());

/** Runs `assertProject(project)` after every generated edit. */
function assertAfterEveryEdit(assertProject) {
  const property = fc.property(editsArbitrary, edits => {
    let project = createSampleHome();
    for (const edit of edits) {
      project = applyGeneratedProjectEdit(project, edit);
      assertProject(project);
    }
  });
  fc.assert(property, RUN_OPTIONS);
}

describe('after any sequence of edits', () => {
  test('a restart opens the same project and summary', async () => {
    const property = fc.asyncProperty(editsArbitrary, async edits => {
      const project = applyEdits(edits);
      const { projects, storage, services } = await createTestStores();
      projects.getState().addProjects([project]);
      await storage.flush();

      const restarted = (await createTestStores({ services })).projects;

      expect(await restarted.getState().loadProject(project.id)).toEqual({
        project: cloneAsJson(project),
      });
      expect(restarted.getState().summaries).toEqual([
        summarizeProject(project),
      ]);
    });
    await fc.assert(property, RUN_OPTIONS);
  });

  test('an import accepts the plan', () => {
    assertAfterEveryEdit(({ plan }) => expect(findPlanDefect(plan)).toBeNull());
  });

  test('cached geometry gives the estimate of an uncached copy', () => {
    assertAfterEveryEdit(project =>
      expect(JSON.stringify(estimateProject(project))).toBe(
        JSON.stringify(estimateProject(cloneAsJson(project))),
      ),
    );
  });

  test('every order is at least the net area that it covers', () => {
    assertAfterEveryEdit(project => {
      for (const order of estimateProject(project).orders) {
        expect(order.orderedAreaMm2 / order.netAreaMm2).toBeGreaterThan(0.9995);
      }
    });
  });

  test.each(['quote', 'installer'])('the %s has no missing value', kind => {
    const property = fc.property(editsArbitrary, edits => {
      const project = applyEdits(edits);
      const html = buildReportHtml({
        kind,
        project,
        rollPlansByProductId: getRollPlans(project.plan),
        settings: createDefaultSettings('en-US'),
        now: new Date(0),
      });
      expect(html).not.toMatch(/NaN|Infinity|undefined|\bnull\b|\[object/);
    });
    fc.assert(property, RUN_OPTIONS);
  });
});
