import { memoizeByIdentity } from '../../utils/memoize';
import { comparePieceAreas } from './cuts';
import { EPSILON_MM } from './rollRules';

const LETTER_COUNT = 26;
const FIRST_LETTER_CODE = 'A'.charCodeAt(0);

function compareLargestFirst(a, b) {
  const lengthDifferenceMm = b.lengthMm - a.lengthMm;
  const widthDifferenceMm = b.widthMm - a.widthMm;
  if (Math.abs(lengthDifferenceMm) > EPSILON_MM) {
    return lengthDifferenceMm;
  }
  if (Math.abs(widthDifferenceMm) > EPSILON_MM) {
    return widthDifferenceMm;
  }
  return a.id < b.id ? -1 : 1;
}

/** Returns A to Z, then AA, AB and so on. */
function formatLetters(index) {
  const letter = String.fromCharCode(
    FIRST_LETTER_CODE + (index % LETTER_COUNT),
  );
  return index < LETTER_COUNT
    ? letter
    : formatLetters(Math.floor(index / LETTER_COUNT) - 1) + letter;
}

/** Returns how much shorter the cut would be with no pattern to match. */
const computePatternAllowance = memoizeByIdentity(({ lengthMm, pieces }) => {
  const endsMm = [];
  for (const piece of pieces) {
    const sharesLane = other =>
      other.rollAcrossMm + EPSILON_MM < piece.rollAcrossMm + piece.widthMm &&
      piece.rollAcrossMm + EPSILON_MM < other.rollAcrossMm + other.widthMm;
    const startMm = Math.max(
      0,
      ...endsMm.filter((_, index) => sharesLane(pieces[index])),
    );
    endsMm.push(startMm + piece.lengthMm - piece.patternLeadMm);
  }
  return Math.max(0, lengthMm - Math.max(...endsMm));
});

/** Adds a cut to the first roll with room for it and returns that roll. */
function addToRoll(rolls, cut, { maxRollLengthMm }) {
  let roll = rolls.find(
    ({ lengthMm }) => lengthMm + cut.lengthMm <= maxRollLengthMm + EPSILON_MM,
  );
  if (!roll) {
    roll = { number: rolls.length + 1, lengthMm: 0 };
    rolls.push(roll);
  }
  roll.lengthMm += cut.lengthMm;
  return roll;
}

/**
 * Numbers `cuts` largest first, letters their pieces largest first, moves
 * `firstCut` to the front and divides the cuts among rolls.
 */
export function sequenceCuts(cuts, firstCut, rules) {
  const entries = [...cuts]
    .sort(compareLargestFirst)
    .map((cut, index) => ({ cut, number: index + 1 }));
  const hasPattern = rules.repeatMm > 0;
  const rolls = [];
  const sequencedCuts = [
    ...entries.filter(({ cut }) => cut === firstCut),
    ...entries.filter(({ cut }) => cut !== firstCut),
  ].map(({ cut, number }, index) => ({
    id: cut.id,
    number,
    sequence: index + 1,
    isFirstCut: cut === firstCut,
    rollNumber: addToRoll(rolls, cut, rules).number,
    lengthMm: cut.lengthMm,
    widthMm: cut.widthMm,
    repeatCount: hasPattern ? Math.round(cut.lengthMm / rules.repeatMm) : null,
    patternAllowanceMm: hasPattern ? computePatternAllowance(cut) : 0,
    pieces: [...cut.pieces]
      .sort(comparePieceAreas)
      .map((piece, pieceIndex) => ({
        ...piece,
        label:
          number + (cut.pieces.length > 1 ? formatLetters(pieceIndex) : ''),
      })),
  }));
  return { cuts: sequencedCuts, rolls };
}
