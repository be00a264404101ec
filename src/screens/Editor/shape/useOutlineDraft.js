import { useMemo } from 'react';
import { closeOutline } from '../../../domain/plan/closeOutline';
import { createOutlineDraft } from '../../../domain/plan/outlineDraft';
import { usePlanEditor } from '../../../hooks/usePlanEditor';
import { useProject } from '../../../hooks/useProject';
import { useProjectsStore } from '../../../hooks/useStores';
import { useUnits } from '../../../hooks/useUnits';

/**
 * The project's unfinished outline, placed in free space on `levelId`. The
 * search for that space is skipped, and `draft` is null, unless `isActive`.
 */
export function useOutlineDraft({ projectId, levelId, isActive }) {
  const units = useUnits();
  const { plan, outlineDraft } = useProject(projectId);
  const updateProject = useProjectsStore(state => state.updateProject);
  const { applyEdit } = usePlanEditor(projectId);
  const draft = useMemo(
    () =>
      isActive
        ? {
            ...createOutlineDraft(plan, levelId),
            walls: outlineDraft?.walls ?? [],
          }
        : null,
    [isActive, levelId, outlineDraft, plan],
  );

  function saveDraft(nextDraft) {
    updateProject(projectId, project => ({
      ...project,
      outlineDraft: nextDraft?.walls.length > 0 ? nextDraft : null,
    }));
  }

  /** Turns `closedDraft` into a room, as one undo step. */
  function closeDraft(closedDraft, closing) {
    const result = applyEdit(current =>
      closeOutline(current, { draft: closedDraft, closing, units }),
    );
    if (result.plan) {
      saveDraft(null);
    }
    return result;
  }

  return { draft, saveDraft, closeDraft };
}
