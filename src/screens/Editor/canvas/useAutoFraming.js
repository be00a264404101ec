import { useEffect, useEffectEvent, useRef } from 'react';
import { listBoundsCorners } from '../../../domain/drawing/labelLayout';
import { PLAN_MARGIN_PX } from '../../../domain/drawing/levelBounds';
import {
  convertToPlanBounds,
  doBoundsContain,
  fitViewport,
  revealBounds,
} from '../../../domain/drawing/viewport';
import { computeBounds } from '../../../domain/geometry/bounds';
import { chooseViewport } from '../../../domain/selection/chooseViewport';

const CONTROLS_HEIGHT = 52;
const WALL_BADGE_MARGIN = 43;
// On a shorter canvas the room being measured passes between the controls at the top.
const MIN_CLEAR_HEIGHT = 260;
const MAX_OUTLINE_SCALE = 0.06;
// Sketching starts zoomed out by this share of the screen, to leave free space.
const SKETCH_MARGIN_RATIO = 0.2;

/** Returns the part of the canvas that no control or panel covers. */
function computeScreenBounds({ width, height }, bottomInset, isWallSelected) {
  const bottom = height - bottomInset;
  const isShort = bottom < MIN_CLEAR_HEIGHT;
  const margin = isWallSelected ? WALL_BADGE_MARGIN : PLAN_MARGIN_PX;
  const isBetweenControls = isShort && isWallSelected;
  return {
    minX: margin,
    minY: isBetweenControls ? margin : CONTROLS_HEIGHT + margin,
    maxX: width - margin,
    maxY: bottom - margin,
  };
}

function frameSketch(levelBounds, screenBounds) {
  const margin = (screenBounds.maxX - screenBounds.minX) * SKETCH_MARGIN_RATIO;
  return fitViewport(
    levelBounds,
    {
      ...screenBounds,
      maxX: screenBounds.maxX - 2 * margin,
      maxY: screenBounds.maxY - 2 * margin,
    },
    MAX_OUTLINE_SCALE,
  );
}

/**
 * Moves the plan so that the selection or the outline stays visible above the
 * panel. Returns the function that fits the whole level.
 */
export function useAutoFraming({ editor, viewportState, size, bottomInset }) {
  const { levelId, levelBounds, selection, mode, outline } = editor;
  const { viewport, moveViewport, isUserPositionedRef } = viewportState;
  const previousRef = useRef({});

  function chooseNextViewport(isNewLevel) {
    const screenBounds = computeScreenBounds(
      size,
      bottomInset,
      selection?.kind === 'wall',
    );
    const isUserPositioned = isUserPositionedRef.current;
    if (mode === 'wallByWall' && outline.points.length > 0) {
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

  const updateViewport = useEffectEvent(() => {
    const isNewLevel = previousRef.current.levelId !== levelId;
    const measuredRoomId = selection?.kind === 'wall' ? selection.roomId : null;
    // Starting to measure a room always shows the whole of it.
    if (
      isNewLevel ||
      (measuredRoomId && measuredRoomId !== previousRef.current.measuredRoomId)
    ) {
      isUserPositionedRef.current = false;
    }
    const nextViewport = chooseNextViewport(isNewLevel);
    previousRef.current = { levelId, measuredRoomId };
    if (nextViewport !== viewport) {
      moveViewport(nextViewport, { isAnimated: !isNewLevel });
    }
  });

  useEffect(() => {
    if (size && bottomInset !== null) {
      updateViewport();
    }
  }, [bottomInset, levelBounds, levelId, mode, outline, selection, size]);

  return function fitLevel() {
    const points = [
      ...(levelBounds ? listBoundsCorners(levelBounds) : []),
      ...(outline?.points ?? []),
    ];
    if (points.length > 0) {
      const screenBounds = computeScreenBounds(size, bottomInset, false);
      moveViewport(fitViewport(computeBounds(points), screenBounds));
    }
  };
}
