import { useState } from 'react';
import { showError } from '../../components/messages';
import { findProduct } from '../../domain/products/productEdits';
import {
  applyStackToRoom,
  checkNewBand,
  moveBand,
  removeBand,
  saveBand,
} from '../../domain/wallStack/wallStackEdits';
import { usePlanEditor } from '../../hooks/usePlanEditor';
import { createId } from '../../utils/createId';

/** Returns the screen's edits of the wall of `segment`, and the band being edited. */
export function useWallStackActions(projectId, plan, segment) {
  const { applyEdit, offerUndo } = usePlanEditor(projectId);
  const [editedBand, setEditedBand] = useState(null);
  const { id: wallId, wallStack } = segment.wall;
  const stopEditing = () => setEditedBand(null);

  function applyUndoableEdit(edit, notice) {
    applyEdit(edit);
    offerUndo(notice);
  }

  return {
    editedBand,
    stopEditing,

    startNewBand() {
      const refusal = checkNewBand(segment);
      if (refusal) {
        showError(refusal.message);
      } else {
        // The id is chosen now, so that saving twice adds one band.
        const product = findProduct(plan, wallStack[0]?.productId);
        setEditedBand({ id: createId(), isNew: true, product, heightMm: null });
      }
    },

    startEditingBand(bandId) {
      const { productId, heightMm } = wallStack.find(
        band => band.id === bandId,
      );
      setEditedBand({
        id: bandId,
        isNew: false,
        product: findProduct(plan, productId),
        heightMm,
      });
    },

    saveBand(band) {
      const result = applyEdit(
        current => saveBand(current, { wallId, ...band }),
        { isSilent: true },
      );
      if (!result.errorCode) {
        stopEditing();
      }
      return result;
    },

    removeBand(bandId) {
      stopEditing();
      applyUndoableEdit(
        current => removeBand(current, { wallId, bandId }),
        'Band removed',
      );
    },

    moveBand: (bandId, offset) =>
      applyEdit(current => moveBand(current, { wallId, bandId, offset })),

    applyToRoom: () =>
      applyUndoableEdit(
        current => applyStackToRoom(current, { wallId }),
        `Applied to all ${segment.room.walls.length} walls`,
      ),
  };
}
