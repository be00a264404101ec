import {
  INCHES_PER_FOOT,
  MM_PER_CENTIMETER,
  MM_PER_FOOT,
  MM_PER_INCH,
  MM_PER_METER,
  MM_PER_YARD,
} from './conversions';
import { parseNumber } from './parseNumber';
import { normalizeLengthText, tokenizeLength } from './tokenizeLength';

const MM_PER_UNIT = {
  yd: MM_PER_YARD,
  ft: MM_PER_FOOT,
  in: MM_PER_INCH,
  m: MM_PER_METER,
  cm: MM_PER_CENTIMETER,
  mm: 1,
};
const SUBUNITS = { yd: ['ft', 'in'], ft: ['in'], m: ['cm', 'mm'], cm: ['mm'] };
const BARE_NUMBER_LIMIT_M = 50;
const THOUSANDS = /^[1-9]\d{0,2}[., ]\d{3}$/;
const FRACTION = /^(?:(\d+)[ -])?(\d+)\/(\d+)$/;
const UNREADABLE = { errorCode: 'unreadable' };

function parseTermNumber({ numberText, unit }) {
  const fraction = FRACTION.exec(numberText);
  if (fraction) {
    const [whole, numerator, denominator] = fraction
      .slice(1)
      .map(digits => Number(digits ?? 0));
    // "61/2" is a mistyped "6 1/2" far more often than it is 30.5.
    return numerator < denominator
      ? { value: whole + numerator / denominator }
      : { errorCode: 'invalidFraction' };
  }
  // No tape reads thousandths of a millimeter, so "1,200 mm" is digit grouping.
  if (unit === 'mm' && THOUSANDS.test(numberText)) {
    return { value: Number(numberText.replace(/\D/g, '')) };
  }
  return parseNumber(numberText);
}

function inferSoleUnit(numberText, { units, lengthKind }) {
  if (units === 'imperial') {
    return lengthKind === 'detail' ? 'in' : 'ft';
  }
  if (lengthKind === 'detail' || THOUSANDS.test(numberText)) {
    return 'mm';
  }
  const { value } = parseTermNumber({ numberText, unit: 'm' });
  return value < BARE_NUMBER_LIMIT_M ? 'm' : 'mm';
}

/** Infers the unit of a bare number that follows another term: 12'6, 3m20. */
function inferSubunit(numberText, previousUnit) {
  if (previousUnit === 'ft') {
    const { value } = parseTermNumber({ numberText, unit: 'in' });
    return value >= INCHES_PER_FOOT ? null : 'in';
  }
  return previousUnit === 'm' && /^\d\d$/.test(numberText) ? 'cm' : null;
}

function inferUnit(terms, index, previousUnit, options) {
  const { numberText } = terms[index];
  if (index > 0) {
    return inferSubunit(numberText, previousUnit);
  }
  if (terms.length === 1) {
    return inferSoleUnit(numberText, options);
  }
  const startsWithFeet =
    options.units === 'imperial' &&
    options.lengthKind !== 'detail' &&
    /^\d+$/.test(numberText);
  return startsWithFeet ? 'ft' : null;
}

/**
 * Parses a typed length. An explicit unit always wins; a bare number is read
 * according to `options.units` and `options.lengthKind` ('room' or 'detail').
 *
 * @returns {{lengthMm: number} | {errorCode: string}}
 */
export function parseLength(text, options) {
  const normalizedText = normalizeLengthText(text ?? '');
  if (normalizedText === '') {
    return { errorCode: 'empty' };
  }
  if (normalizedText.startsWith('-')) {
    return { errorCode: 'negative' };
  }
  const terms = tokenizeLength(normalizedText);
  if (!terms) {
    return UNREADABLE;
  }

  let lengthMm = 0;
  let previousUnit = null;
  for (const [index, term] of terms.entries()) {
    const unit = term.unit ?? inferUnit(terms, index, previousUnit, options);
    if (!unit || (previousUnit && !SUBUNITS[previousUnit]?.includes(unit))) {
      return UNREADABLE;
    }
    const { value, errorCode } = parseTermNumber({ ...term, unit });
    if (errorCode) {
      return { errorCode };
    }
    lengthMm += value * MM_PER_UNIT[unit];
    previousUnit = unit;
  }
  // Removes floating-point error, so that 12 ft is exactly 3657.6.
  const roundedMm = Math.round(lengthMm * 1e6) / 1e6;
  return Number.isFinite(roundedMm) ? { lengthMm: roundedMm } : UNREADABLE;
}
