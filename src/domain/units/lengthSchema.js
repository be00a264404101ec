import { string } from 'yup';

import { MAX_WALL_LENGTH_MM } from '../../constants/limits';
import { formatLength } from './formatLength';
import { getLengthErrorMessage } from './lengthErrors';
import { parseLength } from './parseLength';

/**
 * Validates the text of a length field. Zero is valid only with `minMm: 0`.
 *
 * @returns {string | null} The user-facing error message, or null when valid.
 */
export function validateLengthText(text, options) {
  const { units, minMm = 1, maxMm = MAX_WALL_LENGTH_MM } = options;
  const { lengthMm, errorCode } = parseLength(text, options);
  if (errorCode) {
    const isOmitted = errorCode === 'empty' && options.isOptional;
    return isOmitted ? null : getLengthErrorMessage(errorCode);
  }
  // A limit is displayed rounded, and typing the displayed limit is valid.
  const isAtLimit = limitMm =>
    lengthMm > 0 &&
    formatLength(limitMm, units) === formatLength(lengthMm, units);
  if (lengthMm < minMm && !isAtLimit(minMm)) {
    return minMm <= 1
      ? 'Must be more than zero'
      : `Must be at least ${formatLength(minMm, units)}`;
  }
  if (lengthMm > maxMm && !isAtLimit(maxMm)) {
    return `Must be at most ${formatLength(maxMm, units)}`;
  }
  return null;
}

/**
 * Creates the yup rule for a length field's text.
 *
 * @param {{units, lengthKind, minMm?, maxMm?, isOptional?}} options
 */
export function createLengthSchema(options) {
  return string().test('length', (text, context) => {
    const message = validateLengthText(text, options);
    return message === null || context.createError({ message });
  });
}
