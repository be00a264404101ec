import { MM_PER_INCH } from '../../src/domain/units/conversions';
import { createId } from '../../src/utils/createId';

export const WALL_THICKNESS_MM = 4.5 * MM_PER_INCH;

/** `fields` needs `wallId` and `offsetMm`. */
export function createSampleDoor(fields) {
  return {
    id: createId(),
    kind: 'door',
    adjoiningWallId: null,
    widthMm: 32 * MM_PER_INCH,
    heightMm: 80 * MM_PER_INCH,
    depthMm: WALL_THICKNESS_MM,
    hinge: 'start',
    swing: 'in',
    ...fields,
  };
}

/** Returns `room` with a field, an accent and a top band on every wall. */
export function addWallTile(room, { wallTile, accentTile }) {
  const createBand = (product, heightInches) => ({
    id: createId(),
    productId: product.id,
    heightMm: heightInches * MM_PER_INCH,
  });
  const walls = room.walls.map(wall => ({
    ...wall,
    wallStack: [
      createBand(wallTile, 48),
      createBand(accentTile, 8),
      createBand(wallTile, 16),
    ],
  }));
  return { ...room, walls };
}

/** Returns a rectangle's corners as `[x, y]`, clockwise from the top left. */
export function listRectangleCorners(left, top, right, bottom) {
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ];
}
