import { MAX_WALL_COUNT, MAX_WALL_LENGTH_MM } from '../../constants/limits';
import { validatePolygon } from '../geometry/validatePolygon';
import { getRoomOutline } from '../plan/roomGeometry';

// Far outside what the editor and the forms accept, so no real plan is refused.
const MAX_COORDINATE_MM = 100 * MAX_WALL_LENGTH_MM;
const MAX_SIZE_MM = 5 * MAX_WALL_LENGTH_MM;
const MIN_ROLL_WIDTH_MM = 10;
const MAX_OPEN_SIDE_COUNT = 2;

function getMaxMagnitude(key) {
  if (key === 'x' || key === 'y') {
    return MAX_COORDINATE_MM;
  }
  return key.endsWith('Mm') ? MAX_SIZE_MM : Infinity;
}

function hasBoundedDimensions(value) {
  return Object.entries(value).every(([key, child]) => {
    if (typeof child === 'number') {
      return Math.abs(child) <= getMaxMagnitude(key);
    }
    return (
      typeof child !== 'object' || child === null || hasBoundedDimensions(child)
    );
  });
}

const listWalls = plan => plan.rooms.flatMap(room => room.walls);
const collectIds = items => new Set(items.map(item => item.id));

/** A size beyond these would make drawing or cut planning run without end. */
function hasPossibleSizes(plan) {
  return (
    listWalls(plan).length <= MAX_WALL_COUNT &&
    plan.stairs.every(flight => flight.openSideCount <= MAX_OPEN_SIDE_COUNT) &&
    plan.products.every(
      ({ rollWidthMm }) =>
        rollWidthMm === null || rollWidthMm >= MIN_ROLL_WIDTH_MM,
    ) &&
    hasBoundedDimensions(plan)
  );
}

function hasResolvedReferences(plan) {
  const walls = listWalls(plan);
  const wallIds = collectIds(walls);
  const levelIds = collectIds(plan.levels);
  const productIds = collectIds(plan.products);
  const floors = [...plan.rooms, ...plan.stairs];
  const bands = walls.flatMap(wall => wall.wallStack);
  return (
    [walls, floors, plan.doors, plan.levels, plan.products].every(
      items => collectIds(items).size === items.length,
    ) &&
    plan.doors.every(door => wallIds.has(door.wallId)) &&
    floors.every(floor => levelIds.has(floor.levelId)) &&
    [...floors, ...bands].every(
      ({ productId }) => productId === null || productIds.has(productId),
    )
  );
}

/**
 * Checks what the editor guarantees and the field schemas cannot. Returns
 * 'impossibleSize', 'brokenReference', 'wallsCross' or null.
 */
export function findPlanDefect(plan) {
  if (!hasPossibleSizes(plan)) {
    return 'impossibleSize';
  }
  if (!hasResolvedReferences(plan)) {
    return 'brokenReference';
  }
  return plan.rooms.some(room => validatePolygon(getRoomOutline(room)))
    ? 'wallsCross'
    : null;
}
