// Builders of the blocks that `paginateBlocks` takes. Each height includes the
// padding and borders of its class in buildStyleSheet.js.
import { sumBy } from '../../../utils/sumBy';
import { markup } from './markup';
import { createLine, stackLines } from './text';

const SECTION_GAP_PX = 22;
export const CELL_PADDING_PX = 8;
export const ROW_PADDING_PX = 5;
const HEADING_PADDING_PX = 6;
const MIN_ROW_COUNT_AT_BREAK = 3;
const MAX_PARAGRAPH_LENGTH = 1000;

export function createHeading(title, detail, widthPx) {
  const { content, heightPx } = stackLines(
    [createLine(title, 'heading'), createLine(detail, 'detail')],
    widthPx,
  );
  return {
    content: markup`<div style="padding-bottom:${HEADING_PADDING_PX}px">${content}</div>`,
    heightPx: heightPx + HEADING_PADDING_PX,
    gapPx: SECTION_GAP_PX,
    isKeptWithNext: true,
  };
}

// A block is never split, so none may be taller than a page.
function splitParagraph(paragraph) {
  // By code point, so that a split never divides a surrogate pair.
  const characters = [...paragraph];
  if (characters.length <= MAX_PARAGRAPH_LENGTH) {
    return [paragraph];
  }
  const spaceIndex = characters.lastIndexOf(' ', MAX_PARAGRAPH_LENGTH);
  const endIndex = spaceIndex > 0 ? spaceIndex : MAX_PARAGRAPH_LENGTH;
  return [
    characters.slice(0, endIndex).join(''),
    ...splitParagraph(characters.slice(endIndex).join('').trimStart()),
  ];
}

/** Returns one block for each paragraph of `text`. */
export function createParagraphs(text, styleName, widthPx) {
  return text
    .split('\n')
    .filter(paragraph => paragraph.trim())
    .flatMap(splitParagraph)
    .map(paragraph => ({
      ...stackLines([createLine(paragraph, styleName)], widthPx),
      gapPx: 3,
    }));
}

/** Returns whether a break after row `index` would strand too few of `rowCount`. */
export function isPoorBreak(index, rowCount) {
  const followingCount = rowCount - index - 1;
  return (
    followingCount > 0 &&
    Math.min(index + 1, followingCount) < MIN_ROW_COUNT_AT_BREAK
  );
}

const toLines = cell =>
  Array.isArray(cell) ? cell : [createLine(cell, 'body')];

/** Creates a table row. A cell is text or an array of lines. */
export function createRow(columns, cells, className = '') {
  const stacks = columns.map((column, index) =>
    stackLines(toLines(cells[index]), column.widthPx - 2 * CELL_PADDING_PX),
  );
  const renderCell = ({ widthPx, isNumeric }, index) =>
    markup`<div class="${isNumeric ? 'numeric' : ''}" style="width:${widthPx}px">${stacks[index].content}</div>`;
  return {
    content: markup`<div class="row ${className}">${columns.map(renderCell)}</div>`,
    heightPx:
      Math.max(...stacks.map(stack => stack.heightPx)) + 2 * ROW_PADDING_PX + 1,
  };
}

/**
 * Returns a header and one block for each of `rows`, `{ cells, className,
 * isKeptWithNext, groupName }`. The header repeats on each page and names the
 * group that continues there. The column without a `widthPx` takes the rest.
 */
export function createTable({ columns, rows, widthPx }) {
  const fixedPx = sumBy(columns, column => column.widthPx ?? 0);
  const sizedColumns = columns.map(column => ({
    widthPx: widthPx - fixedPx,
    ...column,
  }));
  const createHeader = (firstLabel = columns[0].label) => ({
    ...createRow(
      sizedColumns,
      columns.map(({ label }, index) => [
        createLine(index === 0 ? firstLabel : label, 'label'),
      ]),
      'header',
    ),
    isKeptWithNext: true,
  });
  return [
    createHeader(),
    ...rows.map(({ cells, className, isKeptWithNext, groupName }, index) => ({
      ...createRow(sizedColumns, cells, className),
      isKeptWithNext: isKeptWithNext || isPoorBreak(index, rows.length),
      createRepeatedHeader: () =>
        createHeader(groupName && `${groupName}, continued`),
    })),
  ];
}

/** Returns a heading and its table, or nothing for a table without rows. */
export function createTableSection({ title, detail, ...table }) {
  return table.rows.length === 0
    ? []
    : [createHeading(title, detail, table.widthPx), ...createTable(table)];
}
