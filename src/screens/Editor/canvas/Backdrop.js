import { memo } from 'react';
import { buildOverviewDrawing } from '../../../domain/drawing/floorShapes';
import { fitPicture } from '../../../domain/drawing/levelBounds';
import PlanLayer from './PlanLayer';

/**
 * The whole level without labels. It shows around the detailed layer while a
 * gesture uncovers parts of the plan that have not been rendered.
 */
function Backdrop({ plan, levelId, levelBounds, liveViewport, size }) {
  const viewport = fitPicture(levelBounds, size);
  const drawing = buildOverviewDrawing(plan, levelId);
  return (
    <PlanLayer
      drawing={drawing}
      viewport={viewport}
      liveViewport={liveViewport}
      size={size}
    />
  );
}

export default memo(Backdrop);
