// Textures are generated as horizontal and vertical segments in a frame that is
// rotated to the lay direction, clipped to the room and rotated back. This needs
// no SVG pattern or clip path, which are slow on Android.
import { computeBounds } from '../geometry/bounds';
import { listInteriorRanges } from '../geometry/listInteriorRanges';
import { rotateVector } from '../geometry/vector';
import { getRoomLayout } from '../plan/roomLayout';
import { isRollProduct } from '../products/isRollProduct';
import { getUnitSize, hasPlankShape } from '../products/unitSize';
import { buildSegmentsPath } from './pathData';
import { getRoomCenterline, CENTERLINE_OFFSET_MM } from './wallCenterline';

const MIN_UNIT_WIDTH_PX = 3.5;
const MAX_UNIT_COUNT = 3000;
const MIN_ROLL_SPACING_PX = 7;
const MAX_ROLL_LINE_COUNT = 400;
const DIAGONAL_RAD = Math.PI / 4;

function listPositions(min, max, step) {
  const positions = [];
  for (let position = min; position < max; position += step) {
    positions.push(position);
  }
  return positions;
}

const createRow = (y, minX, maxX) => ({
  axis: 'y',
  position: y,
  min: minX,
  max: maxX,
});
const createColumn = (x, minY, maxY) => ({
  axis: 'x',
  position: x,
  min: minY,
  max: maxY,
});

function listRows({ minX, minY, maxX, maxY }, spacingMm) {
  return listPositions(minY + spacingMm, maxY, spacingMm).map(y =>
    createRow(y, minX, maxX),
  );
}

function listStraightJoints(bounds, { lengthMm, widthMm }) {
  const { minX, minY, maxX, maxY } = bounds;
  return [
    ...listRows(bounds, widthMm),
    ...listPositions(minX + lengthMm, maxX, lengthMm).map(x =>
      createColumn(x, minY, maxY),
    ),
  ];
}

/** Staggers tiles by a half and planks by a third of their length. */
function listOffsetJoints(bounds, { lengthMm, widthMm }) {
  const { minX, minY, maxX, maxY } = bounds;
  const cycleRowCount = hasPlankShape({ lengthMm, widthMm }) ? 3 : 2;
  const endJoints = listPositions(minY, maxY, widthMm).flatMap((y, index) => {
    const shiftMm = (lengthMm * (1 + (index % cycleRowCount))) / cycleRowCount;
    return listPositions(minX + shiftMm, maxX, lengthMm).map(x =>
      createColumn(x, y, y + widthMm),
    );
  });
  return [...listRows(bounds, widthMm), ...endJoints];
}

/**
 * A herringbone repeats one horizontal and one vertical unit along the vectors
 * (width, width) and (length, -length). Each unit adds its top and left edge.
 */
function listHerringboneJoints(bounds, { lengthMm, widthMm }) {
  const { minX, minY, maxX, maxY } = bounds;
  const marginMm = lengthMm + widthMm;
  const steps = listPositions(
    (minX + minY) / 2 - marginMm,
    (maxX + maxY) / 2 + marginMm,
    widthMm,
  );
  const bands = listPositions(
    (minX - maxY) / 2 - marginMm,
    (maxX - minY) / 2 + marginMm,
    lengthMm,
  );
  return bands.flatMap(band =>
    steps.flatMap(step => {
      const x = step + band;
      const y = step - band;
      const verticalTop = y + widthMm - lengthMm;
      return [
        createRow(y, x, x + lengthMm),
        createColumn(x, y, y + widthMm),
        createRow(verticalTop, x + lengthMm, x + lengthMm + widthMm),
        createColumn(x + lengthMm, verticalTop, y + widthMm),
      ];
    }),
  );
}

function listDiagonalJoints(bounds, unit) {
  return hasPlankShape(unit)
    ? listOffsetJoints(bounds, unit)
    : listStraightJoints(bounds, unit);
}

const LAY_PATTERNS = {
  straight: { listJoints: listStraightJoints, angleRad: 0 },
  offset: { listJoints: listOffsetJoints, angleRad: 0 },
  diagonal: { listJoints: listDiagonalJoints, angleRad: DIAGONAL_RAD },
  herringbone: { listJoints: listHerringboneJoints, angleRad: DIAGONAL_RAD },
};

function clipLine({ axis, position, min, max }, polygon) {
  const createPoint = coordinate =>
    axis === 'y'
      ? { x: coordinate, y: position }
      : { x: position, y: coordinate };
  return listInteriorRanges(polygon, axis, position)
    .filter(([from, to]) => from < max && to > min)
    .map(([from, to]) => ({
      start: createPoint(Math.max(from, min)),
      end: createPoint(Math.min(to, max)),
    }));
}

/** Returns the lines of `listLines(bounds)` within the room, on the plan. */
function listClippedSegments(room, angleRad, listLines) {
  const polygon = getRoomCenterline(room).map(point =>
    rotateVector(point, -angleRad),
  );
  const bounds = computeBounds(polygon);
  // The first whole unit starts at the wall's inside face.
  const lines = listLines({
    ...bounds,
    minX: bounds.minX + CENTERLINE_OFFSET_MM,
    minY: bounds.minY + CENTERLINE_OFFSET_MM,
  });
  return lines
    .flatMap(line => clipLine(line, polygon))
    .map(({ start, end }) => ({
      start: rotateVector(start, angleRad),
      end: rotateVector(end, angleRad),
    }));
}

/** Returns the joints between a boxed product's units, to scale. */
export function listLayoutJoints(room, product) {
  const layout = getRoomLayout(room, product);
  const { listJoints, angleRad } = LAY_PATTERNS[layout.pattern];
  const unit = getUnitSize(product);
  return listClippedSegments(room, layout.angleRad + angleRad, bounds => {
    const unitCount =
      ((bounds.maxX - bounds.minX) * (bounds.maxY - bounds.minY)) /
      (unit.lengthMm * unit.widthMm);
    return unitCount > MAX_UNIT_COUNT
      ? listRows(bounds, unit.widthMm)
      : listJoints(bounds, unit);
  });
}

function listHatchLines(room, spacingMm) {
  return listClippedSegments(room, -DIAGONAL_RAD, bounds =>
    bounds.maxY - bounds.minY > spacingMm * MAX_ROLL_LINE_COUNT
      ? []
      : listRows(bounds, spacingMm),
  );
}

const textureCache = new WeakMap();

function getCachedPath(room, dependency, listSegments) {
  if (textureCache.get(room)?.dependency !== dependency) {
    const path = buildSegmentsPath(listSegments());
    textureCache.set(room, { dependency, path });
  }
  return textureCache.get(room).path;
}

/**
 * Returns the path data of the room's floor texture: hatching for roll goods,
 * joints for boxed goods, or '' where the units are too small to draw.
 */
export function getFloorTexturePath(room, product, scale) {
  if (isRollProduct(product)) {
    // A power of two keeps the cached path valid across nearby zoom levels.
    const spacingMm = 2 ** Math.ceil(Math.log2(MIN_ROLL_SPACING_PX / scale));
    return getCachedPath(room, spacingMm, () =>
      listHatchLines(room, spacingMm),
    );
  }
  return getUnitSize(product).widthMm * scale >= MIN_UNIT_WIDTH_PX
    ? getCachedPath(room, product, () => listLayoutJoints(room, product))
    : '';
}
