import { ceilTolerant } from './ceilTolerant';
import { INCHES_PER_FOOT, MM_PER_INCH, MM_PER_METER } from './conversions';
import { formatRoundedUp } from './formatArea';

const EIGHTH_LABELS = ['', '1/8', '1/4', '3/8', '1/2', '5/8', '3/4', '7/8'];
const MM_PER_EIGHTH = MM_PER_INCH / 8;
const EIGHTHS_PER_FOOT = INCHES_PER_FOOT * 8;

function formatInches(eighthCount) {
  const inchCount = Math.floor(eighthCount / 8);
  const fraction = EIGHTH_LABELS[eighthCount % 8];
  if (!fraction) {
    return `${inchCount}"`;
  }
  return inchCount > 0 ? `${inchCount} ${fraction}"` : `${fraction}"`;
}

function formatFeetAndInches(eighthCount) {
  const footCount = Math.floor(eighthCount / EIGHTHS_PER_FOOT);
  const inches = formatInches(eighthCount % EIGHTHS_PER_FOOT);
  if (footCount === 0) {
    return inches;
  }
  // Without the 0, `41' 1/8"` is easily misread as 41 1/8.
  const isFractionOnly = /^\d\//.test(inches);
  return `${footCount}' ${isFractionOnly ? '0 ' : ''}${inches}`;
}

function formatRounded(lengthMm, units, round) {
  const magnitudeMm = Math.abs(lengthMm);
  const stepCount = round(
    units === 'imperial' ? magnitudeMm / MM_PER_EIGHTH : magnitudeMm,
  );
  const sign = lengthMm < 0 && stepCount > 0 ? '-' : '';
  return units === 'imperial'
    ? `${sign}${formatFeetAndInches(stepCount)}`
    : `${sign}${stepCount} mm`;
}

/** Formats to the nearest millimeter or 1/8 inch: `3215 mm`, `12' 6 1/2"`. */
export function formatLength(lengthMm, units) {
  return formatRounded(lengthMm, units, Math.round);
}

/** Like `formatLength`, but rounds up so that a cut is never short. */
export function formatCutLength(lengthMm, units) {
  return formatRounded(lengthMm, units, ceilTolerant);
}

/** Formats an amount of roll as it is ordered, rounded up: `647.40 m`, `53' 0"`. */
export function formatRollLength(lengthMm, units) {
  return units === 'imperial'
    ? formatCutLength(lengthMm, units)
    : `${formatRoundedUp(lengthMm / MM_PER_METER)} m`;
}

/** Formats a tile, tread or repeat in inches without feet: `48"`, `600 mm`. */
export function formatDetailLength(lengthMm, units) {
  return units === 'imperial'
    ? formatInches(Math.round(lengthMm / MM_PER_EIGHTH))
    : formatLength(lengthMm, units);
}

/** Formats a roll width as the trade names it: `12'`, `13' 2"`, `4 m`. */
export function formatRollWidth(widthMm, units) {
  return units === 'imperial'
    ? formatLength(widthMm, units).replace(`' 0"`, "'")
    : `${Math.round(widthMm) / MM_PER_METER} m`;
}
