import { createId } from '../../utils/createId';
import { computeSignedArea, getCyclicItem } from '../geometry/polygon';
import { computeDistance } from '../geometry/vector';

export const DEFAULT_WALL_HEIGHT_MM = { metric: 2400, imperial: 2438.4 };

export function createWall({ lengthMm, source = null, wallStack = [] }) {
  return {
    id: createId(),
    lengthMm,
    source,
    arcRiseMm: 0,
    wallStack: wallStack.map(band => ({ ...band, id: createId() })),
  };
}

/** Returns the same outline traversed backwards from the same first vertex. */
export function reverseOutline({ vertices, walls }) {
  return {
    vertices: vertices.map((_, index) => getCyclicItem(vertices, -index)),
    walls: [...walls].reverse(),
  };
}

/**
 * Creates a room from vertices of either winding. `source` marks every wall as
 * measured; `walls` supplies them instead, wall i running from vertex i.
 */
export function createRoom({
  name,
  levelId,
  vertices,
  source = null,
  walls = vertices.map((vertex, index) =>
    createWall({
      lengthMm: computeDistance(vertex, getCyclicItem(vertices, index + 1)),
      source,
    }),
  ),
  wallHeightMm = DEFAULT_WALL_HEIGHT_MM.metric,
}) {
  const outline = { vertices: vertices.map(({ x, y }) => ({ x, y })), walls };
  return {
    id: createId(),
    levelId,
    name,
    note: null,
    ...(computeSignedArea(vertices) < 0 ? reverseOutline(outline) : outline),
    wallHeightMm,
    productId: null,
    wastePct: null,
    closingGapMm: 0,
    isGapAccepted: false,
    cutouts: [],
    layout: null,
    rollOptions: null,
  };
}
