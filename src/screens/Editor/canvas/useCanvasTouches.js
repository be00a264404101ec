import { startTransition, useMemo, useRef, useState } from 'react';
import { sizes } from '../../../constants/theme';
import { convertToPlanPoint } from '../../../domain/drawing/viewport';
import { CENTERLINE_OFFSET_MM } from '../../../domain/drawing/wallCenterline';
import { subtractVectors } from '../../../domain/geometry/vector';
import { hitTestPlan } from '../../../domain/plan/hitTestPlan';
import { dragTarget, findDragTarget } from '../../../domain/editing/dragEdits';

const TAP_RADIUS_PX = sizes.touchTarget / 2;
const SNAP_RADIUS_PX = 12;

/**
 * Turns the canvas's touches into selections, corners and drags. Returns the
 * `handlers` of `useCanvasGesture` and, during a drag, its `preview`: the edit's
 * result with the `target` and the finger's plan `point`.
 */
export function useCanvasTouches(editor) {
  const { plan, levelId, selection, mode, gridMm } = editor;
  const touchRef = useRef(null);
  const dragRef = useRef(null);
  const [drag, setDrag] = useState(null);

  const hitTest = (point, scale) =>
    hitTestPlan(plan, {
      levelId,
      point,
      toleranceMm: TAP_RADIUS_PX / scale + CENTERLINE_OFFSET_MM,
      selectedRoomId: selection?.roomId,
    });

  const handlers = {
    onTap(screenPoint, viewport) {
      const { scale } = viewport;
      const point = convertToPlanPoint(screenPoint, viewport);
      if (mode === 'draw') {
        editor.sketch.addCorner({ point, toleranceMm: TAP_RADIUS_PX / scale });
      } else if (mode === 'select') {
        editor.select(hitTest(point, scale));
      }
    },

    onTouch(screenPoint, viewport) {
      const startPoint = convertToPlanPoint(screenPoint, viewport);
      const target =
        selection &&
        findDragTarget(selection, hitTest(startPoint, viewport.scale));
      touchRef.current = { target, startPoint, viewport };
      return target !== null;
    },

    onDrag(screenPoint) {
      const { target, startPoint, viewport } = touchRef.current;
      const point = convertToPlanPoint(screenPoint, viewport);
      dragRef.current = {
        plan,
        point,
        args: {
          target,
          offset: subtractVectors(point, startPoint),
          toleranceMm: SNAP_RADIUS_PX / viewport.scale,
          gridMm,
        },
      };
      setDrag(dragRef.current);
    },

    onDragEnd(isCommitted) {
      const args = dragRef.current?.args;
      dragRef.current = null;
      // The preview stays until the edited plan has rendered in the background.
      startTransition(() => setDrag(null));
      if (isCommitted && args) {
        editor.applyEdit(current => dragTarget(current, args));
      }
    },
  };

  // The edit runs while rendering, so moves that queue up cost one edit.
  const preview = useMemo(
    () =>
      drag && {
        ...dragTarget(drag.plan, drag.args),
        target: drag.args.target,
        point: drag.point,
      },
    [drag],
  );

  return { handlers, preview };
}
