import { DISPLAY_ROUNDING_MM } from '../units/conversions';

/**
 * Returns `{ offsetMm, widthMm }` from the wall's start for a span that was
 * measured from either end, or centered on `centerMm` if `offsetMm` is null.
 *
 * A span that fits the wall's displayed length is moved onto the drawn wall,
 * which a spread gap or rounding can leave shorter.
 */
export function resolveWallSpan(
  { wall, chordMm },
  { offsetMm, widthMm = 0, isFromEnd = false, centerMm = chordMm / 2 },
) {
  const measuredStartMm = isFromEnd ? chordMm - offsetMm - widthMm : offsetMm;
  const startMm = offsetMm === null ? centerMm - widthMm / 2 : measuredStartMm;
  const overshootMm = Math.max(-startMm, startMm + widthMm - chordMm);
  const maxOvershootMm =
    Math.max(0, wall.lengthMm - chordMm) + DISPLAY_ROUNDING_MM;
  if (overshootMm < -DISPLAY_ROUNDING_MM || overshootMm > maxOvershootMm) {
    return { offsetMm: startMm, widthMm };
  }
  if (widthMm > chordMm - DISPLAY_ROUNDING_MM) {
    return { offsetMm: 0, widthMm: chordMm };
  }
  const isAtStart = overshootMm === -startMm;
  return { offsetMm: isAtStart ? 0 : chordMm - widthMm, widthMm };
}
