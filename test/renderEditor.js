import { fireEvent, screen } from '@testing-library/react-native';
import { createProject } from '../src/domain/project/createProject';
import { createDefaultSettings } from '../src/domain/settings/createDefaultSettings';
import { advanceTime, renderScreen } from './renderApp';

export function createProjectWithPlan(plan) {
  const settings = createDefaultSettings('en-GB');
  return { ...createProject({ name: 'Harbor View' }, settings), plan };
}

/** Gives the editor the layout of a phone, which mounts its canvas. */
export async function layOutEditor() {
  const fireLayout = (testId, layout) =>
    fireEvent(screen.getByTestId(testId), 'layout', {
      nativeEvent: { layout },
    });
  fireLayout('editor-body', { width: 390, height: 730 });
  fireLayout('editor-dock', { width: 390, height: 160 });
  await advanceTime();
}

/** Opens the editor on `plan` in metric, and returns the stores and `getPlan`. */
export async function renderEditor(plan, { selection, settings } = {}) {
  const project = createProjectWithPlan(plan);
  const stores = await renderScreen('editor', {
    params: { projectId: project.id, selection },
    projects: [project],
    settings: { units: 'metric', ...settings },
  });
  await layOutEditor();
  return {
    ...stores,
    getPlan: () => stores.projects.getState().projectsById[project.id].plan,
  };
}

/** Presses each button in turn; where two share a name, the later one. */
export async function pressButtons(...names) {
  for (const name of names) {
    fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
    await advanceTime();
  }
}
