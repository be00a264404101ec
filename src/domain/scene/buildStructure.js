import { sceneColors } from '../../constants/theme';
import { getCyclicItem } from '../geometry/polygon';
import { computeDirection, computeDotProduct } from '../geometry/vector';
import { getCutoutOutline } from '../plan/cutoutGeometry';
import { getStairsFootprint } from '../stairs/getStairsFootprint';
import { buildShadowMesh } from './buildDecalMeshes';
import { createAttribute, createMeshBuilder } from './createMeshBuilder';
import { MATERIALS, createFinish } from './finishes';
import { listFixtureBlocks } from './listFixtureBlocks';
import { listWallSolids } from './listWallSolids';
import { listRegionPolygons } from './regions';

// A gentler turn is part of a curve and gets no edge line.
const MAX_CORNER_COSINE = Math.cos(Math.PI / 8);
const WALL_FINISHES = {
  sideFinish: createFinish(sceneColors.wall, MATERIALS.wall),
  topFinish: createFinish(sceneColors.wallSection),
};
const FOOTPRINT_FINISH = createFinish(sceneColors.wallFootprint);

function buildWallMesh(solids) {
  const builder = createMeshBuilder();
  for (const { heightMm: topMm, piers, lintels } of solids) {
    piers.forEach(region =>
      builder.addPrism(region, { ...WALL_FINISHES, topMm }),
    );
    lintels.forEach(({ region, bottomMm }) =>
      builder.addPrism(region, { ...WALL_FINISHES, bottomMm, topMm }),
    );
  }
  return builder.build();
}

function buildFixtureMesh(blocks, piers) {
  const builder = createMeshBuilder();
  blocks.forEach(block => builder.addPrism(block, block));
  piers.forEach(region => builder.addRegion(region, 0, FOOTPRINT_FINISH));
  return builder.build();
}

/** Returns line segments along the top and the corners of each wall and doorway. */
function buildEdgeLines(solids) {
  const positions = [];
  function addEdges(regions, topMm) {
    for (const polygon of listRegionPolygons(regions)) {
      polygon.forEach((point, index) => {
        const next = getCyclicItem(polygon, index + 1);
        positions.push(point.x, topMm, point.y, next.x, topMm, next.y);
        const incoming = computeDirection(
          getCyclicItem(polygon, index - 1),
          point,
        );
        if (
          computeDotProduct(incoming, computeDirection(point, next)) <
          MAX_CORNER_COSINE
        ) {
          positions.push(point.x, 0, point.y, point.x, topMm, point.y);
        }
      });
    }
  }
  for (const { heightMm, footprint, lintels } of solids) {
    addEdges(footprint, heightMm);
    lintels.forEach(({ region, bottomMm }) => addEdges([region], bottomMm));
  }
  return { attributes: { position: createAttribute(positions, 3) } };
}

/** Returns a level's `{ walls, fixtures, edges, shadows }` meshes. */
export function buildStructure(plan, { rooms, stairs }, standingWallMask) {
  const solids = listWallSolids(plan, rooms, standingWallMask);
  const piers = solids.flatMap(solid => solid.piers);
  return {
    walls: buildWallMesh(solids),
    fixtures: buildFixtureMesh(
      listFixtureBlocks(plan, { rooms, stairs }),
      piers,
    ),
    edges: buildEdgeLines(solids),
    shadows: buildShadowMesh([
      ...listRegionPolygons(piers),
      ...rooms.flatMap(room => room.cutouts.map(getCutoutOutline)),
      ...stairs.map(getStairsFootprint),
    ]),
  };
}
