import { useMemo } from 'react';
import { closeOutline } from '../../../domain/plan/closeOutline';
import { createOutlineDraft } from '../../../domain/plan/outlineDraft';
import { usePlanEditor } from '../../../hooks/usePlanEditor';
import { useProject } from '../../../hooks/useProject';
import { useProjectsStore } from '../../../hooks/useStores';
import { useUnits } from '../../../hooks/useUnits';

/** The project's unfinished outline, placed in free space on `levelId`. */
export function useOutlineDraft(projectId, levelId) {
  const units = useUnits();
  const { plan, outlineDraft } = useProject(projectId);
  const updateProject = useProjectsStore(state => state.updateProject);
  const { applyEdit } = usePlanEditor(projectId);
  const draft = useMemo(
    () => ({
      ...createOutlineDraft(plan, levelId),
      walls: outlineDraft?.walls ?? [],
    }),
    [levelId, outlineDraft, plan],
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

  return { plan, draft, saveDraft, closeDraft };
}
