// Every function takes `toleranceMm` and `gridMm` (null with the grid off), and
// returns the snapped value with `guides: [{ start, end }]` to draw.
import { computeBounds, doBoundsOverlap } from '../geometry/bounds';
import { getCyclicItem } from '../geometry/polygon';
import { projectOntoLine, snapToLines } from '../geometry/snapToLines';
import {
  addVectors,
  computeCrossProduct,
  computeDirection,
  computeDotProduct,
  computeOutwardNormal,
  offsetPoint,
  subtractVectors,
} from '../geometry/vector';
import { getStairsFootprint } from '../stairs/getStairsFootprint';
import { findStairs } from '../stairs/stairsEdits';
import { projectOntoWall } from './doorGeometry';
import { getRoomBounds } from './roomGeometry';
import { findRoom, findWall, listWallSegments } from './walls';
import { getWallThickness } from './wallThickness';

const NEIGHBOR_RANGE_MM = 2000;
const PARALLEL_SINE = 0.01;
const X_AXIS = { x: 1, y: 0 };
const Y_AXIS = { x: 0, y: 1 };

function listNearbyWalls(plan, { levelId, excludedRoomId }, points) {
  const bounds = computeBounds(points);
  return plan.rooms
    .filter(
      room =>
        room.levelId === levelId &&
        room.id !== excludedRoomId &&
        doBoundsOverlap(getRoomBounds(room), bounds, NEIGHBOR_RANGE_MM),
    )
    .flatMap(listWallSegments)
    .filter(({ wall }) => wall.arcRiseMm === 0);
}

function getOuterFace(plan, { start, end, direction, outwardNormal }) {
  const thicknessMm = getWallThickness(plan);
  return {
    start: offsetPoint(start, outwardNormal, thicknessMm),
    end: offsetPoint(end, outwardNormal, thicknessMm),
    direction,
  };
}

/** Returns the line through `start` along `direction`, and the one across. */
function listCrossLines(start, direction = X_AXIS) {
  return [direction, computeOutwardNormal(direction)].map(axis => ({
    start,
    end: start,
    direction: axis,
  }));
}

function listGridLines(point, gridMm) {
  if (!gridMm) {
    return [];
  }
  const start = {
    x: Math.round(point.x / gridMm) * gridMm,
    y: Math.round(point.y / gridMm) * gridMm,
  };
  return [X_AXIS, Y_AXIS].map(direction => ({ start, direction }));
}

/** Returns the part of `line` that spans its own ends and `points`. */
function createGuide(line, points) {
  const sorted = [line.start, line.end, ...points]
    .map(point => projectOntoLine(point, line))
    .sort((a, b) => projectOntoWall(a, line) - projectOntoWall(b, line));
  return { start: sorted[0], end: sorted[sorted.length - 1] };
}

/**
 * Near a corner both walls qualify, so the larger overshoot decides: the point
 * is beside the wall that it lies further outside of than past the end of.
 */
function isBesideWall(point, wall) {
  const alongMm = projectOntoWall(point, wall);
  const pastEndMm = Math.max(0, -alongMm, alongMm - wall.chordMm);
  const outsideMm = computeDotProduct(
    subtractVectors(point, wall.start),
    wall.outwardNormal,
  );
  return pastEndMm === 0 || outsideMm > pastEndMm;
}

function snapPoint(plan, { point, toleranceMm, gridMm, ...scope }, ownLines) {
  const walls = listNearbyWalls(plan, scope, [point]);
  // A point beside a room meets the outer face of its wall. A point past the
  // end of that wall continues the inside face.
  const wallLines = walls.map(wall =>
    isBesideWall(point, wall) ? getOuterFace(plan, wall) : wall,
  );
  const snapped = snapToLines(
    point,
    [ownLines, wallLines, listGridLines(point, gridMm)],
    toleranceMm,
  );
  return {
    point: snapped.point,
    guides: snapped.lines
      .filter(line => line.end)
      .map(line => createGuide(line, [snapped.point])),
  };
}

/** Snaps the next tapped corner of a polygon that has `points` so far. */
export function snapDrawnPoint(plan, { points, ...options }) {
  const ownLines = points.flatMap(point => listCrossLines(point));
  if (points.length >= 2) {
    const [previous, last] = points.slice(-2);
    ownLines.push(...listCrossLines(last, computeDirection(previous, last)));
  }
  return snapPoint(plan, options, ownLines);
}

