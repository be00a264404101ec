import { colors, planColors } from '../../constants/theme';
import { isPointInPolygon } from '../geometry/polygon';
import { findRoom } from '../plan/walls';
import { getLabelBounds } from './labelLayout';
import { buildPolygonPath, buildSegmentsPath } from './pathData';
import { createShape } from './shapes';

// Positions to try around a piece's center when another label is there.
const BADGE_OFFSETS_PX = [
  [0, 0],
  [0, -38],
  [0, 38],
  [-54, 0],
  [54, 0],
  [0, -54],
  [0, 54],
  [0, -26],
  [0, 26],
];
// Below this scale a badge would cover most of a small room.
const MIN_BADGE_SCALE = 0.015;

/** Maps each room's id to its seams, pieces and pile direction. */
export function indexRollLayouts(rollPlansByProductId) {
  return new Map(
    Object.values(rollPlansByProductId).flatMap(({ rollPlan }) =>
      rollPlan.rooms.map(layout => [layout.roomId, layout]),
    ),
  );
}

function listLayouts(rooms, { rollLayoutsByRoomId }) {
  return rooms.flatMap(room => rollLayoutsByRoomId.get(room.id) ?? []);
}

const isHighlighted = (piece, roomId, { plan, highlight }) =>
  highlight !== null &&
  piece.cutNumber === highlight.cutNumber &&
  findRoom(plan, roomId).productId === highlight.productId;

/** Returns the seams of `rooms` and the pieces of the highlighted cut. */
export function buildSeamShapes(rooms, context) {
  const layouts = listLayouts(rooms, context);
  return [
    createShape(
      'highlighted-pieces',
      layouts.flatMap(({ roomId, pieces }) =>
        pieces
          .filter(piece => isHighlighted(piece, roomId, context))
          .map(piece => buildPolygonPath(piece.outline)),
      ),
      { fill: colors.selection, opacity: 0.35 },
    ),
    createShape(
      'seams',
      layouts.map(({ seams }) => buildSegmentsPath(seams)),
      { stroke: planColors.seam, strokeWidthPx: 1.5, dashPx: [6, 4] },
    ),
  ];
}

function getBadgeColors(piece, roomId, context) {
  if (piece.isFirstCut) {
    return { color: colors.text, badgeColor: colors.warning };
  }
  return isHighlighted(piece, roomId, context)
    ? { color: colors.onAction, badgeColor: colors.action }
    : { color: colors.actionText, badgeColor: colors.card };
}

function placeBadge(piece, roomId, context) {
  const { scale, labelSpace } = context;
  for (const [offsetX, offsetY] of BADGE_OFFSETS_PX) {
    const label = {
      text: piece.isFirstCut ? `★ ${piece.label}` : piece.label,
      point: {
        x: piece.labelPoint.x + offsetX / scale,
        y: piece.labelPoint.y + offsetY / scale,
      },
      fontSize: 10,
      fontWeight: '700',
      ...getBadgeColors(piece, roomId, context),
    };
    if (
      isPointInPolygon(label.point, piece.outline) &&
      labelSpace.tryReserve(getLabelBounds(label, scale))
    ) {
      return [label];
    }
  }
  return [];
}

/** Returns a badge with the cut number on each piece; the first cut has a star. */
export function buildCutNumbers(rooms, context) {
  if (context.scale < MIN_BADGE_SCALE) {
    return [];
  }
  return listLayouts(rooms, context).flatMap(({ roomId, pieces }) =>
    pieces.flatMap(piece => placeBadge(piece, roomId, context)),
  );
}
