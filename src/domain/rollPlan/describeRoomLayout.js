import { findLabelPoint } from '../geometry/findLabelPoint';
import { listInteriorRanges } from '../geometry/listInteriorRanges';
import { computePolygonArea, getCyclicItem } from '../geometry/polygon';
import { computeDistance } from '../geometry/vector';
import {
  convertToPileFrame,
  convertToPlanFrame,
  interpolatePoint,
  orientRoom,
} from './pileFrame';
import { MIN_PIECE_WIDTH_MM } from './rollRules';
import { getSeamOffsetRange, measureSpan } from './stripLayout';

const ADJACENCY_TOLERANCE_MM = 0.1;
const MIN_SEAM_LENGTH_MM = 1;
const MIN_FLOOR_AREA_MM2 = 1;

const isAdjacent = (a, b) => Math.abs(a - b) < ADJACENCY_TOLERANCE_MM;

/** Returns the ranges of a scan line that have floor on both sides. */
function listSeamRanges(outline, scanAxis, position, [min, max]) {
  const [before, after] = [-1, 1].map(sign =>
    listInteriorRanges(
      outline,
      scanAxis,
      position + sign * ADJACENCY_TOLERANCE_MM,
    ),
  );
  return before
    .flatMap(a =>
      after.map(b => [Math.max(a[0], b[0], min), Math.min(a[1], b[1], max)]),
    )
    .filter(([start, end]) => end - start > MIN_SEAM_LENGTH_MM);
}

/** Returns `[start, end]` pairs in the pile frame: lengthwise, then cross. */
function listSeams(outline, pieces) {
  const seamsAcrossMm = new Set();
  const crossSeams = [];
  for (const { coveredBounds: first, stripIndex } of pieces) {
    for (const { coveredBounds: second, ...other } of pieces) {
      if (other.stripIndex !== stripIndex) {
        if (isAdjacent(first.maxAcrossMm, second.minAcrossMm)) {
          seamsAcrossMm.add(Math.round(first.maxAcrossMm * 100) / 100);
        }
      } else if (isAdjacent(first.maxAlongMm, second.minAlongMm)) {
        const x = first.maxAlongMm;
        const ranges = listSeamRanges(outline, 'x', x, [
          Math.max(first.minAcrossMm, second.minAcrossMm),
          Math.min(first.maxAcrossMm, second.maxAcrossMm),
        ]);
        crossSeams.push(...ranges.map(range => range.map(y => ({ x, y }))));
      }
    }
  }
  return [...seamsAcrossMm]
    .flatMap(y =>
      listSeamRanges(outline, 'y', y, [-Infinity, Infinity]).map(range =>
        range.map(x => ({ x, y })),
      ),
    )
    .concat(crossSeams);
}

function clipPolygon(vertices, axis, limit, isInside) {
  const clipped = [];
  vertices.forEach((vertex, index) => {
    const previous = getCyclicItem(vertices, index - 1);
    if (isInside(previous[axis]) !== isInside(vertex[axis])) {
      clipped.push(interpolatePoint(previous, vertex, axis, limit));
    }
    if (isInside(vertex[axis])) {
      clipped.push(vertex);
    }
  });
  return clipped;
}

function clipPolygonToRange(vertices, axis, min, max) {
  const aboveMin = clipPolygon(vertices, axis, min, value => value > min);
  return clipPolygon(aboveMin, axis, max, value => value < max);
}

function describePiece(outline, { coveredBounds, pileAngleRad }) {
  const { minAlongMm, maxAlongMm, minAcrossMm, maxAcrossMm } = coveredBounds;
  const strip = clipPolygonToRange(outline, 'y', minAcrossMm, maxAcrossMm);
  const floor = clipPolygonToRange(strip, 'x', minAlongMm, maxAlongMm);
  const floorAreaMm2 = computePolygonArea(floor);
  const coveredAreaMm2 =
    (maxAlongMm - minAlongMm) * (maxAcrossMm - minAcrossMm);
  // A fill that covers only a measured shortfall has no floor on the drawing,
  // and most other pieces are all floor.
  const isIrregular =
    floorAreaMm2 > MIN_FLOOR_AREA_MM2 &&
    coveredAreaMm2 - floorAreaMm2 > MIN_FLOOR_AREA_MM2;
  const labelPoint = isIrregular
    ? findLabelPoint(floor)
    : { x: (minAlongMm + maxAlongMm) / 2, y: (minAcrossMm + maxAcrossMm) / 2 };
  return {
    labelPoint: convertToPlanFrame([labelPoint], pileAngleRad)[0],
    outline: convertToPlanFrame(floor, pileAngleRad),
  };
}

/** Returns where the first seam lies and may be moved to, or null. */
function describeSeamPosition({ bounds }, span, pieces, rules) {
  if (span.stripCount === 1) {
    return null;
  }
  const seamAcrossMm = Math.min(
    ...pieces.map(piece => piece.coveredBounds.maxAcrossMm),
  );
  return {
    offsetMm: seamAcrossMm - bounds.minY,
    edgeWidthMm: span.edgeWidthMm,
    innerWidthsMm: Array(span.stripCount - 2).fill(rules.stripPitchMm),
    ...getSeamOffsetRange(span, rules, rules.minFillWidthMm),
  };
}

/**
 * Returns a room's seams and the floor under each of its `pieces`, in plan
 * coordinates, with the facts that the cut sheet points out.
 */
export function describeRoomLayout(room, pieces, rules) {
  const { pileAngleRad } = pieces[0];
  const orientedRoom = orientRoom(room, pileAngleRad);
  const span = measureSpan(orientedRoom, rules);
  const outline = convertToPileFrame(room.outline, pileAngleRad);
  const isNarrow = ({ widthMm }) =>
    widthMm < MIN_PIECE_WIDTH_MM - ADJACENCY_TOLERANCE_MM;
  return {
    roomId: room.id,
    pileAngleRad,
    isTightFit: span.isTightFit,
    hasExtraFill: span.hasExtraFill,
    hasNarrowFill: pieces.length > 1 && pieces.some(isNarrow),
    seamPosition: describeSeamPosition(orientedRoom, span, pieces, rules),
    seams: listSeams(outline, pieces).map(points => {
      const [start, end] = convertToPlanFrame(points, pileAngleRad);
      return { start, end, lengthMm: computeDistance(start, end) };
    }),
    pieces: pieces.map(piece => describePiece(outline, piece)),
  };
}
