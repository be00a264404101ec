import { colors } from '../../constants/theme';
import { getCyclicItem } from '../geometry/polygon';
import { computeDistance } from '../geometry/vector';
import { buildCirclePath } from './pathData';
import { createShape } from './shapes';

const HANDLE_RADIUS_PX = 7;
const SMALL_HANDLE_RADIUS_PX = 3.5;
export const ACTIVE_HALO_RADIUS_PX = 18;
export const HANDLE_STYLE = {
  fill: colors.card,
  stroke: colors.action,
  strokeWidthPx: 2,
};

/** Handles shrink where corners are close, so that they leave the wall visible. */
export function buildHandles(corners, scale) {
  const paths = corners.map((corner, index) => {
    const spacingMm = Math.min(
      computeDistance(corner, getCyclicItem(corners, index - 1)),
      computeDistance(corner, getCyclicItem(corners, index + 1)),
    );
    const radiusPx =
      spacingMm * scale < 3 * HANDLE_RADIUS_PX
        ? SMALL_HANDLE_RADIUS_PX
        : HANDLE_RADIUS_PX;
    return buildCirclePath(corner, radiusPx / scale);
  });
  return createShape('handles', paths, HANDLE_STYLE);
}

export function buildActiveHandle(point, scale) {
  return [
    createShape(
      'active-handle-halo',
      [buildCirclePath(point, ACTIVE_HALO_RADIUS_PX / scale)],
      {
        fill: colors.selection,
        opacity: 0.22,
      },
    ),
    createShape('active-handle', [buildCirclePath(point, 8 / scale)], {
      fill: colors.action,
      stroke: colors.card,
      strokeWidthPx: 2,
    }),
  ];
}
