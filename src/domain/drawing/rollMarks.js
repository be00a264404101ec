import { colors, planColors } from '../../constants/theme';
import { isPointInPolygon } from '../geometry/polygon';
import { offsetPoint } from '../geometry/vector';
import { findRoom } from '../plan/walls';
import { getStairsFootprint } from '../stairs/getStairsFootprint';
import { getLabelBounds, isLabelInside } from './labelLayout';
import { buildPolygonPath, buildSegmentsPath } from './pathData';
import { createShape } from './shapes';

// Positions to try around a piece's center when another label is there.
const BADGE_OFFSETS_PX = [
  [0, 0],
  ...[24, 32, 40, 48, 56].flatMap(distance => [
    [0, -distance],
    [0, distance],
  ]),
  [-54, 0],
  [54, 0],
];
export const CUT_BADGE_FONT = { fontSize: 10, fontWeight: '700' };
export const FIRST_CUT_BADGE_COLORS = {
  color: colors.text,
  badgeColor: colors.warning,
};
const HIGHLIGHT_STYLE = { fill: colors.selection, opacity: 0.35 };

function listLayouts(rooms, { rollLayoutsByRoomId }) {
  return rooms.flatMap(room => rollLayoutsByRoomId.get(room.id) ?? []);
}

const isHighlighted = (piece, roomId, { plan, highlight }) =>
  highlight !== null &&
  piece.cutNumber === highlight.cutNumber &&
  findRoom(plan, roomId).productId === highlight.productId;

/** Tints the flights that the highlighted cut has pieces for. */
export function buildStairsHighlight(
  flights,
  { rollPlansByProductId, highlight },
) {
  const cuts = rollPlansByProductId[highlight?.productId]?.rollPlan.cuts ?? [];
  const pieces =
    cuts.find(cut => cut.number === highlight.cutNumber)?.pieces ?? [];
  return createShape(
    'highlighted-stairs',
    flights
      .filter(({ id }) => pieces.some(piece => piece.stairsId === id))
      .map(stairs => buildPolygonPath(getStairsFootprint(stairs))),
    HIGHLIGHT_STYLE,
  );
}

/** Returns `seams` and the pieces of the highlighted cut in `rooms`. */
export function buildSeamShapes(rooms, seams, context) {
  return [
    createShape(
      'highlighted-pieces',
      listLayouts(rooms, context).flatMap(({ roomId, pieces }) =>
        pieces
          .filter(piece => isHighlighted(piece, roomId, context))
          .map(piece => buildPolygonPath(piece.outline)),
      ),
      HIGHLIGHT_STYLE,
    ),
    createShape('seams', [buildSegmentsPath(seams)], {
      stroke: planColors.seam,
      strokeWidthPx: 1.5,
      dashPx: [6, 4],
    }),
  ];
}

function getBadgeColors(piece, roomId, context) {
  if (piece.isFirstCut) {
    return FIRST_CUT_BADGE_COLORS;
  }
  return isHighlighted(piece, roomId, context)
    ? { color: colors.onAction, badgeColor: colors.action }
    : { color: colors.actionText, badgeColor: colors.card };
}

function placeBadge(piece, roomId, context) {
  const { scale, labelSpace } = context;
  const candidates = BADGE_OFFSETS_PX.map(([x, y]) => ({
    text: piece.isFirstCut ? `★ ${piece.label}` : piece.label,
    point: offsetPoint(piece.labelPoint, { x, y }, 1 / scale),
    ...CUT_BADGE_FONT,
    ...getBadgeColors(piece, roomId, context),
  }));
  const tryReserve = label =>
    labelSpace.tryReserve(getLabelBounds(label, scale));
  // A piece narrower than the badge still gets one, centered on it.
  return (
    candidates.find(
      label => isLabelInside(label, piece.outline, scale) && tryReserve(label),
    ) ??
    candidates.find(
      label =>
        isPointInPolygon(label.point, piece.outline) && tryReserve(label),
    ) ??
    []
  );
}

/** Returns a badge with the cut number on each piece; the first cut has a star. */
export function buildCutNumbers(rooms, context) {
  return listLayouts(rooms, context).flatMap(({ roomId, pieces }) =>
    pieces.flatMap(piece => placeBadge(piece, roomId, context)),
  );
}
