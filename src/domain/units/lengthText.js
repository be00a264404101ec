import { formatDetailLength, formatLength } from './formatLength';
import { parseLength } from './parseLength';

/** Returns the initial text of a length field; empty for a null length. */
export function toLengthText(lengthMm, { units, lengthKind }) {
  if (lengthMm === null) {
    return '';
  }
  return lengthKind === 'detail'
    ? formatDetailLength(lengthMm, units)
    : formatLength(lengthMm, units);
}

/**
 * Returns the length that a validated field holds, or null for an empty field.
 * Text that still shows `storedMm` returns `storedMm` itself, so that saving a
 * form does not replace a length with its rounded display value.
 */
export function resolveLengthText(text, storedMm, options) {
  const isUnchanged =
    storedMm !== null &&
    (text === toLengthText(storedMm, options) ||
      text === formatLength(storedMm, options.units));
  return isUnchanged ? storedMm : (parseLength(text, options).lengthMm ?? null);
}
