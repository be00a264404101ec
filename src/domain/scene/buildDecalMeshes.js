// Decals are translucent triangles just above the floor.
import { getCyclicItem } from '../geometry/polygon';
import {
  computeCrossProduct,
  computeDirection,
  computeDistance,
  computeDotProduct,
  computeOutwardNormal,
  offsetPoint,
} from '../geometry/vector';
import { createAttribute } from './createMeshBuilder';

const DECAL_HEIGHT_MM = 4;
const SHADOW_DIRECTION = { x: 0.9, y: -0.3 };
const SHADOW_WIDTH_MM = 520;
const SHADOW_WIDTH_SPREAD_MM = 260;
const SEAM_WIDTH_MM = 24;
const SEAM_DASH_MM = 130;
const SEAM_PERIOD_MM = 220;

function createDecalBuilder() {
  const positions = [];
  const strengths = [];
  const indices = [];
  return {
    /** Adds a convex polygon with a strength from 0 to 1 at each point. */
    addPolygon(points, pointStrengths) {
      const first = strengths.length;
      points.forEach(({ x, y }, index) => {
        positions.push(x, DECAL_HEIGHT_MM, y);
        strengths.push(pointStrengths[index]);
        if (index >= 2) {
          indices.push(first, first + index - 1, first + index);
        }
      });
    },
    build: () => ({
      attributes: {
        position: createAttribute(positions, 3),
        strength: createAttribute(strengths, 1),
      },
      indices: new Uint32Array(indices),
    }),
  };
}

function castShadow(point, normal) {
  const spreadMm =
    SHADOW_WIDTH_SPREAD_MM * computeDotProduct(normal, SHADOW_DIRECTION);
  return offsetPoint(point, normal, SHADOW_WIDTH_MM + spreadMm);
}

/** Returns the soft shadows around `polygons`, which are wound as regions are. */
export function buildShadowMesh(polygons) {
  const builder = createDecalBuilder();
  for (const polygon of polygons) {
    const normals = polygon.map((start, index) =>
      computeOutwardNormal(
        computeDirection(start, getCyclicItem(polygon, index + 1)),
      ),
    );
    polygon.forEach((start, index) => {
      const end = getCyclicItem(polygon, index + 1);
      const normal = normals[index];
      const nextNormal = getCyclicItem(normals, index + 1);
      const farEnd = castShadow(end, normal);
      builder.addPolygon(
        [start, end, farEnd, castShadow(start, normal)],
        [1, 1, 0, 0],
      );
      if (computeCrossProduct(normal, nextNormal) > 0) {
        const bisector = computeDirection(
          { x: -normal.x, y: -normal.y },
          nextNormal,
        );
        builder.addPolygon(
          [end, farEnd, castShadow(end, bisector), castShadow(end, nextNormal)],
          [1, 0, 0, 0],
        );
      }
    });
  }
  return builder.build();
}

/** Returns `seams`, each `{ start, end }`, as dashed lines. */
export function buildSeamMesh(seams) {
  const builder = createDecalBuilder();
  for (const { start, end } of seams) {
    const direction = computeDirection(start, end);
    const normal = computeOutwardNormal(direction);
    const lengthMm = computeDistance(start, end);
    const getCorner = (alongMm, side) =>
      offsetPoint(
        offsetPoint(start, direction, alongMm),
        normal,
        (side * SEAM_WIDTH_MM) / 2,
      );
    for (let fromMm = 0; fromMm < lengthMm; fromMm += SEAM_PERIOD_MM) {
      const toMm = Math.min(fromMm + SEAM_DASH_MM, lengthMm);
      builder.addPolygon(
        [
          getCorner(fromMm, 1),
          getCorner(toMm, 1),
          getCorner(toMm, -1),
          getCorner(fromMm, -1),
        ],
        [1, 1, 1, 1],
      );
    }
  }
  return builder.build();
}
