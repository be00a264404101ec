import { useMemo } from 'react';
import { buildGridShape } from '../../../domain/drawing/buildGridShape';
import { buildPlanDrawing } from '../../../domain/drawing/buildPlanDrawing';
import {
  buildGuideMarks,
  buildSelectionMarks,
} from '../../../domain/drawing/editingMarks';
import { buildOutlineMarks } from '../../../domain/drawing/outlineMarks';
import { mergeDrawings } from '../../../domain/drawing/shapes';
import { resolveSelection } from '../../../domain/editing/resolveSelection';

const FOCUSING_KINDS = ['wall', 'corner'];

/** Returns all that the canvas shows within `bounds`, or the `preview` of a drag. */
export function useCanvasDrawing({
  scene,
  preview,
  rollPlansByProductId,
  bounds,
}) {
  const { levelId, units, gridMm, outline } = scene;
  const { scale } = scene.viewport;
  const plan = preview?.plan ?? scene.project.plan;
  const selectedItem = preview?.target ?? scene.selection;
  const guides = preview?.guides;
  // Seams belong to the saved plan, so they would lag behind a drag.
  const areSeamsVisible = scene.areSeamsVisible && !preview;

  return useMemo(() => {
    const selection = resolveSelection(plan, selectedItem);
    const grid = gridMm && buildGridShape({ bounds, spacingMm: gridMm, scale });
    return mergeDrawings([
      { shapes: grid ? [grid] : [] },
      buildPlanDrawing(plan, {
        levelId,
        scale,
        units,
        rollPlansByProductId,
        areSeamsVisible,
        areDimensionsVisible: outline === null,
        visibleBounds: bounds,
        focusedRoomId: FOCUSING_KINDS.includes(selection?.kind)
          ? selection.roomId
          : null,
        selectedWallId: selection?.segment?.wall.id ?? null,
      }),
      buildGuideMarks(guides ?? [], selection?.room, scale),
      buildSelectionMarks(plan, selection, scale),
      outline ? buildOutlineMarks(outline, { scale, units }) : {},
    ]);
  }, [
    areSeamsVisible,
    bounds,
    gridMm,
    guides,
    levelId,
    outline,
    plan,
    rollPlansByProductId,
    scale,
    selectedItem,
    units,
  ]);
}
