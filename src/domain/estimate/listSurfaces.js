import { computeRoomArea } from '../plan/roomGeometry';
import { computeStairsArea } from '../stairs/computeStairsArea';
import { listWallTileAreas } from '../wallStack/listWallTileAreas';

/**
 * Lists everything that can be covered: each room's floor, its walls once for
 * each product on them, and each flight. `source` is the room or the stairs.
 */
export function listSurfaces(plan) {
  const roomSurfaces = plan.rooms.flatMap(room => [
    {
      kind: 'floor',
      source: room,
      productId: room.productId,
      areaMm2: computeRoomArea(plan, room),
    },
    ...listWallTileAreas(plan, room).map(({ productId, areaMm2 }) => ({
      kind: 'walls',
      source: room,
      productId,
      areaMm2,
    })),
  ]);
  const stairsSurfaces = plan.stairs.map(stairs => ({
    kind: 'stairs',
    source: stairs,
    productId: stairs.productId,
    areaMm2: computeStairsArea(stairs),
  }));
  return [...roomSurfaces, ...stairsSurfaces];
}
