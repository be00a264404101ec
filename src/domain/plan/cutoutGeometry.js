import {
  addVectors,
  createUnitVector,
  offsetPoint,
  rotateVector,
} from '../geometry/vector';

const CIRCLE_POINT_COUNT = 48;

// A circle's diameter is its `widthMm`.

export function computeCutoutArea({ kind, widthMm, depthMm }) {
  return kind === 'circle' ? (Math.PI * widthMm ** 2) / 4 : widthMm * depthMm;
}

export function computeCutoutPerimeter({ kind, widthMm, depthMm }) {
  return kind === 'circle' ? Math.PI * widthMm : 2 * (widthMm + depthMm);
}

export function getCutoutOutline({ kind, center, widthMm, depthMm, angleRad }) {
  if (kind === 'circle') {
    return Array.from({ length: CIRCLE_POINT_COUNT }, (_, index) =>
      offsetPoint(
        center,
        createUnitVector((2 * Math.PI * index) / CIRCLE_POINT_COUNT),
        widthMm / 2,
      ),
    );
  }
  return [
    { x: -widthMm / 2, y: -depthMm / 2 },
    { x: widthMm / 2, y: -depthMm / 2 },
    { x: widthMm / 2, y: depthMm / 2 },
    { x: -widthMm / 2, y: depthMm / 2 },
  ].map(corner => addVectors(center, rotateVector(corner, angleRad)));
}
