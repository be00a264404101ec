import { useCallback, useEffect, useMemo, useState } from 'react';
import { resolveSelection } from '../../domain/editing/resolveSelection';

/**
 * What the editor shows: its level, selection and mode ('select', 'draw' or
 * 'wallByWall'). A selection or level that an edit or an undo
 * removed falls back to none and to the first level.
 */
export function useEditorState({ plan, outlineDraft }, routeSelection) {
  const [state, setState] = useState({
    levelId: outlineDraft?.levelId ?? null,
    selection: routeSelection ?? null,
    mode: outlineDraft && !routeSelection ? 'wallByWall' : 'select',
  });

  const selection = useMemo(
    () => resolveSelection(plan, state.selection),
    [plan, state.selection],
  );
  const hasLevel = plan.levels.some(level => level.id === state.levelId);
  const levelId =
    selection?.levelId ?? (hasLevel ? state.levelId : plan.levels[0].id);
  // The level stays after the selection that led to it is cleared.
  if (levelId !== state.levelId) {
    setState({ ...state, levelId });
  }

  const setSelection = useCallback(
    nextSelection =>
      setState(current => ({
        ...current,
        selection: nextSelection,
        mode: 'select',
      })),
    [],
  );

  useEffect(() => {
    if (routeSelection) {
      setSelection(routeSelection);
    }
  }, [routeSelection, setSelection]);

  return {
    levelId,
    selection,
    mode: state.mode,
    setSelection,
    showLevel: (nextLevelId, mode = 'select') =>
      setState({ levelId: nextLevelId, selection: null, mode }),
  };
}
