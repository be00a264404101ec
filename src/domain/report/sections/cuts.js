import { formatCount } from '../../../utils/formatCount';
import { renderDrawingSvg } from '../../drawing/renderPlanSvg';
import { describeProduct } from '../../products/describeProduct';
import { buildRollDrawing } from '../../rollPlan/buildRollDrawing';
import {
  describeCut,
  describeCutPattern,
  formatCutSize,
  listPieceLines,
} from '../../rollPlan/cutTexts';
import { formatRollLength } from '../../units/formatLength';
import { createHeading, createTable } from '../layout/blocks';
import { markup, trustMarkup } from '../layout/markup';
import { createLine, joinDetails } from '../layout/text';

const ROLL_WIDTH_PX = 120;
// Keeps the outermost cut lines inside the picture.
const EDGE_PX = 2;
// A diagram of up to this many lines shares a page with the start of its list.
const KEPT_LINE_COUNT = 3;
const COLUMNS = [
  { label: 'Cut', widthPx: 104 },
  { label: 'Length × width', widthPx: 172 },
  { label: 'Goes to' },
  { label: 'Pattern', widthPx: 232 },
];

/** Wraps `cuts` into lines of at most `maxLengthMm`, in cutting order. */
function wrapCuts(cuts, maxLengthMm) {
  const lines = [];
  let usedMm = Infinity;
  for (const cut of cuts) {
    if (usedMm + cut.lengthMm > maxLengthMm) {
      lines.push([]);
      usedMm = 0;
    }
    lines[lines.length - 1].push(cut);
    usedMm += cut.lengthMm;
  }
  return lines;
}

function createRollDiagram(rollPlan, cuts, { project, units, page }) {
  const widthPx = page.contentWidthPx - 2 * EDGE_PX;
  const scale = Math.min(
    ROLL_WIDTH_PX / rollPlan.rollWidthMm,
    widthPx / Math.max(...cuts.map(cut => cut.lengthMm)),
  );
  return wrapCuts(cuts, widthPx / scale).map((lineCuts, index) => {
    const { drawing, viewport, height } = buildRollDrawing(rollPlan, {
      plan: project.plan,
      units,
      scale,
      cuts: lineCuts,
    });
    const heightPx = Math.ceil(height);
    const svg = renderDrawingSvg(
      drawing,
      { ...viewport, x: EDGE_PX },
      { width: page.contentWidthPx, height: heightPx },
    );
    return {
      content: markup`<div class="roll" style="height:${heightPx}px">${trustMarkup(svg)}</div>`,
      heightPx,
      gapPx: 4,
      isKeptWithNext: index < KEPT_LINE_COUNT,
    };
  });
}

function createCutRows(cut, { rollPlan }, { project, units }) {
  const pieceLines =
    cut.pieces.length > 1
      ? listPieceLines(cut, project.plan, rollPlan, units)
      : [];
  const number = cut.isFirstCut ? `${cut.number} ★ First cut` : cut.number;
  const rowCells = [
    [
      [createLine(number, 'strong')],
      [createLine(formatCutSize(cut, units), 'strong')],
      pieceLines.length > 0
        ? formatCount(cut.pieces.length, 'piece')
        : describeCut(cut, project.plan, rollPlan),
      [createLine(describeCutPattern(cut, units), 'detail')],
    ],
    ...pieceLines.map(({ label, size, description }) =>
      [label, size, description].map(text => [createLine(text, 'detail')]),
    ),
  ];
  return rowCells.map((cells, index) => {
    const isLast = index === rowCells.length - 1;
    return {
      cells,
      className: `${isLast ? '' : 'plain'} ${cut.isFirstCut ? 'highlighted' : ''}`,
      isKeptWithNext: index === 0 && !isLast,
    };
  });
}

function createRollBlocks(order, roll, context) {
  const { product, rollPlan } = order;
  const { units, page } = context;
  const cuts = rollPlan.cuts.filter(cut => cut.rollNumber === roll.number);
  const rollName =
    rollPlan.rolls.length > 1
      ? `${product.name}, roll ${roll.number} of ${rollPlan.rolls.length}`
      : product.name;
  const [header, ...rows] = createTable({
    columns: rollPlan.repeatMm ? COLUMNS : COLUMNS.slice(0, -1),
    rows: cuts.flatMap(cut => createCutRows(cut, order, context)),
    widthPx: page.contentWidthPx,
  });
  return [
    createHeading(
      `Cuts: ${rollName}`,
      joinDetails([
        describeProduct(product, units),
        `${formatRollLength(roll.lengthMm, units)} in ${formatCount(cuts.length, 'cut')}`,
        'Cut in this order; hatching is offcut',
      ]),
      page.contentWidthPx,
    ),
    ...createRollDiagram(rollPlan, cuts, context),
    { ...header, gapPx: 12 },
    ...rows,
  ];
}

/** The diagram and the cut list of each roll. */
export function createCutsSection(context) {
  return context.estimate.orders
    .filter(order => order.isRoll)
    .flatMap(order =>
      order.rollPlan.rolls.flatMap(roll =>
        createRollBlocks(order, roll, context),
      ),
    );
}
