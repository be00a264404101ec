import { addVectors } from '../geometry/vector';
import { moveCorner } from '../plan/cornerEdits';
import { moveCutout } from '../plan/cutoutEdits';
import { moveDoor } from '../plan/doorEdits';
import { createRefusal } from '../plan/refusals';
import { moveRoom } from '../plan/roomEdits';
import { snapCorner, snapRoom, snapStairs, snapWall } from '../plan/snapping';
import { moveWall } from '../plan/wallEdits';
import { findRoom } from '../plan/walls';
import { moveStairs } from '../stairs/stairsEdits';
import { resolveSelection } from './resolveSelection';

function snapDraggedCorner(plan, { offset, ...args }) {
  const vertex = findRoom(plan, args.roomId).vertices[args.vertexIndex];
  return snapCorner(plan, { ...args, point: addVectors(vertex, offset) });
}

const skipSnapping = () => ({ guides: [] });

const DRAG_EDITS = {
  room: { snap: snapRoom, move: moveRoom },
  wall: { snap: snapWall, move: moveWall },
  corner: { snap: snapDraggedCorner, move: moveCorner },
  door: { snap: skipSnapping, move: moveDoor },
  cutout: { snap: skipSnapping, move: moveCutout },
  stairs: { snap: snapStairs, move: moveStairs },
};

/**
 * Returns what a drag that starts on `hit` moves, or null if it pans the plan.
 * Only the selection and the corners of its room move, so that a pan cannot
 * change a measurement by accident.
 */
export function findDragTarget(selection, hit) {
  if (!selection || !hit) {
    return null;
  }
  if (hit.kind === 'corner') {
    return hit;
  }
  if (selection.kind === 'room' && hit.roomId === selection.roomId) {
    return { kind: 'room', roomId: hit.roomId };
  }
  const isSelected = Object.keys(hit).every(key => hit[key] === selection[key]);
  return isSelected ? hit : null;
}

/**
 * Moves `target` by `offset`, snapped within `toleranceMm` to other rooms and to
 * a grid of `gridMm` (null for none). The edit's result also has `guides`.
 */
export function dragTarget(plan, { target, ...options }) {
  if (!resolveSelection(plan, target)) {
    return createRefusal('notFound');
  }
  const { snap, move } = DRAG_EDITS[target.kind];
  const args = { ...target, ...options };
  const { guides, ...snapped } = snap(plan, args);
  return { ...move(plan, { ...args, ...snapped }), guides };
}
