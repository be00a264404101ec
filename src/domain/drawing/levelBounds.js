import { computeBounds, listBoundsCorners } from '../geometry/bounds';
import { getRoomBounds } from '../plan/roomGeometry';
import { getStairsFootprint } from '../stairs/getStairsFootprint';
import { fitViewport } from './viewport';

// Leaves space for the dimension lines around the outer walls.
export const PLAN_MARGIN_PX = 31;

/** Returns the bounds of a level's rooms and stairs, or null if it is empty. */
export function getLevelBounds(plan, levelId) {
  const isOnLevel = item => item.levelId === levelId;
  const points = [
    ...plan.rooms
      .filter(isOnLevel)
      .flatMap(room => listBoundsCorners(getRoomBounds(room))),
    ...plan.stairs
      .filter(isOnLevel)
      .flatMap(stairs => getStairsFootprint(stairs)),
  ];
  return points.length === 0 ? null : computeBounds(points);
}

/** Returns the viewport that shows `bounds` and its dimensions in a picture. */
export function fitPicture(bounds, { width, height }) {
  return fitViewport(bounds, {
    minX: PLAN_MARGIN_PX,
    minY: PLAN_MARGIN_PX,
    maxX: width - PLAN_MARGIN_PX,
    maxY: height - PLAN_MARGIN_PX,
  });
}
