import { colors, planColors, tones } from '../../constants/theme';
import { sumBy } from '../../utils/sumBy';
import {
  computeBounds,
  createCenteredBounds,
  getBoundsCenter,
  listBoundsCorners,
} from '../geometry/bounds';
import { isPointInPolygon } from '../geometry/polygon';
import {
  addVectors,
  computeOutwardNormal,
  createUnitVector,
  offsetPoint,
  subtractVectors,
} from '../geometry/vector';
import { findOverlappingRoomIds } from '../plan/findOverlappingRoomIds';
import { needsMeasurementCheck } from '../plan/measurementStatus';
import {
  computeRoomArea,
  getRoomLabelPoint,
  getRoomOutline,
} from '../plan/roomGeometry';
import { formatArea } from '../units/formatArea';
import { estimateTextWidth, getLabelBounds, shortenText } from './labelLayout';
import { buildArrowPath } from './pathData';
import { interruptSeams, listClearBounds } from './seamClearance';
import { createShape } from './shapes';

const MIN_FONT_SIZE_PX = 9.5;
// In order of preference: a smaller name reads better than a broken one.
const NAME_STYLES = [
  { fontSize: 13, canWrap: false },
  { fontSize: 11, canWrap: false },
  { fontSize: 11, canWrap: true },
  { fontSize: MIN_FONT_SIZE_PX, canWrap: true },
];
const LINE_HEIGHT_EM = 1.25;
const PADDING_PX = 5;
const BLOCK_HEIGHT_PX = 48;
// Also closes the gap above the pile arrow, where a dot of seam would show.
const SEAM_CLEARANCE_PX = 3.5;
const ARROW_LENGTH_PX = 20;
const VERTICAL_RAD = -Math.PI / 2;

/** Breaks text at spaces; a word wider than `width` stays on its own line. */
function wrapText(text, fontSize, width) {
  const lines = [];
  for (const word of text.trim().split(/\s+/)) {
    const joined = `${lines[lines.length - 1]} ${word}`;
    if (lines.length > 0 && estimateTextWidth(joined, fontSize) <= width) {
      lines[lines.length - 1] = joined;
    } else {
      lines.push(word);
    }
  }
  return lines;
}

const createNameLine = (text, fontSize) => ({
  text,
  fontSize,
  fontWeight: '700',
  color: planColors.label,
});

const computeHeight = lines =>
  sumBy(lines, line => line.fontSize * LINE_HEIGHT_EM);

/** Returns the first block of lines that fits `box`, from fullest to shortest. */
function fitLines({ name, details }, box) {
  const turnedBox = { width: box.height, height: box.width };
  const tryBlock = (getNameLines, fontSize, blockDetails, angleRad) => {
    const { width, height } = angleRad === 0 ? box : turnedBox;
    const lines = [
      ...getNameLines(width).map(text => createNameLine(text, fontSize)),
      ...blockDetails.map(detail => ({ ...detail, fontSize: fontSize - 1 })),
    ];
    const doesFit =
      computeHeight(lines) <= height &&
      lines.every(line => estimateTextWidth(line.text, line.fontSize) <= width);
    return doesFit ? { lines, angleRad } : null;
  };
  for (const blockDetails of [details, details.slice(0, 1), []]) {
    for (const angleRad of [0, VERTICAL_RAD]) {
      for (const { fontSize, canWrap } of NAME_STYLES) {
        const getNameLines = width =>
          canWrap ? wrapText(name, fontSize, width) : [name];
        const block = tryBlock(getNameLines, fontSize, blockDetails, angleRad);
        if (block) {
          return block;
        }
      }
    }
  }
  return tryBlock(
    width => [shortenText(name, MIN_FONT_SIZE_PX, width)],
    MIN_FONT_SIZE_PX,
    [],
    box.height > box.width ? VERTICAL_RAD : 0,
  );
}

/** Returns the lines and pile arrow that fit `space`, a result of `findLabelPoint`. */
function fitBlock(content, space, scale) {
  const box = {
    width: space.widthMm * scale - PADDING_PX,
    height: space.heightMm * scale - PADDING_PX,
  };
  const block =
    Math.max(box.width, box.height) > 2 * MIN_FONT_SIZE_PX &&
    fitLines(content, box);
  if (!block) {
    return null;
  }
  if (content.pileAngleRad === undefined || block.angleRad !== 0) {
    return block;
  }
  const pileDirection = createUnitVector(content.pileAngleRad);
  const arrowHeight = 8 + ARROW_LENGTH_PX * Math.abs(pileDirection.y);
  return computeHeight(block.lines) + arrowHeight <= box.height
    ? { ...block, pileDirection, arrowHeight }
    : block;
}

function getArrowBounds({ center, direction, lengthMm, headMm }) {
  const normal = computeOutwardNormal(direction);
  return computeBounds(
    [-0.5, 0.5].flatMap(ratio => [
      offsetPoint(center, direction, ratio * lengthMm),
      offsetPoint(center, normal, ratio * headMm),
    ]),
  );
}

