import { colors, planColors, tones } from '../../constants/theme';
import { sumBy } from '../../utils/sumBy';
import { computeBounds } from '../geometry/bounds';
import {
  computeOutwardNormal,
  createUnitVector,
  offsetPoint,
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
// Fits a typical name and area at full size.
const BLOCK_WIDTH_PX = 90;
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

/**
 * Lays out a name and detail lines within `space`, a result of
 * `findLabelPoint`. Returns `{ labels, arrowPath }`, empty if nothing fits.
 */
function placeLabelBlock(content, space, { scale, labelSpace }) {
  const box = {
    width: space.widthMm * scale - PADDING_PX,
    height: space.heightMm * scale - PADDING_PX,
  };
  const block =
    Math.max(box.width, box.height) > 2 * MIN_FONT_SIZE_PX &&
    fitLines(content, box);
  if (!block) {
    return { labels: [], arrowPath: '' };
  }
  const { lines, angleRad } = block;
  const pileDirection =
    content.pileAngleRad === undefined
      ? null
      : createUnitVector(content.pileAngleRad);
  const arrowHeight = 8 + ARROW_LENGTH_PX * Math.abs(pileDirection?.y ?? 0);
  const hasArrow =
    pileDirection !== null &&
    angleRad === 0 &&
    computeHeight(lines) + arrowHeight <= box.height;

  const down = createUnitVector(angleRad + Math.PI / 2);
  let top = -(computeHeight(lines) + (hasArrow ? arrowHeight : 0)) / 2;
  const takeRow = height => {
    top += height;
    return offsetPoint(space, down, (top - height / 2) / scale);
  };
  const labels = lines.map(line => ({
    ...line,
    angleRad,
    point: takeRow(line.fontSize * LINE_HEIGHT_EM),
  }));
  const arrow = hasArrow && {
    center: offsetPoint(takeRow(arrowHeight), down, 2 / scale),
    direction: pileDirection,
    lengthMm: ARROW_LENGTH_PX / scale,
    headMm: 6 / scale,
  };
  const boundsList = labels.map(label => getLabelBounds(label, scale));
  if (arrow) {
    const ends = [-0.5, 0.5].map(ratio =>
      offsetPoint(arrow.center, pileDirection, ratio * arrow.lengthMm),
    );
    const barbs = [-1, 1].map(side =>
      offsetPoint(
        arrow.center,
        computeOutwardNormal(pileDirection),
        (side * arrow.headMm) / 2,
      ),
    );
    boundsList.push(computeBounds([...ends, ...barbs]));
  }
  return labelSpace.tryReserve(...boundsList)
    ? { labels, arrowPath: arrow ? buildArrowPath(arrow) : '' }
    : { labels: [], arrowPath: '' };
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

/**
 * Returns the wider side of `space` when a vertical seam would cross the label,
 * provided that a label fits on that side.
 */
function avoidSeams(space, seams, scale) {
  const blockWidthMm = BLOCK_WIDTH_PX / scale;
  const seam = seams.find(
    ({ start, end }) =>
      Math.abs(start.x - end.x) < 1 &&
      Math.abs(start.x - space.x) < blockWidthMm / 2 &&
      (start.y - space.y) * (end.y - space.y) < 0,
  );
  if (!seam) {
    return space;
  }
  const seamX = seam.start.x;
  const edgeX = space.x + (seamX < space.x ? 1 : -1) * (space.widthMm / 2);
  const widthMm = Math.abs(edgeX - seamX);
  return widthMm < blockWidthMm
    ? space
    : { ...space, x: (seamX + edgeX) / 2, widthMm };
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

/** Returns each room's name, area, flag and pile arrow, as far as they fit. */
export function buildRoomLabels(rooms, context) {
  const { rollLayoutsByRoomId, areSeamsVisible, scale } = context;
  const blocks = rooms.map(room => {
    const layout = rollLayoutsByRoomId.get(room.id);
    const seams = areSeamsVisible && layout ? layout.seams : [];
    return placeLabelBlock(
      {
        name: room.name,
        details: listRoomDetails(room, context),
        pileAngleRad: layout?.pileAngleRad,
      },
      avoidSeams(findLabelSpace(room, scale), seams, scale),
      context,
    );
  });
  return {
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
