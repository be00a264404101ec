import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { shallow } from 'zustand/shallow';
import { PLAN_MARGIN_PX } from '../../../domain/drawing/levelBounds';
import {
  convertToPlanBounds,
  doBoundsContain,
  fitViewport,
  revealBounds,
} from '../../../domain/drawing/viewport';
import {
  computeBounds,
  listBoundsCorners,
} from '../../../domain/geometry/bounds';
import { chooseViewport } from '../../../domain/editing/chooseViewport';
import { useResizeObserver } from '../useResizeObserver';

const CONTROLS_HEIGHT_PX = 52;
// Space around the plan for its dimensions, a wall's badge or an outline's handles.
const MARGINS = { plan: PLAN_MARGIN_PX, wall: 43, outline: 28 };
// On a shorter canvas the room being entered passes between the controls.
const MIN_CLEAR_HEIGHT_PX = 260;
const MAX_OUTLINE_SCALE = 0.06;
// Sketching starts with the plan in this share of the screen and the rest free.
const SKETCH_PLAN_RATIO = 0.6;

function getSubject({ mode, selection }) {
  if (mode === 'wallByWall') {
    return 'outline';
  }
  return selection?.kind === 'wall' ? 'wall' : 'plan';
}

/** Returns the part of the canvas that no control or panel covers. */
function computeScreenBounds({ width, height }, bottomInset, subject) {
  const bottom = height - bottomInset;
  const margin = MARGINS[subject];
  const isBetweenControls = bottom < MIN_CLEAR_HEIGHT_PX && subject !== 'plan';
  const sideMargin = isBetweenControls ? CONTROLS_HEIGHT_PX + margin : margin;
  return {
    minX: sideMargin,
    minY: isBetweenControls ? margin : CONTROLS_HEIGHT_PX + margin,
    maxX: width - sideMargin,
    maxY: bottom - margin,
  };
}

function frameSketch(levelBounds, { minX, minY, maxX, maxY }) {
  const planBounds = {
    minX,
    minY,
    maxX: minX + (maxX - minX) * SKETCH_PLAN_RATIO,
    maxY: minY + (maxY - minY) * SKETCH_PLAN_RATIO,
  };
  return fitViewport(levelBounds, planBounds, MAX_OUTLINE_SCALE);
}

/**
 * Moves the plan so that the selection or the outline stays visible above the
 * panel, and fits the whole level when the Fit tool asks for it. Returns
 * `isFramed`, which turns true with the first viewport, and the `dockProps` for
 * the view that covers the bottom of the canvas.
 */
export function useAutoFraming({ editor, viewportState, size }) {
  const { levelId, levelBounds, selection, mode, outline } = editor;
  const { getTargetViewport, moveViewport, isUserPositionedRef } =
    viewportState;
  const previousRef = useRef({});
  // Not state, since the tap that changes the panel would then render twice.
  const dockHeightRef = useRef(null);
  const [isFramed, setIsFramed] = useState(false);

  const getScreenBounds = () =>
    computeScreenBounds(size, dockHeightRef.current, getSubject(editor));

  function chooseNextViewport(viewport, isNewLevel) {
    const screenBounds = getScreenBounds();
    const isUserPositioned = isUserPositionedRef.current;
    if (mode === 'wallByWall') {
      const bounds = computeBounds(outline.points);
      return isUserPositioned
        ? revealBounds(viewport, bounds, screenBounds)
        : fitViewport(bounds, screenBounds, MAX_OUTLINE_SCALE);
    }
    if (mode === 'draw') {
      const isStarting = outline.points.length === 0 && levelBounds !== null;
      const canvasBounds = {
        minX: 0,
        minY: 0,
        maxX: size.width,
        maxY: size.height,
      };
      // A user who zoomed in on part of the plan means to draw there.
      return isStarting &&
        (!isUserPositioned ||
          doBoundsContain(
            convertToPlanBounds(canvasBounds, viewport),
            levelBounds,
          ))
        ? frameSketch(levelBounds, screenBounds)
        : viewport;
    }
    return chooseViewport(viewport, {
      selection,
      levelBounds,
      screenBounds,
      isUserPositioned,
      isNewLevel,
    });
  }

  function updateViewport() {
    const dockHeight = dockHeightRef.current;
    const inputs = {
      size,
      dockHeight,
      levelId,
      levelBounds,
      selection,
      mode,
      outline,
    };
    if (
      size === null ||
      dockHeight === null ||
      shallow(inputs, previousRef.current.inputs)
    ) {
      return;
    }
    const previous = previousRef.current;
    const current = {
      inputs,
      levelId,
      measuredRoomId: selection?.segment?.room.id,
      stairsCount: editor.plan.stairs.length,
    };
    previousRef.current = current;
    const isNewLevel = current.levelId !== previous.levelId;
    const hasNewSubject =
      current.stairsCount > previous.stairsCount ||
      (current.measuredRoomId &&
        current.measuredRoomId !== previous.measuredRoomId);
    if (isNewLevel || hasNewSubject) {
      isUserPositionedRef.current = false;
    }
    const viewport = getTargetViewport();
    const nextViewport = chooseNextViewport(viewport, isNewLevel);
    if (nextViewport !== viewport) {
      moveViewport(nextViewport, { isAnimated: !isNewLevel });
    }
    if (!isFramed) {
      setIsFramed(true);
    }
  }

  const dockProps = useResizeObserver(({ height }) => {
    dockHeightRef.current = height;
    updateViewport();
  });

  useLayoutEffect(updateViewport);

  const fitLevel = useEffectEvent(() => {
    const points = [
      ...(levelBounds ? listBoundsCorners(levelBounds) : []),
      ...(outline?.points ?? []),
    ];
    if (points.length > 0) {
      moveViewport(fitViewport(computeBounds(points), getScreenBounds()));
    }
  });

  useEffect(() => {
    if (editor.fitRequestCount > 0) {
      fitLevel();
    }
  }, [editor.fitRequestCount]);

  return { isFramed, dockProps };
}
