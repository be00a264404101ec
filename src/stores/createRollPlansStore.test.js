import { createTestStores } from '../../test/createTestStores';
import { createCarpetProject } from '../../test/rollPlanFixtures';
import { setFirstCut } from '../domain/rollPlan/firstCut';
import { setProductRollOptions } from '../domain/rollPlan/rollOptions';
import { getResultKey } from '../storage/rollPlanRepository';

const LEAST_WASTE = { rollOptions: { planningMethod: 'leastWaste' } };

async function openProject(productFields) {
  const project = createCarpetProject({ Study: [3900, 3000] }, productFields);
  const stores = await createTestStores();
  await stores.projects.getState().addProjects([project]);
  await stores.projects.getState().loadProject(project.id);
  const { id } = project;
  return {
    id,
    stores,
    actions: stores.rollPlans.getState(),
    applyEdit: edit => stores.editor.getState().applyEdit(id, edit),
    getPlan: () => stores.projects.getState().projectsById[id].plan,
    getResults: () => stores.rollPlans.getState().resultsByProjectId[id],
  };
}

async function resolveAfterRestart({ id, stores }) {
  const restarted = await createTestStores({ services: stores.services });
  await restarted.projects.getState().loadProject(id);
  return restarted.rollPlans.getState().resolveRollPlans(id);
}

const setTrim = trimMm => plan =>
  setProductRollOptions(plan, { productId: 'carpet', changes: { trimMm } });

afterEach(() => jest.useRealTimers());

test('resolving waits for the Least waste result', async () => {
  const { id, actions } = await openProject(LEAST_WASTE);
  const { carpet } = await actions.resolveRollPlans(id);
  expect(carpet).toMatchObject({
    isOptimizing: false,
    rollPlan: { totalLengthMm: 3075 },
  });
});

test('a Standard product is not searched unless a comparison is requested', async () => {
  const { id, actions, getResults } = await openProject();
  await actions.requestSearches(id);
  expect(getResults()).toBeUndefined();
});

test('a comparison searches a Standard product', async () => {
  const { id, actions, getResults } = await openProject();
  await actions.requestSearches(id, { shouldCompareMethods: true });
  expect(getResults().carpet.totalLengthMm).toBe(3075);
});

test('an edit cancels the search', async () => {
  const { id, actions, applyEdit, getResults } = await openProject(LEAST_WASTE);
  const search = actions.requestSearches(id);
  applyEdit(setTrim(100));
  await search;
  expect(getResults()).toBeUndefined();
});

test('resolving during an edit gives the result for the edited plan', async () => {
  const { id, actions, applyEdit } = await openProject(LEAST_WASTE);
  const resolution = actions.resolveRollPlans(id);
  applyEdit(setTrim(100));
  expect((await resolution).carpet.rollPlan.totalLengthMm).toBe(3100);
});

test('after a restart the stored result is used without a search', async () => {
  const job = await openProject(LEAST_WASTE);
  const before = await job.actions.resolveRollPlans(job.id);
  // A search waits for a timer before its first slice.
  jest.useFakeTimers();
  expect(await resolveAfterRestart(job)).toEqual(before);
});

test('a reopened project has its stored result as soon as it shows', async () => {
  const { id, actions, stores } = await openProject(LEAST_WASTE);
  await actions.resolveRollPlans(id);
  const { projects, rollPlans } = await createTestStores({
    services: stores.services,
  });
  let firstResults;
  projects.subscribe(() => {
    firstResults ??= { ...rollPlans.getState().resultsByProjectId[id] };
  });

  await rollPlans.getState().loadProjectWithCuts(id);

  expect(firstResults.carpet.totalLengthMm).toBe(3075);
});

test('a stored result whose total is not the sum of its cuts is searched again', async () => {
  const job = await openProject(LEAST_WASTE);
  await job.actions.resolveRollPlans(job.id);
  const key = getResultKey(job.id, 'carpet');
  const stored = await job.stores.storage.read(key);
  await job.stores.storage.commit({ [key]: { ...stored, totalLengthMm: 307 } });

  const { carpet } = await resolveAfterRestart(job);
  expect(carpet.rollPlan.totalLengthMm).toBe(3075);
});

test('a stored result that lacks a room is searched again', async () => {
  const job = await openProject(LEAST_WASTE);
  await job.actions.resolveRollPlans(job.id);
  const key = getResultKey(job.id, 'carpet');
  const stored = await job.stores.storage.read(key);
  stored.cuts[0].pieces[0].roomId = 'Other';
  await job.stores.storage.commit({ [key]: stored });

  const { carpet } = await resolveAfterRestart(job);
  expect(carpet.rollPlan.cuts[0].pieces[0].roomId).toBe('Study');
});

test('a failed write still gives the result', async () => {
  const { id, actions, stores } = await openProject(LEAST_WASTE);
  stores.services.keyValueStore.controls.setWritesFailing(true);
  const { carpet } = await actions.resolveRollPlans(id);
  expect(carpet.rollPlan.totalLengthMm).toBe(3075);
});

describe('after the starred room is deleted', () => {
  let job;

  beforeEach(async () => {
    job = await openProject();
    job.applyEdit(plan =>
      setFirstCut(plan, { productId: 'carpet', cutId: 'Study/0' }),
    );
    job.applyEdit(plan => ({ plan: { ...plan, rooms: [] } }));
    job.actions.clearMissingFirstCut(job.id);
  });

  test('the star is cleared', () => {
    expect(job.getPlan().firstCutKey).toBeNull();
  });

  test('one undo restores the room with its star', () => {
    job.stores.editor.getState().undo(job.id);
    expect(job.getPlan().firstCutKey).toBe('carpet/Study/0');
  });
});
