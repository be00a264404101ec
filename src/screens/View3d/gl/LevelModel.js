import { useMemo } from 'react';
import { subtractVectors } from '../../../domain/geometry/vector';
import { buildFinishes } from '../../../domain/scene/buildFinishes';
import { buildStructure } from '../../../domain/scene/buildStructure';
import { getStandingWallMask } from '../../../domain/scene/cutaway';
import {
  EDGE_MATERIAL,
  SEAM_MATERIAL,
  SHADOW_MATERIAL,
  SOLID_MATERIAL,
  TILE_BACK_MATERIAL,
  TILE_FRONT_MATERIAL,
  TRANSPARENT_WALL_MATERIAL,
} from './materials';
import SceneMesh from './SceneMesh';

/** One level in at most eight draw calls, whatever its number of rooms. */
export default function LevelModel({ plan, level, rollPlans, switches, eye }) {
  const { areWallsTransparent, areTilesVisible, isUnderlayerVisible } =
    switches;
  const standingWallMask =
    level.rooms.length === 1 && !areWallsTransparent
      ? getStandingWallMask(level.rooms[0], subtractVectors(eye, level.offset))
      : null;
  const { walls, fixtures, edges, shadows } = useMemo(
    () => buildStructure(plan, level, standingWallMask),
    [plan, level, standingWallMask],
  );
  const { floors, seams, wallTiles } = useMemo(
    () =>
      buildFinishes(plan, level, {
        rollPlans,
        areTilesVisible,
        isUnderlayerVisible,
      }),
    [plan, level, rollPlans, areTilesVisible, isUnderlayerVisible],
  );

  return (
    <group position={[level.offset.x, 0, level.offset.y]}>
      <SceneMesh mesh={floors} material={SOLID_MATERIAL} />
      <SceneMesh mesh={fixtures} material={SOLID_MATERIAL} />
      <SceneMesh mesh={wallTiles} material={TILE_FRONT_MATERIAL} />
      <SceneMesh mesh={shadows} material={SHADOW_MATERIAL} renderOrder={1} />
      <SceneMesh mesh={seams} material={SEAM_MATERIAL} renderOrder={2} />
      <SceneMesh
        mesh={walls}
        material={
          areWallsTransparent ? TRANSPARENT_WALL_MATERIAL : SOLID_MATERIAL
        }
        renderOrder={3}
      />
      {areWallsTransparent && (
        <SceneMesh
          mesh={wallTiles}
          material={TILE_BACK_MATERIAL}
          renderOrder={4}
        />
      )}
      <SceneMesh mesh={edges} material={EDGE_MATERIAL} renderOrder={5} />
    </group>
  );
}