/** Snaps a dragged corner, first to right angles with its two neighbors. */
export function snapCorner(plan, { roomId, vertexIndex, ...options }) {
  const room = findRoom(plan, roomId);
  const before = getCyclicItem(listWallSegments(room), vertexIndex - 2);
  const after = getCyclicItem(listWallSegments(room), vertexIndex + 1);
  return snapPoint(
    plan,
    { ...options, levelId: room.levelId, excludedRoomId: roomId },
    [
      ...listCrossLines(before.end),
      ...listCrossLines(after.start),
      ...listCrossLines(before.end, before.direction),
      ...listCrossLines(after.start, after.direction),
    ],
  );
}

/**
 * Snaps the translation of clockwise `edges`. An edge that faces a wall stops a
 * wall's thickness from it, and one that runs the same way lines up with it.
 */
function snapEdges(plan, edges, walls, { offset, toleranceMm, gridMm }) {
  const facingLines = [];
  const alignedLines = [];
  // Each line holds the offsets that put one edge on one target.
  for (const edge of edges) {
    for (const wall of walls) {
      const sine = computeCrossProduct(edge.direction, wall.direction);
      if (Math.abs(sine) < PARALLEL_SINE) {
        const isFacing = computeDotProduct(edge.direction, wall.direction) < 0;
        const target = isFacing ? getOuterFace(plan, wall) : wall;
        const start = subtractVectors(target.start, edge.start);
        const line = { start, direction: wall.direction, edge, target };
        const isAdjacent =
          projectOntoWall(addVectors(edge.start, offset), wall) > 0 &&
          projectOntoWall(addVectors(edge.end, offset), wall) < wall.chordMm;
        if (!isFacing) {
          alignedLines.push(line);
        } else if (isAdjacent) {
          facingLines.push(line);
        }
      }
    }
  }
  const anchor = edges[0].start;
  const gridLines = listGridLines(addVectors(anchor, offset), gridMm).map(
    line => ({ ...line, start: subtractVectors(line.start, anchor) }),
  );
  const { point, lines } = snapToLines(
    offset,
    [facingLines, alignedLines, gridLines],
    toleranceMm,
  );
  const guides = lines
    .filter(line => line.target)
    .map(({ edge, target }) =>
      createGuide(target, [
        addVectors(edge.start, point),
        addVectors(edge.end, point),
      ]),
    );
  return { offset: point, guides };
}

function listWallsNearEdges(plan, scope, edges, offset) {
  const points = edges.flatMap(({ start, end }) => [start, end]);
  return listNearbyWalls(
    plan,
    scope,
    points.map(point => addVectors(point, offset)),
  );
}

export function snapRoom(plan, { roomId, ...options }) {
  const room = findRoom(plan, roomId);
  const edges = listWallSegments(room);
  const scope = { levelId: room.levelId, excludedRoomId: roomId };
  const walls = listWallsNearEdges(plan, scope, edges, options.offset);
  return snapEdges(plan, edges, walls, options);
}

export function snapStairs(plan, { stairsId, ...options }) {
  const stairs = findStairs(plan, stairsId);
  const footprint = getStairsFootprint(stairs);
  const edges = footprint.map((start, index) => {
    const end = getCyclicItem(footprint, index + 1);
    return { start, end, direction: computeDirection(start, end) };
  });
  const scope = { levelId: stairs.levelId };
  const walls = listWallsNearEdges(plan, scope, edges, options.offset);
  return snapEdges(plan, edges, walls, options);
}

/** Snaps a dragged wall, to its own room's other walls too. */
export function snapWall(plan, { wallId, ...options }) {
  const segment = findWall(plan, wallId);
  const { room, direction } = segment;
  const scope = { levelId: room.levelId, excludedRoomId: room.id };
  const ownWalls = listWallSegments(room).filter(
    other =>
      other !== segment && computeDotProduct(other.direction, direction) > 0,
  );
  const walls = listWallsNearEdges(plan, scope, [segment], options.offset);
  return snapEdges(plan, [segment], [...ownWalls, ...walls], options);
}
