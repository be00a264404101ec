import { useProjectsStore } from '../../hooks/useStores';

/** Returns `update(edit, ...args)`, which saves `edit(project, ...args)`. */
export function useProjectUpdate(projectId) {
  const updateProject = useProjectsStore(projects => projects.updateProject);
  return (edit, ...args) =>
    updateProject(projectId, project => edit(project, ...args));
}
