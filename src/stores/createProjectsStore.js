import { createStore } from 'zustand/vanilla';
import { createProject } from '../domain/project/createProject';
import {
  readProject,
  readSummaries,
  saveProject,
} from '../storage/projectRepository';

export function createProjectsStore({ storage, settings }) {
  return createStore((set, get) => {
    function putProject(project) {
      const summary = saveProject(storage, project);
      set(({ summaries, projectsById }) => ({
        summaries: [
          summary,
          ...summaries.filter(({ id }) => id !== project.id),
        ],
        projectsById: { ...projectsById, [project.id]: project },
      }));
      return project;
    }

    return {
      summaries: [],
      unreadableIds: [],
      projectsById: {},

      async load() {
        set(await readSummaries(storage));
      },

      /** Resolves to `{ project }` or `{ errorCode }`. */
      async loadProject(projectId) {
        if (!get().projectsById[projectId]) {
          const { record, errorCode } = await readProject(storage, projectId);
          if (errorCode) {
            return { errorCode };
          }
          set(({ projectsById }) => ({
            projectsById: { [projectId]: record, ...projectsById },
          }));
        }
        return { project: get().projectsById[projectId] };
      },

      createProject(details) {
        return putProject(createProject(details, settings.getState()));
      },

      addProjects(projects) {
        projects.forEach(putProject);
      },

      /** Saves what `update` returns for a project that is loaded. */
      updateProject(projectId, update) {
        return putProject({
          ...update(get().projectsById[projectId]),
          updatedAt: new Date().toISOString(),
        });
      },
    };
  });
}
