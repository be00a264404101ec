import { sumBy } from '../../../utils/sumBy';
import { getCyclicItem } from '../../geometry/polygon';
import { listWallSegments } from '../../plan/walls';
import { findProduct } from '../../products/productEdits';
import { formatArea } from '../../units/formatArea';
import { formatDetailLength } from '../../units/formatLength';
import { getWallElevation } from '../../wallStack/wallElevation';
import { createTableSection } from '../layout/blocks';
import { createLine } from '../layout/text';

const COLUMNS = [
  { label: 'Walls', widthPx: 220 },
  { label: 'Product' },
  { label: 'From', widthPx: 90, isNumeric: true },
  { label: 'To', widthPx: 90, isNumeric: true },
  { label: 'Area', widthPx: 100, isNumeric: true },
];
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

/** Returns a wall's number and its side of the room on the plan: `2 (right)`. */
function nameWall({ index, outwardNormal: { x, y } }) {
  const turnCount = Math.atan2(y, x) / (2 * Math.PI);
  const sideIndex = Math.round(turnCount * SIDE_NAMES.length);
  return `${index + 1} (${getCyclicItem(SIDE_NAMES, sideIndex)})`;
}

function nameWalls(segments) {
  const { room } = segments[0];
  if (segments.length === room.walls.length) {
    return `${room.name}, all walls`;
  }
  const noun = segments.length === 1 ? 'wall' : 'walls';
  return `${room.name}, ${noun} ${segments.map(nameWall).join(', ')}`;
}

/** Groups the room's tiled walls by equal stacks. */
function groupWalls(room) {
  const segmentsByStack = new Map();
  for (const segment of listWallSegments(room)) {
    const key = segment.wall.wallStack
      .map(({ productId, heightMm }) => `${productId}:${heightMm}`)
      .join();
    if (key) {
      segmentsByStack.set(key, [...(segmentsByStack.get(key) ?? []), segment]);
    }
  }
  return [...segmentsByStack.values()];
}

function createStackRows(segments, { project: { plan }, units }) {
  const stacks = segments.map(segment =>
    // A lowered ceiling can leave a band with no height.
    getWallElevation(plan, segment).bands.filter(
      band => band.topMm > band.bottomMm,
    ),
  );
  return stacks[0].map(({ productId, bottomMm, topMm }, index) => {
    const isLast = index === stacks[0].length - 1;
    return {
      className: isLast ? '' : 'plain',
      isKeptWithNext: !isLast,
      cells: [
        [index === 0 && createLine(nameWalls(segments), 'strong')],
        findProduct(plan, productId).name,
        formatDetailLength(bottomMm, units),
        formatDetailLength(topMm, units),
        formatArea(
          sumBy(stacks, bands => bands[index].areaMm2),
          units,
        ),
      ],
    };
  });
}

export function createWallStacksSection(context) {
  return createTableSection({
    title: 'Wall stacks',
    detail:
      'Sides are as drawn on the plan. Heights are from the floor, and areas leave out doors.',
    columns: COLUMNS,
    rows: context.project.plan.rooms
      .flatMap(groupWalls)
      .flatMap(segments => createStackRows(segments, context)),
    widthPx: context.page.contentWidthPx,
  });
}
