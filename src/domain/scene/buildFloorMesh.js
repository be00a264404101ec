import { computeBounds } from '../geometry/bounds';
import { rotateVector, subtractVectors } from '../geometry/vector';
import { getCutoutOutline } from '../plan/cutoutGeometry';
import {
  getRoomBounds,
  getRoomLabelPoint,
  getRoomOutline,
} from '../plan/roomGeometry';
import { getRoomLayout } from '../plan/roomLayout';
import { findProduct } from '../products/productEdits';
import { createMeshBuilder } from './createMeshBuilder';
import { listDoorwayPolygons } from './doorways';
import { getFloorFinish, getUnderlayerFinish } from './finishes';
import {
  intersectPolygons,
  listRegionPolygons,
  subtractPolygons,
} from './regions';

const DIAGONAL_PATTERNS = ['diagonal', 'herringbone'];
const REVEAL_MARGIN_MM = 1000;

/** Returns the room within its walls, less cut-outs, and its half of each doorway. */
function listFloorRegions(plan, room) {
  const outline = getRoomOutline(room);
  const regions =
    room.cutouts.length === 0
      ? [{ outline, holes: [] }]
      : subtractPolygons([outline], room.cutouts.map(getCutoutOutline));
  const doorways = listDoorwayPolygons(plan, room, door => [
    0,
    door.depthMm / 2,
  ]);
  return [
    ...regions,
    ...doorways.map(({ polygon }) => ({ outline: polygon, holes: [] })),
  ];
}

/** Returns the left half of the room, where the floor is lifted off its underlayer. */
function getRevealPolygon(room) {
  const { minX, minY, maxY } = getRoomBounds(room);
  const left = minX - REVEAL_MARGIN_MM;
  const top = minY - REVEAL_MARGIN_MM;
  const right = getRoomLabelPoint(room).x;
  const bottom = maxY + REVEAL_MARGIN_MM;
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
}

function getLayDirection(room, product, rollLayout) {
  if (!product || rollLayout) {
    return { pattern: 'straight', angleRad: rollLayout?.pileAngleRad ?? 0 };
  }
  const { pattern, angleRad } = getRoomLayout(room, product);
  return {
    pattern,
    angleRad:
      angleRad + (DIAGONAL_PATTERNS.includes(pattern) ? Math.PI / 4 : 0),
  };
}

/** The first whole unit starts at the room's corner, as on the plan. */
function createSurfaceMapping(room, angleRad) {
  const rotate = point => rotateVector(point, -angleRad);
  const { minX, minY } = computeBounds(getRoomOutline(room).map(rotate));
  return point => subtractVectors(rotate(point), { x: minX, y: minY });
}

/** `rollLayoutsByRoomId` is the result of `indexRollLayouts`. */
export function buildFloorMesh(
  plan,
  rooms,
  { rollLayoutsByRoomId = new Map(), isUnderlayerVisible = false } = {},
) {
  const builder = createMeshBuilder();
  for (const room of rooms) {
    const product = findProduct(plan, room.productId);
    const { pattern, angleRad } = getLayDirection(
      room,
      product,
      rollLayoutsByRoomId.get(room.id),
    );
    const toSurfacePoint = createSurfaceMapping(room, angleRad);
    const addRegions = (regions, finish) =>
      regions.forEach(region =>
        builder.addRegion(region, 0, finish, toSurfacePoint),
      );

    let regions = listFloorRegions(plan, room);
    if (isUnderlayerVisible) {
      const polygons = listRegionPolygons(regions);
      const reveal = [getRevealPolygon(room)];
      addRegions(
        intersectPolygons(polygons, reveal),
        getUnderlayerFinish(product),
      );
      regions = subtractPolygons(polygons, reveal);
    }
    addRegions(regions, getFloorFinish(product, pattern));
  }
  return builder.build();
}
