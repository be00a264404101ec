import { createTestStores } from '../../test/createTestStores';
import { MAX_UNDO_STEP_COUNT } from '../constants/limits';

let stores;
let projectId;
const getProject = () => stores.projects.getState().projectsById[projectId];
const getLevelName = () => getProject().plan.levels[0].name;
const undo = () => stores.editor.getState().undo(projectId);
const redo = () => stores.editor.getState().redo(projectId);
const applyEdit = edit => stores.editor.getState().applyEdit(projectId, edit);
const renameLevel = name =>
  applyEdit(plan => ({
    plan: { ...plan, levels: [{ ...plan.levels[0], name }] },
  }));

beforeEach(async () => {
  stores = await createTestStores();
  projectId = (await stores.projects.getState().createProject({ name: 'Flat' }))
    .id;
});

test('undo restores the plan before the edit', () => {
  renameLevel('Loft');
  undo();
  expect(getLevelName()).toBe('Ground floor');
});

test('redo applies the undone edit again', () => {
  renameLevel('Loft');
  undo();
  redo();
  expect(getLevelName()).toBe('Loft');
});

test('a new edit ends redo', () => {
  renameLevel('Loft');
  undo();
  renameLevel('Cellar');
  redo();
  expect(getLevelName()).toBe('Cellar');
});

test('a refused edit changes nothing', () => {
  const project = getProject();
  applyEdit(() => ({ errorCode: 'wallsCross', message: 'Walls cross' }));
  expect(getProject()).toBe(project);
});

test('undo keeps a name that was given after the edit', () => {
  renameLevel('Loft');
  stores.projects
    .getState()
    .updateProject(projectId, project => ({ ...project, name: 'House' }));
  undo();
  expect(getProject().name).toBe('House');
});

test('undo in one project never applies the history of another', async () => {
  renameLevel('Loft');
  const other = await stores.projects
    .getState()
    .createProject({ name: 'Office' });
  projectId = other.id;
  undo();
  expect(getProject().plan).toBe(other.plan);
});

test('the history keeps the latest steps up to its limit', () => {
  for (let step = 0; step <= MAX_UNDO_STEP_COUNT; step += 1) {
    renameLevel(`Level ${step}`);
  }
  for (let step = 0; step <= MAX_UNDO_STEP_COUNT; step += 1) {
    undo();
  }
  expect(getLevelName()).toBe('Level 0');
});
