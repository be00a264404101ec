import { computeBounds } from '../geometry/bounds';
import { getCyclicItem, removeRedundantVertices } from '../geometry/polygon';
import { computeDistance } from '../geometry/vector';
import { convertToPileFrame } from './pileFrame';
import { ROLL_FIT_TOLERANCE_MM } from './rollRules';

const QUARTER_TURN_RAD = Math.PI / 2;
// Clear of the multiples of 15°, so that parallel walls never wrap apart.
const MIN_AXIS_ANGLE_RAD = -0.7;
const SAME_DIRECTION_TOLERANCE_RAD = 0.05;
const MAX_SAMPLED_WALL_COUNT = 16;
const MAX_GRID_COUNT = 2;
const MAX_GRID_AREA_RATIO = 1.15;

function wrapAngle(angleRad, periodRad) {
  const turnCount = Math.floor((angleRad - MIN_AXIS_ANGLE_RAD) / periodRad);
  return angleRad - turnCount * periodRad;
}

function isNearMultiple(angleRad, periodRad) {
  const nearestRad = Math.round(angleRad / periodRad) * periodRad;
  return Math.abs(angleRad - nearestRad) < SAME_DIRECTION_TOLERANCE_RAD;
}

export function isSameDirection(firstAngleRad, secondAngleRad) {
  return isNearMultiple(firstAngleRad - secondAngleRad, 2 * Math.PI);
}

/** True for the same direction and for its opposite. */
export function isSameAxis(firstAngleRad, secondAngleRad) {
  return isNearMultiple(firstAngleRad - secondAngleRad, Math.PI);
}

/** Returns the walls, longest first, with collinear neighbors merged. */
function listWalls(room) {
  const vertices = removeRedundantVertices(room.wallVertices ?? room.vertices);
  return vertices
    .map((start, index) => {
      const end = getCyclicItem(vertices, index + 1);
      const angleRad = Math.atan2(end.y - start.y, end.x - start.x);
      return {
        lengthMm: computeDistance(start, end),
        angleRad: wrapAngle(angleRad, Math.PI),
      };
    })
    .sort((a, b) => b.lengthMm - a.lengthMm);
}

/** Returns the direction of each wall that ties for the longest. */
export function listLongestWallAngles(room) {
  const walls = listWalls(room);
  const minLengthMm = walls[0].lengthMm - ROLL_FIT_TOLERANCE_MM;
  const anglesRad = walls
    .filter(wall => wall.lengthMm >= minLengthMm)
    .map(wall => wall.angleRad);
  return [...new Set(anglesRad)].sort((a, b) => a - b);
}

function sumBoundingAreas(rooms, angleRad) {
  return rooms.reduce((areaMm2, room) => {
    const bounds = computeBounds(convertToPileFrame(room.vertices, angleRad));
    return areaMm2 + (bounds.maxX - bounds.minX) * (bounds.maxY - bounds.minY);
  }, 0);
}

/**
 * Returns the angles, modulo a quarter turn, of the grids that the rooms' walls
 * follow. The first gives the rooms their smallest bounding rectangles.
 * Yields between measurements.
 */
export function* findGridAngles(rooms) {
  const walls = [];
  for (const room of rooms) {
    walls.push(...listWalls(room).slice(0, MAX_SAMPLED_WALL_COUNT));
    yield;
  }
  const anglesRad = walls
    .sort((a, b) => b.lengthMm - a.lengthMm)
    .slice(0, MAX_SAMPLED_WALL_COUNT)
    .map(wall => wrapAngle(wall.angleRad, QUARTER_TURN_RAD));
  const grids = [];
  for (const angleRad of new Set(anglesRad)) {
    grids.push({ angleRad, areaMm2: sumBoundingAreas(rooms, angleRad) });
    yield;
  }
  grids.sort((a, b) => a.areaMm2 - b.areaMm2);
  const isFirstOfItsGrid = (grid, index) =>
    grids.findIndex(other =>
      isNearMultiple(other.angleRad - grid.angleRad, QUARTER_TURN_RAD),
    ) === index;
  return grids
    .filter(isFirstOfItsGrid)
    .filter(grid => grid.areaMm2 <= grids[0].areaMm2 * MAX_GRID_AREA_RATIO)
    .slice(0, MAX_GRID_COUNT)
    .map(grid => grid.angleRad);
}

/** Returns 0, 1, 2 or 3 for a direction that is right, down, left or up. */
export function getQuarterIndex(angleRad) {
  const wrappedRad = wrapAngle(angleRad, 2 * Math.PI);
  return Math.floor((wrappedRad - MIN_AXIS_ANGLE_RAD) / QUARTER_TURN_RAD);
}

/** Returns the rooms whose pile runs otherwise than most rooms' pile. */
export function listTurnedRooms(rooms) {
  const listOthers = ({ pileAngleRad }) =>
    rooms.filter(room => !isSameDirection(room.pileAngleRad, pileAngleRad));
  const roomsByDirection = new Map(
    rooms.map(room => [room.pileAngleRad, room]),
  );
  return [...roomsByDirection.values()]
    .map(listOthers)
    .reduce((a, b) => (b.length < a.length ? b : a), rooms);
}

/** Returns the four directions of the grid that `angleRad` lies on. */
export function listQuarterTurns(angleRad) {
  const gridAngleRad = wrapAngle(angleRad, QUARTER_TURN_RAD);
  return [0, 1, 2, 3].map(count => gridAngleRad + count * QUARTER_TURN_RAD);
}
