import { colors, planColors } from '../../constants/theme';
import {
  areNearlyParallel,
  computeMidpoint,
  offsetPoint,
} from '../geometry/vector';
import { listWallDoorways } from '../plan/doorGeometry';
import { getWallStatus } from '../plan/measurementStatus';
import { getRoomOutline } from '../plan/roomGeometry';
import { listWallSegments } from '../plan/walls';
import { formatLength } from '../units/formatLength';
import {
  computeUprightAngle,
  getLabelBounds,
  isLabelInside,
  measureLabel,
} from './labelLayout';
import { buildSegmentsPath } from './pathData';
import { createShape } from './shapes';
import { CENTERLINE_OFFSET_MM, listWallCenterlines } from './wallCenterline';

const FONT_SIZE_PX = 11;
const OUTSIDE_OFFSET_PX = 15;
const INSIDE_OFFSET_PX = -11;
const BADGE_OFFSET_PX = 25;
const TICK_HALF_LENGTH_PX = 3.5;
const TEXT_GAP_PX = 4;
const MIN_WALL_LENGTH_PX = 36;
const MIN_FOCUSED_WALL_LENGTH_PX = 10;
// Shorter interior walls get a label only when their room is focused.
const MIN_INTERIOR_WALL_LENGTH_PX = 160;

/** Returns the wall's length as entered, or with a `~` if it is a guess. */
function formatWallLength({ room, wall }, units) {
  const prefix = getWallStatus(room, wall) === 'guessed' ? '~' : '';
  return prefix + formatLength(wall.lengthMm, units);
}

/** Returns the point `offsetMm` outside the middle of the drawn wall. */
function getPointBesideWall({ start, end, wall, outwardNormal }, offsetMm) {
  return offsetPoint(
    computeMidpoint(start, end),
    outwardNormal,
    CENTERLINE_OFFSET_MM + wall.arcRiseMm + offsetMm,
  );
}

function createDimensionLabel(segment, offsetPx, { scale, units }) {
  const isMeasured = getWallStatus(segment.room, segment.wall) !== 'guessed';
  return {
    text: formatWallLength(segment, units),
    point: getPointBesideWall(segment, offsetPx / scale),
    angleRad: computeUprightAngle(segment.direction),
    fontSize: FONT_SIZE_PX,
    fontWeight: isMeasured ? '600' : '400',
    color: isMeasured ? planColors.labelSecondary : planColors.dimension,
  };
}

/** Returns the badge that shows the selected wall's length. */
export function createWallBadge(segment, context) {
  return {
    ...createDimensionLabel(segment, BADGE_OFFSET_PX, context),
    fontSize: 14,
    fontWeight: '700',
    color: colors.onAction,
    badgeColor: colors.action,
  };
}

/** Returns the dimension line on both sides of `label`, with its end ticks. */
function listDimensionLines(segment, label, scale) {
  const { room, index, direction, outwardNormal, chordMm, wall } = segment;
  const halfGapMm = (measureLabel(label).width / 2 + TEXT_GAP_PX) / scale;
  if (wall.arcRiseMm !== 0 || 2 * halfGapMm >= chordMm) {
    return [];
  }
  return listWallCenterlines(room)[index].flatMap((corner, cornerIndex) => {
    const end = offsetPoint(corner, outwardNormal, OUTSIDE_OFFSET_PX / scale);
    const side = cornerIndex === 0 ? -1 : 1;
    return [
      { start: offsetPoint(label.point, direction, side * halfGapMm), end },
      {
        start: offsetPoint(end, outwardNormal, -TICK_HALF_LENGTH_PX / scale),
        end: offsetPoint(end, outwardNormal, TICK_HALF_LENGTH_PX / scale),
      },
    ];
  });
}

function placeOutside(segment, context) {
  const { scale, labelSpace, isClearOfFloors, isOnFloor } = context;
  const label = createDimensionLabel(segment, OUTSIDE_OFFSET_PX, context);
  if (
    !isClearOfFloors(label) ||
    !labelSpace.tryReserve(getLabelBounds(label, scale))
  ) {
    return null;
  }
  const lines = listDimensionLines(segment, label, scale);
  const isBlocked = lines.some(({ start, end }) =>
    isOnFloor(computeMidpoint(start, end)),
  );
  return { segment, label, lines: isBlocked ? [] : lines };
}

function isAtDoorway(segment, label, { plan, scale }) {
  const widthMm = measureLabel(label).width / scale;
  return listWallDoorways(plan, segment).some(
    ({ door, offsetMm }) =>
      Math.abs(2 * offsetMm + door.widthMm - segment.chordMm) <
      door.widthMm + widthMm,
  );
}

function placeInside(segment, context) {
  const label = createDimensionLabel(segment, INSIDE_OFFSET_PX, context);
  const { scale, labelSpace } = context;
  return !isAtDoorway(segment, label, context) &&
    isLabelInside(label, getRoomOutline(segment.room), scale) &&
    labelSpace.tryReserve(getLabelBounds(label, scale))
    ? { segment, label, lines: [] }
    : null;
}

function placeRoomDimensions(room, context) {
  const isFocused = room.id === context.focusedRoomId;
  const getLengthPx = segment => segment.chordMm * context.scale;
  const minLengthPx = isFocused
    ? MIN_FOCUSED_WALL_LENGTH_PX
    : MIN_WALL_LENGTH_PX;
  const segments = listWallSegments(room)
    .filter(segment => segment.wall.id !== context.selectedWallId)
    .filter(segment => getLengthPx(segment) >= minLengthPx)
    .sort((a, b) => b.chordMm - a.chordMm);
  const placements = [];
  const interiorSegments = [];
  for (const segment of segments) {
    const placement = placeOutside(segment, context);
    if (placement) {
      placements.push(placement);
    } else if (
      isFocused ||
      getLengthPx(segment) >= MIN_INTERIOR_WALL_LENGTH_PX
    ) {
      interiorSegments.push(segment);
    }
  }
  for (const segment of interiorSegments) {
    const isRepeated = placements.some(
      placed =>
        areNearlyParallel(placed.segment.direction, segment.direction) &&
        Math.abs(placed.segment.chordMm - segment.chordMm) < 1,
    );
    const placement = isRepeated ? null : placeInside(segment, context);
    if (placement) {
      placements.push(placement);
    }
  }
  return placements;
}

/**
 * Returns wall lengths: outside the room where no other floor lies, otherwise
 * inside it, and not at all where neither fits.
 */
export function buildDimensions(rooms, context) {
  const placements = rooms.flatMap(room => placeRoomDimensions(room, context));
  return {
    shapes: [
      createShape(
        'dimension-lines',
        placements.map(({ lines }) => buildSegmentsPath(lines)),
        { stroke: planColors.dimension, strokeWidthPx: 0.75 },
      ),
    ],
    labels: placements.map(({ label }) => label),
  };
}
