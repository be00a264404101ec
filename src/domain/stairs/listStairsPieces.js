import { ceilTolerant } from '../units/ceilTolerant';
import { getStepLengthMm } from './computeStairsArea';

export const MIN_WINDER_LENGTH_MM = 762;
export const OPEN_SIDE_WIDTH_MM = 305;
const FIT_TOLERANCE_MM = 0.5;

function listParts(stairs) {
  const { steps, winderCount = 0, openSideCount = 0 } = stairs;
  const stepLengthMm = getStepLengthMm(stairs);
  const widthMm = stairs.widthMm + openSideCount * OPEN_SIDE_WIDTH_MM;
  const step = { kind: 'step', lengthMm: stepLengthMm, widthMm };
  const winder = {
    kind: 'winder',
    lengthMm: Math.max(stepLengthMm, MIN_WINDER_LENGTH_MM),
    widthMm,
  };
  const parts = Array.from({ length: steps }, (_, index) =>
    index < steps - winderCount ? step : winder,
  );
  if (stairs.kind === 'landing') {
    parts.push({
      kind: 'landing',
      lengthMm: stairs.landingLengthMm,
      widthMm: stairs.landingWidthMm,
    });
  }
  return parts;
}

function listStripWidths(widthMm, { rollWidthMm, trimMm }) {
  const stripCount = ceilTolerant((widthMm - FIT_TOLERANCE_MM) / rollWidthMm);
  return Array.from({ length: stripCount }, (_, index) =>
    Math.min(rollWidthMm, widthMm - index * rollWidthMm + trimMm),
  );
}

/**
 * Lists the pieces of roll goods that a flight takes, trim included: steps,
 * then winders, then the landing. A part wider than the roll takes full-width
 * strips and a remainder, which share a `partIndex`.
 *
 * @returns {{kind: 'step' | 'winder' | 'landing', partIndex: number,
 *   stripIndex: number, lengthMm: number, widthMm: number}[]}
 */
export function listStairsPieces(stairs, { rollWidthMm, trimMm }) {
  return listParts(stairs).flatMap((part, partIndex) =>
    listStripWidths(part.widthMm, { rollWidthMm, trimMm }).map(
      (widthMm, stripIndex) => ({
        kind: part.kind,
        partIndex,
        stripIndex,
        lengthMm: part.lengthMm + trimMm,
        widthMm,
      }),
    ),
  );
}
