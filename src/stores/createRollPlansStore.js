import { createStore } from 'zustand/vanilla';
import { getPieceOwnerId } from '../domain/rollPlan/cuts';
import { clearFirstCut, isFirstCutMissing } from '../domain/rollPlan/firstCut';
import {
  getRollPlans,
  listRollPlanInputs,
} from '../domain/rollPlan/getRollPlans';
import { hashSearchInput } from '../domain/rollPlan/hashSearchInput';
import { searchLeastWaste } from '../domain/rollPlan/leastWaste/searchLeastWaste';
import {
  readSearchResult,
  saveSearchResult,
} from '../storage/rollPlanRepository';
import { createTaskQueue } from '../utils/createTaskQueue';
import { runInSlices } from '../utils/runInSlices';

const usesLeastWaste = ({ input }) => input.planningMethod === 'leastWaste';

/** A stored result may come from an imported file, so its hash is not enough. */
function hasEveryRoom({ cuts }, { rooms, stairs }) {
  const ownerIds = new Set(
    cuts.flatMap(cut => cut.pieces.map(getPieceOwnerId)),
  );
  return (
    ownerIds.size === rooms.length + stairs.length &&
    [...rooms, ...stairs].every(({ id }) => ownerIds.has(id))
  );
}

/** Runs and caches the Least waste searches, one at a time. */
export function createRollPlansStore({ storage, projects }) {
  const jobsByKey = new Map();
  const enqueue = createTaskQueue();
  let isDisposed = false;

  return createStore((set, get) => {
    const getPlan = projectId =>
      projects.getState().projectsById[projectId]?.plan;
    const getCurrentRollPlans = projectId =>
      getRollPlans(getPlan(projectId), get().resultsByProjectId[projectId]);

    function isOutdated({ projectId, productId, inputHash }) {
      const plan = getPlan(projectId);
      return (
        isDisposed ||
        !plan ||
        !listRollPlanInputs(plan).some(
          item =>
            item.productId === productId &&
            hashSearchInput(item.input) === inputHash,
        )
      );
    }

    function putResult({ projectId, productId }, result) {
      set(({ resultsByProjectId }) => ({
        resultsByProjectId: {
          ...resultsByProjectId,
          [projectId]: {
            ...resultsByProjectId[projectId],
            [productId]: result,
          },
        },
      }));
    }

    function enqueueSearch(job) {
      return enqueue(() =>
        runInSlices(searchLeastWaste(job.input), () => isOutdated(job)),
      );
    }

    /** Resolves to the stored result if it is the one for `input`, or to null. */
    async function readMatchingResult({ projectId, productId, input }) {
      const stored = await readSearchResult(storage, projectId, productId);
      const isMatch =
        stored?.inputHash === hashSearchInput(input) &&
        hasEveryRoom(stored, input);
      return isMatch ? stored : null;
    }

    async function loadStoredResults({ id: projectId, plan }) {
      for (const item of listRollPlanInputs(plan).filter(usesLeastWaste)) {
        const job = { projectId, ...item };
        const stored = await readMatchingResult(job);
        if (stored) {
          putResult(job, stored);
        }
      }
    }

    async function runJob(job) {
      const { projectId, productId, inputHash } = job;
      const stored = await readMatchingResult(job);
      if (stored) {
        if (!isOutdated(job)) {
          putResult(job, stored);
        }
        return;
      }
      const found = await enqueueSearch(job);
      if (found) {
        const result = { inputHash, ...found };
        putResult(job, result);
        await saveSearchResult(storage, projectId, productId, result);
      }
    }

    /** Starts a job unless its result is known or the same job is running. */
    function requestResult(projectId, { productId, input }) {
      const inputHash = hashSearchInput(input);
      const known = get().resultsByProjectId[projectId]?.[productId];
      if (known?.inputHash === inputHash) {
        return null;
      }
      const key = `${projectId}/${productId}/${inputHash}`;
      if (!jobsByKey.has(key)) {
        const job = runJob({ projectId, productId, input, inputHash });
        jobsByKey.set(
          key,
          job.finally(() => jobsByKey.delete(key)),
        );
      }
      return jobsByKey.get(key);
    }

    return {
      resultsByProjectId: {},

      /** Loads a project whose first render already has its stored Least waste cuts. */
      loadProjectWithCuts: projectId =>
        projects.getState().loadProject(projectId, loadStoredResults),

      /**
       * Finds the results that the project's Least waste products lack, and
       * with `shouldCompareMethods` those of its Standard products too. An edit
       * that changes a product's input cancels its search.
       */
      async requestSearches(projectId, { shouldCompareMethods = false } = {}) {
        const plan = getPlan(projectId);
        const items = (plan ? listRollPlanInputs(plan) : []).filter(
          item => shouldCompareMethods || usesLeastWaste(item),
        );
        await Promise.all(items.map(item => requestResult(projectId, item)));
      },

      /** Resolves to a loaded project's roll plans once none is optimizing. */
      async resolveRollPlans(projectId) {
        while (!isDisposed && getPlan(projectId)) {
          const rollPlans = getCurrentRollPlans(projectId);
          if (!Object.values(rollPlans).some(entry => entry.isOptimizing)) {
            return rollPlans;
          }
          await get().requestSearches(projectId);
        }
        throw new Error(`Project ${projectId} is not loaded`);
      },

      /**
       * Clears a star whose piece no longer exists, and returns whether it did.
       * This adds no undo step: undoing the edit restores the star.
       */
      clearMissingFirstCut(projectId) {
        const plan = getPlan(projectId);
        if (!plan || !isFirstCutMissing(plan, getCurrentRollPlans(projectId))) {
          return false;
        }
        projects.getState().updateProject(projectId, project => ({
          ...project,
          ...clearFirstCut(plan),
        }));
        return true;
      },

      dispose() {
        isDisposed = true;
      },
    };
  });
}
