import { findProduct } from '../products/productEdits';
import { indexRollLayouts } from '../rollPlan/indexRollLayouts';
import { buildSeamMesh } from './buildDecalMeshes';
import { buildFloorMesh } from './buildFloorMesh';
import { buildWallTileMesh, listTiledSegments } from './buildWallTileMesh';
import { describeUnderlayer } from './finishes';

/**
 * Returns a level's `{ floors, seams, wallTiles }` meshes.
 * `rollPlans` is the result of `getRollPlans`.
 */
export function buildFinishes(
  plan,
  { rooms },
  { rollPlans, areTilesVisible, isUnderlayerVisible },
) {
  const rollLayoutsByRoomId = indexRollLayouts(rollPlans);
  const seams = isUnderlayerVisible
    ? []
    : rooms.flatMap(room => rollLayoutsByRoomId.get(room.id)?.seams ?? []);
  return {
    floors: buildFloorMesh(plan, rooms, {
      rollLayoutsByRoomId,
      isUnderlayerVisible,
    }),
    seams: buildSeamMesh(seams),
    wallTiles: buildWallTileMesh(plan, rooms, {
      areTilesVisible,
      isUnderlayerVisible,
    }),
  };
}

/** Returns the distinct `{ name, color }` of the underlayers that `rooms` reveal. */
export function listVisibleUnderlayers(plan, rooms) {
  const floorProducts = rooms.map(room => findProduct(plan, room.productId));
  const wallProducts = listTiledSegments(rooms)
    .flatMap(({ wall }) =>
      wall.wallStack.map(band => findProduct(plan, band.productId)),
    )
    .filter(product => product.underlayer);
  const underlayers = [...floorProducts, ...wallProducts].map(
    describeUnderlayer,
  );
  return [
    ...new Map(
      underlayers.map(item => [item.color + item.name, item]),
    ).values(),
  ];
}
