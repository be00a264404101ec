import { useState } from 'react';
import { clearFirstCut, setFirstCut } from '../../domain/rollPlan/firstCut';
import { usePlanEditor } from '../../hooks/usePlanEditor';
import { useServices } from '../../hooks/useServices';

export const getFirstCutActionLabel = cut =>
  cut.isFirstCut ? 'Clear First Cut' : 'Set as First Cut';

/** Holds the cut whose long-press menu is open, and stars or clears a cut. */
export function useFirstCut(projectId, productId) {
  const { haptics } = useServices();
  const { applyEdit } = usePlanEditor(projectId);
  const [menuCut, setMenuCut] = useState(null);

  return {
    menuCut,
    openMenu(cut) {
      haptics.playImpact();
      setMenuCut(cut);
    },
    closeMenu: () => setMenuCut(null),
    toggleFirstCut(cut) {
      setMenuCut(null);
      applyEdit(plan =>
        cut.isFirstCut
          ? clearFirstCut(plan)
          : {
              ...setFirstCut(plan, { productId, cutId: cut.id }),
              notice: `Cut ${cut.number} moved to the start of the roll.`,
            },
      );
    },
  };
}
