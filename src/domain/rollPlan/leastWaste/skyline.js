// A skyline is the far edge of the pieces laid so far: a linked list of
// segments across the roll, each with the length used in that lane. Nests are
// immutable, so the search resumes from any prefix of a piece order.
import { EPSILON_MM } from '../rollRules';

export function createEmptyNest({ rollWidthMm }) {
  return {
    skyline: { startMm: 0, endMm: rollWidthMm, usedMm: 0, next: null },
    lengthMm: 0,
    lostAreaMm2: 0,
    alongMm: 0,
    acrossMm: 0,
  };
}

/** Returns the skyline with `startMm` to `endMm` raised to `usedMm`. */
function raiseSkyline(segment, startMm, endMm, usedMm) {
  if (segment.startMm < startMm - EPSILON_MM) {
    const isSplit = segment.endMm > startMm + EPSILON_MM;
    const rest = isSplit
      ? {
          startMm,
          endMm: segment.endMm,
          usedMm: segment.usedMm,
          next: segment.next,
        }
      : segment.next;
    return {
      startMm: segment.startMm,
      endMm: startMm < segment.endMm ? startMm : segment.endMm,
      usedMm: segment.usedMm,
      next: raiseSkyline(rest, startMm, endMm, usedMm),
    };
  }
  let after = segment;
  while (after !== null && after.endMm <= endMm + EPSILON_MM) {
    after = after.next;
  }
  const next =
    after === null
      ? null
      : {
          startMm: endMm,
          endMm: after.endMm,
          usedMm: after.usedMm,
          next: after.next,
        };
  return { startMm, endMm, usedMm, next };
}

/**
 * Returns `nest` with one more piece, at the earliest position along the roll
 * and then the nearest across it (`alongMm`, `acrossMm`). `lostAreaMm2` totals
 * the gaps behind the skyline, which no later piece can use.
 */
export function addPiece(nest, size, rules) {
  const { widthMm, rollLengthMm, rollAcrossMm, acrossStepMm } = size;
  const maxAcrossMm = rules.rollWidthMm - widthMm + EPSILON_MM;
  let alongMm = Infinity;
  let acrossMm = 0;
  let usedAreaMm2 = 0;
  for (let first = nest.skyline; first !== null; first = first.next) {
    let startMm = first.startMm;
    if (acrossStepMm > 0) {
      const stepCount = (startMm - rollAcrossMm - EPSILON_MM) / acrossStepMm;
      startMm = rollAcrossMm + Math.ceil(stepCount) * acrossStepMm;
    }
    if (startMm > maxAcrossMm) {
      break;
    }
    if (first.usedMm >= alongMm || startMm >= first.endMm - EPSILON_MM) {
      continue;
    }
    const endMm = startMm + widthMm;
    let last = first;
    let usedMm = first.usedMm;
    let areaMm2 = usedMm * (first.endMm - startMm);
    while (last.endMm < endMm - EPSILON_MM && last.next !== null) {
      last = last.next;
      usedMm = last.usedMm > usedMm ? last.usedMm : usedMm;
      areaMm2 += last.usedMm * (last.endMm - last.startMm);
    }
    if (usedMm < alongMm) {
      alongMm = usedMm;
      acrossMm = startMm;
      usedAreaMm2 = areaMm2 - last.usedMm * (last.endMm - endMm);
    }
  }
  if (alongMm + rollLengthMm > rules.maxRollLengthMm) {
    alongMm = skipRollEnd(alongMm, rollLengthMm, rules.maxRollLengthMm);
  }
  const endAlongMm = alongMm + rollLengthMm;
  return {
    skyline: raiseSkyline(
      nest.skyline,
      acrossMm,
      acrossMm + widthMm,
      endAlongMm,
    ),
    lengthMm: endAlongMm > nest.lengthMm ? endAlongMm : nest.lengthMm,
    lostAreaMm2: nest.lostAreaMm2 + alongMm * widthMm - usedAreaMm2,
    alongMm,
    acrossMm,
  };
}

/** Moves a piece that would straddle two rolls to the start of the second. */
function skipRollEnd(alongMm, lengthMm, maxRollLengthMm) {
  const rollEndMm =
    Math.ceil((alongMm - EPSILON_MM) / maxRollLengthMm) * maxRollLengthMm;
  return alongMm + lengthMm > rollEndMm + EPSILON_MM ? rollEndMm : alongMm;
}
