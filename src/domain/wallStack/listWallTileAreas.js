import { listWallSegments } from '../plan/walls';
import { getWallElevation } from './wallElevation';

/** Returns the room's wall tile, less doors, as one `{ productId, areaMm2 }` per product. */
export function listWallTileAreas(plan, room) {
  const areasByProductId = new Map();
  listWallSegments(room)
    .filter(({ wall }) => wall.wallStack.length > 0)
    .flatMap(segment => getWallElevation(plan, segment).bands)
    .filter(({ areaMm2 }) => areaMm2 > 0)
    .forEach(({ productId, areaMm2 }) =>
      areasByProductId.set(
        productId,
        (areasByProductId.get(productId) ?? 0) + areaMm2,
      ),
    );
  return [...areasByProductId].map(([productId, areaMm2]) => ({
    productId,
    areaMm2,
  }));
}
