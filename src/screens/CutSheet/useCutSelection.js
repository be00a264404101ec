import { useState } from 'react';

/**
 * The cuts whose details are open: one under the roll, and any number in their
 * rows. A tap closes no other details, since the list would then move the
 * tapped row off the screen.
 */
export function useCutSelection(cuts) {
  const [rollCutId, setRollCutId] = useState(null);
  const [openRowIds, setOpenRowIds] = useState([]);
  const rollCut = cuts.find(cut => cut.id === rollCutId);

  return {
    rollCut,
    highlightedCutId: rollCut?.id ?? openRowIds.at(-1),
    isRowOpen: cut => openRowIds.includes(cut.id),
    toggleRollCut: ({ id }) =>
      setRollCutId(currentId => (currentId === id ? null : id)),
    toggleRow: ({ id }) =>
      setOpenRowIds(ids =>
        ids.includes(id) ? ids.filter(openId => openId !== id) : [...ids, id],
      ),
  };
}
