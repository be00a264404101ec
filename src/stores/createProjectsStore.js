import { createStore } from 'zustand/vanilla';
import { createProject } from '../domain/project/createProject';
import { duplicateProject } from '../domain/project/duplicateProject';
import { mergeSummaries } from '../domain/project/mergeSummaries';
import {
  discardOrphanedFiles,
  discardProjectFiles,
  getWriteErrorCode,
} from '../storage/projectFiles';
import {
  prepareProjectWrite,
  readProject,
  readSummaries,
  removeProject,
} from '../storage/projectRepository';

const indexById = projects =>
  Object.fromEntries(projects.map(project => [project.id, project]));

function omitKeys(object, keys) {
  const remaining = { ...object };
  keys.forEach(key => delete remaining[key]);
  return remaining;
}

/**
 * Edits are saved: they show at once and a failed write is retried. Operations
 * that also touch files or other records are committed: they show only after
 * their one write has succeeded.
 */
export function createProjectsStore({
  services,
  accountId,
  storage,
  settings,
}) {
  const { files } = services;

  return createStore((set, get) => {
    const getLoadedProject = projectId => get().projectsById[projectId];

    function showProjects(summaries, loadedProjects) {
      set(state => ({
        summaries: mergeSummaries(state.summaries, summaries),
        projectsById: { ...state.projectsById, ...indexById(loadedProjects) },
      }));
    }

    function showCommittedProjects(summaries, projects) {
      showProjects(
        summaries,
        projects.filter(({ id }) => getLoadedProject(id)),
      );
    }

    function saveProjects(projects) {
      const { summaries, valuesByKey } = prepareProjectWrite(projects);
      storage.save(valuesByKey);
      showProjects(summaries, projects);
    }

    function saveProject(project) {
      saveProjects([project]);
      return project;
    }

    return {
      /** Most recently updated first. */
      summaries: [],
      projectsById: {},
      /** Why a project cannot be opened: 'missing', 'newerVersion' or 'unreadable'. */
      errorCodesById: {},

      async load() {
        const { summaries, errorCodesById } = await readSummaries(storage);
        set({ summaries: mergeSummaries([], summaries), errorCodesById });
        const projectIds = summaries.map(summary => summary.id);
        discardOrphanedFiles(files, accountId, projectIds).catch(
          services.crashReporter.reportError,
        );
      },

      /** Resolves to `{ project }` or `{ errorCode }` without keeping it in memory. */
      async readProject(projectId) {
        const { record, errorCode } = getLoadedProject(projectId)
          ? {}
          : await readProject(storage, projectId);
        if (errorCode) {
          set(({ errorCodesById }) => ({
            errorCodesById: { ...errorCodesById, [projectId]: errorCode },
          }));
          return { errorCode };
        }
        return { project: getLoadedProject(projectId) ?? record };
      },

      /**
       * Like `readProject`, and keeps the project in `projectsById`.
       * `loadRelatedRecords(project)` is awaited before the project shows there.
       */
      async loadProject(projectId, loadRelatedRecords) {
        const result = await get().readProject(projectId);
        if (result.project && !getLoadedProject(projectId)) {
          await loadRelatedRecords?.(result.project);
        }
        if (result.project && !getLoadedProject(projectId)) {
          set(({ projectsById }) => ({
            projectsById: { ...projectsById, [projectId]: result.project },
          }));
        }
        return result;
      },

      createProject: details =>
        saveProject(createProject(details, settings.getState())),

      addProjects: saveProjects,

      /** Saves what `update` returns for a project that is loaded. */
      updateProject: (projectId, update) =>
        saveProject({
          ...update(getLoadedProject(projectId)),
          updatedAt: new Date().toISOString(),
        }),

      /** Filing a loaded project is not work on it, so `updatedAt` stays. */
      setProjectTagIds: (projectId, tagIds) =>
        saveProject({ ...getLoadedProject(projectId), tagIds }),

      /** Writes `projects` and `otherValuesByKey` in one transaction, or rejects. */
      async commitProjects(projects, otherValuesByKey) {
        const { summaries, valuesByKey } = prepareProjectWrite(projects);
        await storage.commit({ ...otherValuesByKey, ...valuesByKey });
        showCommittedProjects(summaries, projects);
        const projectIds = projects.map(project => project.id);
        set({ errorCodesById: omitKeys(get().errorCodesById, projectIds) });
      },

      /** Commits `update(project)` for each readable one of `projectIds`. */
      async commitUpdate(projectIds, update, otherValuesByKey) {
        const results = await Promise.all(projectIds.map(get().readProject));
        const originals = results
          .filter(result => result.project)
          .map(({ project }) => getLoadedProject(project.id) ?? project);
        const updatedProjects = originals.map(update);
        const { summaries, valuesByKey } = prepareProjectWrite(updatedProjects);
        await storage.commit({ ...otherValuesByKey, ...valuesByKey });
        // An edit made during the commit was saved after it, without the update.
        const editedProjects = projectIds
          .map(getLoadedProject)
          .filter(project => project && !originals.includes(project));
        showCommittedProjects(summaries, updatedProjects);
        if (editedProjects.length > 0) {
          saveProjects(editedProjects.map(update));
        }
      },

      /** Resolves to the copy as `{ project }`, or to `{ errorCode }` with nothing changed. */
      async duplicateProject(projectId) {
        const { project, relocations } = duplicateProject(
          getLoadedProject(projectId),
          { accountId, existingNames: get().summaries.map(({ name }) => name) },
        );
        try {
          for (const { sourcePath, destinationPath } of relocations) {
            if (files.hasFile(sourcePath)) {
              await files.copyFile(sourcePath, destinationPath);
            }
          }
          await get().commitProjects([project]);
          return { project };
        } catch {
          const errorCode = getWriteErrorCode(files);
          await discardProjectFiles(files, accountId, project.id);
          return { errorCode };
        }
      },

      /** Rejects with nothing changed when the keys cannot be removed. */
      async deleteProject(projectId) {
        await removeProject(storage, projectId);
        set(state => ({
          summaries: state.summaries.filter(({ id }) => id !== projectId),
          projectsById: omitKeys(state.projectsById, [projectId]),
          errorCodesById: omitKeys(state.errorCodesById, [projectId]),
        }));
        await discardProjectFiles(files, accountId, projectId);
      },
    };
  });
}
