import { colors, floorColors, planColors } from '../../constants/theme';
import { memoizeByIdentity } from '../../utils/memoize';
import { createOffsetRectangle } from '../geometry/createOffsetRectangle';
import { computeCrossProduct, subtractVectors } from '../geometry/vector';
import { getCutoutOutline } from '../plan/cutoutGeometry';
import { getDoorGeometry } from '../plan/doorGeometry';
import { findOverlappingRoomIds } from '../plan/findOverlappingRoomIds';
import { listGuessedWallIds } from '../plan/measurementStatus';
import { isRollProduct } from '../products/isRollProduct';
import { findProduct } from '../products/productEdits';
import { getFloorTexturePath } from './floorTexture';
import { isOverviewScale } from './levelOfDetail';
import { buildArcPath, buildPolygonPath, buildPolylinePath } from './pathData';
import { createShape, mergeDrawings } from './shapes';
import {
  CENTERLINE_OFFSET_MM,
  getRoomCenterline,
  listWallCenterlines,
} from './wallCenterline';

const WALL_WIDTH_PX = 4;
const OVERVIEW_WALL_WIDTH_PX = 1.5;
const ROLL_TEXTURE_STYLES = {
  carpet: { strokeWidthPx: 1.5, dashPx: [1.5, 6] },
  vinyl: { strokeWidthPx: 0.5 },
};

function getWallWidthPx(scale) {
  return isOverviewScale(scale) ? OVERVIEW_WALL_WIDTH_PX : WALL_WIDTH_PX;
}

const getRoomPaths = memoizeByIdentity(room => {
  const guessedWallIds = listGuessedWallIds(room);
  return {
    outline: buildPolygonPath(getRoomCenterline(room)),
    guessedWalls: listWallCenterlines(room)
      .filter((_, index) => guessedWallIds.includes(room.walls[index].id))
      .map(buildPolylinePath)
      .join(''),
    cutouts: room.cutouts.map(getCutoutOutline).map(buildPolygonPath).join(''),
  };
});

/** Returns the fills and textures of `rooms`. */
export function buildFloorShapes(plan, rooms, scale) {
  const entries = rooms.map(room => ({
    room,
    product: findProduct(plan, room.productId),
  }));
  const hasTextures = !isOverviewScale(scale);
  return Object.entries(floorColors).flatMap(([type, color]) => {
    const entriesOfType = entries.filter(
      ({ product }) => (product?.type ?? 'none') === type,
    );
    const listTextures = isRoll =>
      entriesOfType
        .filter(
          ({ product }) =>
            hasTextures && product && isRollProduct(product) === isRoll,
        )
        .map(({ room, product }) => getFloorTexturePath(room, product, scale));
    return [
      createShape(
        `floor-${type}`,
        entriesOfType.map(({ room }) => getRoomPaths(room).outline),
        { fill: color.fill },
      ),
      createShape(`joints-${type}`, listTextures(false), {
        stroke: color.line,
        strokeWidthPx: 0.75,
      }),
      createShape(`texture-${type}`, listTextures(true), {
        stroke: color.line,
        ...ROLL_TEXTURE_STYLES[type],
      }),
    ];
  });
}

/** Returns the flag on those of `rooms` that overlap another room. */
export function buildOverlapShape(plan, rooms) {
  const overlappingRoomIds = findOverlappingRoomIds(plan);
  return createShape(
    'overlaps',
    rooms
      .filter(room => overlappingRoomIds.includes(room.id))
      .map(room => getRoomPaths(room).outline),
    { fill: colors.danger, opacity: 0.16 },
  );
}

/** Returns the walls and cut-outs of `rooms`. Guessed walls are dashed. */
export function buildWallShapes(rooms, scale) {
  const paths = rooms.map(getRoomPaths);
  const wallWidthPx = getWallWidthPx(scale);
  return [
    createShape(
      'cutouts',
      paths.map(({ cutouts }) => cutouts),
      { fill: planColors.grid, stroke: planColors.wall, strokeWidthPx: 1.5 },
    ),
    createShape(
      'walls',
      paths.map(({ outline }) => outline),
      { stroke: planColors.wall, strokeWidthPx: wallWidthPx },
    ),
    createShape(
      'guessed-walls',
      paths.map(({ guessedWalls }) => guessedWalls),
      {
        stroke: colors.disabled,
        strokeWidthPx: wallWidthPx + 0.5,
        dashPx: [0, 8, 6, 0],
      },
    ),
  ];
}

/** Returns the gap that a door leaves in the drawn wall, from either side. */
export function getDoorwayOutline(plan, door, scale) {
  const { start, end, outwardNormal } = getDoorGeometry(plan, door);
  const halfWallMm = (getWallWidthPx(scale) / 2 + 0.5) / scale;
  const ownLineMm = CENTERLINE_OFFSET_MM;
  const otherLineMm =
    door.adjoiningWallId === null
      ? ownLineMm
      : door.depthMm - CENTERLINE_OFFSET_MM;
  const nearMm = Math.min(ownLineMm, otherLineMm) - halfWallMm;
  const farMm = Math.max(ownLineMm, otherLineMm) + halfWallMm;
  return createOffsetRectangle({ start, end }, outwardNormal, [nearMm, farMm]);
}

export function buildSwingPath(plan, door) {
  if (door.kind !== 'door') {
    return '';
  }
  const { hingePoint, latchPoint, openPoint } = getDoorGeometry(plan, door);
  const turn = computeCrossProduct(
    subtractVectors(openPoint, hingePoint),
    subtractVectors(latchPoint, hingePoint),
  );
  return (
    buildPolylinePath([hingePoint, openPoint]) +
    buildArcPath({
      start: openPoint,
      end: latchPoint,
      radiusMm: door.widthMm,
      isClockwise: turn > 0,
    })
  );
}

export function buildDoorShapes(plan, doors, scale) {
  return [
    createShape(
      'doorways',
      doors.map(door => buildPolygonPath(getDoorwayOutline(plan, door, scale))),
      { fill: colors.card },
    ),
    createShape(
      'door-swings',
      isOverviewScale(scale)
        ? []
        : doors.map(door => buildSwingPath(plan, door)),
      { stroke: planColors.dimension, strokeWidthPx: 1 },
    ),
  ];
}

/** Returns a level's floors and walls at the lowest level of detail. */
export function buildOverviewDrawing(plan, levelId) {
  const rooms = plan.rooms.filter(room => room.levelId === levelId);
  const shapes = [
    ...buildFloorShapes(plan, rooms, 0),
    ...buildWallShapes(rooms, 0),
  ];
  return mergeDrawings([
    {
      shapes: shapes.map(shape => ({ ...shape, key: `overview-${shape.key}` })),
    },
  ]);
}
