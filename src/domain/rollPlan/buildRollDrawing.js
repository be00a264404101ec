// The drawing's x runs along the roll from the first cut, and its y across the
// roll, in millimeters. See drawing/shapes.js for the format.
import { colors, floorColors, planColors, tones } from '../../constants/theme';
import { estimateTextWidth, shortenText } from '../drawing/labelLayout';
import { buildPolygonPath, buildSegmentsPath } from '../drawing/pathData';
import { createShape, mergeDrawings } from '../drawing/shapes';
import { listBoundsCorners } from '../geometry/bounds';
import { formatCutSize, getPieceOwnerName } from './cutTexts';

/** Space above the roll for the cut numbers, and below it for the cut lines. */
const ROLL_MARGINS_PX = { top: 24, bottom: 6 };
const HATCH_SPACING_PX = 7;
const MIN_PATTERN_SPACING_PX = 5;
const TEXT_PADDING_PX = 3;
const LINE_HEIGHT_PX = 14;
const NUMBER_FONT_SIZE_PX = 13;
const PIECE_FONT_SIZE_PX = 11;
const MIN_FONT_SIZE_PX = 8;

const PIECE_STYLES = {
  plain: { fill: floorColors.carpet.fill, text: colors.headerEnd },
  starred: { fill: tones.amber.background, text: tones.amber.foreground },
  selected: { fill: colors.action, text: colors.onAction },
};

const buildRectanglePath = bounds =>
  buildPolygonPath(listBoundsCorners(bounds));

/** Returns 45° lines across `bounds`; the pieces are painted over them. */
function listHatchSegments({ minX, maxX, maxY }, spacingMm) {
  const segments = [];
  for (let sum = minX + spacingMm; sum < maxX + maxY; sum += spacingMm) {
    const startX = Math.max(minX, sum - maxY);
    const endX = Math.min(maxX, sum);
    segments.push({
      start: { x: startX, y: sum - startX },
      end: { x: endX, y: sum - endX },
    });
  }
  return segments;
}

function listPatternSegments(cut, { minX, maxY }, { repeatMm, scale }) {
  if (!repeatMm || repeatMm * scale < MIN_PATTERN_SPACING_PX) {
    return [];
  }
  return Array.from({ length: cut.repeatCount - 1 }, (_, index) => {
    const x = minX + (index + 1) * repeatMm;
    return { start: { x, y: 0 }, end: { x, y: maxY } };
  });
}

/** Returns as many lines as fit the piece: its label, its room, its size. */
function listPieceTexts(piece, cut, { plan, units, scale }) {
  const isShared = cut.pieces.length > 1;
  const widthPx = piece.lengthMm * scale - TEXT_PADDING_PX;
  const heightPx = piece.widthMm * scale;
  const fits = ({ text, fontSize }) =>
    estimateTextWidth(text, fontSize) <= widthPx && fontSize < heightPx;
  const name = getPieceOwnerName(piece, plan);
  const letters = piece.label.replace(/^\d+/, '');
  const label = [
    { text: piece.label, fontSize: PIECE_FONT_SIZE_PX, fontWeight: '700' },
    { text: letters, fontSize: MIN_FONT_SIZE_PX, fontWeight: '700' },
  ].filter(fits);
  const details = [
    {
      text: shortenText(name, PIECE_FONT_SIZE_PX, widthPx),
      fontSize: PIECE_FONT_SIZE_PX,
      fontWeight: isShared ? '500' : '700',
    },
    {
      // A lone piece shows the length to cut, which is in whole repeats.
      text: formatCutSize(isShared ? piece : cut, units),
      fontSize: PIECE_FONT_SIZE_PX - 1,
      fontWeight: '500',
    },
  ].filter(fits);
  const maxLineCount = Math.max(1, Math.floor(heightPx / LINE_HEIGHT_PX));
  return [...(isShared ? label.slice(0, 1) : []), ...details].slice(
    0,
    maxLineCount,
  );
}

