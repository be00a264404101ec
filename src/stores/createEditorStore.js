import { createStore } from 'zustand/vanilla';
import { MAX_UNDO_STEP_COUNT } from '../constants/limits';
import {
  prepareFirstCut,
  trackFirstCut,
} from '../domain/rollPlan/trackFirstCut';

const EMPTY_HISTORY = { projectId: null, pastPlans: [], futurePlans: [] };

/** Applies plan edits and keeps the undo history of the last edited project. */
export function createEditorStore({ projects, rollPlans }) {
  return createStore((set, get) => {
    const getPlan = projectId =>
      projects.getState().projectsById[projectId].plan;
    const getHistory = projectId =>
      get().projectId === projectId ? get() : EMPTY_HISTORY;
    const getSearchResults = projectId =>
      rollPlans.getState().resultsByProjectId[projectId];

    function savePlan(projectId, plan, history) {
      projects
        .getState()
        .updateProject(projectId, project => ({ ...project, plan }));
      set({ projectId, ...history });
    }

    return {
      ...EMPTY_HISTORY,

      /**
       * Runs `edit(plan)` and returns its result. A result with a changed `plan`
       * is saved as one undo step; a refusal changes nothing.
       */
      applyEdit(projectId, edit) {
        const plan = getPlan(projectId);
        const preparedPlan =
          plan.firstCutKey === null
            ? plan
            : prepareFirstCut(plan, getSearchResults(projectId));
        const result = edit(preparedPlan);
        if (result.errorCode || [plan, preparedPlan].includes(result.plan)) {
          return result;
        }
        const tracked = trackFirstCut(preparedPlan, result.plan);
        savePlan(projectId, tracked.plan, {
          pastPlans: [...getHistory(projectId).pastPlans, plan].slice(
            -MAX_UNDO_STEP_COUNT,
          ),
          futurePlans: [],
        });
        return { ...result, ...tracked };
      },

      undo(projectId) {
        const { pastPlans, futurePlans } = getHistory(projectId);
        if (pastPlans.length > 0) {
          savePlan(projectId, pastPlans.at(-1), {
            pastPlans: pastPlans.slice(0, -1),
            futurePlans: [...futurePlans, getPlan(projectId)],
          });
        }
      },

      redo(projectId) {
        const { pastPlans, futurePlans } = getHistory(projectId);
        if (futurePlans.length > 0) {
          savePlan(projectId, futurePlans.at(-1), {
            pastPlans: [...pastPlans, getPlan(projectId)],
            futurePlans: futurePlans.slice(0, -1),
          });
        }
      },

      /** Call after a plan is replaced from outside the editor, as by an import. */
      clearHistory() {
        set(EMPTY_HISTORY);
      },
    };
  });
}
