import { useMemo } from 'react';
import { showError, showNotice } from '../components/messages';
import { useEditorStore, useStores } from './useStores';

export function usePlanEditor(projectId) {
  const { editor } = useStores();
  const canUndo = useEditorStore(
    state => state.projectId === projectId && state.pastPlans.length > 0,
  );
  const canRedo = useEditorStore(
    state => state.projectId === projectId && state.futurePlans.length > 0,
  );

  const actions = useMemo(
    () => ({
      /** With `isSilent` the caller shows a refusal itself, beside its field. */
      applyEdit(edit, { isSilent = false } = {}) {
        const result = editor.getState().applyEdit(projectId, edit);
        if (result.errorCode && !isSilent) {
          showError(result.message);
        } else if (result.notice) {
          showNotice(result.notice);
        }
        return result;
      },
      /** Shows `message` with an Undo of the latest edit, and of no later one. */
      offerUndo(message) {
        const { pastPlans } = editor.getState();
        showNotice(message, {
          label: 'Undo',
          onPress: () =>
            editor.getState().pastPlans === pastPlans
              ? editor.getState().undo(projectId)
              : showError('The plan has changed since. Use the Undo tool.'),
        });
      },
      undo: () => editor.getState().undo(projectId),
      redo: () => editor.getState().redo(projectId),
    }),
    [editor, projectId],
  );

  return { ...actions, canUndo, canRedo };
}
