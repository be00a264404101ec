import { ceilTolerant } from '../units/ceilTolerant';

export const DEFAULT_TRIM_MM = 75;
export const DEFAULT_MAX_CROSS_SEAM_COUNT = 2;
export const MIN_PIECE_WIDTH_MM = 300;
export const MIN_CROSS_SEAMED_LENGTH_MM = 600;
/** A span may exceed the roll by this much and still take one piece. */
export const ROLL_FIT_TOLERANCE_MM = 0.5;
/** Absorbs floating-point error in comparisons of lengths. */
export const EPSILON_MM = 0.01;
const REPEAT_TOLERANCE_MM = 0.6;

/** Patterned cuts are whole repeats, so a roll's last part repeat is unused. */
function getUsableRollLength(lengthMm, repeatMm) {
  return repeatMm > 0
    ? Math.max(1, Math.floor((lengthMm + EPSILON_MM) / repeatMm)) * repeatMm
    : lengthMm;
}

/**
 * Resolves the product and options of a `planRollCuts` input.
 *
 * `acrossStepMm` is the step by which a seamed piece may move across the roll
 * and still match: 0 for any distance, the roll width for none.
 * `stripPitchMm` is the floor width that one strip of a seamed room can cover.
 */
export function resolveRollRules({
  product,
  trimMm = DEFAULT_TRIM_MM,
  maxCrossSeamCount = DEFAULT_MAX_CROSS_SEAM_COUNT,
  maxRollLengthMm = null,
}) {
  const { rollWidthMm, repeatWidthMm } = product;
  const repeatMm = product.repeatMm || 0;
  const isHalfDrop = repeatMm > 0 && product.patternMatch === 'halfDrop';
  const widthRepeatCount =
    repeatWidthMm && !isHalfDrop
      ? Math.floor((rollWidthMm + REPEAT_TOLERANCE_MM) / repeatWidthMm)
      : 0;
  const fixedStepMm = repeatMm > 0 ? rollWidthMm : 0;
  return {
    rollWidthMm,
    repeatMm,
    dropMm: isHalfDrop ? repeatMm / 2 : 0,
    acrossStepMm: widthRepeatCount > 0 ? repeatWidthMm : fixedStepMm,
    stripPitchMm:
      widthRepeatCount > 0
        ? Math.min(rollWidthMm, widthRepeatCount * repeatWidthMm)
        : rollWidthMm,
    trimMm,
    minFillWidthMm: MIN_PIECE_WIDTH_MM - Math.min(trimMm, DEFAULT_TRIM_MM),
    maxCrossSeamCount,
    maxRollLengthMm: getUsableRollLength(maxRollLengthMm ?? Infinity, repeatMm),
  };
}

export function roundUpToRepeat(lengthMm, { repeatMm }) {
  return repeatMm > 0
    ? ceilTolerant((lengthMm - REPEAT_TOLERANCE_MM) / repeatMm) * repeatMm
    : lengthMm;
}
