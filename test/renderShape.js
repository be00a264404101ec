import { LEVEL_ID } from './planFixtures';
import { renderComponent } from './renderApp';
import { createProjectWithPlan } from './renderEditor';

/** Renders a sheet or panel of the editor on `plan`, in metric. */
export async function renderShapeComponent(Component, plan, props = {}) {
  const project = createProjectWithPlan(plan);
  const stores = await renderComponent(
    <Component
      projectId={project.id}
      levelId={LEVEL_ID}
      onSelect={jest.fn()}
      onLevelChange={jest.fn()}
      onClose={jest.fn()}
      {...props}
    />,
    { projects: [project], settings: { units: 'metric' } },
  );
  const getProject = () => stores.projects.getState().projectsById[project.id];
  return {
    getProject,
    getPlan: () => getProject().plan,
    applyEdit: edit => stores.editor.getState().applyEdit(project.id, edit),
  };
}