function buildNumberLabels(cut, startMm, scale) {
  const candidates = [
    { text: `${cut.number}${cut.isFirstCut ? ' ★' : ''}` },
    { text: `${cut.number}`, fontSize: MIN_FONT_SIZE_PX + 1 },
  ].map(candidate => ({ fontSize: NUMBER_FONT_SIZE_PX, ...candidate }));
  const label = candidates.find(
    ({ text, fontSize }) =>
      estimateTextWidth(text, fontSize) <= cut.lengthMm * scale,
  );
  if (!label) {
    return [];
  }
  const point = {
    x: startMm + cut.lengthMm / 2,
    y: -ROLL_MARGINS_PX.top / 2 / scale,
  };
  const color = cut.isFirstCut ? tones.amber.foreground : planColors.label;
  return [{ ...label, point, color, fontWeight: '700' }];
}

function getPieceStyle(cut, selectedCutId) {
  if (cut.id === selectedCutId) {
    return PIECE_STYLES.selected;
  }
  return cut.isFirstCut ? PIECE_STYLES.starred : PIECE_STYLES.plain;
}

function buildCutDrawing(cut, startMm, context) {
  const { rollWidthMm, scale, selectedCutId } = context;
  const endMm = startMm + cut.lengthMm;
  const bounds = { minX: startMm, maxX: endMm, minY: 0, maxY: rollWidthMm };
  const style = getPieceStyle(cut, selectedCutId);
  const piecePaths = cut.pieces.map(piece =>
    buildRectanglePath({
      minX: startMm + piece.rollAlongMm,
      maxX: startMm + piece.rollAlongMm + piece.lengthMm,
      minY: piece.rollAcrossMm,
      maxY: piece.rollAcrossMm + piece.widthMm,
    }),
  );
  const pieceLabels = cut.pieces.flatMap(piece =>
    listPieceTexts(piece, cut, context).map((line, index, lines) => ({
      ...line,
      color: style.text,
      point: {
        x: startMm + piece.rollAlongMm + piece.lengthMm / 2,
        y:
          piece.rollAcrossMm +
          piece.widthMm / 2 +
          ((index - (lines.length - 1) / 2) * LINE_HEIGHT_PX) / scale,
      },
    })),
  );
  const cutLines = [startMm, endMm].map(x => ({
    start: { x, y: (4 - ROLL_MARGINS_PX.top) / scale },
    end: { x, y: rollWidthMm + ROLL_MARGINS_PX.bottom / scale },
  }));
  const hatch = listHatchSegments(bounds, HATCH_SPACING_PX / scale);
  const pattern = listPatternSegments(cut, bounds, context);
  return {
    shapes: [
      createShape(
        `offcut-${cut.number}`,
        [buildRectanglePath(bounds), buildSegmentsPath(hatch)],
        { stroke: colors.disabled, strokeWidthPx: 1 },
      ),
      createShape(`pieces-${cut.number}`, piecePaths, {
        fill: style.fill,
        stroke: style.text,
        strokeWidthPx: 1,
      }),
      createShape(`pattern-${cut.number}`, [buildSegmentsPath(pattern)], {
        stroke: style.text,
        strokeWidthPx: 1,
        dashPx: [2, 3],
        opacity: 0.2,
      }),
      createShape(`cut-lines-${cut.number}`, [buildSegmentsPath(cutLines)], {
        stroke: planColors.wall,
        strokeWidthPx: 1.5,
      }),
    ],
    labels: [...buildNumberLabels(cut, startMm, scale), ...pieceLabels],
  };
}

export function getRollDrawingHeight({ rollWidthMm }, scale) {
  return ROLL_MARGINS_PX.top + rollWidthMm * scale + ROLL_MARGINS_PX.bottom;
}

/**
 * Draws `cuts` of a roll plan end to end at `scale` points per millimeter.
 * Returns the `drawing` with the `viewport`, `width` and `height` to paint it.
 */
export function buildRollDrawing(
  rollPlan,
  { plan, units, scale, cuts = rollPlan.cuts, selectedCutId = null },
) {
  const { rollWidthMm, repeatMm } = rollPlan;
  const context = { plan, units, scale, selectedCutId, rollWidthMm, repeatMm };
  const drawings = [];
  let lengthMm = 0;
  for (const cut of cuts) {
    drawings.push(buildCutDrawing(cut, lengthMm, context));
    lengthMm += cut.lengthMm;
  }
  return {
    drawing: mergeDrawings(drawings),
    viewport: { x: 0, y: ROLL_MARGINS_PX.top, scale },
    width: lengthMm * scale,
    height: getRollDrawingHeight(rollPlan, scale),
  };
}
