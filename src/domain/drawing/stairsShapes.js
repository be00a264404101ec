import { colors, floorColors, planColors } from '../../constants/theme';
import { computeBounds, getBoundsCenter } from '../geometry/bounds';
import {
  computeDirection,
  computeDistance,
  computeMidpoint,
  computeOutwardNormal,
  offsetPoint,
} from '../geometry/vector';
import { findProduct } from '../products/productEdits';
import {
  getStairsFootprint,
  getStairsWalkLine,
  listStairsTreadLines,
} from '../stairs/getStairsFootprint';
import {
  computeUprightAngle,
  getLabelBounds,
  shortenText,
} from './labelLayout';
import {
  buildArrowPath,
  buildPolygonPath,
  buildSegmentsPath,
} from './pathData';
import { createShape } from './shapes';

const MIN_TREAD_PX = 3;
const NAME_FONT_SIZE_PX = 11;
const NAME_OFFSET_PX = 11;

/** Returns the flights whose steps are large enough to draw and label. */
export function listDetailedFlights(flights, scale) {
  return flights.filter(stairs => stairs.treadMm * scale >= MIN_TREAD_PX);
}

function buildWalkArrowPath(stairs, scale) {
  const { start, end } = getStairsWalkLine(stairs);
  return buildArrowPath({
    center: computeMidpoint(start, end),
    direction: computeDirection(start, end),
    lengthMm: computeDistance(start, end),
    headMm: Math.min(7 / scale, stairs.widthMm / 3),
  });
}

/** Returns each flight with its steps and an arrow that points upstairs. */
export function buildStairsShapes(plan, flights, scale) {
  const detailedFlights = listDetailedFlights(flights, scale);
  const footprints = flights.map(stairs => {
    const type = findProduct(plan, stairs.productId)?.type ?? 'none';
    return createShape(
      `stairs-${stairs.id}`,
      [buildPolygonPath(getStairsFootprint(stairs))],
      {
        fill: floorColors[type].fill,
        stroke: planColors.wall,
        strokeWidthPx: 1.5,
      },
    );
  });
  return [
    ...footprints,
    createShape(
      'stairs-treads',
      detailedFlights.map(listStairsTreadLines).map(buildSegmentsPath),
      { stroke: planColors.dimension, strokeWidthPx: 0.75 },
    ),
    createShape(
      'stairs-arrows',
      detailedFlights.map(stairs => buildWalkArrowPath(stairs, scale)),
      { stroke: colors.action, strokeWidthPx: 1.5 },
    ),
  ];
}

function placeName(stairs, { scale, labelSpace, isClearOfFloors }) {
  const { start, end } = getStairsWalkLine(stairs);
  const direction = computeDirection(start, end);
  const normal = computeOutwardNormal(direction);
  const lengthPx = stairs.steps * stairs.treadMm * scale;
  const label = {
    text: shortenText(stairs.name, NAME_FONT_SIZE_PX, lengthPx),
    fontSize: NAME_FONT_SIZE_PX,
    fontWeight: '700',
    color: planColors.label,
    angleRad: computeUprightAngle(direction),
  };
  const offsetMm = stairs.widthMm / 2 + NAME_OFFSET_PX / scale;
  const besideLabels = [-offsetMm, offsetMm]
    .map(distanceMm => ({
      ...label,
      point: offsetPoint(computeMidpoint(start, end), normal, distanceMm),
    }))
    .filter(isClearOfFloors);
  const centeredLabel = {
    ...label,
    fontSize: NAME_FONT_SIZE_PX - 2,
    point: getBoundsCenter(computeBounds([start, end])),
    badgeColor: colors.card,
  };
  return (
    [...besideLabels, centeredLabel].find(candidate =>
      labelSpace.tryReserve(getLabelBounds(candidate, scale)),
    ) ?? []
  );
}

/** Returns each flight's name beside it or, among rooms, on it. */
export function buildStairsLabels(flights, context) {
  return listDetailedFlights(flights, context.scale).flatMap(stairs =>
    placeName(stairs, context),
  );
}
