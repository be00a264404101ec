// What the editor draws over the plan: the selection, guides and new outlines.
import { colors, planColors, tones } from '../../constants/theme';
import { computeBounds, getBoundsCenter } from '../geometry/bounds';
import { getCyclicItem } from '../geometry/polygon';
import { projectOntoLine } from '../geometry/snapToLines';
import {
  computeDirection,
  computeDistance,
  computeMidpoint,
  createUnitVector,
  offsetPoint,
} from '../geometry/vector';
import { getCutoutOutline } from '../plan/cutoutGeometry';
import { getStairsFootprint } from '../stairs/getStairsFootprint';
import { formatLength } from '../units/formatLength';
import { buildSwingPath, getDoorwayOutline } from './floorShapes';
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
import { getRoomCenterline, listWallCenterlines } from './wallCenterline';

const HANDLE_RADIUS_PX = 7;
const SMALL_HANDLE_RADIUS_PX = 3.5;
const GUIDE_EXTENSION_PX = 120;
const ACTIVE_HALO_RADIUS_PX = 18;
const NEXT_WALL_ARROW_LENGTH_PX = 44;
const HANDLE_STYLE = {
  fill: colors.card,
  stroke: colors.action,
  strokeWidthPx: 2,
};

function buildHighlight(path, strokeWidthPx) {
  return [
    createShape('selection-halo', [path], {
      stroke: colors.selection,
      strokeWidthPx: strokeWidthPx + 8,
      opacity: 0.22,
    }),
    createShape('selection', [path], {
      stroke: colors.selection,
      strokeWidthPx,
    }),
  ];
}

function listCorners(room) {
  return listWallCenterlines(room).map(([start]) => start);
}

/** Handles shrink where corners are close, so that they leave the wall visible. */
function buildHandles(corners, scale) {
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

function buildActiveHandle(point, scale) {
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

const SELECTION_BUILDERS = {
  room: ({ room }, scale) => [
    createShape('selection', [buildPolygonPath(getRoomCenterline(room))], {
      fill: colors.selection,
      opacity: 0.14,
    }),
    buildHandles(listCorners(room), scale),
  ],
  wall: ({ room, segment }, scale) => [
    ...buildHighlight(
      buildPolylinePath(listWallCenterlines(room)[segment.index]),
      5,
    ),
    buildHandles(listCorners(room), scale),
  ],
  corner: ({ room, vertexIndex }, scale) => [
    buildHandles(listCorners(room), scale),
    ...buildActiveHandle(listCorners(room)[vertexIndex], scale),
  ],
  door: ({ door }, scale, plan) =>
    buildHighlight(
      buildPolygonPath(getDoorwayOutline(plan, door, scale)) +
        buildSwingPath(plan, door),
      2,
    ),
  cutout: ({ cutout }) =>
    buildHighlight(buildPolygonPath(getCutoutOutline(cutout)), 2.5),
  stairs: ({ stairs }) =>
    buildHighlight(buildPolygonPath(getStairsFootprint(stairs)), 2.5),
};

/** `selection` is a result of `resolveSelection`. */
export function buildSelectionMarks(plan, selection, scale) {
  return selection
    ? { shapes: SELECTION_BUILDERS[selection.kind](selection, scale, plan) }
    : {};
}

/** Moves a guide from the inside face that it marks onto the drawn wall. */
function alignGuide(guide, room) {
  const line = {
    start: guide.start,
    direction: computeDirection(guide.start, guide.end),
  };
  const index = room.vertices.findIndex(
    vertex => computeDistance(vertex, projectOntoLine(vertex, line)) < 1,
  );
  if (index === -1) {
    return guide;
  }
  const drawnLine = { ...line, start: listCorners(room)[index] };
  return {
    start: projectOntoLine(guide.start, drawnLine),
    end: projectOntoLine(guide.end, drawnLine),
  };
}

/**
 * Returns the snapping guides of a drag in `room` (undefined for stairs). They
 * extend past both ends, so that they show around the finger.
 */
export function buildGuideMarks(guides, room, scale) {
  const extended = guides.map(guide => {
    const { start, end } = room ? alignGuide(guide, room) : guide;
    const direction = computeDirection(start, end);
    return {
      start: offsetPoint(start, direction, -GUIDE_EXTENSION_PX / scale),
      end: offsetPoint(end, direction, GUIDE_EXTENSION_PX / scale),
    };
  });
  return {
    shapes: [
      createShape('guides', [buildSegmentsPath(extended)], {
        stroke: tones.pink.foreground,
        strokeWidthPx: 1,
        dashPx: [5, 4],
      }),
    ],
  };
}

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
