// Checks a `planRollCuts` result against docs/cut-planning.md. It shares no
// code with the planner, and tests coverage by sampling points of the floor.
import { isPointInPolygon } from '../src/domain/geometry/polygon';
import { rotateVector } from '../src/domain/geometry/vector';

const TOLERANCE_MM = 0.7;
const SAMPLE_COUNT = 24;

const isAtMost = (a, b) => a <= b + TOLERANCE_MM;
const isWholeMultiple = (valueMm, stepMm) =>
  isAtMost(Math.abs(valueMm - stepMm * Math.round(valueMm / stepMm)), 0);
const listPairs = items =>
  items.flatMap((item, index) => items.slice(0, index).map(o => [o, item]));
const listPieces = result => result.cuts.flatMap(cut => cut.pieces);
const listRoomPieces = (result, room) =>
  listPieces(result).filter(piece => piece.roomId === room.id);

function listFloorSamples(vertices) {
  const ratios = Array.from(
    { length: SAMPLE_COUNT },
    (_, index) => index / SAMPLE_COUNT,
  );
  const listBetween = (a, b) =>
    ratios.map(ratio => ({
      x: a.x + (b.x - a.x) * ratio,
      y: a.y + (b.y - a.y) * ratio,
    }));
  const wallPoints = vertices.flatMap((vertex, index) =>
    listBetween(vertex, vertices[(index + 1) % vertices.length]),
  );
  const innerPoints = listPairs(vertices)
    .flatMap(([a, b]) => listBetween(a, b))
    .filter(point => isPointInPolygon(point, vertices));
  return [...wallPoints, ...innerPoints];
}

function isUnderPiece(point, piece) {
  const { x, y } = rotateVector(point, -piece.pileAngleRad);
  return (
    isAtMost(piece.floorAlongMm, x) &&
    isAtMost(x, piece.floorAlongMm + piece.lengthMm) &&
    isAtMost(piece.floorAcrossMm, y) &&
    isAtMost(y, piece.floorAcrossMm + piece.widthMm)
  );
}

export function listUncoveredPoints({ rooms }, result) {
  return rooms.flatMap(room => {
    const pieces = listRoomPieces(result, room);
    return listFloorSamples(room.vertices).filter(
      point => !pieces.some(piece => isUnderPiece(point, piece)),
    );
  });
}

export function listOverlappingPieces(input, { cuts }) {
  const isBefore = (a, b) =>
    isAtMost(a.rollAlongMm + a.lengthMm, b.rollAlongMm) ||
    isAtMost(a.rollAcrossMm + a.widthMm, b.rollAcrossMm);
  return cuts
    .flatMap(cut => listPairs(cut.pieces))
    .filter(([a, b]) => !isBefore(a, b) && !isBefore(b, a));
}

export function listPiecesOutsideCuts({ product }, { cuts }) {
  return cuts.flatMap(cut =>
    cut.pieces.filter(
      piece =>
        !isAtMost(0, Math.min(piece.rollAlongMm, piece.rollAcrossMm)) ||
        !isAtMost(piece.rollAlongMm + piece.lengthMm, cut.lengthMm) ||
        !isAtMost(piece.rollAcrossMm + piece.widthMm, product.rollWidthMm),
    ),
  );
}

export function listUntrimmedPieces({ product, trimMm }, result) {
  return listPieces(result).filter(({ coveredBounds: bounds, ...piece }) => {
    if (!bounds) {
      return false;
    }
    const widthMm = bounds.maxAcrossMm - bounds.minAcrossMm + trimMm;
    return (
      !isAtMost(
        bounds.maxAlongMm - bounds.minAlongMm + trimMm,
        piece.lengthMm,
      ) || !isAtMost(Math.min(widthMm, product.rollWidthMm), piece.widthMm)
    );
  });
}

/** Two pieces match if one pattern point lies at equivalent floor positions. */
export function listPatternMismatches({ rooms, product }, result) {
  const { rollWidthMm, repeatMm, repeatWidthMm, patternMatch } = product;
  if (!repeatMm) {
    return [];
  }
  const isHalfDrop = patternMatch === 'halfDrop';
  const periodMm = isHalfDrop ? rollWidthMm : (repeatWidthMm ?? rollWidthMm);
  const getOrigin = piece => ({
    x: piece.floorAlongMm - piece.rollAlongMm,
    y: piece.floorAcrossMm - piece.rollAcrossMm,
  });
  const isMatch = ([a, b]) => {
    const stripCount = Math.round((a.y - b.y) / periodMm);
    const dropMm = isHalfDrop ? (stripCount * repeatMm) / 2 : 0;
    return (
      isWholeMultiple(a.y - b.y, periodMm) &&
      isWholeMultiple(a.x - b.x + dropMm, repeatMm)
    );
  };
  return [
    ...result.cuts.filter(cut => !isWholeMultiple(cut.lengthMm, repeatMm)),
    ...listPieces(result).filter(
      piece => !isWholeMultiple(piece.rollAlongMm, repeatMm),
    ),
    ...rooms
      .flatMap(room => listPairs(listRoomPieces(result, room).map(getOrigin)))
      .filter(pair => !isMatch(pair)),
  ];
}

/** Lists the rooms of a Least waste plan that exceed a seam limit. */
export function listUninstallableRooms(input, result) {
  return input.rooms.filter(room => {
    const pieces = listRoomPieces(result, room);
    const stripCount = new Set(pieces.map(piece => piece.stripIndex)).size;
    return (
      input.planningMethod === 'leastWaste' &&
      pieces.length > 1 &&
      (pieces.length > stripCount + input.maxCrossSeamCount ||
        pieces.some(piece => !isAtMost(300, piece.widthMm)))
    );
  });
}
