import { computeBounds } from '../geometry/bounds';
import { addVectors } from '../geometry/vector';
import { getStairsFootprint } from '../stairs/getStairsFootprint';
import { getRoomBounds } from './roomGeometry';
import { getWallThickness } from './wallThickness';

// Plans grow about this much taller than wide, to suit a phone held upright.
const TARGET_ASPECT_RATIO = 1.3;

export function transformRoom(room, transformPoint, transformAngle = a => a) {
  return {
    ...room,
    vertices: room.vertices.map(transformPoint),
    cutouts: room.cutouts.map(cutout => ({
      ...cutout,
      center: transformPoint(cutout.center),
      angleRad: transformAngle(cutout.angleRad),
    })),
    ...(room.firstCutPoint && {
      firstCutPoint: transformPoint(room.firstCutPoint),
    }),
  };
}

export function translateRoom(room, offset) {
  return transformRoom(room, point => addVectors(point, offset));
}

/**
 * Returns the top left corner for something of the given size. Everything to
 * the right of it and below it is free, so a room can grow as it is measured.
 */
export function findFreePosition(plan, { levelId, widthMm, heightMm }) {
  const isOnLevel = item => item.levelId === levelId;
  const occupied = [
    ...plan.rooms.filter(isOnLevel).map(getRoomBounds),
    ...plan.stairs.filter(isOnLevel).map(getStairsFootprint).map(computeBounds),
  ];
  if (occupied.length === 0) {
    return { x: 0, y: 0 };
  }
  const thicknessMm = getWallThickness(plan);
  const left = Math.min(...occupied.map(bounds => bounds.minX));
  const top = Math.min(...occupied.map(bounds => bounds.minY));
  const computeExtent = corner =>
    Math.max(
      (corner.x + widthMm - left) * TARGET_ASPECT_RATIO,
      corner.y + heightMm - top,
    );

  // From the bottom up, the free space steps right past each wider item.
  const corners = [];
  let x = left;
  for (const { maxX, maxY } of occupied.sort((a, b) => b.maxY - a.maxY)) {
    if (maxX + thicknessMm > x) {
      corners.push({ x, y: maxY + thicknessMm });
      x = maxX + thicknessMm;
    }
  }
  corners.push({ x, y: top });
  return corners.sort((a, b) => computeExtent(a) - computeExtent(b))[0];
}

export function moveToFreePosition(plan, room) {
  const { minX, minY, maxX, maxY } = getRoomBounds(room);
  const { x, y } = findFreePosition(plan, {
    levelId: room.levelId,
    widthMm: maxX - minX,
    heightMm: maxY - minY,
  });
  return translateRoom(room, { x: x - minX, y: y - minY });
}
