import { sumBy } from '../../utils/sumBy';
import { EPSILON_MM, roundUpToRepeat } from './rollRules';

/**
 * Returns `room/strip`, `room/strip/part` for the smaller parts of a split
 * fill, or a stairs key such as `flight/step-3`.
 */
export function getPieceKey({ roomId, stairsId, kind, stripIndex, partIndex }) {
  if (stairsId) {
    return `${stairsId}/${kind}-${stripIndex}`;
  }
  const stripKey = `${roomId}/${stripIndex}`;
  return partIndex > 0 ? `${stripKey}/${partIndex}` : stripKey;
}

/** Returns the id of the room or the flight that `piece` covers. */
export function getPieceOwnerId(piece) {
  return piece.roomId ?? piece.stairsId;
}

export function comparePieceAreas(a, b) {
  return Math.round(b.lengthMm * b.widthMm - a.lengthMm * a.widthMm);
}

function comparePieces(a, b) {
  return (
    comparePieceAreas(a, b) ||
    a.stripIndex - b.stripIndex ||
    a.partIndex - b.partIndex
  );
}

/** Returns the cut that holds `pieces`. Its id is its largest piece's key. */
export function createCut(pieces, rules) {
  let largest = pieces[0];
  let endMm = 0;
  let minAcrossMm = Infinity;
  let maxAcrossMm = 0;
  for (const piece of pieces) {
    largest = comparePieces(piece, largest) < 0 ? piece : largest;
    endMm = Math.max(endMm, piece.rollAlongMm + piece.lengthMm);
    minAcrossMm = Math.min(minAcrossMm, piece.rollAcrossMm);
    maxAcrossMm = Math.max(maxAcrossMm, piece.rollAcrossMm + piece.widthMm);
  }
  return {
    id: getPieceKey(largest),
    lengthMm: roundUpToRepeat(endMm, rules),
    widthMm: Math.min(rules.rollWidthMm, maxAcrossMm - minAcrossMm),
    pieces,
  };
}

/** Splits pieces laid on one roll at every line that no piece crosses. */
export function splitIntoCuts(pieces, rules) {
  const sortedPieces = [...pieces].sort(
    (a, b) => a.rollAlongMm - b.rollAlongMm || a.rollAcrossMm - b.rollAcrossMm,
  );
  const piecesByCut = [];
  let startMm = 0;
  let endMm = 0;
  for (const piece of sortedPieces) {
    if (piece.rollAlongMm >= endMm - EPSILON_MM) {
      startMm = piece.rollAlongMm;
      piecesByCut.push([]);
    }
    piecesByCut[piecesByCut.length - 1].push({
      ...piece,
      rollAlongMm: piece.rollAlongMm - startMm,
    });
    const pieceEndMm =
      piece.rollAlongMm + roundUpToRepeat(piece.lengthMm, rules);
    endMm = Math.max(endMm, pieceEndMm);
  }
  return piecesByCut.map(cutPieces => createCut(cutPieces, rules));
}

export function sumLengths(items) {
  return sumBy(items, item => item.lengthMm);
}
