import { memoizeByIdentity } from '../../utils/memoize';
import { createCut, sumLengths } from './cuts';
import {
  choosePatternPhase,
  createRoomPieces,
  createStairsPieces,
} from './pieces';
import { isSameAxis, listLongestWallAngles } from './pileDirections';
import { orientRoom } from './pileFrame';
import { EPSILON_MM, resolveRollRules } from './rollRules';
import {
  divideIntoStrips,
  getFixedSeamOffset,
  getSeamOffsetRange,
  measureSpan,
} from './stripLayout';

function listPileAngles(room, productAngleRad) {
  const fixedAngleRad = room.pileAngleRad ?? productAngleRad;
  if (fixedAngleRad !== null) {
    return [fixedAngleRad];
  }
  const anglesRad = listLongestWallAngles(room);
  const seamAngleRad = anglesRad.find(
    angleRad => room.seam && isSameAxis(room.seam.pileAngleRad, angleRad),
  );
  return seamAngleRad === undefined ? anglesRad : [seamAngleRad];
}

/** Returns the offsets for full strips from either side, or the user's. */
function listSeamOffsets(orientedRoom, span, rules) {
  if (span.stripCount === 1) {
    return [0];
  }
  const fixedOffsetMm = getFixedSeamOffset(orientedRoom, span, rules);
  if (fixedOffsetMm !== null) {
    return [fixedOffsetMm];
  }
  const minWidthMm = span.hasExtraFill ? rules.minFillWidthMm : 0;
  const range = getSeamOffsetRange(span, rules, minWidthMm);
  return [range.maxOffsetMm, range.minOffsetMm];
}

function planRoomCuts(room, productAngleRad, rules) {
  const alternatives = listPileAngles(room, productAngleRad).flatMap(
    pileAngleRad => {
      const orientedRoom = orientRoom(room, pileAngleRad);
      const span = measureSpan(orientedRoom, rules);
      const referenceEndsMm = [
        orientedRoom.bounds.minX - rules.trimMm / 2,
        orientedRoom.bounds.maxX + rules.trimMm / 2,
      ];
      return listSeamOffsets(orientedRoom, span, rules).map(offsetMm => {
        const strips = divideIntoStrips(orientedRoom, span, offsetMm, rules);
        const phaseMm = choosePatternPhase(strips, referenceEndsMm, rules);
        return createRoomPieces(orientedRoom, strips, phaseMm, rules).map(
          piece => createCut([piece], rules),
        );
      });
    },
  );
  return alternatives.reduce((best, cuts) =>
    sumLengths(cuts) < sumLengths(best) - EPSILON_MM ? cuts : best,
  );
}

/** Lays pieces of equal length in rows across the roll, one cut a row. */
function planStairsCuts(stairs, rules) {
  const rows = [];
  let usedWidthMm = Infinity;
  let rowLengthMm = 0;
  for (const piece of createStairsPieces(stairs, rules)) {
    const fitsRow =
      piece.lengthMm === rowLengthMm &&
      usedWidthMm + piece.widthMm <= rules.rollWidthMm + EPSILON_MM;
    if (!fitsRow) {
      rows.push([]);
      usedWidthMm = 0;
      rowLengthMm = piece.lengthMm;
    }
    rows[rows.length - 1].push({ ...piece, rollAcrossMm: usedWidthMm });
    usedWidthMm += piece.widthMm;
  }
  return rows.map(row => createCut(row, rules));
}

const getCacheEntry = memoizeByIdentity(() => ({ key: null, cuts: null }));

/**
 * Plans the Standard method. A room's or a flight's cuts keep their identity
 * while its input object and the options are unchanged.
 */
export function planStandardCuts(input) {
  const { rooms, stairs = [], pileAngleRad = null } = input;
  const rules = resolveRollRules(input);
  const key = JSON.stringify([rules, pileAngleRad]);
  const getCuts = (record, planCuts) => {
    const entry = getCacheEntry(record);
    if (entry.key !== key) {
      entry.cuts = planCuts();
      entry.key = key;
    }
    return entry.cuts;
  };
  const cuts = [
    ...rooms.flatMap(room =>
      getCuts(room, () => planRoomCuts(room, pileAngleRad, rules)),
    ),
    ...stairs.flatMap(flight =>
      getCuts(flight, () => planStairsCuts(flight, rules)),
    ),
  ];
  return { totalLengthMm: sumLengths(cuts), cuts };
}
