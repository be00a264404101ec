import { MAX_WASTE_PCT } from '../../constants/limits';
import { findMaxBy } from '../../utils/findMaxBy';
import { replaceRoom } from './finalizeEdit';
import { createRefusal } from './refusals';
import { defineRoomEdit } from './roomEdits';
import { listWallSegments } from './walls';

export const USUAL_WASTE_PCT = {
  straight: 10,
  offset: 10,
  diagonal: 15,
  herringbone: 20,
};

/**
 * Returns the room's `{ pattern, angleRad }`. By default rows run along the
 * longest wall, offset for planks and straight for square tiles.
 */
export function getRoomLayout(room, product) {
  if (room.layout) {
    return room.layout;
  }
  const { direction } = findMaxBy(
    listWallSegments(room),
    segment => segment.chordMm,
  );
  return {
    pattern: product.unitLenMm === product.unitWidMm ? 'straight' : 'offset',
    angleRad: (Math.atan2(direction.y, direction.x) + Math.PI) % Math.PI,
  };
}

/** Sets the lay pattern and the room's waste; null uses the product's waste. */
export const setRoomLayout = defineRoomEdit(
  (plan, room, { layout, wastePct = room.wastePct }) =>
    wastePct === null || (wastePct >= 0 && wastePct <= MAX_WASTE_PCT)
      ? replaceRoom(plan, { ...room, layout, wastePct })
      : createRefusal('invalidWaste'),
);
