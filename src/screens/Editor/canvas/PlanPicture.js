import { memo, useMemo } from 'react';
import { hasRollMarks } from '../../../domain/drawing/buildPlanDrawing';
import {
  convertToPlanBounds,
  doBoundsContain,
} from '../../../domain/drawing/viewport';
import { useRollPlans } from '../../../hooks/useRollPlans';
import Backdrop from './Backdrop';
import Loupe from './Loupe';
import PlanLayer from './PlanLayer';
import { useCanvasDrawing } from './useCanvasDrawing';

// Android keeps a bitmap of the whole SVG, which limits this margin.
const OVERSCAN_PX = 140;
const MAGNIFIED_KINDS = ['corner', 'wall'];

/** Draws the canvas's `scene`, or the `preview` of a drag. */
function PlanPicture({ scene, preview, liveViewport }) {
  const { project, levelId, levelBounds, viewport, size } = scene;
  const rollPlansByProductId = useRollPlans(project, {
    isEnabled:
      scene.selection !== null || hasRollMarks(project.plan, viewport.scale),
  });
  const bounds = useMemo(
    () =>
      convertToPlanBounds(
        {
          minX: -OVERSCAN_PX,
          minY: -OVERSCAN_PX,
          maxX: size.width + OVERSCAN_PX,
          maxY: size.height + OVERSCAN_PX,
        },
        viewport,
      ),
    [size, viewport],
  );
  const drawing = useCanvasDrawing({
    scene,
    preview,
    rollPlansByProductId,
    bounds,
  });

  return (
    <>
      {levelBounds && !doBoundsContain(bounds, levelBounds) && (
        <Backdrop
          plan={project.plan}
          levelId={levelId}
          levelBounds={levelBounds}
          liveViewport={liveViewport}
          size={size}
        />
      )}
      <PlanLayer
        drawing={drawing}
        viewport={viewport}
        liveViewport={liveViewport}
        size={size}
        margin={OVERSCAN_PX}
      />
      {preview?.plan && MAGNIFIED_KINDS.includes(preview.target.kind) && (
        <Loupe
          drawing={drawing}
          point={preview.point}
          viewport={viewport}
          canvasWidth={size.width}
        />
      )}
    </>
  );
}

export default memo(PlanPicture);