/** Returns `{ labels, arrowPath, boundsList }` for `block` around `center`. */
function positionBlock(block, center, scale) {
  const { lines, angleRad, pileDirection, arrowHeight = 0 } = block;
  const down = createUnitVector(angleRad + Math.PI / 2);
  let top = -(computeHeight(lines) + arrowHeight) / 2;
  const takeRow = height => {
    top += height;
    return offsetPoint(center, down, (top - height / 2) / scale);
  };
  const labels = lines.map(line => ({
    ...line,
    angleRad,
    point: takeRow(line.fontSize * LINE_HEIGHT_EM),
  }));
  const boundsList = labels.map(label => getLabelBounds(label, scale));
  if (!pileDirection) {
    return { labels, arrowPath: '', boundsList };
  }
  const arrow = {
    center: offsetPoint(takeRow(arrowHeight), down, 2 / scale),
    direction: pileDirection,
    lengthMm: ARROW_LENGTH_PX / scale,
    headMm: 6 / scale,
  };
  return {
    labels,
    arrowPath: buildArrowPath(arrow),
    boundsList: [...boundsList, getArrowBounds(arrow)],
  };
}

function addSeamClearance({ minX, minY, maxX, maxY }, scale) {
  const marginMm = SEAM_CLEARANCE_PX / scale;
  return {
    minX: minX - marginMm,
    minY: minY - marginMm,
    maxX: maxX + marginMm,
    maxY: maxY + marginMm,
  };
}

/** Returns the room's free space, narrowed to clear any wall that juts into it. */
function findLabelSpace(room, scale) {
  const space = getRoomLabelPoint(room);
  const halfHeightMm =
    Math.min(space.heightMm, BLOCK_HEIGHT_PX / scale) / 2 - 1;
  const clearWidthsMm = getRoomOutline(room)
    .filter(({ y }) => Math.abs(y - space.y) < halfHeightMm)
    .map(({ x }) => 2 * Math.abs(x - space.x));
  return { ...space, widthMm: Math.min(space.widthMm, ...clearWidthsMm) };
}

/** Positions `block` beside the `seams` if it fits there, and otherwise in the center of `space`. */
function positionBesideSeams(block, { room, space, seams }, scale) {
  const centered = positionBlock(block, space, scale);
  if (seams.length === 0) {
    return centered;
  }
  const bounds = addSeamClearance(
    computeBounds(centered.boundsList.flatMap(listBoundsCorners)),
    scale,
  );
  const area = createCenteredBounds(space, space.widthMm, space.heightMm);
  // The size of `space` is approximate, so its corners can lie beyond a wall.
  const clearBounds = listClearBounds(bounds, seams, area).find(candidate =>
    listBoundsCorners(candidate).every(corner =>
      isPointInPolygon(corner, getRoomOutline(room)),
    ),
  );
  if (!clearBounds) {
    return centered;
  }
  const offset = subtractVectors(
    getBoundsCenter(clearBounds),
    getBoundsCenter(bounds),
  );
  return positionBlock(block, addVectors(space, offset), scale);
}

function listRoomDetails(room, { plan, units, areFlagsVisible }) {
  const details = [
    {
      text: formatArea(computeRoomArea(plan, room), units),
      fontWeight: '400',
      color: planColors.labelSecondary,
    },
  ];
  if (!areFlagsVisible) {
    return details;
  }
  const addFlag = (text, tone) =>
    details.push({ text, fontWeight: '700', color: tone.foreground });
  if (findOverlappingRoomIds(plan).includes(room.id)) {
    addFlag('Overlaps', tones.red);
  } else if (needsMeasurementCheck(room)) {
    addFlag('Check measurements', tones.amber);
  }
  return details;
}

/** Returns the room's `{ labels, arrowPath }`, and its `seams` less what they cover. */
function placeRoomLabel(room, context) {
  const { rollLayoutsByRoomId, areSeamsVisible, scale, labelSpace } = context;
  const layout = rollLayoutsByRoomId.get(room.id);
  const seams = areSeamsVisible && layout ? layout.seams : [];
  const space = findLabelSpace(room, scale);
  const content = {
    name: room.name,
    details: listRoomDetails(room, context),
    pileAngleRad: layout?.pileAngleRad,
  };
  const block = fitBlock(content, space, scale);
  const positioned =
    block && positionBesideSeams(block, { room, space, seams }, scale);
  if (!positioned || !labelSpace.tryReserve(...positioned.boundsList)) {
    return { labels: [], arrowPath: '', seams };
  }
  return {
    labels: positioned.labels,
    arrowPath: positioned.arrowPath,
    // Row by row, so that a seam continues beside a short row.
    seams: positioned.boundsList.reduce(
      (remaining, bounds) =>
        interruptSeams(remaining, addSeamClearance(bounds, scale)),
      seams,
    ),
  };
}

/**
 * Returns a drawing of each room's name, area, flag and pile arrow, as far as
 * they fit, with the `seams` to draw around them.
 */
export function buildRoomLabels(rooms, context) {
  const blocks = rooms.map(room => placeRoomLabel(room, context));
  return {
    seams: blocks.flatMap(({ seams }) => seams),
    shapes: [
      createShape(
        'pile-arrows',
        blocks.map(({ arrowPath }) => arrowPath),
        { stroke: colors.action, strokeWidthPx: 1.5 },
      ),
    ],
    labels: blocks.flatMap(({ labels }) => labels),
  };
}
