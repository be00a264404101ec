import { clamp } from '../../utils/clamp';
import { getCyclicItem } from '../geometry/polygon';
import {
  computeDirection,
  computeDistance,
  computeOutwardNormal,
  offsetPoint,
} from '../geometry/vector';
import {
  computeCornerAngle,
  listWallPoints,
  listWallSegments,
} from '../plan/walls';
import { findProduct } from '../products/productEdits';
import { getWallElevation } from '../wallStack/wallElevation';
import { createMeshBuilder } from './createMeshBuilder';
import { getUnderlayerFinish, getWallTileFinish } from './finishes';
import { WALL_INSET_MM } from './listWallSolids';

const TILE_INSET_MM = WALL_INSET_MM + 10;
const MAX_MITER_MM = 3 * TILE_INSET_MM;
/** The share of each wall's length where the tile is lifted off its underlayer. */
const REVEAL_RATIO = 0.4;

/** Returns how far the tile face stops short of the corner at the wall's start. */
function computeMiter(segment) {
  const miterMm = TILE_INSET_MM / Math.tan(computeCornerAngle(segment) / 2);
  return clamp(miterMm, -MAX_MITER_MM, MAX_MITER_MM);
}

/** Splits a wall at its arc points and at `breaksMm` into `{ start, end, fromMm, toMm }`. */
function listSpans(segment, breaksMm) {
  const points = listWallPoints(segment);
  const nextSegment = getCyclicItem(
    listWallSegments(segment.room),
    segment.index + 1,
  );
  let edgeEndMm = 0;
  return points.slice(1).flatMap((edgeEnd, index) => {
    const direction = computeDirection(points[index], edgeEnd);
    const origin = offsetPoint(
      points[index],
      computeOutwardNormal(direction),
      -TILE_INSET_MM,
    );
    const edgeStartMm = edgeEndMm;
    edgeEndMm += computeDistance(points[index], edgeEnd);
    const minMm = index === 0 ? computeMiter(segment) : edgeStartMm;
    const maxMm =
      edgeEndMm - (index === points.length - 2 ? computeMiter(nextSegment) : 0);
    const stopsMm = [
      minMm,
      ...breaksMm.filter(breakMm => breakMm > minMm && breakMm < maxMm),
      maxMm,
    ];
    const getPoint = alongMm =>
      offsetPoint(origin, direction, alongMm - edgeStartMm);
    return stopsMm.slice(1).map((toMm, stopIndex) => {
      const fromMm = stopsMm[stopIndex];
      return { start: getPoint(fromMm), end: getPoint(toMm), fromMm, toMm };
    });
  });
}

function addWall(
  builder,
  plan,
  segment,
  { areTilesVisible, isUnderlayerVisible },
) {
  const { lengthMm, openings, bands } = getWallElevation(plan, segment);
  const revealEndMm = areTilesVisible ? lengthMm * REVEAL_RATIO : Infinity;
  const breaksMm = [
    revealEndMm,
    ...openings.flatMap(({ startMm, endMm }) => [startMm, endMm]),
  ];
  const spans = listSpans(
    segment,
    breaksMm.sort((first, second) => first - second),
  );

  for (const band of bands) {
    const product = findProduct(plan, band.productId);
    const tileFinish = areTilesVisible ? getWallTileFinish(product) : null;
    const revealFinish =
      isUnderlayerVisible && product.underlayer
        ? getUnderlayerFinish(product)
        : tileFinish;
    for (const { start, end, fromMm, toMm } of spans) {
      const middleMm = (fromMm + toMm) / 2;
      const opening = openings.find(
        ({ startMm, endMm }) => startMm < middleMm && middleMm < endMm,
      );
      const bottomMm = Math.max(band.bottomMm, opening?.heightMm ?? 0);
      const finish = middleMm < revealEndMm ? revealFinish : tileFinish;
      if (finish && bottomMm < band.topMm) {
        builder.addPanel(
          {
            start,
            end,
            bottomMm,
            topMm: band.topMm,
            startAlongMm: fromMm,
            baseMm: band.bottomMm,
          },
          finish,
        );
      }
    }
  }
}

export function listTiledSegments(rooms) {
  return rooms
    .flatMap(listWallSegments)
    .filter(({ wall }) => wall.wallStack.length > 0);
}

/** Returns the wall stacks' faces. Their fronts look into the room. */
export function buildWallTileMesh(plan, rooms, options) {
  const builder = createMeshBuilder();
  listTiledSegments(rooms).forEach(segment =>
    addWall(builder, plan, segment, options),
  );
  return builder.build();
}
