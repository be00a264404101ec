// A viewport `{ x, y, scale }` puts the plan point p at p * scale + (x, y) on
// screen. `scale` is in points per millimeter.
import { getBoundsCenter } from '../geometry/bounds';

export const MIN_SCALE = 0.0005;
export const MAX_SCALE = 0.4;
// Fitting never magnifies a closet to fill the screen.
const MAX_FIT_SCALE = 0.11;

export function convertToPlanPoint({ x, y }, viewport) {
  return {
    x: (x - viewport.x) / viewport.scale,
    y: (y - viewport.y) / viewport.scale,
  };
}

export function convertToScreenPoint({ x, y }, viewport) {
  return {
    x: x * viewport.scale + viewport.x,
    y: y * viewport.scale + viewport.y,
  };
}

/** Returns the part of the plan that shows within `screenBounds`. */
export function convertToPlanBounds({ minX, minY, maxX, maxY }, viewport) {
  const min = convertToPlanPoint({ x: minX, y: minY }, viewport);
  const max = convertToPlanPoint({ x: maxX, y: maxY }, viewport);
  return { minX: min.x, minY: min.y, maxX: max.x, maxY: max.y };
}

export function doBoundsContain(outer, inner) {
  return (
    outer.minX <= inner.minX &&
    outer.minY <= inner.minY &&
    outer.maxX >= inner.maxX &&
    outer.maxY >= inner.maxY
  );
}

/** Returns the viewport that centers `bounds` within `screenBounds`. */
export function fitViewport(bounds, screenBounds, maxScale = MAX_FIT_SCALE) {
  const scale = Math.max(
    MIN_SCALE,
    Math.min(
      maxScale,
      Math.max(1, screenBounds.maxX - screenBounds.minX) /
        (bounds.maxX - bounds.minX),
      Math.max(1, screenBounds.maxY - screenBounds.minY) /
        (bounds.maxY - bounds.minY),
    ),
  );
  const center = getBoundsCenter(bounds);
  const screenCenter = getBoundsCenter(screenBounds);
  return {
    x: screenCenter.x - center.x * scale,
    y: screenCenter.y - center.y * scale,
    scale,
  };
}

/**
 * Returns `viewport` itself if `bounds` shows within `screenBounds`. Otherwise
 * centers it, zooming out only as far as necessary.
 */
export function revealBounds(viewport, bounds, screenBounds) {
  return doBoundsContain(convertToPlanBounds(screenBounds, viewport), bounds)
    ? viewport
    : fitViewport(bounds, screenBounds, viewport.scale);
}
