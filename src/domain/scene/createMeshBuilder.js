// Scene coordinates are millimeters: x is the plan's x, y is the height and z is
// the plan's y. A mesh is `{ attributes, indices }`, where each attribute is
// `{ array, itemSize }`.
import earcut from 'earcut';
import { computeDistance } from '../geometry/vector';

export const createAttribute = (values, itemSize) => ({
  array: new Float32Array(values),
  itemSize,
});

const getPlanPoint = point => point;

/** Collects the triangles of one mesh for the surface shader. */
export function createMeshBuilder() {
  const positions = [];
  const surfacePoints = [];
  const colors = [];
  const patterns = [];
  const indices = [];

  function addVertex(point, heightMm, alongMm, acrossMm, { color, pattern }) {
    positions.push(point.x, heightMm, point.y);
    surfacePoints.push(alongMm, acrossMm);
    colors.push(color[0], color[1], color[2]);
    patterns.push(pattern[0], pattern[1], pattern[2], pattern[3]);
  }

  /** Adds a horizontal region. `toSurfacePoint` maps the plan to the pattern's frame. */
  function addRegion(
    { outline, holes = [] },
    heightMm,
    finish,
    toSurfacePoint = getPlanPoint,
  ) {
    const firstIndex = positions.length / 3;
    const coordinates = [];
    const ringStarts = [];
    for (const ring of [outline, ...holes]) {
      ringStarts.push(coordinates.length / 2);
      for (const point of ring) {
        const { x, y } = toSurfacePoint(point);
        coordinates.push(point.x, point.y);
        addVertex(point, heightMm, x, y, finish);
      }
    }
    for (const index of earcut(coordinates, ringStarts.slice(1))) {
      indices.push(firstIndex + index);
    }
  }

  /**
   * Adds a vertical rectangle whose front shows `start` on the left. The pattern
   * has its origin `startAlongMm` before `start`, at the height `baseMm`.
   */
  function addPanel(
    { start, end, bottomMm, topMm, startAlongMm = 0, baseMm = 0 },
    finish,
  ) {
    const first = positions.length / 3;
    const endAlongMm = startAlongMm + computeDistance(start, end);
    addVertex(start, bottomMm, startAlongMm, bottomMm - baseMm, finish);
    addVertex(end, bottomMm, endAlongMm, bottomMm - baseMm, finish);
    addVertex(end, topMm, endAlongMm, topMm - baseMm, finish);
    addVertex(start, topMm, startAlongMm, topMm - baseMm, finish);
    indices.push(first, first + 1, first + 2, first, first + 2, first + 3);
  }

  /** Adds a region extruded from `bottomMm` to `topMm`, without its underside. */
  function addPrism(region, { bottomMm = 0, topMm, sideFinish, topFinish }) {
    for (const ring of [region.outline, ...(region.holes ?? [])]) {
      ring.forEach((start, index) =>
        addPanel(
          { start, end: ring[(index + 1) % ring.length], bottomMm, topMm },
          sideFinish,
        ),
      );
    }
    addRegion(region, topMm, topFinish);
  }

  const build = () => ({
    attributes: {
      position: createAttribute(positions, 3),
      surfacePoint: createAttribute(surfacePoints, 2),
      baseColor: createAttribute(colors, 3),
      pattern: createAttribute(patterns, 4),
    },
    indices: new Uint32Array(indices),
  });

  return { addRegion, addPanel, addPrism, build };
}
