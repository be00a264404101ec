import { MAX_WALL_COUNT, MAX_WALL_LENGTH_MM } from '../../constants/limits';

// Far outside what the editor and the forms accept, so no real plan is refused.
const MAX_DIMENSION_MM = 100 * MAX_WALL_LENGTH_MM;
const MIN_ROLL_WIDTH_MM = 10;
const MAX_OPEN_SIDE_COUNT = 2;

function hasBoundedDimensions(value) {
  return Object.entries(value).every(([key, child]) => {
    if (typeof child === 'number') {
      return !/^[xy]$|Mm$/.test(key) || Math.abs(child) <= MAX_DIMENSION_MM;
    }
    return (
      typeof child !== 'object' || child === null || hasBoundedDimensions(child)
    );
  });
}

/**
 * Checks what the field schemas cannot and the editor guarantees: references
 * resolve, and no size would make drawing or cut planning run without end.
 */
export function isPlanConsistent(plan) {
  const { levels, rooms, doors, stairs, products } = plan;
  const levelIds = new Set(levels.map(level => level.id));
  const walls = rooms.flatMap(room => room.walls);
  const wallIds = new Set(walls.map(wall => wall.id));
  return (
    walls.length <= MAX_WALL_COUNT &&
    wallIds.size === walls.length &&
    doors.every(door => wallIds.has(door.wallId)) &&
    [...rooms, ...stairs].every(item => levelIds.has(item.levelId)) &&
    stairs.every(flight => flight.openSideCount <= MAX_OPEN_SIDE_COUNT) &&
    products.every(
      ({ rollWidthMm }) =>
        rollWidthMm === null || rollWidthMm >= MIN_ROLL_WIDTH_MM,
    ) &&
    hasBoundedDimensions(plan)
  );
}
