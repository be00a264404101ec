import { colors, planColors, tones } from '../../constants/theme';
import { computeBounds, getBoundsCenter } from '../geometry/bounds';
import {
  computeDirection,
  computeDistance,
  computeMidpoint,
  createUnitVector,
  offsetPoint,
} from '../geometry/vector';
import { formatLength } from '../units/formatLength';
import {
  ACTIVE_HALO_RADIUS_PX,
  HANDLE_STYLE,
  buildActiveHandle,
} from './handles';
import {
  computeUprightAngle,
  createLabelSpace,
  getLabelBounds,
  measureLabel,
} from './labelLayout';
import {
  buildArrowPath,
  buildCirclePath,
  buildPolygonPath,
  buildPolylinePath,
  buildSegmentsPath,
} from './pathData';
import { createShape } from './shapes';

const NEXT_WALL_ARROW_LENGTH_PX = 44;

function createLengthBadge({ start, end }, text, tone) {
  return {
    text,
    point: computeMidpoint(start, end),
    angleRad: computeUprightAngle(computeDirection(start, end)),
    fontSize: 11,
    fontWeight: '700',
    color: tone.foreground,
    badgeColor: tone.background,
  };
}

/** A badge that would cover the gap's handles moves toward the outline's center. */
function createGapBadge(gap, points, { scale, units }) {
  const gapMm = computeDistance(gap.start, gap.end);
  const badge = createLengthBadge(
    gap,
    `Gap ${formatLength(gapMm, units)}`,
    tones.amber,
  );
  const clearancePx = measureLabel(badge).width / 2 + ACTIVE_HALO_RADIUS_PX;
  if (gapMm * scale >= 2 * clearancePx) {
    return badge;
  }
  const center = getBoundsCenter(computeBounds(points));
  const direction = computeDirection(badge.point, center);
  return {
    ...badge,
    angleRad: 0,
    point: offsetPoint(badge.point, direction, clearancePx / scale),
  };
}

function createStartHint(point, scale) {
  return {
    text: 'Start in any corner',
    point: {
      x: point.x,
      y: point.y + (NEXT_WALL_ARROW_LENGTH_PX + 16) / scale,
    },
    angleRad: 0,
    fontSize: 13,
    fontWeight: '700',
    color: tones.blue.foreground,
    badgeColor: tones.blue.background,
  };
}

function buildNextWallArrow(point, angleRad, scale) {
  const direction = createUnitVector(angleRad);
  const lengthMm = NEXT_WALL_ARROW_LENGTH_PX / scale;
  const center = offsetPoint(point, direction, lengthMm / 2);
  return createShape(
    'next-wall',
    [buildArrowPath({ center, direction, lengthMm, headMm: 9 / scale })],
    { stroke: colors.selection, strokeWidthPx: 2.5 },
  );
}

/**
 * Returns an unfinished outline through `points`. With `isGapLabeled`, the line
 * back to the start shows its length. With `nextAngleRad`, an arrow at the last
 * point shows the direction of the next wall.
 */
export function buildOutlineMarks(
  { points, isGapLabeled, nextAngleRad = null },
  { scale, units },
) {
  if (points.length === 0) {
    return {};
  }
  const walls = points
    .slice(1)
    .map((end, index) => ({ start: points[index], end }));
  const lastPoint = points[points.length - 1];
  const gaps = walls.length >= 2 ? [{ start: lastPoint, end: points[0] }] : [];
  const formatSegment = ({ start, end }) =>
    formatLength(computeDistance(start, end), units);
  const isLongEnough = ({ start, end }, label) =>
    computeDistance(start, end) * scale > measureLabel(label).width;
  const gapLabels = gaps
    .filter(
      ({ start, end }) => isGapLabeled && computeDistance(start, end) >= 1,
    )
    .map(gap => createGapBadge(gap, points, { scale, units }));
  const hasNextWall = nextAngleRad !== null;
  const hints =
    hasNextWall && walls.length === 0
      ? [createStartHint(lastPoint, scale)]
      : [];
  const wallLabels = [...walls].reverse().flatMap(wall => {
    const label = createLengthBadge(wall, formatSegment(wall), tones.blue);
    return isLongEnough(wall, label) ? label : [];
  });
  const labelSpace = createLabelSpace(scale);
  return {
    shapes: [
      createShape('outline-fill', [buildPolygonPath(points)], {
        fill: colors.selection,
        opacity: 0.1,
      }),
      createShape('outline-gap', [buildSegmentsPath(gaps)], {
        stroke: isGapLabeled ? colors.warning : planColors.dimension,
        strokeWidthPx: 1.5,
        dashPx: [6, 5],
      }),
      createShape('outline', [buildPolylinePath(points)], {
        stroke: colors.action,
        strokeWidthPx: 4,
      }),
      ...(hasNextWall
        ? [buildNextWallArrow(lastPoint, nextAngleRad, scale)]
        : []),
      createShape(
        'handles',
        points.map((point, index) =>
          buildCirclePath(point, (index === 0 ? 9 : 4.5) / scale),
        ),
        HANDLE_STYLE,
      ),
      ...buildActiveHandle(lastPoint, scale),
    ],
    labels: [...hints, ...gapLabels, ...wallLabels].filter(label =>
      labelSpace.tryReserve(getLabelBounds(label, scale)),
    ),
  };
}
