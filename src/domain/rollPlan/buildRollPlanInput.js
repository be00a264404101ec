import { EndType, inflatePathsD, JoinType } from 'clipper2-ts';
import { computePolygonArea } from '../geometry/polygon';
import { listRoomDoorways } from '../plan/doorGeometry';
import { getMeasuredShortfallMm } from '../plan/measurementStatus';
import { getRoomCutOutline } from '../plan/roomGeometry';
import { getProductRollOptions, getRoomRollOptions } from './rollOptions';

const MITER_LIMIT = 4;
const DECIMAL_PLACE_COUNT = 3;

/** Returns `outline` with each of its spans `shortfallMm` longer. */
function addShortfall(outline, shortfallMm) {
  if (shortfallMm === 0) {
    return outline;
  }
  const paths = inflatePathsD(
    [outline],
    shortfallMm / 2,
    JoinType.Miter,
    EndType.Polygon,
    MITER_LIMIT,
    DECIMAL_PLACE_COUNT,
  );
  // Any smaller path is a hole where the offset closed a narrow gap.
  return paths
    .sort((a, b) => computePolygonArea(b) - computePolygonArea(a))[0]
    .map(({ x, y }) => ({ x, y }));
}

const roomInputsByOutline = new WeakMap();

/** The result keeps its identity while the room and its doors are unchanged. */
function getRoomInput(plan, room) {
  const outline = getRoomCutOutline(plan, room);
  if (!roomInputsByOutline.has(outline)) {
    roomInputsByOutline.set(outline, {
      id: room.id,
      vertices: addShortfall(outline, getMeasuredShortfallMm(room)),
      outline,
      wallVertices: room.vertices,
      doorways: listRoomDoorways(plan, room).map(({ start, end }) => ({
        start,
        end,
      })),
      ...getRoomRollOptions(room),
    });
  }
  return roomInputsByOutline.get(outline);
}

/** Returns the `planRollCuts` input for the rooms and stairs of a product. */
export function buildRollPlanInput(plan, product) {
  const { rollWidthMm, repeatMm, repeatWidthMm, patternMatch } = product;
  const usesProduct = record => record.productId === product.id;
  return {
    rooms: plan.rooms.filter(usesProduct).map(room => getRoomInput(plan, room)),
    stairs: plan.stairs.filter(usesProduct),
    product: { rollWidthMm, repeatMm, repeatWidthMm, patternMatch },
    ...getProductRollOptions(product),
  };
}
