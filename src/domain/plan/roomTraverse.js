// Converts between a room and the traverse of its walls.
import { listTraversePoints } from '../geometry/traverse';
import { computeDistance, subtractVectors } from '../geometry/vector';
import { formatLength } from '../units/formatLength';
import { listWallSegments } from './walls';

const COORDINATE_STEPS_PER_MM = 1e7;
const SAME_GAP_TOLERANCE_MM = 0.5;

export function isUnmeasuredLeg({ wall }) {
  return wall.source === null;
}

/**
 * Returns `{ wall, direction, lengthMm }` legs clockwise from `firstIndex`.
 * A measured wall has its entered length, so the legs need not close.
 */
export function listRoomLegs(room, firstIndex) {
  const legs = listWallSegments(room).map(({ wall, direction, chordMm }) => ({
    wall,
    direction,
    lengthMm: wall.source === null ? chordMm : wall.lengthMm,
  }));
  return [...legs.slice(firstIndex), ...legs.slice(0, firstIndex)];
}

function roundCoordinate(valueMm) {
  const stepCount = Math.round(valueMm * COORDINATE_STEPS_PER_MM);
  // Adding 0 turns -0, which JSON cannot store, into 0.
  return stepCount / COORDINATE_STEPS_PER_MM + 0;
}

/** Removes floating-point noise, which rounding areas up would magnify. */
export function roundPoint({ x, y }) {
  return { x: roundCoordinate(x), y: roundCoordinate(y) };
}

function findTopLeftIndex(vertices) {
  const sums = vertices.map(({ x, y }) => x + y);
  return sums.indexOf(Math.min(...sums));
}

/**
 * Returns the room redrawn from closed `legs`. Its top left corner stays put,
 * because new rooms are placed with free space to the right and below.
 */
export function applyLegs(room, legs, closingGapMm = 0) {
  const firstIndex = legs.findIndex(leg => leg.wall.id === room.walls[0].id);
  const ordered = [...legs.slice(firstIndex), ...legs.slice(0, firstIndex)];
  const anchorIndex = findTopLeftIndex(room.vertices);
  const origin = subtractVectors(
    room.vertices[anchorIndex],
    listTraversePoints(ordered)[anchorIndex],
  );
  const vertices = listTraversePoints(ordered, origin)
    .slice(0, -1)
    .map(roundPoint);
  const walls = ordered.map(({ wall }, index) => {
    const end = vertices[(index + 1) % vertices.length];
    return wall.source === null
      ? { ...wall, lengthMm: computeDistance(vertices[index], end) }
      : wall;
  });
  const isSameGap =
    Math.abs(closingGapMm - room.closingGapMm) < SAME_GAP_TOLERANCE_MM;
  return {
    ...room,
    vertices,
    walls,
    closingGapMm,
    isGapAccepted: room.isGapAccepted && isSameGap,
  };
}

/** Returns `{ notice }` that gives a spread gap, or `{}` if it is negligible. */
export function describeSpreadGap(gapMm, units) {
  const gapText = formatLength(gapMm, units);
  return gapText === formatLength(0, units)
    ? {}
    : { notice: `Closed a gap of ${gapText} by spreading it over the walls` };
}
