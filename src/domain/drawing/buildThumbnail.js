import {
  computeBounds,
  getBoundsCenter,
  getLongerSideMm,
} from '../geometry/bounds';
import { findProduct } from '../products/productEdits';
import { getStairsFootprint } from '../stairs/getStairsFootprint';
import { buildPolygonPath } from './pathData';
import { getRoomCenterline } from './wallCenterline';

/** The width and height of a thumbnail's coordinate space. */
export const THUMBNAIL_SIZE = 250;

function listOutlines(plan, levelId) {
  const isOnLevel = item => item.levelId === levelId;
  return [
    ...plan.rooms.filter(isOnLevel).map(room => ({
      productId: room.productId,
      points: getRoomCenterline(room),
    })),
    ...plan.stairs.filter(isOnLevel).map(stairs => ({
      productId: stairs.productId,
      points: getStairsFootprint(stairs),
    })),
  ];
}

/**
 * Returns the first level that has anything on it as `[{ productType, path }]`,
 * small enough to store in a project's summary. An empty plan gives `[]`.
 */
export function buildThumbnail(plan) {
  const outlines = plan.levels
    .map(level => listOutlines(plan, level.id))
    .find(levelOutlines => levelOutlines.length > 0);
  if (!outlines) {
    return [];
  }
  const bounds = computeBounds(outlines.flatMap(({ points }) => points));
  const center = getBoundsCenter(bounds);
  const scale = THUMBNAIL_SIZE / getLongerSideMm(bounds);
  const projectPoint = ({ x, y }) => ({
    x: THUMBNAIL_SIZE / 2 + (x - center.x) * scale,
    y: THUMBNAIL_SIZE / 2 + (y - center.y) * scale,
  });
  const pathsByType = {};
  for (const { productId, points } of outlines) {
    const type = findProduct(plan, productId)?.type ?? 'none';
    pathsByType[type] =
      (pathsByType[type] ?? '') + buildPolygonPath(points.map(projectPoint));
  }
  return Object.entries(pathsByType).map(([productType, path]) => ({
    productType,
    path,
  }));
}
