import { useState } from 'react';
import {
  anchorFirstCut,
  clearFirstCut,
  setFirstCut,
} from '../../domain/rollPlan/firstCut';
import { usePlanEditor } from '../../hooks/usePlanEditor';
import { useServices } from '../../hooks/useServices';
import { waitForPaint } from '../../utils/waitForPaint';

export const getFirstCutActionLabel = cut =>
  cut.isFirstCut ? 'Clear First Cut' : 'Set as First Cut';

/** Holds the cut whose long-press menu is open, and stars or clears a cut. */
export function useFirstCut(projectId, rollPlan) {
  const { haptics } = useServices();
  const { applyEdit } = usePlanEditor(projectId);
  const [menuCut, setMenuCut] = useState(null);

  function starCut(plan, cut) {
    const { productId } = rollPlan;
    const starred = setFirstCut(plan, { productId, cutId: cut.id });
    return {
      plan: anchorFirstCut(starred.plan, rollPlan),
      notice: `Cut ${cut.number} moved to the start of the roll.`,
    };
  }

  return {
    menuCut,
    openMenu(cut) {
      haptics.playImpact();
      setMenuCut(cut);
    },
    closeMenu: () => setMenuCut(null),
    async toggleFirstCut(cut) {
      if (menuCut) {
        setMenuCut(null);
        // The menu starts to close before every cut renders again.
        await waitForPaint();
      }
      applyEdit(plan =>
        cut.isFirstCut ? clearFirstCut(plan) : starCut(plan, cut),
      );
    },
  };
}
