import { MAX_WALL_BAND_COUNT } from '../../constants/limits';
import { createId } from '../../utils/createId';
import { replaceById, upsertById } from '../../utils/replaceById';
import { findWall } from '../plan/walls';
import { addProductToPlan } from '../products/productEdits';
import { DISPLAY_ROUNDING_MM } from '../units/conversions';
import { computeStackHeight } from './wallElevation';

function replaceWallStacks(plan, room, getWallStack) {
  const walls = room.walls.map(wall => {
    const wallStack = getWallStack(wall);
    return wallStack === wall.wallStack ? wall : { ...wall, wallStack };
  });
  const rooms = replaceById(plan.rooms, { ...room, walls });
  return { plan: { ...plan, rooms } };
}

function setWallStack(plan, { room, wall }, wallStack) {
  return replaceWallStacks(plan, room, item =>
    item === wall ? wallStack : item.wallStack,
  );
}

/** Returns the height left for band `bandId`, or for a new band if it is null. */
export function computeAvailableHeight({ room, wall }, bandId = null) {
  const otherBands = wall.wallStack.filter(band => band.id !== bandId);
  const availableMm = room.wallHeightMm - computeStackHeight(otherBands);
  return availableMm > DISPLAY_ROUNDING_MM ? availableMm : 0;
}

/** Returns whether the ceiling was lowered below the top of the stack. */
export function isStackTooTall({ room, wall }) {
  return (
    computeStackHeight(wall.wallStack) > room.wallHeightMm + DISPLAY_ROUNDING_MM
  );
}

/** Returns the refusal to add another band to the wall, or null. */
export function checkNewBand(segment) {
  if (segment.wall.wallStack.length >= MAX_WALL_BAND_COUNT) {
    return {
      errorCode: 'tooManyBands',
      message: `A wall can have up to ${MAX_WALL_BAND_COUNT} bands.`,
    };
  }
  return computeAvailableHeight(segment) === 0
    ? {
        errorCode: 'wallFull',
        message:
          'This wall is tiled to the ceiling. Shorten a band to make room.',
      }
    : null;
}

/** Changes band `bandId`, or adds it on top of the stack if the wall lacks it. */
export function saveBand(
  plan,
  { wallId, bandId = createId(), product, heightMm },
) {
  const segment = findWall(plan, wallId);
  const { wallStack } = segment.wall;
  const isNew = wallStack.every(band => band.id !== bandId);
  const availableMm = computeAvailableHeight(segment, bandId);
  const newBandRefusal = isNew && checkNewBand(segment);
  if (newBandRefusal) {
    return newBandRefusal;
  }
  if (product.type !== 'tile') {
    return { errorCode: 'notTile', message: 'Only tile can go on a wall.' };
  }
  if (!(heightMm > 0)) {
    return { errorCode: 'noHeight', message: 'A band needs a height.' };
  }
  if (availableMm === 0 || heightMm > availableMm + DISPLAY_ROUNDING_MM) {
    return {
      errorCode: 'tallerThanWall',
      message: 'The bands would be taller than the wall.',
    };
  }
  const band = {
    id: bandId,
    productId: product.id,
    heightMm: Math.min(heightMm, availableMm),
  };
  return setWallStack(
    addProductToPlan(plan, product).plan,
    segment,
    upsertById(wallStack, band),
  );
}

export function removeBand(plan, { wallId, bandId }) {
  const segment = findWall(plan, wallId);
  const wallStack = segment.wall.wallStack.filter(band => band.id !== bandId);
  return setWallStack(plan, segment, wallStack);
}

/** Swaps a band with the one above it (`offset` 1) or below it (-1). */
export function moveBand(plan, { wallId, bandId, offset }) {
  const segment = findWall(plan, wallId);
  const bands = [...segment.wall.wallStack];
  const index = bands.findIndex(band => band.id === bandId);
  if (!bands[index + offset]) {
    return { plan };
  }
  [bands[index], bands[index + offset]] = [bands[index + offset], bands[index]];
  return setWallStack(plan, segment, bands);
}

/** Returns whether every wall of the room has the same bands as this wall. */
export function isStackOnAllWalls({ room, wall: { wallStack } }) {
  return room.walls.every(
    wall =>
      wall.wallStack.length === wallStack.length &&
      wall.wallStack.every(
        ({ productId, heightMm }, index) =>
          productId === wallStack[index].productId &&
          heightMm === wallStack[index].heightMm,
      ),
  );
}

/** Replaces the bands of the room's other walls with copies of this wall's. */
export function applyStackToRoom(plan, { wallId }) {
  const { room, wall } = findWall(plan, wallId);
  return replaceWallStacks(plan, room, item =>
    item === wall
      ? wall.wallStack
      : wall.wallStack.map(band => ({ ...band, id: createId() })),
  );
}
