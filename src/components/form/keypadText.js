const MAX_TEXT_LENGTH = 20;
const TRAILING_METRIC_UNIT = / ?[cm]?m$/;
const TRAILING_FRACTION = / ?\d+\/\d+"?$/;

export function appendDigit(text, digit) {
  if (text.length >= MAX_TEXT_LENGTH) {
    return text;
  }
  return /['"m]$/.test(text) ? `${text} ${digit}` : text + digit;
}

/** A second unit in a row replaces the first. */
export function appendUnit(text, unit) {
  const number = text.replace(/['"]$/, '').replace(TRAILING_METRIC_UNIT, '');
  if (number === '') {
    return text;
  }
  return unit.endsWith('m') ? `${number} ${unit}` : number + unit;
}

/** A fraction is always of an inch, and a second one replaces the first. */
export function appendFraction(text, fraction) {
  const whole = text.replace(TRAILING_FRACTION, '').replace(/"$/, '');
  return `${whole} ${fraction}"`.trim();
}

/** Removes what the last key added. */
export function removeLastKey(text) {
  const pattern = [TRAILING_FRACTION, TRAILING_METRIC_UNIT].find(candidate =>
    candidate.test(text),
  );
  return text.replace(pattern ?? /.$/, '').trimEnd();
}
