import { formatCount } from '../../estimate/formatEstimate';
import { getCyclicItem } from '../../geometry/polygon';
import { listWallSegments } from '../../plan/walls';
import { formatDetailSize } from '../../products/describeProduct';
import { computeStairsArea } from '../../stairs/computeStairsArea';
import { formatArea } from '../../units/formatArea';
import { formatDetailLength, formatLength } from '../../units/formatLength';
import { getWallElevation } from '../../wallStack/wallElevation';
import {
  createHeading,
  createParagraphs,
  createTableSection,
} from '../layout/blocks';
import { createLine, joinDetails, stackLines } from '../layout/text';

const createFigureColumn = (label, widthPx) => ({
  label,
  widthPx,
  isNumeric: true,
});
const findProductName = ({ products }, productId) =>
  products.find(({ id }) => id === productId)?.name;

function describeStairs(stairs, plan, units) {
  const { kind, landingLengthMm, landingWidthMm, winderCount, openSideCount } =
    stairs;
  return joinDetails([
    findProductName(plan, stairs.productId),
    kind === 'landing' &&
      `Landing ${formatDetailSize(landingLengthMm, landingWidthMm, units)}`,
    winderCount > 0 && formatCount(winderCount, 'winder'),
    openSideCount > 0 && formatCount(openSideCount, 'open side'),
  ]);
}

export function createStairsSection({ project: { plan }, units, page }) {
  return createTableSection({
    title: 'Stairs',
    columns: [
      { label: 'Flight' },
      createFigureColumn('Steps', 60),
      ...['Tread', 'Riser', 'Nosing', 'Width'].map(label =>
        createFigureColumn(label, 80),
      ),
      createFigureColumn('Area', 100),
    ],
    rows: plan.stairs.map(stairs => ({
      cells: [
        [
          createLine(stairs.name, 'strong'),
          createLine(describeStairs(stairs, plan, units), 'detail'),
        ],
        stairs.steps,
        ...[
          stairs.treadMm,
          stairs.riserMm,
          stairs.nosingMm,
          stairs.widthMm,
        ].map(lengthMm => formatDetailLength(lengthMm, units)),
        formatArea(computeStairsArea(stairs), units),
      ],
    })),
    widthPx: page.contentWidthPx,
  });
}

// Clockwise from the positive x axis, with y pointing down.
const SIDE_NAMES = [
  'right',
  'bottom right',
  'bottom',
  'bottom left',
  'left',
  'top left',
  'top',
  'top right',
];

/** Names a wall by its number and by its side of the room on the plan. */
function nameWall({ room, index, outwardNormal }) {
  const turnCount =
    Math.atan2(outwardNormal.y, outwardNormal.x) / (2 * Math.PI);
  const side = getCyclicItem(
    SIDE_NAMES,
    Math.round(turnCount * SIDE_NAMES.length),
  );
  return `${room.name}, wall ${index + 1} (${side})`;
}

function createWallStackRows(segment, { project: { plan }, units }) {
  const { lengthMm, bands } = getWallElevation(plan, segment);
  return bands.map((band, index) => {
    const isLast = index === bands.length - 1;
    return {
      className: isLast ? '' : 'plain',
      isKeptWithNext: !isLast,
      cells: [
        index === 0 ? [createLine(nameWall(segment), 'strong')] : '',
        index === 0 ? formatLength(lengthMm, units) : '',
        findProductName(plan, band.productId),
        formatDetailLength(band.bottomMm, units),
        formatDetailLength(band.topMm, units),
        formatArea(band.areaMm2, units),
      ],
    };
  });
}

export function createWallStacksSection(context) {
  return createTableSection({
    title: 'Wall stacks',
    detail:
      'Sides are as drawn on the plan. Heights are from the floor, and areas leave out doors.',
    columns: [
      { label: 'Wall', widthPx: 190 },
      { label: 'Length', widthPx: 90 },
      { label: 'Product' },
      createFigureColumn('From', 80),
      createFigureColumn('To', 80),
      createFigureColumn('Area', 100),
    ],
    rows: context.project.plan.rooms
      .flatMap(room => listWallSegments(room))
      .filter(({ wall }) => wall.wallStack.length > 0)
      .flatMap(segment => createWallStackRows(segment, context)),
    widthPx: context.page.contentWidthPx,
  });
}

export function createNotesSection({ project, page: { contentWidthPx } }) {
  const roomBlocks = project.plan.rooms
    .filter(room => room.note?.trim())
    .flatMap(room => [
      {
        ...stackLines([createLine(room.name, 'strong')], contentWidthPx),
        gapPx: 8,
        isKeptWithNext: true,
      },
      ...createParagraphs(room.note, 'body', contentWidthPx),
    ]);
  const blocks = [
    ...createParagraphs(project.notes ?? '', 'body', contentWidthPx),
    ...roomBlocks,
  ];
  return blocks.length > 0
    ? [createHeading('Notes', null, contentWidthPx), ...blocks]
    : [];
}
