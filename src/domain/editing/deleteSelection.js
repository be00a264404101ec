import { deleteCorner } from '../plan/cornerEdits';
import { deleteCutout } from '../plan/cutoutEdits';
import { deleteDoor } from '../plan/doorEdits';
import { deleteRoom } from '../plan/roomEdits';
import { deleteStairs } from '../stairs/stairsEdits';

const DELETE_EDITS = {
  room: deleteRoom,
  corner: deleteCorner,
  door: deleteDoor,
  cutout: deleteCutout,
  stairs: deleteStairs,
};

/** Deletes the selection, which is of any kind but 'wall'. */
export function deleteSelection(plan, selection) {
  return DELETE_EDITS[selection.kind](plan, selection);
}
