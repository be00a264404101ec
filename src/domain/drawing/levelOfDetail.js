import { getLongerSideMm } from '../geometry/bounds';
import { getRoomBounds } from '../plan/roomGeometry';

// Below this scale a small room is narrower than 30 points.
const MIN_DETAIL_SCALE = 0.015;
const MIN_ANNOTATED_ROOM_SIZE_PX = 56;

/** An overview has thin walls and no textures or door swings. */
export function isOverviewScale(scale) {
  return scale < MIN_DETAIL_SCALE;
}

/** In an overview, only a room that is still large gets labels and seams. */
export function isRoomAnnotated(room, scale) {
  const sizePx = getLongerSideMm(getRoomBounds(room)) * scale;
  return !isOverviewScale(scale) || sizePx >= MIN_ANNOTATED_ROOM_SIZE_PX;
}
