import { isOverviewScale } from '../drawing/levelOfDetail';
import {
  convertToPlanBounds,
  convertToScreenPoint,
  doBoundsContain,
  fitViewport,
  MAX_SCALE,
  revealBounds,
} from '../drawing/viewport';
import {
  computeBounds,
  doBoundsOverlap,
  getBoundsCenter,
  getLongerSideMm,
} from '../geometry/bounds';
import { computeDistance } from '../geometry/vector';
import { getRoomBounds } from '../plan/roomGeometry';
import { listWallPoints } from '../plan/walls';
import { getStairsFootprint } from '../stairs/getStairsFootprint';

const MIN_SELECTION_SIZE_PX = 56;
const MIN_WALL_LENGTH_PX = 20;
const CLOSE_UP_WALL_LENGTH_PX = 60;
const CLOSE_UP_SELECTION_SIZE_PX = 160;
// A smaller change of position or zoom is not worth moving the plan for.
const MAX_IGNORED_SHIFT_PX = 64;
const MAX_IGNORED_ZOOM_RATIO = 0.1;

function getSelectionBounds({ segment, room, stairs }) {
  if (segment) {
    return computeBounds(listWallPoints(segment));
  }
  return room ? getRoomBounds(room) : computeBounds(getStairsFootprint(stairs));
}

/** Returns the viewport at which `bounds` is `sizePx` long and centered. */
function zoomToSize(bounds, sizePx, screenBounds) {
  const scale = Math.min(MAX_SCALE, sizePx / getLongerSideMm(bounds));
  return fitViewport(bounds, screenBounds, scale);
}

function fitUnlessClose(viewport, bounds, screenBounds) {
  const fitted = fitViewport(bounds, screenBounds);
  const center = getBoundsCenter(bounds);
  const shiftPx = computeDistance(
    convertToScreenPoint(center, viewport),
    convertToScreenPoint(center, fitted),
  );
  const isClose =
    shiftPx <= MAX_IGNORED_SHIFT_PX &&
    Math.abs(viewport.scale / fitted.scale - 1) <= MAX_IGNORED_ZOOM_RATIO &&
    doBoundsContain(convertToPlanBounds(screenBounds, viewport), bounds);
  return isClose ? viewport : fitted;
}

function frameWall(viewport, selection, screenBounds) {
  const roomBounds = getRoomBounds(selection.room);
  const fitted = fitUnlessClose(viewport, roomBounds, screenBounds);
  return selection.segment.chordMm * fitted.scale >= MIN_WALL_LENGTH_PX
    ? fitted
    : zoomToSize(
        getSelectionBounds(selection),
        CLOSE_UP_WALL_LENGTH_PX,
        screenBounds,
      );
}

function frameLevel(
  viewport,
  { selection, levelBounds, screenBounds, isNewLevel },
) {
  const fitted = fitUnlessClose(viewport, levelBounds, screenBounds);
  if (selection === null) {
    // Deselecting in a large building keeps the user where they were working.
    return isOverviewScale(fitted.scale) && !isNewLevel ? viewport : fitted;
  }
  const bounds = getSelectionBounds(selection);
  const minSizePx = isOverviewScale(fitted.scale)
    ? CLOSE_UP_SELECTION_SIZE_PX
    : MIN_SELECTION_SIZE_PX;
  return getLongerSideMm(bounds) * fitted.scale >= minSizePx
    ? fitted
    : zoomToSize(bounds, CLOSE_UP_SELECTION_SIZE_PX, screenBounds);
}

/**
 * Returns the viewport that shows the resolved `selection` within the uncovered
 * `screenBounds`, or `viewport` itself if it already does. A view that the user
 * panned or zoomed moves only to bring the selection back into it.
 */
export function chooseViewport(viewport, options) {
  const { selection, levelBounds, screenBounds, isUserPositioned } = options;
  if (levelBounds === null || (isUserPositioned && selection === null)) {
    return viewport;
  }
  if (!isUserPositioned) {
    return selection?.kind === 'wall'
      ? frameWall(viewport, selection, screenBounds)
      : frameLevel(viewport, options);
  }
  const bounds = getSelectionBounds(selection);
  if (selection.kind === 'wall') {
    return revealBounds(viewport, bounds, screenBounds);
  }
  const visibleBounds = convertToPlanBounds(screenBounds, viewport);
  return doBoundsOverlap(bounds, visibleBounds)
    ? viewport
    : revealBounds(viewport, bounds, screenBounds);
}
